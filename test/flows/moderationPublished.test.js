import { screen } from '@testing-library/react-native';

import { toRigaDate } from '../../src/utils/dates';
import { HANDOVER_DOCUMENTS } from '../fakeApi/routes/moderation';
import { identify, press, renderInitiative } from '../jest/actions';
import {
  createModerator,
  listBodies,
  renderModeratedInitiative,
  renderModeration,
  typeText,
} from '../jest/moderation';
import { api } from '../jest/renderApp';
import { waitForSharedFile } from '../jest/sharedFile';

const ACTION_NAMES = [
  'Record submission',
  'Record outcome',
  'Extend the deadline',
  'Remove the initiative',
  'Signer list',
];

/** Opens a submitted initiative. */
async function renderHandover(user = createModerator()) {
  const initiative = api.moderation.createPublished({ status: 'submitted' });
  await renderModeratedInitiative(initiative, { user });
  return { initiative };
}

test.each([
  ['collecting', ['Extend the deadline', 'Remove the initiative']],
  ['threshold_reached', ['Record submission', 'Extend the deadline', 'Remove the initiative']],
  ['submitted', ['Record outcome', 'Signer list']],
  ['expired', ['Remove the initiative']],
  ['accepted', []],
])('the status %s offers %j', async (status, expectedNames) => {
  await renderModeratedInitiative(api.moderation.createPublished({ status }));

  expect(ACTION_NAMES.filter((name) => screen.queryByText(name))).toEqual(expectedNames);
});

test("a moderator opens an initiative's moderation from its public page", async () => {
  await renderInitiative(api.moderation.createPublished(), { user: createModerator() });

  await press('Moderate');

  expect(await screen.findByText('Extend the deadline')).toBeOnTheScreen();
});

test('a citizen has no Moderate button', async () => {
  await renderInitiative(api.initiatives.create(), { user: api.users.create() });

  expect(screen.queryByRole('button', { name: 'Moderate' })).not.toBeOnTheScreen();
});

test('the search finds an expired initiative', async () => {
  const initiative = api.moderation.createPublished({
    status: 'expired',
    title: 'Finanšu pratība',
  });
  await renderModeration();
  await press('Find an initiative');

  await typeText('Search published initiatives', 'finanšu');
  await press(initiative.title);

  expect(await screen.findByText('Remove the initiative')).toBeOnTheScreen();
});

test('recording the submission from its queue offers the hand-over documents', async () => {
  const initiative = api.moderation.createPublished({ status: 'threshold_reached' });
  await renderModeration();
  await press('Submit · 1', 'tab');
  await press(initiative.title);

  await press('Record submission');
  await typeText('Public note (optional)', 'Nodota kancelejā');
  await press('Record as submitted');
  await press('Confirm');

  expect(await screen.findByText('Signer list')).toBeOnTheScreen();
  expect(listBodies('recordInitiativeStatus')).toEqual([
    {
      status: 'submitted',
      effective_date: toRigaDate(Date.now()),
      public_note: 'Nodota kancelejā',
    },
  ]);
});

test('an outcome must be chosen', async () => {
  await renderHandover();
  await press('Record outcome');

  await press('Publish the outcome');

  expect(await screen.findByText('Choose what was decided')).toBeOnTheScreen();
});

test('the chosen outcome is recorded', async () => {
  const { initiative } = await renderHandover();
  await press('Record outcome');

  await press('Declined', 'radio');
  await press('Publish the outcome');
  await press('Confirm');

  await screen.findByText('Outcome recorded');
  expect(initiative.status).toBe('declined');
});

test("a refused date shows the server's reason and keeps the note", async () => {
  await renderModeratedInitiative(api.moderation.createPublished({ status: 'threshold_reached' }));
  api.refuse('recordInitiativeStatus', {
    status: 422,
    code: 'validation_failed',
    fields: { effective_date: 'The date cannot be in the future' },
  });
  await press('Record submission');
  await typeText('Public note (optional)', 'Nodota kancelejā');

  await press('Record as submitted');
  await press('Confirm');

  expect(await screen.findByText('The date cannot be in the future')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Nodota kancelejā')).toBeOnTheScreen();
});

test('an extension counts from the current last day', async () => {
  const year = new Date().getFullYear() + 1;
  const deadline = `${year}-01-31T22:00:00Z`;
  await renderModeratedInitiative(api.moderation.createPublished({ deadline }));
  await press('Extend the deadline');
  await press('New last day');

  await press('+3 months');
  await press('Extend');
  await press('Confirm');

  await screen.findByText(`Until 30 Apr ${year}`);
  expect(listBodies('extendDeadline')).toEqual([
    { deadline_date: `${year}-04-30`, public_note: '' },
  ]);
});

test('a removal needs a reason', async () => {
  await renderModeratedInitiative(api.moderation.createPublished());
  await press('Remove the initiative');

  await press('Remove');

  expect(await screen.findByText('Give the reason for the removal')).toBeOnTheScreen();
});

test('a removal sends its reason', async () => {
  await renderModeratedInitiative(api.moderation.createPublished());
  await press('Remove the initiative');

  await typeText('Public reason', 'Prettiesisks saturs');
  await press('Remove');
  await press('Confirm');

  await screen.findByText('Initiative removed');
  expect(listBodies('recordInitiativeStatus')).toEqual([
    { status: 'removed', public_note: 'Prettiesisks saturs' },
  ]);
});

test.each([
  ['Signer list', 'text/csv', HANDOVER_DOCUMENTS.signerList],
  ['Cover sheet', 'text/html', HANDOVER_DOCUMENTS.coverSheet],
])('"%s" shares the %s file unchanged', async (name, mimeType, text) => {
  await renderHandover();

  await press(name);

  expect(await waitForSharedFile()).toMatchObject({ mimeType, text });
});

test("an export shows the server's refusal", async () => {
  api.refuse('exportSignerList', { status: 409, code: 'not_submitted', message: 'Not submitted.' });
  await renderHandover();

  await press('Signer list');

  expect(await screen.findByText('Not submitted.')).toBeOnTheScreen();
});

test('a failed export can be retried', async () => {
  api.dropNextResponse('exportCoverSheet');
  await renderHandover();
  await press('Cover sheet');

  await press('Retry');

  expect((await waitForSharedFile()).text).toBe(HANDOVER_DOCUMENTS.coverSheet);
});

test('an export after 10 minutes leads through a new identification and back', async () => {
  const user = createModerator();
  api.users.expireSigningWindow(user);
  await renderHandover(user);

  await press('Signer list');
  await identify(user);

  expect(await screen.findByText('Signer list')).toBeOnTheScreen();
  expect(screen.queryByText(/An export needs an identification/)).not.toBeOnTheScreen();
});
