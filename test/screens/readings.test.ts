import { screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { advanceAppTime, pressControl, runInApp } from "../createTestApp";
import { AESB, SAC, SAPS } from "../createTestServices";
import {
  COLORS,
  completeShutdownHold,
  createStoredValues,
  expectNoText,
  expectScanScreen,
  expectText,
  getButton,
  getHeading,
  getSwitch,
  openDevice,
  pressButton,
  queryButton,
  startShutdownHold,
} from "./appHelpers";

const NO_READINGS = { vin: null, vout: null, tempC: null, batteryPct: null };

const queryTag = (tileName: RegExp) =>
  within(getButton(tileName)).queryByText(/Hot|Very hot|Low|stale/);

describe("a SAC", () => {
  test("speaks each reading with its name and unit", async () => {
    await openDevice();

    for (const name of [
      /Input voltage 229\.4 volts/,
      /Output voltage 228\.9 volts/,
      /Temperature 41\.2 degrees Celsius/,
      /Battery 87 percent/,
    ]) {
      expect(getButton(name)).toBeOnTheScreen();
    }
    expect(screen.getByRole("timer")).toHaveAccessibleName("Last update, just now");
  });

  test("fills the battery bar to the reading", async () => {
    await openDevice();

    const widths = getButton(/Battery/)
      .queryAll(() => true)
      .map(({ props }) => StyleSheet.flatten(props.style)?.width);
    expect(widths).toContain("87%");
  });

  test.each([
    ["C", 59.9, "59.9 °C", "text", undefined],
    ["C", 60, "60.0 °C", "warning", "Hot"],
    ["C", 74.9, "74.9 °C", "warning", "Hot"],
    ["C", 75, "75.0 °C", "critical", "Very hot"],
    ["C", -5.5, "−5.5 °C", "text", undefined],
    ["F", 59.9, "139.8 °F", "text", undefined],
    ["F", 60, "140.0 °F", "warning", "Hot"],
    ["F", 75, "167.0 °F", "critical", "Very hot"],
  ] as const)(
    "set to °%s shows %d °C as %s in the %s colour with the tag %s",
    async (tempUnit, tempC, expectedText, expectedColor, expectedTag) => {
      await openDevice(SAC, (simulator) => simulator.setReadings(SAC.id, { tempC }), {
        storedValues: createStoredValues({ "busbar.settings": { tempUnit } }),
      });

      expect(screen.getByText(expectedText)).toHaveStyle({ color: COLORS[expectedColor] });
      expect(queryTag(/Temperature/)?.children[0]).toBe(expectedTag);
    },
  );

  test("marks the battery red and Low from 20 %", async () => {
    const { simulator, updateUnit } = await openDevice();

    await updateUnit(() => simulator.setReadings(SAC.id, { batteryPct: 21 }));
    expect(screen.getByText("21 %")).toHaveStyle({ color: COLORS.text });
    expect(queryTag(/Battery/)).toBeNull();

    await updateUnit(() => simulator.setReadings(SAC.id, { batteryPct: 20 }));
    expect(screen.getByText("20 %")).toHaveStyle({ color: COLORS.critical });
    expect(queryTag(/Battery/)).toHaveTextContent(/Low/);
  });

  test("keeps the last good reading after an invalid frame", async () => {
    const { simulator } = await openDevice();
    await runInApp(() => simulator.sendFrame(SAC.id, [0x01, 0xe8, 0x03]));

    expectText("229.4 V");
  });

  test("opens Trends from a tile", async () => {
    await openDevice();
    await pressButton(/Temperature/);

    expect(getHeading("Trends")).toBeOnTheScreen();
  });
});

describe("without a frame", () => {
  const openSilentUnit = (device = SAC) =>
    openDevice(device, (simulator) => simulator.setFrameStreaming(device.id, false));

  test("every tile shows stale at 5 s and keeps its value", async () => {
    await openSilentUnit();
    await advanceAppTime(4999);
    expectNoText(/stale/);
    await advanceAppTime(1);

    for (const name of [/229\.4 volts/, /228\.9 volts/, /41\.2 degrees/, /87 percent/]) {
      expect(queryTag(name)).toHaveTextContent(/stale/);
    }
    expect(screen.getByRole("timer")).toHaveAccessibleName("Last update, 5 s ago");
    expectText(/Was on Solar/);
  });

  test("the controls stay enabled", async () => {
    await openSilentUnit();
    await advanceAppTime(5000);

    expect(getSwitch("Generator")).toBeEnabled();
  });

  test("the next frame ends the stale state", async () => {
    const { simulator } = await openSilentUnit();
    await advanceAppTime(5000);
    await runInApp(() => simulator.sendStatusFrame(SAC.id));

    expectNoText(/stale/);
  });

  test("a pump's state shows stale", async () => {
    await openSilentUnit(SAPS);
    await advanceAppTime(5000);

    expectText("Pump · stale");
  });
});

describe("banners", () => {
  test("show a fault code with the time it was first seen, until it clears", async () => {
    jest.setSystemTime(new Date(2026, 0, 15, 14, 5, 58));
    const { simulator, updateUnit } = await openDevice();

    await updateUnit(() => simulator.setFaultCode(SAC.id, 17));
    await advanceAppTime(3000);
    expect(screen.getByRole("alert")).toHaveTextContent(/Fault code 17Seen since 14:05/);

    await updateUnit(() => simulator.setFaultCode(SAC.id, 0));
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("show one notice at a time, by severity", async () => {
    const { simulator, updateUnit } = await openDevice();

    await updateUnit(() => simulator.setSwitch(SAC.id, "generator", true));
    expect(screen.getByRole("alert")).toHaveTextContent(/Generator running, not supplying/);

    await updateUnit(() => simulator.setReadings(SAC.id, { vout: 0 }));
    expect(screen.getByRole("alert")).toHaveTextContent(/No output voltage/);
  });

  test("show no notice for stale readings", async () => {
    await openDevice(SAC, (simulator) => {
      simulator.setReadings(SAC.id, { vout: 0 });
      simulator.setFrameStreaming(SAC.id, false);
    });
    await advanceAppTime(5000);

    expectNoText("No output voltage");
  });
});

describe("an AESB or SAPS", () => {
  test("shows the inverter's readings and no changeover control", async () => {
    await openDevice(AESB);

    for (const text of ["227.3 V", "230.1 V", "38.4 °C", "72 %"]) expectText(text);
    expect(screen.getByRole("switch")).toHaveAccessibleName("Power");
    expect(screen.queryByRole("radio")).toBeNull();
  });

  test("shows the pump's running state and hides the unreported tiles", async () => {
    await openDevice(SAPS);

    expectText("Running");
    expectText("231.6 V");
    expectNoText(/Output voltage|Temperature|Battery/);
  });

  test("shows zero as a reading", async () => {
    await openDevice(AESB, (simulator) =>
      simulator.setReadings(AESB.id, { vin: 0, batteryPct: 0 }),
    );

    expectText("0.0 V");
    expect(screen.getByText("0 %")).toHaveStyle({ color: COLORS.critical });
  });

  test("shows a fault code", async () => {
    await openDevice(SAPS, (simulator) => simulator.setFaultCode(SAPS.id, 3));

    expectText("Fault code 3");
  });

  test.each([
    ["AESB", 0x11, AESB],
    ["SAPS", 0x15, SAPS],
  ])("switches an %s off with op %i", async (_type, expectedOp, device) => {
    const { getWrittenCommands } = await openDevice(device);
    await pressControl("switch", "Power");

    expect(getWrittenCommands()).toEqual([[expectedOp, 0]]);
    expect(getSwitch("Power")).not.toBeChecked();
    expectText("Power is off");
  });

  test.each(["power", "reset", "shutdown"] as const)(
    "shows only the %s control when that is the only capability",
    async (capability) => {
      await openDevice(AESB, (simulator) => simulator.setCapabilities(AESB.id, [capability]));

      const controls = {
        power: screen.queryByRole("switch"),
        reset: queryButton("Reset"),
        shutdown: queryButton("Shutdown"),
      };
      const shownNames = Object.entries(controls).flatMap(([name, control]) =>
        control ? name : [],
      );
      expect(shownNames).toEqual([capability]);
    },
  );

  test("shows the state and Monitoring only for a unit that reports nothing", async () => {
    await openDevice(AESB, (simulator) => {
      simulator.setReadings(AESB.id, NO_READINGS);
      simulator.setCapabilities(AESB.id, []);
    });

    expectText("Monitoring only");
    expect(screen.getAllByText("On")).not.toHaveLength(0);
    expectNoText(/voltage|Temperature|Battery|Danger area/);
  });

  test("shuts down through the same confirmation and hold", async () => {
    const { getWrittenCommands } = await openDevice(SAPS);
    await completeShutdownHold(await startShutdownHold());

    expect(getWrittenCommands()).toEqual([[0xf1, 0xa5]]);
    expectScanScreen();
  });
});
