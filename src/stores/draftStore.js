import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { createVersionedItem } from '../utils/versionedItem';
import { getSessionUserId, useSessionStore } from './sessionStore';

const FORMAT_VERSION = 1;

/**
 * The copy of an initiative that the author edits on this phone.
 *
 * @typedef {object} LocalDraft
 * @property {string} key Identifies the local copy. Unlike `id`, it never changes.
 * @property {string} id The initiative's id on the server.
 * @property {object} content The addressee and the three texts, as typed.
 * @property {string} reply The message to the moderator, which is sent only on submission.
 * @property {number | null} baseRevision The server's revision that was edited; null if it has none.
 * @property {boolean} isDirty Whether `content` has changes that the server has not confirmed.
 * @property {object | null} pendingContent The content of a save whose response has not arrived.
 * @property {string | null} refusalMessage Why the server refused the latest save.
 * @property {boolean} isConflictCopy Whether it was split off in a conflict that the author has not seen.
 * @property {string} updatedAt
 */

/** The local drafts of the user `userId`, by key. Other users' drafts stay in storage only. */
export const useDraftStore = create(() => ({
  userId: null,
  drafts: {},
  /** The keys of the drafts that are open in an editor. */
  openKeys: [],
  /** Counts the author's edits, as opposed to the changes that synchronization makes. */
  editCount: 0,
  hasStorageError: false,
}));

const getStoragePrefix = (userId) => `drafts/${userId}/`;

// Each draft is an item of its own, so an unreadable one is never overwritten and affects no other.
const createDraftItem = (storageKey) =>
  createVersionedItem(AsyncStorage, storageKey, FORMAT_VERSION);

async function readDrafts(userId) {
  const storageKeys = await AsyncStorage.getAllKeys();
  const results = await Promise.allSettled(
    storageKeys
      .filter((storageKey) => storageKey.startsWith(getStoragePrefix(userId)))
      .map((storageKey) => createDraftItem(storageKey).read()),
  );
  return results.map((result) => result.value).filter(Boolean);
}

async function writeDraft(key, draft) {
  const item = createDraftItem(getStoragePrefix(useDraftStore.getState().userId) + key);
  try {
    await (draft ? item.write(draft) : item.remove());
    useDraftStore.setState({ hasStorageError: false });
  } catch (error) {
    console.warn(`Failed to write draft ${key} to AsyncStorage`, error);
    useDraftStore.setState({ hasStorageError: true });
  }
}

/** Replaces the drafts in memory with the stored drafts of `userId`, or with none if it is null. */
export async function restoreDrafts(userId) {
  useDraftStore.setState({ userId: null, drafts: {} });
  if (userId === null) {
    return;
  }
  const drafts = await readDrafts(userId).catch((error) => {
    console.warn('Failed to list the drafts in AsyncStorage', error);
    return [];
  });
  if (userId === getSessionUserId()) {
    const draftsByKey = Object.fromEntries(drafts.map((draft) => [draft.key, draft]));
    useDraftStore.setState({ userId, drafts: draftsByKey });
  }
}

/** Returns the signed-in user's drafts: none from the moment that the user changes. */
export function getDrafts() {
  const { userId, drafts } = useDraftStore.getState();
  return userId === getSessionUserId() ? Object.values(drafts) : [];
}

/** Returns the signed-in user's draft with `key`, or undefined. */
export function getDraft(key) {
  return getDrafts().find((draft) => draft.key === key);
}

/** Returns the signed-in user's local copy of the initiative, or undefined. */
export function findDraft(initiativeId) {
  return getDrafts().find((draft) => draft.id === initiativeId);
}

function setDraft(draft) {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.key]: draft } }));
  writeDraft(draft.key, draft);
}

/** Stores `draft` as the author has just edited it. */
export function storeEditedDraft(draft) {
  setDraft({ ...draft, updatedAt: new Date().toISOString() });
  useDraftStore.setState(({ editCount }) => ({ editCount: editCount + 1 }));
}

/** Merges `changes` into a draft, unless it was removed or its user has signed out. */
export function updateDraft(key, changes) {
  const draft = getDraft(key);
  if (draft) {
    setDraft({ ...draft, ...changes });
  }
}

export function removeDraft(key) {
  if (getDraft(key)) {
    useDraftStore.setState(({ drafts: { [key]: _removedDraft, ...drafts } }) => ({ drafts }));
    writeDraft(key, null);
  }
}

/** Marks a draft as open in an editor. Returns the function that marks it as closed. */
export function markDraftOpen(key) {
  useDraftStore.setState(({ openKeys }) => ({ openKeys: [...openKeys, key] }));
  return () =>
    useDraftStore.setState(({ openKeys }) => ({
      openKeys: openKeys.filter((_, index) => index !== openKeys.indexOf(key)),
    }));
}

/** Reports whether the store holds the drafts of the signed-in user. */
export function useAreDraftsRestored() {
  const sessionUserId = useSessionStore((session) => session.user?.id);
  return useDraftStore((state) => state.userId === sessionUserId);
}
