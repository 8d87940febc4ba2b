import { advanceTime, createConnectedServices, SAC } from "../../../../test/createTestServices";

/** Connects, then loses the link to a unit that refuses every attempt. */
async function createLostLinkHarness() {
  const harness = await createConnectedServices();
  harness.simulator.setConnectionAllowed(SAC.id, false);
  harness.simulator.simulateLinkLoss(SAC.id);
  return harness;
}

const getConnection = (services) => services.connection.store.getState();
const getRetryCount = (simulator) => simulator.getConnectAttemptCount(SAC.id) - 1;

describe("backoff", () => {
  test.each([
    [999, 0, "reconnecting"],
    [1000, 1, "reconnecting"],
    [2999, 1, "reconnecting"],
    [3000, 2, "reconnecting"],
    [6999, 2, "reconnecting"],
    [7000, 3, "disconnected"],
    [60_000, 3, "disconnected"],
  ])("%i ms after a loss has retried %i times and is %s", async (elapsedMs, retryCount, state) => {
    const { services, simulator } = await createLostLinkHarness();
    await advanceTime(elapsedMs);
    expect([getRetryCount(simulator), getConnection(services).state]).toEqual([retryCount, state]);
  });

  test("ends after three links that deliver no valid frame", async () => {
    const { services, simulator } = await createConnectedServices();
    simulator.setReadings(SAC.id, { batteryPct: 101 });
    await advanceTime(90_000);
    expect([getRetryCount(simulator), getConnection(services).state]).toEqual([3, "disconnected"]);
  });

  test("connects at once on Reconnect", async () => {
    const { services, simulator } = await createLostLinkHarness();
    await advanceTime(7000);
    simulator.setConnectionAllowed(SAC.id, true);
    services.connection.reconnect();
    await advanceTime();
    expect(getConnection(services)).toMatchObject({ state: "ready", attempts: 0, error: null });
  });

  test("stops when the user leaves", async () => {
    const { services, simulator } = await createLostLinkHarness();
    services.connection.disconnect();
    await advanceTime(10_000);
    expect(getRetryCount(simulator)).toBe(0);
  });
});

test.each([
  [14_999, "ready"],
  [15_000, "reconnecting"],
])("after %i ms without a frame is %s", async (elapsedMs, expectedState) => {
  const { services, simulator } = await createConnectedServices();
  simulator.setFrameStreaming(SAC.id, false);
  await advanceTime(elapsedMs);
  expect(getConnection(services).state).toBe(expectedState);
});

describe("background", () => {
  test("keeps a silent link", async () => {
    const { simulator } = await createConnectedServices();
    simulator.setFrameStreaming(SAC.id, false);
    simulator.setForeground(false);
    await advanceTime(60_000);
    simulator.setForeground(true);
    await advanceTime(1000);
    expect([simulator.isConnected(SAC.id), getRetryCount(simulator)]).toEqual([true, 0]);
  });

  test("makes no attempt", async () => {
    const { simulator } = await createLostLinkHarness();
    simulator.setForeground(false);
    await advanceTime(60_000);
    expect(getRetryCount(simulator)).toBe(0);
  });

  test.each([
    ["during the backoff", 0],
    ["after the last attempt", 7000],
  ])("entered %s reconnects at once on return", async (_, elapsedMs) => {
    const { services, simulator } = await createLostLinkHarness();
    await advanceTime(elapsedMs);
    simulator.setForeground(false);
    simulator.setConnectionAllowed(SAC.id, true);
    simulator.setForeground(true);
    await advanceTime();
    expect(getConnection(services).state).toBe("ready");
  });
});

describe("Bluetooth off", () => {
  test("ends the connection without retries", async () => {
    const { services, simulator } = await createConnectedServices();
    simulator.setAdapterState("off");
    await advanceTime(60_000);
    expect(getConnection(services)).toMatchObject({ state: "disconnected", error: "bluetoothOff" });
    expect(getRetryCount(simulator)).toBe(0);
  });

  test("fails a first attempt", async () => {
    const { services, simulator } = await createConnectedServices({
      latencies: { connectMs: 500 },
    });
    simulator.setAdapterState("off");
    expect(getConnection(services)).toMatchObject({ state: "failed", error: "bluetoothOff" });
  });

  test("reconnects when Bluetooth returns", async () => {
    const { services, simulator } = await createConnectedServices();
    simulator.setAdapterState("off");
    simulator.setAdapterState("on");
    await advanceTime();
    expect(getConnection(services).state).toBe("ready");
  });
});
