import { screen, within } from "@testing-library/react-native";
import { useColorScheme } from "react-native";
import { PALETTES } from "@/design-system/palette";
import { advanceAppTime, createTestApp, pressControl } from "../createTestApp";
import { AESB, SAC } from "../createTestServices";
import {
  createNicknameValues,
  createStoredValues,
  expectNoText,
  expectText,
  getButton,
  getHeading,
  getRadio,
  getRow,
  getRowNames,
  getSwitch,
  openDevice,
  pressButton,
  pressRow,
  queryButton,
  typeNickname,
} from "./appHelpers";

const mockGetLocales = jest.fn();
jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  useLocales: () => mockGetLocales(),
}));

function setSystemLocales(...languageTags: string[]) {
  mockGetLocales.mockReturnValue(
    languageTags.map((languageTag) => ({ languageTag, languageCode: languageTag.slice(0, 2) })),
  );
}

beforeEach(() => {
  setSystemLocales("en-US");
  jest.mocked(useColorScheme).mockReturnValue("light");
});

async function openSettings(options?: Parameters<typeof createTestApp>[0]) {
  const app = await createTestApp(options);
  await pressButton("Settings");
  return app;
}

async function closeSettingsAndConnect(backLabel = "Back") {
  await pressButton(backLabel);
  await pressRow();
}

const getSelectedOption = (groupName: string) =>
  within(screen.getByLabelText(groupName)).getByRole("radio", { checked: true });

test("starts with °C, automatic theme and language, Haptics on and Keep screen on off", async () => {
  await openSettings();

  expect(getSelectedOption("Temperature")).toHaveAccessibleName("°C");
  expect(getSelectedOption("Theme")).toHaveAccessibleName("Auto");
  expect(getSelectedOption("Language")).toHaveAccessibleName("Auto");
  expect(getSwitch("Haptics")).toBeChecked();
  expect(getSwitch("Keep screen on")).not.toBeChecked();
});

test("About shows the version and what stays on the phone", async () => {
  await openSettings();

  expectText("Version 1.0.0");
  expectText("Everything stays on this phone");
});

test("°F converts the temperature tile and its spoken unit", async () => {
  await openSettings();
  await pressControl("radio", "°F");
  await closeSettingsAndConnect();

  expect(screen.getByText("106.2 °F")).toHaveAccessibleName("106.2 degrees Fahrenheit");
});

test("Haptics off silences a command", async () => {
  const { simulator } = await openSettings();
  await pressControl("switch", "Haptics");
  await closeSettingsAndConnect();
  await pressControl("switch", "Fan");

  expectText("Fan is off");
  expect(simulator.getPlayedHaptics()).toEqual([]);
});

test("Keep screen on applies only while connected", async () => {
  const { simulator } = await openSettings();
  await pressControl("switch", "Keep screen on");
  expect(simulator.isScreenAwake()).toBe(false);
  await closeSettingsAndConnect();
  expect(simulator.isScreenAwake()).toBe(true);
  await pressButton("Disconnect");
  expect(simulator.isScreenAwake()).toBe(false);
});

test("every choice survives a relaunch", async () => {
  const { relaunchApp } = await openSettings();
  for (const name of ["Haptics", "Keep screen on"]) await pressControl("switch", name);
  for (const name of ["°F", "Dark", "Français"]) await pressControl("radio", name);
  await relaunchApp();
  await pressButton("Réglages");

  for (const name of ["°F", "Sombre", "Français"]) expect(getRadio(name)).toBeChecked();
  expect(getSwitch("Vibrations")).not.toBeChecked();
  expect(getSwitch("Garder l’écran allumé")).toBeChecked();
});

describe("the theme", () => {
  test.each([
    ["Dark", "light", "dark"],
    ["Light", "dark", "light"],
  ] as const)("%s overrides the system's %s theme", async (name, systemTheme, expectedTheme) => {
    jest.mocked(useColorScheme).mockReturnValue(systemTheme);
    await openSettings();
    expect(getHeading("Settings")).toHaveStyle({ color: PALETTES[systemTheme].text });

    await pressControl("radio", name);
    expect(getHeading("Settings")).toHaveStyle({ color: PALETTES[expectedTheme].text });
  });
});

describe("the language", () => {
  test("French translates the screens and the decimal separator at once", async () => {
    await openSettings();
    await pressControl("radio", "Français");
    expect(getHeading("Réglages")).toBeOnTheScreen();
    await closeSettingsAndConnect("Retour");

    expect(screen.getByText("41,2 °C")).toHaveAccessibleName("41,2 degrés Celsius");
    expect(getRadio("Solaire")).toBeChecked();
  });

  test.each([
    ["auto", ["fr-CA"], "Appareils"],
    ["auto", ["de-DE", "fr-FR"], "Appareils"],
    ["auto", ["de-DE"], "Devices"],
    ["en", ["fr-FR"], "Devices"],
  ])("%s on a phone set to %j shows %j", async (language, languageTags, expectedTitle) => {
    setSystemLocales(...languageTags);
    await createTestApp({ storedValues: createStoredValues({ "busbar.settings": { language } }) });

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });
});

describe("remembered devices", () => {
  const openWithTwoUnits = () =>
    openSettings({
      devices: [SAC, AESB],
      storedValues: createNicknameValues([SAC, "Shop"], [AESB, "Barn"]),
    });

  test("say how to add one when there are none", async () => {
    await openSettings();

    expectText("No remembered devices");
  });

  test("mark the unit that connects at launch", async () => {
    await openDevice();
    await pressButton("Device menu");
    await pressControl("switch", "Connect at launch");
    for (const name of ["Close", "Disconnect", "Settings"]) await pressButton(name);

    expect(getRow(SAC)).toHaveTextContent(/Connects at launch/);
  });

  test("can be renamed, and Scan shows the new name", async () => {
    await openWithTwoUnits();
    await pressButton(/Shop/);
    await pressButton("Rename");
    await typeNickname("Office");
    await pressButton("Save");
    expect(getRow(SAC)).toHaveTextContent(/Office/);

    await pressButton("Back");
    expect(getRowNames().sort()).toEqual(["Barn", "Office"]);
  });

  test("can be forgotten one at a time", async () => {
    await openWithTwoUnits();
    for (const name of [/Shop/, "Forget", "Forget"]) await pressButton(name);

    expectNoText("Shop");
    expectText("Barn");
  });

  test("are all forgotten after a confirmation, also after a relaunch", async () => {
    const { relaunchApp } = await openWithTwoUnits();
    await pressButton(/Forget all remembered devices/);
    await pressButton("Forget all");
    expectText("No remembered devices");

    await relaunchApp();
    expect(getRowNames().sort()).toEqual(["INV", "SAC"]);
  });

  test("stay when Forget all is cancelled", async () => {
    await openWithTwoUnits();
    await pressButton(/Forget all remembered devices/);
    await pressButton("Cancel");

    expectText("Shop");
  });

  test("stay with an error when Forget all cannot be saved", async () => {
    const { simulator } = await openWithTwoUnits();
    simulator.setStorageFailure("write");
    await pressButton(/Forget all remembered devices/);
    await pressButton("Forget all");

    expectText("Shop");
    expectText("Couldn't save on this phone");
  });
});

describe("storage problems", () => {
  test("a failed save shows an error and keeps the choice", async () => {
    const { simulator } = await openSettings();
    simulator.setStorageFailure("write");
    await pressControl("radio", "°F");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save.*Free up some storage/);
    expect(getRadio("°F")).toBeChecked();
  });

  test("a failed read is explained and offers no Erase", async () => {
    const failOperation = () => Promise.reject(new Error("SQLITE_IOERR"));
    await openSettings({
      storageBackend: {
        readItems: failOperation,
        writeItems: failOperation,
        removeItems: failOperation,
        listKeys: failOperation,
      },
    });

    expectText("Saved data couldn't be opened");
    expect(queryButton("Erase")).toBeNull();
  });

  test("a newer format is explained and never overwritten", async () => {
    const entry = '{"version":2,"data":{}}';
    const { simulator } = await openSettings({
      storedValues: new Map([["busbar.settings", entry]]),
    });
    await pressControl("radio", "°F");

    expectText("Saved data is from a newer Busbar");
    expectText("Saved data can't be read. See Settings.");
    expect(simulator.storedValues.get("busbar.settings")).toBe(entry);
  });

  test("Erase removes only the damaged entry", async () => {
    await openSettings({
      storedValues: createNicknameValues([SAC, "Shop"]).set("busbar.settings", "{"),
    });
    expectText("Some saved data is damaged");
    await pressButton("Erase");
    await pressButton("Erase");
    await advanceAppTime();

    expectNoText("Some saved data is damaged");
    expect(getButton(/Shop/)).toBeOnTheScreen();
  });
});
