import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';

const PERMISSION_QUERY_KEY = ['pushPermission'];

/** Returns the `PushPermission`, or undefined while it loads. A return to the app reads it again. */
export function usePushPermission() {
  const { push } = useServices();

  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.permission(),
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  }).data;
}

/** Shows the system's permission prompt with `mutate()`. */
export function useRequestPushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}
