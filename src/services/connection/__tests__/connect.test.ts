import {
  AESB,
  advanceTime,
  createConnectedServices,
  createTestServices,
  SAC,
} from "../../../../test/createTestServices";
import { overrideLink } from "../../../../test/linkHelpers";

const getConnection = (services) => services.connection.store.getState();

test("passes through the stages to ready", async () => {
  const { services, connectDevice } = await createTestServices();
  const states = new Set();
  services.connection.store.subscribe(({ state }) => states.add(state));
  await connectDevice();
  expect([...states]).toEqual(["connecting", "discovering", "ready"]);
});

test.each([
  [
    "a unit that another phone holds",
    "timeout",
    (simulator) => simulator.setHeldByAnotherPhone(SAC.id, true),
  ],
  [
    "a stalled discovery",
    "noStatus",
    (simulator) => simulator.setLatencies({ discoveryMs: 60_000 }),
  ],
  ["invalid frames", "noStatus", (simulator) => simulator.setReadings(SAC.id, { batteryPct: 101 })],
  [
    "frames of version 2",
    "unsupportedFirmware",
    (simulator) => simulator.setFrameVersion(SAC.id, 2),
  ],
])("with %s fails at 10 s with %s and releases the link", async (_, error, prepareUnit) => {
  const { services, simulator, connectDevice } = await createTestServices();
  prepareUnit(simulator);
  await connectDevice();
  await advanceTime(9999);
  expect(getConnection(services).error).toBeNull();
  await advanceTime(1);
  expect(getConnection(services)).toMatchObject({ state: "failed", error });
  expect(simulator.getOpenLinkCount() + simulator.getPendingConnectCount()).toBe(0);
});

test.each([
  ["connectFailed", (simulator) => simulator.setConnectionAllowed(SAC.id, false)],
  ["unsupportedFirmware", (simulator) => simulator.setVendorService(SAC.id, false)],
  ["pairingLost", (simulator) => simulator.setPairingState(SAC.id, "lost")],
])("does not retry a first attempt that fails with %s", async (error, prepareUnit) => {
  const { services, simulator, connectDevice } = await createTestServices();
  prepareUnit(simulator);
  await connectDevice();
  await advanceTime(60_000);
  expect(getConnection(services)).toMatchObject({ state: "failed", error });
  expect(simulator.getConnectAttemptCount(SAC.id)).toBe(1);
});

test("connects on Retry", async () => {
  const { services, simulator, connectDevice } = await createTestServices();
  simulator.setConnectionAllowed(SAC.id, false);
  await connectDevice();
  simulator.setConnectionAllowed(SAC.id, true);
  services.connection.reconnect();
  await advanceTime();
  expect(getConnection(services).state).toBe("ready");
});

test.each(["connectMs", "discoveryMs", "readMs"])(
  "leaves no link or timer after Cancel during %s",
  async (name) => {
    const { services, simulator, connectDevice } = await createTestServices({
      latencies: { [name]: 500 },
    });
    await connectDevice();
    services.connection.disconnect();
    await advanceTime();
    expect([
      getConnection(services).state,
      simulator.getOpenLinkCount(),
      jest.getTimerCount(),
    ]).toEqual(["idle", 0, 0]);
  },
);

test("releases the first unit when it connects to a second", async () => {
  const { simulator, connectDevice } = await createConnectedServices({ devices: [SAC, AESB] });
  await connectDevice(AESB);
  expect([simulator.isConnected(SAC.id), simulator.isConnected(AESB.id)]).toEqual([false, true]);
});

test("reads the firmware revision", async () => {
  const { services } = await createConnectedServices();
  expect(getConnection(services).firmware).toBe("1.4.2");
});

test("stays ready when the firmware read fails", async () => {
  const { services } = await createConnectedServices(
    overrideLink({ readFirmware: () => Promise.reject(new Error("read failed")) }),
  );
  expect(getConnection(services)).toMatchObject({ state: "ready", firmware: null });
});

test("leaves no listener, link or timer after dispose", async () => {
  const { services, simulator } = await createConnectedServices();
  services.dispose();
  expect([
    simulator.getListenerCount(),
    simulator.getOpenLinkCount(),
    jest.getTimerCount(),
  ]).toEqual([0, 0, 0]);
});
