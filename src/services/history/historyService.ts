import { createStore, type StoreApi } from "zustand/vanilla";
import type { HistoryEvent } from "@/domain/history/events";
import type { RecorderInput } from "@/domain/history/recorder";
import { createTrend, type Trend, type TrendRange } from "@/domain/history/trend";
import type { KeyValueStorage } from "@/domain/ports/storage";
import type { DeviceStatus } from "@/domain/status";
import { createTaskQueue } from "../support/taskQueue";
import { type HistoryRepository, loadHistoryRepository } from "./historyRepository";
import type { EntryProblem } from "./unitCodec";

/** Bounds the memory used while the storage cannot be read. Later frames become a gap. */
const MAX_DEFERRED_INPUT_COUNT = 3600;
const NO_EVENTS: readonly HistoryEvent[] = [];

export interface HistoryState {
  loadState: "loading" | "ready" | "failed";
  hasSaveFailed: boolean;
  /** A connected unit's entry changes only when its link closes. */
  lastStatuses: ReadonlyMap<string, DeviceStatus>;
  /** Increases when events or problems change. Frames without an event leave it unchanged. */
  revision: number;
}

/** The getters return empty results until `loadState` is `ready`. No promise rejects. */
export interface HistoryService {
  store: StoreApi<HistoryState>;
  /** Loads the history if necessary, then stores all changes. Resolves with false on failure. */
  syncHistory(): Promise<boolean>;
  recordInput(deviceId: string, input: RecorderInput): void;
  deleteHistory(deviceId: string): Promise<boolean>;
  deleteAllHistory(): Promise<boolean>;
  /** Only an explicit user request may call this. */
  eraseDamagedHistory(deviceId: string): Promise<boolean>;
  /** In recording order. The array is replaced, never changed. */
  getEvents(deviceId: string): readonly HistoryEvent[];
  getTrend(deviceId: string, range: TrendRange): Trend | null;
  getEntryProblem(deviceId: string): EntryProblem | null;
  isRecording(deviceId: string): boolean;
}

type Operation = (repository: HistoryRepository) => void;

export function createHistoryService({
  storage,
  isRemembered,
}: {
  storage: KeyValueStorage;
  isRemembered(deviceId: string): boolean;
}): HistoryService {
  const store = createStore<HistoryState>(() => ({
    loadState: "loading",
    hasSaveFailed: false,
    lastStatuses: new Map(),
    revision: 0,
  }));
  const enqueueTask = createTaskQueue();
  /** Inputs and deletions that precede the load, in call order. */
  const deferredOperations: Operation[] = [];
  let repository: HistoryRepository | null = null;

  function runOperation(operation: Operation): void {
    if (repository) operation(repository);
    else deferredOperations.push(operation);
  }

  function publishRevision(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function isRecording(deviceId: string): boolean {
    return repository?.isRecording(deviceId) ?? false;
  }

  function publishLastStatuses(savedStatuses: ReadonlyMap<string, DeviceStatus>): void {
    const published = store.getState().lastStatuses;
    const lastStatuses = new Map<string, DeviceStatus>();
    for (const [deviceId, status] of savedStatuses) {
      lastStatuses.set(
        deviceId,
        isRecording(deviceId) ? (published.get(deviceId) ?? status) : status,
      );
    }
    store.setState({ lastStatuses });
  }

  async function loadAndSave(): Promise<void> {
    repository ??= await loadHistoryRepository(storage, isRemembered);
    for (const operation of deferredOperations.splice(0)) operation(repository);
    const saving = repository.saveChanges();
    publishLastStatuses(repository.getSavedStatuses());
    store.setState({ loadState: "ready" });
    await saving;
  }

  function syncHistory(): Promise<boolean> {
    return enqueueTask(loadAndSave).then(
      () => {
        store.setState({ hasSaveFailed: false });
        return true;
      },
      () => {
        store.setState(repository ? { hasSaveFailed: true } : { loadState: "failed" });
        return false;
      },
    );
  }

  function runAndSave(operation: Operation): Promise<boolean> {
    runOperation(operation);
    publishRevision();
    return syncHistory();
  }

  return {
    store,
    syncHistory,
    isRecording,
    recordInput(deviceId, input) {
      if (input.kind === "frame" && deferredOperations.length >= MAX_DEFERRED_INPUT_COUNT) return;
      runOperation((loaded) => {
        const { events, link } = loaded.getUnit(deviceId).history;
        loaded.recordInput(deviceId, input);
        const { history } = loaded.getUnit(deviceId);
        if (history.events !== events || history.link !== link) publishRevision();
      });
    },
    deleteHistory: (deviceId) => runAndSave((loaded) => loaded.deleteUnit(deviceId)),
    deleteAllHistory: () => runAndSave((loaded) => loaded.deleteAllUnits()),
    eraseDamagedHistory: (deviceId) => runAndSave((loaded) => loaded.eraseDamagedEntries(deviceId)),
    getEvents: (deviceId) => repository?.getUnit(deviceId).history.events ?? NO_EVENTS,
    getTrend: (deviceId, range) =>
      repository && createTrend(repository.getUnit(deviceId).history, range, Date.now()),
    getEntryProblem(deviceId) {
      const problems = [...(repository?.getUnit(deviceId).unreadableEntries.values() ?? [])];
      return problems.find((problem) => problem === "damaged") ?? problems[0] ?? null;
    },
  };
}
