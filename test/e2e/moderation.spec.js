import { readFile } from 'node:fs/promises';

import { createAuthoredInitiative } from '../playwright/drafts';
import { expect, test } from '../playwright/fixtures';
import { ADULT, MODERATOR } from '../playwright/persons';

const TITLE = 'Lauku bibliotēkas atvērtas arī sestdienās';
const EMPTY_LIST_TEXT = 'No initiatives match these filters.';
const DAY_MS = 24 * 60 * 60_000;

async function downloadText(page, row) {
  const downloadPromise = page.waitForEvent('download');
  await row.click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}

test('acceptance 1: the list is empty until a moderator approves an initiative', async ({
  app,
  page,
  server,
}) => {
  const author = await server.createSession(ADULT);
  await createAuthoredInitiative(server, author, { title: TITLE, submit: true });
  await app.open();
  await expect(app.getText(EMPTY_LIST_TEXT)).toBeVisible();

  await app.signIn(MODERATOR);
  await app.open('/profile');
  await app.getCard('1 to review').click();
  await app.getCard(TITLE).click();
  await app.press('Approve');
  await app.press('Publish');
  await expect(app.getText('Nothing to review')).toBeVisible();

  await page.goto('/metadata.json');
  await page.evaluate(() => localStorage.clear());
  await app.open();
  await expect(app.getCard(TITLE)).toHaveCount(1);
  await expect(app.getCard(TITLE)).toContainText(/(?<![\d,])0 of 10,000/);
});

test('acceptance 7: the nightly job expires an initiative past its deadline', async ({
  app,
  server,
}) => {
  const deadline = new Date(Date.now() + DAY_MS);
  const { id } = await server.createInitiative({ deadline });
  await app.open(`/i/${id}`);
  await expect(app.getControl('Sign')).toBeEnabled();

  await server.setClock(new Date(deadline.getTime() + 60_000));
  await server.runNightlyJobs();

  await app.open(`/i/${id}`);
  await expect(app.getText('Expired')).toBeVisible();
  await expect(app.getControl('Collection closed')).toBeDisabled();
});

test('a moderator takes an initiative from its threshold to the outcome', async ({
  app,
  page,
  server,
}) => {
  const { id } = await server.createInitiative({ title: TITLE, threshold: 1 });
  await server.sendSignature(id, await server.createSession(ADULT));
  await app.signIn(MODERATOR);
  await app.open(`/i/${id}`);
  await app.press('Moderate');

  await app.press('Record submission');
  await app.press('Record as submitted');
  await app.press('Confirm');
  expect(await downloadText(page, app.getCard('Signer list'))).toContain(ADULT.full_name);
  expect(await downloadText(page, app.getCard('Cover sheet'))).toContain(TITLE);

  await app.press('Record outcome');
  await app.press('Accepted', 'radio');
  await app.press('Publish the outcome');
  await app.press('Confirm');
  await expect(app.getText('Outcome recorded')).toBeVisible();
  expect(await server.call('GET', `/initiatives/${id}`)).toMatchObject({ status: 'accepted' });
});

test('a deadline picked in the calendar is the last signable day', async ({
  app,
  page,
  server,
}) => {
  const year = new Date().getFullYear() + 1;
  const { id } = await server.createInitiative({ deadline: `${year}-06-10T21:00:00Z` });
  await app.signIn(MODERATOR);
  await app.open(`/moderation/initiatives/${id}`);
  await app.getCard('Extend the deadline').click();
  await app.getCard('New last day').click();

  // The library numbers months from 0.
  await page.getByTestId(`react-native-paper-dates-day-${year}-6-20`).click();
  await app.press('Extend');
  await app.press('Confirm');

  await expect(app.getText(`Until 20 Jul ${year}`)).toBeVisible();
  expect((await server.call('GET', `/initiatives/${id}`)).deadline).toBe(`${year}-07-20T21:00:00Z`);
});
