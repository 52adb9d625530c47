import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { secureStorage } from '../../src/services/secureStorage';
import { FakeApi } from '../fakeApi/FakeApi';
import { device } from './device';
import { loadApp } from './loadApp';
import { clearTimers, trackTimers } from './timers';

const FIRST_LOAD_TIMEOUT_MS = 300_000;

/** The current test's fake API. Importing this module starts a new one before each test. */
export let api;

let runningApp = null;

trackTimers();

// With an empty Jest cache, transforming the app takes longer than a test may.
beforeAll(() => {
  loadApp({ apiUrl: 'http://127.0.0.1' });
}, FIRST_LOAD_TIMEOUT_MS);

beforeEach(async () => {
  // Real responses and timers update the app at any time, so `act` cannot enclose every update.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  api = new FakeApi();
  await api.start();
  Constants.expoConfig.extra.apiUrl = api.url;
});

afterEach(async () => {
  await stopApp();
  await api.stop();
  expect(api.violations).toEqual([]);
});

/**
 * Cold-starts the production index.js against `api`. A second call restarts the app: it loses its
 * memory, timers and connections, and keeps what it stored on the device.
 *
 * @param {object} [options]
 * @param {object} [options.user] A user from `api.users.create` who is already signed in.
 * @param {'en' | 'lv'} [options.language] The device's language.
 * @param {string} [options.url] The deep link that starts the app.
 * @param {boolean} [options.isOffline] Starts in airplane mode.
 * @param {object} [options.services] Replacements for members of the device services.
 */
export async function renderApp({
  user,
  language = 'en',
  url = null,
  isOffline = false,
  services,
} = {}) {
  await stopApp();

  device.languageCode = language;
  device.initialUrl = url;
  device.isConnected = api.isReachable = !isOffline;
  if (user) {
    const session = { token: api.users.createToken(user), user };
    await secureStorage.setItem('session', JSON.stringify({ version: 1, value: session }));
  }

  const RootComponent = loadApp(services);
  runningApp = render(<RootComponent />);
  // Lets the fonts and the stored state load.
  await act(async () => {});
}

async function stopApp() {
  if (!runningApp) return;
  runningApp.unmount();
  runningApp = null;
  api.closeConnections();
  // Lets the app's aborted requests settle before its timers are cleared.
  await new Promise((resolve) => setTimeout(resolve, 20));
  clearTimers();
  device.connectionListeners.clear();
  device.urlListeners.clear();
  device.authSession = null;
}

/** Turns airplane mode on or off. */
export async function setOffline(isOffline) {
  device.isConnected = api.isReachable = !isOffline;
  const state = device.getConnectionState();
  await act(async () => device.connectionListeners.forEach((listener) => listener(state)));
}

/** Delivers a deep link to the running app. */
export async function openUrl(url) {
  await act(async () => device.urlListeners.forEach((listener) => listener({ url })));
}

/** Waits until the app opens the in-app browser, and returns the provider's URL. */
export async function waitForProviderUrl() {
  await waitFor(() => expect(device.authSession).not.toBeNull());
  return device.authSession.url;
}

/** Closes the in-app browser by a redirect to `returnUrl`, or, without one, as the user would. */
export async function closeAuthBrowser(returnUrl) {
  const result = returnUrl ? { type: 'success', url: returnUrl } : { type: 'cancel' };
  await act(async () => device.authSession.close(result));
}

/** Returns all values in AsyncStorage as one string. */
export async function readStoredText() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value).join('\n');
}

/** Waits until the app has stored `text`. The query cache is written up to a second late. */
export async function waitUntilStored(text) {
  await waitFor(async () => expect(await readStoredText()).toContain(text));
}
