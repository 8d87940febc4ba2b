import { z } from "zod/v3";
import { DEVICE_TYPES, type DeviceIdentity, getDeviceIdentity } from "./device";
import { isOutputMissing } from "./notices";
import {
  type DeviceStatus,
  getReading,
  getSource,
  getSwitchState,
  POWER_SOURCES,
  READING_NAMES,
} from "./status";
import { getReadingSeverity } from "./thresholds";
import { timestampSchema } from "./timestamp";

const READ_FAILURES = [
  "timeout",
  "connectFailed",
  "linkLost",
  "noStatus",
  "pairingLost",
  "unsupportedFirmware",
  "pairingRequired",
  "skipped",
  "unreadSinceReset",
] as const;

export type ReadFailure = (typeof READ_FAILURES)[number];

export const siteUnitSchema = z.object({
  device: z.object({ id: z.string(), type: z.enum(DEVICE_TYPES), advertisedName: z.string() }),
  isExcluded: z.boolean(),
  result: z
    .object({
      checkedAt: timestampSchema,
      faultCode: z.number(),
      /** Set for a SAC. */
      source: z.enum(POWER_SOURCES).nullable(),
      /** Set for an AESB or SAPS. */
      isPowerOn: z.boolean().nullable(),
      readings: z.record(z.enum(READING_NAMES), z.number()),
    })
    .nullable(),
  /** Why `result` is missing or outdated. */
  failure: z.enum(READ_FAILURES).nullable(),
  lastResetAt: timestampSchema.nullable(),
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
  return {
    checkedAt: status.receivedAt,
    faultCode: status.faultCode,
    source: getSource(status),
    isPowerOn: getSwitchState(status, "power"),
    readings,
  };
}

export type UnitProblem = "fault" | "noOutput" | "veryHot" | "hot" | "batteryLow";

/** Returns what the Device screen would flag for the same frame, the most severe first. */
export function getProblems({ faultCode, source, readings }: UnitResult): UnitProblem[] {
  const { vout, tempC = null, batteryPct = null } = readings;
  const temperatureSeverity = getReadingSeverity("tempC", tempC);
  const problems: UnitProblem[] = [];
  if (faultCode !== 0) problems.push("fault");
  if (source !== null && vout !== undefined && isOutputMissing(vout)) problems.push("noOutput");
  if (temperatureSeverity === "critical") problems.push("veryHot");
  if (temperatureSeverity === "warning") problems.push("hot");
  if (getReadingSeverity("batteryPct", batteryPct) !== "normal") problems.push("batteryLow");
  return problems;
}

export function isCriticalProblem(problem: UnitProblem): boolean {
  return problem !== "hot" && problem !== "batteryLow";
}

export function isUnitChecked({ result, failure }: SiteUnit): boolean {
  return result !== null && failure === null;
}

export const UNIT_GROUPS = ["attention", "toCheck", "checked", "excluded"] as const;
export type UnitGroup = (typeof UNIT_GROUPS)[number];

/** A known problem stays under `attention` when a later read fails. */
export function getUnitGroup(unit: SiteUnit): UnitGroup {
  if (unit.isExcluded) return "excluded";
  if (unit.result && getProblems(unit.result).length > 0) return "attention";
  return isUnitChecked(unit) ? "checked" : "toCheck";
}

/** Returns the units that "Read all" visits, the unchecked ones first. */
export function getReadOrder(units: readonly SiteUnit[]): SiteUnit[] {
  const included = units.filter(({ isExcluded }) => !isExcluded);
  const unchecked = included.filter((unit) => !isUnitChecked(unit));
  return [...new Set([...unchecked, ...included])];
}
