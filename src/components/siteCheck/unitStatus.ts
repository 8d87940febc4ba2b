import type { IconName } from "@/design-system/Icon";
import type { ColorName } from "@/design-system/palette";
import { getIdSuffix } from "@/domain/device";
import {
  getProblems,
  isCriticalProblem,
  type ReadFailure,
  type SiteUnit,
  type UnitProblem,
  type UnitResult,
} from "@/domain/siteCheck";
import { READING_NAMES } from "@/domain/status";
import type { Locale } from "@/i18n/LocaleProvider";
import type { Translate } from "@/i18n/translator";
import { getPowerStateText, joinCaption } from "../common/captions";

export interface StatusLine {
  text: string;
  color: ColorName;
  icon?: IconName;
}

/** Returns the id suffix, with the source or the power state of the last read. */
export function getNameSuffix(t: Translate, { device, result }: SiteUnit): string {
  return joinCaption(
    getIdSuffix(device.id),
    result?.source && t(`common.source.${result.source}`),
    typeof result?.isPowerOn === "boolean" && getPowerStateText(t, device.type, result.isPowerOn),
  );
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
  if (failure === "skipped" || failure === "unreadSinceReset") return t(`siteCheck.${failure}`);
  if (failure === "pairingRequired") return t("connection.pairingRequired");
  return t(`connection.error.${failure}.title`);
}

function getProblemText(t: Translate, problem: UnitProblem, { faultCode }: UnitResult): string {
  if (problem === "fault") return t("common.faultCode", { code: faultCode });
  return problem === "noOutput"
    ? t("device.notice.noOutput.title")
    : t(`common.severity.${problem}`);
}

function getResultLine(
  { t, format }: Locale,
  result: UnitResult,
  { failure, lastResetAt }: SiteUnit,
): StatusLine {
  const problems = getProblems(result);
  const text = joinCaption(
    ...problems.map((problem) => getProblemText(t, problem, result)),
    problems.length === 0 && t("siteCheck.noFault"),
    format.formatTimestamp(result.checkedAt),
    lastResetAt !== null && t("siteCheck.resetAt", { time: format.formatTimestamp(lastResetAt) }),
  );
  if (problems.some(isCriticalProblem)) return { text, color: "critical", icon: "error" };
  if (problems.length > 0) return { text, color: "warning", icon: "warning" };
  // An outdated result is no pass.
  return failure === null
    ? { text, color: "success", icon: "check-circle" }
    : { text, color: "secondaryText" };
}

/** Returns the last result, then why it is outdated. Both are missing for a unit that was never tried. */
export function getStatusLines(locale: Locale, unit: SiteUnit): StatusLine[] {
  const lines: StatusLine[] = [];
  if (unit.result) lines.push(getResultLine(locale, unit.result, unit));
  if (unit.failure) lines.push({ text: getFailureText(locale.t, unit.failure), color: "warning" });
  return lines;
}
