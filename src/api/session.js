import { useMutation, useQuery } from '@tanstack/react-query';

import { endSession, updateSessionUser, useIsSignedIn } from '../stores/sessionStore';
import { apiClient, fetchJson } from './client';

const PROFILE_QUERY_KEY = ['me', 'profile'];
export const SIGN_OUT_MUTATION_KEY = ['signOut'];

/** Starts an identification, and resolves to its `IdentitySession`. */
export async function createIdentitySession({ method, codeChallenge, returnUrl }) {
  const body = { method, code_challenge: codeChallenge, return_url: returnUrl };
  const response = await apiClient.post('/identity/sessions', body, { anonymous: true });
  return response.data;
}

/** Exchanges the one-time code of a return link for `{token, user}`. */
export async function exchangeAuthorizationCode({ sessionId, authorizationCode, codeVerifier }) {
  const body = { authorization_code: authorizationCode, code_verifier: codeVerifier };
  const response = await apiClient.post(`/identity/sessions/${sessionId}/token`, body, {
    anonymous: true,
  });
  return response.data;
}

/** Queries the profile and copies it to the session, from which `useCurrentUser` reads it. */
export function useProfileQuery(queryOptions) {
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    async queryFn({ signal }) {
      const user = await fetchJson('/me', { signal });
      updateSessionUser(user);
      return user;
    },
    enabled: useIsSignedIn(),
    // The session keeps the profile in secure storage.
    meta: { persist: false },
    ...queryOptions,
  });
}

/** Revokes the token. The session ends on this device even if the server is unreachable. */
export function useSignOut() {
  return useMutation({
    mutationKey: SIGN_OUT_MUTATION_KEY,
    mutationFn: () => apiClient.delete('/session'),
    onSettled: endSession,
  });
}
