import { createSimulator } from "../createSimulator";
import { advanceTime } from "./testHarness";

describe("permissions", () => {
  test.each([
    ["granted", "granted"],
    ["denied", "denied"],
    ["blocked", "denied"],
  ])("Android answers a request with %s and a later check with %s", async (answer, expected) => {
    const { adapters } = createSimulator({
      permissionStatus: "undetermined",
      permissionAnswer: answer,
    });
    expect(await adapters.permissions.requestPermission()).toBe(answer);
    expect(await adapters.permissions.checkPermission()).toBe(expected);
  });

  test("a blocked permission shows no prompt", async () => {
    const { simulator, adapters } = createSimulator({ permissionStatus: "blocked" });
    expect(await adapters.permissions.requestPermission()).toBe("blocked");
    expect(simulator.getPermissionPromptCount()).toBe(0);
  });

  test.each([
    ["granted", "on"],
    ["denied", "unauthorized"],
  ])("iOS defers the request and reports the answer %s as %s", async (answer, expectedState) => {
    const { adapters } = createSimulator({
      permissionKind: "bluetooth",
      permissionStatus: "undetermined",
      permissionAnswer: answer,
    });
    expect(await adapters.permissions.requestPermission()).toBe("deferred");
    const listener = jest.fn();
    adapters.transport.observeAdapterState(listener);
    await advanceTime();
    expect(listener.mock.calls).toEqual([[expectedState]]);
  });
});

describe("system", () => {
  test("iOS offers no prompt to turn Bluetooth on", () => {
    const { adapters } = createSimulator({ permissionKind: "bluetooth" });
    expect(adapters.systemSettings.requestBluetoothEnable).toBeNull();
  });

  test.each([
    [true, "on"],
    [false, "off"],
  ])("an enable request with acceptance %s leaves Bluetooth %s", (isAccepted, expectedState) => {
    const { simulator, adapters } = createSimulator({ adapterState: "off" });
    simulator.setEnableRequestAccepted(isAccepted);
    adapters.systemSettings.requestBluetoothEnable();
    expect(simulator.getPhoneState().adapterState).toBe(expectedState);
  });

  test("the lifecycle reports changes only", () => {
    const { simulator, adapters } = createSimulator();
    const listener = jest.fn();
    adapters.lifecycle.observeForeground(listener);
    for (const isForeground of [true, false, false, true]) simulator.setForeground(isForeground);
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe("storage", () => {
  test("a read omits keys without a value", async () => {
    const { adapters } = createSimulator({ storedValues: new Map([["a", "1"]]) });
    expect([...(await adapters.storage.readItems(["a", "b"]))]).toEqual([["a", "1"]]);
  });

  test("a failed write stores nothing", async () => {
    const { simulator, adapters } = createSimulator();
    simulator.setStorageFailure("write");
    await expect(adapters.storage.writeItems([["a", "1"]])).rejects.toThrow("write failure");
    expect(simulator.storedValues.size).toBe(0);
  });

  test("secure storage refuses an alias with a colon", async () => {
    const { adapters } = createSimulator();
    await expect(adapters.secureStorage.writeItem("4F:2A", "1")).rejects.toThrow(RangeError);
  });
});
