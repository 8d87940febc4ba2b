import type { KeyValueStorage } from "@/domain/ports/storage";

/** Returns a view of `storage` that holds only the keys which start with `prefix`. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);

  return {
    async readItems(keys) {
      const items = await storage.readItems(keys.map(addPrefix));
      return new Map([...items].map(([key, value]) => [removePrefix(key), value]));
    },
    writeItems: (entries) =>
      storage.writeItems(entries.map(([key, value]) => [addPrefix(key), value])),
    removeItems: (keys) => storage.removeItems(keys.map(addPrefix)),
    async listKeys() {
      const keys = await storage.listKeys();
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
    },
  };
}
