import { screen } from "@testing-library/react-native";
import { advanceAppTime, createTestApp, pressControl, runInApp } from "../createTestApp";
import { IS_ANDROID } from "../platform";
import {
  expectNoText,
  expectText,
  getButton,
  getSwitch,
  pressButton,
  queryButton,
  startShutdownHold,
} from "../screens/appHelpers";
import { STALLED } from "./fakes/fakeBlePlxModule";
import { CONNECT_ERROR, GATT_133_ERROR, PROTECTED_READ_ERROR } from "./fakes/nativeError";
import { createScenario, failShutdownWrite } from "./scenarioHarness";
import { DEVICE_ID, describeOnAndroid, describeOnIos, SETTLE_MS } from "./transportHarness";

// What the user sees in the field scenarios, with the real screens on the release adapters.

const DEVICE_ROW = /4F2A/;

let scenario: ReturnType<typeof createScenario>;
beforeEach(() => {
  scenario = createScenario();
});

async function openApp() {
  await createTestApp({ devices: [], adapters: scenario.adapters });
  if (!IS_ANDROID) await pressButton("Allow");
  await advanceAppTime(SETTLE_MS);
  await advanceAppTime(500);
}

async function openScenarioDevice() {
  await openApp();
  await pressButton(DEVICE_ROW);
  await advanceAppTime(SETTLE_MS);
}

test("1 and 2. a packet with only a cached name leaves the row as it is", async () => {
  await openApp();
  scenario.peripheral.isAdvertising = false;
  await runInApp(() => scenario.radio.sendAdvertisement({ id: DEVICE_ID, name: "Old" }), 1000);

  expect(getButton(DEVICE_ROW)).toHaveAccessibleName(/SAC-100/);
});

test("3. a failed scan start keeps the row and shows no empty state", async () => {
  await openApp();
  await advanceAppTime(10_000);
  scenario.blePlx.scriptOutcomes("startDeviceScan", { errorCode: 600 });
  await pressButton("Scan again");
  await advanceAppTime(10_000);

  expectText("The scan didn't start");
  expect(getButton(DEVICE_ROW)).toBeOnTheScreen();
  expectNoText(/No compatible devices/);
});

describeOnAndroid("on Android", () => {
  test("4. Location off offers Turn on Location, and the return shows the unit", async () => {
    scenario = createScenario({ androidApiLevel: 30 });
    scenario.blePlx.scriptOutcomes("startDeviceScan", { errorCode: 601 });
    await openApp();
    expect(getButton("Turn on Location")).toBeOnTheScreen();

    await runInApp(() => scenario.setAppState("background"));
    await runInApp(() => scenario.setAppState("active"), 500);
    expect(getButton(DEVICE_ROW)).toBeOnTheScreen();
  });

  test("5. never_ask_again offers Open settings and Ask again", async () => {
    Object.assign(scenario.androidPermissions, { isGranted: false, answer: "never_ask_again" });
    await openApp();
    await pressButton("Allow");
    expect(getButton("Open settings")).toBeOnTheScreen();

    scenario.androidPermissions.answer = "granted";
    await pressButton("Ask again");
    await advanceAppTime(SETTLE_MS);
    await advanceAppTime(500);
    expect(getButton(DEVICE_ROW)).toBeOnTheScreen();
  });

  test("13. status 133 shows no error", async () => {
    scenario.blePlx.scriptOutcomes("connectToDevice", GATT_133_ERROR);
    await openScenarioDevice();
    expect(queryButton("Retry")).toBeNull();

    await advanceAppTime(500);
    expectText("229.4 V");
  });
});

test("6. the gate advances on the state event", async () => {
  scenario.radio.state = "PoweredOff";
  await openApp();
  expectText("Turn on Bluetooth");

  await runInApp(() => scenario.radio.setState("Resetting"));
  await runInApp(() => scenario.radio.setState("PoweredOn"), 500);
  expect(getButton(DEVICE_ROW)).toBeOnTheScreen();
});

test("7. the Unknown state shows no Bluetooth error", async () => {
  scenario.radio.state = "Unknown";
  await openApp();
  await advanceAppTime(2000);
  expectNoText(/Turn on Bluetooth|isn't available|turned off|didn't start/);

  await runInApp(() => scenario.radio.setState("PoweredOn"), 500);
  expect(getButton(DEVICE_ROW)).toBeOnTheScreen();
});

test.each([
  [8, PROTECTED_READ_ERROR],
  [10, { errorCode: 402, attErrorCode: 5 }],
])("%i. a refused read disables the controls until Pair succeeds", async (_number, error) => {
  scenario.blePlx.scriptOutcomes("readCharacteristicForDevice", error);
  await openScenarioDevice();
  expectText("Secure pairing required");
  expect(getSwitch("Fan")).toBeDisabled();

  await pressButton("Pair");
  await advanceAppTime(SETTLE_MS);
  expect(getSwitch("Fan")).toBeEnabled();
});

describeOnIos("on iOS", () => {
  test("11. an erased bond shows how to forget the unit", async () => {
    scenario.blePlx.scriptOutcomes("connectToDevice", { errorCode: 200, iosErrorCode: 14 });
    await openScenarioDevice();

    expectText(/choose Bluetooth and forget this unit/);
  });
});

test.each([
  [true, "Device shut down"],
  [false, "Connection lost before the device confirmed"],
])("12. a failed shutdown write with isAcked %s shows %j", async (isAcked, expectedText) => {
  scenario.blePlx.scriptOutcomes("writeCharacteristicForDevice", STALLED);
  await openScenarioDevice();
  const gesture = await startShutdownHold();
  await runInApp(() => gesture.activate(), SETTLE_MS);
  await runInApp(() => failShutdownWrite(scenario, { isAcked }), 500);

  expectText(expectedText);
});

test("14. failed reconnects end in Reconnect, with no pairing message", async () => {
  await openScenarioDevice();
  scenario.blePlx.scriptOutcomes("connectToDevice", CONNECT_ERROR, CONNECT_ERROR, CONNECT_ERROR);
  await runInApp(() => scenario.radio.dropLink(DEVICE_ID), 7500);

  expect(getButton("Reconnect")).toBeOnTheScreen();
  expectNoText(/pairing/i);
});

test("17. a connect that survives its cancel opens no screen", async () => {
  scenario.peripheral.isConnectable = false;
  scenario.blePlx.scriptOutcomes("cancelDeviceConnection", { errorCode: 205 }, { errorCode: 205 });
  await openScenarioDevice();
  await pressButton("Cancel");
  scenario.peripheral.isConnectable = true;
  await advanceAppTime(1000);

  expect(getButton(DEVICE_ROW)).toBeOnTheScreen();
  expectNoText("229.4 V");
});

test("18. a write that never settles shows No response at 3 s", async () => {
  await openScenarioDevice();
  scenario.blePlx.scriptOutcomes("writeCharacteristicForDevice", STALLED);
  await pressControl("switch", "Fan");
  await advanceAppTime(3000);

  expectText("No response");
  expect(getSwitch("Fan")).toBeChecked();
});

describe("19. an interrupted hold", () => {
  test("writes nothing when the gesture is cancelled", async () => {
    await openScenarioDevice();
    const gesture = await startShutdownHold();
    await runInApp(() => gesture.cancel(), 3000);

    expect(scenario.peripheral.writtenFrames).toEqual([]);
  });

  test("is dismissed by a link loss, and stays so after the reconnect", async () => {
    await openScenarioDevice();
    await startShutdownHold();
    await runInApp(() => scenario.radio.dropLink(DEVICE_ID), 2000);

    expect(queryButton("Hold to shut down")).toBeNull();
    expect([scenario.getConnectCount(), scenario.peripheral.writtenFrames]).toEqual([2, []]);
  });
});

test("20. silence shows stale at 5 s and Reconnecting at 15 s", async () => {
  scenario.peripheral.isStreaming = false;
  await openScenarioDevice();

  await advanceAppTime(5000);
  expect(screen.getAllByText(/stale/i)).not.toHaveLength(0);
  await advanceAppTime(10_000);
  expectText(/Reconnecting/);
});

test("21. a timeout offers Retry and mentions another phone", async () => {
  scenario.peripheral.isConnectable = false;
  await openScenarioDevice();
  await advanceAppTime(10_000);

  expectText(/another phone is connected/);
  expect(getButton("Retry")).toBeOnTheScreen();
});
