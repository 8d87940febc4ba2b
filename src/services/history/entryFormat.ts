import { z } from "zod/v3";
import { SEVERITIES } from "@/domain/history/alerts";
import { historyEventSchema } from "@/domain/history/events";
import type { Sample } from "@/domain/history/samples";
import { CAPABILITIES, POWER_SOURCES, READING_NAMES } from "@/domain/status";
import { timestampSchema } from "@/domain/timestamp";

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

/** One check for all eight values, because a day has over 11,000 of them to parse. */
const extremesSchema = z.custom<(number | null)[]>(
  (values) =>
    Array.isArray(values) &&
    values.length === EXTREME_COUNT &&
    values.every((value) => value === null || Number.isFinite(value)),
);

/** `[start, durationMs, source, extremes]`, with a minimum and a maximum for each reading. */
const sampleRowSchema = z.tuple([
  timestampSchema,
  z.number().min(0).max(3_600_000),
  z.enum(POWER_SOURCES).nullable(),
  extremesSchema,
]);
type SampleRow = z.infer<typeof sampleRowSchema>;

export const pageSchema = z.array(sampleRowSchema);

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
