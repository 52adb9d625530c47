import { expect, test } from '../playwright/fixtures';
import { ADULT, AGED_17, OTHER_ADULT } from '../playwright/persons';

const TITLE = 'Par drošiem veloceļiem pie katras skolas';

async function registerDevice(server, { token }, deviceToken) {
  const body = { token: deviceToken, platform: 'ios' };
  await server.call('PUT', '/me/push-tokens', { token, body });
}

async function listPushes(server) {
  return (await server.call('GET', '/dev/pushes')).items;
}

async function waitForPreviewToken(page) {
  const registration = await page.waitForFunction(() => globalThis.fakePush.registrations[0]);
  return (await registration.jsonValue()).token;
}

/** Follows an initiative that lacks one signature in the preview, and lets another person sign it. */
async function followUntilThreshold({ app, page, server }, initiativeFields) {
  const initiative = await server.createInitiative({
    title: TITLE,
    threshold: 3,
    signature_count: 2,
    ...initiativeFields,
  });
  await app.signIn(ADULT);
  await app.open();
  await app.getCard(TITLE).click();
  await app.press('Follow');
  const followerToken = await waitForPreviewToken(page);
  await app.press('Back');
  await server.sendSignature(initiative.id, await server.createSession(AGED_17));
  return { initiative, followerToken };
}

async function emitFirstPush({ page, server }, options) {
  await expect.poll(() => listPushes(server)).toHaveLength(1);
  const [{ data }] = await listPushes(server);
  await page.evaluate((args) => globalThis.fakePush.emit(...args), [data, options]);
}

test('acceptance 6: the third signature of three pushes to the author and the followers', async ({
  app,
  page,
  server,
}) => {
  const author = await server.createSession(OTHER_ADULT);
  await registerDevice(server, author, 'author-device');

  const { initiative, followerToken } = await followUntilThreshold(
    { app, page, server },
    { author_token: author.token },
  );

  const detail = await server.call('GET', `/initiatives/${initiative.id}`);
  expect(detail).toMatchObject({ status: 'threshold_reached', signature_count: 3 });
  await expect.poll(() => listPushes(server)).toHaveLength(2);
  const pushes = await listPushes(server);
  expect(Object.fromEntries(pushes.map(({ token, data }) => [token, data.kind]))).toEqual({
    'author-device': 'threshold_reached',
    [followerToken]: 'threshold_reached',
  });
});

test('a tapped push opens its initiative', async ({ app, page, server }) => {
  await followUntilThreshold({ app, page, server });

  await emitFirstPush({ page, server }, { isTapped: true });

  await expect(app.getControl(TITLE, 'heading')).toBeVisible();
});

test('a received push marks the bell until the inbox is read', async ({ app, page, server }) => {
  await followUntilThreshold({ app, page, server });

  await emitFirstPush({ page, server }, { isTapped: false });

  await app.press('Notifications, some unread');
  await expect(app.getCard(TITLE)).toContainText('Threshold reached');
  await app.press('Back');
  await expect(app.getControl('Notifications')).toBeVisible();
});

test('signing out deletes the push token', async ({ app, page, server }) => {
  await app.signIn(ADULT);
  await app.open('/profile');
  await app.press('Turn on');
  await waitForPreviewToken(page);

  await app.press('Sign out');

  await expect.poll(() => server.query('SELECT token FROM push_tokens')).toEqual([]);
});

test('an address is confirmed through the link in its e-mail', async ({
  app,
  context,
  page,
  server,
}) => {
  const listEmails = async () => (await server.call('GET', '/dev/emails')).items;
  const { token } = await app.signIn(ADULT);
  await server.call('PATCH', '/me', { token, body: { language: 'en' } });
  await app.open('/profile');
  await app.press(/^E-mail/);
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(' Anna@Example.lv ');
  await app.press('Send confirmation link');
  await expect.poll(listEmails).toMatchObject([{ to: 'anna@example.lv' }]);
  const [{ text }] = await listEmails();

  const browserPage = await context.newPage();
  await browserPage.goto(server.url + text.match(/\/email\/confirm\/\S+/)[0]);
  await browserPage.getByRole('button', { name: 'Confirm the address' }).click();
  await page.bringToFront();

  await expect(app.getText('Address confirmed')).toBeVisible();
});
