import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateSessionUser } from '../stores/sessionStore';
import { apiClient } from './client';
import { DONATIONS_QUERY_KEY } from './donations';
import { useFileExport } from './fileExport';

/** Changes run in order, so that the last response holds all of them. */
const PROFILE_SCOPE = { id: 'profile' };

/** Changes the profile with `mutate(changes)`, where `changes` is a `ProfileUpdate`. */
export function useUpdateProfile() {
  return useMutation({
    scope: PROFILE_SCOPE,
    mutationFn: async (changes) => (await apiClient.patch('/me', changes)).data,
    onSuccess: updateSessionUser,
  });
}

/** Requests the deletion of the user's data, which also cancels a monthly donation. */
export function useRequestDeletion() {
  const queryClient = useQueryClient();

  return useMutation({
    scope: PROFILE_SCOPE,
    mutationFn: async () => (await apiClient.post('/me/deletion-request')).data,
    onSuccess(user) {
      updateSessionUser(user);
      queryClient.invalidateQueries({ queryKey: DONATIONS_QUERY_KEY });
    },
  });
}

/** Undoes the deletion request. */
export function useCancelDeletion() {
  return useMutation({
    scope: PROFILE_SCOPE,
    mutationFn: async () => (await apiClient.delete('/me/deletion-request')).data,
    onSuccess: updateSessionUser,
  });
}

/** Downloads the user's data and opens the share sheet for the file. */
export function useExportData() {
  return useFileExport(() => ({
    fileName: 'rosini-data.json',
    mimeType: 'application/json',
    path: '/me/export',
  }));
}
