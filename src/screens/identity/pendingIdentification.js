import { createVersionedItem } from '../../utils/versionedItem';

// The system may end the app while the user is in their bank's app, so the pending
// identification, `{sessionId, codeVerifier, next}`, is kept in secure storage.

let isClaimInProgress = false;

function createPendingItem(secureStorage) {
  return createVersionedItem(secureStorage, 'pendingIdentification', 1);
}

export function savePendingIdentification(secureStorage, pendingIdentification) {
  return createPendingItem(secureStorage).write(pendingIdentification);
}

/** Reports whether an identification was started and no return link has claimed it. */
export async function hasPendingIdentification(secureStorage) {
  return (await createPendingItem(secureStorage).read()) !== null && !isClaimInProgress;
}

/**
 * Removes and returns the pending identification, or returns null. On Android a return link arrives
 * both as the browser's result and as a deep link, and only the first caller may complete it.
 */
export async function claimPendingIdentification(secureStorage) {
  if (isClaimInProgress) {
    return null;
  }
  isClaimInProgress = true;
  try {
    const pendingItem = createPendingItem(secureStorage);
    const pendingIdentification = await pendingItem.read();
    await pendingItem.remove();
    return pendingIdentification;
  } finally {
    isClaimInProgress = false;
  }
}
