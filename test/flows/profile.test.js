import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import en from '../../src/i18n/en.json';
import { press, startIdentification } from '../jest/actions';
import { api, renderApp, setOffline } from '../jest/renderApp';
import { waitForSharedFile } from '../jest/sharedFile';

const renderProfile = (options) => renderApp({ url: 'rosini://profile', ...options });

async function chooseLatvian() {
  await press(/Language/);
  await press('Latviešu', 'radio');
}

async function confirmDeletion() {
  await press('Request data deletion');
  await screen.findByText('What stays');
  await press('Request data deletion');
  await press('Delete my data');
}

test.each([/Language/, 'Identify yourself', 'How it works', 'Privacy notice'])(
  'a visitor is offered %s',
  async (name) => {
    await renderProfile();

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  },
);

test('the chosen language reaches the profile', async () => {
  const user = api.users.create();
  await renderProfile({ user });

  await chooseLatvian();

  await waitFor(() => expect(user.language).toBe('lv'));
});

test('a language chosen offline reaches the profile when the connection returns', async () => {
  const user = api.users.create();
  await renderProfile({ user, isOffline: true });
  await chooseLatvian();
  await screen.findByText('Tavi dati');

  await setOffline(false);

  await waitFor(() => expect(user.language).toBe('lv'));
});

describe('"Download my data"', () => {
  async function startExport() {
    const user = api.users.create();
    await renderProfile({ user });
    await press(/Download my data/);
    return user;
  }

  test("shares the user's data as one JSON file", async () => {
    const user = await startExport();

    const { file, text } = await waitForSharedFile();

    expect([file.name, JSON.parse(text).profile.id]).toEqual(['rosini-data.json', user.id]);
  });

  test("shows the server's refusal", async () => {
    api.refuse('exportData', { status: 429, code: 'rate_limited', message: 'Pārāk bieži.' });

    await startExport();

    expect(await screen.findByText('Pārāk bieži.')).toBeOnTheScreen();
  });

  test('offers Retry after a failure', async () => {
    api.dropNextResponse('exportData');
    await startExport();

    await press('Retry');

    expect((await waitForSharedFile()).file.name).toBe('rosini-data.json');
  });

  test('signs out when the token has expired', async () => {
    api.refuse('exportData', { status: 401, code: 'unauthenticated', message: 'Identify.' });

    await startExport();

    expect(await screen.findByRole('button', { name: 'Identify yourself' })).toBeOnTheScreen();
    expect(screen.getByText(en.errors.signedOut)).toBeOnTheScreen();
  });

  test('leaves no file after a sign-out', async () => {
    await startExport();
    const { file } = await waitForSharedFile();

    await press('Sign out');

    await waitFor(() => expect(file.exists).toBe(false));
  });

  test('leaves no file after a restart', async () => {
    await startExport();
    const { file } = await waitForSharedFile();

    await renderProfile();

    await waitFor(() => expect(file.exists).toBe(false));
  });

  test('shares nothing if the user signs out during the download', async () => {
    const releaseResponse = api.holdResponses('exportData');
    await startExport();
    await press('Sign out');
    await screen.findByRole('button', { name: 'Identify yourself' });

    releaseResponse();
    // This round trip to the server ends after the released response has arrived.
    await press('Identify yourself');
    await startIdentification();

    expect(shareAsync).not.toHaveBeenCalled();
  });
});

test('a deletion request is confirmed with its date', async () => {
  const user = api.users.create();
  await renderProfile({ user });

  await confirmDeletion();

  expect(await screen.findByText(/We will delete your data after \d/)).toBeOnTheScreen();
  expect(user.deletion_requested_at).not.toBeNull();
});

test('a failed deletion request shows its cause', async () => {
  api.refuse('requestDataDeletion', { status: 500, code: 'internal', message: 'Server fault' });
  await renderProfile({ user: api.users.create() });

  await confirmDeletion();

  expect(await screen.findByText('Server fault')).toBeOnTheScreen();
});

test('a deletion request can be undone from Profile', async () => {
  const user = api.users.create({
    deletion_requested_at: '2027-01-10T10:00:00Z',
    deletion_due_at: '2027-01-24T10:00:00Z',
  });
  await renderProfile({ user });

  await press('Undo the request');

  expect(await screen.findByText('Your data will be kept')).toBeOnTheScreen();
  expect(user.deletion_requested_at).toBeNull();
});

test.each([
  [false, /The code itself is not stored/],
  [true, /an encrypted copy that our server cannot open/],
])(
  'the privacy notice follows stores_sealed_personal_codes = %s',
  async (isSealed, expectedText) => {
    api.platform.config.stores_sealed_personal_codes = isSealed;

    await renderApp({ url: 'rosini://privacy' });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
