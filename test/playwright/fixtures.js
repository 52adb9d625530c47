import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createInstance } from 'i18next';

import en from '../../src/i18n/en.json';
import lv from '../../src/i18n/lv.json';
import { AppPage } from './AppPage';
import { createDatabase, dropDatabase } from './database';
import { DevServer } from './DevServer';
import { SCREENSHOT_DIRECTORY } from './paths';
import { listTextLayoutDefects } from './textLayout';

const ANIMATION_DURATION_MS = 400;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

export const test = base.extend({
  /** Whether the test's database starts with the dev server's sample data. */
  hasSampleData: [false, { option: true }],
  /** The phone's text size setting. Null leaves the preview's text unscaled. */
  fontScale: [null, { option: true }],
  /** Extra environment variables for the dev server. */
  serverEnvironment: [{}, { option: true }],

  baseURL: process.env.PREVIEW_ORIGIN,

  /** A dev server that this test alone uses, with its own database and clock. */
  server: async ({ hasSampleData, serverEnvironment }, provide, testInfo) => {
    const templateName = hasSampleData
      ? process.env.SAMPLE_TEMPLATE_DATABASE
      : process.env.EMPTY_TEMPLATE_DATABASE;
    const databaseName = await createDatabase(templateName);
    const server = new DevServer(databaseName, serverEnvironment);
    try {
      await server.start();
      await provide(server);
    } finally {
      await server.stop();
      await dropDatabase(databaseName);
    }
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server.log', { body: server.log });
    }
  },

  /** The browser preview, connected to `server`. An uncaught exception in it fails the test. */
  app: async ({ page, server, t, fontScale }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await page.context().addInitScript((globals) => Object.assign(globalThis, globals), {
      ROSINI_API_URL: server.url,
      ROSINI_FONT_SCALE: fontScale,
    });
    await provide(new AppPage(page, server, t));
    expect(pageErrors, 'uncaught exceptions in the page').toEqual([]);
  },

  /** Translates a key into the project's language, for tests that run in both languages. */
  t: async ({ locale }, provide) => {
    const resources = { lv: { translation: lv }, en: { translation: en } };
    const interpolation = { escapeValue: false };
    await provide(await createInstance().init({ lng: locale, resources, interpolation }));
  },

  /** Saves screenshots/<project>/<name>.png, and checks WCAG A and AA and the text layout. */
  capture: async ({ page }, provide, testInfo) => {
    await provide(async (name) => {
      // Paper animates dialogs and snackbars in JavaScript, which Playwright cannot finish early.
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, testInfo.project.name, `${name}.png`),
        animations: 'disabled',
      });
      expect.soft(await listAccessibilityViolations(page), `axe on ${name}`).toEqual([]);
      expect.soft(await page.evaluate(listTextLayoutDefects), `text on ${name}`).toEqual([]);
    });
  },
});

export { expect };
