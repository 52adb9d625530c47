import {
  createAuthoredInitiative,
  createRejectedInitiative,
  DRAFT_CONTENT as CONTENT,
  MY_INITIATIVES_PATH,
} from '../playwright/drafts';
import { expect, test } from '../playwright/fixtures';
import { ADULT, MODERATOR } from '../playwright/persons';

const getField = (app, label) => app.getControl(label, 'textbox');

async function openProblemStep(app) {
  await app.open(MY_INITIATIVES_PATH);
  await app.press('Start an initiative');
  await app.press('Next');
  await getField(app, 'Title').fill(CONTENT.title);
  await app.press('Next');
}

async function listQueue(server) {
  const moderator = await server.createSession(MODERATOR);
  return (await server.call('GET', '/moderation/initiatives', moderator)).items;
}

test('acceptance 8: a short problem is refused, and the fixed draft reaches the queue', async ({
  app,
  server,
}) => {
  await app.signIn(ADULT);
  await openProblemStep(app);
  await getField(app, 'Problem').fill('ā'.repeat(50));
  await app.press('Next');
  await expect(app.getText('At least 100 characters')).toBeVisible();

  await getField(app, 'Problem').fill(CONTENT.problem);
  await app.press('Next');
  await getField(app, 'Solution').fill(CONTENT.solution);
  await app.press('Next');
  await app.press('Submit');
  await app.press('Go to My initiatives');

  await expect(app.getCard(CONTENT.title)).toContainText('In review');
  expect(await listQueue(server)).toMatchObject([{ title: CONTENT.title }]);
});

test('acceptance 9: the author sees the remark, edits and resubmits', async ({ app, server }) => {
  const remark = 'Norādi, cik reisu ir vajadzīgi.';
  const reply = 'Reisu skaits tagad ir nosaukumā.';
  const title = 'Divi vakara reisi starp Ogri un Madlienu';
  const author = await app.signIn(ADULT);
  const id = await createRejectedInitiative(server, author, remark);

  await app.open(MY_INITIATIVES_PATH);
  await expect(app.getText(remark)).toBeVisible();
  await app.press('Edit and resubmit');
  await app.press('Edit: Title');
  await getField(app, 'Title').fill(title);
  await app.press('Back to the preview');
  await getField(app, 'Reply to the moderator').fill(reply);
  await app.press('Resubmit');
  await app.press('Go to My initiatives');
  await app.getCard(title).click();

  await expect(app.getText(reply)).toBeVisible();
  expect(await listQueue(server)).toMatchObject([{ id, title }]);
});

test('text typed while the server is down survives a restart, and is saved when it returns', async ({
  app,
  server,
}) => {
  const author = await app.signIn(ADULT);
  await openProblemStep(app);
  await server.stop();
  await getField(app, 'Problem').fill(CONTENT.problem);

  await app.open(MY_INITIATIVES_PATH);
  await expect(app.getCard(CONTENT.title)).toContainText('Draft saved on this phone');
  await server.start();

  await expect
    .poll(async () => (await server.call('GET', '/me/initiatives', author)).items)
    .toMatchObject([{ status: 'draft', title: CONTENT.title, problem: CONTENT.problem }]);
});

test('edits of one draft on two phones both survive', async ({ app, context, server }) => {
  const author = await app.signIn(ADULT);
  const { id, revision } = await createAuthoredInitiative(server, author);
  await app.open(MY_INITIATIVES_PATH);
  await app.press('Edit');
  await app.press('Edit: Title');
  await context.setOffline(true);
  await getField(app, 'Title').fill('Nosaukums no šī tālruņa');
  const body = { ...CONTENT, revision, title: 'Nosaukums no cita tālruņa' };
  await server.call('PUT', `/initiatives/${id}`, { token: author.token, body });

  await context.setOffline(false);
  await app.press('Save');

  await expect(app.getText('Both versions are kept')).toBeVisible();
  await expect(app.getCard('Nosaukums no šī tālruņa')).toBeVisible();
  await expect(app.getCard(body.title)).toBeVisible();
});
