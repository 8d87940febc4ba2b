import Constants from "expo-constants";
import type { Adapters } from "@/domain/ports/adapters";
import { createAppLifecycle } from "./appLifecycle";
import { createBlePlxTransport } from "./ble/blePlxTransport";
import { createHaptics } from "./haptics";
import { createBluetoothPermissions } from "./permissions";
import { createAsyncStorage } from "./storage/asyncStorage";
import { createSecureStorage } from "./storage/secureStorage";
import { createSystemSettings } from "./systemSettings";
import { createWakeLock } from "./wakeLock";

export function createNativeAdapters(): Adapters {
  return {
    transport: createBlePlxTransport(),
    permissions: createBluetoothPermissions(),
    systemSettings: createSystemSettings(),
    lifecycle: createAppLifecycle(),
    storage: createAsyncStorage(),
    secureStorage: createSecureStorage(),
    haptics: createHaptics(),
    wakeLock: createWakeLock(),
    appVersion: Constants.expoConfig?.version ?? "",
  };
}
