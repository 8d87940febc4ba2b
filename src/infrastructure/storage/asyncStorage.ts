import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/domain/ports/storage";

export function createAsyncStorage(): KeyValueStorage {
  return {
    async readItems(keys) {
      const items = new Map<string, string>();
      for (const [key, value] of await AsyncStorage.multiGet(keys)) {
        // The value of a missing key is null, or undefined when the platform omits its row.
        if (typeof value === "string") items.set(key, value);
      }
      return items;
    },
    async writeItems(entries) {
      // `multiSet` throws on an empty array.
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
    listKeys: () => AsyncStorage.getAllKeys(),
  };
}
