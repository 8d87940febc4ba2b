import { advanceTime, createTestServices, SAC, SAPS } from "../../../../test/createTestServices";

async function createDiscoveryHarness() {
  const harness = await createTestServices({ devices: [] });
  const { discovery, scan, devices } = harness.services;
  scan.observeDevices();
  return {
    ...harness,
    discovery,
    getOrderedIds: () => discovery.store.getState().orderedIds,
    rememberId: (id) => devices.rememberDevice({ ...SAC, id }),
    /** Sends each value three times, so that it is the smoothed RSSI. */
    async sendSignals(rssiById, elapsedMs = 250) {
      const entries = Object.entries(rssiById);
      for (const [id, rssi] of [...entries, ...entries, ...entries]) {
        harness.simulator.sendAdvertisement({
          id,
          rssi,
          manufacturerData: Uint8Array.of(0x01, 0x00),
        });
      }
      await advanceTime(elapsedMs);
    },
  };
}

test("lists only units with the vendor service and a known type byte", async () => {
  const { simulator, addDevice, getOrderedIds } = await createDiscoveryHarness();
  simulator.addDevice({
    id: "A",
    name: "Headset",
    manufacturerData: [1, 0],
    rssi: -40,
    advertisesService: false,
  });
  simulator.addDevice({ id: "B", name: "Meter", manufacturerData: [4, 0], rssi: -40 });
  simulator.addDevice({ id: "C", name: "Beacon", manufacturerData: null, rssi: -40 });
  addDevice(SAPS);
  await advanceTime(1000);
  expect(getOrderedIds()).toEqual([SAPS.id]);
});

test("publishes the first row without delay", async () => {
  const { sendSignals, getOrderedIds } = await createDiscoveryHarness();
  await sendSignals({ A: -60 }, 0);
  expect(getOrderedIds()).toEqual(["A"]);
});

test("publishes a later row within 250 ms", async () => {
  const { sendSignals, getOrderedIds } = await createDiscoveryHarness();
  await sendSignals({ A: -60, B: -70 }, 250);
  expect(getOrderedIds()).toEqual(["A", "B"]);
});

test("publishes 4 updates a second for 200 units that advertise 10 times a second", async () => {
  const { discovery, sendSignals } = await createDiscoveryHarness();
  const rssiById = Object.fromEntries(
    Array.from({ length: 200 }, (_, index) => [`U${index}`, -60]),
  );
  await sendSignals(rssiById, 0);
  const onUpdate = jest.fn();
  discovery.store.subscribe(onUpdate);
  for (let index = 0; index < 30; index += 1) await sendSignals(rssiById, 100);
  expect(onUpdate).toHaveBeenCalledTimes(12);
});

test("sorts remembered units first, and each group by signal", async () => {
  const { sendSignals, rememberId, getOrderedIds } = await createDiscoveryHarness();
  await Promise.all([rememberId("C"), rememberId("D")]);
  await sendSignals({ A: -70, B: -40, C: -90, D: -80 });
  expect(getOrderedIds()).toEqual(["D", "C", "B", "A"]);
});

test("sorts at most once a second", async () => {
  const { sendSignals, getOrderedIds } = await createDiscoveryHarness();
  await sendSignals({ A: -70, B: -60 });
  await sendSignals({ A: -50 }, 999);
  expect(getOrderedIds()).toEqual(["B", "A"]);
  await advanceTime(1000);
  expect(getOrderedIds()).toEqual(["A", "B"]);
});

test("keeps the order array while the order is unchanged", async () => {
  const { sendSignals, getOrderedIds } = await createDiscoveryHarness();
  await sendSignals({ A: -60, B: -70 });
  const expectedIds = getOrderedIds();
  await sendSignals({ A: -62, B: -68 }, 2000);
  expect(getOrderedIds()).toBe(expectedIds);
});

test("moves no row until the finger leaves the list", async () => {
  const { discovery, sendSignals, getOrderedIds } = await createDiscoveryHarness();
  await sendSignals({ A: -60, B: -70 });
  discovery.setListTouched(true);
  await sendSignals({ B: -50, C: -40 }, 3000);
  expect(getOrderedIds()).toEqual(["A", "B"]);
  discovery.setListTouched(false);
  await advanceTime(1000);
  expect(getOrderedIds()).toEqual(["C", "B", "A"]);
});

test("keeps a row and its age after the scan has ended", async () => {
  const { discovery, sendSignals } = await createDiscoveryHarness();
  await sendSignals({ A: -60 }, 60_000);
  const { devices, updatedAt } = discovery.store.getState();
  expect(updatedAt - devices.get("A").lastSeen).toBe(60_000);
});

test.each([
  ["removes", false, []],
  ["keeps", true, ["A"]],
])(
  "%s a grey row that a whole scan missed when isTouched is %p",
  async (_, isTouched, expectedIds) => {
    const { services, discovery, sendSignals, getOrderedIds } = await createDiscoveryHarness();
    await sendSignals({ A: -60 }, 20_000);
    discovery.setListTouched(isTouched);
    services.scan.refreshScan();
    await advanceTime(11_000);
    expect([getOrderedIds(), [...discovery.store.getState().devices.keys()]]).toEqual([
      expectedIds,
      expectedIds,
    ]);
  },
);

test("drops the weakest unremembered units beyond 500", async () => {
  const { sendSignals, rememberId, getOrderedIds } = await createDiscoveryHarness();
  const strongIds = Array.from({ length: 499 }, (_, index) => `U${index}`);
  await rememberId("remembered");
  await sendSignals({
    weak: -90,
    remembered: -99,
    ...Object.fromEntries(strongIds.map((id) => [id, -60])),
  });
  expect(getOrderedIds()).toEqual(["remembered", ...strongIds]);
});
