import { expect, test } from '../playwright/fixtures';
import { ADULT } from '../playwright/persons';

const TITLE = 'Aizsargātas velojoslas visā Brīvības ielas garumā';
const INITIATIVE = { title: TITLE, topic: 'transport', signature_count: 8412 };

async function createSignedInitiative({ app, server }) {
  const initiative = await server.createInitiative(INITIATIVE);
  const { body: signature } = await server.sendSignature(initiative.id, await app.signIn(ADULT));
  return { initiativeId: initiative.id, receiptCode: signature.receipt_code };
}

async function openReceipt({ app, server }) {
  const { initiativeId, receiptCode } = await createSignedInitiative({ app, server });
  await app.open(`/receipts/${initiativeId}`);
  await expect(app.getText(receiptCode)).toBeVisible();
}

test('live detail and share sheet', async ({ app, capture, server, t }) => {
  const { initiativeId } = await createSignedInitiative({ app, server });
  await app.open(`/i/${initiativeId}`);
  await expect(app.getControl(t('campaign.liveLabel'), 'img')).toBeVisible();
  await capture('campaign-live');

  await app.scrollToTop(app.getText(t('campaign.verificationTitle')));
  await capture('campaign-verification');

  await app.press(t('common.share'));
  await capture('campaign-share-sheet');
});

test('chart while loading', async ({ app, capture, server, t }) => {
  const initiative = await server.createInitiative(INITIATIVE);
  await app.holdRequests(/daily-counts$/);
  await app.open(`/i/${initiative.id}`);
  await expect(app.getControl(t('campaign.liveLabel'), 'img')).toBeVisible();
  await capture('campaign-chart-loading');
});

for (const [name, threshold] of Object.entries({ 'on-track': 10_000, behind: 100_000 })) {
  test(`author's card, ${name}`, async ({ app, capture, server, t }) => {
    const { token } = await app.signIn(ADULT);
    const { id } = await server.createInitiative({ ...INITIATIVE, threshold, author_token: token });
    await app.open(`/i/${id}`);
    await app.scrollToTop(app.getText(t('momentum.title')));
    await capture(`campaign-author-${name}`);
  });
}

test('receipt and its check', async ({ app, capture, server, t }) => {
  await openReceipt({ app, server });
  await capture('receipt');

  await app.press(t('receipt.check'));
  await expect(app.getText(t('receipt.passedTitle'))).toBeVisible();
  await capture('receipt-passed');

  await server.query('UPDATE initiatives SET signature_count = 9000 WHERE title = $1', [TITLE]);
  await app.press(t('receipt.checkAgain'));
  await expect(app.getText(t('receipt.failedTitle'))).toBeVisible();
  await capture('receipt-failed');
});

test('receipt without the server', async ({ app, capture, context, server, t }) => {
  await openReceipt({ app, server });
  await app.failRequests(/receipts\.txt$/);
  await app.press(t('receipt.check'));
  await expect(app.getText(t('errors.unexpected'))).toBeVisible();
  await capture('receipt-error');

  await context.setOffline(true);
  await expect(app.getText(t('common.offlineBanner'))).toBeVisible();
  await capture('receipt-offline');
});

test('withdrawal', async ({ app, capture, server, t }) => {
  await openReceipt({ app, server });
  await app.getCard(t('withdrawal.title')).click();
  await capture('receipt-withdrawal');

  await app.press(t('withdrawal.confirm'));
  await expect(app.getText(t('withdrawal.done'))).toBeVisible();
  await capture('receipt-withdrawn');
});

test('no receipt', async ({ app, capture, server, t }) => {
  const initiative = await server.createInitiative(INITIATIVE);
  await app.open(`/receipts/${initiative.id}`);
  await expect(app.getText(t('states.signedOutTitle'))).toBeVisible();
  await capture('receipt-signed-out');

  await app.signIn(ADULT);
  await app.open(`/receipts/${initiative.id}`);
  await expect(app.getText(t('receipt.noneTitle'))).toBeVisible();
  await capture('receipt-none');
});
