import { type DeviceIdentity, type DeviceType, getIdSuffix } from "@/domain/device";
import type { ReadingName, SwitchName } from "@/domain/status";
import type { Severity } from "@/domain/thresholds";
import type { Translate } from "@/i18n/translator";

/** Joins the parts that are present with a middle dot. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Returns a caption such as "Changeover · 4F2A". */
export function getDeviceCaption(t: Translate, { id, type }: DeviceIdentity): string {
  return joinCaption(t(`common.deviceType.${type}`), getIdSuffix(id));
}

export function getSwitchStateText(t: Translate, name: SwitchName, isOn: boolean): string {
  return name === "generator"
    ? getRunningText(t, isOn)
    : t(isOn ? "common.state.on" : "common.state.off");
}

/** Returns the state of a whole AESB or SAPS: an inverter is on, and a pump runs. */
export function getPowerStateText(t: Translate, type: DeviceType, isOn: boolean): string {
  return type === "SAPS" ? getRunningText(t, isOn) : getSwitchStateText(t, "power", isOn);
}

function getRunningText(t: Translate, isRunning: boolean): string {
  return t(isRunning ? "common.state.running" : "common.state.stopped");
}

/** Returns the word that accompanies a threshold colour, or null for a normal reading. */
export function getSeverityText(
  t: Translate,
  name: ReadingName,
  severity: Severity,
): string | null {
  if (severity === "normal") return null;
  if (name === "batteryPct") return t("common.severity.low");
  return t(severity === "critical" ? "common.severity.veryHot" : "common.severity.hot");
}
