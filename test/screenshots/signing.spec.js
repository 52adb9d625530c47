import { expect, test } from '../playwright/fixtures';
import { ADULT, AGED_15, NEW_FORMAT_CODE_HOLDER } from '../playwright/persons';

async function openInitiative({ app, server }, targetType = 'parliament') {
  const { items } = await server.call('GET', `/initiatives?target_type=${targetType}`);
  await app.open(`/i/${items[0].id}`);
}

test('from Identify to the signed initiative', async ({ app, capture, server, t }) => {
  await openInitiative({ app, server });
  await app.press(t('signing.sign'));
  await expect(app.getCard('Swedbank')).toBeVisible();
  await capture('identify');

  await app.identify(ADULT);
  await expect(app.getControl(t('signing.confirm'))).toBeVisible();
  await capture('sign-confirm');

  await app.press(t('signing.confirm'));
  await expect(app.getControl(t('common.done'))).toBeVisible();
  await capture('sign-success');

  await app.press(t('common.done'));
  await capture('detail-signed');
});

test('cancelled identification', async ({ app, capture, server, t }) => {
  await openInitiative({ app, server });
  await app.press(t('signing.sign'));
  await app.identify(ADULT, { decision: 'cancel' });
  await expect(app.getText(t('identity.cancelled'))).toBeVisible();
  await capture('identify-cancelled');
});

test('identification that the server cannot start', async ({ app, capture, server, t }) => {
  await app.failRequests(/^\/identity\/sessions$/);
  await openInitiative({ app, server });
  await app.press(t('signing.sign'));
  await app.getCard('Swedbank').click();
  await expect(app.getText(t('errors.unexpected'))).toBeVisible();
  await capture('identify-error');
});

test('statements left unchecked', async ({ app, capture, server, t }) => {
  await app.signIn(NEW_FORMAT_CODE_HOLDER);
  await openInitiative({ app, server }, 'municipality');
  await app.press(t('signing.sign'));
  await app.press(t('signing.statements.age'), 'checkbox');
  await app.press(t('signing.confirm'));
  await expect(app.getText(t('signing.affirmationRequired'))).toBeVisible();
  await capture('sign-confirm-statements');
});

test('signer under 16', async ({ app, capture, server, t }) => {
  await openInitiative({ app, server });
  await app.press(t('signing.sign'));
  await app.identify(AGED_15);
  await expect(app.getControl(t('signing.backToInitiative'))).toBeVisible();
  await capture('sign-confirm-too-young');
});

test('expired identification', async ({ app, capture, server, t }) => {
  const { user } = await app.signIn(ADULT);
  await openInitiative({ app, server });
  await app.press(t('signing.sign'));
  await expect(app.getControl(t('signing.confirm'))).toBeVisible();
  await server.setClock(user.signing_window_ends_at);
  await app.press(t('signing.confirm'));
  await expect(app.getControl(t('signing.identifyAgain'))).toBeVisible();
  await capture('sign-confirm-expired');
});

test('server error on confirmation', async ({ app, capture, server, t }) => {
  await app.failRequests(/\/signatures$/);
  await app.signIn(ADULT);
  await openInitiative({ app, server });
  await app.press(t('signing.sign'));
  await app.press(t('signing.confirm'));
  await expect(app.getText(t('errors.unexpected'))).toBeVisible();
  await capture('sign-confirm-error');
});
