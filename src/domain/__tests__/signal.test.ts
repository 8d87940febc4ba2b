import { appendRssiSample, getSignalBarCount, getSmoothedRssi } from "../signal";

test.each([
  [-20, 4],
  [-60, 4],
  [-61, 3],
  [-70, 3],
  [-71, 2],
  [-80, 2],
  [-81, 1],
  [-127, 1],
  [null, 0],
])("shows %p dBm as %i bars", (rssi, expectedCount) => {
  expect(getSignalBarCount(rssi)).toBe(expectedCount);
});

test("keeps the last three samples", () => {
  expect(appendRssiSample([-90, -60, -61], -62)).toEqual([-60, -61, -62]);
});

test.each([
  [[], null],
  [[-65], -65],
  [[-60, -70], -65],
  [[-60, -60, -61], -60],
  [[-60, -61, -61], -61],
])("smooths %j to %p dBm", (samples, expectedRssi) => {
  expect(getSmoothedRssi(samples)).toBe(expectedRssi);
});
