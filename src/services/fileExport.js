import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

async function deleteFiles() {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) {
    exportDirectory.delete();
  }
}

export const fileExport = {
  /** Writes `bytes`, a `Uint8Array`, to a file in the cache and opens the share sheet for it. */
  async shareFile({ fileName, mimeType, bytes }) {
    // Exports hold personal data, so only the latest is kept. It cannot be deleted right after
    // sharing: on Android the receiving app may read it after `shareAsync` has resolved.
    await deleteFiles();
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true });
    file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  /** Deletes the files that `shareFile` has written. */
  deleteFiles,
};
