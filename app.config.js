const { version } = require('./package.json');

const CARMINE = '#9E3039';

/** Returns the API URL without a trailing slash, or undefined if `API_URL` is not set. */
function readApiUrl() {
  const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, '');
  if (apiUrl && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, but it is "${apiUrl}"`);
  }
  return apiUrl || undefined;
}

function createIntentFilter(host) {
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/i/' }],
  };
}

/**
 * Build settings, read from the environment:
 * - `API_URL`: the server's https:// URL. Shared links on its host open in the app.
 * - `APP_ID`: the iOS bundle identifier and Android package name.
 * - `GOOGLE_SERVICES_FILE`: the path of the FCM configuration that push on Android needs.
 */
module.exports = () => {
  const apiUrl = readApiUrl();
  const linkHosts = apiUrl ? [new URL(apiUrl).hostname] : [];
  const appId = process.env.APP_ID ?? 'lv.rosini.app';

  return {
    name: 'Rosini',
    slug: 'rosini',
    scheme: 'rosini',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { lv: './assets/locales/lv.json' },
    ios: {
      bundleIdentifier: appId,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: appId,
      // The offline cache lists what the user signed, so it stays out of cloud backups.
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: CARMINE,
      },
      intentFilters: linkHosts.map(createIntentFilter),
    },
    plugins: [
      'expo-font',
      'expo-web-browser',
      ['expo-localization', { supportedLocales: ['lv', 'en'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: CARMINE }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Rosini uses the photo that you pick as the cover of a news item.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: CARMINE,
        },
      ],
    ],
    extra: { apiUrl },
  };
};
