import type { AdapterState } from "@/domain/ports/bleTransport";
import type { Latencies } from "./link";
import type { PermissionAnswer, Phone, PhoneState, SystemPage } from "./phone";
import type { Transport } from "./transport";

/** `PhoneState` documents the values of the setters. */
export interface PhoneControls {
  setPermissionStatus(status: PhoneState["permissionStatus"]): void;
  setPermissionAnswer(answer: PermissionAnswer): void;
  /** Any state but `on` ends scans, connect attempts and links. */
  setAdapterState(state: AdapterState): void;
  setEnableRequestAccepted(isAccepted: boolean): void;
  /** False fails scans with `locationOff`, whatever the permission kind. */
  setLocationEnabled(isOn: boolean): void;
  setScanFailure(isFailing: boolean): void;
  setForeground(isForeground: boolean): void;
  setLatencies(latencies: Partial<Latencies>): void;

  getPhoneState(): PhoneState;
  getPermissionPromptCount(): number;
  getOpenedSystemSettings(): SystemPage[];
  getActiveScanCount(): number;
  getScanStartCount(): number;
  getPendingConnectCount(): number;
  getOpenLinkCount(): number;
  /** Adapter state listeners, foreground listeners and status monitors. */
  getListenerCount(): number;
}

export function createPhoneControls(phone: Phone, transport: Transport): PhoneControls {
  function createSetter<K extends keyof PhoneState>(key: K): (value: PhoneState[K]) => void {
    return (value) => {
      phone.updateState({ [key]: value });
      transport.applyPhoneState();
    };
  }

  return {
    setPermissionStatus: createSetter("permissionStatus"),
    setPermissionAnswer: createSetter("permissionAnswer"),
    setAdapterState: createSetter("adapterState"),
    setEnableRequestAccepted: createSetter("isEnableRequestAccepted"),
    setLocationEnabled: createSetter("isLocationOn"),
    setScanFailure: createSetter("isScanFailing"),
    setForeground: createSetter("isForeground"),
    setLatencies: (latencies) => void Object.assign(transport.latencies, latencies),

    getPhoneState: () => phone.state,
    getPermissionPromptCount: () => phone.permissionPromptCount,
    getOpenedSystemSettings: () => [...phone.openedPages],
    getActiveScanCount: () => transport.scans.size,
    getScanStartCount: () => transport.scanStartCount,
    getPendingConnectCount: () => transport.pendingConnects.size,
    getOpenLinkCount: () => transport.links.size,
    getListenerCount: () =>
      phone.listeners.size +
      [...transport.links.values()].filter((link) => link.isMonitored()).length,
  };
}
