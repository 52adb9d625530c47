// Hermes lacks Intl.PluralRules, which i18next needs when it initializes.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { toLatvianVocative } from '../utils/text';
import en from './en.json';
import lv from './lv.json';

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { lv: 'Latviešu', en: 'English' };

/** Returns English if the device is set to it, and Latvian for every other device language. */
export function getDeviceLanguage() {
  return getLocales()[0]?.languageCode === 'en' ? 'en' : 'lv';
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { lv: { translation: lv }, en: { translation: en } },
  lng: getDeviceLanguage(),
  fallbackLng: 'lv',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show the entities.
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('vocative', toLatvianVocative);

export default i18n;
