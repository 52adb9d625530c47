import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { authoredKeys, useAuthoredInitiatives } from '../../api/drafts';
import {
  getDraft,
  getDrafts,
  removeDraft,
  restoreDrafts,
  useAreDraftsRestored,
  useDraftStore,
} from '../../stores/draftStore';
import { useCurrentUser } from '../../stores/sessionStore';
import { saveAllDrafts } from './draftSync';
import { isRedundant } from './localDraft';

const SAVE_DELAY_MS = 2000;
const RETRY_INTERVAL_MS = 30_000;

function canRemove(draft) {
  return isRedundant(draft) && !useDraftStore.getState().openKeys.includes(draft.key);
}

/** Removes the local copies that the server holds, once its list, which is cached for offline use, does too. */
async function removeRedundantDrafts(queryClient, refetchList) {
  const drafts = getDrafts().filter(canRemove);
  if (drafts.length === 0) {
    return;
  }
  // A request that is already running may have read the list before the save.
  await queryClient.cancelQueries({ queryKey: authoredKeys.list });
  const { isSuccess } = await refetchList();
  const unchangedDrafts = drafts.filter((draft) => getDraft(draft.key) === draft);
  if (isSuccess) {
    unchangedDrafts.filter(canRemove).forEach((draft) => removeDraft(draft.key));
  }
}

/** Loads the signed-in user's local drafts, and saves their changes to the server whenever it can. */
export function DraftSyncListener() {
  const queryClient = useQueryClient();
  const userId = useCurrentUser()?.id ?? null;
  const isOnline = useIsOnline();
  const canSync = useAreDraftsRestored() && isOnline;
  const editCount = useDraftStore((state) => state.editCount);
  const isEditing = useDraftStore((state) => state.openKeys.length > 0);
  const { refetch: refetchList } = useAuthoredInitiatives({ enabled: false });

  const syncDrafts = useEffectEvent(async () => {
    await saveAllDrafts(queryClient);
    await removeRedundantDrafts(queryClient, refetchList);
  });

  useEffect(() => {
    restoreDrafts(userId);
  }, [userId]);

  // While an editor is open, each edit restarts the delay.
  useEffect(() => {
    const timer = canSync ? setTimeout(syncDrafts, isEditing ? SAVE_DELAY_MS : 0) : undefined;
    return () => clearTimeout(timer);
  }, [canSync, editCount, isEditing]);

  useEffect(() => {
    const timer = canSync ? setInterval(syncDrafts, RETRY_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [canSync]);

  return null;
}
