import { expect, test } from '../playwright/fixtures';
import { ADULT, OTHER_ADULT } from '../playwright/persons';

const TITLE = 'Par drošiem veloceļiem pie katras skolas';
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Signs an initiative that had 41 signatures, and opens its receipt. */
async function openReceipt({ app, server }) {
  const initiative = await server.createInitiative({ title: TITLE, signature_count: 41 });
  const { body: signature } = await server.sendSignature(initiative.id, await app.signIn(ADULT));
  await app.open(`/i/${initiative.id}`);
  await app.getCard('Your receipt').click();
  await expect(app.getText(signature.receipt_code)).toBeVisible();
  return { initiative, receiptCode: signature.receipt_code };
}

test("another person's signature appears in the open detail", async ({ app, server }) => {
  const initiative = await server.createInitiative({ signature_count: 41 });
  await app.open(`/i/${initiative.id}`);
  await expect(app.getText('Live')).toBeVisible();

  await server.sendSignature(initiative.id, await server.createSession(OTHER_ADULT));

  await expect(app.getText('42')).toBeVisible();
});

test('the live count resumes after a server restart', async ({ app, server }) => {
  const initiative = await server.createInitiative({ signature_count: 41 });
  await app.open(`/i/${initiative.id}`);
  await expect(app.getText('Live')).toBeVisible();
  await server.stop();
  await expect(app.getText('Live')).toBeHidden();

  await server.start();

  await expect(app.getText('Live')).toBeVisible({ timeout: 45_000 });
});

test("the chart's text alternative states the total", async ({ app, page, server }) => {
  const initiative = await server.createInitiative({ signature_count: 1375 });

  await app.open(`/i/${initiative.id}`);

  await expect(page.getByRole('img', { name: /Chart of signatures.*Total: 1,375/ })).toBeVisible();
});

test('the author sees the last 7 days and the rate needed', async ({ app, page, server }) => {
  const { token } = await app.signIn(ADULT);
  const initiative = await server.createInitiative({
    author_token: token,
    threshold: 1000,
    deadline: new Date(Date.now() + 9 * DAY_MS).toISOString(),
  });

  await app.open(`/i/${initiative.id}`);

  await expect(page.getByRole('img', { name: /: 0 signatures$/ })).toHaveCount(7);
  await expect(app.getText('a day needed to reach the threshold')).toBeVisible();
});

test('the share sheet saves the QR code as a file', async ({ app, page, server }) => {
  const initiative = await server.createInitiative();
  await app.open(`/i/${initiative.id}`);
  await app.press('Share');
  const downloadPromise = page.waitForEvent('download');

  await app.press('Save QR code');

  expect((await downloadPromise).suggestedFilename()).toBe('rosini-qr.svg');
});

test('a signer finds their code in the public list, anonymously', async ({ app, page, server }) => {
  await openReceipt({ app, server });
  const requestPromise = page.waitForRequest(/receipts\.txt$/);

  await app.press('Check my signature');

  await expect(app.getText('Your signature is counted')).toBeVisible();
  await expect(app.getText('Codes in the list: 42, the same as the count.')).toBeVisible();
  expect(await (await requestPromise).allHeaders()).not.toHaveProperty('authorization');
});

test('the check exposes a count that the list does not support', async ({ app, server }) => {
  await openReceipt({ app, server });
  await server.query('UPDATE initiatives SET signature_count = 5000');

  await app.press('Check my signature');

  await expect(app.getText('Codes in the list: 42, but the count is 5,000.')).toBeVisible();
});

test('a signer identifies again, withdraws, and signs anew', async ({ app, server }) => {
  const { initiative, receiptCode } = await openReceipt({ app, server });
  await server.setClock(new Date(Date.now() + 11 * MINUTE_MS).toISOString());

  await app.getCard('Withdraw signature').click();
  await app.press('Withdraw');
  await app.identify(ADULT);
  await app.press('Withdraw');

  await expect(app.getText('41')).toBeVisible();
  const listText = await server.call('GET', `/initiatives/${initiative.id}/receipts.txt`);
  expect(listText).not.toContain(receiptCode);
  await app.press('Sign');
  await app.press('Confirm and sign');
  await expect(app.getText('You are signature no. 42')).toBeVisible();
});
