import { installFakeNativeModules } from "../../../test/ble/fakes/fakeNativeModules";
import { createNativeAdapters } from "../createNativeAdapters";

jest.mock("expo-constants", () => ({ expoConfig: { version: "3.2.1" } }));
jest.mock("@react-native-async-storage/async-storage", () => ({}));

test("takes appVersion from the app config", () => {
  expect(createNativeAdapters().appVersion).toBe("3.2.1");
});

test("creates no Bluetooth client, which would raise the iOS permission prompt", () => {
  const { blePlx } = installFakeNativeModules();
  createNativeAdapters();

  expect(blePlx.nativeModule.createClient).not.toHaveBeenCalled();
});
