import type { Adapters } from "@/domain/ports/adapters";
import type { HapticKind } from "@/domain/ports/platform";
import type { KeyValueStorage } from "@/domain/ports/storage";
import { createDeviceControls, type DeviceControls } from "./deviceControls";
import type { Latencies } from "./link";
import { INITIAL_PHONE_STATE, Phone, type PhoneState } from "./phone";
import { createPhoneControls, type PhoneControls } from "./phoneControls";
import {
  createFaultInjectingStorage,
  createMemoryStorage,
  createSecureStorage,
  type StorageFailure,
  StorageFaultInjector,
} from "./storage";
import { Transport } from "./transport";

const ZERO_LATENCIES: Latencies = {
  connectMs: 0,
  discoveryMs: 0,
  readMs: 0,
  writeMs: 0,
  disconnectMs: 0,
};

/** Defaults: Android 12+, permission granted, Bluetooth on, foreground, no latency, no devices. */
export interface SimulatorOptions extends Partial<PhoneState> {
  latencies?: Partial<Latencies>;
  /** Pass another simulator's maps to relaunch on the same data. */
  storedValues?: Map<string, string>;
  secureValues?: Map<string, string>;
  /** Persistent backends that replace the two maps. Failures are still injected. */
  storageBackend?: KeyValueStorage;
  secureStorageBackend?: KeyValueStorage;
}

export interface Simulator extends DeviceControls, PhoneControls {
  /** The live contents of `adapters.storage` and `adapters.secureStorage`. */
  readonly storedValues: Map<string, string>;
  readonly secureValues: Map<string, string>;
  setStorageFailure(failure: StorageFailure): void;
  setSecureStorageFailure(failure: StorageFailure): void;
  getStorageFailure(): StorageFailure;
  /** Calls of `writeItems` and `removeItems`, failed ones included. */
  getStorageWriteCount(): number;
  getPlayedHaptics(): HapticKind[];
  isScreenAwake(): boolean;
}

export function createSimulator(options: SimulatorOptions = {}): {
  simulator: Simulator;
  adapters: Adapters;
} {
  const {
    latencies,
    storedValues = new Map(),
    secureValues = new Map(),
    storageBackend = createMemoryStorage(storedValues),
    secureStorageBackend = createMemoryStorage(secureValues),
    ...phoneState
  } = options;
  const phone = new Phone({ ...INITIAL_PHONE_STATE, ...phoneState });
  const transport = new Transport(phone, { ...ZERO_LATENCIES, ...latencies });
  const storageFaultInjector = new StorageFaultInjector();
  const secureStorageFaultInjector = new StorageFaultInjector();
  const playedHaptics: HapticKind[] = [];
  let isScreenAwake = false;

  const adapters: Adapters = {
    transport: {
      observeAdapterState: (listener) => transport.observeAdapterState(listener),
      startScan: (onAdvertisement, onError) => transport.startScan(onAdvertisement, onError),
      connect: (deviceId, connectOptions) => transport.connect(deviceId, connectOptions),
    },
    permissions: phone.createPermissions(),
    systemSettings: phone.createSystemSettings(),
    lifecycle: phone.createLifecycle(),
    storage: createFaultInjectingStorage(storageBackend, storageFaultInjector),
    secureStorage: createSecureStorage(
      createFaultInjectingStorage(secureStorageBackend, secureStorageFaultInjector),
    ),
    haptics: { playHaptic: (kind) => void playedHaptics.push(kind) },
    wakeLock: {
      setScreenAwake(isAwake) {
        isScreenAwake = isAwake;
      },
    },
    appVersion: "1.0.0",
  };

  const simulator: Simulator = {
    ...createDeviceControls(transport),
    ...createPhoneControls(phone, transport),
    storedValues,
    secureValues,
    setStorageFailure(failure) {
      storageFaultInjector.failure = failure;
    },
    setSecureStorageFailure(failure) {
      secureStorageFaultInjector.failure = failure;
    },
    getStorageFailure: () => storageFaultInjector.failure,
    getStorageWriteCount: () => storageFaultInjector.writeCount,
    getPlayedHaptics: () => [...playedHaptics],
    isScreenAwake: () => isScreenAwake,
  };

  return { simulator, adapters };
}
