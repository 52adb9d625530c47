import { expect, test } from '../playwright/fixtures';
import { ADULT } from '../playwright/persons';

test.use({
  hasSampleData: false,
  serverEnvironment: { PRIVACY_CONTACT: 'Biedrība “Rosini”, privatums@rosini.example' },
});

test('profile of a visitor, and its information screens', async ({ app, capture, t }) => {
  await app.open('/profile');
  await expect(app.getText(t('profile.visitorTitle'))).toBeVisible();
  await capture('profile-signed-out');

  await app.press(t('howItWorks.title'));
  await expect(app.getText(t('howItWorks.headline'))).toBeVisible();
  await capture('profile-how-it-works');

  await app.open('/privacy');
  await expect(app.getText(t('privacyNotice.stored.title'))).toBeVisible();
  await capture('profile-privacy-notice');
});

test('profile of a user, and data deletion', async ({ app, capture, t }) => {
  await app.signIn(ADULT);
  await app.open('/profile');
  await expect(app.getText(t('profile.displayName'))).toBeVisible();
  await capture('profile');

  await app.getControl(t('common.signOut')).scrollIntoViewIfNeeded();
  await capture('profile-end');

  await app.press(t('deletion.request'));
  await expect(app.getText(t('deletion.kept'))).toBeVisible();
  await capture('profile-deletion');

  await app.press(t('deletion.request'));
  await expect(app.getText(t('deletion.confirmTitle'))).toBeVisible();
  await capture('profile-deletion-confirm');

  await app.press(t('deletion.confirm'));
  await expect(app.getControl(t('deletion.undo'))).toBeVisible();
  await capture('profile-deletion-requested');
});

test('a failed data export', async ({ app, capture, t }) => {
  await app.signIn(ADULT);
  await app.open('/profile');
  await app.failRequests(/^\/me\/export$/);

  await app.getCard(t('profile.downloadData')).click();

  await expect(app.getControl(t('common.retry'))).toBeVisible();
  await capture('profile-export-error');
});
