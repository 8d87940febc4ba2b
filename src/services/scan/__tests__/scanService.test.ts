import { AESB, advanceTime, createTestServices, SAC } from "../../../../test/createTestServices";

async function createScanHarness(options) {
  const harness = await createTestServices(options);
  const { scan } = harness.services;
  const stopObserving = scan.observeDevices();
  await advanceTime();
  return { ...harness, scan, stopObserving };
}

test.each([
  [9999, 1, { isScanning: true, hasCompletedScan: false, endedAt: null }],
  [10_000, 0, { isScanning: false, hasCompletedScan: true, endedAt: 10_000 }],
])("%i ms after entry runs %i scans", async (elapsedMs, expectedCount, expectedState) => {
  jest.setSystemTime(0);
  const { scan, simulator } = await createScanHarness();
  await advanceTime(elapsedMs);
  expect(simulator.getActiveScanCount()).toBe(expectedCount);
  expect(scan.store.getState()).toMatchObject(expectedState);
});

test("extends a running scan on refresh", async () => {
  const { scan, simulator } = await createScanHarness();
  await advanceTime(8000);
  scan.refreshScan();
  await advanceTime(9999);
  expect([simulator.getActiveScanCount(), simulator.getScanStartCount()]).toEqual([1, 1]);
});

test("finds a new unit on a refresh after the scan has ended", async () => {
  const { services, scan, addDevice } = await createScanHarness();
  await advanceTime(10_000);
  addDevice(AESB);
  scan.refreshScan();
  await advanceTime(250);
  expect(services.discovery.store.getState().orderedIds).toEqual([SAC.id, AESB.id]);
});

describe.each([
  [
    "the background",
    ({ simulator }) => simulator.setForeground(false),
    ({ simulator }) => simulator.setForeground(true),
  ],
  [
    "Bluetooth off",
    ({ simulator }) => simulator.setAdapterState("off"),
    ({ simulator }) => simulator.setAdapterState("on"),
  ],
  [
    "a connection",
    ({ services }) => services.connection.connect(SAC),
    ({ services }) => services.connection.disconnect(),
  ],
  ["a hidden list", ({ stopObserving }) => stopObserving(), ({ scan }) => scan.observeDevices()],
])("%s", (_, blockScan, unblockScan) => {
  test("stops the scan at once, also after a refresh", async () => {
    const harness = await createScanHarness();
    blockScan(harness);
    harness.scan.refreshScan();
    expect(harness.simulator.getActiveScanCount()).toBe(0);
    expect(harness.scan.store.getState()).toMatchObject({
      isScanning: false,
      hasCompletedScan: false,
      error: null,
    });
  });

  test("starts a new scan when it ends", async () => {
    const harness = await createScanHarness();
    blockScan(harness);
    unblockScan(harness);
    expect(harness.simulator.getActiveScanCount()).toBe(1);
  });
});

test.each([
  [29_999, 4],
  [30_000, 5],
])(
  "%i ms after eight entries has started %i scans and shows the spinner",
  async (elapsedMs, expectedCount) => {
    const { services, simulator } = await createTestServices();
    for (let index = 0; index < 7; index += 1) services.scan.observeDevices()();
    services.scan.observeDevices();
    await advanceTime(elapsedMs);
    expect([simulator.getScanStartCount(), services.scan.store.getState().isScanning]).toEqual([
      expectedCount,
      true,
    ]);
  },
);

test.each([
  [{ isLocationOn: false }, "locationOff"],
  [{ isScanFailing: true }, "scanFailed"],
])("with %j reports %s and no completed scan", async (options, error) => {
  const { scan } = await createScanHarness(options);
  await advanceTime(10_000);
  expect(scan.store.getState()).toMatchObject({
    error,
    isScanning: false,
    hasCompletedScan: false,
  });
});

test("scans on return from the Location settings", async () => {
  const { scan, simulator } = await createScanHarness({ isLocationOn: false });
  simulator.setForeground(false);
  simulator.setLocationEnabled(true);
  simulator.setForeground(true);
  await advanceTime();
  expect(scan.store.getState()).toMatchObject({ error: null, isScanning: true });
});
