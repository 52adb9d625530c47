import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { registerPushToken } from '../src/api/notifications';
import { createVersionedItem } from '../src/utils/versionedItem';

const permissionItem = createVersionedItem(AsyncStorage, 'fakePushPermission', 1);
const tokenItem = createVersionedItem(AsyncStorage, 'fakePushToken', 1);

/**
 * Creates a `PushService` that needs neither APNs nor FCM. It grants the permission when asked, and
 * registers a made-up token, so that `GET /dev/pushes` lists the pushes to this device.
 * Its further members let a test or a developer act as the phone.
 */
export function createFakePush() {
  const receiveHandlers = new Set();
  const registrations = [];

  async function permission() {
    return (await permissionItem.read()) ?? 'undetermined';
  }

  return {
    permission,
    async requestPermission() {
      if ((await permission()) === 'undetermined') {
        await permissionItem.write('granted');
      }
      return permission();
    },
    openSettings: () => permissionItem.write('granted'),
    async getToken() {
      const token = (await tokenItem.read()) ?? `fake-${randomUUID()}`;
      await tokenItem.write(token);
      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    async register(pushToken) {
      await registerPushToken(pushToken);
      registrations.push(pushToken);
      console.info('fakePush registered', pushToken);
    },
    unregister: () => tokenItem.remove(),
    onTokenChange: () => () => {},
    onReceive(handler) {
      receiveHandlers.add(handler);
      return () => receiveHandlers.delete(handler);
    },

    /** The tokens that the server has accepted since the launch. */
    registrations,
    setPermission: (value) => permissionItem.write(value),
    /** Delivers the `data` of an item of `GET /dev/pushes`, as received or as tapped. */
    emit({ kind, notification_id: notificationId }, { isTapped = false } = {}) {
      receiveHandlers.forEach((handler) => handler({ kind, notificationId, isTapped }));
    },
  };
}
