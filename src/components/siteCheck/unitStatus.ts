import type { IconName } from "@/design-system/Icon";
import type { ColorName } from "@/design-system/palette";
import {
  getResultSeverity,
  type ReadFailure,
  type SiteUnit,
  type UnitResult,
} from "@/domain/siteCheck";
import { READING_NAMES } from "@/domain/status";
import type { Locale } from "@/i18n/LocaleProvider";
import type { Translate } from "@/i18n/translator";
import { getSeverityText, joinCaption } from "../common/captions";

export interface UnitStatus {
  text: string;
  color: ColorName;
  icon?: IconName;
}

export function getReadingsCaption({ format }: Locale, { readings }: UnitResult): string {
  // The input voltage stands in only for a unit that reports no output voltage.
  const names = READING_NAMES.filter((name) => name !== "vin" || readings.vout === undefined);
  const texts = names.map((name) => {
    const value = readings[name];
    return value !== undefined && format.formatReading(name, value).replace(" ", "\u00A0");
  });
  return joinCaption(...texts);
}

function getFailureText(t: Translate, failure: ReadFailure): string {
  if (failure === "skipped") return t("siteCheck.skipped");
  if (failure === "pairingRequired") return t("connection.pairingRequired");
  return t(`connection.error.${failure}.title`);
}

function getResultStatus(t: Translate, result: UnitResult): UnitStatus {
  const temperatureSeverity = getResultSeverity(result, "tempC");
  const problems = joinCaption(
    result.faultCode !== 0 && t("common.faultCode", { code: result.faultCode }),
    getSeverityText(t, "tempC", temperatureSeverity),
    getResultSeverity(result, "batteryPct") !== "normal" && t("common.severity.batteryLow"),
  );
  if (problems === "")
    return { text: t("siteCheck.noFault"), color: "success", icon: "check-circle" };
  if (result.faultCode !== 0) return { text: problems, color: "critical", icon: "error" };
  return { text: problems, color: "warning", icon: "warning" };
}

/** Returns null for a unit that has not been tried yet. */
export function getUnitStatus(
  { t, format }: Locale,
  { result, failure, lastResetAt }: SiteUnit,
): UnitStatus | null {
  if (failure !== null) return { text: getFailureText(t, failure), color: "warning" };
  if (result === null) return null;
  const status = getResultStatus(t, result);
  const resetText =
    lastResetAt !== null && t("siteCheck.resetAt", { time: format.formatTimestamp(lastResetAt) });
  return {
    ...status,
    text: joinCaption(status.text, format.formatTimestamp(result.checkedAt), resetText),
  };
}
