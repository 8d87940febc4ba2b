import {
  AESB,
  advanceTime,
  createTestServices,
  SAC,
  SAPS,
} from "../../../../test/createTestServices";
import { createTestSite } from "./testSite";

const KEY = "busbar.siteCheck";

/** A stored entry of format 1. Every later version must load it, so it never changes. */
const FORMAT_1_ENTRY = `{"version":1,"data":{"startedAt":1767225600000,"units":[
  {"device":{"id":"C4:7F:51:00:4F:2A","type":"SAC","advertisedName":"SAC"},"isExcluded":false,
   "result":{"checkedAt":1767225660000,"faultCode":7,"source":"SOLAR","isPowerOn":null,
     "readings":{"vin":229.4,"vout":228.9,"tempC":41.2,"batteryPct":87}},
   "failure":null,"lastResetAt":1767225630000},
  {"device":{"id":"C4:7F:51:00:B7:10","type":"AESB","advertisedName":"INV"},"isExcluded":true,
   "result":null,"failure":"skipped","lastResetAt":null}]}}`;

const loadEntry = (entry: string, devices = [SAC]) =>
  createTestSite({ devices, storedValues: new Map([[KEY, entry]]) });

describe("collecting", () => {
  test("starts no check until a unit is found", async () => {
    const { services, simulator } = await createTestSite({ devices: [] });

    expect(services.siteCheck.store.getState().check).toBeNull();
    expect(simulator.storedValues.has(KEY)).toBe(false);
  });

  test("adds each unit once and then writes nothing more", async () => {
    const { simulator, getUnits } = await createTestSite({ devices: [SAC, AESB] });
    const writeCount = simulator.getStorageWriteCount();
    await advanceTime(10_000);

    expect(getUnits().map(({ device }) => device)).toEqual([SAC, AESB]);
    expect(simulator.getStorageWriteCount()).toBe(writeCount);
  });

  test("adds nothing after it is stopped", async () => {
    const { addDevice, stopCollecting, getUnit } = await createTestSite();
    stopCollecting();
    addDevice(AESB);
    await advanceTime(1000);

    expect(getUnit(AESB)).toBeUndefined();
  });

  test("takes a name that arrives in a later advertisement", async () => {
    const { simulator, getUnit } = await createTestSite({ devices: [] });
    simulator.sendAdvertisement({ id: SAC.id, manufacturerData: Uint8Array.of(1, 0), rssi: -60 });
    await advanceTime(250);
    simulator.sendAdvertisement({ id: SAC.id, localName: "Main board" });
    await advanceTime(250);

    expect(getUnit(SAC)?.device.advertisedName).toBe("Main board");
  });

  test("leaves a greyed-out unit out of a new check", async () => {
    const { services, simulator, getUnits } = await createTestSite({ devices: [SAC, AESB] });
    simulator.removeDevice(AESB.id);
    await advanceTime(16_000);
    await services.siteCheck.clearCheck();
    services.scan.refreshScan();
    await advanceTime(500);

    expect(getUnits().map(({ device }) => device)).toEqual([SAC]);
  });
});

describe("a connection that the user opens", () => {
  test("records its last frame", async () => {
    const { services, simulator, connectDevice, getUnit } = await createTestSite();
    simulator.setFaultCode(SAC.id, 7);
    await connectDevice();
    simulator.setFaultCode(SAC.id, 0);
    await advanceTime(1000);
    services.connection.disconnect();

    expect(getUnit(SAC)?.result?.faultCode).toBe(0);
  });

  test.each([
    ["ok", true],
    ["rejected", false],
    ["silent", false],
  ] as const)("with ack mode %s records the reset: %s", async (ackMode, isRecorded) => {
    const { services, simulator, connectDevice, getUnit } = await createTestSite();
    simulator.setAckMode(SAC.id, ackMode);
    await connectDevice();
    const sentAt = Date.now();
    services.commands.sendCommand({ op: "reset" });
    await advanceTime(4000);

    expect(getUnit(SAC)?.lastResetAt).toBe(isRecorded ? sentAt : null);
  });

  test.each([
    [true, null],
    [false, "unreadSinceReset"],
  ])(
    "after a reset with isConnectionAllowed %p leaves the failure %p",
    async (isAllowed, expectedFailure) => {
      const { services, simulator, connectDevice, getUnit } = await createTestSite();
      await connectDevice();
      simulator.setConnectionAllowed(SAC.id, isAllowed);
      services.commands.sendCommand({ op: "reset" });
      await advanceTime(8000);
      services.connection.disconnect();

      expect(getUnit(SAC)?.failure).toBe(expectedFailure);
    },
  );

  test("does not check a unit whose link is not secure", async () => {
    const { services, simulator, connectDevice, getUnit } = await createTestSite();
    simulator.setLinkSecurity(SAC.id, false);
    await connectDevice();
    services.connection.disconnect();

    expect(getUnit(SAC)?.failure).toBe("pairingRequired");
  });

  test("records nothing after its unit is forgotten", async () => {
    const { services, connectDevice, getUnit } = await createTestSite();
    await connectDevice();
    await services.devices.rememberDevice(SAC);
    await services.devices.forgetDevice(SAC.id);
    services.connection.disconnect();

    expect(getUnit(SAC)?.result).toBeNull();
  });

  test("records a reset whose ack is late", async () => {
    const { services, simulator, connectDevice, getUnit } = await createTestSite();
    simulator.setAckDelay(SAC.id, 3500);
    await connectDevice();
    const sentAt = Date.now();
    services.commands.sendCommand({ op: "reset" });
    await advanceTime(4000);

    expect(getUnit(SAC)?.lastResetAt).toBe(sentAt);
  });
});

describe("forgetting", () => {
  test("one unit deletes its result and last reset", async () => {
    const { services, getUnit } = await loadEntry(FORMAT_1_ENTRY);
    await services.devices.rememberDevice(SAC);
    await services.devices.forgetDevice(SAC.id);

    expect(getUnit(SAC)).toMatchObject({ result: null, lastResetAt: null });
  });

  test("all units deletes the check", async () => {
    const { services, simulator } = await loadEntry(FORMAT_1_ENTRY, []);
    await services.devices.forgetAllDevices();
    await advanceTime();

    expect(simulator.storedValues.get(KEY)).toBe('{"version":1,"data":null}');
  });
});

describe("storage", () => {
  test("loads format 1", async () => {
    const { services } = await loadEntry(FORMAT_1_ENTRY);

    expect(services.siteCheck.store.getState().check).toEqual({
      startedAt: 1767225600000,
      units: [
        {
          device: SAC,
          isExcluded: false,
          result: {
            checkedAt: 1767225660000,
            faultCode: 7,
            source: "SOLAR",
            isPowerOn: null,
            readings: { vin: 229.4, vout: 228.9, tempC: 41.2, batteryPct: 87 },
          },
          failure: null,
          lastResetAt: 1767225630000,
        },
        { device: AESB, isExcluded: true, result: null, failure: "skipped", lastResetAt: null },
      ],
    });
  });

  test("saves format 1", async () => {
    const { services, simulator } = await loadEntry(FORMAT_1_ENTRY);
    simulator.storedValues.clear();
    services.siteCheck.updateUnit(SAC.id, {});
    await advanceTime();

    expect(JSON.parse(simulator.storedValues.get(KEY) ?? "")).toEqual(JSON.parse(FORMAT_1_ENTRY));
  });

  test("keeps a damaged unit record and the records beside it", async () => {
    const entry = FORMAT_1_ENTRY.replace('"isExcluded":true', '"isExcluded":"yes"');
    const { simulator, getUnits } = await loadEntry(entry, [SAPS]);

    expect(getUnits().map(({ device }) => device)).toEqual([SAC, SAPS]);
    expect(simulator.storedValues.get(KEY)).toContain('"isExcluded":"yes"');
  });

  test.each(["{", '{"version":2,"data":{}}'])(
    "never overwrites %s, and keeps the check in memory",
    async (entry) => {
      const { services, simulator, getUnits } = await loadEntry(entry);

      expect(getUnits()).toHaveLength(1);
      expect(services.siteCheck.store.getState().hasSaveFailed).toBe(true);
      expect(simulator.storedValues.get(KEY)).toBe(entry);
    },
  );

  test("skips a unit whose time is outside the range of Date", async () => {
    const { getUnits } = await loadEntry(FORMAT_1_ENTRY.replace("1767225660000", "1e20"), []);

    expect(getUnits().map(({ device }) => device)).toEqual([AESB]);
  });

  test("loads the check on entry after its read failed at launch", async () => {
    let isFailing = true;
    const { services } = await createTestServices({
      storedValues: new Map([[KEY, FORMAT_1_ENTRY]]),
      overrideAdapters: ({ storage }) => ({
        storage: {
          ...storage,
          readItems: (keys) =>
            isFailing ? Promise.reject(new Error("read failed")) : storage.readItems(keys),
        },
      }),
    });
    isFailing = false;
    services.siteCheck.collectFoundUnits();
    await advanceTime();

    expect(services.siteCheck.store.getState().check?.startedAt).toBe(1767225600000);
  });

  test("saves again after a new check replaces a damaged entry", async () => {
    const { services, simulator } = await loadEntry("{");
    await services.siteCheck.clearCheck();
    await advanceTime(1000);

    expect(services.siteCheck.store.getState().hasSaveFailed).toBe(false);
    expect(simulator.storedValues.get(KEY)).toContain(SAC.id);
  });

  test("includes a change whose save failed in the next save", async () => {
    const { services, simulator, relaunchApp } = await createTestSite({ devices: [SAC, AESB] });
    simulator.setStorageFailure("write");
    services.siteCheck.updateUnit(SAC.id, { isExcluded: true });
    await advanceTime();
    simulator.setStorageFailure("none");
    services.siteCheck.updateUnit(AESB.id, { isExcluded: true });
    await advanceTime();

    const { check } = (await relaunchApp()).services.siteCheck.store.getState();
    expect(check?.units.map(({ isExcluded }) => isExcluded)).toEqual([true, true]);
  });
});
