import { impactAsync, notificationAsync } from "expo-haptics";
import { createHaptics } from "../haptics";

// Every call rejects, so that a rejection left unhandled fails the test.
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(() => Promise.reject(new Error("No vibrator"))),
  notificationAsync: jest.fn(() => Promise.reject(new Error("No vibrator"))),
}));

test.each([
  ["tap", "light", impactAsync],
  ["success", "success", notificationAsync],
  ["error", "error", notificationAsync],
])("plays %s as the %s effect and ignores a failure", async (kind, effect, nativeFunction) => {
  createHaptics().playHaptic(kind);
  await jest.advanceTimersByTimeAsync(0);

  expect(nativeFunction).toHaveBeenLastCalledWith(effect);
});
