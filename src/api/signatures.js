import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useIsSignedIn } from '../stores/sessionStore';
import { apiClient, fetchJson } from './client';
import { updateCachedInitiative } from './initiatives';
import { usePaginatedQuery } from './pagination';
import { initiativeKeys } from './queryKeys';

export const SIGN_MUTATION_KEY = ['sign'];

/** Queries the user's `SigningStatus` for an initiative. It has no data while signed out. */
export function useSigningStatus(initiativeId, queryOptions) {
  return useQuery({
    queryKey: initiativeKeys.signingStatus(initiativeId),
    queryFn: ({ signal }) =>
      fetchJson(`/initiatives/${encodeURIComponent(initiativeId)}/signing-status`, { signal }),
    enabled: useIsSignedIn(),
    staleTime: 0,
    ...queryOptions,
  });
}

/** Queries the initiatives that the user has signed, page by page. */
export function useSignedInitiatives() {
  return usePaginatedQuery({
    queryKey: initiativeKeys.signed,
    path: '/me/signatures',
    enabled: useIsSignedIn(),
  });
}

/** Signs an initiative with `mutate(affirmations)`, and shows the new count on every screen. */
export function useSignInitiative(initiativeId) {
  const queryClient = useQueryClient();
  const statusKey = initiativeKeys.signingStatus(initiativeId);

  return useMutation({
    mutationKey: SIGN_MUTATION_KEY,
    async mutationFn(affirmations) {
      const response = await apiClient.post(`/initiatives/${initiativeId}/signatures`, {
        affirmations,
      });
      return response.data;
    },
    onSuccess({ signed_at, receipt_code, signature_count, status }) {
      updateCachedInitiative(queryClient, initiativeId, { signature_count, status });
      queryClient.setQueryData(
        statusKey,
        (signingStatus) =>
          signingStatus && {
            ...signingStatus,
            signed_at,
            receipt_code,
            is_following: true,
            refusal_code: 'duplicate',
          },
      );
    },
    // After a timeout the signature may exist, and only the server knows.
    onError() {
      queryClient.invalidateQueries({ queryKey: initiativeKeys.lists });
    },
    onSettled() {
      const { detail, signed, followed } = initiativeKeys;
      for (const queryKey of [statusKey, detail(initiativeId), signed, followed]) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
