import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { identify, press, pullToRefresh, renderInitiative } from '../jest/actions';
import { api, openUrl, renderApp } from '../jest/renderApp';

test('a card opens the full text and the timeline', async () => {
  const initiative = api.initiatives.create();
  await renderApp();

  await press(initiative.title);

  expect(await screen.findByText(initiative.problem)).toBeOnTheScreen();
  expect(screen.getByText(initiative.solution)).toBeOnTheScreen();
  expect(screen.getByText(/Jānis K\./)).toBeOnTheScreen();
  expect(screen.getByText('Published')).toBeOnTheScreen();
});

test('a shared link opens the initiative in the running app', async () => {
  const initiative = api.initiatives.create();
  await renderApp();
  await screen.findByText(initiative.title);

  await openUrl(initiative.share_url);

  expect(await screen.findByText(initiative.problem)).toBeOnTheScreen();
});

test('Back leads to the list when a link started the app', async () => {
  await renderInitiative(api.initiatives.create());

  await press('Back');

  expect(await screen.findByLabelText('Search initiatives')).toBeOnTheScreen();
});

test('a link to an unknown initiative shows "Not found"', async () => {
  await renderApp({ url: `rosini://i/${randomUUID()}` });

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('"Not found" leads to the list', async () => {
  await renderApp({ url: `rosini://i/${randomUUID()}` });

  await press('Browse initiatives');

  expect(await screen.findByLabelText('Search initiatives')).toBeOnTheScreen();
});

test('a removed initiative shows only the reason', async () => {
  const removal = {
    kind: 'removed',
    occurred_at: '2026-05-04T09:00:00Z',
    note: 'Teksts aicina uz vardarbību.',
    receipt_list_sha256: null,
  };
  const initiative = api.initiatives.create({ status: 'removed', title: '', timeline: [removal] });

  await renderApp({ url: initiative.share_url });

  expect(await screen.findByText(removal.note)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign' })).not.toBeOnTheScreen();
});

test.each([
  ['expired', { status: 'expired' }],
  ['submitted', { status: 'submitted', submitted_at: '2026-05-04T09:00:00Z' }],
  ['past its deadline', { deadline: '2026-05-04T21:00:00Z' }],
])('the button reads "Collection closed" when the initiative is %s', async (_, fields) => {
  await renderInitiative(api.initiatives.create(fields));

  expect(screen.getByRole('button', { name: 'Collection closed' })).toBeDisabled();
});

test("the button shows the signature's date in Riga", async () => {
  const user = api.users.create();
  const initiative = api.initiatives.create();
  api.signatures.create(user, initiative, { signed_at: '2026-05-04T21:30:00Z' });

  await renderInitiative(initiative, { user });

  expect(await screen.findByRole('button', { name: /Signed on 5 May 2026/ })).toBeDisabled();
});

test('the button names the reason when the user cannot sign', async () => {
  const user = api.users.create();
  api.signatures.setEligibility(user, { refusalCode: 'not_citizen' });

  await renderInitiative(api.initiatives.create(), { user });

  const button = await screen.findByRole('button', { name: 'Only citizens of Latvia can sign' });
  expect(button).toBeDisabled();
});

describe('Follow', () => {
  test('follows the initiative', async () => {
    const user = api.users.create();
    const initiative = api.initiatives.create();
    await renderInitiative(initiative, { user });

    await press('Follow');

    expect(await screen.findByRole('button', { name: 'Following' })).toBeOnTheScreen();
    await waitFor(() => expect(api.follows.exists(user, initiative)).toBe(true));
  });

  test('stops following a followed initiative', async () => {
    const user = api.users.create();
    const initiative = api.initiatives.create();
    api.follows.create(user, initiative);
    await renderInitiative(initiative, { user });

    await press('Following');

    await waitFor(() => expect(api.follows.exists(user, initiative)).toBe(false));
  });

  test('is undone, with the message, when the server refuses', async () => {
    api.refuse('followInitiative', { status: 429, code: 'rate_limited', message: 'Try later.' });
    await renderInitiative(api.initiatives.create(), { user: api.users.create() });

    await press('Follow');

    expect(await screen.findByText('Try later.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });

  test('by a visitor takes effect after identification', async () => {
    const user = api.users.create();
    const initiative = api.initiatives.create();
    await renderInitiative(initiative);

    await press('Follow');
    await identify(user);

    await waitFor(() => expect(api.follows.exists(user, initiative)).toBe(true));
  });
});

test('a link opens on a cold start that is slow to report it', async () => {
  const initiative = api.initiatives.create();
  const url = `rosini://i/${initiative.id}`;
  const getInitialUrl = jest
    .spyOn(Linking, 'getInitialURL')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, url)));

  await renderApp();

  expect(await screen.findByText(initiative.problem)).toBeOnTheScreen();
  getInitialUrl.mockRestore();
});

test('a failed refresh says why', async () => {
  await renderInitiative(api.initiatives.create());
  api.refuse('getInitiative', { status: 429, code: 'rate_limited', message: 'Try later' });

  await pullToRefresh();

  expect(await screen.findByText('Try later')).toBeOnTheScreen();
});

test('a refresh shows a signature made on another phone', async () => {
  const user = api.users.create();
  const initiative = api.initiatives.create();
  await renderInitiative(initiative, { user });
  await screen.findByRole('button', { name: 'Sign', disabled: false });
  api.signatures.create(user, initiative);

  await pullToRefresh();

  expect(await screen.findByRole('button', { name: /^Signed on/ })).toBeOnTheScreen();
});
