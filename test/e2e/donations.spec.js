import { expect, test } from '../playwright/fixtures';
import { ADULT, MODERATOR } from '../playwright/persons';

const SUCCESS_TITLE = 'Donation succeeded';

const payWithTestCard = (app) => app.getCard('Test card 4242').click();
const listCharges = (server) => server.call('GET', '/dev/charges');

async function donateCustomAmount({ app, page }, amount) {
  await app.open('/donate');
  await page.getByLabel('Other amount').fill(amount);
  await app.press(`Donate €${amount}`);
  await payWithTestCard(app);
}

test('acceptance 10: a visitor donates 10 EUR with a test card', async ({ app, server }) => {
  await app.open();

  await app.press('Donate');
  await app.press('Donate €10');
  await payWithTestCard(app);

  await expect(app.getText(SUCCESS_TITLE)).toBeVisible();
  expect(await listCharges(server)).toMatchObject([{ amount_cents: 1000, status: 'succeeded' }]);
});

test('acceptance 10: monthly prompts a visitor to identify, and keeps the form', async ({
  app,
}) => {
  await app.open('/donate');
  await app.press('Monthly', 'tab');
  await app.press('€25', 'radio');

  await app.press('Identify yourself');
  await app.identify(ADULT);

  await expect(app.getControl('Donate €25 a month')).toBeEnabled();
});

test('a declined card keeps the form values', async ({ app, page }) => {
  await donateCustomAmount({ app, page }, '13');

  await expect(app.getText('The card was declined. You were not charged.')).toBeVisible();
  await expect(page.getByLabel('Other amount')).toHaveValue('13');
});

test('a pending payment resolves by itself', async ({ app, page }) => {
  await donateCustomAmount({ app, page }, '14');

  await expect(app.getText('Confirming your donation')).toBeVisible();
  await expect(app.getText(SUCCESS_TITLE)).toBeVisible({ timeout: 20_000 });
});

test('a restart before the response arrives charges once', async ({ app, page, server }) => {
  // The server receives the request, and the app never receives the response.
  await page.route(`${server.url}/donations`, (route) => route.fetch(), { times: 1 });
  await donateCustomAmount({ app, page }, '20');
  await expect.poll(() => listCharges(server)).toHaveLength(1);

  await page.reload();

  await expect(app.getText(SUCCESS_TITLE)).toBeVisible();
  expect(await listCharges(server)).toHaveLength(1);
});

test('a monthly donation cancelled in Profile is not charged again', async ({ app, server }) => {
  await server.setClock('2027-01-31T10:00:00Z');
  await app.signIn(ADULT);
  await app.open('/profile');
  await app.getCard('Support Rosini').click();
  await app.press('Monthly', 'tab');
  await app.press('Donate €10 a month');
  await payWithTestCard(app);
  await app.press('Done');
  await expect(app.getText('Next on 28 Feb 2027')).toBeVisible();

  await app.press('Cancel monthly donation');
  await app.press('Yes, cancel');
  await expect(app.getCard('Support Rosini')).toBeVisible();
  await server.setClock('2027-02-28T10:00:00Z');
  await server.runNightlyJobs();

  expect(await listCharges(server)).toHaveLength(1);
});

test('a moderator exports the ledger', async ({ app, page }) => {
  await donateCustomAmount({ app, page }, '12.50');
  await expect(app.getText(SUCCESS_TITLE)).toBeVisible();
  await app.signIn(MODERATOR);
  await app.open('/moderation/donations');

  const downloadPromise = page.waitForEvent('download');
  await app.press('Export all payments');

  const stream = await (await downloadPromise).createReadStream();
  expect((await stream.toArray()).join('')).toContain(';12,50;EUR;succeeded;one_time;');
});
