const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./test/playwright/chromium');

const PHONE_VIEWPORT = { width: 390, height: 844 };
const NARROW_PHONE_VIEWPORT = { width: 320, height: 640 };

const createScreenshotProject = (name, use) => ({
  name,
  testDir: 'test/screenshots',
  timeout: 180_000,
  use: { deviceScaleFactor: 2, hasSampleData: true, ...use },
});

module.exports = defineConfig({
  globalSetup: './test/playwright/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 15_000,
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    timezoneId: 'Europe/Riga',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { locale: 'en-GB' } },
    createScreenshotProject('lv-light', { locale: 'lv-LV' }),
    createScreenshotProject('lv-dark', { locale: 'lv-LV', colorScheme: 'dark' }),
    createScreenshotProject('lv-narrow', { locale: 'lv-LV', viewport: NARROW_PHONE_VIEWPORT }),
    createScreenshotProject('lv-large-text', { locale: 'lv-LV', fontScale: 2 }),
    createScreenshotProject('en-light', { locale: 'en-GB' }),
  ],
});
