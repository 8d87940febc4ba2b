import { AppState, NativeModules, PermissionsAndroid, Platform } from "react-native";
import { IS_ANDROID } from "../../platform";
import { FakeRadio } from "./FakeRadio";
import { createFakeBlePlxModule } from "./fakeBlePlxModule";

// ble-plx captures this object when it is first imported, so each test refills the same one.
NativeModules.BlePlx = {};

afterEach(async () => {
  // `BleManager` is a singleton until it is destroyed.
  await require("react-native-ble-plx").BleManager.sharedInstance?.destroy();
  // Destroying rejects pending calls, and the reactions to that must not reach the next test.
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function installBondModule() {
  const bondModule = {
    getBondState: jest.fn(async () => "bonded"),
    createBond: jest.fn(async () => true),
  };
  if (IS_ANDROID) globalThis.expo.modules.BluetoothBond = bondModule;
  return bondModule;
}

function installAppState() {
  const listeners = new Set<(state: string) => void>();
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((type, listener) => {
    if (type === "change") listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state: "active" | "inactive" | "background") => {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  };
}

function installAndroidPermissions(apiLevel: number) {
  const permissions = {
    isGranted: true,
    /** What the user answers in the next dialogs. */
    answer: "granted",
    requests: [] as string[][],
  };
  if (!IS_ANDROID) return permissions;
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, "check").mockImplementation(async () => permissions.isGranted);
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation(async (names) => {
    permissions.requests.push(names);
    permissions.isGranted = permissions.answer === "granted";
    return Object.fromEntries(names.map((name) => [name, permissions.answer]));
  });
  return permissions;
}

/** Fakes the native side of Bluetooth, the permissions and the app state for one test. */
export function installFakeNativeModules({ androidApiLevel = 34 } = {}) {
  const radio = new FakeRadio();
  const blePlx = createFakeBlePlxModule(radio);
  Object.assign(NativeModules.BlePlx, blePlx.nativeModule);
  return {
    radio,
    blePlx,
    bondModule: installBondModule(),
    androidPermissions: installAndroidPermissions(androidApiLevel),
    setAppState: installAppState(),
  };
}
