import type { KeyValueStorage } from "@/domain/ports/storage";
import { createTaskQueue } from "../support/taskQueue";
import { type DataSchema, parseStoredValue, serializeStoredValue } from "./storedValue";

/** Why a document is read-only. Saving would overwrite data that this version could not read. */
export type StorageProblem = "readFailed" | "damaged" | "newerFormat";

/** The result of a batched read, or null when that read failed. */
export type StoredItems = ReadonlyMap<string, string> | null;

export interface StoredDocument<Data> {
  loadData(items: StoredItems): void;
  /** Returns the last data that was loaded or saved. */
  getData(): Data;
  getProblem(): StorageProblem | null;
  /** Applies `update` after all earlier saves. Resolves with false, and changes nothing, on failure. */
  saveData(update: (data: Data) => Data): Promise<boolean>;
  /** Replaces a `damaged` entry with the empty data. Only an explicit user request may call this. */
  eraseDamagedData(): Promise<boolean>;
}

interface StoredDocumentOptions<Data> {
  storage: KeyValueStorage;
  key: string;
  schema: DataSchema<Data>;
  emptyData: Data;
}

export function createStoredDocument<Data>({
  storage,
  key,
  schema,
  emptyData,
}: StoredDocumentOptions<Data>): StoredDocument<Data> {
  const enqueueTask = createTaskQueue();
  let data = emptyData;
  let problem: StorageProblem | null = "readFailed";

  async function writeData(nextData: Data): Promise<boolean> {
    try {
      await storage.writeItems([[key, serializeStoredValue(nextData)]]);
    } catch {
      return false;
    }
    data = nextData;
    problem = null;
    return true;
  }

  return {
    loadData(items) {
      if (items === null) return;
      const stored = parseStoredValue(items.get(key), schema);
      data = stored.kind === "valid" ? stored.data : emptyData;
      problem = stored.kind === "valid" || stored.kind === "missing" ? null : stored.kind;
    },
    getData: () => data,
    getProblem: () => problem,
    saveData: (update) => enqueueTask(async () => problem === null && writeData(update(data))),
    eraseDamagedData: () => enqueueTask(async () => problem !== "damaged" || writeData(emptyData)),
  };
}
