import { isOutputMissing } from "../notices";
import { type DeviceStatus, getReading } from "../status";
import { getReadingSeverity, type Severity } from "../thresholds";

export const SEVERITIES = ["normal", "warning", "critical"] as const satisfies Severity[];

export const ALERT_READINGS = ["vout", "tempC", "batteryPct"] as const;
export type AlertReading = (typeof ALERT_READINGS)[number];

export type AlertLevels = Record<AlertReading, Severity>;

export const NORMAL_ALERT_LEVELS: AlertLevels = {
  vout: "normal",
  tempC: "normal",
  batteryPct: "normal",
};

/** Added to a value before it may lower a level, so that noise around a threshold logs one event. */
const HYSTERESIS_OFFSETS: Record<AlertReading, number> = { vout: -10, tempC: 3, batteryPct: -3 };

function getSeverity(reading: AlertReading, value: number, status: DeviceStatus): Severity {
  if (reading !== "vout") return getReadingSeverity(reading, value);
  // An inverter or pump that is switched off has no output by design.
  const hasNoOutput = status.type === "SAC" && isOutputMissing(value);
  return hasNoOutput ? "critical" : "normal";
}

function isMoreSevere(level: Severity, otherLevel: Severity): boolean {
  return SEVERITIES.indexOf(level) > SEVERITIES.indexOf(otherLevel);
}

/** A level rises at the threshold, and falls only once the value has passed the hysteresis band. */
export function getAlertLevel(
  reading: AlertReading,
  status: DeviceStatus,
  currentLevel: Severity,
): Severity {
  const value = getReading(status, reading);
  if (value === null) return currentLevel;

  const risingLevel = getSeverity(reading, value, status);
  if (!isMoreSevere(currentLevel, risingLevel)) return risingLevel;
  const fallingLevel = getSeverity(reading, value + HYSTERESIS_OFFSETS[reading], status);
  return isMoreSevere(currentLevel, fallingLevel) ? fallingLevel : currentLevel;
}
