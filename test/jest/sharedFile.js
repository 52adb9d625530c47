import { Buffer } from 'node:buffer';

import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Waits until the app opens the share sheet for a file. Returns `{file, mimeType, text}`. */
export async function waitForSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  // Unlike `file.text()`, a `Buffer` keeps a byte order mark.
  return { file, mimeType, text: Buffer.from(await file.bytes()).toString() };
}
