import type { DeviceIdentity } from "@/domain/device";
import type { AccessService } from "../accessService";
import type { ConnectionService } from "../connection/connectionService";
import type { SettingsService } from "../settingsService";
import type { DeviceService } from "./deviceService";
import type { PairingService } from "./pairingService";

export interface LaunchConnectionService {
  /** Remembers `device` and makes it the one unit to connect to at launch. */
  enableLaunchConnection(device: DeviceIdentity): Promise<void>;
  disableLaunchConnection(): Promise<void>;
  /** Connects as soon as Bluetooth is usable, provided that the unit has a pairing record. */
  connectToLaunchDevice(): Promise<void>;
}

interface LaunchConnectionDependencies {
  access: AccessService;
  connection: ConnectionService;
  devices: DeviceService;
  pairing: PairingService;
  settings: SettingsService;
}

export function createLaunchConnectionService({
  access,
  connection,
  devices,
  pairing,
  settings,
}: LaunchConnectionDependencies): LaunchConnectionService {
  function disableLaunchConnection(): Promise<void> {
    return settings.updateSettings({ launchDeviceId: null });
  }

  /** Returns false while Bluetooth is not usable. */
  function tryLaunchConnection(deviceId: string): boolean {
    if (access.store.getState().status !== "ready") return false;
    const device = devices.store.getState().remembered.get(deviceId);
    if (device) connection.connect(device);
    return true;
  }

  devices.events.on("forgotten", ({ deviceId }) => {
    if (settings.store.getState().launchDeviceId === deviceId) void disableLaunchConnection();
  });

  return {
    disableLaunchConnection,
    async enableLaunchConnection(device) {
      if (await devices.rememberDevice(device))
        await settings.updateSettings({ launchDeviceId: device.id });
    },
    async connectToLaunchDevice() {
      const { launchDeviceId } = settings.store.getState();
      if (launchDeviceId === null || !(await pairing.hasPairingRecord(launchDeviceId))) return;
      if (tryLaunchConnection(launchDeviceId)) return;
      const unsubscribe = access.store.subscribe(() => {
        if (tryLaunchConnection(launchDeviceId)) unsubscribe();
      });
    },
  };
}
