import type { Simulator } from "../../../../dev/simulator/createSimulator";
import { AESB, advanceTime, SAC, SAPS } from "../../../../test/createTestServices";
import { createTestSite } from "./testSite";

const DEVICES = [SAC, AESB, SAPS];

/** Each unit takes 1 s to connect. Units are read in the order of `DEVICES`. */
async function createSite() {
  const site = await createTestSite({ devices: [SAC], latencies: { connectMs: 1000 } });
  site.addDevice(AESB, -70);
  site.addDevice(SAPS, -80);
  await advanceTime(500);
  const { siteRead } = site.services;

  async function readAllUnits(durationMs: number) {
    siteRead.readAllUnits();
    await advanceTime(durationMs);
  }
  return {
    ...site,
    siteRead,
    readAllUnits,
    getProgress: () => siteRead.store.getState().progress,
    getOutcomes: () => site.getUnits().map(({ result, failure }) => failure ?? (result && "read")),
    getAttemptCounts: () => DEVICES.map(({ id }) => site.simulator.getConnectAttemptCount(id)),
  };
}

test("records the fault and only the reported readings of each unit", async () => {
  const { simulator, readAllUnits, getUnit } = await createSite();
  simulator.setFaultCode(SAPS.id, 7);
  const startedAt = Date.now();
  await readAllUnits(3000);

  expect(getUnit(SAC)?.result).toEqual({
    checkedAt: startedAt + 1000,
    faultCode: 0,
    source: "SOLAR",
    isPowerOn: null,
    readings: { vin: 229.4, vout: 228.9, tempC: 41.2, batteryPct: 87 },
  });
  expect(getUnit(SAPS)?.result).toEqual({
    checkedAt: startedAt + 3000,
    faultCode: 7,
    source: null,
    isPowerOn: true,
    readings: { vin: 231.6 },
  });
});

test("connects once to each unit", async () => {
  const { readAllUnits, getAttemptCounts } = await createSite();
  await readAllUnits(20_000);

  expect(getAttemptCounts()).toEqual([1, 1, 1]);
});

test("writes to no unit", async () => {
  const { simulator, readAllUnits } = await createSite();
  await readAllUnits(20_000);

  expect(DEVICES.flatMap(({ id }) => simulator.getWrittenFrames(id))).toEqual([]);
});

test("leaves no link open after the last unit", async () => {
  const { simulator, readAllUnits } = await createSite();
  await readAllUnits(20_000);

  expect(simulator.getOpenLinkCount()).toBe(0);
});

test("clears the progress after the last unit", async () => {
  const { readAllUnits, getProgress } = await createSite();
  await readAllUnits(20_000);

  expect(getProgress()).toBeNull();
});

test("refuses a command at the moment when a unit is ready", async () => {
  const { services, simulator, readAllUnits, getOutcomes } = await createSite();
  services.connection.store.subscribe(({ state }) => {
    if (state === "ready") services.commands.sendCommand({ op: "fan", value: false });
  });
  await readAllUnits(3000);

  expect(getOutcomes()).toEqual(["read", "read", "read"]);
  expect(simulator.getWrittenFrames(SAC.id)).toEqual([]);
});

test("releases each link and starts no scan before the next unit", async () => {
  const { simulator, readAllUnits, getProgress } = await createSite();
  await readAllUnits(1500);

  expect(getProgress()).toEqual({ device: AESB, index: 1, unitCount: 3 });
  expect([simulator.getOpenLinkCount(), simulator.getScanStartCount()]).toEqual([0, 1]);
});

test("never connects to an excluded unit", async () => {
  const { services, readAllUnits, getAttemptCounts } = await createSite();
  services.siteCheck.updateUnit(AESB.id, { isExcluded: true });
  await readAllUnits(3000);

  expect(getAttemptCounts()).toEqual([1, 0, 1]);
});

test.each<[string, (simulator: Simulator) => void]>([
  ["timeout", (simulator) => simulator.removeDevice(AESB.id)],
  ["connectFailed", (simulator) => simulator.setConnectionAllowed(AESB.id, false)],
  ["noStatus", (simulator) => simulator.setReadings(AESB.id, { batteryPct: 101 })],
  ["unsupportedFirmware", (simulator) => simulator.setFrameVersion(AESB.id, 2)],
  ["pairingLost", (simulator) => simulator.setPairingState(AESB.id, "lost")],
  ["pairingRequired", (simulator) => simulator.setPairingState(AESB.id, "refused")],
  ["pairingRequired", (simulator) => simulator.setPairingState(AESB.id, "pending")],
])(
  "records %s for one unit and reads the rest (case %#)",
  async (expectedFailure, injectFailure) => {
    const { simulator, readAllUnits, getOutcomes, getAttemptCounts } = await createSite();
    injectFailure(simulator);
    await readAllUnits(40_000);

    expect(getOutcomes()).toEqual(["read", expectedFailure, "read"]);
    expect(getAttemptCounts()).toEqual([1, 1, 1]);
  },
);

test("continues with the next unit after a skip", async () => {
  const { simulator, siteRead, readAllUnits, getOutcomes } = await createSite();
  simulator.setPairingState(SAC.id, "pending");
  await readAllUnits(2000);
  siteRead.skipCurrentUnit();
  await advanceTime(2000);

  expect(getOutcomes()).toEqual(["skipped", "read", "read"]);
  expect(simulator.getOpenLinkCount()).toBe(0);
});

test("ends the connect attempt on cancel", async () => {
  const { simulator, siteRead, readAllUnits } = await createSite();
  await readAllUnits(1500);
  siteRead.cancelReading();
  await advanceTime();

  expect(simulator.getPendingConnectCount()).toBe(0);
});

test("keeps only the finished results on cancel", async () => {
  const { siteRead, readAllUnits, getOutcomes } = await createSite();
  await readAllUnits(1500);
  siteRead.cancelReading();
  await advanceTime(5000);

  expect(getOutcomes()).toEqual(["read", null, null]);
});

test("starts with the unchecked units after a cancel", async () => {
  const { siteRead, readAllUnits, getProgress } = await createSite();
  await readAllUnits(1500);
  siteRead.cancelReading();
  await advanceTime();
  await readAllUnits(0);

  expect(getProgress()?.device).toEqual(AESB);
});

test("clears a failure when the next run reads the unit", async () => {
  const { simulator, readAllUnits, getOutcomes } = await createSite();
  simulator.setConnectionAllowed(AESB.id, false);
  await readAllUnits(3000);
  simulator.setConnectionAllowed(AESB.id, true);
  await readAllUnits(3000);

  expect(getOutcomes()).toEqual(["read", "read", "read"]);
});

test.each(["off", "unauthorized"] as const)(
  "stops and marks no unit as failed when the adapter becomes %s",
  async (adapterState) => {
    const { simulator, readAllUnits, getOutcomes, getProgress } = await createSite();
    await readAllUnits(1500);
    simulator.setAdapterState(adapterState);
    await advanceTime();
    simulator.setAdapterState("on");
    await advanceTime(5000);

    expect(getOutcomes()).toEqual(["read", null, null]);
    expect(getProgress()).toBeNull();
  },
);

test("ignores a second start during a run", async () => {
  const { readAllUnits, getAttemptCounts } = await createSite();
  await readAllUnits(500);
  await readAllUnits(5000);

  expect(getAttemptCounts()).toEqual([1, 1, 1]);
});

test("does not take over a connection that the user opened", async () => {
  const { simulator, connectDevice, readAllUnits, getAttemptCounts } = await createSite();
  await connectDevice(SAPS);
  await readAllUnits(5000);

  expect(getAttemptCounts()).toEqual([0, 0, 1]);
  expect(simulator.isConnected(SAPS.id)).toBe(true);
});
