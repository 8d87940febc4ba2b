import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createWakeLock } from "../wakeLock";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])(
  "setScreenAwake(%s) uses the app's tag and ignores a failure",
  async (isAwake, nativeFunction) => {
    nativeFunction.mockRejectedValue(new Error("No current activity"));
    createWakeLock().setScreenAwake(isAwake);
    await jest.advanceTimersByTimeAsync(0);

    expect(nativeFunction.mock.calls).toEqual([["busbar-connection"]]);
  },
);
