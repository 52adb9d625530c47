import { randomUUID } from 'node:crypto';

import { expect, test } from '../playwright/fixtures';
import { ADULT, MODERATOR } from '../playwright/persons';

const UNKNOWN_ID = randomUUID();

/** Screens that load their content with one request. `apiPath` matches that request. */
const DATA_SCREENS = [
  { name: 'initiative', path: `/i/${UNKNOWN_ID}`, apiPath: /^\/initiatives\// },
  {
    name: 'receipt',
    path: `/receipts/${UNKNOWN_ID}`,
    apiPath: /^\/(me\/signatures|initiatives)\//,
  },
  { name: 'donate', path: '/donate', apiPath: /^\/config$/ },
  { name: 'news', path: '/news', apiPath: /^\/news$/ },
  { name: 'news-detail', path: `/news/${UNKNOWN_ID}`, apiPath: /^\/news\// },
  { name: 'privacy-notice', path: '/privacy', apiPath: /^\/config$/ },
  { name: 'activity', path: '/activity', apiPath: /^\/me\/signatures$/ },
  { name: 'donations-history', path: '/profile/donations', apiPath: /^\/me\/donations$/ },
  { name: 'my-initiative', path: `/my-initiatives/${UNKNOWN_ID}`, apiPath: /^\/me\/initiatives/ },
  { name: 'donations-ledger', path: '/moderation/donations', apiPath: /donation-totals$/ },
  {
    name: 'moderation-initiative',
    path: `/moderation/initiatives/${UNKNOWN_ID}`,
    apiPath: /^\/moderation\/initiatives\//,
  },
];

/** Screens with no link of their own, which the control named `labelKey` opens from Moderation. */
const MODERATION_TOOLS = [
  { name: 'audit-log', labelKey: 'moderation.tools.auditLog', apiPath: /audit-log$/ },
  { name: 'thresholds', labelKey: 'moderation.tools.thresholds', apiPath: /^\/municipalities$/ },
  { name: 'moderation-search', labelKey: 'moderation.search.title', apiPath: /^\/initiatives$/ },
];

const PRIVATE_SCREENS = [
  { name: 'donations-history', path: '/profile/donations' },
  { name: 'my-initiative', path: `/my-initiatives/${UNKNOWN_ID}` },
  { name: 'moderation', path: '/moderation' },
];

test.use({ hasSampleData: false });

for (const { name, path, apiPath } of DATA_SCREENS) {
  test(`${name} without data`, async ({ app, capture, server, t }) => {
    await app.signIn(MODERATOR);
    await app.holdRequests(apiPath);
    await app.open(path);
    await expect(app.getControl(t('common.loading'), 'progressbar')).toBeVisible();
    await capture(`state-${name}-loading`);

    await app.failRequests(apiPath);
    await app.open(path);
    await expect(app.getText(t('states.errorTitle'))).toBeVisible();
    await capture(`state-${name}-error`);

    await app.restoreRequests();
    await server.stop();
    await app.open(path);
    await expect(app.getText(t('states.offlineTitle'))).toBeVisible();
    await capture(`state-${name}-offline`);
  });
}

test('private screens of a visitor', async ({ app, capture, t }) => {
  for (const { name, path } of PRIVATE_SCREENS) {
    await app.open(path);
    await expect(app.getControl(t('common.identify'))).toBeVisible();
    await capture(`state-${name}-signed-out`);
  }
});

for (const { name, labelKey, apiPath } of MODERATION_TOOLS) {
  test(`${name} without data`, async ({ app, capture, context, t }) => {
    await app.signIn(MODERATOR);
    await app.holdRequests(apiPath);
    await app.open('/moderation');
    await app.press(t(labelKey));
    await expect(app.getControl(t('common.loading'), 'progressbar')).toBeVisible();
    await capture(`state-${name}-loading`);

    await app.failRequests(apiPath);
    await app.open('/moderation');
    await app.press(t(labelKey));
    await expect(app.getText(t('states.errorTitle'))).toBeVisible();
    await capture(`state-${name}-error`);

    await app.open('/moderation');
    await expect(app.getControl(t(labelKey))).toBeVisible();
    await context.setOffline(true);
    await app.press(t(labelKey));
    await expect(app.getText(t('states.offlineTitle'))).toBeVisible();
    await capture(`state-${name}-offline`);
  });
}

test('empty audit log', async ({ app, capture, t }) => {
  await app.signIn(MODERATOR);
  await app.open('/moderation');
  await app.press(t('moderation.tools.auditLog'));
  await expect(app.getText(t('moderation.auditLog.emptyTitle'))).toBeVisible();
  await capture('state-audit-log-empty');
});

test('rejection of a deleted initiative', async ({ app, capture, server, t }) => {
  await app.signIn(MODERATOR);
  await server.query(`
    INSERT INTO audit_entries (action, actor_id, created_at)
    SELECT 'rejected', id, now() FROM users WHERE role = 'moderator'`);
  await app.open('/moderation');
  await app.press(t('moderation.tools.auditLog'));
  await expect(app.getText(t('moderation.auditLog.actions.rejected'))).toBeVisible();
  await capture('state-audit-log-deleted-initiative');
});

test('crash screen', async ({ app, capture, page, server, t }) => {
  // React cannot render an object as a title.
  await page.route(`${server.url}/news/${UNKNOWN_ID}`, (route) =>
    route.fulfill({ json: { title: {}, body: '' } }),
  );
  await app.open(`/news/${UNKNOWN_ID}`);
  await expect(app.getText(t('states.crashTitle'))).toBeVisible();
  await capture('state-crash');
});

test('moderation search without results', async ({ app, capture, t }) => {
  await app.signIn(MODERATOR);
  await app.open('/moderation');
  await app.press(t('moderation.search.title'));
  await expect(app.getText(t('moderation.search.emptyTitle'))).toBeVisible();
  await capture('state-moderation-search-empty');
});

test('Identify offline', async ({ app, capture, context, t }) => {
  await app.open('/activity');
  await app.press(t('common.identify'));
  await expect(app.getCard('Swedbank')).toBeVisible();
  await context.setOffline(true);
  await expect(app.getText(t('common.offlineBanner'))).toBeVisible();
  await capture('state-identify-offline');
});

test('profile offline', async ({ app, capture, context, t }) => {
  await app.signIn(ADULT);
  await app.open('/profile');
  await expect(app.getText(t('notificationSettings.news.subtitle'))).toBeVisible();
  await context.setOffline(true);
  await expect(app.getText(t('common.offlineBanner'))).toBeVisible();
  await capture('state-profile-offline');

  await app.press(new RegExp(`^${t('common.language')}`));
  await expect(app.getControl('English', 'radio')).toBeVisible();
  await capture('profile-language');
});
