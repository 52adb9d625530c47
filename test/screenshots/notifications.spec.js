import { expect, test } from '../playwright/fixtures';
import { ADULT, AGED_17, MODERATOR } from '../playwright/persons';

const ADDRESS = 'anna.berzina@example.lv';
const INBOX_REQUEST = /^\/me\/notifications$/;

/** Signs in a user whose inbox holds two read notifications and two unread ones. */
async function signInWithNotifications(app, server) {
  const { token } = await app.signIn(ADULT);
  const moderator = await server.createSession(MODERATOR);

  async function moderate({ id }, action, body) {
    const path = `/moderation/initiatives/${id}/${action}`;
    await server.call('POST', path, { token: moderator.token, body });
  }

  const followed = await server.createInitiative({
    title: 'Depozīta sistēma vienreizlietojamām baterijām',
    threshold: 3,
    signature_count: 2,
  });
  const own = await server.createInitiative({
    title: 'Nakts autobusi starp Rīgu un Pierīgu brīvdienās',
    status: 'in_review',
    author_token: token,
  });
  const proposed = await server.createInitiative({
    title: 'Bezmaksas dzeramais ūdens visās skolās un sporta zālēs',
    status: 'in_review',
  });
  await server.call('POST', `/initiatives/${followed.id}/follows`, { token });
  await moderate(proposed, 'approval', { revision: 1 });
  await server.sendSignature(followed.id, await server.createSession(AGED_17));
  await server.call('PUT', '/me/notifications-read-at', { token, body: { read_at: new Date() } });
  await moderate(followed, 'status', {
    status: 'submitted',
    effective_date: new Date().toLocaleDateString('sv', { timeZone: 'Europe/Riga' }),
  });
  await moderate(own, 'rejection', {
    revision: 1,
    remark: 'Lūdzu, precizē, kuros maršrutos un cik bieži autobusiem būtu jākursē.',
  });
  return own;
}

async function openEmailSheet(app, t) {
  await app.open('/profile');
  await app.press(new RegExp(`^${t('email.label')}`));
}

/** Signs in with an unconfirmed address, and returns its confirmation e-mail. */
async function signInWithEmail(app, server, locale) {
  const { token } = await app.signIn(ADULT);
  const body = { email: ADDRESS, language: locale.slice(0, 2) };
  await server.call('PATCH', '/me', { token, body });
  const listEmails = async () => (await server.call('GET', '/dev/emails')).items;
  await expect.poll(listEmails).toHaveLength(1);
  return (await listEmails())[0];
}

test('inbox with notifications', async ({ app, capture, context, server, t }) => {
  const own = await signInWithNotifications(app, server);
  await app.open();
  await app.press(t('inbox.bellUnread'));
  await expect(app.getCard(own.title)).toBeVisible();
  await capture('notifications-inbox');

  await context.setOffline(true);
  await expect(app.getText(t('common.offlineBanner'))).toBeVisible();
  await capture('notifications-inbox-offline');
});

test('inbox signed out and empty', async ({ app, capture, t }) => {
  await app.open('/inbox');
  await expect(app.getText(t('inbox.signedOutTitle'))).toBeVisible();
  await capture('notifications-inbox-signed-out');

  await app.signIn(ADULT);
  await app.open('/inbox');
  await expect(app.getText(t('inbox.emptyTitle'))).toBeVisible();
  await capture('notifications-inbox-empty');
});

test('inbox loading', async ({ app, capture, t }) => {
  await app.signIn(ADULT);
  await app.holdRequests(INBOX_REQUEST);
  await app.open('/inbox');
  await expect(app.getControl(t('inbox.settings'))).toBeVisible();
  await capture('notifications-inbox-loading');
});

test('inbox error', async ({ app, capture, t }) => {
  await app.signIn(ADULT);
  await app.failRequests(INBOX_REQUEST);
  await app.open('/inbox');
  await expect(app.getText(t('states.errorTitle'))).toBeVisible();
  await capture('notifications-inbox-error');
});

test('preferences and the permission hint', async ({ app, capture, page, t }) => {
  await app.signIn(ADULT);
  await app.open('/profile');
  await app.press(new RegExp(`^${t('notificationSettings.new_initiatives.title')}`), 'switch');
  await app.getControl(t('pushPermission.undetermined.action')).scrollIntoViewIfNeeded();
  await capture('notifications-settings');

  await page.evaluate(() => globalThis.fakePush.setPermission('denied'));
  await app.open('/profile');
  await app.getControl(t('pushPermission.denied.action')).scrollIntoViewIfNeeded();
  await capture('notifications-settings-denied');
});

test('e-mail sheet', async ({ app, capture, page, server, t }) => {
  await app.signIn(ADULT);
  await openEmailSheet(app, t);
  await capture('notifications-email-empty');

  const field = page.getByRole('textbox', { name: t('email.fieldLabel') });
  await field.fill('anna@inbox');
  await app.press(t('email.save'));
  await expect(page.getByRole('alert')).toContainText('anna@example.lv');
  await capture('notifications-email-invalid');

  await field.fill(ADDRESS);
  await app.press(t('email.save'));
  await expect(app.getText(t('email.unconfirmedTitle'))).toBeVisible();
  await capture('notifications-email-unconfirmed');

  await server.query('UPDATE users SET email_confirmed_at = now() WHERE email IS NOT NULL');
  await expect(app.getText(t('email.confirmed'))).toBeVisible();
  await capture('notifications-email-confirmed');

  await app.press(t('common.close'));
  await capture('notifications-email-row');
});

test('e-mail and the pages of its links', async ({ app, capture, locale, page, server }) => {
  const email = await signInWithEmail(app, server, locale);
  await page.setContent(email.html);
  await capture('notifications-mail');

  for (const purpose of ['confirm', 'unsubscribe']) {
    await page.goto(server.url + email.text.match(new RegExp(`/email/${purpose}/\\S+`))[0]);
    await capture(`notifications-page-${purpose}`);
    await page.getByRole('button').click();
    await expect(page.getByRole('link')).toBeVisible();
    await capture(`notifications-page-${purpose}-done`);
  }

  await page.goto(`${server.url}/email/confirm/expired`);
  await capture('notifications-page-invalid');
});
