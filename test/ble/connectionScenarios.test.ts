import { createDeferred } from "../../dev/createDeferred";
import { advanceTime } from "../createTestServices";
import { IS_ANDROID } from "../platform";
import { STALLED } from "./fakes/fakeBlePlxModule";
import {
  CONNECT_ERROR,
  createNativeError,
  GATT_133_ERROR,
  LINK_LOSS_ERROR,
  PROTECTED_READ_ERROR,
  PROTECTED_SUBSCRIBE_ERROR,
} from "./fakes/nativeError";
import {
  createScenario,
  failShutdownWrite,
  launchConnectedServices,
  launchServices,
} from "./scenarioHarness";
import { DEVICE_ID, describeOnAndroid, describeOnIos, SETTLE_MS } from "./transportHarness";

// Field scenarios 8 to 21. `plx#N` is an issue of dotintent/react-native-ble-plx.

let scenario: ReturnType<typeof createScenario>;
beforeEach(() => {
  scenario = createScenario();
});

test.each([
  ["read", true],
  ["subscription", false],
])(
  "8. a refused protected %s allows no write and no reconnect (plx#569)",
  async (_, isReadable) => {
    scenario.peripheral.isStatusReadable = isReadable;
    scenario.blePlx.scriptOutcomes("readCharacteristicForDevice", PROTECTED_READ_ERROR);
    scenario.blePlx.scriptOutcomes("monitorCharacteristicForDevice", PROTECTED_SUBSCRIBE_ERROR);
    const app = await launchServices(scenario);
    await app.connectDevice();
    await app.sendFanCommand();
    await advanceTime(60_000);

    expect(app.getConnection().security).toBe("failed");
    expect([scenario.peripheral.writtenFrames, scenario.getConnectCount()]).toEqual([[], 1]);
  },
);

test("9. 12 s behind the pairing dialog end in Ready on one connect (plx#877)", async () => {
  const pairing = createDeferred();
  scenario.bondModule.getBondState.mockResolvedValue("none");
  scenario.bondModule.createBond.mockReturnValue(pairing.promise);
  if (!IS_ANDROID) scenario.blePlx.scriptOutcomes("readCharacteristicForDevice", pairing.promise);
  const app = await launchServices(scenario);
  await app.connectDevice();

  scenario.setAppState(IS_ANDROID ? "background" : "inactive");
  await advanceTime(12_000);
  expect(app.getConnection().security).toBe("pairing");
  scenario.setAppState("active");
  pairing.resolve(true);
  await advanceTime(SETTLE_MS);

  expect(app.getConnection()).toMatchObject({ state: "ready", security: "verified" });
  expect(scenario.getConnectCount()).toBe(1);
});

test("10. a bond and frames do not outweigh a refused read (Android-BLE-Library#214)", async () => {
  scenario.blePlx.scriptOutcomes("readCharacteristicForDevice", {
    errorCode: 402,
    attErrorCode: 5,
  });
  const app = await launchServices(scenario);
  await app.connectDevice(2000);
  await app.sendFanCommand();

  expect(app.services.status.store.getState().status).not.toBeNull();
  expect([app.getConnection().security, scenario.peripheral.writtenFrames]).toEqual(["failed", []]);
});

describeOnIos("on iOS", () => {
  test("11. an erased bond ends the reconnect attempts (react-native-ble-manager#820)", async () => {
    const app = await launchConnectedServices(scenario);
    scenario.blePlx.scriptOutcomes("connectToDevice", { errorCode: 200, iosErrorCode: 14 });
    scenario.radio.dropLink(DEVICE_ID);
    await advanceTime(60_000);

    expect(app.getConnection()).toMatchObject({ state: "disconnected", error: "pairingLost" });
    expect(scenario.getConnectCount()).toBe(2);
  });
});

describe("12. a shutdown whose write fails as the unit powers off (RxAndroidBle#459)", () => {
  async function runShutdown({ isAcked }) {
    const app = await launchConnectedServices(scenario);
    scenario.blePlx.scriptOutcomes("writeCharacteristicForDevice", STALLED);
    app.startShutdownHold();
    app.services.controls.completeShutdownHold();
    await advanceTime(SETTLE_MS);

    failShutdownWrite(scenario, { isAcked });
    await advanceTime(5000);
    return app.shownToasts.map((toast) => toast.outcome?.state ?? toast.kind);
  }

  test("is confirmed after its ack, with no reconnect", async () => {
    expect(await runShutdown({ isAcked: true })).toEqual(["acked", "deviceShutDown"]);
    expect(scenario.getConnectCount()).toBe(1);
  });

  test("has an unknown outcome without its ack", async () => {
    expect(await runShutdown({ isAcked: false })).toEqual(["unknown"]);
  });
});

describeOnAndroid("on Android", () => {
  test("13. status 133 causes one silent retry (boardsesh#4143)", async () => {
    scenario.blePlx.scriptOutcomes("connectToDevice", GATT_133_ERROR);
    const app = await launchServices(scenario);
    await app.connectDevice(400);
    expect(app.getConnection()).toMatchObject({ state: "connecting", error: null });

    await advanceTime(200);
    expect([app.getConnection().state, scenario.getConnectCount()]).toEqual(["ready", 2]);
  });
});

test("14. a link loss causes one sequence at 1, 2 and 4 s, and no pairing error (plx#440)", async () => {
  const app = await launchConnectedServices(scenario);
  scenario.blePlx.scriptOutcomes("connectToDevice", CONNECT_ERROR, CONNECT_ERROR, CONNECT_ERROR);
  const lostAtMs = Date.now();
  scenario.radio.dropLink(DEVICE_ID);
  await advanceTime(60_000);

  const attempts = scenario.blePlx.getCalls("connectToDevice").slice(1);
  expect(attempts.map(({ atMs }) => ((atMs - lostAtMs) / 1000).toFixed(1))).toEqual([
    "1.0",
    "3.0",
    "7.0",
  ]);
  expect(app.getConnection()).toMatchObject({ state: "disconnected", security: "unknown" });
});

test.each([
  ["201", "2", "event"],
  ["201", "event", "2"],
  ["2", "201", "event"],
  ["2", "event", "201"],
  ["event", "201", "2"],
  ["event", "2", "201"],
])("15. the loss signals %s, %s, %s cause one transition (plx#1303)", async (...signals) => {
  const app = await launchConnectedServices(scenario);
  const { radio } = scenario;
  const [monitorId] = radio.getMonitorIds(DEVICE_ID);
  const monitor = radio.transactions.get(monitorId);
  const signalSenders = {
    201: () => radio.sendMonitorErrorEvent(monitorId, LINK_LOSS_ERROR),
    2: () => monitor.reject(createNativeError({ errorCode: 2 })),
    event: () => radio.sendDisconnectEvent(DEVICE_ID),
  };
  const listener = jest.fn();
  app.services.connection.store.subscribe(listener);

  radio.connectedIds.clear();
  for (const signal of signals) {
    signalSenders[signal]();
    await advanceTime();
  }
  await advanceTime(500);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(app.getConnection()).toMatchObject({ state: "reconnecting", error: "linkLost" });
});

test("16. the old link's disconnect event leaves the new link Ready", async () => {
  const app = await launchConnectedServices(scenario);
  scenario.radio.dropLink(DEVICE_ID);
  await advanceTime(1000 + SETTLE_MS);

  scenario.radio.sendDisconnectEvent(DEVICE_ID);
  await advanceTime(5000);

  expect([app.getConnection().state, scenario.getConnectCount()]).toEqual(["ready", 2]);
});

test("17. a connect that survives its cancel is disconnected at once", async () => {
  scenario.blePlx.scriptOutcomes("cancelDeviceConnection", { errorCode: 205 }, { errorCode: 205 });
  const app = await launchServices(scenario);
  await app.connectDevice(0);

  app.services.connection.disconnect();
  await advanceTime(SETTLE_MS);

  expect(scenario.blePlx.getCalls("cancelDeviceConnection")).toHaveLength(3);
  expect([app.getConnection().state, scenario.radio.connectedIds.size]).toEqual(["idle", 0]);
});

test("18. a write that never settles is cancelled with its link at 3 s", async () => {
  const app = await launchConnectedServices(scenario);
  scenario.blePlx.scriptOutcomes("writeCharacteristicForDevice", STALLED);
  await app.sendFanCommand();
  await advanceTime(3000);

  const transactionId = scenario.blePlx.getCalls("writeCharacteristicForDevice")[0].args.at(-1);
  expect(app.shownToasts).toMatchObject([{ outcome: { state: "timeout" } }]);
  expect(scenario.blePlx.getCalls("cancelTransaction")[0].args).toEqual([transactionId]);
  expect(scenario.radio.connectedIds.size).toBe(0);
});

test("19. a hold that spans a link loss writes nothing", async () => {
  const app = await launchConnectedServices(scenario);
  app.startShutdownHold();
  scenario.radio.dropLink(DEVICE_ID);
  await advanceTime(2000);

  app.services.controls.completeShutdownHold();
  await advanceTime(SETTLE_MS);

  expect([app.getConnection().state, scenario.peripheral.writtenFrames]).toEqual(["ready", []]);
});

test("20. silence is stale at 5 s and a lost link at 15 s (BMS_BLE-HA#529)", async () => {
  scenario.peripheral.isStreaming = false;
  const app = await launchConnectedServices(scenario);
  const getState = () => [app.services.status.store.getState().isStale, app.getConnection().state];

  await advanceTime(4900);
  expect(getState()).toEqual([false, "ready"]);
  await advanceTime(100);
  expect(getState()).toEqual([true, "ready"]);
  await advanceTime(10_000);
  expect(getState()).toEqual([true, "reconnecting"]);
  await advanceTime(1000 + SETTLE_MS);
  expect(getState()).toEqual([false, "ready"]);
});

test("21. a unit that another phone holds times out, and Retry works (renogy-bt2-ha-ble#2)", async () => {
  scenario.peripheral.isConnectable = false;
  const app = await launchServices(scenario);
  await app.connectDevice(10_000);
  expect(app.getConnection()).toMatchObject({ state: "failed", error: "timeout" });

  scenario.peripheral.isConnectable = true;
  app.services.connection.reconnect();
  await advanceTime(SETTLE_MS);

  expect(app.getConnection().state).toBe("ready");
});
