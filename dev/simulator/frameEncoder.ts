/**
 * The unit's side of docs/protocol.md. It shares no code or constant with the app's codec, so that
 * an error in one cannot cancel itself out in the other.
 */

export const SOURCES = ["GRID", "SOLAR", "GEN", "HOUSE"] as const;
export const CAPABILITY_BITS = ["power", "reset", "shutdown"] as const;

export type Source = (typeof SOURCES)[number];
export type Capability = (typeof CAPABILITY_BITS)[number];
export type SwitchName = "inverter" | "generator" | "fan" | "alarm" | "power";

/** Volts, °C and percent. Null is sent as the field's not-reported value. */
export interface Readings {
  vin: number | null;
  vout: number | null;
  tempC: number | null;
  batteryPct: number | null;
}

export interface UnitStatus {
  version: number;
  readings: Readings;
  source: Source;
  switches: Record<SwitchName, boolean>;
  faultCode: number;
  lastAckSeq: number;
  ackResult: number;
  capabilities: readonly Capability[];
}

function packBits(bits: readonly boolean[]): number {
  return bits.reduce((byte, isSet, index) => (isSet ? byte | (1 << index) : byte), 0);
}

function encodeTenths(value: number | null, notReportedValue: number): number[] {
  const word = value === null ? notReportedValue : Math.round(value * 10);
  return [word & 0xff, (word >> 8) & 0xff];
}

export function encodeStatusFrame(status: UnitStatus): Uint8Array {
  const { vin, vout, tempC, batteryPct } = status.readings;
  const { inverter, generator, fan, alarm, power } = status.switches;
  return Uint8Array.of(
    status.version,
    ...encodeTenths(vin, 0xffff),
    ...encodeTenths(vout, 0xffff),
    ...encodeTenths(tempC, 0x7fff),
    batteryPct ?? 0xff,
    SOURCES.indexOf(status.source),
    packBits([inverter || power, generator, fan, alarm]),
    status.faultCode,
    status.lastAckSeq,
    status.ackResult,
    packBits(CAPABILITY_BITS.map((name) => status.capabilities.includes(name))),
  );
}
