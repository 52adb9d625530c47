import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import i18n, { getDeviceLanguage } from '../i18n';

const DEFAULT_SETTINGS = {
  /** The user's choice, or null to follow the device. */
  language: null,
  lastIdentificationMethod: null,
};

/** Settings of this device. They outlive a session. */
export const useSettingsStore = create(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (storedSettings) => ({ ...DEFAULT_SETTINGS, ...storedSettings }),
  }),
);

/** Loads the stored settings and applies their language. */
export async function restoreSettings() {
  await useSettingsStore.persist.rehydrate();
  await i18n.changeLanguage(useSettingsStore.getState().language ?? getDeviceLanguage());
}

/** Switches the app to `language` and stores the choice. */
export function setLanguage(language) {
  useSettingsStore.setState({ language });
  return i18n.changeLanguage(language);
}

export function setLastIdentificationMethod(method) {
  useSettingsStore.setState({ lastIdentificationMethod: method });
}
