// Replaces the native half of each library, so that the adapters in src/services run unchanged.

// A jest.mock factory can read only the outer variables whose names start with "mock".
const { device: mockDevice } = require('./device');
const { createNotificationsMock: mockCreateNotifications } = require('./notificationCenter');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () => {
  const { useSyncExternalStore } = require('react');

  function addEventListener(listener) {
    mockDevice.connectionListeners.add(listener);
    listener(mockDevice.getConnectionState());
    return () => mockDevice.connectionListeners.delete(listener);
  }

  function useNetInfo() {
    useSyncExternalStore(addEventListener, () => mockDevice.isConnected);
    return mockDevice.getConnectionState();
  }

  return {
    ...require('@react-native-community/netinfo/jest/netinfo-mock'),
    fetch: jest.fn(async () => mockDevice.getConnectionState()),
    refresh: jest.fn(async () => mockDevice.getConnectionState()),
    addEventListener,
    useNetInfo,
  };
});

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = require('../../app.config')();
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, executionEnvironment: 'bare', expoConfig },
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    getRandomBytesAsync: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-localization', () => {
  const getLocales = () => [
    { languageCode: mockDevice.languageCode, languageTag: mockDevice.languageCode },
  ];
  return { ...jest.requireActual('expo-localization'), getLocales, useLocales: getLocales };
});

jest.mock('expo-notifications', () => mockCreateNotifications());

jest.mock('expo-secure-store', () => {
  return {
    ...jest.requireActual('expo-secure-store'),
    getItemAsync: jest.fn(async (key) => mockDevice.secureStore.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void mockDevice.secureStore.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void mockDevice.secureStore.delete(key)),
  };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-web-browser', () => {
  return {
    ...jest.requireActual('expo-web-browser'),
    openAuthSessionAsync: jest.fn(async (url) => {
      const result = await new Promise((close) => (mockDevice.authSession = { url, close }));
      mockDevice.authSession = null;
      return result;
    }),
  };
});

jest.mock('react-native/Libraries/Linking/Linking', () => {
  return {
    __esModule: true,
    default: {
      getInitialURL: async () => mockDevice.initialUrl,
      addEventListener(type, listener) {
        mockDevice.urlListeners.add(listener);
        return { remove: () => mockDevice.urlListeners.delete(listener) };
      },
      canOpenURL: jest.fn(async () => true),
      openURL: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
    },
  };
});
