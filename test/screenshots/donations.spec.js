import { randomUUID } from 'node:crypto';

import { expect, test } from '../playwright/fixtures';
import { ADULT, MODERATOR } from '../playwright/persons';

const DAY_MS = 24 * 60 * 60 * 1000;
const DONATE_BUTTON_NAME = /^(Donate|Ziedot) .*\d/;

function sendDonation(server, { token }, kind, amountCents, noncePrefix = 'accepted') {
  const body = { kind, amount_cents: amountCents, nonce: `${noncePrefix}-${randomUUID()}` };
  const headers = {
    'Idempotency-Key': randomUUID(),
    'Accept-Language': test.info().project.use.locale,
  };
  return server.call('POST', '/donations', { token, body, headers });
}

async function runJobsAfterDays(server, dayCount) {
  await server.setClock(new Date(Date.now() + dayCount * DAY_MS).toISOString());
  await server.runNightlyJobs();
}

async function payWithTestCard(app) {
  await app.press(DONATE_BUTTON_NAME);
  await app.getCard('Test card 4242').click();
}

test('the form, up to a one-time success', async ({ app, capture, context, page, t }) => {
  await app.open('/donate');
  await expect(app.getControl(DONATE_BUTTON_NAME)).toBeVisible();
  await capture('donate');

  await app.press(t('donations.kind.monthly'), 'tab');
  await capture('donate-monthly-signed-out');

  await app.press(t('donations.kind.one_time'), 'tab');
  await context.setOffline(true);
  await expect(app.getText(t('common.needsConnection'))).toBeVisible();
  await capture('donate-offline');
  await context.setOffline(false);

  await page.getByLabel(t('donations.otherAmount')).fill('1,000');
  await app.press(t('common.donate'));
  await capture('donate-ambiguous-amount');

  await page.getByLabel(t('donations.otherAmount')).fill('13');
  await payWithTestCard(app);
  await expect(app.getText(t('donations.failedTitle'))).toBeVisible();
  await capture('donate-failed');

  await page.getByLabel(t('donations.otherAmount')).fill('12,50');
  await app.press(DONATE_BUTTON_NAME);
  await capture('donate-test-sheet');

  await app.getCard('Test card 4242').click();
  await expect(app.getText(t('donations.succeededTitle'))).toBeVisible();
  await capture('donate-succeeded');
});

test('a pending payment', async ({ app, capture, context, t }) => {
  await app.holdRequests(/^\/donations$/);
  await app.open('/donate');
  await payWithTestCard(app);
  await expect(app.getText(t('donations.pendingTitle'))).toBeVisible();
  await capture('donate-pending');

  await context.setOffline(true);
  await expect(app.getText(t('donations.pendingOfflineMessage'))).toBeVisible();
  await capture('donate-pending-offline');
});

test('a new monthly donation', async ({ app, capture, t }) => {
  await app.signIn(ADULT);
  await app.open('/donate');
  await app.press(t('donations.kind.monthly'), 'tab');
  await payWithTestCard(app);
  await expect(app.getText(t('donations.nextPayment'))).toBeVisible();
  await capture('donate-monthly-succeeded');

  await app.open('/donate');
  await app.press(t('donations.kind.monthly'), 'tab');
  await expect(app.getText(t('donations.alreadyMonthlyMessage'))).toBeVisible();
  await capture('donate-already-monthly');
});

test('bank transfer', async ({ app, capture, t }) => {
  await app.open('/donate');
  await app.press(t('donations.transfer.open'));
  await expect(app.getText(t('donations.transfer.iban'))).toBeVisible();
  await capture('donate-transfer');
});

for (const [name, changes, visibleKey] of [
  ['donate-transfer-only', { donation_methods: ['bank_transfer'] }, 'donations.transfer.iban'],
  [
    'donate-unavailable',
    { donation_methods: [], bank_transfer: undefined },
    'donations.unavailableTitle',
  ],
]) {
  test(name, async ({ app, capture, page, server, t }) => {
    await page.route(`${server.url}/config`, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
    });
    await app.open('/donate');
    await expect(app.getText(t(visibleKey))).toBeVisible();
    await capture(name);
  });
}

test("a monthly donor's profile and history", async ({ app, capture, server, t }) => {
  const session = await app.signIn(ADULT);
  await sendDonation(server, session, 'one_time', 2500);
  await sendDonation(server, session, 'one_time', 1300);
  await sendDonation(server, session, 'monthly', 500);
  await runJobsAfterDays(server, 31);
  await app.open('/profile');
  await expect(app.getControl(t('donations.cancel.label'))).toBeVisible();
  await app.scrollToTop(app.getText(t('donations.sectionTitle')));
  await capture('donations-profile');

  await app.press(t('donations.cancel.label'));
  await capture('donations-cancel');

  await app.press(t('donations.cancel.keep'));
  await app.getCard(t('donations.history.title')).click();
  await expect(app.getText(t('donations.paymentStatus.failed'))).toBeVisible();
  await capture('donations-history');
});

test('a failing monthly donation', async ({ app, capture, server, t }) => {
  await sendDonation(server, await app.signIn(ADULT), 'monthly', 1250, 'expiring');
  await runJobsAfterDays(server, 31);
  await app.open('/profile');
  await expect(app.getText(t('donations.renewalFailedTitle'))).toBeVisible();
  await app.scrollToTop(app.getText(t('donations.sectionTitle')));
  await capture('donations-renewal-failed');

  for (const dayCount of [32, 34, 38]) {
    await runJobsAfterDays(server, dayCount);
  }
  await app.signIn(ADULT);
  await app.open('/profile/donations');
  await expect(app.getText(t('donations.paymentStatus.failed'))).toBeVisible();
  await capture('donations-history-stopped');
});

test('an empty history', async ({ app, capture, t }) => {
  await app.signIn(ADULT);
  await app.open('/profile/donations');
  await expect(app.getText(t('donations.history.emptyTitle'))).toBeVisible();
  await capture('donations-history-empty');
});

test('the ledger', async ({ app, capture, t }) => {
  await app.signIn(MODERATOR);
  await app.open('/moderation/donations');
  await expect(app.getText(t('donations.ledger.byMonth'))).toBeVisible();
  await capture('donations-ledger');
});

test.describe('without sample data', () => {
  test.use({ hasSampleData: false });

  test('the empty ledger', async ({ app, capture, t }) => {
    await app.signIn(MODERATOR);
    await app.open('/moderation/donations');
    await expect(app.getText(t('donations.ledger.emptyTitle'))).toBeVisible();
    await capture('donations-ledger-empty');
  });
});
