import { useMutation } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { getRequestHeaders } from './client';

/**
 * Returns a mutation that downloads a file with the user's token, and opens the share sheet for it.
 *
 * @param {(variables: *) => {path: string, fileName: string, mimeType: string}} describeFile
 */
export function useFileExport(describeFile) {
  const { apiUrl, fileExport } = useServices();

  return useMutation({
    mutationFn(variables) {
      const { path, fileName, mimeType } = describeFile(variables);
      const headers = getRequestHeaders();
      return fileExport.exportFile({ fileName, mimeType, url: apiUrl + path, headers });
    },
  });
}
