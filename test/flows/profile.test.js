import { screen, waitFor } from '@testing-library/react-native';

import { press } from '../jest/actions';
import { api, renderApp, setOffline } from '../jest/renderApp';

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

test('"Download my data" exports one JSON file with the token', async () => {
  const exportFile = jest.fn();
  await renderProfile({ user: api.users.create(), services: { fileExport: { exportFile } } });

  await press(/Download my data/);

  await waitFor(() => expect(exportFile).toHaveBeenCalledTimes(1));
  expect(exportFile.mock.lastCall[0]).toMatchObject({
    url: expect.stringMatching(/\/me\/export$/),
    headers: { Authorization: expect.stringMatching(/^Bearer /) },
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
