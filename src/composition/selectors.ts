import { useStore } from "zustand";
import { type ConnectionState, canAcceptCommand } from "@/domain/connection";
import { type DeviceIdentity, getDisplayName } from "@/domain/device";
import type { AccessState } from "@/services/accessService";
import type { CommandState } from "@/services/commands/commandService";
import type { StatusState } from "@/services/connection/statusService";
import type { DevicesState } from "@/services/devices/deviceService";
import type { DiscoveryState } from "@/services/scan/discoveryService";
import type { ScanState } from "@/services/scan/scanService";
import type { SettingsState } from "@/services/settingsService";
import type { SiteCheckState } from "@/services/siteCheck/siteCheckService";
import type { SiteReadState } from "@/services/siteCheck/siteReadService";
import type { StorageProblem } from "@/services/storage/storedDocument";
import { useServices } from "./ServicesContext";

// A component re-renders when its selected value changes, so select the single value that it shows.

export function useAccess<Value>(selector: (state: AccessState) => Value): Value {
  return useStore(useServices().access.store, selector);
}

export function useCommands<Value>(selector: (state: CommandState) => Value): Value {
  return useStore(useServices().commands.store, selector);
}

export function useConnection<Value>(selector: (state: ConnectionState) => Value): Value {
  return useStore(useServices().connection.store, selector);
}

export function useDevices<Value>(selector: (state: DevicesState) => Value): Value {
  return useStore(useServices().devices.store, selector);
}

export function useDiscovery<Value>(selector: (state: DiscoveryState) => Value): Value {
  return useStore(useServices().discovery.store, selector);
}

export function useScan<Value>(selector: (state: ScanState) => Value): Value {
  return useStore(useServices().scan.store, selector);
}

export function useSettings<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useServices().settings.store, selector);
}

export function useSiteCheck<Value>(selector: (state: SiteCheckState) => Value): Value {
  return useStore(useServices().siteCheck.store, selector);
}

export function useSiteRead<Value>(selector: (state: SiteReadState) => Value): Value {
  return useStore(useServices().siteRead.store, selector);
}

export function useStatus<Value>(selector: (state: StatusState) => Value): Value {
  return useStore(useServices().status.store, selector);
}

export function useDisplayName(device: DeviceIdentity): string {
  return useDevices(({ remembered }) =>
    getDisplayName(device, remembered.get(device.id)?.nickname ?? null),
  );
}

export function useIsRemembered(deviceId: string): boolean {
  return useDevices(({ remembered }) => remembered.has(deviceId));
}

export function useAreControlsEnabled(): boolean {
  const isLinkUsable = useConnection(canAcceptCommand);
  const isCommandPending = useCommands(({ pending }) => pending !== null);
  return isLinkUsable && !isCommandPending;
}

/** Also true while Bluetooth starts up, since a scan follows by itself. */
export function useIsSearching(): boolean {
  const isScanning = useScan((state) => state.isScanning);
  const isStarting = useAccess(({ status }) => status === "checking");
  return isScanning || isStarting;
}

export function useStorageProblem(): StorageProblem | null {
  const devicesProblem = useDevices(({ storageProblem }) => storageProblem);
  const settingsProblem = useSettings(({ storageProblem }) => storageProblem);
  return devicesProblem ?? settingsProblem;
}

export function useIsBluetoothReady(): boolean {
  return useAccess(({ status }) => status === "ready");
}

export function useIsSiteReadRunning(): boolean {
  return useSiteRead(({ progress }) => progress !== null);
}
