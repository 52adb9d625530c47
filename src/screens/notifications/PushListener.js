import { StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchNotification } from '../../api/notifications';
import { navigationRef } from '../../navigation/navigationRef';
import { useServices } from '../../services/ServicesContext';
import { getSubjectRoute } from './notificationKinds';

/** A push does not name its subject, so the server resolves it. The inbox explains any failure. */
async function openSubject(notificationId) {
  try {
    const { name, params } = getSubjectRoute(await fetchNotification(notificationId));
    navigationRef.dispatch(StackActions.push(name, params));
  } catch {
    navigationRef.navigate('Inbox');
  }
}

/** Refreshes the screens when a push arrives, and opens the subject of a tapped one. */
export function PushListener() {
  const { push } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      push.onReceive(({ notificationId, isTapped }) => {
        queryClient.invalidateQueries();
        if (isTapped) {
          openSubject(notificationId);
        }
      }),
    [push, queryClient],
  );

  return null;
}
