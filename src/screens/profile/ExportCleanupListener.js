import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useCurrentUser } from '../../stores/sessionStore';

/** Deletes the last exported file, which holds personal data, at launch and when the user changes. */
export function ExportCleanupListener() {
  const { fileExport } = useServices();
  const userId = useCurrentUser()?.id;

  useEffect(() => {
    fileExport.deleteFiles().catch((error) => console.warn('Failed to delete the exports', error));
  }, [fileExport, userId]);

  return null;
}
