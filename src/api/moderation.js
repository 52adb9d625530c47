import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useIsModerator } from '../stores/sessionStore';
import { apiClient, fetchJson } from './client';
import { useFileExport } from './fileExport';
import { usePaginatedQuery } from './pagination';
import { MUNICIPALITIES_QUERY_KEY } from './platform';
import { initiativeKeys } from './queryKeys';

const QUEUE_COUNT_INTERVAL_MS = 60_000;

const moderationKeys = {
  all: ['me', 'moderation'],
  queueCounts: ['me', 'moderation', 'queueCounts'],
  queue: (status) => ['me', 'moderation', 'queue', status],
  detail: (initiativeId) => ['me', 'moderation', 'detail', initiativeId],
  auditLog: ['me', 'moderation', 'auditLog'],
};

// Other moderators change this data, and unpublished texts must not stay on the phone.
const QUERY_OPTIONS = { staleTime: 0, meta: { persist: false } };

const buildInitiativePath = (initiativeId) =>
  `/moderation/initiatives/${encodeURIComponent(initiativeId)}`;

/** Queries the `QueueCounts`, and keeps them current. */
export function useQueueCounts() {
  return useQuery({
    queryKey: moderationKeys.queueCounts,
    queryFn: ({ signal }) => fetchJson('/moderation/queue-counts', { signal }),
    enabled: useIsModerator(),
    refetchInterval: QUEUE_COUNT_INTERVAL_MS,
    ...QUERY_OPTIONS,
  });
}

/** Queries the initiatives that wait in `status`, longest waiting first. */
export function useQueue(status) {
  return usePaginatedQuery({
    queryKey: moderationKeys.queue(status),
    path: '/moderation/initiatives',
    params: { status },
    ...QUERY_OPTIONS,
  });
}

/** Queries a `ModeratedInitiative`. */
export function useModeratedInitiative(initiativeId) {
  return useQuery({
    queryKey: moderationKeys.detail(initiativeId),
    queryFn: ({ signal }) => fetchJson(buildInitiativePath(initiativeId), { signal }),
    ...QUERY_OPTIONS,
  });
}

/** Queries the audit log, newest first. */
export function useAuditLog() {
  return usePaginatedQuery({
    queryKey: moderationKeys.auditLog,
    path: '/moderation/audit-log',
    ...QUERY_OPTIONS,
  });
}

/**
 * Acts on an initiative with `mutate(body)`, and shows the result on every screen.
 *
 * @param {'approval' | 'rejection' | 'status' | 'deadline-extension'} action The last path segment.
 */
export function useModerationAction(initiativeId, action) {
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(body) {
      const response = await apiClient.post(`${buildInitiativePath(initiativeId)}/${action}`, body);
      return response.data;
    },
    onSuccess(initiative) {
      queryClient.setQueryData(moderationKeys.detail(initiativeId), initiative);
    },
    // After a conflict or a timeout the initiative may have changed too.
    onSettled() {
      const { all, signed, followed, signingStatus } = initiativeKeys;
      for (const queryKey of [
        moderationKeys.all,
        all,
        signed,
        followed,
        signingStatus(initiativeId),
      ]) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

/** Sets a municipality's threshold with `mutate(threshold)`. */
export function useUpdateThreshold(municipalityId) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (threshold) =>
      apiClient.patch(`/moderation/municipalities/${municipalityId}`, {
        signature_threshold: threshold,
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MUNICIPALITIES_QUERY_KEY }),
  });
}

/** Downloads a hand-over document and opens the share sheet, with `mutate({resource, fileName, mimeType})`. */
export function useExportHandoverDocument(initiativeId) {
  return useFileExport(({ resource, fileName, mimeType }) => ({
    fileName,
    mimeType,
    path: `${buildInitiativePath(initiativeId)}/${resource}`,
  }));
}
