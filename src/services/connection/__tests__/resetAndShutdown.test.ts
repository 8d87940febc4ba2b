import { advanceTime, createConnectedServices, SAC } from "../../../../test/createTestServices";
import { overrideLink } from "../../../../test/linkHelpers";
import { createStatusFrame } from "../../../../test/sampleFrame";

async function createSystemOpHarness(options = {}) {
  const harness = await createConnectedServices(options);
  const { services, simulator, shownToasts } = harness;
  return {
    ...harness,
    async sendOp(op, elapsedMs = 0) {
      services.commands.sendCommand({ op });
      await advanceTime(elapsedMs);
    },
    getState: () => services.connection.store.getState().state,
    getRetryCount: () => simulator.getConnectAttemptCount(SAC.id) - 1,
    getToastNames: () => shownToasts.map((toast) => toast.outcome?.state ?? toast.kind),
  };
}

/** Returns a harness whose `sendAck` also works after a link loss, as on a phone. */
async function createLateFrameHarness() {
  const monitorStatus = jest.fn();
  const harness = await createSystemOpHarness(overrideLink({ monitorStatus }));
  const sendAck = (seq) => monitorStatus.mock.calls[0][0](Uint8Array.from(createStatusFrame(seq)));
  sendAck(0);
  harness.simulator.setAckMode(SAC.id, "silent");
  return { ...harness, sendAck };
}

describe("shutdown", () => {
  test("ends the connection for good after the ack and the disconnect", async () => {
    const { sendOp, getState, getRetryCount, getToastNames } = await createSystemOpHarness();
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
      const { simulator, sendOp, getToastNames } = await createSystemOpHarness({
        latencies: { disconnectMs: 60_000 },
      });
      await sendOp("shutdown", elapsedMs);
      expect([simulator.isConnected(SAC.id), getToastNames()]).toEqual([isConnected, names]);
    },
  );

  test("is unconfirmed when Bluetooth goes off before the unit disconnects", async () => {
    const { services, sendOp, getToastNames } = await createSystemOpHarness({
      latencies: { disconnectMs: 60_000 },
    });
    await sendOp("shutdown", 500);
    services.access.store.setState({ status: "bluetoothOff" });
    expect(getToastNames()).toEqual(["acked", "shutdownUnconfirmed"]);
  });

  test("blocks commands between the ack and the disconnect", async () => {
    const { services, sendOp } = await createSystemOpHarness({ latencies: { disconnectMs: 1000 } });
    await sendOp("shutdown");
    expect(services.commands.canSendCommand({ op: "fan", value: false })).toBe(false);
  });

  test("that was refused leaves a later link loss unexpected", async () => {
    const { simulator, sendOp, getState } = await createSystemOpHarness();
    simulator.setAckMode(SAC.id, "rejected");
    await sendOp("shutdown");
    simulator.simulateLinkLoss(SAC.id);
    expect(getState()).toBe("reconnecting");
  });

  test("acked after its timeout still ends the connection", async () => {
    const { simulator, sendOp, getState, getToastNames } = await createSystemOpHarness();
    simulator.setAckDelay(SAC.id, 4000);
    await sendOp("shutdown", 4000);
    expect([getState(), getToastNames()]).toEqual(["idle", ["timeout", "deviceShutDown"]]);
  });

  test.each([
    [299, "idle", ["acked", "deviceShutDown"]],
    [300, "reconnecting", ["unknown"]],
  ])("acked %i ms after the disconnect is %s with toasts %j", async (delayMs, state, names) => {
    const { simulator, sendOp, sendAck, getState, getToastNames } = await createLateFrameHarness();
    await sendOp("shutdown");
    simulator.simulateLinkLoss(SAC.id);
    await advanceTime(delayMs);
    sendAck(128);
    expect([getState(), getToastNames()]).toEqual([state, names]);
  });

  test("is not undone by the ack of a later reset", async () => {
    const { simulator, sendOp, sendAck, getState } = await createLateFrameHarness();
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
    const { sendOp, getState } = await createSystemOpHarness({ latencies: { disconnectMs: 2000 } });
    await sendOp("reset", elapsedMs);
    expect(getState()).toBe(expectedState);
  });

  test("makes one attempt only", async () => {
    const { simulator, sendOp, getState, getRetryCount } = await createSystemOpHarness();
    simulator.setConnectionAllowed(SAC.id, false);
    await sendOp("reset", 60_000);
    expect([getState(), getRetryCount()]).toEqual(["disconnected", 1]);
  });

  test("keeps its delay across a return to the foreground", async () => {
    const { simulator, sendOp, getRetryCount } = await createSystemOpHarness();
    await sendOp("reset");
    simulator.setForeground(false);
    simulator.setForeground(true);
    await advanceTime(4999);
    expect(getRetryCount()).toBe(0);
  });

  test("acked after its timeout still delays the attempt", async () => {
    const { simulator, sendOp, getRetryCount } = await createSystemOpHarness();
    simulator.setAckDelay(SAC.id, 4000);
    await sendOp("reset", 8999);
    expect(getRetryCount()).toBe(0);
  });
});
