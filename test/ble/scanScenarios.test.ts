import { advanceTime } from "../createTestServices";
import { createScenario, launchServices } from "./scenarioHarness";
import { DEVICE_ID, describeOnAndroid, SETTLE_MS } from "./transportHarness";

// Field scenarios 1 to 7. `plx#N` is an issue of dotintent/react-native-ble-plx.

async function launchScan(scenario) {
  const { services } = await launchServices(scenario);
  services.scan.observeDevices();
  await advanceTime(SETTLE_MS);
  return { services, getRows: () => [...services.discovery.store.getState().devices.values()] };
}

test("1. packets without manufacturer data leave one row with its type and name (plx#605)", async () => {
  const scenario = createScenario();
  scenario.peripheral.isAdvertising = false;
  const { getRows } = await launchScan(scenario);

  scenario.radio.sendAdvertisement({ id: DEVICE_ID });
  scenario.radio.sendAdvertisement({ id: DEVICE_ID, localName: "Pump", manufacturerData: [3, 0] });
  scenario.radio.sendAdvertisement({ id: DEVICE_ID });
  await advanceTime(1000);

  expect(getRows()).toMatchObject([{ id: DEVICE_ID, type: "SAPS", advertisedName: "Pump" }]);
});

test("2. the advertised name wins over the cached one, also in later packets (plx#230)", async () => {
  const scenario = createScenario();
  scenario.peripheral.isAdvertising = false;
  const { getRows } = await launchScan(scenario);

  for (const localName of ["New", null]) {
    const packet = { id: DEVICE_ID, name: "Old", localName, manufacturerData: [1, 0] };
    scenario.radio.sendAdvertisement(packet);
    await advanceTime(1000);
    expect(getRows()).toMatchObject([{ advertisedName: "New" }]);
  }
});

describe("3. Android's limit on scan starts (plx#222)", () => {
  test("8 refreshes in 20 s extend one scan", async () => {
    const scenario = createScenario();
    const { services } = await launchScan(scenario);

    for (let refreshCount = 0; refreshCount < 8; refreshCount += 1) {
      services.scan.refreshScan();
      await advanceTime(2500);
    }

    expect(scenario.blePlx.getCalls("startDeviceScan")).toHaveLength(1);
    expect(services.scan.store.getState()).toMatchObject({ isScanning: true, error: null });
  });

  test("8 returns to the foreground in 20 s start 4 scans", async () => {
    const scenario = createScenario();
    const { services } = await launchScan(scenario);

    for (let returnCount = 0; returnCount < 8; returnCount += 1) {
      scenario.setAppState("background");
      scenario.setAppState("active");
      await advanceTime(2500);
    }

    expect(scenario.blePlx.getCalls("startDeviceScan")).toHaveLength(4);
    expect(services.scan.store.getState().error).toBeNull();
  });

  test("a start that fails with 600 keeps the rows", async () => {
    const scenario = createScenario();
    const { services, getRows } = await launchScan(scenario);
    await advanceTime(10_000);

    scenario.blePlx.scriptOutcomes("startDeviceScan", { errorCode: 600 });
    services.scan.refreshScan();
    await advanceTime(30_000);

    expect(services.scan.store.getState().error).toBe("scanFailed");
    expect(getRows()).toHaveLength(1);
  });
});

describeOnAndroid("on Android", () => {
  test("4. after Location was off, a return to the foreground scans again (plx#437)", async () => {
    const scenario = createScenario({ androidApiLevel: 30 });
    scenario.blePlx.scriptOutcomes("startDeviceScan", { errorCode: 601 });
    const { services, getRows } = await launchScan(scenario);
    expect(services.scan.store.getState().error).toBe("locationOff");

    scenario.setAppState("background");
    scenario.setAppState("active");
    await advanceTime(1000);

    expect(services.scan.store.getState().error).toBeNull();
    expect(getRows()).toHaveLength(1);
  });

  test("5. a request after never_ask_again can still be granted (react-native#30158)", async () => {
    const scenario = createScenario();
    Object.assign(scenario.androidPermissions, { isGranted: false, answer: "never_ask_again" });
    const { services } = await launchServices(scenario);
    expect(services.access.store.getState().status).toBe("permissionBlocked");

    scenario.androidPermissions.answer = "granted";
    await services.access.requestAccess();
    await advanceTime(SETTLE_MS);

    expect(services.access.store.getState().status).toBe("ready");
  });
});

test("6. access follows the state event through Resetting to PoweredOn (plx#1267)", async () => {
  const scenario = createScenario();
  scenario.radio.state = "PoweredOff";
  const { services } = await launchServices(scenario);

  scenario.radio.setState("Resetting");
  expect(services.access.store.getState().status).toBe("bluetoothOff");
  scenario.radio.setState("PoweredOn");
  expect(services.access.store.getState().status).toBe("ready");
});

test("7. a start in the Unknown state causes no error and one scan (plx#417)", async () => {
  const scenario = createScenario();
  scenario.radio.state = "Unknown";
  const { services } = await launchScan(scenario);
  await advanceTime(2000);
  expect(scenario.blePlx.getCalls("startDeviceScan")).toEqual([]);

  scenario.radio.setState("PoweredOn");
  await advanceTime(SETTLE_MS);

  expect(scenario.blePlx.getCalls("startDeviceScan")).toHaveLength(1);
  expect(services.scan.store.getState().error).toBeNull();
});
