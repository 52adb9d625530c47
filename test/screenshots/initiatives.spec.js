import { randomUUID } from 'node:crypto';

import { expect, test } from '../playwright/fixtures';

const LIST_PATH = /^\/initiatives$/;

async function findInitiative(server, query) {
  const { items } = await server.call('GET', `/initiatives?${new URLSearchParams(query)}`);
  return items[0];
}

test('list and filter sheets', async ({ app, capture, page, server, t }) => {
  const initiative = await findInitiative(server, {});
  await app.open();
  await expect(app.getCard(initiative.title)).toBeVisible();
  await capture('list');

  for (const filterName of ['status', 'target', 'topic', 'sort']) {
    await app.press(new RegExp(`^${t(`filters.${filterName}`)}`));
    await expect(page.getByRole('radio').first()).toBeVisible();
    await capture(`list-filter-${filterName}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('radio')).toHaveCount(0);
  }
});

test('list without results', async ({ app, capture, t }) => {
  await app.open();
  await app.getControl(t('initiativeList.search'), 'searchbox').fill('metro Ventspilī');
  await expect(app.getText(t('initiativeList.emptyTitle'))).toBeVisible();
  await capture('list-empty');
});

test('list while loading', async ({ app, capture, t }) => {
  await app.holdRequests(LIST_PATH);
  await app.open();
  await expect(app.getControl(t('initiativeList.search'), 'searchbox')).toBeVisible();
  await capture('list-loading');
});

test('list after a server error', async ({ app, capture, t }) => {
  await app.failRequests(LIST_PATH);
  await app.open();
  await expect(app.getText(t('states.errorTitle'))).toBeVisible();
  await capture('list-error');
});

test('list offline with nothing saved', async ({ app, capture, server, t }) => {
  await server.stop();
  await app.open();
  await expect(app.getText(t('states.offlineTitle'))).toBeVisible();
  await capture('list-offline-empty');
});

test('detail and list offline', async ({ app, capture, context, server, t }) => {
  const initiative = await findInitiative(server, {});
  await app.open();
  await app.getCard(initiative.title).click();
  await expect(app.getText(t('initiative.problem'))).toBeVisible();
  await context.setOffline(true);
  await expect(app.getText(t('common.needsConnection'))).toBeVisible();
  await capture('detail-offline');

  await app.press(t('common.back'));
  await capture('list-offline');
});

for (const status of [
  'collecting',
  'threshold_reached',
  'submitted',
  'accepted',
  'declined',
  'expired',
]) {
  test(`detail of a ${status} initiative`, async ({ app, capture, server, t }) => {
    const initiative = await findInitiative(server, { status });
    await app.open(`/i/${initiative.id}`);
    await expect(app.getText(t('initiative.problem'))).toBeVisible();
    await capture(`detail-${status}`);

    await app.scrollToTop(app.getControl(t('timeline.title'), 'heading'));
    await capture(`detail-${status}-timeline`);
  });
}

test('detail of a removed initiative', async ({ app, capture, server, t }) => {
  const note = 'Iniciatīva aicina ierobežot cilvēktiesības.';
  const initiative = await server.createInitiative({ status: 'removed', note });
  await app.open(`/i/${initiative.id}`);
  await expect(app.getText(t('initiative.removedTitle'))).toBeVisible();
  await capture('detail-removed');
});

test('detail while loading', async ({ app, capture, t }) => {
  await app.holdRequests(/^\/initiatives\//);
  await app.open(`/i/${randomUUID()}`);
  await expect(app.getControl(t('common.back'))).toBeVisible();
  await capture('detail-loading');
});

test('detail of an unknown initiative', async ({ app, capture, t }) => {
  await app.open(`/i/${randomUUID()}`);
  await expect(app.getText(t('states.notFoundTitle'))).toBeVisible();
  await capture('detail-not-found');
});
