import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

export const fileExport = {
  /** Downloads `url` to a file and opens the share sheet for it. Rejects on a non-2xx response. */
  async exportFile({ fileName, mimeType, url, headers }) {
    // Exports hold personal data, so only the latest is kept. It cannot be deleted right after
    // sharing: on Android the receiving app may read it after `shareAsync` has resolved.
    const exportDirectory = new Directory(Paths.cache, 'exports');
    if (exportDirectory.exists) {
      exportDirectory.delete();
    }
    exportDirectory.create();

    const file = await File.downloadFileAsync(url, new File(exportDirectory, fileName), {
      headers,
    });
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
