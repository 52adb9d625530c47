import {
  createAuthoredInitiative,
  createRejectedInitiative,
  DRAFT_CONTENT as CONTENT,
  MY_INITIATIVES_PATH,
} from '../playwright/drafts';
import { expect, test } from '../playwright/fixtures';
import { OTHER_ADULT as AUTHOR } from '../playwright/persons';

const REMARK = 'Norādi, kuros laikos un kuros maršrutos reisi ir vajadzīgi.';

test('wizard, signed out', async ({ app, capture, t }) => {
  await app.open();
  await app.press(t('initiativeList.create'));
  await expect(app.getText(t('drafts.signedOut.title'))).toBeVisible();
  await capture('draft-signed-out');
});

test('wizard, from the first step to the submission', async ({ app, capture, server, t }) => {
  test.slow();
  const getField = (field) => app.getControl(t(`drafts.steps.${field}.name`), 'textbox');
  await server.createInitiative({ title: 'Vairāk vakara autobusu laukos', signature_count: 412 });
  await app.signIn(AUTHOR);
  await app.open(MY_INITIATIVES_PATH);
  await expect(app.getText(t('drafts.list.emptyTitle'))).toBeVisible();
  await capture('my-initiatives-empty');

  await app.press(t('drafts.list.start'));
  await capture('draft-target');
  await app.press(new RegExp(t('target.municipality')), 'radio');
  await app.getControl(t('municipalityPicker.search'), 'searchbox').fill('og');
  await capture('draft-municipality-picker');
  await app.press(/Ogres novads/, 'radio');
  await capture('draft-target-municipal');

  await app.press(t('common.next'));
  await getField('title').fill(CONTENT.title);
  await expect(app.getText(t('drafts.similar.title'))).toBeVisible();
  await capture('draft-title');

  await app.press(t('common.next'));
  await getField('problem').fill(CONTENT.problem.slice(0, 50));
  await app.press(t('common.next'));
  await capture('draft-problem-short');
  await getField('problem').fill(CONTENT.problem.repeat(40));
  await capture('draft-problem-long');

  await getField('problem').fill(CONTENT.problem);
  await app.press(t('common.next'));
  await capture('draft-solution');
  await getField('solution').fill(CONTENT.solution);
  await app.press(t('common.next'));
  await capture('draft-preview');

  await app.getCard(t('drafts.displayName.publicNote')).click();
  await capture('draft-display-name');
  await app.press(t('drafts.displayName.save'));
  await app.press(t('drafts.submit'));
  await expect(app.getText(t('drafts.success.message'))).toBeVisible();
  await capture('draft-submitted');

  await app.press(t('drafts.showMine'));
  await app.getCard(CONTENT.title).click();
  await capture('my-initiative-in-review');
});

test('a rejected initiative', async ({ app, capture, context, server, t }) => {
  const author = await app.signIn(AUTHOR);
  await server.createInitiative({
    author_token: author.token,
    title: 'Depozīts vienreizlietojamām baterijām',
    topic: 'environment',
    status: 'submitted',
    threshold: 1000,
    signature_count: 1420,
  });
  await createRejectedInitiative(server, author, REMARK);
  await app.open(MY_INITIATIVES_PATH);
  await expect(app.getText(REMARK)).toBeVisible();
  await capture('my-initiatives');

  await app.press(t('common.delete'));
  await capture('my-initiatives-delete');
  await app.press(t('common.cancel'));

  await app.getCard(CONTENT.title).click();
  await capture('my-initiative-rejected');
  await app.press(t('drafts.editAndResubmit'));
  await capture('draft-resubmit');
  await context.setOffline(true);
  await capture('draft-resubmit-offline');
});

test('a collecting initiative', async ({ app, capture, server, t }) => {
  const author = await app.signIn(AUTHOR);
  const fields = { author_token: author.token, topic: 'transport', signature_count: 1375 };
  await server.createInitiative({ ...CONTENT, ...fields });
  await createAuthoredInitiative(server, author, { title: 'Bibliotēkas sestdienās', submit: true });
  await createAuthoredInitiative(server, author, { title: '' });
  await app.open(MY_INITIATIVES_PATH);
  await expect(app.getCard(CONTENT.title)).toBeVisible();
  await capture('my-initiatives-statuses');

  await app.getCard(CONTENT.title).click();
  await expect(app.getText(t('momentum.title'))).toBeVisible();
  await capture('my-initiative-collecting');
});

test('a conflict', async ({ app, capture, context, server, t }) => {
  const author = await app.signIn(AUTHOR);
  const { id, revision } = await createAuthoredInitiative(server, author);
  await app.open(MY_INITIATIVES_PATH);
  await app.press(t('common.edit'));
  await context.setOffline(true);
  const titleName = t('drafts.steps.title.name');
  await app.press(t('drafts.editStep', { name: titleName }));
  await app.getControl(titleName, 'textbox').fill('Vēlāki autobusi no Ogres uz Madlienu');
  const body = { ...CONTENT, revision, title: 'Divi vakara reisi uz Madlienu' };
  await server.call('PUT', `/initiatives/${id}`, { token: author.token, body });
  await context.setOffline(false);
  await expect(app.getText(t('drafts.conflict.title')).last()).toBeVisible();
  await capture('draft-conflict');

  await app.press(t('common.save'));
  await capture('my-initiatives-conflict');
});

test('My initiatives after a server error', async ({ app, capture, t }) => {
  await app.signIn(AUTHOR);
  await app.failRequests(/^\/me\/initiatives$/);
  await app.open(MY_INITIATIVES_PATH);
  await expect(app.getText(t('states.errorTitle'))).toBeVisible();
  await capture('my-initiatives-error');
});
