import { type PowerSource, READING_NAMES, type ReadingName } from "../status";
import {
  DAY_MS,
  HOUR_MS,
  type Interval,
  MAX_SAMPLE_INTERVAL_MS,
  MINUTE_MS,
  type Sample,
  type ValueRange,
} from "./samples";
import type { UnitHistory } from "./unitHistory";

export const TREND_RANGES = ["fiveMinutes", "hour", "day"] as const;
export type TrendRange = (typeof TREND_RANGES)[number];

/** At most 145 columns, each drawn as its minimum and maximum, keep a series under 300 points. */
export const RANGE_SCALES: Record<TrendRange, { durationMs: number; columnMs: number }> = {
  fiveMinutes: { durationMs: 5 * MINUTE_MS, columnMs: 3000 },
  hour: { durationMs: HOUR_MS, columnMs: 30_000 },
  day: { durationMs: DAY_MS, columnMs: 10 * MINUTE_MS },
};

export interface TrendColumn extends Interval, ValueRange {
  /** A gap shorter than the column lies inside it, so no line may join it to a neighbour. */
  containsGap: boolean;
}

export interface TrendSeries extends ValueRange {
  reading: ReadingName;
  columns: TrendColumn[];
}

export interface SourceSpan extends Interval {
  source: PowerSource;
}

export interface Trend extends Interval {
  /** True when the range up to now is empty, and `end` is the last reading instead. */
  endsAtLastReading: boolean;
  /** One for each reading that the unit reported in the range. */
  series: TrendSeries[];
  sourceSpans: SourceSpan[];
  gaps: Interval[];
}

/**
 * Returns the parts of `samples` inside `window`, by time. Where recordings overlap, as they do
 * after the clock was set back, the one that is later in `samples` is used.
 */
function selectSamples(samples: readonly Sample[], window: Interval): Sample[] {
  const selected: Sample[] = [];
  const laterRuns: Interval[] = [];
  let earliestLaterStart = Infinity;
  let run: Interval | undefined;

  for (const sample of [...samples].reverse()) {
    if (sample.end < window.start || sample.start > window.end) continue;
    if (run && sample.end !== run.start) {
      laterRuns.push(run);
      earliestLaterStart = Math.min(earliestLaterStart, run.start);
      run = undefined;
    }
    const start = Math.max(sample.start, window.start);
    let end = Math.min(sample.end, window.end);
    // Without a clock change, every sample precedes all later runs.
    if (end >= earliestLaterStart) {
      if (laterRuns.some((later) => start >= later.start && start <= later.end)) continue;
      for (const later of laterRuns) if (later.start > start) end = Math.min(end, later.start);
    }

    run = { start, end: run?.end ?? end };
    selected.push(
      start === sample.start && end === sample.end ? sample : { ...sample, start, end },
    );
  }
  return selected.reverse().sort((first, second) => first.start - second.start);
}

function createSeries(samples: Sample[], reading: ReadingName, columnMs: number): TrendSeries {
  const columns: TrendColumn[] = [];
  let column: TrendColumn | undefined;
  for (const { start, end, ranges } of samples) {
    const range = ranges[reading];
    if (range === undefined) continue;
    // Columns align to the clock and not to the window, so that a live chart scrolls unchanged.
    if (column && Math.floor(column.start / columnMs) === Math.floor(start / columnMs)) {
      column.containsGap ||= start > column.end;
      column.end = end;
      column.min = Math.min(column.min, range.min);
      column.max = Math.max(column.max, range.max);
    } else {
      column = { start, end, min: range.min, max: range.max, containsGap: false };
      columns.push(column);
    }
  }
  const min = Math.min(...columns.map((each) => each.min));
  const max = Math.max(...columns.map((each) => each.max));
  return { reading, columns, min, max };
}

function getSourceSpans(samples: Sample[]): SourceSpan[] {
  const spans: SourceSpan[] = [];
  for (const { start, end, source } of samples) {
    const last = spans.at(-1);
    if (last?.source === source && last.end === start) last.end = end;
    else if (source !== null) spans.push({ start, end, source });
  }
  return spans;
}

function getGaps(samples: Sample[], window: Interval): Interval[] {
  const gaps: Interval[] = [];
  let start = window.start;
  for (const sample of samples) {
    if (sample.start > start) gaps.push({ start, end: sample.start });
    start = sample.end;
  }
  return window.end > start ? [...gaps, { start, end: window.end }] : gaps;
}

/** Returns null when the unit has no samples. The result shares no mutable data with `history`. */
export function createTrend(history: UnitHistory, range: TrendRange, now: number): Trend | null {
  const lastSample = history.minuteSamples.at(-1);
  if (lastSample === undefined) return null;

  const { durationMs, columnMs } = RANGE_SCALES[range];
  const ageMs = now - lastSample.end;
  const endsAtLastReading = ageMs > durationMs || ageMs < -MINUTE_MS;
  // The wait for the next frame of an open link is not a gap.
  const isCurrent = ageMs < 0 || (history.link !== null && ageMs <= MAX_SAMPLE_INTERVAL_MS);
  const end = endsAtLastReading || isCurrent ? lastSample.end : now;
  const window = { start: end - durationMs, end };
  const samples = selectSamples(
    range === "fiveMinutes"
      ? [...history.minuteSamples, ...history.secondSamples]
      : history.minuteSamples,
    window,
  );

  return {
    ...window,
    endsAtLastReading,
    series: READING_NAMES.map((reading) => createSeries(samples, reading, columnMs)).filter(
      ({ columns }) => columns.length > 0,
    ),
    sourceSpans: getSourceSpans(samples),
    gaps: getGaps(samples, window),
  };
}

/** Splits `columns` into the groups that a line may join. */
export function splitAtGaps(columns: readonly TrendColumn[]): TrendColumn[][] {
  const segments: TrendColumn[][] = [];
  let previous: TrendColumn | undefined;
  for (const column of columns) {
    const isJoined = previous?.end === column.start && !previous.containsGap && !column.containsGap;
    if (isJoined) segments.at(-1)?.push(column);
    else segments.push([column]);
    previous = column;
  }
  return segments;
}

export function getTotalDurationMs(intervals: readonly Interval[]): number {
  return intervals.reduce((totalMs, { start, end }) => totalMs + end - start, 0);
}

/** Returns the interval that holds `time`, or else the nearest one within `toleranceMs`. */
export function findIntervalAt<Item extends Interval>(
  intervals: readonly Item[],
  time: number,
  toleranceMs: number,
): Item | null {
  let nearest: Item | null = null;
  let nearestDistanceMs = toleranceMs;
  for (const interval of intervals) {
    const distanceMs = Math.max(interval.start - time, time - interval.end, 0);
    if (distanceMs > nearestDistanceMs) continue;
    nearest = interval;
    nearestDistanceMs = distanceMs;
  }
  return nearest;
}

/** Returns whether the shorter `range` holds all the readings of `trend`. */
export function isWithinRange({ series, end }: Trend, range: TrendRange): boolean {
  const rangeStart = end - RANGE_SCALES[range].durationMs;
  return series.every(({ columns }) => columns.every(({ start }) => start >= rangeStart));
}
