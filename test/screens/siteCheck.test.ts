import { fireEvent, screen } from "@testing-library/react-native";
import { advanceAppTime, createTestApp, runInApp } from "../createTestApp";
import { AESB, SAC, SAPS } from "../createTestServices";
import {
  createDevice,
  expectNoText,
  expectScanScreen,
  expectText,
  getButton,
  getHeading,
  getSheets,
  pressButton,
  queryButton,
} from "./appHelpers";

const TWELVE_UNITS = Array.from({ length: 12 }, (_, index) => createDevice("Board", index + 1));

/** Each unit takes 1 s to connect. */
async function openSiteCheck(devices = [SAC]) {
  jest.setSystemTime(new Date(2026, 0, 15, 14, 5));
  const app = await createTestApp({ devices, latencies: { connectMs: 1000 } });
  await pressButton("Site check");
  return app;
}

/** The units are read in the order SAC, SAPS, AESB. */
async function openThreeUnits() {
  const app = await openSiteCheck();
  app.addDevice(SAPS, -70);
  app.addDevice(AESB, -80);
  await advanceAppTime(500);
  return app;
}

async function readAllUnits(durationMs: number) {
  await pressButton("Read all");
  await advanceAppTime(durationMs);
}

/** The row's own button, as opposed to its Exclude or Include button. */
const getUnitRow = (idSuffix: string) => getButton(new RegExp(`^(?!Exclude|Include).*${idSuffix}`));

describe("twelve units", () => {
  test("are read with one tap, without a write, a sheet or a Device screen", async () => {
    const { simulator } = await openSiteCheck(TWELVE_UNITS);
    expectText("0 of 12");
    await pressButton("Read all");

    for (let position = 1; position <= 12; position += 1) {
      expectText(new RegExp(`^Reading ${position} of 12`));
      expect(getSheets()).toEqual([]);
      await advanceAppTime(1000);
    }

    expectText("12 of 12");
    expect(TWELVE_UNITS.flatMap(({ id }) => simulator.getWrittenFrames(id))).toEqual([]);
    expect(simulator.getOpenLinkCount()).toBe(0);
  });

  test("show the one with the fault first", async () => {
    const { simulator } = await openSiteCheck(TWELVE_UNITS);
    simulator.setFaultCode(TWELVE_UNITS[10].id, 17);
    await readAllUnits(12_000);

    expectText("1 unit has a fault");
    expect(getUnitRow("0011")).toHaveTextContent(/Fault code 17/);
    expect(screen.root).toHaveTextContent(/Needs attention[^·]*0011.*Checked.*0001/);
  });
});

test("a checked unit shows its readings, No fault and the time", async () => {
  await openSiteCheck();
  await readAllUnits(1000);

  expect(getUnitRow("4F2A")).toHaveTextContent(/228\.9 V · 41\.2 °C · 87 %.*No fault · 14:05/);
});

test("a changeover without output needs attention", async () => {
  const { simulator } = await openSiteCheck();
  simulator.setReadings(SAC.id, { vout: 0 });
  await readAllUnits(1000);

  expect(getUnitRow("4F2A")).toHaveTextContent(/No output voltage · 14:05/);
});

test("a known fault stays visible when the next read fails", async () => {
  const { simulator } = await openSiteCheck();
  simulator.setFaultCode(SAC.id, 17);
  await readAllUnits(1000);
  simulator.setConnectionAllowed(SAC.id, false);
  await readAllUnits(1000);

  expect(getUnitRow("4F2A")).toHaveTextContent(/Fault code 17 · 14:05.*Couldn't connect/);
});

test("Scan for more units adds a unit that the first scan missed", async () => {
  const { addDevice } = await openSiteCheck();
  await advanceAppTime(10_000);
  addDevice(AESB);
  await pressButton("Scan for more units");
  await advanceAppTime(500);

  expectText("0 of 2");
});

test("a site without units shows the empty state", async () => {
  await openSiteCheck([]);
  await advanceAppTime(10_000);

  expectText("No compatible devices found.");
  expect(getButton("Scan again")).toBeOnTheScreen();
});

describe("an excluded unit", () => {
  test("is neither counted nor connected to", async () => {
    const { simulator } = await openThreeUnits();
    await pressButton("Exclude PMP 09C3");
    await readAllUnits(2000);

    expectText("2 of 2");
    expect(screen.root).toHaveTextContent(/Excluded.*PMP/);
    expect(simulator.getConnectAttemptCount(SAPS.id)).toBe(0);
  });

  test("disables Read all until it is included, when it is the only unit", async () => {
    await openSiteCheck();
    await pressButton("Exclude SAC 4F2A");
    expect(getButton("Read all")).toBeDisabled();

    await pressButton("Include SAC 4F2A");
    expect(getButton("Read all")).toBeEnabled();
  });
});

describe("a unit that waits for pairing", () => {
  async function waitForPairing() {
    const app = await openThreeUnits();
    app.simulator.setPairingState(SAC.id, "pending");
    await readAllUnits(2000);
    return app;
  }

  test("says so and can be skipped", async () => {
    await waitForPairing();
    expectText("Waiting for pairing");
    await pressButton("Skip");
    await advanceAppTime(2000);

    expect(getUnitRow("4F2A")).toHaveTextContent(/Skipped/);
    expectText("2 of 3");
  });

  test("is read once the user accepts", async () => {
    const { simulator } = await waitForPairing();
    await runInApp(() => simulator.setPairingState(SAC.id, "paired"), 2000);

    expectText("3 of 3");
  });
});

describe("a run", () => {
  test("names the cause for a failed unit and reads the rest", async () => {
    const { simulator } = await openThreeUnits();
    simulator.setHeldByAnotherPhone(SAC.id, true);
    await readAllUnits(12_000);

    expect(getUnitRow("4F2A")).toHaveTextContent(/The unit didn't answer/);
    expectText("2 of 3");
  });

  test("ignores a tap on a row", async () => {
    const { simulator } = await openThreeUnits();
    await readAllUnits(0);
    await fireEvent.press(getUnitRow("B710"));

    expect(simulator.getConnectAttemptCount(AESB.id)).toBe(0);
  });

  test("keeps the finished results on Cancel", async () => {
    await openThreeUnits();
    await readAllUnits(1500);
    await pressButton("Cancel");
    await advanceAppTime(3000);

    expectText("1 of 3");
    expect(getButton("Read all")).toBeEnabled();
  });

  test("ends when the user leaves the screen", async () => {
    const { simulator } = await openThreeUnits();
    await readAllUnits(1500);
    await pressButton("Back");
    await advanceAppTime(3000);

    expectScanScreen();
    expect([simulator.getConnectAttemptCount(AESB.id), simulator.getOpenLinkCount()]).toEqual([
      0, 0,
    ]);
  });

  test("ends with a remedy when Bluetooth is turned off", async () => {
    const { simulator } = await openThreeUnits();
    await readAllUnits(1500);
    await runInApp(() => simulator.setAdapterState("off"));

    expectText("Bluetooth is off");
    expectText("1 of 3");
    expect(getButton("Read all")).toBeDisabled();
    expect(queryButton("Cancel")).toBeNull();
  });
});

test("a unit that the installer opens and resets shows its last reset", async () => {
  await openSiteCheck();
  await fireEvent.press(getUnitRow("4F2A"));
  await advanceAppTime(1000);
  for (const name of ["Reset", "Reset", "Disconnect"]) await pressButton(name);

  expect(getHeading("Site check")).toBeOnTheScreen();
  expect(getUnitRow("4F2A")).toHaveTextContent(/reset 14:05/);
});

describe("the check", () => {
  test("survives a relaunch with no unit in range", async () => {
    const { simulator, relaunchApp } = await openThreeUnits();
    simulator.setFaultCode(AESB.id, 17);
    await pressButton("Exclude PMP 09C3");
    await readAllUnits(2000);

    jest.setSystemTime(new Date(2026, 0, 16, 9, 0));
    await relaunchApp({ devices: [] });
    await pressButton("Site check");

    expectText("Started Thu, Jan 15 14:05");
    expectText("2 of 2");
    expect(getUnitRow("B710")).toHaveTextContent(/Fault code 17/);
  });

  test.each([
    ["New check", "0 of 1"],
    ["Cancel", "1 of 1"],
  ])("after %j in the New check confirmation shows %j", async (answer, expectedCount) => {
    await openSiteCheck();
    await readAllUnits(1000);
    await pressButton("New check");
    await pressButton(answer);
    await advanceAppTime(500);

    expectText(expectedCount);
  });

  test("says when it is not being saved", async () => {
    const { simulator } = await openSiteCheck();
    expectNoText("This check isn't being saved");
    simulator.setStorageFailure("write");
    await readAllUnits(1000);

    expectText("This check isn't being saved");
    expectText("1 of 1");
  });
});
