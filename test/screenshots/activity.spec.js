import { expect, test } from '../playwright/fixtures';
import { ADULT } from '../playwright/persons';

test('signed out', async ({ app, capture, t }) => {
  await app.open('/activity');
  await expect(app.getText(t('activity.signedOutTitle'))).toBeVisible();
  await capture('activity-signed-out');
});

test('nothing signed or followed', async ({ app, capture, t }) => {
  await app.signIn(ADULT);
  await app.open('/activity');
  await expect(app.getText(t('activity.noSignaturesTitle'))).toBeVisible();
  await capture('activity-signed-empty');

  await app.press(t('activity.segments.following'), 'tab');
  await expect(app.getText(t('activity.noFollowsTitle'))).toBeVisible();
  await capture('activity-following-empty');
});

test('signed and followed initiatives', async ({ app, capture, server, t }) => {
  const session = await app.signIn(ADULT);
  const { items: openInitiatives } = await server.call('GET', '/initiatives?limit=3');
  for (const { id } of openInitiatives) await server.sendSignature(id, session);
  const { items: submittedInitiatives } = await server.call('GET', '/initiatives?status=submitted');
  await server.call('POST', `/initiatives/${submittedInitiatives[0].id}/follows`, session);

  await app.open('/activity');
  await expect(app.getCard(openInitiatives[0].title)).toBeVisible();
  await capture('activity-signed');

  await app.press(t('activity.segments.following'), 'tab');
  await expect(app.getCard(submittedInitiatives[0].title)).toBeVisible();
  await capture('activity-following');
});
