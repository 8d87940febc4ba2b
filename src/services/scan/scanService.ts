import { createStore, type StoreApi } from "zustand/vanilla";
import { GREY_OUT_AFTER_MS } from "@/domain/discovery";
import type { BleError, BleTransport } from "@/domain/ports/bleTransport";
import type { AppLifecycle, Unsubscribe } from "@/domain/ports/platform";
import type { AccessService } from "../accessService";
import type { ConnectionService } from "../connection/connectionService";
import type { DiscoveryService } from "./discoveryService";

const SCAN_DURATION_MS = 10_000;
const AGE_UPDATE_INTERVAL_MS = 1000;
/** Android blocks an app's sixth scan start in 30 s. */
const MAX_STARTS_PER_WINDOW = 4;
const START_WINDOW_MS = 30_000;

export interface ScanState {
  /** Also true while a start waits for the rate limit. */
  isScanning: boolean;
  /** Epoch milliseconds at which the last scan ended without an error. */
  endedAt: number | null;
  /** Whether a scan has run its full duration, so that a missing unit means "not in range". */
  hasCompletedScan: boolean;
  error: "locationOff" | "scanFailed" | null;
}

export interface ScanService {
  store: StoreApi<ScanState>;
  /**
   * Registers a visible device list. A scan starts whenever a list is visible in the foreground with
   * Bluetooth ready and no connection, and stops when any of these ends.
   */
  observeDevices(): Unsubscribe;
  /** Starts a scan, or extends the running one. */
  refreshScan(): void;
  dispose(): void;
}

interface ScanDependencies {
  transport: BleTransport;
  lifecycle: AppLifecycle;
  access: AccessService;
  connection: ConnectionService;
  discovery: DiscoveryService;
}

export function createScanService({
  transport,
  lifecycle,
  access,
  connection,
  discovery,
}: ScanDependencies): ScanService {
  const store = createStore<ScanState>(() => ({
    isScanning: false,
    endedAt: null,
    hasCompletedScan: false,
    error: null,
  }));
  let observerCount = 0;
  let canScan = false;
  let stopRadioScan: Unsubscribe | null = null;
  let recentStartsMs: number[] = [];
  /** The delayed start, or the end of the running scan. */
  let scanTimer: ReturnType<typeof setTimeout> | undefined;
  let ageTimer: ReturnType<typeof setInterval> | undefined;

  function stopScan(result: Partial<ScanState>): void {
    clearTimeout(scanTimer);
    stopRadioScan?.();
    stopRadioScan = null;
    store.setState({ isScanning: false, ...result });
  }

  function handleScanError(error: BleError): void {
    stopScan({ error: error.kind === "locationOff" ? "locationOff" : "scanFailed" });
  }

  function completeScan(): void {
    // A row that was already grey when this scan started, and that the scan missed, is gone.
    discovery.removeDevicesSeenBefore(Date.now() - SCAN_DURATION_MS - GREY_OUT_AFTER_MS);
    stopScan({ endedAt: Date.now(), hasCompletedScan: true });
  }

  function getStartDelayMs(): number {
    const windowStartMs = performance.now() - START_WINDOW_MS;
    recentStartsMs = recentStartsMs.filter((startMs) => startMs > windowStartMs);
    const limitingStartMs = recentStartsMs.at(-MAX_STARTS_PER_WINDOW);
    return limitingStartMs === undefined ? 0 : limitingStartMs - windowStartMs;
  }

  function refreshScan(): void {
    if (!canScan) return;
    clearTimeout(scanTimer);
    store.setState({ isScanning: true, error: null });

    const startDelayMs = stopRadioScan ? 0 : getStartDelayMs();
    if (startDelayMs > 0) {
      scanTimer = setTimeout(refreshScan, startDelayMs);
      return;
    }
    scanTimer = setTimeout(completeScan, SCAN_DURATION_MS);
    if (stopRadioScan) return;
    recentStartsMs.push(performance.now());
    stopRadioScan = transport.startScan(discovery.recordAdvertisement, handleScanError);
  }

  function updateScanning(): void {
    const couldScan = canScan;
    canScan =
      observerCount > 0 &&
      lifecycle.isForeground() &&
      access.store.getState().status === "ready" &&
      connection.store.getState().state === "idle";
    if (canScan === couldScan) return;

    if (canScan) {
      ageTimer = setInterval(discovery.requestUpdate, AGE_UPDATE_INTERVAL_MS);
      discovery.requestUpdate();
      refreshScan();
    } else {
      clearInterval(ageTimer);
      discovery.setListTouched(false);
      stopScan(stopRadioScan ? { endedAt: Date.now() } : {});
    }
  }

  access.store.subscribe(updateScanning);
  connection.store.subscribe(updateScanning);
  const unsubscribeFromLifecycle = lifecycle.observeForeground(updateScanning);

  return {
    store,
    refreshScan,
    observeDevices() {
      observerCount += 1;
      updateScanning();
      return () => {
        observerCount -= 1;
        updateScanning();
      };
    },
    dispose() {
      unsubscribeFromLifecycle();
      observerCount = 0;
      updateScanning();
    },
  };
}
