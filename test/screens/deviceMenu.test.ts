import { fireEvent, screen } from "@testing-library/react-native";
import { advanceAppTime, createTestApp, pressControl, runInApp } from "../createTestApp";
import { SAC } from "../createTestServices";
import { IS_ANDROID } from "../platform";
import {
  createNicknameValues,
  expectNoText,
  expectText,
  getButton,
  getHeading,
  getRow,
  getRowNames,
  getSheets,
  getSwitch,
  openDevice,
  pressAndroidBack,
  pressButton,
  pressMenuItem,
  renameDevice,
  typeNickname,
} from "./appHelpers";

const getNicknameField = () => screen.getByLabelText("Nickname");
const openNamedUnit = (nickname = "Shop") =>
  openDevice(SAC, undefined, { storedValues: createNicknameValues([SAC, nickname]) });

describe("the device menu", () => {
  test.each([
    ["1.4.2", "1.4.2"],
    [null, "Not reported"],
  ])("shows the type, the id and the firmware %s as %j", async (revision, expectedText) => {
    await openDevice(SAC, (simulator) => simulator.setFirmwareRevision(SAC.id, revision));
    await pressButton("Device menu");

    for (const text of ["SAC · Changeover", "C4:7F:51:00:4F:2A", expectedText]) expectText(text);
  });

  test("hides the controls beneath it from a screen reader", async () => {
    await openDevice();
    await pressButton("Device menu");

    expect(screen.queryByRole("switch", { name: "Fan" })).toBeNull();
  });

  test("does not remember a unit for connecting to it", async () => {
    await openDevice();
    await pressButton("Disconnect");
    expect(getRow(SAC)).not.toHaveAccessibleName(/remembered/);
  });

  test("remembers the unit on Remember", async () => {
    await openDevice();
    await pressMenuItem("Remember");
    await pressButton("Disconnect");
    expect(getRow(SAC)).toHaveAccessibleName(/remembered/);
  });

  test("forgets the unit after a confirmation and says that the pairing stays", async () => {
    await openNamedUnit();
    await pressMenuItem("Forget");
    expect(getHeading("Forget Shop?")).toBeOnTheScreen();
    await pressButton("Forget");

    expect(getHeading("SAC")).toBeOnTheScreen();
    expect(screen.getByRole("alert")).toHaveTextContent(/Device forgotten.*pairing stays/);
  });

  test("draws a toast above itself", async () => {
    const { simulator } = await openDevice();
    await pressButton("Device menu");
    simulator.setStorageFailure("write");
    await pressControl("switch", "Connect at launch");

    // A later sibling is drawn above an earlier one.
    expect(screen.root).toHaveTextContent(/Connect at launch.*Couldn't save on this phone/);
  });
});

describe("Rename", () => {
  test.each([
    ["surrounding spaces", "  Shop unit  ", "Shop unit"],
    ["accents", "Atelier côté cour", "Atelier côté cour"],
    ["one character", "A", "A"],
    ["24 letters", "abcdefghijklmnopqrstuvwx", "abcdefghijklmnopqrstuvwx"],
    ["24 emoji", "🔌".repeat(24), "🔌".repeat(24)],
  ])("saves a name with %s", async (_description, text, expectedName) => {
    await openDevice();
    await renameDevice(text);

    expect(getHeading(expectedName).children).toEqual([expectedName]);
  });

  test.each([
    ["letters", "abcdefghijklmnopqrstuvwxy"],
    ["emoji", "🔌".repeat(25)],
  ])("refuses 25 %s and keeps the text", async (_description, text) => {
    await openDevice();
    await pressMenuItem("Rename");
    await typeNickname(text);
    await fireEvent(getNicknameField(), "submitEditing");
    await advanceAppTime();

    expectText("25/24");
    expectText("That name is too long. Use 24 characters or fewer.");
    expect(getButton("Save")).toBeDisabled();
    expect(getNicknameField()).toHaveDisplayValue(text);
  });

  test("saves from the keyboard's return key", async () => {
    await openDevice();
    await pressMenuItem("Rename");
    await typeNickname("Barn");
    await fireEvent(getNicknameField(), "submitEditing");
    await advanceAppTime();

    expect(getHeading("Barn")).toBeOnTheScreen();
  });

  test("starts from the nickname and keeps it on Cancel", async () => {
    await openNamedUnit();
    await pressMenuItem("Rename");
    expect(getNicknameField()).toHaveDisplayValue("Shop");
    await typeNickname("Barn");
    await pressButton("Cancel");

    expect(getHeading("Shop")).toBeOnTheScreen();
  });

  test("clears the nickname for only spaces and still remembers the unit", async () => {
    await openNamedUnit();
    await renameDevice("   ");
    await pressButton("Disconnect");

    expect(getRowNames()).toEqual(["SAC"]);
    expect(getRow(SAC)).toHaveAccessibleName(/remembered/);
  });

  test("keeps the text after a failed save", async () => {
    const { simulator } = await openDevice();
    simulator.setStorageFailure("write");
    await renameDevice("Barn");
    expectText(/Couldn't save the name on this phone/);
    expect(getNicknameField()).toHaveDisplayValue("Barn");
  });

  test("saves the text on the attempt after a failed save", async () => {
    const { simulator } = await openDevice();
    simulator.setStorageFailure("write");
    await renameDevice("Barn");
    simulator.setStorageFailure("none");
    await pressButton("Save");
    expect(getHeading("Barn")).toBeOnTheScreen();
  });

  test("keeps the text through a reconnect", async () => {
    const { simulator } = await openDevice();
    await pressMenuItem("Rename");
    await typeNickname("Barn");
    await runInApp(() => simulator.simulateLinkLoss(SAC.id), 2000);

    expect(getNicknameField()).toHaveDisplayValue("Barn");
  });

  test.each(["{{name}}", "$t(common.save)", "<b>", "$& Tom's"])(
    "keeps %j as text in every title",
    async (name) => {
      await openDevice();
      await renameDevice(name);
      expect(getHeading(name)).toBeOnTheScreen();

      for (const [openSheet, expectedTitle] of [
        [() => pressButton("Reset"), `Reset ${name}?`],
        [() => pressButton("Shutdown"), `Shut down ${name}?`],
        [() => pressControl("switch", "Inverter"), `Turn off the inverter on ${name}?`],
        [() => pressMenuItem("Forget"), `Forget ${name}?`],
      ] as const) {
        await openSheet();
        expect(getHeading(expectedTitle)).toBeOnTheScreen();
        await pressButton("Cancel");
      }

      await pressButton("Disconnect");
      expect(getRowNames()).toEqual([name]);
      await pressButton("Site check");
      expect(getButton(`Exclude ${name} 4F2A`)).toBeOnTheScreen();
    },
  );
});

describe(IS_ANDROID ? "the back button" : "the screen reader's escape gesture", () => {
  async function dismissSheet() {
    expect(getSheets()).toHaveLength(1);
    if (IS_ANDROID) await pressAndroidBack();
    else await runInApp(getSheets()[0].props.onAccessibilityEscape);
    expect(getSheets()).toEqual([]);
  }

  async function pressButtons(names: (string | RegExp)[]) {
    for (const name of names) await pressButton(name);
  }

  test.each([
    [["Device menu"]],
    [["Device menu", "Rename"]],
    [["Device menu", "Forget"]],
    [["Reset"]],
    [["Shutdown"]],
    [["Shutdown", "Continue"]],
  ])("closes only the sheet that %j opens on the Device screen", async (buttonNames) => {
    const { getWrittenCommands } = await openNamedUnit();
    await pressButtons(buttonNames);
    await dismissSheet();

    expect(getHeading("Shop")).toBeOnTheScreen();
    expect(getSwitch("Fan")).toBeEnabled();
    expect(getWrittenCommands()).toEqual([]);
  });

  test.each([
    ["Settings", /Shop/],
    ["Settings", /Forget all remembered/],
    ["Settings", /^Erase$/],
    ["Site check", /New check/],
  ])("closes only the sheet in %s that %s opens", async (title, buttonName) => {
    await createTestApp({
      storedValues: createNicknameValues([SAC, "Shop"]).set("busbar.settings", "{"),
    });
    await pressButtons([title, buttonName]);
    await dismissSheet();

    expect(getHeading(title)).toBeOnTheScreen();
    expectText("Shop");
  });

  test("cancels the connecting overlay", async () => {
    await openDevice(SAC, undefined, { latencies: { connectMs: 500 } });
    await dismissSheet();
    await advanceAppTime(1000);

    expectNoText("229.4 V");
  });
});
