import { type RecorderInput, recordInput } from "@/domain/history/recorder";
import { trimSamples } from "@/domain/history/samples";
import type { KeyValueStorage } from "@/domain/ports/storage";
import type { DeviceStatus } from "@/domain/status";
import { loadEntryCache } from "./entryCache";
import { type DecodedUnit, decodeLastStatus, decodeUnit, encodeUnitChanges } from "./unitCodec";

/** Half of Android's 6 MB database, so that history never leaves settings without room. */
const MAX_BYTE_COUNT = 3_000_000;

/** The histories of all units. Only `saveChanges` touches the storage. */
export interface HistoryRepository {
  /** Parses the unit's entries on first use. */
  getUnit(deviceId: string): DecodedUnit;
  /** The last status of every unit, as of its last save. */
  getSavedStatuses(): ReadonlyMap<string, DeviceStatus>;
  isRecording(deviceId: string): boolean;
  recordInput(deviceId: string, input: RecorderInput): void;
  deleteUnit(deviceId: string): void;
  deleteAllUnits(): void;
  eraseDamagedEntries(deviceId: string): void;
  /** After a rejection the changes stay pending. Calls must not overlap. */
  saveChanges(): Promise<void>;
}

/** Rejects when the storage cannot be read. */
export async function loadHistoryRepository(
  storage: KeyValueStorage,
  isRemembered: (deviceId: string) => boolean,
): Promise<HistoryRepository> {
  const cache = await loadEntryCache(storage);
  const units = new Map<string, DecodedUnit>();
  const changedDeviceIds = new Set<string>();
  const savedStatuses = new Map<string, DeviceStatus>();

  for (const deviceId of cache.getDeviceIds()) {
    const status = decodeLastStatus(cache.getEntries(deviceId));
    if (status) savedStatuses.set(deviceId, status);
  }

  function getUnit(deviceId: string): DecodedUnit {
    const unit = units.get(deviceId) ?? decodeUnit(cache.getEntries(deviceId));
    units.set(deviceId, unit);
    return unit;
  }

  function deleteUnit(deviceId: string): void {
    for (const name of cache.getEntries(deviceId).keys()) cache.setEntry(deviceId, name, null);
    units.delete(deviceId);
    changedDeviceIds.delete(deviceId);
    savedStatuses.delete(deviceId);
  }

  function stageUnit(deviceId: string): void {
    const unit = getUnit(deviceId);
    const { history } = unit;
    history.minuteSamples = trimSamples(history.minuteSamples);
    for (const [name, text] of encodeUnitChanges(unit, cache.getEntries(deviceId))) {
      cache.setEntry(deviceId, name, text);
    }
    if (history.lastStatus) savedStatuses.set(deviceId, history.lastStatus);
  }

  function evictUnit(deviceId: string): void {
    const { history, unreadableEntries } = getUnit(deviceId);
    for (const name of cache.getEntries(deviceId).keys()) {
      if (!unreadableEntries.has(name)) cache.setEntry(deviceId, name, null);
    }
    // A connected unit keeps recording in memory.
    if (history.link !== null) return;
    units.delete(deviceId);
    savedStatuses.delete(deviceId);
  }

  function compareEvictionOrder(firstId: string, secondId: string): number {
    const getLastReadingTime = (id: string): number => savedStatuses.get(id)?.receivedAt ?? 0;
    return (
      Number(isRemembered(firstId)) - Number(isRemembered(secondId)) ||
      getLastReadingTime(firstId) - getLastReadingTime(secondId)
    );
  }

  return {
    getUnit,
    deleteUnit,
    getSavedStatuses: () => savedStatuses,
    isRecording: (deviceId) => Boolean(units.get(deviceId)?.history.link),
    recordInput(deviceId, input) {
      recordInput(getUnit(deviceId).history, input);
      changedDeviceIds.add(deviceId);
    },
    deleteAllUnits() {
      for (const deviceId of [...cache.getDeviceIds(), ...units.keys()]) deleteUnit(deviceId);
    },
    eraseDamagedEntries(deviceId) {
      const { unreadableEntries } = getUnit(deviceId);
      for (const [name, problem] of unreadableEntries) {
        if (problem !== "damaged") continue;
        cache.setEntry(deviceId, name, null);
        unreadableEntries.delete(name);
        changedDeviceIds.add(deviceId);
      }
    },
    saveChanges() {
      for (const deviceId of changedDeviceIds) stageUnit(deviceId);
      changedDeviceIds.clear();
      for (const deviceId of cache.getDeviceIds().sort(compareEvictionOrder)) {
        if (cache.getByteCount() > MAX_BYTE_COUNT) evictUnit(deviceId);
      }
      return cache.commitChanges();
    },
  };
}
