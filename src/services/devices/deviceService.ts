import mitt, { type Emitter } from "mitt";
import { z } from "zod/v3";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type DeviceIdentity, getDeviceIdentity, type RememberedDevice } from "@/domain/device";
import type { KeyValueStorage } from "@/domain/ports/storage";
import {
  createStoredDocument,
  type StorageProblem,
  type StoredItems,
} from "../storage/storedDocument";
import type { ToastService } from "../toastService";
import { type DeviceRecords, parseDeviceRecords, updateDeviceRecord } from "./deviceRecords";

export const DEVICES_KEY = "busbar.devices";

export interface DevicesState {
  remembered: ReadonlyMap<string, RememberedDevice>;
  storageProblem: StorageProblem | null;
}

/** Each event follows its successful save. */
type DeviceEvents = {
  remembered: { deviceId: string };
  forgotten: { deviceId: string };
  /** Follows one `forgotten` event for each device. */
  allForgotten: undefined;
};

export interface DeviceService {
  store: StoreApi<DevicesState>;
  events: Emitter<DeviceEvents>;
  loadDevices(items: StoredItems): void;
  rememberDevice(device: DeviceIdentity): Promise<boolean>;
  /** Resolves with false when the save failed; the caller shows that beside the typed text. */
  renameDevice(device: DeviceIdentity, nickname: string | null): Promise<boolean>;
  /** Does nothing for a device that is not remembered. */
  updateDevice(deviceId: string, changes: Partial<RememberedDevice>): Promise<void>;
  forgetDevice(deviceId: string): Promise<void>;
  forgetAllDevices(): Promise<void>;
  eraseDamagedDevices(): Promise<void>;
}

function createRememberedDevice(device: DeviceIdentity): RememberedDevice {
  return {
    ...getDeviceIdentity(device),
    nickname: null,
    lastConnected: Date.now(),
    pairingKeyRef: null,
  };
}

export function createDeviceService({
  storage,
  toasts,
}: {
  storage: KeyValueStorage;
  toasts: ToastService;
}): DeviceService {
  const store = createStore<DevicesState>(() => ({ remembered: new Map(), storageProblem: null }));
  const events = mitt<DeviceEvents>();
  const document = createStoredDocument<DeviceRecords>({
    storage,
    key: DEVICES_KEY,
    schema: z.array(z.unknown()),
    emptyData: [],
  });

  function publishDevices(): void {
    store.setState({
      remembered: parseDeviceRecords(document.getData()),
      storageProblem: document.getProblem(),
    });
  }

  async function saveRecords(update: (records: DeviceRecords) => DeviceRecords): Promise<boolean> {
    if (!(await document.saveData(update))) return false;
    const previous = store.getState().remembered;
    publishDevices();
    const current = store.getState().remembered;
    for (const deviceId of current.keys()) {
      if (!previous.has(deviceId)) events.emit("remembered", { deviceId });
    }
    for (const deviceId of previous.keys()) {
      if (!current.has(deviceId)) events.emit("forgotten", { deviceId });
    }
    return true;
  }

  async function saveRecordsOrNotify(
    update: (records: DeviceRecords) => DeviceRecords,
  ): Promise<boolean> {
    const isSaved = await saveRecords(update);
    if (!isSaved) toasts.showToast({ kind: "saveFailed" });
    return isSaved;
  }

  return {
    store,
    events,
    loadDevices(items) {
      document.loadData(items);
      publishDevices();
    },
    rememberDevice: (device) =>
      saveRecordsOrNotify((records) =>
        updateDeviceRecord(
          records,
          device.id,
          (current) => current ?? createRememberedDevice(device),
        ),
      ),
    renameDevice: (device, nickname) =>
      saveRecords((records) =>
        updateDeviceRecord(records, device.id, (current) => {
          // Clearing a nickname neither remembers nor forgets the device.
          if (nickname === null && !current) return undefined;
          return { ...(current ?? createRememberedDevice(device)), nickname };
        }),
      ),
    async updateDevice(deviceId, changes) {
      if (!store.getState().remembered.has(deviceId)) return;
      await saveRecordsOrNotify((records) =>
        updateDeviceRecord(records, deviceId, (current) => current && { ...current, ...changes }),
      );
    },
    async forgetDevice(deviceId) {
      const isSaved = await saveRecordsOrNotify((records) =>
        updateDeviceRecord(records, deviceId, () => undefined),
      );
      if (isSaved) toasts.showToast({ kind: "deviceForgotten" });
    },
    async forgetAllDevices() {
      if (await saveRecordsOrNotify(() => [])) events.emit("allForgotten");
    },
    async eraseDamagedDevices() {
      if (!(await document.eraseDamagedData())) toasts.showToast({ kind: "saveFailed" });
      publishDevices();
    },
  };
}
