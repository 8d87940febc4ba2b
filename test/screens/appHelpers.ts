import { fireEvent, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { PALETTES } from "@/design-system/palette";
import { type DeviceIdentity, getIdSuffix } from "@/domain/device";
import type { Simulator } from "../../dev/simulator/createSimulator";
import { advanceAppTime, createTestApp, pressControl, runInApp } from "../createTestApp";
import { SAC } from "../createTestServices";

type TestAppOptions = Parameters<typeof createTestApp>[0];
type TextMatch = string | RegExp;

/** The presets report the light system theme. */
export const COLORS = PALETTES.light;
/** The code point of the Material icon "star". */
export const STAR_GLYPH = "\uE838";

/** Testing Library includes the glyph of an `aria-hidden` icon in a name that it computes. */
function allowIconGlyphs(name: TextMatch): RegExp {
  if (name instanceof RegExp) return name;
  const escapedName = name.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&");
  return new RegExp(`^[\\p{Co} ]*${escapedName}[\\p{Co} ]*$`, "u");
}

export const getButton = (name: TextMatch) =>
  screen.getByRole("button", { name: allowIconGlyphs(name) });
export const queryButton = (name: TextMatch) =>
  screen.queryByRole("button", { name: allowIconGlyphs(name) });
export const getHeading = (name: TextMatch) => screen.getByRole("heading", { name });
export const getRadio = (name: TextMatch) => screen.getByRole("radio", { name });
export const getSwitch = (name: TextMatch) => screen.getByRole("switch", { name });
export const pressButton = (name: TextMatch) => pressControl("button", allowIconGlyphs(name));

export const expectText = (text: TextMatch) => expect(screen.getByText(text)).toBeOnTheScreen();
export const expectNoText = (text: TextMatch) => expect(screen.queryByText(text)).toBeNull();
export const expectScanScreen = () => expect(getHeading("Devices")).toBeOnTheScreen();

/** Sheets that are open. A sheet is a container, so a role query does not find it. */
export const getSheets = () => screen.container.queryAll(({ props }) => props.role === "dialog");

export const getRow = (device: DeviceIdentity) => getButton(new RegExp(getIdSuffix(device.id)));

/** Returns the display names of the discovered rows, from top to bottom. */
export function getRowNames() {
  const rows = screen.queryAllByRole("button", { name: /signal \d of 4/ });
  // The badge is a row's first text.
  return rows.map((row) => within(row).getAllByText(/./)[1].children.join(""));
}

export function createDevice(advertisedName: string, index: number): DeviceIdentity {
  const digits = String(index).padStart(4, "0");
  return {
    id: `C4:7F:51:01:${digits.slice(0, 2)}:${digits.slice(2)}`,
    type: "SAC",
    advertisedName,
  };
}

export const pressRow = (device = SAC) => pressButton(new RegExp(getIdSuffix(device.id)));

/** Launches the app with `device` in range, applies `prepareUnit`, and taps the unit's row. */
export async function openDevice(
  device = SAC,
  prepareUnit: (simulator: Simulator) => void = () => {},
  options: TestAppOptions = {},
) {
  const app = await createTestApp({ devices: [device], ...options });
  prepareUnit(app.simulator);
  await pressRow(device);

  /** Applies `change` to the unit and delivers the resulting frame. */
  const updateUnit = (change: () => void) =>
    runInApp(() => {
      change();
      app.simulator.sendStatusFrame(device.id);
    });
  /** Returns `[op, value]` of each written frame. */
  const getWrittenCommands = () =>
    app.simulator.getWrittenFrames(device.id).map((frame) => frame.slice(1));

  return { ...app, updateUnit, getWrittenCommands };
}

export async function pullToRefresh() {
  await runInApp(screen.getByTestId("device-list").props.refreshControl.props.onRefresh);
}

export async function pressMenuItem(name: string) {
  await pressButton("Device menu");
  await pressButton(name);
}

export const typeNickname = (text: string) =>
  fireEvent.changeText(screen.getByLabelText("Nickname"), text);

export async function renameDevice(nickname: string) {
  await pressMenuItem("Rename");
  await typeNickname(nickname);
  await pressButton("Save");
}

/** Taps Shutdown, confirms, and puts a finger on the hold button. */
export async function startShutdownHold() {
  await pressButton("Shutdown");
  await pressButton("Continue");
  const gesture = createGestureController("hold-gesture");
  await runInApp(() => gesture.begin());
  return gesture;
}

/** The native recognizer times the hold, so the test has to activate the gesture. */
export async function completeShutdownHold(gesture: ReturnType<typeof createGestureController>) {
  await advanceAppTime(2000);
  await runInApp(() => gesture.activate());
}

/** Presses Android's back button. It has no effect on the iOS preset. */
export const pressAndroidBack = () => runInApp(() => DeviceEventEmitter.emit("hardwareBackPress"));

/** Returns `storedValues` with each of `entries` in a format 1 envelope. */
export function createStoredValues(entries: Record<string, unknown>) {
  return new Map(
    Object.entries(entries).map(([key, data]) => [key, JSON.stringify({ version: 1, data })]),
  );
}

/** Returns `storedValues` in which each unit is remembered under its nickname. */
export function createNicknameValues(...nicknames: [DeviceIdentity, string | null][]) {
  return createStoredValues({
    "busbar.devices": nicknames.map(([device, nickname]) => ({
      ...device,
      nickname,
      lastConnected: Date.now() - 7_200_000,
      pairingKeyRef: null,
    })),
  });
}
