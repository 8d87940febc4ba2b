import { createStore, type StoreApi } from "zustand/vanilla";
import { isLinkSecure } from "@/domain/connection";
import type { SecureStorage } from "@/domain/ports/storage";
import type { ConnectionService } from "../connection/connectionService";
import { serializeStoredValue } from "../storage/storedValue";
import { createTaskQueue } from "../support/taskQueue";
import type { ToastService } from "../toastService";
import type { DeviceService } from "./deviceService";

export interface PairingState {
  /** The unit whose link failed its security check although this phone had paired with it. */
  lostPairingDeviceId: string | null;
}

/**
 * Keeps a record that this phone has paired with a remembered unit. Neither OS gives the keys to an
 * app, so the record proves nothing about a link and never enables a control.
 */
export interface PairingService {
  store: StoreApi<PairingState>;
  hasPairingRecord(deviceId: string): Promise<boolean>;
}

interface PairingDependencies {
  secureStorage: SecureStorage;
  connection: ConnectionService;
  devices: DeviceService;
  toasts: ToastService;
}

/** Escapes the characters that a secure storage alias cannot hold, such as a MAC address's colons. */
function getPairingAlias(deviceId: string): string {
  const escapedId = deviceId.replace(
    /[^A-Za-z0-9-]/g,
    (character) => `_${character.charCodeAt(0).toString(16)}_`,
  );
  return `busbar.pairing.${escapedId}`;
}

export function createPairingService({
  secureStorage,
  connection,
  devices,
  toasts,
}: PairingDependencies): PairingService {
  const store = createStore<PairingState>(() => ({ lostPairingDeviceId: null }));
  const enqueueTask = createTaskQueue();

  /** The queue keeps a removal behind a write in progress, which would otherwise leave a record. */
  function enqueueChange(change: () => Promise<void>): void {
    enqueueTask(change).catch(() => toasts.showToast({ kind: "saveFailed" }));
  }

  function savePairingRecord(): void {
    const state = connection.store.getState();
    const { device } = state;
    if (device === null || !isLinkSecure(state)) return;
    enqueueChange(async () => {
      if (!devices.store.getState().remembered.has(device.id)) return;
      const pairingKeyRef = getPairingAlias(device.id);
      const lastConnected = Date.now();
      await secureStorage.writeItem(
        pairingKeyRef,
        serializeStoredValue({ verifiedAt: lastConnected }),
      );
      // An advertisement without a name must not erase the stored one.
      const identity = device.advertisedName ? device : { type: device.type };
      await devices.updateDevice(device.id, { ...identity, pairingKeyRef, lastConnected });
    });
  }

  async function hasPairingRecord(deviceId: string): Promise<boolean> {
    const alias = devices.store.getState().remembered.get(deviceId)?.pairingKeyRef;
    if (!alias) return false;
    // An unreadable record counts as missing, which is the safe answer for both callers.
    return (await secureStorage.readItem(alias).catch(() => null)) !== null;
  }

  async function checkForLostPairing(deviceId: string): Promise<void> {
    store.setState({ lostPairingDeviceId: (await hasPairingRecord(deviceId)) ? deviceId : null });
  }

  connection.store.subscribe((current, previous) => {
    if (isLinkSecure(current) && !isLinkSecure(previous)) {
      store.setState({ lostPairingDeviceId: null });
      savePairingRecord();
    }
    if (current.device && current.security === "failed" && previous.security !== "failed") {
      void checkForLostPairing(current.device.id);
    }
  });
  devices.events.on("remembered", savePairingRecord);
  devices.events.on("forgotten", ({ deviceId }) =>
    enqueueChange(() => secureStorage.removeItem(getPairingAlias(deviceId))),
  );

  return { store, hasPairingRecord };
}
