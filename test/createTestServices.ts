import { createServices } from "@/composition/createServices";
import type { DeviceIdentity } from "@/domain/device";
import type { Adapters } from "@/domain/ports/adapters";
import type { ToastMessage } from "@/services/toastService";
import { createSimulator, type SimulatorOptions } from "../dev/simulator/createSimulator";

export const SAC: DeviceIdentity = { id: "C4:7F:51:00:4F:2A", type: "SAC", advertisedName: "SAC" };
export const AESB: DeviceIdentity = {
  id: "C4:7F:51:00:B7:10",
  type: "AESB",
  advertisedName: "INV",
};
export const SAPS: DeviceIdentity = {
  id: "C4:7F:51:00:09:C3",
  type: "SAPS",
  advertisedName: "PMP",
};

const TYPE_BYTES = { SAC: 0x01, AESB: 0x02, SAPS: 0x03 };

interface TestServicesOptions extends SimulatorOptions {
  /** The units in range, each at -60 dBm. Defaults to `[SAC]`. */
  devices?: DeviceIdentity[];
  /** Returns the adapters that replace the simulator's, for a behaviour that it does not have. */
  overrideAdapters?(adapters: Adapters): Partial<Adapters>;
}

// The fake clock is shared by a file's tests, so an earlier test's units would keep running.
afterEach(() => jest.clearAllTimers());

/** Advances the fake clock and runs every promise callback that becomes due. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Launches the app's real services on the simulator, without React. */
export async function createTestServices({
  devices = [SAC],
  overrideAdapters,
  ...options
}: TestServicesOptions = {}) {
  const { simulator, adapters } = createSimulator(options);
  const services = createServices({ ...adapters, ...overrideAdapters?.(adapters) });
  /** Every toast since launch, oldest first. */
  const shownToasts: ToastMessage[] = [];
  services.toasts.store.subscribe(({ message }) => message && shownToasts.push(message));

  function addDevice({ id, type, advertisedName }: DeviceIdentity, rssi = -60) {
    simulator.addDevice({
      id,
      name: advertisedName,
      manufacturerData: [TYPE_BYTES[type], 0],
      rssi,
    });
  }

  async function connectDevice(device = SAC) {
    services.connection.connect(device);
    await advanceTime();
  }

  /** Closes this app and launches another on the same stored data, with new units. */
  function relaunchApp(changes: TestServicesOptions = {}) {
    services.dispose();
    const { storedValues, secureValues } = simulator;
    return createTestServices({ devices, ...options, storedValues, secureValues, ...changes });
  }

  for (const device of devices) addDevice(device);
  await services.launch();
  await advanceTime();

  return { services, simulator, shownToasts, addDevice, connectDevice, relaunchApp };
}

/** Launches the services and connects to the first of `options.devices`. */
export async function createConnectedServices(options: TestServicesOptions = {}) {
  const testServices = await createTestServices(options);
  await testServices.connectDevice(options.devices?.[0]);
  return testServices;
}
