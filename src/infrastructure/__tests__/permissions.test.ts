import { PermissionsAndroid, Platform } from "react-native";
import { installFakeNativeModules } from "../../../test/ble/fakes/fakeNativeModules";
import { createBluetoothPermissions } from "../permissions";

const SCAN = "android.permission.BLUETOOTH_SCAN";
const CONNECT = "android.permission.BLUETOOTH_CONNECT";

if (Platform.OS === "ios") {
  test("defers the check and the request to the transport", async () => {
    const permissions = createBluetoothPermissions();

    expect(permissions.kind).toBe("bluetooth");
    expect(await permissions.checkPermission()).toBe("deferred");
    expect(await permissions.requestPermission()).toBe("deferred");
  });
} else {
  test.each([
    [30, "location", ["android.permission.ACCESS_FINE_LOCATION"]],
    [31, "nearbyDevices", [SCAN, CONNECT]],
  ])("on API level %i requests %s in one dialog", async (androidApiLevel, kind, expectedNames) => {
    const { androidPermissions } = installFakeNativeModules({ androidApiLevel });
    const permissions = createBluetoothPermissions();
    await permissions.requestPermission();

    expect([permissions.kind, androidPermissions.requests]).toEqual([kind, [expectedNames]]);
  });

  test.each([
    ["granted", "granted", "granted"],
    ["granted", "denied", "denied"],
    ["denied", "never_ask_again", "blocked"],
    ["granted", undefined, "denied"],
  ])("reports the results %s and %s as %s", async (scanResult, connectResult, expectedStatus) => {
    installFakeNativeModules();
    PermissionsAndroid.requestMultiple.mockResolvedValue({
      [SCAN]: scanResult,
      [CONNECT]: connectResult,
    });

    expect(await createBluetoothPermissions().requestPermission()).toBe(expectedStatus);
  });

  test.each([
    [[SCAN, CONNECT], "granted"],
    [[SCAN], "denied"],
  ])("checks the grants %j as %s without a prompt", async (grantedNames, expectedStatus) => {
    const { androidPermissions } = installFakeNativeModules();
    PermissionsAndroid.check.mockImplementation(async (name) => grantedNames.includes(name));

    expect(await createBluetoothPermissions().checkPermission()).toBe(expectedStatus);
    expect(androidPermissions.requests).toEqual([]);
  });
}
