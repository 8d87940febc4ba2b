import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/domain/ports/storage";

export function createAsyncStorage(): KeyValueStorage {
  return {
    async readItems(keys) {
      const items = new Map<string, string>();
      for (const [key, value] of await AsyncStorage.multiGet(keys)) {
        if (value !== null) items.set(key, value);
      }
      return items;
    },
    async writeItems(entries) {
      // `multiSet` and `multiRemove` throw on an empty array.
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async removeItems(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
    listKeys: () => AsyncStorage.getAllKeys(),
  };
}
