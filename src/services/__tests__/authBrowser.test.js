import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

import { device } from '../../../test/jest/device';
import { createAuthBrowser } from '../authBrowser';

const PROVIDER_URL = 'https://bank.example/login';
const RETURN_URL = 'rosini://identity';
const RETURN_LINK = `${RETURN_URL}?authorization_code=abc`;

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  dismissAuthSession: jest.fn(),
}));

const authBrowser = createAuthBrowser(RETURN_URL);

function deliverLinkWhileOpen(url) {
  WebBrowser.openAuthSessionAsync.mockImplementation(async () => {
    device.urlListeners.forEach((listener) => listener({ url }));
    return { type: 'dismiss' };
  });
}

afterEach(() => jest.restoreAllMocks());

test('opens the provider in a session that shares no cookies', async () => {
  WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  await authBrowser.open(PROVIDER_URL);

  expect(WebBrowser.openAuthSessionAsync).toHaveBeenCalledWith(PROVIDER_URL, RETURN_URL, {
    preferEphemeralSession: true,
  });
});

test('resolves to the return link', async () => {
  WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'success', url: RETURN_LINK });

  expect(await authBrowser.open(PROVIDER_URL)).toEqual({ type: 'success', url: RETURN_LINK });
});

test.each(['cancel', 'dismiss'])('reports %s as a cancellation', async (type) => {
  WebBrowser.openAuthSessionAsync.mockResolvedValue({ type });

  expect(await authBrowser.open(PROVIDER_URL)).toEqual({ type: 'cancel' });
});

test('closes the iOS sheet when the return link arrives as a deep link', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  deliverLinkWhileOpen(RETURN_LINK);

  const result = await authBrowser.open(PROVIDER_URL);

  expect(WebBrowser.dismissAuthSession).toHaveBeenCalled();
  expect(result).toEqual({ type: 'success', url: RETURN_LINK });
});

test('stays open when another deep link arrives', async () => {
  deliverLinkWhileOpen('rosini://news');

  await authBrowser.open(PROVIDER_URL);

  expect(WebBrowser.dismissAuthSession).not.toHaveBeenCalled();
});
