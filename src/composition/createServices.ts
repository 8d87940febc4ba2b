import { createStore, type StoreApi } from "zustand/vanilla";
import type { Adapters } from "@/domain/ports/adapters";
import type { SystemSettings } from "@/domain/ports/platform";
import { type AccessService, createAccessService } from "@/services/accessService";
import { attachCommandFeedback } from "@/services/commands/commandFeedback";
import { type CommandService, createCommandService } from "@/services/commands/commandService";
import { type ControlService, createControlService } from "@/services/commands/controlService";
import {
  type ConnectionService,
  createConnectionService,
} from "@/services/connection/connectionService";
import { pollRssiWhileReady } from "@/services/connection/rssiPolling";
import { keepScreenOnWhileConnected } from "@/services/connection/screenWakeLock";
import { createStatusService, type StatusService } from "@/services/connection/statusService";
import {
  createDeviceService,
  DEVICES_KEY,
  type DeviceService,
} from "@/services/devices/deviceService";
import {
  createLaunchConnectionService,
  type LaunchConnectionService,
} from "@/services/devices/launchConnectionService";
import { createPairingService, type PairingService } from "@/services/devices/pairingService";
import { attachHistoryRecording } from "@/services/history/historyRecording";
import { createHistoryService, type HistoryService } from "@/services/history/historyService";
import { createDiscoveryService, type DiscoveryService } from "@/services/scan/discoveryService";
import { createScanService, type ScanService } from "@/services/scan/scanService";
import {
  createSettingsService,
  SETTINGS_KEY,
  type SettingsService,
} from "@/services/settingsService";
import {
  createSiteCheckService,
  type SiteCheckService,
} from "@/services/siteCheck/siteCheckService";
import { createSiteReadService, type SiteReadService } from "@/services/siteCheck/siteReadService";
import { createToastService, type ToastService } from "@/services/toastService";

export interface Services {
  access: AccessService;
  commands: CommandService;
  connection: ConnectionService;
  controls: ControlService;
  devices: DeviceService;
  discovery: DiscoveryService;
  history: HistoryService;
  launchConnection: LaunchConnectionService;
  pairing: PairingService;
  scan: ScanService;
  settings: SettingsService;
  siteCheck: SiteCheckService;
  siteRead: SiteReadService;
  status: StatusService;
  toasts: ToastService;
  systemSettings: SystemSettings;
  appVersion: string;
  launchStore: StoreApi<{ isLaunched: boolean }>;
  /** Loads what the first screen needs: one batched read, and the launch unit's pairing record. Never rejects. */
  launch(): Promise<void>;
  /** Releases every link, timer and adapter listener. */
  dispose(): void;
}

/** The composition root: the only function that wires services to adapters and to each other. */
export function createServices(adapters: Adapters): Services {
  const { transport, permissions, lifecycle, storage, secureStorage, haptics, wakeLock } = adapters;

  const toasts = createToastService();
  const settings = createSettingsService({ storage, toasts });
  const devices = createDeviceService({ storage, toasts });
  const access = createAccessService({ transport, permissions, lifecycle, settings });
  const connection = createConnectionService({ transport, lifecycle, access });
  const status = createStatusService({ connection, lifecycle });
  const commands = createCommandService({ connection, status });
  const controls = createControlService({ commands, connection, status, lifecycle });
  const discovery = createDiscoveryService({ devices });
  const scan = createScanService({ transport, lifecycle, access, connection, discovery });
  const pairing = createPairingService({ secureStorage, connection, devices, toasts });
  const launchConnection = createLaunchConnectionService({
    access,
    connection,
    devices,
    pairing,
    settings,
  });
  const history = createHistoryService({
    storage,
    isRemembered: (deviceId) => devices.store.getState().remembered.has(deviceId),
  });
  const siteCheck = createSiteCheckService({
    storage,
    commands,
    connection,
    devices,
    discovery,
    status,
  });
  const siteRead = createSiteReadService({ access, connection, siteCheck, status });
  const launchStore = createStore(() => ({ isLaunched: false }));

  attachCommandFeedback({ commands, connection, haptics, settings, toasts });
  pollRssiWhileReady({ connection, commands, lifecycle });
  keepScreenOnWhileConnected({ connection, settings, wakeLock });
  const detachHistoryRecording = attachHistoryRecording({
    history,
    connection,
    commands,
    devices,
    lifecycle,
    toasts,
  });

  return {
    access,
    commands,
    connection,
    controls,
    devices,
    discovery,
    history,
    launchConnection,
    pairing,
    scan,
    settings,
    siteCheck,
    siteRead,
    status,
    toasts,
    systemSettings: adapters.systemSettings,
    appVersion: adapters.appVersion,
    launchStore,
    async launch() {
      const items = await storage.readItems([SETTINGS_KEY, DEVICES_KEY]).catch(() => null);
      settings.loadSettings(items);
      devices.loadDevices(items);
      await access.checkAccess();
      await launchConnection.connectToLaunchDevice();
      launchStore.setState({ isLaunched: true });
      // The first screen does not wait for the history or the site check.
      void siteCheck.loadCheck();
      void history.syncHistory();
    },
    dispose() {
      for (const service of [scan, discovery, controls, connection, status, access])
        service.dispose();
      detachHistoryRecording();
    },
  };
}
