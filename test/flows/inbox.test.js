import { screen, waitFor } from '@testing-library/react-native';

import { press } from '../jest/actions';
import { api, renderApp, waitUntilStored } from '../jest/renderApp';

const INBOX_URL = 'rosini://inbox';

async function openInboxWith(fields) {
  const user = api.users.create();
  const notification = api.notifications.create(user, fields);
  await renderApp({ user, url: INBOX_URL });
  await screen.findByText(notification.title || 'Title not available');
  return notification;
}

test('a visitor is invited to identify', async () => {
  await renderApp();

  await press('Notifications');

  expect(await screen.findByText('Know what happens next')).toBeOnTheScreen();
});

test('an empty inbox says what will appear in it', async () => {
  await renderApp({ user: api.users.create(), url: INBOX_URL });

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('an item is stored as read, and keeps its badge while the inbox is open', async () => {
  const notification = await openInboxWith();

  await waitFor(() => expect(notification.is_unread).toBe(false));

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('the bell loses its mark after the inbox is read', async () => {
  const user = api.users.create();
  const notification = api.notifications.create(user);
  await renderApp({ user });
  await press('Notifications, some unread');
  await waitFor(() => expect(notification.is_unread).toBe(false));

  await press('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

test('an item opens its initiative', async () => {
  const initiative = api.initiatives.create();
  await openInboxWith({ subject_id: initiative.id });

  await press(/Threshold reached/);

  expect(await screen.findByText(initiative.problem)).toBeOnTheScreen();
});

test('a review result shows the remark', async () => {
  await openInboxWith({ kind: 'rejected', note: 'Name the law.', is_author: true });

  expect(screen.getByText('Name the law.')).toBeOnTheScreen();
});

test('an item of a removed initiative has a placeholder title', async () => {
  await openInboxWith({ title: '' });

  expect(screen.getByText('Title not available')).toBeOnTheScreen();
});

test('the saved inbox shows offline', async () => {
  const { title } = await openInboxWith();
  await waitUntilStored(title);

  await renderApp({ url: INBOX_URL, isOffline: true });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('Retry loads the inbox after a failure', async () => {
  const user = api.users.create();
  const { title } = api.notifications.create(user);
  const stopRefusing = api.refuse('listNotifications', {
    status: 429,
    code: 'rate_limited',
    message: 'Too many attempts.',
  });
  await renderApp({ user, url: INBOX_URL });
  await screen.findByText('Too many attempts.');
  stopRefusing();

  await press('Retry');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
