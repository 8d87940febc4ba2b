import type { KeyValueStorage } from "@/domain/ports/storage";

const KEY_PATTERN = /^busbar\.history\/(.+)\/([^/]+)$/;

/** A unit's stored texts by entry name. */
export type UnitEntries = ReadonlyMap<string, string>;

/**
 * A write-behind copy of all history entries. Changes apply to the copy at once and in call order,
 * so a deletion cannot be undone by a write that is still in progress.
 */
export interface EntryCache {
  getDeviceIds(): string[];
  getEntries(deviceId: string): UnitEntries;
  /** A null `text` removes the entry. */
  setEntry(deviceId: string, name: string, text: string | null): void;
  /** Keys and values are ASCII, so one character is one byte. */
  getByteCount(): number;
  /** Stores the changes. After a rejection they stay pending. Calls must not overlap. */
  commitChanges(): Promise<void>;
}

function getKey(deviceId: string, name: string): string {
  return `busbar.history/${deviceId}/${name}`;
}

/** Reads every history entry, without parsing it. Rejects when the storage cannot be read. */
export async function loadEntryCache(storage: KeyValueStorage): Promise<EntryCache> {
  const entriesByDeviceId = new Map<string, Map<string, string>>();
  const pendingChanges = new Map<string, string | null>();
  let byteCount = 0;

  function updateCopy(deviceId: string, name: string, text: string | null): boolean {
    const entries = entriesByDeviceId.get(deviceId) ?? new Map<string, string>();
    const previousText = entries.get(name) ?? null;
    const keyLength = getKey(deviceId, name).length;
    if (previousText !== null) byteCount -= keyLength + previousText.length;
    if (text !== null) byteCount += keyLength + text.length;

    if (text === null) entries.delete(name);
    else entries.set(name, text);
    if (entries.size === 0) entriesByDeviceId.delete(deviceId);
    else entriesByDeviceId.set(deviceId, entries);
    return text !== previousText;
  }

  const keys = (await storage.listKeys()).filter((key) => KEY_PATTERN.test(key));
  for (const [key, text] of keys.length > 0 ? await storage.readItems(keys) : []) {
    const [, deviceId = "", name = ""] = KEY_PATTERN.exec(key) ?? [];
    updateCopy(deviceId, name, text);
  }

  return {
    getDeviceIds: () => [...entriesByDeviceId.keys()],
    getEntries: (deviceId) => new Map(entriesByDeviceId.get(deviceId)),
    getByteCount: () => byteCount,
    setEntry(deviceId, name, text) {
      if (updateCopy(deviceId, name, text)) pendingChanges.set(getKey(deviceId, name), text);
    },
    async commitChanges() {
      const changes = [...pendingChanges];
      const removedKeys = changes.filter(([, text]) => text === null).map(([key]) => key);
      const items = changes.filter((change): change is [string, string] => change[1] !== null);
      // Removals come first, because they make room on a full disk.
      if (removedKeys.length > 0) await storage.removeItems(removedKeys);
      if (items.length > 0) await storage.writeItems(items);
      for (const [key, text] of changes) {
        if (pendingChanges.get(key) === text) pendingChanges.delete(key);
      }
    },
  };
}
