import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useSyncExternalStore } from 'react';

const HEALTH_TIMEOUT_MS = 5000;
const RECOVERY_INTERVAL_MS = 3000;

let activeMonitor = null;

/**
 * Keeps TanStack Query's `onlineManager` true only while the server is reachable. While it is not,
 * `/health` is polled, so the app recovers without user action. Returns the stop function.
 */
export function startConnectivityMonitor(apiUrl) {
  let recoveryTimer = null;
  let healthRequest = null;

  function cancelCheck() {
    clearTimeout(recoveryTimer);
    healthRequest?.abort();
    healthRequest = null;
  }

  async function checkServer() {
    if (healthRequest) {
      return;
    }
    clearTimeout(recoveryTimer);
    healthRequest = new AbortController();
    const { signal } = healthRequest;
    const isReachable = await axios
      .get(`${apiUrl}/health`, { timeout: HEALTH_TIMEOUT_MS, signal })
      .then(
        () => true,
        () => false,
      );
    if (signal.aborted) {
      return;
    }
    healthRequest = null;
    onlineManager.setOnline(isReachable);
    if (!isReachable) {
      recoveryTimer = setTimeout(checkServer, RECOVERY_INTERVAL_MS);
    }
  }

  // NetInfo's own reachability check would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setOnline(true);
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      cancelCheck();
      onlineManager.setOnline(false);
      recoveryTimer = setTimeout(checkServer, RECOVERY_INTERVAL_MS);
    } else {
      // This also runs at launch, when a fresh cache would send no request that could fail.
      checkServer();
    }
  });
  activeMonitor = { checkServer };

  return () => {
    activeMonitor = null;
    unsubscribe();
    cancelCheck();
  };
}

/** Checks now whether the server is reachable, and updates the online state. */
export async function checkConnectivity() {
  await activeMonitor?.checkServer();
}

const subscribeToOnlineState = (listener) => onlineManager.subscribe(listener);
const getOnlineState = () => onlineManager.isOnline();

/** Returns false while the device has no network or the server is unreachable. */
export function useIsOnline() {
  return useSyncExternalStore(subscribeToOnlineState, getOnlineState);
}
