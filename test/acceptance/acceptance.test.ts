import { screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { advanceAppTime, createTestApp, pressControl, runInApp } from "../createTestApp";
import { AESB, SAC, SAPS } from "../createTestServices";
import { IS_ANDROID } from "../platform";
import {
  COLORS,
  completeShutdownHold,
  expectNoText,
  expectScanScreen,
  expectText,
  getButton,
  getRadio,
  getRow,
  getRowNames,
  getSwitch,
  openDevice,
  pressButton,
  pullToRefresh,
  renameDevice,
  STAR_GLYPH,
  startShutdownHold,
} from "../screens/appHelpers";

const SAMPLE_FRAME = [0x01, 0xf6, 0x08, 0xf1, 0x08, 0x9c, 0x01, 0x57, 0x01, 0x05, 0, 0, 0, 0];

test("1. Empty app, no units nearby", async () => {
  await createTestApp({ devices: [] });

  // `createTestApp` has already advanced 250 ms.
  await advanceAppTime(9749);
  expectNoText(/No compatible devices/);
  await advanceAppTime(1);

  expectText("No compatible devices found.");
  expectText("Make sure the unit is powered and within about 10 m.");
  expect(getButton("Scan again")).toBeEnabled();
});

test("2. Unrelated devices are filtered", async () => {
  const { simulator } = await createTestApp({
    devices: [{ ...SAC, advertisedName: "Main board" }],
  });
  simulator.addDevice({
    id: "00:1B:66:00:00:01",
    name: "Headset",
    // The first byte equals the SAC's, so only the service identifier tells them apart.
    manufacturerData: [0x01, 0x00],
    rssi: -40,
    advertisesService: false,
  });

  await advanceAppTime(10_000);

  expect(getRowNames()).toEqual(["Main board"]);
  expect(within(getRow(SAC)).getByText("SAC")).toBeOnTheScreen();
});

test("3. Type filter chips", async () => {
  await createTestApp({ devices: [SAC, AESB, SAPS] });

  await pressControl("radio", "SAPS");
  expect(getRowNames()).toEqual(["PMP"]);

  await pressControl("radio", "All");
  expect(getRowNames().sort()).toEqual(["INV", "PMP", "SAC"]);
});

test("4. Signal strength display", async () => {
  const { addDevice } = await createTestApp({ devices: [] });

  await runInApp(() => addDevice(SAC, -65), 1000);

  const filledBars = getRow(SAC).queryAll(
    ({ props }) => StyleSheet.flatten(props.style)?.backgroundColor === COLORS.text,
  );
  expect(filledBars).toHaveLength(3);
  expect(getRow(SAC)).toHaveAccessibleName(/signal 3 of 4/);
  expectText("−65 dBm");
});

test("5. Pull-to-refresh", async () => {
  const { addDevice } = await createTestApp();
  await advanceAppTime(10_000);
  await runInApp(() => addDevice(AESB, -70), 1000);
  expect(getRowNames()).toEqual(["SAC"]);
  expect(screen.queryByRole("progressbar")).toBeNull();

  await pullToRefresh();
  await advanceAppTime(250);

  expect(screen.getByRole("progressbar", { name: "Scanning…" })).toBeOnTheScreen();
  expect(getRowNames()).toEqual(["SAC", "INV"]);
});

test("6. Live readings", async () => {
  const { simulator } = await openDevice(SAC, (simulator) => {
    simulator.setSource(SAC.id, "GRID");
    simulator.setReadings(SAC.id, { tempC: 20, batteryPct: 50 });
  });

  await runInApp(() => simulator.sendFrame(SAC.id, SAMPLE_FRAME));

  expectText("229.4 V");
  expectText("41.2 °C");
  expectText("87 %");
  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Solar");
});

test("7. Source switch accepted", async () => {
  const { getWrittenCommands } = await openDevice(SAC, (simulator) =>
    simulator.setAckDelay(SAC.id, 500),
  );
  expect(getRadio("Solar")).toBeChecked();

  await pressControl("radio", "Grid");
  await advanceAppTime(2999);

  expect(getWrittenCommands()).toEqual([[0x10, 0]]);
  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Grid");
  expect(screen.getByRole("alert")).toHaveTextContent(/Switched to Grid/);
});

test("8. Command rejected", async () => {
  await openDevice(SAC, (simulator) => {
    simulator.setSwitch(SAC.id, "fan", false);
    simulator.setAckMode(SAC.id, "rejected");
    simulator.setAckDelay(SAC.id, 500);
  });

  await pressControl("switch", "Fan");
  expect(getSwitch("Fan")).toBeChecked();
  await advanceAppTime(500);

  expect(getSwitch("Fan")).not.toBeChecked();
  expectText("Device refused the change");
});

test("9. Command timeout", async () => {
  await openDevice(SAC, (simulator) => simulator.setAckMode(SAC.id, "silent"));

  await pressControl("switch", "Alarm");
  await advanceAppTime(2999);
  expect(getSwitch("Alarm")).toBeChecked();
  expectNoText("No response");
  await advanceAppTime(1);

  expect(getSwitch("Alarm")).not.toBeChecked();
  expectText("No response");
});

test("10. Shutdown", async () => {
  const { simulator, getWrittenCommands } = await openDevice();
  simulator.setLatencies({ disconnectMs: 500 });

  const gesture = await startShutdownHold();
  expect(getWrittenCommands()).toEqual([]);
  await completeShutdownHold(gesture);
  expect(getWrittenCommands()).toEqual([[0xf1, 0xa5]]);
  expectNoText("Device shut down");
  await advanceAppTime(500);

  expectText("Device shut down");
  expectScanScreen();
});

test("11. Permission denied", async () => {
  const { simulator } = await createTestApp({
    permissionKind: IS_ANDROID ? "nearbyDevices" : "bluetooth",
    permissionStatus: "undetermined",
    permissionAnswer: "blocked",
  });

  await pressButton("Allow");
  await pressButton("Open settings");
  await advanceAppTime(10_000);

  expect(simulator.getOpenedSystemSettings()).toEqual(["appSettings"]);
  expect(simulator.getScanStartCount()).toBe(0);
});

test("12. Remembered device", async () => {
  const { relaunchApp } = await openDevice();
  await renameDevice("Shop unit");

  const { addDevice } = await relaunchApp({ devices: [AESB] });
  await runInApp(() => addDevice(SAC, -85), 2000);

  expect(getRowNames()).toEqual(["Shop unit", "INV"]);
  expect(getRow(SAC)).toHaveTextContent(new RegExp(`Shop unit${STAR_GLYPH}`));
});
