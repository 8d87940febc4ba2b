import { createTrend, findIntervalAt, getTotalDurationMs, splitAtGaps } from "../trend";
import { createTestRecorder, START_TIME } from "./testRecorder";

const HOUR_MS = 3_600_000;

const getTrend = (recorder, range) => createTrend(recorder.history, range, recorder.getNow());
const getOutputSeries = (trend) => trend.series.find(({ reading }) => reading === "vout");

test("returns null for a unit without samples", () => {
  expect(getTrend(createTestRecorder(), "hour")).toBeNull();
});

test("has a series only for the readings that the unit reports", () => {
  const recorder = createTestRecorder({ type: "SAPS", readings: { vin: 230 }, faultCode: 0 });
  recorder.recordFrame();
  expect(getTrend(recorder, "hour").series.map(({ reading }) => reading)).toEqual(["vin"]);
});

describe.each(["fiveMinutes", "hour", "day"])("range %s of a full day", (range) => {
  const recorder = createTestRecorder();
  recorder.recordFrames(25 * 3600);
  recorder.recordFrame({ vout: 150 });
  recorder.recordFrames(97, { vout: 229 });
  const trend = getTrend(recorder, range);

  test("has at most 150 columns of two points", () => {
    expect(getOutputSeries(trend).columns.length).toBeLessThanOrEqual(150);
  });

  test("keeps a one-second dip in exactly one column", () => {
    expect(getOutputSeries(trend).columns.filter(({ min }) => min === 150)).toHaveLength(1);
  });

  test("has no gap", () => {
    expect(trend.gaps).toEqual([]);
  });
});

// Each side of the gap spans several columns. In `day`, the gap lies inside one column.
test.each([
  ["fiveMinutes", 100],
  ["hour", 100],
  ["day", 1500],
])("joins no columns across a gap in range %s", (range, frameCount) => {
  const recorder = createTestRecorder();
  recorder.recordFrames(frameCount);
  recorder.closeLink();
  const gapTime = recorder.getNow() + 10_000;
  recorder.shiftClock(20_000);
  recorder.recordFrames(frameCount);
  const lines = splitAtGaps(getOutputSeries(getTrend(recorder, range)).columns).filter(
    (columns) => columns.length > 1,
  );
  expect(
    lines.map((columns) => [columns[0].start < gapTime, columns.at(-1).end < gapTime]),
  ).toEqual([
    [true, true],
    [false, false],
  ]);
});

test("reports the time before and after a connection as gaps", () => {
  const recorder = createTestRecorder();
  recorder.recordFrames(61);
  recorder.closeLink();
  recorder.shiftClock(59_000);
  expect(getTrend(recorder, "fiveMinutes").gaps).toEqual([
    { start: START_TIME - 180_000, end: START_TIME },
    { start: START_TIME + 60_000, end: START_TIME + 120_000 },
  ]);
});

test("measures source spans to the frame, also inside a minute", () => {
  const recorder = createTestRecorder();
  recorder.recordFrames(90);
  recorder.recordFrames(11, { source: "GEN" });
  expect(getTrend(recorder, "day").sourceSpans).toEqual([
    { source: "GRID", start: START_TIME, end: START_TIME + 90_000 },
    { source: "GEN", start: START_TIME + 90_000, end: START_TIME + 100_000 },
  ]);
});

test("fills five minutes from the minute samples after a relaunch", () => {
  const recorder = createTestRecorder();
  recorder.recordFrames(121);
  recorder.history.secondSamples = [];
  expect(getOutputSeries(getTrend(recorder, "fiveMinutes")).columns).toHaveLength(3);
});

test.each([
  ["later", 48 * HOUR_MS],
  ["earlier", -48 * HOUR_MS],
])("ends at the last reading when the clock is two days %s", (_name, offsetMs) => {
  const recorder = createTestRecorder();
  recorder.recordFrames(11);
  recorder.closeLink();
  recorder.shiftClock(offsetMs);
  expect(getTrend(recorder, "day")).toMatchObject({
    end: START_TIME + 10_000,
    endsAtLastReading: true,
  });
});

test("counts overlapping time once, from the later recording, after the clock is set back", () => {
  const recorder = createTestRecorder();
  recorder.recordFrames(1200);
  recorder.shiftClock(-630_000);
  recorder.recordFrames(301, { source: "SOLAR" });
  expect(getTrend(recorder, "hour").sourceSpans).toEqual([
    { source: "GRID", start: START_TIME, end: START_TIME + 570_000 },
    { source: "SOLAR", start: START_TIME + 570_000, end: START_TIME + 870_000 },
  ]);
});

test.each([-1, 1])("keeps earlier samples after a clock error of %i years is corrected", (sign) => {
  const recorder = createTestRecorder();
  recorder.recordFrames(601);
  recorder.shiftClock(sign * 8760 * HOUR_MS);
  recorder.recordFrames(60);
  recorder.shiftClock(-sign * 8760 * HOUR_MS);
  recorder.recordFrame();
  expect(getTotalDurationMs(getTrend(recorder, "hour").sourceSpans)).toBe(600_000);
});

test.each([
  [15, { start: 10, end: 20 }],
  [22, { start: 10, end: 20 }],
  [23, null],
])("finds at time %i, with a tolerance of 2, the interval %j", (time, expectedInterval) => {
  expect(findIntervalAt([{ start: 10, end: 20 }], time, 2)).toEqual(expectedInterval);
});

test("keeps a recording that lies in a gap of a later one after the clock was set back", () => {
  const recorder = createTestRecorder();
  recorder.recordFrames(5, { vout: 0 });
  for (const offsetMs of [-HOUR_MS, 2 * HOUR_MS]) {
    recorder.closeLink();
    recorder.shiftClock(offsetMs);
    recorder.recordFrames(5, { vout: 229 });
  }
  expect(getOutputSeries(getTrend(recorder, "day")).min).toBe(0);
});
