import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

/**
 * Creates the adapter that opens an identity provider's page in the system's authentication browser.
 * `open(providerUrl)` resolves to `{type: 'success', url}` or `{type: 'cancel'}`.
 *
 * @param {string} returnUrl The URL whose opening ends the browser session.
 */
export function createAuthBrowser(returnUrl) {
  async function open(providerUrl) {
    let deepLinkUrl = null;
    // A provider's own app can return through an ordinary deep link, which leaves the iOS sheet open.
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (Platform.OS === 'ios' && url.startsWith(returnUrl)) {
        deepLinkUrl = url;
        WebBrowser.dismissAuthSession();
      }
    });

    try {
      // An ephemeral session shares no cookies, so a shared phone never reuses the previous login.
      const result = await WebBrowser.openAuthSessionAsync(providerUrl, returnUrl, {
        preferEphemeralSession: true,
      });
      const url = result.type === 'success' ? result.url : deepLinkUrl;
      return url ? { type: 'success', url } : { type: 'cancel' };
    } finally {
      subscription.remove();
    }
  }

  return { returnUrl, open };
}
