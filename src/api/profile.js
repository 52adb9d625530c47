import { useMutation } from '@tanstack/react-query';

import { updateSessionUser } from '../stores/sessionStore';
import { apiClient } from './client';

/** Changes the profile with `mutate(changes)`, where `changes` is a `ProfileUpdate`. */
export function useUpdateProfile() {
  return useMutation({
    // Changes run in order, so that the last response holds all of them.
    scope: { id: 'profile' },
    mutationFn: async (changes) => (await apiClient.patch('/me', changes)).data,
    onSuccess: updateSessionUser,
  });
}
