import fs from 'node:fs/promises';
import path from 'node:path';

import { test } from '../playwright/fixtures';
import { SCREENSHOT_DIRECTORY } from '../playwright/paths';

const LONGEST_TITLE =
  'Par Ķekavas, Ādažu un Ropažu novadu šķērsojošo dzelzceļa līniju gājēju pāreju apgaismošanu, ' +
  'žogiem un ņirbošām gaismiņām';

test.use({
  serverEnvironment: {
    APP_STORE_URL: 'https://store.example/ios',
    PLAY_STORE_URL: 'https://store.example/android',
  },
});

async function findInitiative(server, status = 'collecting') {
  const { items } = await server.call('GET', `/initiatives?status=${status}`);
  return items[0];
}

test('share page on a phone', async ({ capture, page, server }) => {
  await page.goto(`${server.url}/i/${(await findInitiative(server)).id}`);
  await capture('share-page');

  await page.goto(`${server.url}/i/${(await findInitiative(server, 'declined')).id}`);
  await page.getByRole('link').last().scrollIntoViewIfNeeded();
  await capture('share-page-timeline');

  await page.goto(`${server.url}/i/unknown`);
  await capture('share-page-not-found');
});

test.describe('desktop', () => {
  test.use({ viewport: { width: 1280, height: 1000 }, isMobile: false, deviceScaleFactor: 1 });

  test('share page', async ({ capture, page, server }) => {
    await page.goto(`${server.url}/i/${(await findInitiative(server)).id}`);
    await capture('share-page-desktop');
  });
});

test('share images', async ({ locale, request, server }, testInfo) => {
  const directory = path.join(SCREENSHOT_DIRECTORY, testInfo.project.name);
  const initiatives = {
    'share-image': await findInitiative(server),
    'share-image-longest-title': await server.createInitiative({
      title: LONGEST_TITLE,
      municipality_id: 27,
      status: 'threshold_reached',
      threshold: 300,
      signature_count: 412,
    }),
  };
  await fs.mkdir(directory, { recursive: true });
  for (const [name, { id }] of Object.entries(initiatives)) {
    const url = `${server.url}/i/${id}/image.png?lang=${locale}`;
    const response = await request.get(url, { failOnStatusCode: true });
    await fs.writeFile(path.join(directory, `${name}.png`), await response.body());
  }
});
