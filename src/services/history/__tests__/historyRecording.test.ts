import {
  advanceTime,
  createConnectedServices,
  createTestServices,
  SAC,
  SAPS,
} from "../../../../test/createTestServices";

const getEventKinds = ({ history }, device = SAC) =>
  history.getEvents(device.id).map(({ kind }) => kind);
const getLastStatus = ({ history }) => history.store.getState().lastStatuses.get(SAC.id);
const getHistoryKeys = ({ storedValues }) =>
  [...storedValues.keys()].filter((key) => key.startsWith("busbar.history/"));

/** Holds the calls of one storage method until `releaseCalls`. */
function createStorageDelay(methodName) {
  let releaseCalls = () => {};
  const promise = new Promise((resolve) => {
    releaseCalls = resolve;
  });
  const delayedCall = (storage, argument) => promise.then(() => storage[methodName](argument));
  const isHistoryCall = (argument) => !argument || JSON.stringify(argument).includes("history/");
  return {
    releaseCalls,
    overrideAdapters: ({ storage }) => ({
      storage: {
        ...storage,
        [methodName]: (argument) =>
          isHistoryCall(argument) ? delayedCall(storage, argument) : storage[methodName](argument),
      },
    }),
  };
}

describe("events", () => {
  test("attributes a generator that starts seconds after the command to this phone", async () => {
    const { services } = await createConnectedServices();
    services.commands.sendCommand({ op: "generator", value: true });
    await advanceTime(6000);
    expect(services.history.getEvents(SAC.id).slice(1)).toMatchObject([
      { kind: "command", command: { op: "generator", value: true }, outcome: "acked" },
      { kind: "switch", name: "generator", value: true, isFromPhone: true },
    ]);
  });

  test("logs a late ack after its timeout", async () => {
    const { services, simulator } = await createConnectedServices();
    simulator.setAckDelay(SAC.id, 4000);
    services.commands.sendCommand({ op: "alarm", value: true });
    await advanceTime(5000);
    expect(services.history.getEvents(SAC.id).slice(1)).toMatchObject([
      { outcome: "timeout" },
      { outcome: "lateAck" },
      { kind: "switch", isFromPhone: true },
    ]);
  });

  test("stores a shutdown, which is reported after its link has closed", async () => {
    const { services, relaunchApp } = await createConnectedServices();
    services.commands.sendCommand({ op: "shutdown" });
    await advanceTime(6000);
    const relaunched = await relaunchApp();
    expect(getEventKinds(relaunched.services)).toEqual(["connected", "command", "shutDown"]);
  });

  test("records the single frame of a read-only connection", async () => {
    const { services } = await createTestServices();
    services.connection.connect(SAC, "readOnly");
    await advanceTime();
    services.connection.disconnect();
    await advanceTime();
    expect(getLastStatus(services)).toMatchObject({ vout: 228.9 });
  });
});

describe("saving", () => {
  test("writes once a minute while connected", async () => {
    const { simulator } = await createConnectedServices();
    await advanceTime(30_000);
    const initialWriteCount = simulator.getStorageWriteCount();
    await advanceTime(600_000);
    expect(simulator.getStorageWriteCount() - initialWriteCount).toBe(10);
  });

  test.each([
    ["the app is backgrounded", ({ simulator }) => simulator.setForeground(false)],
    ["the link closes", ({ services }) => services.connection.disconnect()],
  ])("saves at once when %s", async (_name, trigger) => {
    const app = await createConnectedServices();
    trigger(app);
    await advanceTime();
    expect(getHistoryKeys(app.simulator)).toHaveLength(3);
  });

  test("logs a gap from the last save after the app was killed while connected", async () => {
    const { simulator } = await createConnectedServices();
    const expectedSince = Date.now() + 70_000;
    await advanceTime(100_000);
    const { services } = await createConnectedServices({
      storedValues: new Map(simulator.storedValues),
    });
    expect(services.history.getEvents(SAC.id)[1]).toMatchObject({
      kind: "gap",
      since: expectedSince,
    });
  });

  test("keeps the last status unchanged while the link is open", async () => {
    const { services } = await createConnectedServices();
    await advanceTime(11_000);
    const expectedStatus = getLastStatus(services);
    await advanceTime(180_000);
    expect(getLastStatus(services)).toBe(expectedStatus);
  });

  test("notifies no subscriber of a frame without an event", async () => {
    const { services } = await createConnectedServices();
    const listener = jest.fn();
    services.history.store.subscribe(listener);
    await advanceTime(5000);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe("failures", () => {
  test("records frames that arrive before the history has loaded", async () => {
    const { overrideAdapters, releaseCalls } = createStorageDelay("listKeys");
    const { services, simulator } = await createConnectedServices({ overrideAdapters });
    simulator.setSource(SAC.id, "GRID");
    await advanceTime(2000);
    releaseCalls();
    await advanceTime();
    expect(getEventKinds(services)).toEqual(["connected", "source"]);
  });

  test("adds to the stored history once a failed read succeeds", async () => {
    const first = await createConnectedServices();
    const listKeys = jest.fn().mockRejectedValueOnce(new Error("Simulated read failure"));
    const { services, connectDevice } = await first.relaunchApp({
      overrideAdapters: ({ storage }) => ({
        storage: { ...storage, listKeys: listKeys.mockImplementation(storage.listKeys) },
      }),
    });
    await connectDevice();
    await advanceTime(11_000);
    expect(getEventKinds(services)).toEqual(["connected", "gap", "connected"]);
  });

  test("stores the changes of a failed save with the next one", async () => {
    const { services, simulator } = await createConnectedServices();
    simulator.setStorageFailure("write");
    services.connection.disconnect();
    await advanceTime();
    simulator.setStorageFailure("none");
    simulator.setForeground(false);
    await advanceTime();
    expect(getHistoryKeys(simulator)).toHaveLength(3);
  });

  test("acks a command although recording throws", async () => {
    const { services, shownToasts } = await createConnectedServices();
    jest.spyOn(services.history, "recordInput").mockImplementation(() => {
      throw new Error("Simulated recorder failure");
    });
    services.commands.sendCommand({ op: "alarm", value: true });
    await advanceTime(1000);
    expect(shownToasts).toMatchObject([{ outcome: { state: "acked" } }]);
  });
});

describe("forgetting", () => {
  async function createTwoHistories(options = {}) {
    const app = await createConnectedServices({ devices: [SAPS, SAC], ...options });
    await app.services.devices.rememberDevice(SAC);
    await app.connectDevice(SAC);
    app.services.connection.disconnect();
    await advanceTime();
    return app;
  }

  test("deletes only the forgotten unit's history", async () => {
    const { services, simulator } = await createTwoHistories();
    await services.devices.forgetDevice(SAC.id);
    await advanceTime();
    expect(getHistoryKeys(simulator).map((key) => key.split("/")[1])).toEqual([
      SAPS.id,
      SAPS.id,
      SAPS.id,
    ]);
    expect(getLastStatus(services)).toBeUndefined();
  });

  test.each(["writeItems", "listKeys"])(
    "deletes all history, also of unremembered units, during a pending %s",
    async (methodName) => {
      const { overrideAdapters, releaseCalls } = createStorageDelay(methodName);
      const { services, simulator } = await createTwoHistories({ overrideAdapters });
      await services.devices.forgetAllDevices();
      releaseCalls();
      await advanceTime();
      expect(getHistoryKeys(simulator)).toEqual([]);
    },
  );

  async function forgetConnectedUnit() {
    const app = await createConnectedServices();
    await app.services.devices.rememberDevice(SAC);
    await advanceTime(20_000);
    await app.services.devices.forgetDevice(SAC.id);
    await advanceTime(2000);
    return app;
  }

  test("leaves no history of a unit that was forgotten while connected", async () => {
    const { services, simulator } = await forgetConnectedUnit();
    services.connection.disconnect();
    await advanceTime();
    expect(getHistoryKeys(simulator)).toEqual([]);
  });

  test("records a forgotten unit again when it is opened again", async () => {
    const { services, connectDevice } = await forgetConnectedUnit();
    await connectDevice();
    expect(services.history.getEvents(SAC.id)).toMatchObject([{ kind: "connected" }]);
  });

  test("records a forgotten unit again when it is remembered again", async () => {
    const { services } = await forgetConnectedUnit();
    await services.devices.rememberDevice(SAC);
    await advanceTime(1000);
    expect(services.history.getEvents(SAC.id)).toMatchObject([{ kind: "connected" }]);
  });
});
