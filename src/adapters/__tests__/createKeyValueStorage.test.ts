import AsyncStorage from '@react-native-async-storage/async-storage';
import { createKeyValueStorage } from '../createKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createKeyValueStorage();

beforeEach(() => AsyncStorage.clear());

it('returns only the keys that exist', async () => {
  await storage.setItem('event:1', '{}');

  expect(await storage.getItems(['event:1', 'event:2'])).toEqual([
    ['event:1', '{}'],
  ]);
});

it('returns a key whose value is an empty string', async () => {
  AsyncStorage.multiGet.mockResolvedValueOnce([['event:1', '']]);

  expect(await storage.getItems(['event:1'])).toEqual([['event:1', '']]);
});

it('reads 1,500 keys', async () => {
  const keys = Array.from({ length: 1500 }, (_, index) => `event:${index}`);
  await AsyncStorage.multiSet(keys.map(key => [key, '{}']));

  expect(await storage.getItems(keys)).toHaveLength(1500);
});

it('removes only the given keys', async () => {
  await storage.setItem('event:1', '{}');
  await storage.setItem('settings', '{}');

  await storage.removeItems(['event:1']);

  expect(await storage.getAllKeys()).toEqual(['settings']);
});

it.each([
  ['getAllKeys', () => storage.getAllKeys()],
  ['multiGet', () => storage.getItems(['event:1'])],
  ['setItem', () => storage.setItem('event:1', '{}')],
  ['multiRemove', () => storage.removeItems(['event:1'])],
])('rejects if %s fails', async (methodName, callStorage) => {
  AsyncStorage[methodName].mockRejectedValueOnce(new Error('Database Error'));

  await expect(callStorage()).rejects.toThrow('Database Error');
});
