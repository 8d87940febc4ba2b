import { createStore, type StoreApi } from "zustand/vanilla";
import type { AdapterState, BleTransport } from "@/domain/ports/bleTransport";
import type {
  AppLifecycle,
  BluetoothPermissions,
  PermissionKind,
  Unsubscribe,
} from "@/domain/ports/platform";
import type { SettingsService } from "./settingsService";

export type AccessStatus =
  | "checking"
  | "permissionMissing"
  | "permissionDenied"
  | "permissionBlocked"
  | "bluetoothOff"
  | "unsupported"
  | "ready";

export interface AccessState {
  status: AccessStatus;
  permissionKind: PermissionKind;
}

/** Tracks whether the app may and can use Bluetooth. */
export interface AccessService {
  store: StoreApi<AccessState>;
  /** Never prompts. */
  checkAccess(): Promise<void>;
  requestAccess(): Promise<void>;
  dispose(): void;
}

interface AccessDependencies {
  transport: BleTransport;
  permissions: BluetoothPermissions;
  lifecycle: AppLifecycle;
  settings: SettingsService;
}

const STATUS_BY_ADAPTER_STATE: Record<Exclude<AdapterState, "unknown">, AccessStatus> = {
  on: "ready",
  off: "bluetoothOff",
  unauthorized: "permissionBlocked",
  unsupported: "unsupported",
};

export function createAccessService({
  transport,
  permissions,
  lifecycle,
  settings,
}: AccessDependencies): AccessService {
  const store = createStore<AccessState>(() => ({
    status: "checking",
    permissionKind: permissions.kind,
  }));
  let unsubscribeFromAdapter: Unsubscribe | null = null;

  function observeAdapter(): void {
    unsubscribeFromAdapter ??= transport.observeAdapterState((adapterState) => {
      // iOS reports `unknown` while it starts and while its prompt is open: the screen stays as it is.
      if (adapterState !== "unknown")
        store.setState({ status: STATUS_BY_ADAPTER_STATE[adapterState] });
    });
  }

  function reportMissingPermission(status: AccessStatus): void {
    unsubscribeFromAdapter?.();
    unsubscribeFromAdapter = null;
    store.setState({ status });
  }

  async function checkAccess(): Promise<void> {
    const permission = await permissions.checkPermission().catch(() => "denied");
    const { wasPermissionRequested } = settings.store.getState();
    if (permission === "granted" || (permission === "deferred" && wasPermissionRequested)) {
      observeAdapter();
      return;
    }
    // Closing Android's dialog triggers a check, which must not erase the more specific answer.
    const { status } = store.getState();
    if (status !== "permissionDenied" && status !== "permissionBlocked")
      reportMissingPermission("permissionMissing");
  }

  async function requestAccess(): Promise<void> {
    const permission = await permissions.requestPermission().catch(() => "denied");
    if (permission === "denied") return reportMissingPermission("permissionDenied");
    if (permission === "blocked") return reportMissingPermission("permissionBlocked");
    observeAdapter();
    if (permission === "deferred") await settings.updateSettings({ wasPermissionRequested: true });
  }

  const unsubscribeFromLifecycle = lifecycle.observeForeground((isForeground) => {
    if (isForeground) void checkAccess();
  });

  return {
    store,
    checkAccess,
    requestAccess,
    dispose() {
      unsubscribeFromLifecycle();
      unsubscribeFromAdapter?.();
    },
  };
}
