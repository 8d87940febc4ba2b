import { fireEvent, screen, within } from "@testing-library/react-native";
import { advanceAppTime, createTestApp, pressControl, runInApp } from "../createTestApp";
import { AESB, SAC, SAPS } from "../createTestServices";
import {
  COLORS,
  createDevice,
  createNicknameValues,
  expectNoText,
  expectText,
  getButton,
  getHeading,
  getRadio,
  getRow,
  getRowNames,
  openDevice,
  pressButton,
  renameDevice,
  STAR_GLYPH,
} from "./appHelpers";

const querySpinner = () => screen.queryByRole("progressbar", { name: "Scanning…" });

describe("a row", () => {
  test("shows the badge, name, family, id suffix, RSSI and last seen time", async () => {
    await createTestApp({ devices: [AESB] });

    for (const text of ["AESB", "INV", "Inverter · B710", "−60 dBm", "just now"]) {
      expect(within(getRow(AESB)).getByText(text)).toBeOnTheScreen();
    }
  });

  test("has a star only for a remembered unit", async () => {
    await createTestApp({ devices: [SAC, AESB], storedValues: createNicknameValues([SAC, null]) });

    expect(getRow(SAC)).toHaveTextContent(new RegExp(STAR_GLYPH));
    expect(getRow(SAC)).toHaveAccessibleName(/remembered/);
    expect(getRow(AESB)).not.toHaveTextContent(new RegExp(STAR_GLYPH));
    expect(getRow(AESB)).not.toHaveAccessibleName(/remembered/);
  });

  test("is absent for an unknown type byte", async () => {
    const { simulator } = await createTestApp();
    simulator.addDevice({ id: "other", name: "Other", manufacturerData: [0x04, 0], rssi: -40 });
    await advanceAppTime(1000);

    expect(getRowNames()).toEqual(["SAC"]);
  });

  test("greys out 15 s after the last advertisement and stays enabled", async () => {
    const { simulator } = await createTestApp({ devices: [AESB] });
    simulator.removeDevice(AESB.id);

    await advanceAppTime(14_500);
    expect(screen.getByText("INV")).toHaveStyle({ color: COLORS.text });
    await advanceAppTime(1500);

    expect(screen.getByText("INV")).toHaveStyle({ color: COLORS.secondaryText });
    expect(getRow(AESB)).toHaveAccessibleName(/15 s ago, not seen recently/);
    expect(getRow(AESB)).toBeEnabled();
  });
});

describe("the order", () => {
  const [first, second, third] = ["A", "B", "C"].map(createDevice);

  test("is remembered units first, then the strongest signal", async () => {
    const storedValues = createNicknameValues([third, null]);
    const { addDevice } = await createTestApp({ devices: [], storedValues });
    addDevice(first, -75);
    addDevice(second, -50);
    addDevice(third, -90);
    await advanceAppTime(2000);

    expect(getRowNames()).toEqual(["C", "B", "A"]);
  });

  test("does not change while a finger is on the list", async () => {
    const { simulator } = await createTestApp({ devices: [first, second] });

    await fireEvent(screen.getByTestId("device-list"), "touchStart");
    await runInApp(() => simulator.setRssi(second.id, -40), 3000);
    expect(getRowNames()).toEqual(["A", "B"]);

    await fireEvent(screen.getByTestId("device-list"), "touchEnd");
    await advanceAppTime(1000);
    expect(getRowNames()).toEqual(["B", "A"]);
  });
});

describe("the chips", () => {
  test.each([
    ["SAC", "SAC"],
    ["AESB", "INV"],
  ])("%s keeps only the row %s", async (chipName, expectedName) => {
    await createTestApp({ devices: [SAC, AESB, SAPS] });
    await pressControl("radio", chipName);

    expect(getRadio(chipName)).toBeChecked();
    expect(getRowNames()).toEqual([expectedName]);
  });

  test("explain a filter that hides every row", async () => {
    await createTestApp();
    await pressControl("radio", "SAPS");
    await advanceAppTime(10_000);

    expectText("No SAPS nearby");
    expectNoText(/No compatible devices/);
  });
});

describe("the scan", () => {
  test("shows a spinner for 10 s, then its age", async () => {
    await createTestApp();
    await advanceAppTime(9749);
    expect(querySpinner()).toBeOnTheScreen();

    await advanceAppTime(5001);
    expect(querySpinner()).toBeNull();
    expectText("Last scan 5 s ago");
  });

  test.each([
    ["the empty state", []],
    ["the header", [SAC]],
  ])("restarts from Scan again in %s", async (_location, devices) => {
    const { addDevice } = await createTestApp({ devices });
    await advanceAppTime(10_000);
    addDevice(AESB);
    await pressButton("Scan again");
    await advanceAppTime(250);

    expect(querySpinner()).toBeOnTheScreen();
    expect(getRowNames()).toContain("INV");
  });

  test("stops in the background and restarts in the foreground", async () => {
    const { simulator } = await createTestApp();

    await runInApp(() => simulator.setForeground(false));
    expect(simulator.getActiveScanCount()).toBe(0);
    await runInApp(() => simulator.setForeground(true));
    expect(simulator.getActiveScanCount()).toBe(1);
  });

  test("stops under Settings and restarts on return", async () => {
    const { simulator } = await createTestApp();

    await pressButton("Settings");
    expect(simulator.getActiveScanCount()).toBe(0);
    await pressButton("Back");
    expect(simulator.getActiveScanCount()).toBe(1);
  });

  test("reports a failed start with a remedy, not as an empty result", async () => {
    await createTestApp({ isScanFailing: true });
    await advanceAppTime(10_000);

    expectText("The scan didn't start");
    expectText(/Wait half a minute/);
    expectNoText(/No compatible devices/);
  });

  test("clears the failure when Scan again succeeds", async () => {
    const { simulator } = await createTestApp({ isScanFailing: true });
    simulator.setScanFailure(false);
    await pressButton("Scan again");

    expectNoText("The scan didn't start");
    expect(getRowNames()).toEqual(["SAC"]);
  });

  test("opens the Location settings while Location is off", async () => {
    const { simulator } = await createTestApp({ permissionKind: "location", isLocationOn: false });
    expectText("Location is off");
    await pressButton("Turn on Location");

    expect(simulator.getOpenedSystemSettings()).toEqual(["locationSettings"]);
  });
});

describe("Not in range", () => {
  async function launchWithAbsentUnit(devices = [AESB]) {
    const app = await createTestApp({ devices, storedValues: createNicknameValues([SAC, "Shop"]) });
    await advanceAppTime(10_000);
    return app;
  }

  test("is hidden until a scan has completed", async () => {
    await createTestApp({ devices: [], storedValues: createNicknameValues([SAC, "Shop"]) });

    expectNoText("Not in range");
  });

  test("lists a remembered unit below the empty state", async () => {
    await launchWithAbsentUnit([]);

    expect(screen.root).toHaveTextContent(/No compatible devices.*Not in range.*Shop/);
    expectText("Last connected 2 h ago");
  });

  test("follows the chips", async () => {
    await launchWithAbsentUnit();
    await pressControl("radio", "AESB");

    expectNoText("Shop");
  });

  test("releases a unit that the next scan finds", async () => {
    const { addDevice } = await launchWithAbsentUnit();
    addDevice(SAC);
    await pressButton("Scan again");
    await advanceAppTime(250);

    expectNoText("Not in range");
    expect(getRowNames()).toEqual(["Shop", "INV"]);
  });

  test("shows the last reading and its age after a relaunch", async () => {
    const { simulator, relaunchApp } = await openDevice();
    await renameDevice("Shop");
    await runInApp(() => simulator.setForeground(false));
    jest.setSystemTime(Date.now() + 3 * 3_600_000);

    await relaunchApp({ devices: [] });
    await advanceAppTime(10_000);

    expect(getButton(/Shop/)).toHaveTextContent(/Last reading 3 h ago.*Solar.*228\.9 V/);
  });

  test.each(["Trends", "Activity"])("opens %s without a connection", async (title) => {
    const { simulator } = await launchWithAbsentUnit();
    await pressButton(/Shop/);
    await pressButton(title);

    expect(getHeading(title)).toBeOnTheScreen();
    expect(simulator.getConnectAttemptCount(SAC.id)).toBe(0);
  });
});
