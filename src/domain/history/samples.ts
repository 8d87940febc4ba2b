import {
  type DeviceStatus,
  getReading,
  getSource,
  type PowerSource,
  READING_NAMES,
  type ReadingName,
  STALE_AFTER_SECONDS,
} from "../status";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A chart shows a gap wherever the tiles were stale. */
export const MAX_SAMPLE_INTERVAL_MS = STALE_AFTER_SECONDS * 1000;

/** Source changes and reconnects split minutes, so a day can need more than 1,440 samples. */
const MAX_SAMPLE_COUNT = 3000;

/** Both ends are epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

export interface ValueRange {
  min: number;
  max: number;
}

/**
 * The extremes of consecutive frames on one source. Without a gap, a sample's `end` equals the
 * `start` of the next one.
 */
export interface Sample extends Interval {
  /** Position in the unit's recording order, which a clock change does not affect. */
  index: number;
  source: PowerSource | null;
  ranges: Partial<Record<ReadingName, ValueRange>>;
}

function addReadings({ ranges }: Sample, status: DeviceStatus): void {
  for (const name of READING_NAMES) {
    const value = getReading(status, name);
    if (value === null) continue;
    const range = ranges[name];
    if (range === undefined) ranges[name] = { min: value, max: value };
    else if (value < range.min) range.min = value;
    else if (value > range.max) range.max = value;
  }
}

/**
 * Adds `status` to `samples` in place, since it runs for every frame. A new sample starts after a
 * gap, on another source and at each multiple of `bucketMs`.
 */
export function addStatusToSamples(
  samples: Sample[],
  status: DeviceStatus,
  bucketMs: number,
  isContinuous: boolean,
): void {
  const last = samples.at(-1);
  const source = getSource(status);
  let start = status.receivedAt;

  if (last && isContinuous) {
    // A small clock correction must not move `end` backwards.
    last.end = Math.max(last.end, status.receivedAt);
    start = last.end;
    const isSameBucket = Math.floor(last.start / bucketMs) === Math.floor(last.end / bucketMs);
    if (isSameBucket && last.source === source) {
      addReadings(last, status);
      return;
    }
  }

  const sample: Sample = { index: (last?.index ?? -1) + 1, start, end: start, source, ranges: {} };
  addReadings(sample, status);
  samples.push(sample);
}

/**
 * Returns the last 24 hours of recorded time. The limit is a sum of durations and not an age, so
 * that a wrong clock cannot expire anything.
 */
export function trimSamples(samples: readonly Sample[]): Sample[] {
  let durationMs = 0;
  const lastExpiredIndex = samples.findLastIndex(({ start, end }) => {
    const isExpired = durationMs >= DAY_MS;
    durationMs += end - start;
    return isExpired;
  });
  return samples.slice(lastExpiredIndex + 1).slice(-MAX_SAMPLE_COUNT);
}
