import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { DiscoveredDevice } from "@/domain/device";
import {
  type AdvertiserRecord,
  compareBySignal,
  keepPreviousOrder,
  mergeAdvertisement,
  toDiscoveredDevice,
} from "@/domain/discovery";
import type { Advertisement } from "@/domain/ports/bleTransport";
import type { DeviceService } from "../devices/deviceService";

const PUBLISH_INTERVAL_MS = 250;
const SORT_INTERVAL_MS = 1000;
const MAX_DEVICE_COUNT = 500;

export interface DiscoveryState {
  devices: ReadonlyMap<string, DiscoveredDevice>;
  /** Row order. The array keeps its identity while the order is unchanged. */
  orderedIds: readonly string[];
  /** Epoch milliseconds of this update, from which rows compute their age. */
  updatedAt: number;
}

/** Collects advertisements and publishes them as a list at a rate that a person can follow. */
export interface DiscoveryService {
  store: StoreApi<DiscoveryState>;
  recordAdvertisement(advertisement: Advertisement): void;
  /** Publishes at once, or at the end of the current publish interval. */
  requestUpdate(): void;
  removeDevicesSeenBefore(epochMs: number): void;
  /** While a finger is on the list no row moves, so that a tap cannot land on another unit. */
  setListTouched(isTouched: boolean): void;
  dispose(): void;
}

export function createDiscoveryService({ devices }: { devices: DeviceService }): DiscoveryService {
  const store = createStore<DiscoveryState>(() => ({
    devices: new Map(),
    orderedIds: [],
    updatedAt: Date.now(),
  }));
  const records = new Map<string, AdvertiserRecord>();
  let publishTimer: ReturnType<typeof setTimeout> | null = null;
  let isUpdateRequested = false;
  let isListTouched = false;
  let sortedAtMs = Number.NEGATIVE_INFINITY;

  /** Returns the remembered units, then the others, each by signal. Drops those beyond the limit. */
  function collectDevices(): DiscoveredDevice[] {
    const { remembered } = devices.store.getState();
    const getRank = ({ id }: DiscoveredDevice): number => (remembered.has(id) ? 0 : 1);
    const sorted = [...records.values()]
      .flatMap((record) => toDiscoveredDevice(record) ?? [])
      .sort((left, right) => getRank(left) - getRank(right) || compareBySignal(left, right));
    if (records.size <= MAX_DEVICE_COUNT) return sorted;

    const kept = sorted.slice(0, MAX_DEVICE_COUNT);
    const keptIds = new Set(kept.map(({ id }) => id));
    for (const id of records.keys()) {
      if (!keptIds.has(id)) records.delete(id);
    }
    return kept;
  }

  function getRowOrder(sortedIds: string[]): readonly string[] {
    const previousIds = store.getState().orderedIds;
    if (isListTouched && previousIds.length > 0) return previousIds;

    let nextIds = keepPreviousOrder(previousIds, sortedIds);
    if (!shallow(nextIds, sortedIds) && performance.now() - sortedAtMs >= SORT_INTERVAL_MS) {
      nextIds = sortedIds;
      sortedAtMs = performance.now();
    }
    return shallow(nextIds, previousIds) ? previousIds : nextIds;
  }

  function publishDevices(): void {
    const sorted = collectDevices();
    // A frozen order can hold the id of a removed unit, whose row has to stay until the release.
    const frozenDevices = isListTouched ? store.getState().devices : [];
    store.setState({
      devices: new Map([...frozenDevices, ...sorted.map((device) => [device.id, device] as const)]),
      orderedIds: getRowOrder(sorted.map(({ id }) => id)),
      updatedAt: Date.now(),
    });
    isUpdateRequested = false;
    cancelPublishTimer();
    publishTimer = setTimeout(() => {
      publishTimer = null;
      if (isUpdateRequested) publishDevices();
    }, PUBLISH_INTERVAL_MS);
  }

  function cancelPublishTimer(): void {
    if (publishTimer !== null) clearTimeout(publishTimer);
    publishTimer = null;
  }

  function requestUpdate(): void {
    if (publishTimer === null) publishDevices();
    else isUpdateRequested = true;
  }

  return {
    store,
    requestUpdate,
    dispose: cancelPublishTimer,
    recordAdvertisement(advertisement) {
      const record = mergeAdvertisement(records.get(advertisement.id), advertisement, Date.now());
      records.set(record.id, record);
      const isFirstRow = record.type !== null && store.getState().orderedIds.length === 0;
      if (isFirstRow) publishDevices();
      else requestUpdate();
    },
    removeDevicesSeenBefore(epochMs) {
      for (const { id, lastSeen } of records.values()) {
        if (lastSeen < epochMs) records.delete(id);
      }
      requestUpdate();
    },
    setListTouched(isTouched) {
      isListTouched = isTouched;
    },
  };
}
