import type { ReadingName } from "./status";

const TEMPERATURE_WARNING_C = 60;
const TEMPERATURE_CRITICAL_C = 75;
const BATTERY_CRITICAL_PCT = 20;

export type Severity = "normal" | "warning" | "critical";

/** `value` is in the frame's unit: temperature thresholds apply in °C whatever the display unit. */
export function getReadingSeverity(name: ReadingName, value: number | null): Severity {
  if (value === null) return "normal";
  if (name === "tempC" && value >= TEMPERATURE_CRITICAL_C) return "critical";
  if (name === "tempC" && value >= TEMPERATURE_WARNING_C) return "warning";
  if (name === "batteryPct" && value <= BATTERY_CRITICAL_PCT) return "critical";
  return "normal";
}
