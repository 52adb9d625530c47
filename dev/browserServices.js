import * as Clipboard from 'expo-clipboard';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createAuthBrowser } from '../src/services/authBrowser';

/** Keeps secrets in localStorage, unencrypted. */
const secureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** Copies the link, because a desktop browser has no share sheet. */
const share = {
  async shareLink({ url }) {
    await Clipboard.setStringAsync(url);
  },
};

/** Saves the file as a browser download. */
const fileExport = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // A download belongs to the browser, so the preview has no file to delete.
  async deleteFiles() {},
};

/** Returns a `File`, since a browser's `FormData` cannot upload a URI. */
const photoPicker = {
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync();
    return canceled ? null : { file: assets[0].file, byteCount: assets[0].file.size };
  },
};

/** Creates replacements for the services whose native modules the browser preview lacks. */
export function createBrowserServices() {
  // A popup can only return to the origin that opened it.
  const authBrowser = createAuthBrowser(`${location.origin}/identity`);
  return { authBrowser, fileExport, photoPicker, secureStorage, share };
}
