import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";
import type { SystemSettings } from "@/domain/ports/platform";
import { ignoreRejection } from "./ignoreRejection";

/** ble-plx's `enable()` shows no prompt on Android 12+, so the app sends this intent itself. */
const REQUEST_ENABLE_ACTION = "android.bluetooth.adapter.action.REQUEST_ENABLE";

function createActivityLauncher(action: string): (() => void) | null {
  if (Platform.OS !== "android") return null;
  return () => ignoreRejection(startActivityAsync(action));
}

export function createSystemSettings(): SystemSettings {
  return {
    openAppSettings: () => ignoreRejection(Linking.openSettings()),
    requestBluetoothEnable: createActivityLauncher(REQUEST_ENABLE_ACTION),
    openBluetoothSettings: createActivityLauncher(ActivityAction.BLUETOOTH_SETTINGS),
    openLocationSettings: createActivityLauncher(ActivityAction.LOCATION_SOURCE_SETTINGS),
  };
}
