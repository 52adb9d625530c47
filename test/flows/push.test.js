import { screen, waitFor } from '@testing-library/react-native';

import { identify, press, renderInitiative } from '../jest/actions';
import { notificationCenter } from '../jest/notificationCenter';
import { api, renderApp, setOffline } from '../jest/renderApp';

const findRegistration = () => api.notifications.findPushToken(notificationCenter.token);

async function waitForRegistration(user) {
  await waitFor(() => expect(findRegistration()?.user).toBe(user));
}

function createInitiativeNotification(user) {
  const initiative = api.initiatives.create();
  return { initiative, ...api.notifications.create(user, { subject_id: initiative.id }) };
}

describe('permission prompt', () => {
  test('does not appear at launch', async () => {
    await renderApp({ user: api.users.create(), url: 'rosini://profile' });

    await screen.findByRole('button', { name: 'Turn on' });

    expect(notificationCenter.promptCount).toBe(0);
  });

  test('appears after the first signature, and the token is registered', async () => {
    const user = api.users.create();
    await renderInitiative(api.initiatives.create(), { user });

    await press('Sign');
    await press('Confirm and sign');

    await waitForRegistration(user);
    expect(notificationCenter.promptCount).toBe(1);
  });

  test('appears after the first follow, and not again after a refusal', async () => {
    notificationCenter.promptResult = { granted: false, canAskAgain: true };
    await renderInitiative(api.initiatives.create(), { user: api.users.create() });
    await press('Follow');
    await waitFor(() => expect(notificationCenter.promptCount).toBe(1));
    await renderInitiative(api.initiatives.create());

    await press('Sign');
    await press('Confirm and sign');
    await press('Done');

    expect(notificationCenter.promptCount).toBe(1);
  });
});

describe('token', () => {
  beforeEach(() => notificationCenter.grantPermission());

  test('is registered again when the system replaces it', async () => {
    const user = api.users.create();
    await renderApp({ user });
    await waitForRegistration(user);
    await screen.findByText('No initiatives match these filters.');

    notificationCenter.changeToken('device-token-2');

    await waitForRegistration(user);
  });

  test('is registered when the connection returns', async () => {
    const user = api.users.create();
    await renderApp({ user, isOffline: true });

    await setOffline(false);

    await waitForRegistration(user);
  });

  test('moves to the new session after a re-identification', async () => {
    const user = api.users.create();
    api.users.expireSigningWindow(user);
    await renderInitiative(api.initiatives.create(), { user });
    await waitForRegistration(user);
    const firstSessionToken = findRegistration().sessionToken;

    await press('Sign');
    await identify(user);

    await waitFor(() => expect(findRegistration().sessionToken).not.toBe(firstSessionToken));
  });

  test('is invalidated on the phone by a sign-out that does not reach the server', async () => {
    const user = api.users.create();
    await renderApp({ user, url: 'rosini://profile' });
    await waitForRegistration(user);
    await setOffline(true);

    await press('Sign out');

    await waitFor(() => expect(notificationCenter.isRegistered).toBe(false));
  });
});

describe('push', () => {
  test('marks the bell when it arrives in the foreground', async () => {
    const user = api.users.create();
    await renderApp({ user });
    await screen.findByText('No initiatives match these filters.');

    notificationCenter.receivePush(api.notifications.create(user));

    expect(await screen.findByLabelText('Notifications, some unread')).toBeOnTheScreen();
  });

  test('opens its initiative when tapped', async () => {
    const user = api.users.create();
    const notification = createInitiativeNotification(user);
    await renderInitiative(api.initiatives.create({ problem: 'Another problem' }), { user });

    notificationCenter.tapPush(notification);

    expect(await screen.findByText(notification.initiative.problem)).toBeOnTheScreen();
  });

  test('opens its initiative when the tap starts the app', async () => {
    const user = api.users.create();
    const notification = createInitiativeNotification(user);
    notificationCenter.tapPush(notification);

    await renderApp({ user });

    expect(await screen.findByText(notification.initiative.problem)).toBeOnTheScreen();
  });

  test('opens the inbox if the session has expired', async () => {
    notificationCenter.tapPush(api.notifications.create(api.users.create()));

    await renderApp();

    expect(await screen.findByText('Know what happens next')).toBeOnTheScreen();
  });
});
