import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationCenter } from '../../../test/jest/notificationCenter';
import { push } from '../push';

const NOTIFICATION = { id: 'notification-1', kind: 'submitted' };
const RECEIVED_PUSH = { kind: 'submitted', notificationId: 'notification-1' };

afterEach(() => jest.restoreAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the system permission %j as %s', async (systemPermission, expected) => {
  notificationCenter.permission = systemPermission;

  expect(await push.permission()).toBe(expected);
});

test('creates the Android channel before the prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  let promptCountAtCreation;
  Notifications.setNotificationChannelAsync.mockImplementationOnce(async () => {
    promptCountAtCreation = notificationCenter.promptCount;
  });

  await push.requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.lastCall[0]).toBe('default');
  expect(promptCountAtCreation).toBe(0);
});

test('returns the device token with its platform', async () => {
  expect(await push.getToken()).toEqual({ token: 'device-token-1', platform: Platform.OS });
});

test('reports a push that arrives in the foreground', () => {
  const handler = jest.fn();
  push.onReceive(handler);

  notificationCenter.receivePush(NOTIFICATION);

  expect(handler.mock.calls).toEqual([[{ ...RECEIVED_PUSH, isTapped: false }]]);
});

test('shows a push that arrives in the foreground', async () => {
  push.onReceive(jest.fn());

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('reports the tap that started the app to the first subscription only', () => {
  const handler = jest.fn();
  notificationCenter.tapPush(NOTIFICATION);

  push.onReceive(handler);
  push.onReceive(handler);

  expect(handler.mock.calls).toEqual([[{ ...RECEIVED_PUSH, isTapped: true }]]);
});

test('reports nothing after the subscription ends', () => {
  const handler = jest.fn();
  const unsubscribe = push.onReceive(handler);

  unsubscribe();
  notificationCenter.receivePush(NOTIFICATION);
  notificationCenter.tapPush(NOTIFICATION);

  expect(handler).not.toHaveBeenCalled();
});

test('clears the shown pushes when it unregisters', async () => {
  await push.unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
