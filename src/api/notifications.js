import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsSignedIn } from '../stores/sessionStore';
import { apiClient, fetchJson } from './client';
import { getItems, mapItems, usePaginatedQuery } from './pagination';

const INBOX_QUERY_KEY = ['me', 'notifications'];

/** After this time a tapped push opens the inbox, since a later navigation would be unexpected. */
const NOTIFICATION_TIMEOUT_MS = 5000;

/** Queries the inbox, page by page. */
export function useInbox(queryOptions) {
  return usePaginatedQuery({
    queryKey: INBOX_QUERY_KEY,
    path: '/me/notifications',
    enabled: useIsSignedIn(),
    ...queryOptions,
  });
}

/** Returns the latest notification of the inbox's `data` if it is unread, and otherwise null. */
export function getLatestUnread(data) {
  const [latest] = getItems(data);
  return latest?.is_unread ? latest : null;
}

/**
 * Marks what `inboxQuery` shows as read. The cached items stay unread until the caller unmounts,
 * so that the user can see which ones are new.
 */
export function useMarkInboxRead(inboxQuery) {
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMutation({
    mutationFn: (readAt) => apiClient.put('/me/notifications-read-at', { read_at: readAt }),
  });
  const latestUnreadAt = getLatestUnread(inboxQuery.data)?.created_at;
  const isIdle = inboxQuery.fetchStatus === 'idle';

  useEffect(() => {
    if (latestUnreadAt && isIdle) {
      markRead(latestUnreadAt);
    }
  }, [latestUnreadAt, isIdle, markRead]);

  useEffect(
    () => () => {
      queryClient.setQueryData(INBOX_QUERY_KEY, (data) =>
        mapItems(data, (item) => ({ ...item, is_unread: false })),
      );
    },
    [queryClient],
  );
}

/** Resolves to the `Notification` that a push names. */
export function fetchNotification(notificationId) {
  return fetchJson(`/me/notifications/${encodeURIComponent(notificationId)}`, {
    timeout: NOTIFICATION_TIMEOUT_MS,
  });
}

/** Gives the device's `{token, platform}` to the signed-in user, until this session signs out. */
export async function registerPushToken(pushToken) {
  await apiClient.put('/me/push-tokens', pushToken);
}

/** Sends another confirmation link to the user's unconfirmed address. */
export function useResendEmailConfirmation() {
  return useMutation({ mutationFn: () => apiClient.post('/me/email-confirmation') });
}
