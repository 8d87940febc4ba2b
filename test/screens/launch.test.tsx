import { render, screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { Profiler } from "react";
import { StyleSheet } from "react-native";
import { App } from "@/App";
import { createServices } from "@/composition/createServices";
import { PALETTES } from "@/design-system/palette";
import { injectRenderError } from "../../dev/renderError";
import { createSimulator } from "../../dev/simulator/createSimulator";
import { advanceAppTime, createTestApp, pressControl, runInApp } from "../createTestApp";
import { SAC } from "../createTestServices";
import {
  createStoredValues,
  expectNoText,
  expectScanScreen,
  expectText,
  getButton,
  getHeading,
  getRowNames,
  getSheets,
  getSwitch,
  openDevice,
  pressButton,
  queryButton,
} from "./appHelpers";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

describe.each([
  ["nearbyDevices", /needs the Nearby devices permission/, /allow Nearby devices/],
  ["location", /needs the Location permission/, /allow Location/],
  ["bluetooth", /needs Bluetooth access/, /turn on Bluetooth for Busbar/],
] as const)("the gate for the %s permission", (permissionKind, expectedReason, expectedRemedy) => {
  const firstLaunch = { permissionKind, permissionStatus: "undetermined" } as const;

  test("gives the reason before any prompt or scan", async () => {
    const { simulator } = await createTestApp(firstLaunch);

    expectText(expectedReason);
    expect([simulator.getPermissionPromptCount(), simulator.getScanStartCount()]).toEqual([0, 0]);
  });

  test("leads to Scan after Allow", async () => {
    await createTestApp(firstLaunch);
    await pressButton("Allow");
    await advanceAppTime(250);

    expect(getRowNames()).toEqual(["SAC"]);
  });

  test("names the setting after a permanent denial", async () => {
    await createTestApp({ ...firstLaunch, permissionAnswer: "blocked" });
    await pressButton("Allow");

    expectText(expectedRemedy);
    expect(getButton("Open settings")).toBeOnTheScreen();
  });

  test("offers Ask again after a permanent denial only on Android", async () => {
    await createTestApp({ ...firstLaunch, permissionAnswer: "blocked" });
    await pressButton("Allow");

    expect(queryButton("Ask again") !== null).toBe(permissionKind !== "bluetooth");
  });

  test("leads to Scan when the permission is granted in the system settings", async () => {
    const { simulator } = await createTestApp({ ...firstLaunch, permissionAnswer: "blocked" });
    await pressButton("Allow");

    await runInApp(() => simulator.setForeground(false));
    await runInApp(() => simulator.setPermissionStatus("granted"));
    await runInApp(() => simulator.setForeground(true));

    expectScanScreen();
  });
});

describe("the gate", () => {
  test("offers Allow again after a single denial", async () => {
    await createTestApp({ permissionStatus: "undetermined", permissionAnswer: "denied" });
    await pressButton("Allow");

    expectText("Permission needed");
    expect(getButton("Allow")).toBeOnTheScreen();
  });

  test("returns when the permission is revoked in the background", async () => {
    const { simulator } = await createTestApp();

    await runInApp(() => simulator.setForeground(false));
    await runInApp(() => simulator.setPermissionStatus("denied"));
    await runInApp(() => simulator.setForeground(true));

    expect(getButton("Allow")).toBeOnTheScreen();
  });

  test("opens Android's enable prompt and leads to Scan once Bluetooth is on", async () => {
    const { simulator } = await createTestApp({
      adapterState: "off",
      isEnableRequestAccepted: true,
    });
    await pressButton("Turn on Bluetooth");

    expect(simulator.getOpenedSystemSettings()).toEqual(["bluetoothEnable"]);
    expectScanScreen();
  });

  test("points to Control Centre on iOS while Bluetooth is off", async () => {
    await createTestApp({ permissionKind: "bluetooth", adapterState: "off" });
    await pressButton("Allow");

    expect(getHeading("Turn on Bluetooth")).toBeOnTheScreen();
    expectText(/Open Control Centre/);
    expect(screen.queryByRole("button")).toBeNull();
  });

  test("explains a phone without Bluetooth LE", async () => {
    await createTestApp({ adapterState: "unsupported" });

    expectText("Bluetooth isn't available");
    expectText(/Use another phone or tablet/);
  });

  test("stays hidden while the adapter state is unknown", async () => {
    await createTestApp({ adapterState: "unknown" });

    expectText("Looking for your units");
  });

  test("does not return on iOS at the launch after Allow", async () => {
    const { relaunchApp } = await createTestApp({ permissionKind: "bluetooth" });
    await pressButton("Allow");
    await relaunchApp();

    expectScanScreen();
  });
});

describe("with a stored dark theme and French", () => {
  /** Returns every text and background colour that is drawn. */
  function listDrawnValues() {
    return screen.container
      .queryAll(() => true)
      .flatMap(({ props, children }) => [
        StyleSheet.flatten(props.style)?.backgroundColor,
        ...children,
      ])
      .filter((value) => typeof value === "string");
  }

  async function renderBeforeLaunch() {
    jest.mocked(SplashScreen.hide).mockClear();
    const storedValues = createStoredValues({
      "busbar.settings": { theme: "dark", language: "fr" },
    });
    const services = createServices(createSimulator({ storedValues }).adapters);
    const drawnValues: string[] = [];
    let isRendered = false;
    await render(
      <Profiler id="app" onRender={() => isRendered && drawnValues.push(...listDrawnValues())}>
        <App services={services} />
      </Profiler>,
    );
    isRendered = true;
    return { services, drawnValues };
  }

  test("nothing is drawn and the splash screen stays until the settings are read", async () => {
    const { services } = await renderBeforeLaunch();
    expect(listDrawnValues()).toEqual([]);
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    await runInApp(services.launch);
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  test("no commit has the light background or the English title", async () => {
    const { services, drawnValues } = await renderBeforeLaunch();
    await runInApp(services.launch, 250);

    expect(drawnValues).toContain(PALETTES.dark.background);
    expect(drawnValues).toContain("Appareils");
    expect(drawnValues).not.toContain(PALETTES.light.background);
    expect(drawnValues).not.toContain("Devices");
  });
});

describe("connect at launch", () => {
  async function enableLaunchConnection() {
    const app = await openDevice();
    await pressButton("Device menu");
    await pressControl("switch", "Connect at launch");
    return app;
  }

  test("is off for a unit that is only remembered", async () => {
    const { relaunchApp } = await openDevice();
    await pressButton("Device menu");
    expect(getSwitch("Connect at launch")).not.toBeChecked();
    await pressButton("Remember");

    const { simulator } = await relaunchApp();
    expect(simulator.getConnectAttemptCount(SAC.id)).toBe(0);
  });

  test("remembers the unit", async () => {
    await enableLaunchConnection();

    expect(getSwitch("Connect at launch")).toBeChecked();
    expect(getButton("Forget")).toBeOnTheScreen();
  });

  test("reaches live readings without a tap", async () => {
    const { relaunchApp } = await enableLaunchConnection();
    await relaunchApp();

    expectText("229.4 V");
  });

  test.each([0, 1000])("starts no scan when the connect takes %i ms", async (connectMs) => {
    const { relaunchApp } = await enableLaunchConnection();
    const { simulator } = await relaunchApp({ latencies: { connectMs } });
    await advanceAppTime(1000);

    expect(simulator.getScanStartCount()).toBe(0);
  });

  test("reaches live readings when the link comes up after the first screen", async () => {
    const { relaunchApp } = await enableLaunchConnection();
    await relaunchApp({ latencies: { connectMs: 1000 } });
    await advanceAppTime(1000);

    expectText("229.4 V");
  });

  test("leads to Scan on Cancel", async () => {
    const { relaunchApp } = await enableLaunchConnection();
    const { simulator } = await relaunchApp({ devices: [] });
    await pressButton("Cancel");

    expectScanScreen();
    expect([simulator.getPendingConnectCount(), simulator.getActiveScanCount()]).toEqual([0, 1]);
  });

  test("stops after it is switched off", async () => {
    const { relaunchApp } = await enableLaunchConnection();
    await pressControl("switch", "Connect at launch");
    await relaunchApp();

    expectScanScreen();
  });

  test("is unavailable for a unit that is not paired", async () => {
    await openDevice(SAC, (simulator) => simulator.setPairingState(SAC.id, "refused"));
    await pressButton("Device menu");

    expect(getSwitch("Connect at launch")).toBeDisabled();
    expectText("Pair with this unit first");
  });
});

describe("a render error", () => {
  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, "error").mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  test("shows the recovery screen without the error's message and releases the link", async () => {
    const { services, simulator } = await openDevice();
    await runInApp(() => injectRenderError(services));

    expectText("Something went wrong");
    expectNoText(/Simulated/);
    expect(simulator.isConnected(SAC.id)).toBe(false);
  });

  test("recovers to Scan, without the confirmation that was open", async () => {
    const { services } = await openDevice();
    await pressButton("Reset");
    await runInApp(() => injectRenderError(services));
    await advanceAppTime(500);
    await pressButton("Restart Busbar");

    expectScanScreen();
    expect(getSheets()).toEqual([]);
  });
});
