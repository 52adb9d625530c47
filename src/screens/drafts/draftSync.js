import { randomUUID } from 'expo-crypto';

import { ApiError } from '../../api/ApiError';
import {
  cacheAuthoredInitiative,
  deleteInitiative,
  fetchAuthoredInitiative,
  saveInitiative,
  uncacheAuthoredInitiative,
} from '../../api/drafts';
import { findDraft, getDraft, getDrafts, removeDraft, updateDraft } from '../../stores/draftStore';
import { exceedsLimits, isEditable, isSameContent } from './draftRules';
import { isAbandoned, wasEverSent } from './localDraft';

const CONFLICT_CODES = ['revision_conflict', 'invalid_transition'];

/** Unlike a timeout or a 5xx, these statuses prove that the content was not stored. */
const FINAL_REFUSAL_STATUSES = [400, 409, 413, 422];

let lastOperation = Promise.resolve();

/** Runs `operation` after all earlier ones, since each needs the revision that the last produced. */
function runSerially(operation) {
  const result = lastOperation.then(operation);
  // The caller of `runSerially` handles the rejection.
  lastOperation = result.catch(() => {});
  return result;
}

function toRequestBody({ municipality_name: _name, ...content }) {
  return content;
}

/** Records that the server's `initiative` holds `savedContent`. Text typed since then stays dirty. */
function confirmSave(queryClient, key, savedContent, initiative) {
  const draft = getDraft(key);
  if (draft) {
    updateDraft(key, {
      baseRevision: initiative.revision,
      isDirty: !isSameContent(draft.content, savedContent),
      pendingContent: null,
      refusalMessage: null,
    });
    cacheAuthoredInitiative(queryClient, initiative);
  }
}

/** Gives a draft a new id, so that its next save creates an initiative. */
function detachDraft(key, changes) {
  updateDraft(key, { id: randomUUID(), baseRevision: null, pendingContent: null, ...changes });
}

/** Keeps both texts: the server's under the original id, and the local one as a new draft. */
async function resolveConflict(queryClient, draft, sentContent) {
  const initiative = await fetchAuthoredInitiative(draft.id);
  if (isSameContent(initiative, sentContent)) {
    confirmSave(queryClient, draft.key, sentContent, initiative);
    return initiative;
  }
  if (getDraft(draft.key)) {
    detachDraft(draft.key, { isConflictCopy: true });
    cacheAuthoredInitiative(queryClient, initiative);
  }
  return null;
}

/**
 * Sends one save of `draft`. After a lost response it repeats that save, because the server
 * recognizes the repeat, whereas newer text on the old revision would be a conflict.
 * Resolves to the server's initiative, or to null if the draft was detached from it.
 */
async function sendSave(queryClient, draft) {
  const { key, id, baseRevision } = draft;
  const content = draft.pendingContent ?? draft.content;
  updateDraft(key, { pendingContent: content });
  try {
    const initiative = await saveInitiative(id, baseRevision, toRequestBody(content));
    confirmSave(queryClient, key, content, initiative);
    return initiative;
  } catch (error) {
    if (CONFLICT_CODES.includes(error.code) && getDraft(key)) {
      return resolveConflict(queryClient, draft, content);
    }
    if (error.code === 'not_found') {
      // The initiative was deleted on another phone while this one had unsaved text.
      detachDraft(key);
      return null;
    }
    if (FINAL_REFUSAL_STATUSES.includes(error.status)) {
      updateDraft(key, { pendingContent: null, refusalMessage: error.message });
    }
    throw error;
  }
}

function needsSave(draft) {
  return Boolean(draft?.isDirty) && !isAbandoned(draft) && !exceedsLimits(draft.content);
}

/** Saves a draft's changes. Resolves to the server's initiative, or to null if nothing was saved. */
async function saveDraft(queryClient, key) {
  let initiative = null;
  if (getDraft(key)?.pendingContent) {
    initiative = await sendSave(queryClient, getDraft(key));
  }
  if (needsSave(getDraft(key))) {
    initiative = await sendSave(queryClient, getDraft(key));
  }
  const draft = getDraft(key);
  const isDetached = needsSave(draft) && draft.baseRevision === null;
  return isDetached ? sendSave(queryClient, draft) : initiative;
}

/** Saves every changed draft of the signed-in user. A draft that fails stays dirty for the next call. */
export function saveAllDrafts(queryClient) {
  return runSerially(async () => {
    for (const { key } of getDrafts()) {
      await saveDraft(queryClient, key).catch((error) => {
        if (!(error instanceof ApiError)) {
          throw error;
        }
      });
    }
  });
}

/**
 * Saves a draft, and sends it for review. Only this request submits, so a background save never does.
 * Resolves to the submitted initiative, or to null after a conflict, which the author must see first.
 */
export function submitDraft(queryClient, key) {
  // The author has seen any earlier conflict, since its notice is on the screen.
  updateDraft(key, { isConflictCopy: false });
  return runSerially(async () => {
    // Saving also an unchanged draft detects a change or a deletion on another phone.
    updateDraft(key, { isDirty: true });
    const saved = await saveDraft(queryClient, key);
    const draft = getDraft(key);
    if (!saved || !draft || draft.isConflictCopy) {
      return null;
    }
    const body = { ...toRequestBody(draft.content), submit: true, reply: draft.reply };
    // If an earlier submission succeeded and its response was lost, `saved` is already in review.
    const submitted = isEditable(saved.status)
      ? await saveInitiative(saved.id, saved.revision, body)
      : saved;
    confirmSave(queryClient, key, draft.content, submitted);
    updateDraft(key, { reply: '' });
    return submitted;
  });
}

/** Deletes a draft from the server, if the server may have it, and then from the phone. */
export function deleteDraft(queryClient, initiativeId) {
  return runSerially(async () => {
    const draft = findDraft(initiativeId);
    if (!draft || wasEverSent(draft)) {
      await deleteInitiative(initiativeId);
    }
    removeDraft(draft?.key);
    uncacheAuthoredInitiative(queryClient, initiativeId);
  });
}
