import { z } from "zod/v3";
import { SEVERITIES } from "@/domain/history/alerts";
import { historyEventSchema } from "@/domain/history/events";
import type { Sample } from "@/domain/history/samples";
import { CAPABILITIES, POWER_SOURCES, type PowerSource, READING_NAMES } from "@/domain/status";
import { MAX_TIMESTAMP, timestampSchema } from "@/domain/timestamp";

const sacStatusSchema = z.object({
  type: z.literal("SAC"),
  vin: z.number(),
  vout: z.number(),
  tempC: z.number(),
  batteryPct: z.number(),
  source: z.enum(POWER_SOURCES),
  inverterOn: z.boolean(),
  generatorOn: z.boolean(),
  fanOn: z.boolean(),
  alarmOn: z.boolean(),
  faultCode: z.number(),
  receivedAt: timestampSchema,
});

const genericStatusSchema = z.object({
  type: z.enum(["AESB", "SAPS"]),
  readings: z.object({
    vin: z.number().optional(),
    vout: z.number().optional(),
    tempC: z.number().optional(),
    batteryPct: z.number().optional(),
    powerOn: z.boolean(),
  }),
  capabilities: z.array(z.enum(CAPABILITIES)),
  faultCode: z.number(),
  receivedAt: timestampSchema,
});

const severitySchema = z.enum(SEVERITIES);

export const summarySchema = z.object({
  lastStatus: z.discriminatedUnion("type", [sacStatusSchema, genericStatusSchema]).nullable(),
  alertLevels: z.object({
    vout: severitySchema,
    tempC: severitySchema,
    batteryPct: severitySchema,
  }),
});

export const eventsSchema = z.array(historyEventSchema);

const EXTREME_COUNT = 2 * READING_NAMES.length;

const MAX_SAMPLE_DURATION_MS = 3_600_000;

/** `extremes` holds a minimum and a maximum for each reading. */
type SampleRow = [
  start: number,
  durationMs: number,
  source: PowerSource | null,
  extremes: (number | null)[],
];

/** A plain predicate, because a tuple schema triples the time to parse a day's 3,000 rows. */
function isSampleRow(row: unknown): boolean {
  if (!Array.isArray(row) || row.length !== 4) return false;
  const [start, durationMs, source, extremes] = row;
  return (
    Number.isFinite(start) &&
    Math.abs(start) <= MAX_TIMESTAMP &&
    Number.isFinite(durationMs) &&
    durationMs >= 0 &&
    durationMs <= MAX_SAMPLE_DURATION_MS &&
    (source === null || POWER_SOURCES.includes(source)) &&
    Array.isArray(extremes) &&
    extremes.length === EXTREME_COUNT &&
    extremes.every((value) => value === null || Number.isFinite(value))
  );
}

export const pageSchema = z.custom<SampleRow[]>(
  (rows) => Array.isArray(rows) && rows.every(isSampleRow),
);

export function encodeSample({ start, end, source, ranges }: Sample): SampleRow {
  const extremes = READING_NAMES.flatMap((name) => [
    ranges[name]?.min ?? null,
    ranges[name]?.max ?? null,
  ]);
  return [start, end - start, source, extremes];
}

export function decodeSample(
  [start, durationMs, source, extremes]: SampleRow,
  index: number,
): Sample {
  const ranges: Sample["ranges"] = {};
  READING_NAMES.forEach((name, readingIndex) => {
    const min = extremes[2 * readingIndex];
    const max = extremes[2 * readingIndex + 1];
    if (typeof min === "number" && typeof max === "number") ranges[name] = { min, max };
  });
  return { index, start, end: start + durationMs, source, ranges };
}
