import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// This accessibility class keeps items from migrating to another device through a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS Keychain outlives an uninstallation and AsyncStorage does not, so a marker in
// AsyncStorage identifies the items that this installation wrote.
const getMarkerKey = (key) => `secureStorage/${key}`;

/** String storage in the iOS Keychain or under an Android Keystore key. A reinstallation empties it. */
export const secureStorage = {
  async getItem(key) {
    const hasMarker = (await AsyncStorage.getItem(getMarkerKey(key))) !== null;
    return hasMarker ? SecureStore.getItemAsync(key, OPTIONS) : null;
  },

  async setItem(key, value) {
    await Promise.all([
      SecureStore.setItemAsync(key, value, OPTIONS),
      AsyncStorage.setItem(getMarkerKey(key), '1'),
    ]);
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
