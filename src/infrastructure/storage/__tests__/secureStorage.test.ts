import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { createSecureStorage } from "../secureStorage";

jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
  getItemAsync: jest.fn(async () => "record"),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: "thisDeviceOnly" };

test("writes a value for this device only", async () => {
  await createSecureStorage().writeItem("alias", "record");

  expect(setItemAsync).toHaveBeenCalledWith("alias", "record", EXPECTED_OPTIONS);
});

test("reads the value of an alias", async () => {
  expect(await createSecureStorage().readItem("alias")).toBe("record");
  expect(getItemAsync).toHaveBeenCalledWith("alias", EXPECTED_OPTIONS);
});

test("removes the value of an alias", async () => {
  await createSecureStorage().removeItem("alias");

  expect(deleteItemAsync).toHaveBeenCalledWith("alias", EXPECTED_OPTIONS);
});
