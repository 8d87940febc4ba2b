import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStorage } from "../asyncStorage";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const storage = createAsyncStorage();

beforeEach(async () => {
  await AsyncStorage.clear();
  await storage.writeItems(Object.entries({ settings: "{}", devices: "[]" }));
  jest.clearAllMocks();
});

test("reads stored values and omits a missing key", async () => {
  const items = await storage.readItems(["settings", "devices", "missing"]);

  expect(Object.fromEntries(items)).toEqual({ settings: "{}", devices: "[]" });
});

test("lists the keys that remain after a removal", async () => {
  await storage.removeItems(["devices"]);

  expect(await storage.listKeys()).toEqual(["settings"]);
});

test("skips an empty write", async () => {
  await storage.writeItems([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test("rejects when the platform's write fails", async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("Disk full"));

  await expect(storage.writeItems([["settings", "{}"]])).rejects.toThrow("Disk full");
});
