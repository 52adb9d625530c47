import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient, fetchJson } from './client';
import { usePaginatedQuery } from './pagination';

const UPLOAD_TIMEOUT_MS = 60_000;

/** The query keys of news. */
export const newsKeys = {
  lists: ['news', 'list'],
  list: (params) => ['news', 'list', params],
  item: (newsId) => ['news', 'item', newsId],
};

/**
 * Queries news page by page, latest first.
 *
 * @param {{initiative_id?: string, limit?: number}} [params]
 */
export function useNewsList(params = {}) {
  return usePaginatedQuery({
    queryKey: newsKeys.list(params),
    path: '/news',
    params,
    anonymous: true,
  });
}

/** Queries a `NewsItem`. */
export function useNewsItem(newsId) {
  return useQuery({
    queryKey: newsKeys.item(newsId),
    queryFn: ({ signal }) =>
      fetchJson(`/news/${encodeURIComponent(newsId)}`, { anonymous: true, signal }),
  });
}

/** Saves a `NewsInput` that has an `id`: publishes it, or edits the item if `isPublished`. */
export function useSaveNewsItem({ isPublished }) {
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(input) {
      const response = isPublished
        ? await apiClient.put(`/moderation/news/${input.id}`, input)
        : await apiClient.post('/moderation/news', input);
      return response.data;
    },
    onSuccess(item) {
      queryClient.setQueryData(newsKeys.item(item.id), item);
      queryClient.invalidateQueries({ queryKey: newsKeys.lists });
    },
  });
}

/** Deletes a news item. */
export function useDeleteNewsItem(newsId) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => apiClient.delete(`/moderation/news/${newsId}`),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: newsKeys.item(newsId), refetchType: 'none' });
      queryClient.invalidateQueries({ queryKey: newsKeys.lists });
    },
  });
}

/** Uploads a file from the photo picker, and resolves to `{image_id, image_url}`. */
export function useUploadNewsImage() {
  return useMutation({
    async mutationFn(file) {
      const form = new FormData();
      form.append('image', file);
      const response = await apiClient.postForm('/moderation/news/images', form, {
        timeout: UPLOAD_TIMEOUT_MS,
      });
      return response.data;
    },
  });
}
