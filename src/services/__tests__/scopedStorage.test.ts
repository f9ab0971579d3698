// These tests run on the in-memory implementation that AsyncStorage provides for Jest.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { ScopedStorage } from '../scopedStorage';

let storage: ScopedStorage;

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  storage = new ScopedStorage(AsyncStorage, 'user-1');
});

test('a value is stored under the scope, with its format version', async () => {
  await storage.writeValue('unit', 'kg');

  expect(await AsyncStorage.getItem('user-1/unit')).toBe('{"formatVersion":1,"value":"kg"}');
});

test('an absent key is read as null', async () => {
  expect(await storage.readValue('unit', v.string())).toBeNull();
});

test('listKeys omits a scope whose name starts with this one', async () => {
  await storage.writeValue('unit', 'kg');
  await new ScopedStorage(AsyncStorage, 'user-10').writeValue('gym', 'Ironworks');

  expect(await storage.listKeys()).toEqual(['unit']);
});

test('an empty write does not reach AsyncStorage, which rejects it', async () => {
  await storage.writeValues([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test.each([
  ['malformed JSON', '{'],
  ['a value without a format version', '"kg"'],
  ['a value of another type', '{"formatVersion":1,"value":5}'],
])('%s is corrupt', async (_description, json) => {
  await AsyncStorage.setItem('user-1/unit', json);

  await expect(storage.readValue('unit', v.string())).rejects.toMatchObject({
    name: 'CorruptValueError',
    operation: 'read',
    keys: ['unit'],
  });
});

test.each(['{"formatVersion":2,"value":"kg"}', '{"formatVersion":2,"unit":"kg"}'])(
  'the later format %s is a read error, and is not corrupt',
  async (json) => {
    await AsyncStorage.setItem('user-1/unit', json);

    await expect(storage.readValue('unit', v.string())).rejects.toMatchObject({
      name: 'StorageError',
      operation: 'read',
    });
  },
);

test('a full database is a write error', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.writeValue('unit', 'kg')).rejects.toMatchObject({ operation: 'write' });
});

test('a write after close is rejected', async () => {
  storage.close();

  await expect(storage.writeValue('unit', 'kg')).rejects.toThrow('user-1/ is closed');
});
