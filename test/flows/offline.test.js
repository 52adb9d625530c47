import { screen, waitFor } from '@testing-library/react-native';

import { press, renderInitiative } from '../jest/actions';
import { device } from '../jest/device';
import { api, readStoredText, renderApp, setOffline, waitUntilStored } from '../jest/renderApp';

const BANNER_TEXT = 'Offline – showing saved data';

/** Opens the list and one detail, and waits until both are stored. */
async function cacheInitiative() {
  const initiative = api.initiatives.create();
  await renderApp();
  await press(initiative.title);
  await waitUntilStored(initiative.problem);
  return initiative;
}

test('an offline cold start shows the cached list under the banner', async () => {
  const initiative = await cacheInitiative();

  await renderApp({ isOffline: true });

  expect(await screen.findByText(initiative.title)).toBeOnTheScreen();
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('an offline cold start shows a cached detail with Sign disabled', async () => {
  const initiative = await cacheInitiative();

  await renderInitiative(initiative, { isOffline: true });

  expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('the cached list renders before any response', async () => {
  const initiative = await cacheInitiative();
  api.holdResponses('listInitiatives');

  await renderApp();

  expect(await screen.findByText(initiative.title)).toBeOnTheScreen();
});

test('an offline first start says that nothing is saved yet', async () => {
  await renderApp({ isOffline: true });

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

test('the list loads by itself when the connection returns', async () => {
  const initiative = api.initiatives.create();
  await renderApp({ isOffline: true });
  await screen.findByText('You are offline');

  await setOffline(false);

  expect(await screen.findByText(initiative.title)).toBeOnTheScreen();
  expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
});

test('an unreachable server counts as offline', async () => {
  const initiative = api.initiatives.create();
  await renderApp();
  await screen.findByText(initiative.title);
  api.isReachable = false;

  await press(initiative.title);

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

describe('sign-out', () => {
  let signature;

  beforeEach(async () => {
    const user = api.users.create();
    signature = api.signatures.create(user, api.initiatives.create());
    await renderApp({ user, url: 'rosini://activity' });
    await waitUntilStored(signature.receipt_code);
    await press('Profile', 'tab');
  });

  test("removes the user's signatures from the stored cache", async () => {
    await press('Sign out');

    await waitFor(async () => expect(await readStoredText()).not.toContain(signature.receipt_code));
  });

  test('is completed by the next start if the cache was not written in time', async () => {
    device.secureStore.delete('session');

    await renderApp();

    await waitFor(async () => expect(await readStoredText()).not.toContain(signature.receipt_code));
  });

  test('revokes the token', async () => {
    const { token } = api.getRequests('listSignatures')[0];

    await press('Sign out');

    await waitFor(() => expect(api.users.findByToken(token)).toBeUndefined());
  });

  test('removes the session from the device while offline', async () => {
    await setOffline(true);

    await press('Sign out');

    await waitFor(() => expect(device.secureStore.has('session')).toBe(false));
  });
});
