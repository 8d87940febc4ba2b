import type { IconName } from "@/design-system/Icon";
import type { ColorName } from "@/design-system/palette";
import type { Command } from "@/domain/command";
import type { EventOfKind, HistoryEvent, LoggedOutcome } from "@/domain/history/events";
import type { history } from "@/i18n/en/history";
import type { Locale } from "@/i18n/LocaleProvider";
import { OP_ICONS, SOURCE_APPEARANCE } from "../common/appearance";
import { formatDuration } from "../trends/formatDuration";

export type RowEvent = Exclude<HistoryEvent, { kind: "gap" }>;

type ThresholdKey = keyof typeof history.activity.threshold;

interface EventAppearance {
  icon: IconName;
  color?: ColorName;
  background?: ColorName;
}

interface EventDescription extends EventAppearance {
  title: string;
  /** Absent parts are skipped. */
  details: (string | null | false)[];
}

const SEVERITY_COLORS = {
  normal: {},
  warning: { color: "warning", background: "warningTint" },
  critical: { color: "critical", background: "criticalTint" },
} as const;

const OUTCOME_ICONS: Record<LoggedOutcome, IconName> = {
  acked: "check",
  lateAck: "check",
  rejected: "block",
  busy: "block",
  timeout: "hourglass-empty",
  unknown: "help-outline",
  insecure: "lock",
};

const ALERT_ICONS = {
  vout: "power-off",
  tempC: "thermostat",
  batteryPct: "battery-alert",
} as const;

function describeFoundTime(
  locale: Locale,
  { at, foundSince, wasPresent }: { at: number; foundSince?: number; wasPresent?: boolean },
): string | null {
  if (wasPresent) return locale.t("history.activity.wasPresent");
  if (foundSince === undefined) return null;
  return locale.t("history.activity.foundSince", {
    time: locale.format.formatTimestamp(foundSince, at),
  });
}

function describeOrigin(locale: Locale, event: EventOfKind<"source" | "switch">): string {
  if (event.isFromPhone) return locale.t("history.activity.fromPhone");
  return describeFoundTime(locale, event) ?? locale.t("history.activity.onUnit");
}

function describeSourceChange(locale: Locale, event: EventOfKind<"source">): EventDescription {
  const { t } = locale;
  const { icon, fill } = SOURCE_APPEARANCE[event.value];
  const appearance: EventAppearance = { icon, color: "fillText", background: fill };
  const source = t(`common.source.${event.value}`);
  if (event.isFromPhone || event.foundSince === undefined) {
    return {
      ...appearance,
      title: t("command.applied.source", { source }),
      details: [describeOrigin(locale, event)],
    };
  }
  const previousSource = t("history.activity.previousSource", {
    wasOnSource: t(`common.wasOnSource.${event.previous}`),
    time: locale.format.formatTimestamp(event.foundSince, event.at),
  });
  return {
    ...appearance,
    title: t("history.activity.foundOnSource", { source }),
    details: [previousSource],
  };
}

function describeRequest({ t }: Locale, command: Command): string {
  switch (command.op) {
    case "source":
      return t("history.activity.request.source", { source: t(`common.source.${command.value}`) });
    case "reset":
    case "shutdown":
      return t(`device.${command.op}`);
    default:
      return t(`history.activity.request.${command.op}.${command.value ? "on" : "off"}`);
  }
}

function getThresholdKey({ reading, level, previous }: EventOfKind<"threshold">): ThresholdKey {
  if (reading === "vout") return level === "normal" ? "outputRestored" : "noOutput";
  if (reading === "batteryPct") return level === "normal" ? "batteryRecovered" : "batteryLow";
  if (level === "warning") return previous === "critical" ? "cooling" : "hot";
  return level === "normal" ? "temperatureNormal" : "veryHot";
}

export function describeEvent(locale: Locale, event: RowEvent): EventDescription {
  const { t, format } = locale;
  switch (event.kind) {
    case "connected":
      return {
        icon: "bluetooth",
        title: t("history.activity.connected"),
        details: [
          event.source && t(`common.onSource.${event.source}`),
          event.isPowerOn !== null && t(`command.applied.power.${event.isPowerOn ? "on" : "off"}`),
          event.vout !== null && format.formatReading("vout", event.vout),
        ],
      };
    case "source":
      return describeSourceChange(locale, event);
    case "switch":
      return {
        icon: OP_ICONS[event.name],
        title: t(`history.activity.changed.${event.name}.${event.value ? "on" : "off"}`),
        details: [describeOrigin(locale, event)],
      };
    case "command":
      return {
        icon: OUTCOME_ICONS[event.outcome],
        title: t(`history.activity.outcome.${event.outcome}.title`, {
          request: describeRequest(locale, event.command),
        }),
        details: [t(`history.activity.outcome.${event.outcome}.detail`)],
      };
    case "faultRaised":
      return {
        icon: "error",
        ...SEVERITY_COLORS.critical,
        title: t("common.faultCode", { code: event.code }),
        details: [
          describeFoundTime(locale, event) ??
            (event.source &&
              t("history.activity.whileOnSource", { source: t(`common.source.${event.source}`) })),
        ],
      };
    case "faultCleared":
      return {
        icon: "check",
        title: t("history.activity.faultCleared", { code: event.code }),
        details: [
          event.durationMs !== null &&
            t("history.activity.lasted", { duration: formatDuration(t, event.durationMs) }),
          describeFoundTime(locale, event),
        ],
      };
    case "threshold":
      return {
        icon: event.level === "normal" ? "check" : ALERT_ICONS[event.reading],
        ...SEVERITY_COLORS[event.level],
        title: t(`history.activity.threshold.${getThresholdKey(event)}`),
        details: [
          format.formatReading(event.reading, event.value),
          describeFoundTime(locale, event),
        ],
      };
    case "shutDown":
      return {
        icon: OP_ICONS.shutdown,
        title: t("command.deviceShutDown"),
        details: [t("history.activity.fromPhone")],
      };
  }
}

export function describeGap(
  locale: Locale,
  { since, at, wasLinkOpen }: EventOfKind<"gap">,
): string {
  const { t, format } = locale;
  const end = format.formatTime(at);
  // The clock was set back during the gap, so its start would read as later than its end.
  if (since > at) return t("history.activity.notConnectedUntil", { time: end });
  const start = locale.format.formatTimestamp(since, at);
  if (start === end && !wasLinkOpen) {
    return t("history.activity.notConnectedFor", { duration: formatDuration(t, at - since) });
  }
  return t(`history.activity.${wasLinkOpen ? "noReadings" : "notConnected"}`, { start, end });
}
