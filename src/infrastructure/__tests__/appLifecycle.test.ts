import { installFakeNativeModules } from "../../../test/ble/fakes/fakeNativeModules";
import { createAppLifecycle } from "../appLifecycle";

test.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
])("in the %s state isForeground is %s", (state, expectedValue) => {
  installFakeNativeModules().setAppState(state);

  expect(createAppLifecycle().isForeground()).toBe(expectedValue);
});

test("reports only the changes between foreground and background", () => {
  const { setAppState } = installFakeNativeModules();
  const listener = jest.fn();
  createAppLifecycle().observeForeground(listener);

  for (const state of ["inactive", "active", "inactive", "background", "background", "active"]) {
    setAppState(state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("reports nothing after unsubscribing", () => {
  const { setAppState } = installFakeNativeModules();
  const listener = jest.fn();
  createAppLifecycle().observeForeground(listener)();
  setAppState("background");

  expect(listener).not.toHaveBeenCalled();
});
