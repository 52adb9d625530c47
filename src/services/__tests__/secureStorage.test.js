import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

test('reads the value that it stored', async () => {
  await secureStorage.setItem('session', 'secret');

  expect(await secureStorage.getItem('session')).toBe('secret');
});

test('reads null after removal', async () => {
  await secureStorage.setItem('session', 'secret');

  await secureStorage.removeItem('session');

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('stores a value for this device only', async () => {
  await secureStorage.setItem('session', 'secret');

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toStrictEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('reads null after a reinstallation, which clears only AsyncStorage', async () => {
  await secureStorage.setItem('session', 'secret');

  await AsyncStorage.clear();

  expect(await secureStorage.getItem('session')).toBeNull();
});
