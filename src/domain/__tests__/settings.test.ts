import { convertTemperature } from "../settings";

test.each([
  [-40, -40],
  [0, 32],
  [41.2, 106.16],
  [100, 212],
])("converts %p °C to %p °F", (tempC, expectedTempF) => {
  expect(convertTemperature(tempC, "F")).toBeCloseTo(expectedTempF, 10);
});

test("leaves a temperature in °C unchanged", () => {
  expect(convertTemperature(41.2, "C")).toBe(41.2);
});
