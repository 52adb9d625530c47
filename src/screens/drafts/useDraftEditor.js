import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { useAuthoredInitiative } from '../../api/drafts';
import {
  findDraft,
  getDraft,
  markDraftOpen,
  storeEditedDraft,
  useDraftStore,
} from '../../stores/draftStore';
import { submitDraft } from './draftSync';
import { createLocalDraft, isSuperseded } from './localDraft';

function resolveDraft(key, id, storedDraft, initiative) {
  if (storedDraft && !isSuperseded(storedDraft, initiative)) {
    return storedDraft;
  }
  return { ...createLocalDraft(key, id, initiative), reply: storedDraft?.reply ?? '' };
}

/**
 * Edits an initiative through its local copy, which the first edit creates.
 * The user's drafts must be restored already.
 *
 * @param {boolean} isNew Whether `initiativeId` was generated for this editor.
 * @returns `draft` is null until the text is available, and `query` then tells why.
 */
export function useDraftEditor(initiativeId, isNew) {
  const queryClient = useQueryClient();
  const [key] = useState(() => findDraft(initiativeId)?.key ?? randomUUID());
  const storedDraft = useDraftStore((state) => state.drafts[key]);
  const id = storedDraft?.id ?? initiativeId;
  const isOnServer = storedDraft ? storedDraft.baseRevision !== null : !isNew;
  const query = useAuthoredInitiative(id, { enabled: isOnServer });
  const initiative = query.error?.status === 404 ? undefined : query.data;

  useEffect(() => markDraftOpen(key), [key]);

  // This reads the store again, since a save may have finished after the last render.
  const getCurrentDraft = () => resolveDraft(key, id, getDraft(key), initiative);

  function editContent(changes) {
    const draft = getCurrentDraft();
    storeEditedDraft({ ...draft, content: { ...draft.content, ...changes }, isDirty: true });
  }

  const submission = useMutation({
    mutationFn() {
      storeEditedDraft(getCurrentDraft());
      return submitDraft(queryClient, key);
    },
  });

  const isAvailable = isNew || storedDraft !== undefined || initiative !== undefined;
  return {
    draft: isAvailable ? resolveDraft(key, id, storedDraft, initiative) : null,
    initiative,
    query,
    editContent,
    editReply: (reply) => storeEditedDraft({ ...getCurrentDraft(), reply }),
    submission,
  };
}
