import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import {createKeyValueStorage} from './keyValueStorage';

const SQLITE_VARIABLE_LIMIT = 999;
const KEYS = Array.from({length: 2500}, (_, index) => `key-${index}`);
const VALUES_BY_KEY = Object.fromEntries(KEYS.map(key => [key, `${key}!`]));

function limitKeyCount(query) {
  return async keys => {
    if (keys.length > SQLITE_VARIABLE_LIMIT) {
      throw new Error('too many SQL variables');
    }
    return query(keys);
  };
}

function setUpStorage() {
  const database = createAsyncStorage('test');
  database.getMany = limitKeyCount(database.getMany);
  database.removeMany = limitKeyCount(database.removeMany);
  return {storage: createKeyValueStorage(database), database};
}

afterEach(clearAllMockStorages);

test('maps a missing key to null', async () => {
  const {storage} = setUpStorage();
  await storage.setMany({present: '1'});

  expect(await storage.getMany(['present', 'missing'])).toEqual({
    present: '1',
    missing: null,
  });
});

test('reads more keys than one SQLite statement can bind', async () => {
  const {storage} = setUpStorage();
  await storage.setMany(VALUES_BY_KEY);

  expect(await storage.getMany(KEYS)).toEqual(VALUES_BY_KEY);
});

test('removes more keys than one SQLite statement can bind', async () => {
  const {storage} = setUpStorage();
  await storage.setMany({...VALUES_BY_KEY, retained: '1'});

  await storage.removeMany(KEYS);

  expect(await storage.getAllKeys()).toEqual(['retained']);
});

test('writes any number of values in one transaction', async () => {
  const {storage, database} = setUpStorage();
  const setMany = jest.spyOn(database, 'setMany');

  await storage.setMany(VALUES_BY_KEY);

  expect(setMany).toHaveBeenCalledTimes(1);
});
