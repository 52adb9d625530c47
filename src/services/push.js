import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { registerPushToken } from '../api/notifications';
import i18n from '../i18n';

/** The server names this channel in each push to Android. */
const ANDROID_CHANNEL_ID = 'default';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/**
 * @typedef {'granted' | 'denied' | 'undetermined'} PushPermission `denied` means that only the
 *   system settings can turn pushes on.
 * @typedef {{token: string, platform: 'ios' | 'android'}} PushToken
 * @typedef {{kind: string, notificationId: string, isTapped: boolean}} ReceivedPush
 *
 * @typedef {object} PushService
 * @property {() => Promise<PushPermission>} permission Reads the permission without asking.
 * @property {() => Promise<PushPermission>} requestPermission Shows the system's prompt.
 * @property {() => Promise<void>} openSettings
 * @property {() => Promise<PushToken>} getToken
 * @property {(token: PushToken) => Promise<void>} register Gives the token to the signed-in user.
 * @property {() => Promise<void>} unregister Invalidates the token, and clears the shown pushes.
 * @property {(handler: (token: PushToken) => void) => () => void} onTokenChange
 * @property {(handler: (push: ReceivedPush) => void) => () => void} onReceive Reports a push that
 *   arrives in the foreground and a tap, also the one that started the app.
 */

// Android reports the status "denied" before the first prompt too, so only `canAskAgain` tells.
function toPermission({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function toPushToken({ type, data }) {
  return { token: data, platform: type };
}

function toReceivedPush(notification, isTapped) {
  const { data } = notification.request.content;
  return { kind: data?.kind, notificationId: data?.notification_id, isTapped };
}

/** Android 13 shows the permission prompt only to an app that has a channel. */
async function createAndroidChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('common.notifications'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

function onReceive(handler) {
  function handleResponse(response) {
    // Otherwise the next subscription would report this tap again.
    Notifications.clearLastNotificationResponse();
    handler(toReceivedPush(response.notification, true));
  }

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) =>
      handler(toReceivedPush(notification, false)),
    ),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/**
 * Pushes through APNs and FCM, with the device's own token and no service in between.
 *
 * @type {PushService}
 */
export const push = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
  async getToken() {
    await createAndroidChannel();
    return toPushToken(await Notifications.getDevicePushTokenAsync());
  },
  register: registerPushToken,
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
  onTokenChange(handler) {
    const subscription = Notifications.addPushTokenListener((token) => handler(toPushToken(token)));
    return () => subscription.remove();
  },
  onReceive,
};
