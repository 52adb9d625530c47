import { useMutation } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { getSessionUserId } from '../stores/sessionStore';
import { fetchFile } from './client';

/**
 * Returns a mutation that downloads a file, and opens the share sheet for it.
 *
 * @param {(variables: *) => {path: string, fileName: string, mimeType: string}} describeFile
 * @param {{anonymous?: boolean}} [requestOptions]
 */
export function useFileExport(describeFile, requestOptions) {
  const { fileExport } = useServices();

  return useMutation({
    async mutationFn(variables) {
      const { path, fileName, mimeType } = describeFile(variables);
      const userId = getSessionUserId();
      const bytes = await fetchFile(path, requestOptions);
      // A download that outlasts a sign-out must not leave the user's data on the phone.
      if (getSessionUserId() === userId) {
        await fileExport.shareFile({ fileName, mimeType, bytes });
      }
    },
  });
}
