import { getReadingSeverity } from "../thresholds";

test.each([
  ["tempC", -40, "normal"],
  ["tempC", 59.9, "normal"],
  ["tempC", 60, "warning"],
  ["tempC", 74.9, "warning"],
  ["tempC", 75, "critical"],
  ["batteryPct", 100, "normal"],
  ["batteryPct", 21, "normal"],
  ["batteryPct", 20, "critical"],
  ["batteryPct", 0, "critical"],
  ["batteryPct", null, "normal"],
  ["vin", 0, "normal"],
  ["vout", 230, "normal"],
])("rates %s at %p as %s", (name, value, expectedSeverity) => {
  expect(getReadingSeverity(name, value)).toBe(expectedSeverity);
});
