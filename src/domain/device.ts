import { TYPE_BYTE_INDEX, TYPE_BYTES } from "./vendorProfile";

export const DEVICE_TYPES = ["SAC", "AESB", "SAPS"] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

export interface DeviceIdentity {
  /** Platform identifier: a MAC address on Android, a UUID on iOS. */
  id: string;
  type: DeviceType;
  /** Empty until the unit advertises a name. */
  advertisedName: string;
}

export interface DiscoveredDevice extends DeviceIdentity {
  /** Smoothed signal strength in dBm, or null when the platform has reported none. */
  rssi: number | null;
  /** Epoch milliseconds of the last advertisement. */
  lastSeen: number;
}

export interface RememberedDevice extends DeviceIdentity {
  nickname: string | null;
  /** Epoch milliseconds. */
  lastConnected: number;
  /** Secure storage alias of the pairing record. */
  pairingKeyRef: string | null;
}

export function decodeDeviceType(manufacturerData: Uint8Array): DeviceType | null {
  return (
    DEVICE_TYPES.find((type) => TYPE_BYTES[type] === manufacturerData[TYPE_BYTE_INDEX]) ?? null
  );
}

/** Returns only the identity fields, for callers that store or pass on a larger record. */
export function getDeviceIdentity({ id, type, advertisedName }: DeviceIdentity): DeviceIdentity {
  return { id, type, advertisedName };
}

/** Returns the last four characters of `deviceId`, which distinguish units that share a name. */
export function getIdSuffix(deviceId: string): string {
  return deviceId.replaceAll(":", "").slice(-4);
}

export function getDisplayName(device: DeviceIdentity, nickname: string | null): string {
  return nickname ?? (device.advertisedName || device.type);
}
