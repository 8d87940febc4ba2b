import { fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import type { Simulator } from "../../dev/simulator/createSimulator";
import { advanceAppTime, pressControl, runInApp } from "../createTestApp";
import { SAC } from "../createTestServices";
import {
  completeShutdownHold,
  expectNoText,
  expectScanScreen,
  expectText,
  getButton,
  getHeading,
  getRadio,
  getSheets,
  getSwitch,
  openDevice,
  pressButton,
  startShutdownHold,
} from "./appHelpers";

const openSlowUnit = () => openDevice(SAC, (simulator) => simulator.setAckDelay(SAC.id, 500));
const dropLinkOnWrite = (simulator: Simulator) => simulator.setWriteMode(SAC.id, "dropLink");

describe("a pending command", () => {
  test("shows a spinner on its segment and keeps the reported source highlighted", async () => {
    await openSlowUnit();
    await pressControl("radio", "House");

    expect(within(getRadio("House")).getByRole("progressbar")).toBeOnTheScreen();
    expect(getRadio("Solar")).toBeChecked();
    await advanceAppTime(500);
    expect(screen.queryByRole("progressbar")).toBeNull();
  });

  test("moves its switch at once and shows no toast before the ack", async () => {
    await openSlowUnit();
    await pressControl("switch", "Alarm");

    expect(getSwitch("Alarm")).toBeChecked();
    expect(getSwitch("Alarm")).toBeBusy();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("disables every control until it resolves", async () => {
    await openSlowUnit();
    const getControls = () => [getSwitch("Fan"), getRadio("Grid"), getButton("Shutdown")];

    await pressControl("switch", "Alarm");
    for (const control of getControls()) expect(control).toBeDisabled();
    await advanceAppTime(500);
    for (const control of getControls()) expect(control).toBeEnabled();
  });
});

describe("the outcome", () => {
  test.each([
    ["Fan", [0x13, 0], "Fan is off"],
    ["Alarm", [0x14, 1], "Alarm is on"],
    ["Generator", [0x12, 1], "Generator start accepted"],
  ])("of a tap on %s is the command %j and the toast %j", async (name, command, expectedToast) => {
    const { getWrittenCommands } = await openDevice();
    await pressControl("switch", name);

    expect(getWrittenCommands()).toEqual([command]);
    expectText(expectedToast);
  });

  test("plays the success haptic after the tap haptic", async () => {
    const { simulator } = await openDevice();
    await pressControl("radio", "House");

    expect(simulator.getPlayedHaptics()).toEqual(["tap", "success"]);
  });

  test("is announced to a screen reader", async () => {
    await openDevice();
    await pressControl("radio", "House");

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      "Switched to House",
      { queue: true },
    );
  });

  test("has a toast that disappears within 3 s", async () => {
    await openDevice();
    await pressControl("radio", "House");
    expectText("Switched to House");

    await advanceAppTime(3000);
    expectNoText("Switched to House");
  });

  test("of a busy unit is a refusal that keeps the source", async () => {
    await openDevice(SAC, (simulator) => simulator.setAckMode(SAC.id, "busy"));
    await pressControl("radio", "Grid");

    expect(screen.getByRole("alert")).toHaveTextContent(/Device refused the change.*unit is busy/);
    expect(getRadio("Solar")).toBeChecked();
  });

  test("is unknown when the link drops before the ack", async () => {
    await openDevice(SAC, dropLinkOnWrite);
    await pressControl("switch", "Fan");
    await advanceAppTime(300);

    expectText("Connection lost before the device confirmed");
    expect(getSwitch("Fan")).toBeChecked();
  });
});

describe("the source selector", () => {
  test("sends nothing for the active source", async () => {
    const { getWrittenCommands } = await openDevice();
    await pressControl("radio", "Solar");

    expect(getWrittenCommands()).toEqual([]);
  });

  test("blocks Generator with a hint while the generator is stopped", async () => {
    const { getWrittenCommands } = await openDevice();
    await pressControl("radio", "Generator");

    expectText("Start the generator first");
    expect(getWrittenCommands()).toEqual([]);
  });

  test("allows Generator once the unit reports it running", async () => {
    await openDevice();
    await pressControl("switch", "Generator");
    expect(getSwitch("Generator")).not.toBeChecked();

    await advanceAppTime(5000);
    await pressControl("radio", "Generator");
    expect(getRadio("Generator")).toBeChecked();
  });
});

describe("stopping a supply", () => {
  const openRunningUnit = (source: "GRID" | "SOLAR" | "GEN") =>
    openDevice(SAC, (simulator) => {
      simulator.setSwitch(SAC.id, "generator", true);
      simulator.setSource(SAC.id, source);
      simulator.setFrameStreaming(SAC.id, false);
    });

  test.each([
    ["Generator", "GEN", 0, /generator is the active source/, "Stop generator", 0x12],
    ["Inverter", "SOLAR", 0, /Solar is the active source/, "Turn off inverter", 0x11],
    ["Generator", "GRID", 5000, /readings are out of date/, "Stop generator", 0x12],
    ["Inverter", "GRID", 5000, /readings are out of date/, "Turn off inverter", 0x11],
  ] as const)(
    "asks first for %s on %s with readings %i ms old",
    async (name, source, ageMs, expectedConsequence, actionLabel, expectedOp) => {
      const { getWrittenCommands } = await openRunningUnit(source);
      await advanceAppTime(ageMs);
      await pressControl("switch", name);
      expectText(expectedConsequence);
      expect(getWrittenCommands()).toEqual([]);

      await pressButton(actionLabel);
      expect(getWrittenCommands()).toEqual([[expectedOp, 0]]);
    },
  );

  test("does not ask while another source supplies", async () => {
    const { getWrittenCommands } = await openRunningUnit("GRID");
    await pressControl("switch", "Inverter");

    expect(getWrittenCommands()).toEqual([[0x11, 0]]);
  });

  test("sends nothing and keeps the switch on after Cancel", async () => {
    const { getWrittenCommands } = await openRunningUnit("GEN");
    await pressControl("switch", "Generator");
    await pressButton("Cancel");

    expect(getWrittenCommands()).toEqual([]);
    expect(getSwitch("Generator")).toBeChecked();
  });
});

describe("Reset", () => {
  test("names the unit and the consequence before it sends", async () => {
    const { getWrittenCommands } = await openDevice();
    await pressButton("Reset");

    expect(getHeading("Reset SAC?")).toBeOnTheScreen();
    expectText(/4F2A/);
    expectText(/may lose power for a moment/);
    expect(getWrittenCommands()).toEqual([]);
  });

  test("shows the restart and reconnects after 5 s", async () => {
    const { getWrittenCommands } = await openDevice();
    await pressButton("Reset");
    await pressButton("Reset");
    expect(getWrittenCommands()).toEqual([[0xf0, 0]]);

    await advanceAppTime(4999);
    expectText("The unit is restarting");
    await advanceAppTime(1);
    expectText(/^Connected/);
  });
});

describe("Shutdown", () => {
  const getHoldButton = () => getButton("Hold to shut down");
  const performAction = (actionName: string) =>
    fireEvent(getHoldButton(), "accessibilityAction", { nativeEvent: { actionName } });

  async function openHoldStep() {
    const app = await openDevice();
    await pressButton("Shutdown");
    await pressButton("Continue");
    return app;
  }

  test("names the unit and the consequence before it offers the hold", async () => {
    await openDevice();
    await pressButton("Shutdown");

    expect(getHeading("Shut down SAC?")).toBeOnTheScreen();
    expectText(/can't turn it back on from this app/);
    expectNoText("Hold to shut down");
  });

  test("sets the native recognizer's minDuration to 2 s", async () => {
    await openHoldStep();

    expect(getByGestureTestId("hold-gesture").config).toMatchObject({ minDurationMs: 2000 });
  });

  test.each(["fail", "cancel"] as const)("sends nothing when the hold ends in %s", async (end) => {
    const { getWrittenCommands } = await openDevice();
    const gesture = await startShutdownHold();
    expectText("Keep holding…");
    await runInApp(() => gesture[end](), 3000);

    expectText("Hold to shut down");
    expect(getWrittenCommands()).toEqual([]);
  });

  test.each<[string, (simulator: Simulator) => void]>([
    ["the link drops", (simulator) => simulator.simulateLinkLoss(SAC.id)],
    ["the app enters the background", (simulator) => simulator.setForeground(false)],
  ])("closes without sending when %s during the hold", async (_event, interruptHold) => {
    const { simulator, getWrittenCommands } = await openDevice();
    await startShutdownHold();
    await runInApp(() => interruptHold(simulator), 3000);

    expect(getSheets()).toEqual([]);
    expect(getWrittenCommands()).toEqual([]);
  });

  test("is sent by the screen reader action Shut down now", async () => {
    const { getWrittenCommands } = await openHoldStep();
    const [{ name, label }] = getHoldButton().props.accessibilityActions;
    await performAction(name);
    await advanceAppTime();

    expect(label).toBe("Shut down now");
    expect(getWrittenCommands()).toEqual([[0xf1, 0xa5]]);
  });

  test("is not sent by a plain activation", async () => {
    const { getWrittenCommands } = await openHoldStep();
    await fireEvent.press(getHoldButton());
    await performAction("activate");
    await advanceAppTime(3000);

    expect(getWrittenCommands()).toEqual([]);
  });

  test("does not reconnect", async () => {
    const { simulator } = await openDevice();
    await completeShutdownHold(await startShutdownHold());
    await advanceAppTime(8000);

    expectScanScreen();
    expect(simulator.getConnectAttemptCount(SAC.id)).toBe(1);
  });

  test.each<[string, (simulator: Simulator) => void]>([
    ["Connection lost before the device confirmed", dropLinkOnWrite],
    ["Device refused the change", (simulator) => simulator.setAckMode(SAC.id, "rejected")],
  ])("stays on the Device screen after %j", async (expectedToast, prepareUnit) => {
    await openDevice(SAC, prepareUnit);
    await completeShutdownHold(await startShutdownHold());
    await advanceAppTime(300);

    expectText(expectedToast);
    expect(getHeading("SAC")).toBeOnTheScreen();
  });
});
