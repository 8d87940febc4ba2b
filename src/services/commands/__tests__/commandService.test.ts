import { BleError } from "@/domain/ports/bleTransport";
import {
  AESB,
  advanceTime,
  createConnectedServices,
  createTestServices,
  SAC,
  SAPS,
} from "../../../../test/createTestServices";
import { overrideLink } from "../../../../test/linkHelpers";
import { createStatusFrame } from "../../../../test/sampleFrame";

const FAN_OFF = { op: "fan", value: false };
const ALARM_ON = { op: "alarm", value: true };

async function createCommandHarness({ ackMode = "ok", ...options } = {}) {
  const harness = await createConnectedServices(options);
  const { services, simulator, shownToasts } = harness;
  const { id } = services.connection.store.getState().device;
  simulator.setAckMode(id, ackMode);
  return {
    ...harness,
    async sendCommand(command, elapsedMs = 0) {
      services.commands.sendCommand(command);
      await advanceTime(elapsedMs);
    },
    getOutcomes: () => shownToasts.map((toast) => toast.outcome ?? toast.kind),
    getWrittenFrames: () => simulator.getWrittenFrames(id),
  };
}

describe("writing", () => {
  test("writes in the event-loop turn of the tap", async () => {
    const { services, getWrittenFrames } = await createCommandHarness();
    services.controls.requestCommand({ op: "source", value: "GRID" });
    expect(getWrittenFrames()).toEqual([[128, 0x10, 0]]);
  });

  test.each([
    [AESB, [128, 0x11, 0]],
    [SAPS, [128, 0x15, 0]],
  ])("switches the power of $type off", async (device, expectedFrame) => {
    const { sendCommand, getWrittenFrames } = await createCommandHarness({ devices: [device] });
    await sendCommand({ op: "power", value: false });
    expect(getWrittenFrames()).toEqual([expectedFrame]);
  });

  test("writes no command that the unit does not report support for", async () => {
    const { simulator, sendCommand, getWrittenFrames } = await createCommandHarness({
      devices: [SAPS],
    });
    simulator.setCapabilities(SAPS.id, ["reset"]);
    await advanceTime(1000);
    await sendCommand({ op: "power", value: false });
    expect(getWrittenFrames()).toEqual([]);
  });

  test("neither queues a second command nor resends the first", async () => {
    const { sendCommand, getWrittenFrames } = await createCommandHarness({ ackMode: "silent" });
    await sendCommand(FAN_OFF);
    await sendCommand(ALARM_ON, 60_000);
    expect(getWrittenFrames()).toEqual([[128, 0x13, 0]]);
  });

  test("does not queue a command for the next link", async () => {
    const { simulator, sendCommand, getWrittenFrames } = await createCommandHarness();
    simulator.simulateLinkLoss(SAC.id);
    await sendCommand(FAN_OFF, 10_000);
    expect(getWrittenFrames()).toEqual([]);
  });

  test("writes nothing before the first valid frame of a new link", async () => {
    const { simulator, sendCommand, getWrittenFrames } = await createCommandHarness();
    simulator.setReadings(SAC.id, { batteryPct: 101 });
    simulator.simulateLinkLoss(SAC.id);
    await advanceTime(2000);
    await sendCommand(FAN_OFF);
    expect([simulator.isConnected(SAC.id), getWrittenFrames()]).toEqual([true, []]);
  });

  test("writes nothing on a read-only connection", async () => {
    const { services, sendCommand, getWrittenFrames } = await createCommandHarness();
    services.connection.connect(SAC, "readOnly");
    await advanceTime();
    await sendCommand(FAN_OFF);
    expect(getWrittenFrames()).toEqual([]);
  });

  test("blocks the Generator source with a hint while the generator is stopped", async () => {
    const { sendCommand, getWrittenFrames, getOutcomes } = await createCommandHarness();
    await sendCommand({ op: "source", value: "GEN" });
    expect([getWrittenFrames(), getOutcomes()]).toEqual([[], ["generatorStopped"]]);
  });

  test("allows the Generator source once a frame shows the generator running", async () => {
    const { sendCommand, getWrittenFrames } = await createCommandHarness();
    await sendCommand({ op: "generator", value: true }, 5000);
    await sendCommand({ op: "source", value: "GEN" });
    expect(getWrittenFrames().at(-1)).toEqual([129, 0x10, 2]);
  });
});

describe("seq", () => {
  test("starts 128 ahead of the first lastAckSeq and wraps past 0", async () => {
    const { services, simulator, connectDevice } = await createTestServices();
    simulator.setLastAckSeq(SAC.id, 127);
    await connectDevice();
    for (const command of [FAN_OFF, ALARM_ON]) {
      services.commands.sendCommand(command);
      await advanceTime();
    }
    expect(simulator.getWrittenFrames(SAC.id).map(([seq]) => seq)).toEqual([255, 1]);
  });

  test.each([
    [0, 129],
    [129, 130],
  ])("after a reconnect with lastAckSeq %i continues at %i", async (lastAckSeq, expectedSeq) => {
    const { simulator, sendCommand, getWrittenFrames } = await createCommandHarness();
    await sendCommand(FAN_OFF);
    simulator.simulateLinkLoss(SAC.id);
    simulator.setLastAckSeq(SAC.id, lastAckSeq);
    await advanceTime(1000);
    await sendCommand(ALARM_ON);
    expect(getWrittenFrames().at(-1)).toEqual([expectedSeq, 0x14, 1]);
  });
});

describe("outcome", () => {
  test.each([
    ["ok", FAN_OFF, { state: "acked", isApplied: true }],
    ["ok", { op: "generator", value: true }, { state: "acked", isApplied: false }],
    ["rejected", FAN_OFF, { state: "rejected", isBusy: false }],
    ["busy", FAN_OFF, { state: "rejected", isBusy: true }],
  ])("of ack mode %s for %j is %j", async (ackMode, command, expectedOutcome) => {
    const { sendCommand, getOutcomes } = await createCommandHarness({ ackMode });
    await sendCommand(command, 10_000);
    expect(getOutcomes()).toEqual([expectedOutcome]);
  });

  test.each([
    [2999, []],
    [3000, [{ state: "timeout" }]],
  ])("after %i ms of frames that repeat an old ack is %j", async (elapsedMs, expectedOutcomes) => {
    const { sendCommand, getOutcomes } = await createCommandHarness({ ackMode: "silent" });
    await sendCommand(FAN_OFF, elapsedMs);
    expect(getOutcomes()).toEqual(expectedOutcomes);
  });

  test("is not taken from an invalid frame", async () => {
    const { simulator, sendCommand, getOutcomes } = await createCommandHarness({
      ackMode: "silent",
    });
    await sendCommand(FAN_OFF);
    simulator.sendFrame(SAC.id, [...createStatusFrame(128), 0]);
    expect(getOutcomes()).toEqual([]);
  });

  test("is acked before the write resolves", async () => {
    const { sendCommand, getOutcomes } = await createCommandHarness({
      latencies: { writeMs: 500 },
    });
    await sendCommand(FAN_OFF);
    expect(getOutcomes()).toEqual([{ state: "acked", isApplied: true }]);
  });

  test("is left to the ack after a write error that is no security error", async () => {
    const { simulator, sendCommand, getOutcomes } = await createCommandHarness(
      overrideLink({ writeCommand: () => Promise.reject(new BleError("operationFailed")) }),
    );
    await sendCommand(FAN_OFF, 100);
    simulator.sendFrame(SAC.id, createStatusFrame(128));
    expect(getOutcomes()).toMatchObject([{ state: "acked" }]);
  });

  test("is insecure after a write's security error", async () => {
    const { sendCommand, getOutcomes } = await createCommandHarness(
      overrideLink({ writeCommand: () => Promise.reject(new BleError("pairingRequired")) }),
    );
    await sendCommand(FAN_OFF, 5000);
    expect(getOutcomes()).toEqual([{ state: "insecure" }]);
  });

  test("stays a timeout after a late ack, while the status follows the frame", async () => {
    const { services, simulator, sendCommand, getOutcomes } = await createCommandHarness();
    simulator.setAckDelay(SAC.id, 3500);
    await sendCommand(FAN_OFF, 3500);
    expect(getOutcomes()).toEqual([{ state: "timeout" }]);
    expect(services.status.store.getState().status.fanOn).toBe(false);
  });

  test("of the next command is not taken from a late ack", async () => {
    const { simulator, sendCommand, getOutcomes } = await createCommandHarness({
      ackMode: "silent",
    });
    await sendCommand(FAN_OFF, 3000);
    await sendCommand(ALARM_ON);
    simulator.sendFrame(SAC.id, createStatusFrame(128));
    expect(getOutcomes()).toEqual([{ state: "timeout" }]);
  });

  test.each([
    [299, []],
    [300, [{ state: "unknown" }]],
  ])("%i ms after a link loss is %j", async (elapsedMs, expectedOutcomes) => {
    const { simulator, sendCommand, getOutcomes } = await createCommandHarness();
    simulator.setWriteMode(SAC.id, "dropLink");
    await sendCommand(FAN_OFF, elapsedMs);
    expect(getOutcomes()).toEqual(expectedOutcomes);
  });

  test("is unknown when the user leaves first", async () => {
    const { services, sendCommand, getOutcomes } = await createCommandHarness({
      ackMode: "silent",
    });
    await sendCommand(FAN_OFF);
    services.connection.disconnect();
    expect(getOutcomes()).toEqual([{ state: "unknown" }]);
  });

  test("is acked for every command at 50 frames a second", async () => {
    const { simulator, sendCommand, getOutcomes } = await createCommandHarness();
    simulator.setAckDelay(SAC.id, 50);
    setInterval(() => simulator.sendStatusFrame(SAC.id), 20);
    // 300 commands also take the seq through a whole cycle.
    for (let index = 0; index < 300; index += 1) {
      await sendCommand({ op: "alarm", value: index % 2 === 0 }, 50);
    }
    expect(getOutcomes()).toEqual(Array(300).fill({ state: "acked", isApplied: true }));
  });
});

test.each([
  ["drops", "stalled", false],
  ["keeps", "normal", true],
])("%s the link at the timeout of a %s write", async (_, writeMode, isConnected) => {
  const { simulator, sendCommand } = await createCommandHarness({ ackMode: "silent" });
  simulator.setWriteMode(SAC.id, writeMode);
  await sendCommand(FAN_OFF, 3000);
  expect(simulator.isConnected(SAC.id)).toBe(isConnected);
});
