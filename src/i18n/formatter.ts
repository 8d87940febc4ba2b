import { convertTemperature, type TemperatureUnit } from "@/domain/settings";
import type { ReadingName } from "@/domain/status";
import type { Translate } from "./translator";

const JUST_NOW_SECONDS = 2;

const CLOCK_24_HOUR = { hour: "2-digit", minute: "2-digit", hourCycle: "h23" } as const;
const CLOCK_12_HOUR = { hour: "numeric", minute: "2-digit", hourCycle: "h12" } as const;

const AGE_UNITS = [
  { unit: "days", seconds: 86_400 },
  { unit: "hours", seconds: 3600 },
  { unit: "minutes", seconds: 60 },
] as const;

type AgeUnit = (typeof AGE_UNITS)[number]["unit"] | "seconds";

function findAgeUnit(ageSeconds: number): { unit: AgeUnit; seconds: number } {
  return AGE_UNITS.find(({ seconds }) => ageSeconds >= seconds) ?? { unit: "seconds", seconds: 1 };
}

/** Returns `ageSeconds` as a whole count of the largest unit that fits. */
export function splitAge(ageSeconds: number): { count: number; unit: AgeUnit } {
  const { unit, seconds } = findAgeUnit(ageSeconds);
  return { count: Math.floor(ageSeconds / seconds), unit };
}

/** Returns the smallest age that has the same text as `ageSeconds`. */
export function roundAge(ageSeconds: number): number {
  if (ageSeconds < JUST_NOW_SECONDS) return 0;
  const { seconds } = findAgeUnit(ageSeconds);
  return Math.floor(ageSeconds / seconds) * seconds;
}

/** Readings are passed in the frame's units, and temperatures come out in the user's. */
export interface Formatter {
  formatNumber(value: number, fractionDigits: 0 | 1): string;
  formatReadingValue(name: ReadingName, value: number): string;
  getReadingUnit(name: ReadingName): string;
  getSpokenUnit(name: ReadingName): string;
  /** Returns the value with its unit symbol, such as "229.4 V". */
  formatReading(name: ReadingName, value: number): string;
  /** Returns the value with its unit in words, for a screen reader. */
  formatSpokenReading(name: ReadingName, value: number): string;
  formatRssi(rssi: number): string;
  formatAge(ageSeconds: number): string;
  formatTime(epochMs: number): string;
  formatDate(epochMs: number): string;
  /** Returns the time, preceded by the date unless that is the day of `referenceMs`: by default, today. */
  formatTimestamp(epochMs: number, referenceMs?: number): string;
}

interface FormatterOptions {
  t: Translate;
  localeTag: string;
  uses24hourClock: boolean;
  tempUnit: TemperatureUnit;
}

export function createFormatter({
  t,
  localeTag,
  uses24hourClock,
  tempUnit,
}: FormatterOptions): Formatter {
  const numberFormats = {
    0: new Intl.NumberFormat(localeTag, { maximumFractionDigits: 0, useGrouping: false }),
    1: new Intl.NumberFormat(localeTag, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
      useGrouping: false,
    }),
  };
  const clockOptions = uses24hourClock ? CLOCK_24_HOUR : CLOCK_12_HOUR;
  const units = { vin: "V", vout: "V", tempC: `°${tempUnit}`, batteryPct: "%" };
  const spokenUnits = {
    vin: t("common.spokenUnit.volts"),
    vout: t("common.spokenUnit.volts"),
    tempC: t(`common.spokenUnit.${tempUnit}`),
    batteryPct: t("common.spokenUnit.percent"),
  };

  /** A date format fixes its time zone when it is created, so each UTC offset gets its own. */
  function createDateFormatter(options: Intl.DateTimeFormatOptions): (epochMs: number) => string {
    const formatsByOffset = new Map<number, Intl.DateTimeFormat>();
    return (epochMs) => {
      const offset = new Date().getTimezoneOffset();
      const format = formatsByOffset.get(offset) ?? new Intl.DateTimeFormat(localeTag, options);
      formatsByOffset.set(offset, format);
      return format.format(epochMs);
    };
  }

  const formatClockTime = createDateFormatter(clockOptions);
  const formatDate = createDateFormatter({ weekday: "short", day: "numeric", month: "short" });

  function formatTime(epochMs: number): string {
    // "3:38 AM" must not wrap at its space.
    return formatClockTime(epochMs).replace(" ", "\u00A0");
  }

  function formatNumber(value: number, fractionDigits: 0 | 1): string {
    // A value that rounds to zero would otherwise print as "−0.0".
    const displayedValue = Math.abs(value) < 0.5 / 10 ** fractionDigits ? 0 : value;
    return numberFormats[fractionDigits].format(displayedValue).replace("-", "−");
  }

  function formatReadingValue(name: ReadingName, value: number): string {
    if (name === "batteryPct") return formatNumber(value, 0);
    return formatNumber(name === "tempC" ? convertTemperature(value, tempUnit) : value, 1);
  }

  return {
    formatNumber,
    formatReadingValue,
    formatTime,
    formatDate,
    getReadingUnit: (name) => units[name],
    getSpokenUnit: (name) => spokenUnits[name],
    formatReading: (name, value) => `${formatReadingValue(name, value)} ${units[name]}`,
    formatSpokenReading: (name, value) => `${formatReadingValue(name, value)} ${spokenUnits[name]}`,
    formatRssi: (rssi) => `${formatNumber(rssi, 0)} dBm`,
    formatAge(ageSeconds) {
      if (ageSeconds < JUST_NOW_SECONDS) return t("common.age.now");
      const { count, unit } = splitAge(ageSeconds);
      return t(`common.age.${unit}`, { count });
    },
    formatTimestamp(epochMs, referenceMs = Date.now()) {
      const isSameDay = new Date(epochMs).toDateString() === new Date(referenceMs).toDateString();
      return isSameDay ? formatTime(epochMs) : `${formatDate(epochMs)} ${formatTime(epochMs)}`;
    },
  };
}
