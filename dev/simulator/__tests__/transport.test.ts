import { advanceTime, createTestHarness, DEVICE_ID, SAMPLE_FRAME } from "./testHarness";

const getErrorKind = (promise) =>
  promise.then(
    () => null,
    (error) => error.kind,
  );

beforeEach(() => jest.clearAllTimers());

describe("scan", () => {
  test("a unit advertises at once and then 5 times a second", async () => {
    const { onAdvertisement } = await createTestHarness().startScan();
    expect(onAdvertisement).toHaveBeenCalledTimes(1);
    await advanceTime(1000);
    expect(onAdvertisement).toHaveBeenCalledTimes(6);
  });

  test("a device without the vendor service is not reported", async () => {
    const { simulator, startScan } = createTestHarness();
    const headset = { id: "headset", name: "Headset", manufacturerData: [1, 0], rssi: -40 };
    simulator.addDevice({ ...headset, advertisesService: false });
    const { onAdvertisement } = await startScan();
    expect(onAdvertisement.mock.calls.map(([{ id }]) => id)).toEqual([DEVICE_ID]);
  });

  test("a connected unit does not advertise", async () => {
    const { connectUnit, startScan } = createTestHarness();
    await connectUnit();
    expect((await startScan()).onAdvertisement).not.toHaveBeenCalled();
  });

  test.each([
    ["bluetoothOff", "setAdapterState", "off"],
    ["unauthorized", "setPermissionStatus", "denied"],
    ["locationOff", "setLocationEnabled", false],
    ["scanFailed", "setScanFailure", true],
  ])("a running scan ends with %s after %s(%s)", async (kind, method, value) => {
    const { simulator, startScan } = createTestHarness();
    const { onError } = await startScan();
    simulator[method](value);
    expect(onError.mock.calls.map(([error]) => error.kind)).toEqual([kind]);
    expect(simulator.getActiveScanCount()).toBe(0);
  });
});

describe("connect", () => {
  test.each([
    ["connectFailed", "setConnectionAllowed", false],
    ["pairingLost", "setPairingState", "lost"],
  ])("fails at once with %s after %s(%s)", async (kind, method, value) => {
    const { simulator, connectUnit } = createTestHarness();
    simulator[method](DEVICE_ID, value);
    expect(await getErrorKind(connectUnit())).toBe(kind);
  });

  test("times out after 10 s while another phone holds the unit", async () => {
    const { simulator, connectUnit } = createTestHarness();
    simulator.setHeldByAnotherPhone(DEVICE_ID, true);
    const errorKind = getErrorKind(connectUnit());
    await advanceTime(9999);
    expect(simulator.getPendingConnectCount()).toBe(1);
    await advanceTime(1);
    expect(await errorKind).toBe("timeout");
  });

  test("a pending attempt succeeds when the unit is powered on", async () => {
    const { simulator, connectUnit } = createTestHarness();
    simulator.setPowered(DEVICE_ID, false);
    void connectUnit();
    await advanceTime(2000);
    simulator.setPowered(DEVICE_ID, true);
    await advanceTime(200);
    expect(simulator.isConnected(DEVICE_ID)).toBe(true);
  });

  test("an abort rejects with cancelled and opens no link", async () => {
    const { simulator, connectUnit } = createTestHarness();
    const controller = new AbortController();
    const errorKind = getErrorKind(connectUnit(controller.signal));
    controller.abort();
    expect(await errorKind).toBe("cancelled");
    expect(simulator.getOpenLinkCount()).toBe(0);
  });

  test("turning Bluetooth off drops the link", async () => {
    const { simulator, connectUnit, onLinkLoss } = createTestHarness();
    await connectUnit();
    simulator.setAdapterState("off");
    expect(onLinkLoss).toHaveBeenCalledTimes(1);
  });

  test("close reports no link loss", async () => {
    const { connectUnit, onLinkLoss } = createTestHarness();
    (await connectUnit()).close();
    expect(onLinkLoss).not.toHaveBeenCalled();
  });

  test("no timer or listener is left after the scan and the link end", async () => {
    const { simulator, monitorUnit, startScan } = createTestHarness();
    simulator.setAckDelay(DEVICE_ID, 2000);
    (await startScan()).stopScan();
    const { link, writeCommand } = await monitorUnit();
    await writeCommand([7, 0x13, 0]);
    link.close();
    expect([jest.getTimerCount(), simulator.getListenerCount()]).toEqual([0, 0]);
  });
});

describe("security", () => {
  test("an insecure link fails the protected read while notifications arrive", async () => {
    const { simulator, monitorUnit } = createTestHarness();
    simulator.setLinkSecurity(DEVICE_ID, false);
    const { link, frames } = await monitorUnit();
    expect(await getErrorKind(link.readStatus())).toBe("pairingRequired");
    expect(frames).toEqual([SAMPLE_FRAME]);
  });

  test("a live link that turns insecure reports pairingRequired to the monitor", async () => {
    const { simulator, monitorUnit } = createTestHarness();
    const { onError } = await monitorUnit();
    simulator.setLinkSecurity(DEVICE_ID, false);
    expect(onError.mock.calls.map(([error]) => error.kind)).toEqual(["pairingRequired"]);
  });

  test.each([
    ["nearbyDevices", "ensureBond", "paired", null],
    ["nearbyDevices", "ensureBond", "refused", "pairingRequired"],
    ["bluetooth", "readStatus", "paired", null],
    ["bluetooth", "readStatus", "refused", "pairingRequired"],
  ])("with %s, %s waits until pairing is %s", async (permissionKind, method, state, kind) => {
    const { simulator, connectUnit } = createTestHarness({ permissionKind });
    simulator.setPairingState(DEVICE_ID, "pending");
    const onSettled = jest.fn();
    getErrorKind((await connectUnit())[method]()).then(onSettled);
    await advanceTime(60_000);
    expect(onSettled).not.toHaveBeenCalled();
    simulator.setPairingState(DEVICE_ID, state);
    await advanceTime();
    expect(onSettled).toHaveBeenCalledWith(kind);
  });
});

describe("write", () => {
  test("a frame is recorded in the caller's turn", async () => {
    const { simulator, monitorUnit } = createTestHarness();
    void (await monitorUnit()).writeCommand([7, 0x13, 0]);
    expect(simulator.getWrittenFrames(DEVICE_ID)).toEqual([[7, 0x13, 0]]);
  });

  test("a stalled write stays pending until it is aborted", async () => {
    const { simulator, monitorUnit } = createTestHarness();
    simulator.setWriteMode(DEVICE_ID, "stalled");
    const controller = new AbortController();
    const outcome = await (await monitorUnit()).writeCommand([7, 0x13, 0], controller.signal);
    await advanceTime(60_000);
    expect(outcome.state).toBe("pending");
    controller.abort();
    await advanceTime();
    expect(outcome.state).toBe("cancelled");
  });

  test("write mode dropLink ends the link without an ack", async () => {
    const { simulator, monitorUnit } = createTestHarness();
    simulator.setWriteMode(DEVICE_ID, "dropLink");
    const { frames, writeCommand } = await monitorUnit();
    expect((await writeCommand([7, 0x13, 0])).state).toBe("linkLost");
    expect(frames).toEqual([SAMPLE_FRAME]);
  });

  test("with a write latency, the ack arrives before the write resolves", async () => {
    const { monitorUnit } = createTestHarness({ latencies: { writeMs: 100 } });
    const { frames, writeCommand } = await monitorUnit();
    const outcome = await writeCommand([7, 0x13, 0]);
    expect([frames.at(-1)[11], outcome.state]).toEqual([7, "pending"]);
  });
});
