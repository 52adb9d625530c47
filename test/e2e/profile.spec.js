import { readFile } from 'node:fs/promises';

import { expect, test } from '../playwright/fixtures';
import { ADULT } from '../playwright/persons';

test('acceptance 12: a deletion request is recorded and confirmed', async ({ app, server }) => {
  const { token } = await app.signIn(ADULT);
  await app.open('/profile');

  await app.press('Request data deletion');
  await expect(app.getText('What stays')).toBeVisible();
  await app.press('Request data deletion');
  await app.press('Delete my data');

  await expect(app.getText(/We will delete your data after/)).toBeVisible();
  expect((await server.call('GET', '/me', { token })).deletion_requested_at).not.toBeNull();
});

test('"Download my data" saves a JSON file with the signatures', async ({ app, page, server }) => {
  const session = await app.signIn(ADULT);
  const initiative = await server.createInitiative({ title: 'Evening buses to Madliena' });
  await server.sendSignature(initiative.id, session);
  await app.open('/profile');

  const download = page.waitForEvent('download');
  await app.press(/Download my data/);

  const exportedData = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exportedData.signatures).toMatchObject([
    { initiative_title: 'Evening buses to Madliena' },
  ]);
});
