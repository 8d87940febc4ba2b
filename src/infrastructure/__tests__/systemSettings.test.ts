import { startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";
import { createSystemSettings } from "../systemSettings";

jest.mock("expo-intent-launcher", () => ({
  ...jest.requireActual("expo-intent-launcher"),
  startActivityAsync: jest.fn(() => Promise.reject(new Error("Activity not found"))),
}));

const ANDROID_ACTIONS = [
  ["requestBluetoothEnable", "android.bluetooth.adapter.action.REQUEST_ENABLE"],
  ["openBluetoothSettings", "android.settings.BLUETOOTH_SETTINGS"],
  ["openLocationSettings", "android.settings.LOCATION_SOURCE_SETTINGS"],
];

test("opens the app's settings and ignores a failure", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockRejectedValue(new Error("Refused"));
  createSystemSettings().openAppSettings();
  await jest.advanceTimersByTimeAsync(0);

  expect(openSettings).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "android") {
  test.each(ANDROID_ACTIONS)("%s starts %s and ignores a failure", async (name, expectedAction) => {
    createSystemSettings()[name]();
    await jest.advanceTimersByTimeAsync(0);

    expect(startActivityAsync).toHaveBeenLastCalledWith(expectedAction);
  });
} else {
  test.each(ANDROID_ACTIONS)("%s is null", (name) => {
    expect(createSystemSettings()[name]).toBeNull();
  });
}
