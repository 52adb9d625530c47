import Constants from 'expo-constants';

const DEV_SERVER_PORT = 8080;

/** Returns the dev server's URL: by default, port 8080 of the computer that serves the bundle. */
export function getDevApiUrl() {
  // Playwright sets this global, because each test has its own server.
  const configuredUrl = globalThis.ROSINI_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl;

  const bundlerHost = Constants.expoConfig.hostUri ?? globalThis.location.host;
  return `http://${bundlerHost.replace(/:\d+$/, '')}:${DEV_SERVER_PORT}`;
}
