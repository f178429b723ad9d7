import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services';

/** Each key is one SQL variable, and SQLite allows 999 before Android 12. */
const MAX_KEYS_PER_QUERY = 999;

function splitKeys(keys: string[]): string[][] {
  const batches = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

export function createKeyValueStorage(storage: AsyncStorage): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),

    async getMany(keys) {
      const valuesByKey = {};
      for (const batch of splitKeys(keys)) {
        Object.assign(valuesByKey, await storage.getMany(batch));
      }
      return valuesByKey;
    },

    // One call is one transaction, so splitting it would lose atomicity.
    setMany: valuesByKey => storage.setMany(valuesByKey),

    async removeMany(keys) {
      for (const batch of splitKeys(keys)) {
        await storage.removeMany(batch);
      }
    },
  };
}
