import type { BleTransport } from "./bleTransport";
import type {
  AppLifecycle,
  BluetoothPermissions,
  Haptics,
  SystemSettings,
  WakeLock,
} from "./platform";
import type { KeyValueStorage, SecureStorage } from "./storage";

/** Everything that an entry point passes to the app. */
export interface Adapters {
  transport: BleTransport;
  permissions: BluetoothPermissions;
  systemSettings: SystemSettings;
  lifecycle: AppLifecycle;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  haptics: Haptics;
  wakeLock: WakeLock;
  appVersion: string;
}
