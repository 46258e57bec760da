import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/KeyValueStorage';

export function createKeyValueStorage(): KeyValueStorage {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    async getItems(keys) {
      // multiGet rejects if any key is unreadable, and on Android it splits
      // keys at SQLite's limit of 999 parameters.
      const pairs = await AsyncStorage.multiGet(keys);
      return pairs.filter(
        (pair): pair is [string, string] => typeof pair[1] === 'string',
      );
    },
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItems: keys => AsyncStorage.multiRemove(keys),
  };
}
