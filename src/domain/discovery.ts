import { type DeviceType, type DiscoveredDevice, decodeDeviceType } from "./device";
import { normalizeName } from "./nickname";
import type { Advertisement } from "./ports/bleTransport";
import { appendRssiSample, getSmoothedRssi } from "./signal";

export const GREY_OUT_AFTER_MS = 15_000;

/** What all advertisements of one id have said so far. */
export interface AdvertiserRecord {
  id: string;
  /** Null until a known type byte arrives. */
  type: DeviceType | null;
  localName: string | null;
  cachedName: string | null;
  rssiSamples: number[];
  lastSeen: number;
}

/** A field that `advertisement` lacks keeps its value from `previous`. */
export function mergeAdvertisement(
  previous: AdvertiserRecord | undefined,
  advertisement: Advertisement,
  receivedAt: number,
): AdvertiserRecord {
  const { id, manufacturerData, rssi } = advertisement;
  const rssiSamples = previous?.rssiSamples ?? [];
  return {
    id,
    type: manufacturerData ? decodeDeviceType(manufacturerData) : (previous?.type ?? null),
    localName: advertisement.localName || (previous?.localName ?? null),
    cachedName: advertisement.cachedName || (previous?.cachedName ?? null),
    rssiSamples: rssi === null ? rssiSamples : appendRssiSample(rssiSamples, rssi),
    lastSeen: receivedAt,
  };
}

/** Returns null for an advertiser that is not a known device family. */
export function toDiscoveredDevice(record: AdvertiserRecord): DiscoveredDevice | null {
  if (record.type === null) return null;
  return {
    id: record.id,
    type: record.type,
    advertisedName: normalizeName(record.localName ?? record.cachedName ?? ""),
    rssi: getSmoothedRssi(record.rssiSamples),
    lastSeen: record.lastSeen,
  };
}

const UNAVAILABLE_RSSI_RANK = -1000;

/** Sorts the strongest signal first, and an unavailable one last. */
export function compareBySignal(left: DiscoveredDevice, right: DiscoveredDevice): number {
  return (right.rssi ?? UNAVAILABLE_RSSI_RANK) - (left.rssi ?? UNAVAILABLE_RSSI_RANK);
}

/** Returns `sortedIds` in the order of `previousIds`, with the new ids at the end. */
export function keepPreviousOrder(
  previousIds: readonly string[],
  sortedIds: readonly string[],
): string[] {
  const currentIds = new Set(sortedIds);
  return [...new Set([...previousIds.filter((id) => currentIds.has(id)), ...sortedIds])];
}
