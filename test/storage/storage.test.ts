import { createMemoryStorage } from "../../dev/simulator/storage";
import { AESB, advanceTime, createTestServices, SAC, SAPS } from "../createTestServices";
// Installed apps hold this data: add a fixture for a new format, and never edit this one.
import format1 from "../fixtures/storageFormat1.json";

const SETTINGS_KEY = "busbar.settings";
const DEVICES_KEY = "busbar.devices";
const FORMAT_1_SETTINGS = format1[SETTINGS_KEY].data;
const FORMAT_1_DEVICES = format1[DEVICES_KEY].data;

const serializeData = (data, version = 1) => JSON.stringify({ version, data });

/** Launches on the format 1 fixture, with `textsByKey` replacing its entries. */
async function launchOnStorage(textsByKey = {}, options = {}) {
  const storedValues = new Map(
    Object.entries(format1).map(([key, value]) => [key, textsByKey[key] ?? JSON.stringify(value)]),
  );
  const harness = await createTestServices({ storedValues, ...options });
  const { settings, devices } = harness.services;
  return {
    ...harness,
    settings,
    devices,
    storedValues,
    getStoredData: (key) => JSON.parse(storedValues.get(key)).data,
    getRemembered: () => [...devices.store.getState().remembered.values()],
  };
}

describe("format 1", () => {
  test("loads every setting", async () => {
    const { settings } = await launchOnStorage();
    expect(settings.store.getState()).toEqual({ ...FORMAT_1_SETTINGS, storageProblem: null });
  });

  test("loads every device", async () => {
    const { getRemembered } = await launchOnStorage();
    expect(getRemembered()).toEqual(FORMAT_1_DEVICES);
  });

  test("is what a save writes", async () => {
    const { settings, devices, storedValues } = await launchOnStorage();
    await settings.updateSettings({ tempUnit: "F" });
    await devices.renameDevice(FORMAT_1_DEVICES[1], null);
    expect(
      Object.fromEntries([...storedValues].map(([key, text]) => [key, JSON.parse(text)])),
    ).toEqual(format1);
  });
});

test("writes nothing at launch", async () => {
  const { simulator } = await launchOnStorage();
  expect(simulator.getStorageWriteCount()).toBe(0);
});

test("reads the settings and the devices in one batch", async () => {
  const readItems = jest.fn(async () => new Map());
  await createTestServices({ storageBackend: { ...createMemoryStorage(new Map()), readItems } });
  expect(readItems.mock.calls[0][0]).toEqual(expect.arrayContaining([SETTINGS_KEY, DEVICES_KEY]));
});

describe("a damaged record", () => {
  const records = [null, FORMAT_1_DEVICES[0], { ...FORMAT_1_DEVICES[1], type: "UPS" }, "text"];
  const fields = { tempUnit: "K", haptics: false, addedField: [1] };

  test("does not hide the other devices", async () => {
    const { getRemembered } = await launchOnStorage({ [DEVICES_KEY]: serializeData(records) });
    expect(getRemembered()).toEqual([FORMAT_1_DEVICES[0]]);
  });

  test("survives a save of another device", async () => {
    const { devices, getStoredData } = await launchOnStorage({
      [DEVICES_KEY]: serializeData(records),
    });
    await devices.forgetDevice(SAC.id);
    expect(getStoredData(DEVICES_KEY)).toEqual(records.toSpliced(1, 1));
  });

  test("does not reset the other settings", async () => {
    const { settings } = await launchOnStorage({ [SETTINGS_KEY]: serializeData(fields) });
    expect(settings.store.getState()).toMatchObject({ tempUnit: "C", haptics: false });
  });

  test("survives a save of another setting", async () => {
    const { settings, getStoredData } = await launchOnStorage({
      [SETTINGS_KEY]: serializeData(fields),
    });
    await settings.updateSettings({ theme: "light" });
    expect(getStoredData(SETTINGS_KEY)).toEqual({ ...fields, theme: "light" });
  });
});

test("keeps a device's unknown fields on a rename", async () => {
  const record = { ...FORMAT_1_DEVICES[0], addedField: 1 };
  const { devices, getStoredData } = await launchOnStorage({
    [DEVICES_KEY]: serializeData([record]),
  });
  await devices.renameDevice(SAC, "Shop unit");
  expect(getStoredData(DEVICES_KEY)).toEqual([{ ...record, nickname: "Shop unit" }]);
});

describe.each([
  ["truncated JSON", '{"version":1,"data":[{"id":', "damaged"],
  ["an empty string", "", "damaged"],
  ["no envelope", "[]", "damaged"],
  ["data of the wrong type", serializeData(42), "damaged"],
  ["a newer format", '{"version":2,"units":{}}', "newerFormat"],
])("an entry with %s", (_, text, problem) => {
  const textsByKey = { [SETTINGS_KEY]: text, [DEVICES_KEY]: text };

  test(`is reported as ${problem}, and leaves the other entry usable`, async () => {
    const { settings, devices } = await launchOnStorage({ [DEVICES_KEY]: text });
    expect([devices, settings].map(({ store }) => store.getState().storageProblem)).toEqual([
      problem,
      null,
    ]);
  });

  test("is never overwritten by a save", async () => {
    const { settings, devices, storedValues } = await launchOnStorage(textsByKey);
    await settings.updateSettings({ haptics: true });
    await devices.renameDevice(SAC, "Shop unit");
    await devices.forgetAllDevices();
    expect(Object.fromEntries(storedValues)).toEqual(textsByKey);
  });

  test("is erased on request only when it is damaged", async () => {
    const { settings, devices, storedValues } = await launchOnStorage(textsByKey);
    await settings.eraseDamagedSettings();
    await devices.eraseDamagedDevices();
    const expectedTexts =
      problem === "damaged" ? [serializeData({}), serializeData([])] : [text, text];
    expect([...storedValues.values()]).toEqual(expectedTexts);
  });
});

test("erases nothing from intact entries", async () => {
  const { settings, devices, getStoredData } = await launchOnStorage();
  await settings.eraseDamagedSettings();
  await devices.eraseDamagedDevices();
  expect([SETTINGS_KEY, DEVICES_KEY].map(getStoredData)).toEqual([
    FORMAT_1_SETTINGS,
    FORMAT_1_DEVICES,
  ]);
});

test("launches after a failed read and writes nothing over the unread data", async () => {
  const readItems = () => Promise.reject(new Error("read failed"));
  const { services, simulator, settings, devices } = await launchOnStorage(
    {},
    { overrideAdapters: ({ storage }) => ({ storage: { ...storage, readItems } }) },
  );
  await settings.updateSettings({ haptics: true });
  await devices.rememberDevice(AESB);
  await devices.eraseDamagedDevices();
  expect(services.launchStore.getState().isLaunched).toBe(true);
  expect([devices.store.getState().storageProblem, simulator.getStorageWriteCount()]).toEqual([
    "readFailed",
    0,
  ]);
});

describe("a failed save", () => {
  async function launchWithFailingWrites() {
    const harness = await launchOnStorage();
    harness.simulator.setStorageFailure("write");
    return harness;
  }

  test.each([
    ["a setting", ({ settings }) => settings.updateSettings({ haptics: true })],
    ["Remember", ({ devices }) => devices.rememberDevice(AESB)],
    ["Forget", ({ devices }) => devices.forgetDevice(SAC.id)],
    ["Forget all", ({ devices }) => devices.forgetAllDevices()],
  ])("of %s tells the user and changes no device", async (_, saveChange) => {
    const harness = await launchWithFailingWrites();
    await saveChange(harness);
    expect([harness.shownToasts, harness.getRemembered()]).toEqual([
      [{ kind: "saveFailed" }],
      FORMAT_1_DEVICES,
    ]);
  });

  test("of a nickname is reported to the caller", async () => {
    const { devices } = await launchWithFailingWrites();
    expect(await devices.renameDevice(SAC, "Shop unit")).toBe(false);
  });

  test("of a setting is stored with the next save", async () => {
    const { simulator, settings, getStoredData } = await launchWithFailingWrites();
    await settings.updateSettings({ haptics: true });
    simulator.setStorageFailure("none");
    await settings.updateSettings({ theme: "light" });
    expect(getStoredData(SETTINGS_KEY)).toMatchObject({ haptics: true, theme: "light" });
  });
});

test("keeps every concurrent change when an earlier write is slower than a later one", async () => {
  let delayMs = 100;
  const { settings, devices, getStoredData } = await launchOnStorage(
    { [DEVICES_KEY]: serializeData([]) },
    {
      overrideAdapters: ({ storage }) => ({
        storage: {
          ...storage,
          async writeItems(entries) {
            delayMs -= 10;
            await new Promise((resolve) => setTimeout(resolve, delayMs));
            await storage.writeItems(entries);
          },
        },
      }),
    },
  );
  void settings.updateSettings({ haptics: true });
  void settings.updateSettings({ theme: "light" });
  void devices.renameDevice(AESB, "Roof");
  void devices.renameDevice(SAPS, "Well");
  await advanceTime(1000);
  expect(getStoredData(SETTINGS_KEY)).toMatchObject({ haptics: true, theme: "light" });
  expect(getStoredData(DEVICES_KEY)).toMatchObject([{ nickname: "Roof" }, { nickname: "Well" }]);
});
