import { SCENARIOS } from "../scenarios";
import { createSimulator } from "../simulator/createSimulator";

function getScenarioDevices(name) {
  const { simulator } = createSimulator(SCENARIOS[name].options);
  SCENARIOS[name].addDevices(simulator);
  return simulator.getDeviceIds().map(simulator.getDevice);
}

test.each([
  ["default", 6],
  ["empty", 0],
  ["installer", 12],
  ["crowded", 200],
  ["failures", 11],
])("%s has %i devices with distinct id suffixes", (name, expectedCount) => {
  const suffixes = getScenarioDevices(name).map(({ id }) => id.slice(-5));
  expect(new Set(suffixes).size).toBe(expectedCount);
});

test("installer has one unit with a fault and another that is hot", () => {
  const findings = getScenarioDevices("installer")
    .map(({ faultCode, readings }) => [faultCode, readings.tempC])
    .filter(([faultCode, tempC]) => faultCode !== 0 || tempC >= 60);
  expect(findings).toEqual([
    [12, 41.2],
    [0, 66.5],
  ]);
});
