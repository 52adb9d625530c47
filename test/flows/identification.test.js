import { screen, waitFor } from '@testing-library/react-native';

import { identify, press, renderInitiative, startIdentification } from '../jest/actions';
import { device } from '../jest/device';
import {
  api,
  closeAuthBrowser,
  openUrl,
  readStoredText,
  renderApp,
  waitUntilStored,
} from '../jest/renderApp';

async function openIdentifyFromSign() {
  const initiative = api.initiatives.create();
  await renderInitiative(initiative);
  await press('Sign');
  return initiative;
}

const findConfirmButton = () => screen.findByRole('button', { name: 'Confirm and sign' });

test('Identify lists only the methods that the server offers', async () => {
  api.platform.config.identification_methods = ['bank_2', 'esign'];

  await openIdentifyFromSign();

  expect(await screen.findByRole('button', { name: 'SEB' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'eParaksts' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Swedbank' })).not.toBeOnTheScreen();
});

test("the chosen method and the app's return URL are sent to the server", async () => {
  await openIdentifyFromSign();

  await startIdentification('Citadele');

  expect(api.identity.sessions).toMatchObject([
    { method: 'bank_3', return_url: 'rosini://identity' },
  ]);
});

test('an identification started from Sign continues to Sign confirm', async () => {
  await openIdentifyFromSign();

  await identify(api.users.create({ full_name: 'Dace Ābola' }));

  expect(await findConfirmButton()).toBeOnTheScreen();
  expect(screen.getByText('Identified as Dace Ābola')).toBeOnTheScreen();
});

test('closing the browser returns to the initiative with "Identification cancelled"', async () => {
  await openIdentifyFromSign();
  await startIdentification();

  await closeAuthBrowser();

  expect(await screen.findByText('Identification cancelled')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign' })).toBeOnTheScreen();
});

test.each([
  ['cancelled', 'Identification cancelled'],
  ['session_expired', 'Session expired, try again'],
  ['failed', /We could not confirm who you are/],
])('a return link with error=%s shows its message', async (error, expectedMessage) => {
  await openIdentifyFromSign();
  const providerUrl = await startIdentification();

  await closeAuthBrowser(api.identity.fail(providerUrl, error));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a second attempt after an expired one continues to the same initiative', async () => {
  const initiative = await openIdentifyFromSign();
  await closeAuthBrowser(api.identity.fail(await startIdentification(), 'session_expired'));

  await identify(api.users.create());

  await findConfirmButton();
  expect(screen.getByText(initiative.title)).toBeOnTheScreen();
});

test('a return link completes the identification after a cold start', async () => {
  const initiative = await openIdentifyFromSign();
  const returnLink = api.identity.confirm(await startIdentification(), api.users.create());

  await renderApp({ url: returnLink });

  await findConfirmButton();
  expect(screen.getByText(initiative.title)).toBeOnTheScreen();
});

test('a return link that arrives as a deep link and as the browser result is used once', async () => {
  await openIdentifyFromSign();
  const returnLink = api.identity.confirm(await startIdentification(), api.users.create());

  await openUrl(returnLink);
  await closeAuthBrowser(returnLink);

  await findConfirmButton();
  expect(api.getRequests('exchangeAuthorizationCode')).toHaveLength(1);
});

test('a return link is ignored when this device started no identification', async () => {
  const initiative = api.initiatives.create();

  await renderApp({ url: 'rosini://identity?authorization_code=forwarded' });

  await screen.findByText(initiative.title);
  expect(api.getRequests('exchangeAuthorizationCode')).toEqual([]);
});

describe('the session', () => {
  test('survives a restart', async () => {
    await openIdentifyFromSign();
    await identify(api.users.create({ full_name: 'Dace Ābola' }));
    await findConfirmButton();

    await renderApp({ url: 'rosini://profile' });

    expect(await screen.findByText('Dace Ābola')).toBeOnTheScreen();
  });

  test('token is in the secure store and not in AsyncStorage', async () => {
    const initiative = await openIdentifyFromSign();

    await identify(api.users.create());

    await findConfirmButton();
    await waitUntilStored(initiative.title);
    const { token } = api.getRequests('getSigningStatus').at(-1);
    expect(device.secureStore.get('session')).toContain(token);
    expect(await readStoredText()).not.toContain(token);
  });

  test('ends when the server refuses its token', async () => {
    api.refuse('getCurrentUser', { status: 401, code: 'unauthenticated' });

    await renderApp({ user: api.users.create() });

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
    await waitFor(() => expect(device.secureStore.has('session')).toBe(false));
  });
});
