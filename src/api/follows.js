import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useIsSignedIn } from '../stores/sessionStore';
import { apiClient } from './client';
import { usePaginatedQuery } from './pagination';
import { initiativeKeys } from './queryKeys';

export const FOLLOW_MUTATION_KEY = ['follow'];

/** Queries the initiatives that the user follows, page by page. */
export function useFollowedInitiatives() {
  return usePaginatedQuery({
    queryKey: initiativeKeys.followed,
    path: '/me/follows',
    enabled: useIsSignedIn(),
  });
}

/** Follows (`mutate(true)`) or unfollows an initiative. The signing status changes optimistically. */
export function useSetFollowing(initiativeId) {
  const queryClient = useQueryClient();
  const statusKey = initiativeKeys.signingStatus(initiativeId);
  const path = `/initiatives/${initiativeId}/follows`;

  function setCachedFollowing(isFollowing) {
    queryClient.setQueryData(
      statusKey,
      (status) => status && { ...status, is_following: isFollowing },
    );
  }

  return useMutation({
    mutationKey: FOLLOW_MUTATION_KEY,
    // Mutations of one scope run in order, so rapid toggles end in the state of the last.
    scope: { id: path },
    mutationFn: (isFollowing) => (isFollowing ? apiClient.post(path) : apiClient.delete(path)),
    async onMutate(isFollowing) {
      await queryClient.cancelQueries({ queryKey: statusKey });
      setCachedFollowing(isFollowing);
    },
    onError: (error, isFollowing) => setCachedFollowing(!isFollowing),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: initiativeKeys.followed });
      // A refetch between two queued toggles would show the intermediate state.
      if (
        queryClient.isMutating({ predicate: ({ options }) => options.scope?.id === path }) === 1
      ) {
        queryClient.invalidateQueries({ queryKey: statusKey });
      }
    },
  });
}
