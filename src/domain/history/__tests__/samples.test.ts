import { trimSamples } from "../samples";
import { createTestRecorder, START_TIME } from "./testRecorder";

test("keeps the minimum and maximum of each minute", () => {
  const { history, recordFrame, recordFrames } = createTestRecorder();
  for (const vout of [229, 180, 240]) recordFrame({ vout });
  recordFrames(60, { vout: 230 });
  expect(history.minuteSamples).toMatchObject([
    { start: START_TIME, end: START_TIME + 60_000, ranges: { vout: { min: 180, max: 240 } } },
    { start: START_TIME + 60_000, ranges: { vout: { min: 230, max: 230 } } },
  ]);
});

test("adds no samples for a higher frame rate", () => {
  const { history, recordFrame, shiftClock } = createTestRecorder();
  for (let index = 0; index < 100; index += 1) {
    recordFrame();
    shiftClock(-980);
  }
  expect(history.secondSamples).toHaveLength(2);
});

test("continues the sample after a clock correction of two seconds backwards", () => {
  const { history, recordFrames, recordFrame, shiftClock } = createTestRecorder();
  recordFrames(10);
  shiftClock(-2000);
  recordFrame();
  expect(history.minuteSamples).toMatchObject([{ start: START_TIME, end: START_TIME + 9000 }]);
});

test("keeps about five minutes of one-second samples", () => {
  const { history, recordFrames } = createTestRecorder();
  recordFrames(1000);
  expect(history.secondSamples).toHaveLength(310);
});

test.each([
  ["24 hours of minutes", 1500, 60_000, 1440],
  ["3,000 short samples", 3100, 1000, 3000],
])("trims to the newest %s", (_name, sampleCount, durationMs, expectedCount) => {
  const samples = Array.from({ length: sampleCount }, (_, index) => ({
    index,
    start: index * durationMs,
    end: (index + 1) * durationMs,
  }));
  expect(trimSamples(samples)).toEqual(samples.slice(-expectedCount));
});
