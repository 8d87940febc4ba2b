import { z } from "zod/v3";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { PendingCommand } from "@/domain/command";
import type { ConnectionState } from "@/domain/connection";
import { GREY_OUT_AFTER_MS } from "@/domain/discovery";
import type { Unsubscribe } from "@/domain/ports/platform";
import type { KeyValueStorage } from "@/domain/ports/storage";
import {
  createUnitResult,
  mergeFoundDevices,
  type SiteCheck,
  type SiteUnit,
  siteUnitSchema,
} from "@/domain/siteCheck";
import { timestampSchema } from "@/domain/timestamp";
import type { CommandService } from "../commands/commandService";
import type { ConnectionService } from "../connection/connectionService";
import type { StatusService } from "../connection/statusService";
import type { DeviceService } from "../devices/deviceService";
import { trackForgottenDevice } from "../devices/forgottenDevice";
import type { DiscoveryService } from "../scan/discoveryService";
import { createStoredDocument } from "../storage/storedDocument";

const SITE_CHECK_KEY = "busbar.siteCheck";

const storedCheckSchema = z
  .object({ startedAt: timestampSchema, units: z.array(z.unknown()) })
  .nullable();

export interface SiteCheckState {
  isLoaded: boolean;
  /** Null until the first unit is found. */
  check: SiteCheck | null;
  hasSaveFailed: boolean;
}

/** Holds the current site check. A connection that the user opens by hand also checks its unit. */
export interface SiteCheckService {
  store: StoreApi<SiteCheckState>;
  loadCheck(): Promise<void>;
  /** Adds each unit that a scan finds until stopped, and starts a check if there is none. */
  collectFoundUnits(): Unsubscribe;
  /** Does nothing for a unit outside the check. */
  updateUnit(deviceId: string, changes: Partial<SiteUnit>): void;
  clearCheck(): Promise<void>;
}

interface SiteCheckDependencies {
  storage: KeyValueStorage;
  commands: CommandService;
  connection: ConnectionService;
  devices: DeviceService;
  discovery: DiscoveryService;
  status: StatusService;
}

export function createSiteCheckService({
  storage,
  commands,
  connection,
  devices,
  discovery,
  status,
}: SiteCheckDependencies): SiteCheckService {
  const store = createStore<SiteCheckState>(() => ({
    isLoaded: false,
    check: null,
    hasSaveFailed: false,
  }));
  const document = createStoredDocument({
    storage,
    key: SITE_CHECK_KEY,
    schema: storedCheckSchema,
    emptyData: null,
  });
  const isForgotten = trackForgottenDevice(connection, devices);
  /** Unit records that failed validation. Every save writes them back unchanged. */
  let damagedUnits: unknown[] = [];

  async function loadCheck(): Promise<void> {
    store.setState({ isLoaded: false });
    document.loadData(await storage.readItems([SITE_CHECK_KEY]).catch(() => null));
    const stored = document.getData();
    const records = stored?.units ?? [];
    const units = records.flatMap((record) => siteUnitSchema.safeParse(record).data ?? []);
    damagedUnits = records.filter((record) => !siteUnitSchema.safeParse(record).success);
    store.setState({
      isLoaded: true,
      check: stored && { ...stored, units },
      hasSaveFailed: document.getProblem() !== null,
    });
  }

  async function saveCheck(check: SiteCheck | null): Promise<void> {
    store.setState({ check });
    const isSaved = await document.saveData(
      () => check && { ...check, units: [...check.units, ...damagedUnits] },
    );
    store.setState({ hasSaveFailed: !isSaved });
  }

  function updateUnit(deviceId: string, changes: Partial<SiteUnit>): void {
    const { check } = store.getState();
    if (!check?.units.some(({ device }) => device.id === deviceId)) return;
    const units = check.units.map((unit) =>
      unit.device.id === deviceId ? { ...unit, ...changes } : unit,
    );
    void saveCheck({ ...check, units });
  }

  function addFoundUnits(): void {
    const { isLoaded, check } = store.getState();
    const { devices: discovered, updatedAt } = discovery.store.getState();
    // A greyed-out row may belong to the previous site.
    const foundDevices = [...discovered.values()].filter(
      ({ lastSeen }) => updatedAt - lastSeen < GREY_OUT_AFTER_MS,
    );
    const units = mergeFoundDevices(check?.units ?? [], foundDevices);
    if (isLoaded && units) void saveCheck({ startedAt: check?.startedAt ?? Date.now(), units });
  }

  async function clearCheck(): Promise<void> {
    if (document.getProblem() === "readFailed") await loadCheck();
    damagedUnits = [];
    await document.eraseDamagedData();
    await saveCheck(null);
  }

  /** The unit counts as unchecked until a later link shows that it came back. */
  function recordReset({ op, device, sentAt }: PendingCommand): void {
    if (op === "reset") updateUnit(device.id, { lastResetAt: sentAt, failure: "unreadSinceReset" });
  }

  /** The last frame of a link is recorded, so that a fault which the installer cleared shows as cleared. */
  function recordEndedLink({ device, mode, security, expectedDisconnect }: ConnectionState): void {
    if (device === null || mode !== "control" || isForgotten(device.id)) return;
    const deviceStatus = status.store.getState().status;
    if (security === "failed") {
      updateUnit(device.id, { failure: "pairingRequired" });
    } else if (deviceStatus) {
      const failure = expectedDisconnect === "reset" ? "unreadSinceReset" : null;
      updateUnit(device.id, { result: createUnitResult(deviceStatus), failure });
    }
  }

  connection.store.subscribe((current, previous) => {
    if (previous.state === "ready" && current.state !== "ready") recordEndedLink(previous);
  });
  commands.events.on("settled", ({ command, outcome }) => {
    if (outcome.state === "acked") recordReset(command);
  });
  commands.events.on("lateAck", recordReset);
  devices.events.on("forgotten", ({ deviceId }) =>
    updateUnit(deviceId, { result: null, failure: null, lastResetAt: null }),
  );
  devices.events.on("allForgotten", () => void clearCheck());

  return {
    store,
    updateUnit,
    clearCheck,
    loadCheck,
    collectFoundUnits() {
      const { isLoaded, check } = store.getState();
      if (isLoaded && check === null && document.getProblem() === "readFailed") void loadCheck();
      addFoundUnits();
      return discovery.store.subscribe(addFoundUnits);
    },
  };
}
