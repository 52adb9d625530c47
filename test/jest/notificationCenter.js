/** The notification state of the simulated phone, behind the mock of expo-notifications. */
export const notificationCenter = {
  /** Restores a phone that has not been asked, and whose user will allow notifications. */
  reset() {
    this.permission = { granted: false, canAskAgain: true };
    /** The permission after the system's prompt. */
    this.promptResult = { granted: true, canAskAgain: true };
    this.promptCount = 0;
    this.token = 'device-token-1';
    this.isRegistered = false;
    this.lastResponse = null;
    this.listeners = { token: new Set(), notification: new Set(), response: new Set() };
  },

  grantPermission() {
    this.permission = { granted: true, canAskAgain: true };
  },

  denyPermission() {
    this.permission = { granted: false, canAskAgain: false };
  },

  changeToken(token) {
    this.token = token;
    this.listeners.token.forEach((listener) => listener(getDeviceToken()));
  },

  /** Delivers the push of the API's `notification` to the app in the foreground. */
  receivePush(notification) {
    this.listeners.notification.forEach((listener) => listener(toPush(notification)));
  },

  /** Taps the push of the API's `notification`. Before `renderApp`, the tap starts the app. */
  tapPush(notification) {
    const response = { notification: toPush(notification) };
    this.lastResponse = response;
    this.listeners.response.forEach((listener) => listener(response));
  },
};

notificationCenter.reset();

function toPush({ id, kind }) {
  return { request: { content: { data: { kind, notification_id: id } } } };
}

function getDeviceToken() {
  return { type: require('react-native').Platform.OS, data: notificationCenter.token };
}

function addListener(eventName, listener) {
  const listeners = notificationCenter.listeners[eventName];
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Creates the members of expo-notifications that the app uses. */
export function createNotificationsMock() {
  return {
    AndroidImportance: { DEFAULT: 5 },
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(async () => {}),
    getPermissionsAsync: async () => notificationCenter.permission,
    async requestPermissionsAsync() {
      notificationCenter.promptCount += 1;
      notificationCenter.permission = notificationCenter.promptResult;
      return notificationCenter.permission;
    },
    async getDevicePushTokenAsync() {
      notificationCenter.isRegistered = true;
      // As the native module does, this also emits the token to its listeners.
      notificationCenter.changeToken(notificationCenter.token);
      return getDeviceToken();
    },
    async unregisterForNotificationsAsync() {
      notificationCenter.isRegistered = false;
    },
    getLastNotificationResponse: () => notificationCenter.lastResponse,
    clearLastNotificationResponse() {
      notificationCenter.lastResponse = null;
    },
    addPushTokenListener: (listener) => addListener('token', listener),
    addNotificationReceivedListener: (listener) => addListener('notification', listener),
    addNotificationResponseReceivedListener: (listener) => addListener('response', listener),
  };
}
