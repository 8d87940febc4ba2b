import { advanceTime, createTestHarness, DEVICE_ID, SAMPLE_FRAME } from "./testHarness";

const getVoltageBytes = (frames) => frames.at(-1).slice(1, 5);
const getFlags = (frames) => frames.at(-1)[9];
const getAck = (frames) => frames.at(-1).slice(11, 13);

describe("status frames", () => {
  test("a SAC sends the sample frame on subscribe and then once a second", async () => {
    const { frames } = await createTestHarness().monitorUnit();
    await advanceTime(2999);
    expect(frames).toEqual([SAMPLE_FRAME, SAMPLE_FRAME, SAMPLE_FRAME]);
  });

  test.each([
    ["AESB", 0x02, [1, 0xe1, 8, 0xfd, 8, 0x80, 1, 72, 0, 1, 0, 0, 0, 7]],
    ["SAPS", 0x03, [1, 0x0c, 9, 0xff, 0xff, 0xff, 0x7f, 0xff, 0, 1, 0, 0, 0, 7]],
  ])("%s reports its readings and all capabilities", async (_family, typeByte, expectedFrame) => {
    const { frames } = await createTestHarness({ typeByte }).monitorUnit();
    expect(frames).toEqual([expectedFrame]);
  });

  test("with streaming off, frames follow only the subscription and commands", async () => {
    const { simulator, monitorUnit } = createTestHarness();
    simulator.setFrameStreaming(DEVICE_ID, false);
    const { frames, writeCommand } = await monitorUnit();
    await writeCommand([7, 0x14, 1]);
    await advanceTime(5000);
    expect(frames).toHaveLength(2);
  });

  test("a negative temperature is sent in two's complement", async () => {
    const { simulator, monitorUnit } = createTestHarness();
    simulator.setReadings(DEVICE_ID, { tempC: -5.5 });
    const { frames } = await monitorUnit();
    expect(frames[0].slice(5, 7)).toEqual([0xc9, 0xff]);
  });

  test("drift varies the input voltage within 1.2 V of its base value", async () => {
    const { simulator, monitorUnit } = createTestHarness();
    simulator.setDrift(DEVICE_ID, true);
    const { frames } = await monitorUnit();
    await advanceTime(60_000);
    const deviations = frames.map((frame) => Math.abs(frame[1] + frame[2] * 256 - 2294));
    expect(Math.max(...deviations)).toBeGreaterThan(0);
    expect(Math.max(...deviations)).toBeLessThanOrEqual(12);
  });
});

describe("commands", () => {
  test("a source change is acked and moves the voltages", async () => {
    const { frames, writeCommand } = await createTestHarness().monitorUnit();
    await writeCommand([7, 0x10, 0]);
    expect(frames.at(-1)).toEqual([1, 0x16, 9, 0x0e, 9, 0x9c, 1, 0x57, 0, 5, 0, 7, 0, 0]);
  });

  test.each([
    ["rejected", 1],
    ["busy", 2],
  ])("ack mode %s sends ackResult %i and executes nothing", async (mode, ackResult) => {
    const { simulator, monitorUnit } = createTestHarness();
    simulator.setAckMode(DEVICE_ID, mode);
    const { frames, writeCommand } = await monitorUnit();
    await writeCommand([7, 0x14, 1]);
    expect(frames.at(-1)).toEqual([...SAMPLE_FRAME.slice(0, 11), 7, ackResult, 0]);
  });

  test("ack mode silent ignores the command while periodic frames continue", async () => {
    const { simulator, monitorUnit } = createTestHarness();
    simulator.setAckMode(DEVICE_ID, "silent");
    const { frames, writeCommand } = await monitorUnit();
    await writeCommand([7, 0x14, 1]);
    await advanceTime(1000);
    expect(frames).toEqual([SAMPLE_FRAME, SAMPLE_FRAME]);
  });

  test("an ack delay postpones the ack", async () => {
    const { simulator, monitorUnit } = createTestHarness();
    simulator.setAckDelay(DEVICE_ID, 1500);
    const { frames, writeCommand } = await monitorUnit();
    await writeCommand([7, 0x14, 1]);
    await advanceTime(1499);
    expect(getAck(frames)).toEqual([0, 0]);
    await advanceTime(1);
    expect(getAck(frames)).toEqual([7, 0]);
  });

  test.each([
    ["an unknown op", 0x01, [7, 0x42, 0]],
    ["source 4", 0x01, [7, 0x10, 4]],
    ["switch value 2", 0x01, [7, 0x13, 2]],
    ["Generator while it is stopped", 0x01, [7, 0x10, 2]],
    ["shutdown without 0xA5", 0x01, [7, 0xf1, 0]],
    ["the pump op on a SAC", 0x01, [7, 0x15, 0]],
    ["a source change on an AESB", 0x02, [7, 0x10, 0]],
    ["the inverter op on a SAPS", 0x03, [7, 0x11, 0]],
  ])("rejects %s", async (_description, typeByte, command) => {
    const { frames, writeCommand } = await createTestHarness({ typeByte }).monitorUnit();
    await writeCommand(command);
    expect(getAck(frames)).toEqual([7, 1]);
  });

  test.each([0x11, 0xf0])("an AESB without capabilities rejects op %i", async (op) => {
    const { simulator, monitorUnit } = createTestHarness({ typeByte: 0x02 });
    simulator.setCapabilities(DEVICE_ID, []);
    const { frames, writeCommand } = await monitorUnit();
    await writeCommand([7, op, 0]);
    expect(getAck(frames)).toEqual([7, 1]);
  });

  test.each([
    ["AESB", 0x02, 0x11],
    ["SAPS", 0x03, 0x15],
  ])("the power op of %s clears flag bit 0", async (_family, typeByte, op) => {
    const { frames, writeCommand } = await createTestHarness({ typeByte }).monitorUnit();
    await writeCommand([7, op, 0]);
    expect(getFlags(frames)).toBe(0);
  });

  test("stopping the inverter while on Solar zeroes the voltages", async () => {
    const { frames, writeCommand } = await createTestHarness().monitorUnit();
    await writeCommand([7, 0x11, 0]);
    expect(getVoltageBytes(frames)).toEqual([0, 0, 0, 0]);
  });
});

describe("generator", () => {
  test("a start is acked at once and the flag follows after 4 s", async () => {
    const { simulator, monitorUnit } = createTestHarness();
    const { frames, writeCommand } = await monitorUnit();
    await writeCommand([7, 0x12, 1]);
    await advanceTime(3999);
    expect([getAck(frames), getFlags(frames)]).toEqual([[7, 0], 0x05]);
    await advanceTime(1);
    simulator.sendStatusFrame(DEVICE_ID);
    expect(getFlags(frames)).toBe(0x07);
  });

  test("it is accepted as the source only once it runs", async () => {
    const { frames, writeCommand } = await createTestHarness().monitorUnit();
    await writeCommand([7, 0x12, 1]);
    await writeCommand([8, 0x10, 2]);
    expect(getAck(frames)).toEqual([8, 1]);
    await advanceTime(4000);
    await writeCommand([9, 0x10, 2]);
    expect(getAck(frames)).toEqual([9, 0]);
  });

  test("a stop cancels a start in progress", async () => {
    const { frames, writeCommand } = await createTestHarness().monitorUnit();
    await writeCommand([7, 0x12, 1]);
    await writeCommand([8, 0x12, 0]);
    await advanceTime(6000);
    expect(getFlags(frames)).toBe(0x05);
  });
});

describe("reset and shutdown", () => {
  test.each([
    ["reset", [7, 0xf0, 0]],
    ["shutdown", [7, 0xf1, 0xa5]],
  ])("%s is acked and then drops the link", async (_op, command) => {
    const { monitorUnit, onLinkLoss } = createTestHarness();
    const { frames, writeCommand } = await monitorUnit();
    await writeCommand(command);
    expect(getAck(frames)).toEqual([7, 0]);
    expect(onLinkLoss).toHaveBeenCalledTimes(1);
  });

  test("a unit advertises again 3 s after a reset", async () => {
    const { monitorUnit, startScan } = createTestHarness();
    await (await monitorUnit()).writeCommand([7, 0xf0, 0]);
    const { onAdvertisement } = await startScan();
    await advanceTime(2999);
    expect(onAdvertisement).not.toHaveBeenCalled();
    await advanceTime(201);
    expect(onAdvertisement).toHaveBeenCalled();
  });

  test("a reset clears lastAckSeq and the fault", async () => {
    const { simulator, monitorUnit } = createTestHarness();
    simulator.setFaultCode(DEVICE_ID, 12);
    await (await monitorUnit()).writeCommand([7, 0xf0, 0]);
    await advanceTime(3000);
    expect((await monitorUnit()).frames).toEqual([SAMPLE_FRAME]);
  });

  test("an acked shutdown stops advertising even when the app disconnects first", async () => {
    const { monitorUnit, startScan } = createTestHarness({ latencies: { disconnectMs: 60_000 } });
    const { link, writeCommand } = await monitorUnit();
    await writeCommand([7, 0xf1, 0xa5]);
    link.close();
    await advanceTime();
    const { onAdvertisement } = await startScan();
    await advanceTime(10_000);
    expect(onAdvertisement).not.toHaveBeenCalled();
  });
});
