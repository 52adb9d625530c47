import { createRejectedInitiative, DRAFT_CONTENT } from '../playwright/drafts';
import { expect, test } from '../playwright/fixtures';
import { ADULT, MODERATOR } from '../playwright/persons';

const QUEUE_PATH_PATTERN = /^\/moderation\/initiatives$/;

/** Signs the moderator in, and opens the first initiative of the queue `status`. */
async function openFirstInQueue({ app, server }, status) {
  const { token } = await app.signIn(MODERATOR);
  const { items } = await server.call('GET', `/moderation/initiatives?status=${status}`, { token });
  await app.open(`/moderation/initiatives/${items[0].id}`);
  await expect(app.getText(items[0].title)).toBeVisible();
}

test('Profile, the queues and the search', async ({ app, capture, t }) => {
  await app.signIn(MODERATOR);
  await app.open('/profile');
  await expect(app.getText(t('moderation.reviewCount', { count: 1 }))).toBeVisible();
  await capture('moderation-entry');

  await app.getCard(t('moderation.title')).click();
  await expect(app.getCard('Lauku bibliotēkas')).toBeVisible();
  await capture('moderation-queue');

  await app.press(`${t('moderation.queue.threshold_reached.name')} · 2`, 'tab');
  await expect(app.getCard('Samazināt PVN')).toBeVisible();
  await capture('moderation-queue-submit');

  await app.press(t('moderation.search.title'));
  await expect(app.getCard('Iežogots suņu')).toBeVisible();
  await capture('moderation-search');
});

test('review and approval', async ({ app, capture, server, t }) => {
  await openFirstInQueue({ app, server }, 'in_review');
  await capture('moderation-review');

  await app.getCard(t('moderation.review.deadline')).click();
  await expect(app.getControl(t('moderation.date.nextMonth'))).toBeVisible();
  await capture('moderation-date-sheet');

  await app.press(t('moderation.date.months', { count: 6 }));
  await app.press(t('moderation.review.approve'));
  await capture('moderation-approval');

  await app.press(t('moderation.review.publish'));
  await expect(app.getText(t('moderation.queue.in_review.emptyTitle'))).toBeVisible();
  await capture('moderation-queue-empty');
});

test('resubmission with a similar initiative', async ({ app, capture, server, t }) => {
  const author = await server.createSession(ADULT);
  const id = await createRejectedInitiative(server, author, 'Norādi, kurās dienās tas vajadzīgs.');
  const { token } = author;
  const { revision } = await server.call('GET', `/me/initiatives/${id}`, { token });
  const changes = { title: 'Garāks bibliotēku darba laiks', reply: 'Precizēju dienas un laikus.' };
  const body = { ...DRAFT_CONTENT, ...changes, revision, submit: true };
  await server.call('PUT', `/initiatives/${id}`, { token, body });
  await app.signIn(MODERATOR);

  await app.open(`/moderation/initiatives/${id}`);
  await app.scrollToTop(app.getText(t('moderation.review.terms')));

  await capture('moderation-resubmission');
});

test('rejection', async ({ app, capture, context, server, t }) => {
  await openFirstInQueue({ app, server }, 'in_review');
  await app.press(t('moderation.review.reject'));
  await app.press(t('moderation.rejection.submit'));
  await expect(app.getText(t('moderation.rejection.remarkRequired'))).toBeVisible();
  await capture('moderation-rejection-error');

  await app.getCard(t('moderation.rejection.reasons.unclear.label')).click();
  await context.setOffline(true);
  await expect(app.getText(t('common.needsConnection'))).toBeVisible();
  await capture('moderation-rejection-offline');
});

test('extension, removal and submission', async ({ app, capture, server, t }) => {
  await openFirstInQueue({ app, server }, 'threshold_reached');
  await capture('moderation-published');

  for (const formName of ['extension', 'removal', 'submission']) {
    await app.getCard(t(`moderation.${formName}.title`)).click();
    await expect(app.getText(t(`moderation.${formName}.introduction`))).toBeVisible();
    await capture(`moderation-${formName}`);
    await app.press(t('common.close'));
  }
});

test('hand-over and outcome', async ({ app, capture, server, t }) => {
  await openFirstInQueue({ app, server }, 'submitted');
  await capture('moderation-handover');

  await app.failRequests(/signatures\.csv$/);
  await app.getCard(t('moderation.handover.signerList')).click();
  await expect(app.getText(t('errors.unexpected'))).toBeVisible();
  await capture('moderation-handover-error');

  await app.press(t('moderation.outcome.title'));
  await app.getControl(t('status.accepted'), 'radio').click();
  await capture('moderation-outcome');
});

test('cover sheet', async ({ capture, page, server }) => {
  const { token } = await server.createSession(MODERATOR);
  const { items } = await server.call('GET', '/initiatives?status=submitted');
  await page.setExtraHTTPHeaders({ Authorization: `Bearer ${token}` });
  await page.setViewportSize({ width: 794, height: 1123 });

  await page.goto(`${server.url}/moderation/initiatives/${items[0].id}/cover-sheet.html`);

  await expect(page.getByRole('heading', { name: items[0].title })).toBeVisible();
  await capture('moderation-cover-sheet');
});

test('thresholds and the audit log', async ({ app, capture, t }) => {
  await app.signIn(MODERATOR);
  await app.open('/moderation');
  await app.getCard(t('moderation.tools.thresholds')).click();
  await expect(app.getCard('Jelgavas valstspilsēta')).toBeVisible();
  await capture('moderation-thresholds');

  await app.getCard('Jelgavas valstspilsēta').click();
  await app.getControl(t('moderation.thresholds.label'), 'textbox').fill('350');
  await capture('moderation-threshold-sheet');

  await app.press(t('common.save'));
  await app.press(t('common.back'));
  await app.getCard(t('moderation.tools.auditLog')).click();
  await expect(app.getText('300 → 350')).toBeVisible();
  await capture('moderation-audit-log');
});

test('loading queue', async ({ app, capture, t }) => {
  await app.signIn(MODERATOR);
  await app.holdRequests(QUEUE_PATH_PATTERN);
  await app.open('/moderation');
  await expect(app.getText(t('moderation.title'))).toBeVisible();
  await capture('moderation-queue-loading');
});

test('failed queue', async ({ app, capture, t }) => {
  await app.signIn(MODERATOR);
  await app.failRequests(QUEUE_PATH_PATTERN);
  await app.open('/moderation');
  await expect(app.getText(t('states.errorTitle'))).toBeVisible();
  await capture('moderation-queue-error');
});

test('link opened by a citizen', async ({ app, capture, t }) => {
  await app.signIn(ADULT);
  await app.open('/moderation');
  await expect(app.getText(t('moderation.forbiddenTitle'))).toBeVisible();
  await capture('moderation-forbidden');
});
