import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsForeground } from '../hooks/useIsForeground';
import { useServices } from '../services/ServicesContext';
import { useIsOnline } from './connectivity';
import { updateCachedInitiative } from './initiatives';
import { openLiveSocket } from './liveSocket';
import { initiativeKeys } from './queryKeys';

function refetchDetailIfStatusDiffers(queryClient, initiativeId, status) {
  const queryKey = initiativeKeys.detail(initiativeId);
  const detail = queryClient.getQueryData(queryKey);
  if (detail && detail.status !== status) {
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
}

/**
 * Returns an initiative's live signature count, or null while there is no connection. The socket is
 * open only while `enabled`, online and in the foreground.
 *
 * The count is component state, so a change renders only the caller. It enters the query cache,
 * and with that the lists, when the connection ends.
 */
export function useLiveCount(initiativeId, { enabled }) {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [liveCount, setLiveCount] = useState(null);
  const shouldConnect = enabled && isOnline && isForeground;

  useEffect(() => {
    if (!shouldConnect) {
      return undefined;
    }
    let lastMessage = null;
    return openLiveSocket(`${apiUrl.replace(/^http/, 'ws')}/initiatives/${initiativeId}/live`, {
      onMessage(message) {
        lastMessage = message;
        setLiveCount(message.signature_count);
        refetchDetailIfStatusDiffers(queryClient, initiativeId, message.status);
      },
      onDisconnect() {
        if (lastMessage) {
          updateCachedInitiative(queryClient, initiativeId, lastMessage);
          lastMessage = null;
          setLiveCount(null);
        }
      },
    });
  }, [apiUrl, initiativeId, queryClient, shouldConnect]);

  return liveCount;
}
