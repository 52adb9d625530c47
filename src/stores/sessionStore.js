import { create } from 'zustand';

import { createVersionedItem } from '../utils/versionedItem';

const SIGNED_OUT = { token: null, user: null };

/** The bearer token and its user. Both are null while signed out. */
export const useSessionStore = create(() => SIGNED_OUT);

function createSessionItem(secureStorage) {
  return createVersionedItem(secureStorage, 'session', 1);
}

/** Loads the stored session. An unreadable keychain leaves the app signed out. */
export async function restoreSession(secureStorage) {
  try {
    useSessionStore.setState((await createSessionItem(secureStorage).read()) ?? SIGNED_OUT);
  } catch (error) {
    console.warn('Failed to read the session from secureStorage', error);
    useSessionStore.setState(SIGNED_OUT);
  }
}

/** Writes each later change of the session to `secureStorage`. Returns the unsubscribe function. */
export function persistSession(secureStorage) {
  const sessionItem = createSessionItem(secureStorage);
  return useSessionStore.subscribe(async (session) => {
    try {
      await (session.token ? sessionItem.write(session) : sessionItem.remove());
    } catch (error) {
      console.warn('Failed to write the session to secureStorage', error);
    }
  });
}

export function startSession({ token, user }) {
  useSessionStore.setState({ token, user });
}

export function endSession() {
  useSessionStore.setState(SIGNED_OUT);
}

/** Replaces the signed-in user's profile. A late response about another user is ignored. */
export function updateSessionUser(user) {
  if (getSessionUserId() === user.id) {
    useSessionStore.setState({ user });
  }
}

/** Returns the signed-in user's id, or null. */
export function getSessionUserId() {
  return useSessionStore.getState().user?.id ?? null;
}

/** Returns the signed-in user, or null. */
export function useCurrentUser() {
  return useSessionStore((session) => session.user);
}

export function useIsSignedIn() {
  return useSessionStore((session) => session.token !== null);
}

/** Reports whether the signed-in user has the moderator role. */
export function useIsModerator() {
  return useSessionStore((session) => session.user?.role === 'moderator');
}
