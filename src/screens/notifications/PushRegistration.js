import AsyncStorage from '@react-native-async-storage/async-storage';
import { matchMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { FOLLOW_MUTATION_KEY } from '../../api/follows';
import { SIGN_OUT_MUTATION_KEY } from '../../api/session';
import { SIGN_MUTATION_KEY } from '../../api/signatures';
import { useServices } from '../../services/ServicesContext';
import { useIsSignedIn } from '../../stores/sessionStore';
import { createVersionedItem } from '../../utils/versionedItem';
import { usePushPermission, useRequestPushPermission } from './usePushPermission';

const REGISTRATION_QUERY_KEY = ['me', 'pushRegistration'];

const hasPromptedItem = createVersionedItem(AsyncStorage, 'hasPromptedForPush', 1);

/** Calls `handler(variables)` whenever a mutation with `mutationKey` enters `status`. */
function useMutationListener(mutationKey, status, handler) {
  const queryClient = useQueryClient();
  const handleMutation = useEffectEvent(handler);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ action, mutation }) => {
        if (action?.type === status && matchMutation({ mutationKey }, mutation)) {
          handleMutation(mutation.state.variables);
        }
      }),
    [queryClient, mutationKey, status],
  );
}

/** Asks for the permission once, after the first signature or follow, when its use is evident. */
function usePermissionPrompt(permission) {
  const { mutate: requestPermission } = useRequestPushPermission();

  async function promptOnce() {
    if (permission === 'undetermined' && !(await hasPromptedItem.read())) {
      await hasPromptedItem.write(true);
      requestPermission();
    }
  }

  useMutationListener(SIGN_MUTATION_KEY, 'success', promptOnce);
  useMutationListener(FOLLOW_MUTATION_KEY, 'success', (isFollowing) => isFollowing && promptOnce());
}

function useTokenRegistration(permission) {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();

  // As a query of the user's, the idempotent request runs at each launch and after each
  // identification, and after a failure when the connection or the app returns.
  useQuery({
    queryKey: REGISTRATION_QUERY_KEY,
    async queryFn() {
      const pushToken = await push.getToken();
      await push.register(pushToken);
      return pushToken.token;
    },
    enabled: isSignedIn && permission === 'granted',
    staleTime: Infinity,
    meta: { persist: false },
  });

  useEffect(
    () =>
      push.onTokenChange(({ token }) => {
        // `getToken` also emits this event, so only a different token starts a registration.
        const registeredToken = queryClient.getQueryData(REGISTRATION_QUERY_KEY);
        if (registeredToken && registeredToken !== token) {
          queryClient.invalidateQueries(
            { queryKey: REGISTRATION_QUERY_KEY },
            { cancelRefetch: false },
          );
        }
      }),
    [push, queryClient],
  );

  // The server deletes the token on sign-out, but that request can fail.
  useMutationListener(SIGN_OUT_MUTATION_KEY, 'pending', () =>
    push.unregister().catch((error) => console.warn('Failed to unregister the push token', error)),
  );
}

/** Obtains the push permission, and keeps the device's token with the signed-in user. */
export function PushRegistration() {
  const permission = usePushPermission();
  usePermissionPrompt(permission);
  useTokenRegistration(permission);
  return null;
}
