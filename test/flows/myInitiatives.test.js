import { screen, waitFor } from '@testing-library/react-native';

import en from '../../src/i18n/en.json';
import { press } from '../jest/actions';
import { fillField, openTitleStep, renderMyInitiatives, TITLE } from '../jest/draftActions';
import { api, renderApp, setOffline, waitUntilStored } from '../jest/renderApp';

const REMARK = 'Norādi, kuros laikos reisi ir vajadzīgi.';
const REPLY = 'Pievienoju reisu laikus.';

let user;

const renderDetail = ({ id }) => renderApp({ user, url: `rosini://my-initiatives/${id}` });

/** Publishes an initiative of `user`. */
const createPublished = (fields) => api.drafts.create(user, api.initiatives.create(fields));

beforeEach(() => {
  user = api.users.create();
});

test('a collecting initiative shows its count', async () => {
  createPublished({ signature_count: 1375 });

  await renderMyInitiatives({ user });

  expect(await screen.findByText('1,375 of 10,000')).toBeOnTheScreen();
});

test('an initiative in review has no Edit and no Delete', async () => {
  api.drafts.create(user, { status: 'in_review' });

  await renderMyInitiatives({ user });

  expect(await screen.findByText('In review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)/ })).not.toBeOnTheScreen();
});

test('a rejected initiative shows the remark', async () => {
  api.drafts.createRejected(user, REMARK);

  await renderMyInitiatives({ user });

  expect(await screen.findByText(REMARK)).toBeOnTheScreen();
});

test('a resubmission carries the reply', async () => {
  const initiative = api.drafts.createRejected(user, REMARK);
  await renderMyInitiatives({ user });
  await press('Edit and resubmit');
  await fillField('Reply to the moderator', REPLY);

  await press('Resubmit');

  await screen.findByText('Sent for review');
  expect(initiative.review_history.at(-1)).toMatchObject({ kind: 'review_requested', note: REPLY });
});

test('an unsent reply survives a restart', async () => {
  api.drafts.createRejected(user, REMARK);
  await renderMyInitiatives({ user });
  await press('Edit and resubmit');
  await fillField('Reply to the moderator', REPLY);
  await waitUntilStored(REPLY);

  await renderMyInitiatives();
  await press('Edit and resubmit');

  expect(await screen.findByLabelText('Reply to the moderator')).toHaveDisplayValue(REPLY);
});

test('the list shows a decision when its tab is opened again', async () => {
  const initiative = api.drafts.create(user, { status: 'in_review' });
  await renderMyInitiatives({ user });
  await screen.findByText('In review');
  await press('Initiatives', 'tab');
  Object.assign(initiative, api.initiatives.create({ id: initiative.id }));

  await press('My activity', 'tab');

  expect(await screen.findByText('Collecting')).toBeOnTheScreen();
});

describe('Delete', () => {
  test('removes a draft after a confirmation', async () => {
    api.drafts.create(user);
    await renderMyInitiatives({ user });
    await press('Delete');

    await press('Yes, delete');

    expect(await screen.findByText('What would you change?')).toBeOnTheScreen();
    expect(api.drafts.all).toEqual([]);
  });

  test('keeps the draft and shows the reason when it fails', async () => {
    const draft = api.drafts.create(user);
    api.refuse('deleteInitiative', { message: 'Something went wrong on our side.' });
    await renderMyInitiatives({ user });
    await press('Delete');

    await press('Yes, delete');

    expect(await screen.findByText('Something went wrong on our side.')).toBeOnTheScreen();
    expect(screen.getByText(draft.title, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('works offline for a draft that was never sent', async () => {
    await renderMyInitiatives({ user });
    await openTitleStep();
    await setOffline(true);
    await fillField('Title', TITLE);
    await press('Save');
    await press('Delete');

    await press('Yes, delete');

    await waitFor(() => expect(screen.getByText('What would you change?')).toBeOnTheScreen());
  });
});

describe('the detail', () => {
  test('lists earlier remarks and replies', async () => {
    const initiative = api.drafts.createRejected(user, REMARK);
    initiative.status = 'in_review';
    initiative.review_history.push({
      kind: 'review_requested',
      occurred_at: initiative.updated_at,
      note: REPLY,
    });

    await renderDetail(initiative);

    expect(await screen.findByText(REMARK)).toBeOnTheScreen();
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  test('shows the timeline of a published initiative', async () => {
    await renderDetail(createPublished());

    expect(await screen.findByText('Published')).toBeOnTheScreen();
  });

  test('shows the momentum of a collecting initiative', async () => {
    await renderDetail(createPublished());

    expect(await screen.findByText(en.momentum.title)).toBeOnTheScreen();
  });

  test('does not find another user’s draft', async () => {
    await renderDetail(api.drafts.create(api.users.create()));

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});

test("a new initiative shows the server's threshold for the Saeima", async () => {
  api.platform.config.parliament_threshold = 12_000;
  await renderMyInitiatives({ user: api.users.create() });

  await press('Start an initiative');

  expect(await screen.findByText(/12,000 signatures/)).toBeOnTheScreen();
});
