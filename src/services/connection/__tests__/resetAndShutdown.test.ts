import { advanceTime, createConnectedServices, SAC } from "../../../../test/createTestServices";
import { createStatusFrame, overrideLink } from "../../../../test/linkHelpers";

async function createSystemOpBench(options = {}) {
  const bench = await createConnectedServices(options);
  const { services, simulator, shownToasts } = bench;
  return {
    ...bench,
    async sendOp(op, elapsedMs = 0) {
      services.commands.sendCommand({ op });
      await advanceTime(elapsedMs);
    },
    getState: () => services.connection.store.getState().state,
    getRetryCount: () => simulator.getConnectAttemptCount(SAC.id) - 1,
    getToastNames: () => shownToasts.map((toast) => toast.outcome?.state ?? toast.kind),
  };
}

/** Returns a bench whose `sendAck` also works after a link loss, as on a phone. */
async function createLateFrameBench() {
  const monitorStatus = jest.fn();
  const bench = await createSystemOpBench(overrideLink({ monitorStatus }));
  const sendAck = (seq) => monitorStatus.mock.calls[0][0](Uint8Array.from(createStatusFrame(seq)));
  sendAck(0);
  bench.simulator.setAckMode(SAC.id, "silent");
  return { ...bench, sendAck };
}

describe("shutdown", () => {
  test("ends the connection for good after the ack and the disconnect", async () => {
    const { sendOp, getState, getRetryCount, getToastNames } = await createSystemOpBench();
    await sendOp("shutdown", 60_000);
    expect([getState(), getRetryCount(), getToastNames()]).toEqual([
      "idle",
      0,
      ["acked", "deviceShutDown"],
    ]);
  });

  test.each([
    [4999, true, ["acked"]],
    [5000, false, ["acked", "shutdownUnconfirmed"]],
  ])(
    "on a link that stays up, is after %i ms connected: %p",
    async (elapsedMs, isConnected, names) => {
      const { simulator, sendOp, getToastNames } = await createSystemOpBench({
        latencies: { disconnectMs: 60_000 },
      });
      await sendOp("shutdown", elapsedMs);
      expect([simulator.isConnected(SAC.id), getToastNames()]).toEqual([isConnected, names]);
    },
  );

  test("is unconfirmed when Bluetooth goes off before the unit disconnects", async () => {
    const { services, sendOp, getToastNames } = await createSystemOpBench({
      latencies: { disconnectMs: 60_000 },
    });
    await sendOp("shutdown", 500);
    services.access.store.setState({ status: "bluetoothOff" });
    expect(getToastNames()).toEqual(["acked", "shutdownUnconfirmed"]);
  });

  test("blocks commands between the ack and the disconnect", async () => {
    const { services, sendOp } = await createSystemOpBench({ latencies: { disconnectMs: 1000 } });
    await sendOp("shutdown");
    expect(services.commands.canSendCommand({ op: "fan", value: false })).toBe(false);
  });

  test("that was refused leaves a later link loss unexpected", async () => {
    const { simulator, sendOp, getState } = await createSystemOpBench();
    simulator.setAckMode(SAC.id, "rejected");
    await sendOp("shutdown");
    simulator.simulateLinkLoss(SAC.id);
    expect(getState()).toBe("reconnecting");
  });

  test("acked after its timeout still ends the connection", async () => {
    const { simulator, sendOp, getState, getToastNames } = await createSystemOpBench();
    simulator.setAckDelay(SAC.id, 4000);
    await sendOp("shutdown", 4000);
    expect([getState(), getToastNames()]).toEqual(["idle", ["timeout", "deviceShutDown"]]);
  });

  test.each([
    [299, "idle", ["acked", "deviceShutDown"]],
    [300, "reconnecting", ["unknown"]],
  ])("acked %i ms after the disconnect is %s with toasts %j", async (delayMs, state, names) => {
    const { simulator, sendOp, sendAck, getState, getToastNames } = await createLateFrameBench();
    await sendOp("shutdown");
    simulator.simulateLinkLoss(SAC.id);
    await advanceTime(delayMs);
    sendAck(128);
    expect([getState(), getToastNames()]).toEqual([state, names]);
  });

  test("is not undone by the ack of a later reset", async () => {
    const { simulator, sendOp, sendAck, getState } = await createLateFrameBench();
    await sendOp("shutdown", 3000);
    await sendOp("reset");
    simulator.simulateLinkLoss(SAC.id);
    sendAck(128);
    sendAck(129);
    expect(getState()).toBe("idle");
  });
});

describe("reset", () => {
  test.each([
    [6999, "reconnecting"],
    [7000, "ready"],
  ])("with a disconnect at 2 s is after %i ms %s", async (elapsedMs, expectedState) => {
    const { sendOp, getState } = await createSystemOpBench({ latencies: { disconnectMs: 2000 } });
    await sendOp("reset", elapsedMs);
    expect(getState()).toBe(expectedState);
  });

  test("makes one attempt only", async () => {
    const { simulator, sendOp, getState, getRetryCount } = await createSystemOpBench();
    simulator.setConnectionAllowed(SAC.id, false);
    await sendOp("reset", 60_000);
    expect([getState(), getRetryCount()]).toEqual(["disconnected", 1]);
  });

  test("keeps its delay across a return to the foreground", async () => {
    const { simulator, sendOp, getRetryCount } = await createSystemOpBench();
    await sendOp("reset");
    simulator.setForeground(false);
    simulator.setForeground(true);
    await advanceTime(4999);
    expect(getRetryCount()).toBe(0);
  });

  test("acked after its timeout still delays the attempt", async () => {
    const { simulator, sendOp, getRetryCount } = await createSystemOpBench();
    simulator.setAckDelay(SAC.id, 4000);
    await sendOp("reset", 8999);
    expect(getRetryCount()).toBe(0);
  });
});
