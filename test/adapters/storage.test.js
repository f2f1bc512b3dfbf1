import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { openStorage } from '../../src/adapters/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

const createKeys = (keyCount) => Array.from({ length: keyCount }, (_, index) => `key${index}`);

const createEntries = (keyCount) =>
  Object.fromEntries(createKeys(keyCount).map((key) => [key, `value of ${key}`]));

const checkVariableCount = (keys) => {
  if (keys.length > 999) throw new Error('too many SQL variables');
};

const mockDatabase = (entries = {}) => {
  const rows = new Map(Object.entries(entries));
  const database = {
    getAllKeys: async () => [...rows.keys()],
    getMany: jest.fn(async (keys) => {
      checkVariableCount(keys);
      return Object.fromEntries(keys.map((key) => [key, rows.get(key) ?? null]));
    }),
    setMany: jest.fn(async () => {}),
    removeMany: async (keys) => {
      checkVariableCount(keys);
      keys.forEach((key) => rows.delete(key));
    },
  };
  createAsyncStorage.mockReturnValue(database);
  return database;
};

it('opens a databaseName with path separators as one path segment', () => {
  openStorage('mill.example.gr/api');

  expect(createAsyncStorage).toHaveBeenLastCalledWith('mill.example.gr%2Fapi');
});

it('reads more keys than one SQLite statement allows', async () => {
  mockDatabase(createEntries(2500));

  expect(await openStorage('company').getMany(createKeys(2500))).toEqual(createEntries(2500));
});

it('rejects the whole read when a later batch fails', async () => {
  mockDatabase().getMany.mockResolvedValueOnce({}).mockRejectedValueOnce(new Error('disk I/O'));

  await expect(openStorage('company').getMany(createKeys(1000))).rejects.toThrow('disk I/O');
});

it('removes more keys than one SQLite statement allows', async () => {
  mockDatabase(createEntries(2500));
  const storage = openStorage('company');

  await storage.removeMany(createKeys(2499));

  expect(await storage.getAllKeys()).toEqual(['key2499']);
});

it('writes all entries in one transaction', async () => {
  const database = mockDatabase();

  await openStorage('company').setMany({ receipt: '1', outbox: '2' });

  expect(database.setMany.mock.calls).toEqual([[{ receipt: '1', outbox: '2' }]]);
});

it('rejects when a write fails', async () => {
  mockDatabase().setMany.mockRejectedValue(new Error('disk is full'));

  await expect(openStorage('company').setMany({ receipt: '1' })).rejects.toThrow('disk is full');
});
