import { createStore, type StoreApi } from "zustand/vanilla";
import type { ConnectionState } from "@/domain/connection";
import type { DeviceIdentity } from "@/domain/device";
import { createUnitResult, getReadOrder, type SiteUnit } from "@/domain/siteCheck";
import type { DeviceStatus } from "@/domain/status";
import type { AccessService } from "../accessService";
import type { ConnectionService } from "../connection/connectionService";
import type { StatusService } from "../connection/statusService";
import type { SiteCheckService } from "./siteCheckService";

export interface SiteReadState {
  /** Null unless "Read all" is running. */
  progress: { device: DeviceIdentity; index: number; unitCount: number } | null;
}

/** "Read all": one read-only connection and one frame for each unit of the site check. */
export interface SiteReadService {
  store: StoreApi<SiteReadState>;
  /** Starts a run, which `store` reports. Does nothing during a run or another connection. */
  readAllUnits(): void;
  skipCurrentUnit(): void;
  cancelReading(): void;
}

interface SiteReadDependencies {
  access: AccessService;
  connection: ConnectionService;
  siteCheck: SiteCheckService;
  status: StatusService;
}

type ReadOutcome = Partial<SiteUnit> | "cancelled";

/** Returns null while the read is still in progress. */
function getReadOutcome(
  { state, security, error }: ConnectionState,
  status: DeviceStatus | null,
): ReadOutcome | null {
  // These two errors are the phone's, so they end the run and mark no unit as failed.
  if (state === "idle" || error === "bluetoothOff" || error === "unauthorized") return "cancelled";
  if (security === "failed") return { failure: "pairingRequired" };
  if (state === "failed") return { failure: error };
  return state === "ready" && status ? { result: createUnitResult(status), failure: null } : null;
}

export function createSiteReadService({
  access,
  connection,
  siteCheck,
  status,
}: SiteReadDependencies): SiteReadService {
  const store = createStore<SiteReadState>(() => ({ progress: null }));
  let finishRead: ((outcome: ReadOutcome) => void) | null = null;
  let isCancelled = false;

  function readUnit(device: DeviceIdentity): Promise<ReadOutcome> {
    connection.connect(device, "readOnly");
    return new Promise((resolve) => {
      const unsubscribe = connection.store.subscribe((current) => {
        const outcome = getReadOutcome(current, status.store.getState().status);
        if (outcome) finishRead?.(outcome);
      });
      finishRead = (outcome) => {
        unsubscribe();
        resolve(outcome);
      };
    });
  }

  async function readUnits(units: readonly SiteUnit[]): Promise<void> {
    isCancelled = false;
    for (const [index, { device }] of units.entries()) {
      if (isCancelled || access.store.getState().status !== "ready") break;
      store.setState({ progress: { device, index, unitCount: units.length } });
      // Each connect releases the previous link. Passing through `idle` would start a scan.
      const outcome = await readUnit(device);
      if (outcome === "cancelled") break;
      siteCheck.updateUnit(device.id, outcome);
    }
    connection.disconnect();
    store.setState({ progress: null });
  }

  return {
    store,
    readAllUnits() {
      const isBusy =
        store.getState().progress !== null || connection.store.getState().state !== "idle";
      if (!isBusy) void readUnits(getReadOrder(siteCheck.store.getState().check?.units ?? []));
    },
    skipCurrentUnit: () => finishRead?.({ failure: "skipped" }),
    cancelReading() {
      isCancelled = true;
      finishRead?.("cancelled");
    },
  };
}
