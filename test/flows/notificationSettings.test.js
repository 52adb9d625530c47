import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { press } from '../jest/actions';
import { notificationCenter } from '../jest/notificationCenter';
import { api, renderApp, setOffline } from '../jest/renderApp';

const ADDRESS = 'anna@example.lv';
const HINT_TITLE = 'Notifications are off on this phone';

async function openProfile(userFields) {
  const user = api.users.create(userFields);
  await renderApp({ user, url: 'rosini://profile' });
  return user;
}

async function openEmailSheet(userFields) {
  const user = await openProfile(userFields);
  await press(/^E-mail/);
  return user;
}

async function submitAddress(address) {
  await userEvent.paste(screen.getByLabelText('E-mail address'), address);
  await press('Send confirmation link');
}

describe('preferences', () => {
  test('a switch saves its own preference', async () => {
    const user = await openProfile();

    await press(/^News/, 'switch');

    await waitFor(() => expect(user.notification_preferences.news).toBe(false));
    expect(api.getRequests('updateCurrentUser')[0].body).toEqual({
      notification_preferences: { news: false },
    });
  });

  test('a switch moves before the server responds', async () => {
    await openProfile();
    api.holdResponses('updateCurrentUser');

    await press(/^News/, 'switch');

    expect(await screen.findByRole('switch', { name: /^News/, checked: false })).toBeOnTheScreen();
  });

  test('a failed change is shown and undone', async () => {
    await openProfile();
    api.refuse('updateCurrentUser', { status: 500, code: 'internal', message: 'Try again.' });

    await press(/^News/, 'switch');

    expect(await screen.findByText('Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^News/ })).toBeChecked();
  });

  test('the switches are disabled offline', async () => {
    await openProfile();

    await setOffline(true);

    expect(await screen.findByRole('switch', { name: /^News/, disabled: true })).toBeOnTheScreen();
  });
});

describe('permission hint', () => {
  test('links to the system settings after a refusal', async () => {
    notificationCenter.denyPermission();
    await openProfile();

    await press('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('disappears when the user turns pushes on', async () => {
    await openProfile();

    await press('Turn on');

    await waitFor(() => expect(screen.queryByText(HINT_TITLE)).toBeNull());
  });
});

describe('e-mail address', () => {
  test('a new address waits for its confirmation', async () => {
    const user = await openEmailSheet();

    await submitAddress(ADDRESS);

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
    expect(user.email).toBe(ADDRESS);
  });

  test('an empty address is not sent', async () => {
    await openEmailSheet();

    await press('Send confirmation link');

    expect(await screen.findByText('Enter an e-mail address')).toBeOnTheScreen();
    expect(api.getRequests('updateCurrentUser')).toEqual([]);
  });

  test('a refused address stays in the field, with the reason', async () => {
    await openEmailSheet();
    api.refuse('updateCurrentUser', {
      status: 422,
      code: 'validation_failed',
      fields: { email: 'Not an address' },
    });

    await submitAddress('anna@inbox');

    expect(await screen.findByText('Not an address')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('anna@inbox');
  });

  test('a confirmation on another device shows without an action', async () => {
    const user = await openEmailSheet({ email: ADDRESS });
    await screen.findByText('Check your e-mail');

    user.email_confirmed_at = new Date().toISOString();

    expect(await screen.findByText('Address confirmed')).toBeOnTheScreen();
  });

  test('the link can be sent again', async () => {
    await openEmailSheet({ email: ADDRESS });

    await press('Send the link again');

    expect(await screen.findByText('A new link is on its way')).toBeOnTheScreen();
  });

  test('the limit on links is explained in the sheet', async () => {
    await openEmailSheet({ email: ADDRESS });
    api.refuse('resendEmailConfirmation', {
      status: 429,
      code: 'email_confirmation_limit',
      message: 'Try again tomorrow.',
    });

    await press('Send the link again');

    expect(await screen.findByText('Try again tomorrow.')).toBeOnTheScreen();
  });

  test('the address can be removed', async () => {
    const user = await openEmailSheet({ email: ADDRESS });

    await press('Remove address');

    expect(await screen.findByText('E-mail address removed')).toBeOnTheScreen();
    expect(user.email).toBeNull();
  });
});
