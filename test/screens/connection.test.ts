import { screen } from "@testing-library/react-native";
import type { Simulator } from "../../dev/simulator/createSimulator";
import { advanceAppTime, pressControl, runInApp } from "../createTestApp";
import { AESB, SAC } from "../createTestServices";
import { IS_ANDROID } from "../platform";
import {
  COLORS,
  expectNoText,
  expectScanScreen,
  expectText,
  getButton,
  getHeading,
  getRadio,
  getSheets,
  getSwitch,
  openDevice,
  pressAndroidBack,
  pressButton,
  pressMenuItem,
  pressRow,
} from "./appHelpers";

const getStageLabels = () =>
  screen.getAllByRole("listitem").map(({ props }) => props["aria-label"]);
const connectAnotherPhone = (simulator: Simulator) => simulator.setHeldByAnotherPhone(SAC.id, true);
const refusePairing = (simulator: Simulator) => simulator.setPairingState(SAC.id, "refused");

function expectDotColor(backgroundColor: string) {
  expect(screen.getByTestId("connection-dot")).toHaveStyle({ backgroundColor });
}

function expectControlsDisabled() {
  const controls = [...screen.getAllByRole("switch"), ...screen.getAllByRole("radio")];
  for (const control of [...controls, getButton("Reset"), getButton("Shutdown")]) {
    expect(control).toBeDisabled();
  }
}

describe("the connecting overlay", () => {
  test("advances through its stages to the Device screen", async () => {
    await openDevice(SAC, undefined, { latencies: { connectMs: 500, discoveryMs: 500 } });
    expect(getStageLabels()).toEqual([
      "Connecting, in progress",
      "Reading device, waiting",
      "Ready, waiting",
    ]);

    await advanceAppTime(500);
    expect(getStageLabels()).toEqual([
      "Connecting, done",
      "Reading device, in progress",
      "Ready, waiting",
    ]);

    await advanceAppTime(500);
    expect(getSheets()).toEqual([]);
    expectText("229.4 V");
  });

  test.each([
    ["Connecting", { connectMs: 500 }],
    ["Reading device", { discoveryMs: 500 }],
  ])("returns to Scan without a link on Cancel during %s", async (_stage, latencies) => {
    const { simulator } = await openDevice(SAC, undefined, { latencies });
    await pressButton("Cancel");
    await advanceAppTime(1000);

    expectScanScreen();
    expect(simulator.getOpenLinkCount()).toBe(0);
  });

  test("shows the timeout at 10 s with a hint about another phone", async () => {
    await openDevice(SAC, connectAnotherPhone);
    await advanceAppTime(9999);
    expectNoText("Retry");
    await advanceAppTime(1);

    expectText("The unit didn't answer");
    expectText(/If another phone is connected/);
  });

  test("connects on Retry", async () => {
    const { simulator } = await openDevice(SAC, connectAnotherPhone);
    await advanceAppTime(10_000);
    simulator.setHeldByAnotherPhone(SAC.id, false);
    await pressButton("Retry");

    expectText("229.4 V");
  });

  test("asks the user to accept a pending pairing request", async () => {
    await openDevice(SAC, (simulator) => simulator.setPairingState(SAC.id, "pending"));
    await advanceAppTime(1000);

    expectText("Waiting for pairing. Accept the request on your phone.");
  });

  // Each failure is injected during service discovery, which takes 500 ms.
  test.each<[string, RegExp, (simulator: Simulator) => void]>([
    ["Connection lost", /Move closer/, (simulator) => simulator.simulateLinkLoss(SAC.id)],
    ["Bluetooth is off", /Turn on Bluetooth and/, (simulator) => simulator.setAdapterState("off")],
    [
      "Permission is turned off",
      /Allow Bluetooth for Busbar/,
      (simulator) => simulator.setAdapterState("unauthorized"),
    ],
    ["Unsupported firmware", /Update the app/, (simulator) => simulator.setFrameVersion(SAC.id, 2)],
    [
      "The unit sent no readings",
      /contact your installer/,
      (simulator) => simulator.setReadings(SAC.id, { batteryPct: 101 }),
    ],
  ])("shows %j with its remedy and Retry", async (expectedCause, expectedRemedy, injectFailure) => {
    const { simulator } = await openDevice(SAC, undefined, { latencies: { discoveryMs: 500 } });
    await runInApp(() => injectFailure(simulator), 10_500);

    expectText(expectedCause);
    expectText(expectedRemedy);
    expect(getButton("Retry")).toBeOnTheScreen();
  });

  test("shows a refused connection with its remedy", async () => {
    await openDevice(SAC, (simulator) => simulator.setConnectionAllowed(SAC.id, false));

    expectText("Couldn't connect");
    expectText(/no other phone is connected/);
  });

  test("opens the Bluetooth settings for a unit that lost its pairing", async () => {
    const { simulator } = await openDevice(SAC, (simulator) =>
      simulator.setPairingState(SAC.id, "lost"),
    );
    expectText("The unit lost its pairing");
    await pressButton("Bluetooth settings");

    expect(simulator.getOpenedSystemSettings()).toEqual(["bluetoothSettings"]);
  });
});

describe("the link", () => {
  async function openDeviceAndDropLink() {
    const app = await openDevice();
    app.simulator.setConnectionAllowed(SAC.id, false);
    await runInApp(() => app.simulator.simulateLinkLoss(SAC.id));
    return app;
  }

  test("shows the name, a green dot and the RSSI while connected", async () => {
    await openDevice();

    expect(getHeading("SAC")).toBeOnTheScreen();
    expectText("Connected · −60 dBm");
    expectDotColor(COLORS.success);
  });

  test("shows an amber dot, the last readings and disabled controls while reconnecting", async () => {
    await openDeviceAndDropLink();

    expectText("Reconnecting · 1 of 3");
    expectDotColor(COLORS.warningIndicator);
    expectText("229.4 V");
    expectControlsDisabled();
  });

  test("shows a grey dot and Reconnect after the attempts at 1, 3 and 7 s", async () => {
    await openDeviceAndDropLink();
    await advanceAppTime(6999);
    expectText("Reconnecting · 3 of 3");
    await advanceAppTime(1);

    expectText("Disconnected");
    expectDotColor(COLORS.outline);
    expect(getButton("Reconnect")).toBeOnTheScreen();
  });

  test.each<[string, (simulator: Simulator) => Promise<void>]>([
    ["on Reconnect", () => pressButton("Reconnect")],
    [
      "on return from the background",
      async (simulator) => {
        await runInApp(() => simulator.setForeground(false));
        await runInApp(() => simulator.setForeground(true));
      },
    ],
  ])("is restored %s", async (_trigger, restoreLink) => {
    const { simulator } = await openDeviceAndDropLink();
    await advanceAppTime(7000);
    simulator.setConnectionAllowed(SAC.id, true);
    await restoreLink(simulator);

    expectDotColor(COLORS.success);
    expect(getSwitch("Fan")).toBeEnabled();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("stays on the Device screen with a remedy while Bluetooth is off", async () => {
    const { simulator } = await openDevice();
    await runInApp(() => simulator.setAdapterState("off"));

    expect(getHeading("SAC")).toBeOnTheScreen();
    expectText("Bluetooth is off");
    expect(getButton("Turn on Bluetooth")).toBeOnTheScreen();
    expectControlsDisabled();
  });

  test("is restored when Bluetooth is turned on again", async () => {
    const { simulator } = await openDevice();
    await runInApp(() => simulator.setAdapterState("off"), 1000);
    await runInApp(() => simulator.setAdapterState("on"));

    expect(getSwitch("Fan")).toBeEnabled();
  });
});

describe("Secure pairing required", () => {
  test("shows with the readings and disabled controls on an unencrypted link", async () => {
    const { getWrittenCommands } = await openDevice(SAC, (simulator) =>
      simulator.setLinkSecurity(SAC.id, false),
    );
    await pressControl("switch", "Fan");

    expectText("Secure pairing required");
    expectText("229.4 V");
    expectControlsDisabled();
    expect(getWrittenCommands()).toEqual([]);
  });

  test("shows without readings or controls after a refused pairing", async () => {
    await openDevice(SAC, refusePairing);

    expectText("Pair to use the controls.");
    expectText("No readings yet");
    expect(screen.queryByRole("switch")).toBeNull();
  });

  test("ends when Pair succeeds", async () => {
    const { simulator } = await openDevice(SAC, refusePairing);
    simulator.setPairingState(SAC.id, "paired");
    await pressButton("Pair");

    expectNoText("Secure pairing required");
    expect(getRadio("Grid")).toBeEnabled();
  });

  test("says that the pairing was lost for a unit that this phone had paired with", async () => {
    const { simulator } = await openDevice();
    await pressMenuItem("Remember");
    await runInApp(() => simulator.setLinkSecurity(SAC.id, false));

    expectText(/The pairing was lost/);
  });
});

describe("leaving the Device screen", () => {
  test("with Disconnect releases the link and does not reconnect", async () => {
    const { simulator } = await openDevice();
    await pressButton("Disconnect");
    await advanceAppTime(8000);

    expectScanScreen();
    expect([simulator.getOpenLinkCount(), simulator.getConnectAttemptCount(SAC.id)]).toEqual([
      0, 1,
    ]);
  });

  if (IS_ANDROID) {
    test("with the back button releases the link", async () => {
      const { simulator } = await openDevice();
      await pressAndroidBack();

      expectScanScreen();
      expect(simulator.getOpenLinkCount()).toBe(0);
    });
  }

  test.each(["Trends", "Activity"])("for %s keeps the link", async (title) => {
    const { simulator } = await openDevice();
    await pressButton(title);

    expect(getHeading(title)).toBeOnTheScreen();
    expect(simulator.isConnected(SAC.id)).toBe(true);
  });

  test("for another unit shows none of the first unit's readings", async () => {
    await openDevice(SAC, undefined, { devices: [SAC, AESB] });
    await pressButton("Disconnect");
    await pressRow(AESB);

    expectText("227.3 V");
    expectNoText("229.4 V");
  });
});
