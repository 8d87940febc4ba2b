import {
  createSeriesPaths,
  createTimeScale,
  getValueBounds,
  layOutIntervals,
} from "../chartGeometry";

const timeScale = createTimeScale({ start: 0, end: 1000 }, 100);
const createColumn = (start, end, min, max) => ({ start, end, min, max, containsGap: false });
const getEnvelope = (columns) =>
  createSeriesPaths(columns, timeScale, (value) => value, 0).envelope;

test("draws both the minimum and the maximum of every column", () => {
  const columns = [
    createColumn(0, 100, 8, 9),
    createColumn(100, 200, 1, 9),
    createColumn(200, 300, 8, 9),
  ];
  expect(getEnvelope(columns)).toBe("M0,9L15,9L30,9L30,8L15,1L0,8Z");
});

test("draws a wide column as a flat band", () => {
  const columns = [createColumn(0, 200, 1, 9), createColumn(200, 400, 8, 9)];
  expect(getEnvelope(columns)).toBe("M0,9L20,9L20,9L40,9L40,8L20,8L20,1L0,1Z");
});

test("marks a dip that borders a gap", () => {
  const columns = [createColumn(0, 100, 9, 9), createColumn(100, 200, 1, 9)];
  expect(createSeriesPaths(columns, timeScale, (value) => 10 - value, 10).edgeMarks).toBe(
    "M20,9V1",
  );
});

test("marks a steady reading that stands alone between gaps", () => {
  const columns = [createColumn(100, 110, 5, 5)];
  expect(createSeriesPaths(columns, timeScale, (value) => value, 10).edgeMarks).toBe("M10.5,5V5");
});

test("draws separate shapes on both sides of a gap", () => {
  const columns = [createColumn(0, 200, 5, 5), createColumn(500, 700, 7, 7)];
  expect(getEnvelope(columns)).toBe("M0,5L20,5L20,5L0,5ZM50,7L70,7L70,7L50,7Z");
});

test("draws a narrow column between two gaps as one point", () => {
  expect(getEnvelope([createColumn(0, 100, 1, 9)])).toBe("M5,9L5,1Z");
});

test.each([
  [211.8, 231, { min: 210, max: 240 }],
  [0, 234.6, { min: 0, max: 250 }],
  [230, 230, { min: 220, max: 240 }],
  [0, 0, { min: 0, max: 10 }],
])("bounds the values %p to %p by %j", (min, max, expectedBounds) => {
  expect(getValueBounds({ min, max }, { min: 0, max: Infinity })).toEqual(expectedBounds);
});

test.each([
  [500, 50],
  [1000, 98],
])("gives an instant at time %i a width of 2 from x %i", (time, left) => {
  expect(layOutIntervals([{ start: time, end: time }], timeScale)).toMatchObject([
    { left, width: 2 },
  ]);
});

test("lays out no more intervals than the width can show", () => {
  const intervals = Array.from({ length: 1000 }, (_, index) => ({ start: index, end: index + 1 }));
  expect(layOutIntervals(intervals, timeScale)).toHaveLength(50);
});
