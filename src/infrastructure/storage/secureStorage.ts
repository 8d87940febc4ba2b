import {
  deleteItemAsync,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";
import type { SecureStorage } from "@/domain/ports/storage";

/** A bond belongs to one phone, so its record must not be restored to another. */
const OPTIONS: SecureStoreOptions = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createSecureStorage(): SecureStorage {
  return {
    readItem: (alias) => getItemAsync(alias, OPTIONS),
    writeItem: (alias, value) => setItemAsync(alias, value, OPTIONS),
    removeItem: (alias) => deleteItemAsync(alias, OPTIONS),
  };
}
