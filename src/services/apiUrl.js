import Constants from 'expo-constants';

// Loopback traffic never leaves the device, so it needs no TLS.
const ENCRYPTED_OR_LOOPBACK_URL =
  /^(https:\/\/[^/]|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;

/** Returns the configured API URL. Throws if it would send personal data unencrypted. */
export function readApiUrl() {
  const apiUrl = Constants.expoConfig?.extra?.apiUrl;
  if (!ENCRYPTED_OR_LOOPBACK_URL.test(apiUrl)) {
    throw new Error(`API_URL must be an https:// URL at build time, but it is "${apiUrl}"`);
  }
  return apiUrl;
}
