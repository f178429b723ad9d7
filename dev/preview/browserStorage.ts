import * as indexedDb from 'idb-keyval';
import type {KeyValueStorage, TokenStore, Tokens} from '@services/services';

const TOKENS_KEY = 'tokens';
const valueStore = indexedDb.createStore('pelletry-storage', 'values');
const keychainStore = indexedDb.createStore('pelletry-keychain', 'values');

export const browserKeyValueStorage: KeyValueStorage = {
  getAllKeys: () => indexedDb.keys<string>(valueStore),
  async getMany(keys) {
    const values = await indexedDb.getMany<string>(keys, valueStore);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: valuesByKey =>
    indexedDb.setMany(Object.entries(valuesByKey), valueStore),
  removeMany: keys => indexedDb.delMany(keys, valueStore),
};

export const browserTokenStore: TokenStore = {
  load: async () =>
    (await indexedDb.get<Tokens>(TOKENS_KEY, keychainStore)) ?? null,
  save: tokens => indexedDb.set(TOKENS_KEY, tokens, keychainStore),
  clear: () => indexedDb.del(TOKENS_KEY, keychainStore),
};
