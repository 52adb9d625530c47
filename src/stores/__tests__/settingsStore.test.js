import { device } from '../../../test/jest/device';
import i18n from '../../i18n';
import { restoreSettings, setLanguage } from '../settingsStore';

test.each([
  ['en', 'en'],
  ['lv', 'lv'],
  ['de', 'lv'],
])('a device set to %s starts in %s', async (deviceLanguage, expected) => {
  device.languageCode = deviceLanguage;

  await restoreSettings();

  expect(i18n.language).toBe(expected);
});

test("the stored choice overrides the device's language", async () => {
  device.languageCode = 'en';
  await setLanguage('lv');
  await i18n.changeLanguage('en');

  await restoreSettings();

  expect(i18n.language).toBe('lv');
});
