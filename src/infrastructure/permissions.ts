import { type Permission, PermissionsAndroid, Platform } from "react-native";
import type { BluetoothPermissions, PermissionKind } from "@/domain/ports/platform";

const ANDROID_12_API_LEVEL = 31;

/** iOS has no request of its own: creating the Bluetooth manager prompts. */
const IOS_PERMISSIONS: BluetoothPermissions = {
  kind: "bluetooth",
  checkPermission: async () => "deferred",
  requestPermission: async () => "deferred",
};

function createAndroidPermissions(
  kind: PermissionKind,
  permissions: Permission[],
): BluetoothPermissions {
  return {
    kind,
    async checkPermission() {
      const results = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
      return results.every(Boolean) ? "granted" : "denied";
    },
    async requestPermission() {
      const resultsByName = await PermissionsAndroid.requestMultiple(permissions);
      const results = permissions.map((name) => resultsByName[name]);
      if (results.every((result) => result === "granted")) return "granted";
      return results.includes("never_ask_again") ? "blocked" : "denied";
    },
  };
}

export function createBluetoothPermissions(): BluetoothPermissions {
  if (Platform.OS !== "android") return IOS_PERMISSIONS;
  if (Platform.Version < ANDROID_12_API_LEVEL) {
    return createAndroidPermissions("location", ["android.permission.ACCESS_FINE_LOCATION"]);
  }
  return createAndroidPermissions("nearbyDevices", [
    "android.permission.BLUETOOTH_SCAN",
    "android.permission.BLUETOOTH_CONNECT",
  ]);
}
