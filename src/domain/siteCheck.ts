import { z } from "zod/v3";
import { DEVICE_TYPES, type DeviceIdentity, getDeviceIdentity } from "./device";
import { type DeviceStatus, getReading, READING_NAMES, type ReadingName } from "./status";
import { getReadingSeverity, type Severity } from "./thresholds";

const READ_FAILURES = [
  "timeout",
  "connectFailed",
  "linkLost",
  "noStatus",
  "pairingLost",
  "unsupportedFirmware",
  "pairingRequired",
  "skipped",
] as const;

export type ReadFailure = (typeof READ_FAILURES)[number];

/** All times are epoch milliseconds. */
export const siteUnitSchema = z.object({
  device: z.object({ id: z.string(), type: z.enum(DEVICE_TYPES), advertisedName: z.string() }),
  isExcluded: z.boolean(),
  result: z
    .object({
      checkedAt: z.number(),
      faultCode: z.number(),
      readings: z.record(z.enum(READING_NAMES), z.number()),
    })
    .nullable(),
  /** Why the latest read failed. An earlier `result` stays. */
  failure: z.enum(READ_FAILURES).nullable(),
  lastResetAt: z.number().nullable(),
});

export type SiteUnit = z.infer<typeof siteUnitSchema>;
export type UnitResult = NonNullable<SiteUnit["result"]>;

export interface SiteCheck {
  startedAt: number;
  units: SiteUnit[];
}

function createSiteUnit(device: DeviceIdentity): SiteUnit {
  return {
    device: getDeviceIdentity(device),
    isExcluded: false,
    result: null,
    failure: null,
    lastResetAt: null,
  };
}

/** Adds the new units, and updates names that arrived late. Returns null when nothing changes. */
export function mergeFoundDevices(
  units: readonly SiteUnit[],
  foundDevices: readonly DeviceIdentity[],
): SiteUnit[] | null {
  const unitsById = new Map(units.map((unit) => [unit.device.id, unit]));
  const changedDevices = foundDevices.filter(({ id, advertisedName }) => {
    const knownName = unitsById.get(id)?.device.advertisedName;
    return knownName === undefined || (advertisedName !== "" && advertisedName !== knownName);
  });
  if (changedDevices.length === 0) return null;

  for (const device of changedDevices) {
    const unit = unitsById.get(device.id) ?? createSiteUnit(device);
    unitsById.set(device.id, { ...unit, device: getDeviceIdentity(device) });
  }
  return [...unitsById.values()];
}

export function createUnitResult(status: DeviceStatus): UnitResult {
  const readings: UnitResult["readings"] = {};
  for (const name of READING_NAMES) {
    const value = getReading(status, name);
    if (value !== null) readings[name] = value;
  }
  return { checkedAt: status.receivedAt, faultCode: status.faultCode, readings };
}

export function getResultSeverity({ readings }: UnitResult, name: ReadingName): Severity {
  return getReadingSeverity(name, readings[name] ?? null);
}

export const UNIT_GROUPS = ["attention", "toCheck", "checked", "excluded"] as const;
export type UnitGroup = (typeof UNIT_GROUPS)[number];

export function getUnitGroup({ isExcluded, result, failure }: SiteUnit): UnitGroup {
  if (isExcluded) return "excluded";
  if (result === null || failure !== null) return "toCheck";
  const isHealthy =
    result.faultCode === 0 &&
    READING_NAMES.every((name) => getResultSeverity(result, name) === "normal");
  return isHealthy ? "checked" : "attention";
}

/** Returns the units that "Read all" visits, the unchecked ones first. */
export function getReadOrder(units: readonly SiteUnit[]): SiteUnit[] {
  const included = units.filter(({ isExcluded }) => !isExcluded);
  const unchecked = included.filter((unit) => getUnitGroup(unit) === "toCheck");
  return [...new Set([...unchecked, ...included])];
}
