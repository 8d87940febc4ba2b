import type { KeyValueStorage, SecureStorage } from "@/domain/ports/storage";

const ALIAS_PATTERN = /^[\w.-]+$/;

export type StorageFailure = "none" | "read" | "write" | "all";

/** Counts the writes to one storage and fails the operations that `failure` names. */
export class StorageFaultInjector {
  failure: StorageFailure = "none";
  writeCount = 0;

  async runOperation<T>(access: "read" | "write", operation: () => Promise<T>): Promise<T> {
    if (access === "write") this.writeCount += 1;
    if (this.failure === access || this.failure === "all") {
      throw new Error(`Simulated storage ${access} failure`);
    }
    return operation();
  }
}

export function createMemoryStorage(values: Map<string, string>): KeyValueStorage {
  return {
    async readItems(keys) {
      const entries = keys.map((key) => [key, values.get(key)] as const);
      return new Map(entries.filter((entry): entry is [string, string] => entry[1] !== undefined));
    },
    async writeItems(entries) {
      for (const [key, value] of entries) values.set(key, value);
    },
    async removeItems(keys) {
      for (const key of keys) values.delete(key);
    },
    listKeys: async () => [...values.keys()],
  };
}

export function createFaultInjectingStorage(
  storage: KeyValueStorage,
  injector: StorageFaultInjector,
): KeyValueStorage {
  return {
    readItems: (keys) => injector.runOperation("read", () => storage.readItems(keys)),
    writeItems: (entries) => injector.runOperation("write", () => storage.writeItems(entries)),
    removeItems: (keys) => injector.runOperation("write", () => storage.removeItems(keys)),
    listKeys: () => injector.runOperation("read", () => storage.listKeys()),
  };
}

/** Keeps the records in `storage`, unencrypted, and refuses the aliases that a keystore refuses. */
export function createSecureStorage(storage: KeyValueStorage): SecureStorage {
  function validateAlias(alias: string): string {
    if (ALIAS_PATTERN.test(alias)) return alias;
    throw new RangeError(`alias must match ${ALIAS_PATTERN}, received "${alias}"`);
  }
  return {
    readItem: async (alias) => (await storage.readItems([validateAlias(alias)])).get(alias) ?? null,
    writeItem: async (alias, value) => storage.writeItems([[validateAlias(alias), value]]),
    removeItem: async (alias) => storage.removeItems([validateAlias(alias)]),
  };
}
