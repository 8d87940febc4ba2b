export const POWER_SOURCES = ["GRID", "SOLAR", "GEN", "HOUSE"] as const;
export type PowerSource = (typeof POWER_SOURCES)[number];

export const READING_NAMES = ["vin", "vout", "tempC", "batteryPct"] as const;
export type ReadingName = (typeof READING_NAMES)[number];

export const SAC_SWITCH_NAMES = ["inverter", "generator", "fan", "alarm"] as const;
export const SWITCH_NAMES = [...SAC_SWITCH_NAMES, "power"] as const;
export type SwitchName = (typeof SWITCH_NAMES)[number];

export const CAPABILITIES = ["power", "reset", "shutdown"] as const;
export type Capability = (typeof CAPABILITIES)[number];

export const STALE_AFTER_SECONDS = 5;

export interface SacStatus {
  type: "SAC";
  vin: number;
  vout: number;
  tempC: number;
  batteryPct: number;
  source: PowerSource;
  inverterOn: boolean;
  generatorOn: boolean;
  fanOn: boolean;
  alarmOn: boolean;
  faultCode: number;
  /** Epoch milliseconds. */
  receivedAt: number;
}

export interface GenericStatus {
  type: "AESB" | "SAPS";
  /** A reading that the unit does not report is absent. */
  readings: Partial<Record<ReadingName, number>> & { powerOn: boolean };
  capabilities: Capability[];
  faultCode: number;
  /** Epoch milliseconds. */
  receivedAt: number;
}

export type DeviceStatus = SacStatus | GenericStatus;

/** Returns null when there is no status or the unit does not report `name`. */
export function getReading(status: DeviceStatus | null, name: ReadingName): number | null {
  if (status === null) return null;
  return status.type === "SAC" ? status[name] : (status.readings[name] ?? null);
}

export function getSource(status: DeviceStatus | null): PowerSource | null {
  return status?.type === "SAC" ? status.source : null;
}

const SAC_SWITCH_FIELDS = {
  inverter: "inverterOn",
  generator: "generatorOn",
  fan: "fanOn",
  alarm: "alarmOn",
} as const;

/** Returns null when there is no status or the device family has no switch `name`. */
export function getSwitchState(status: DeviceStatus | null, name: SwitchName): boolean | null {
  if (status === null) return null;
  if (status.type === "SAC") return name === "power" ? null : status[SAC_SWITCH_FIELDS[name]];
  return name === "power" ? status.readings.powerOn : null;
}
