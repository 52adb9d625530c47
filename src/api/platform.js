import { useQuery } from '@tanstack/react-query';

import { fetchJson } from './client';

export const MUNICIPALITIES_QUERY_KEY = ['municipalities'];

const selectItems = (page) => page.items;

/** Queries what the server offers: its `PublicConfig`. */
export function useConfig() {
  return useQuery({
    queryKey: ['config'],
    queryFn: ({ signal }) => fetchJson('/config', { anonymous: true, signal }),
  });
}

/** Queries all municipalities as an array. */
export function useMunicipalities() {
  return useQuery({
    queryKey: MUNICIPALITIES_QUERY_KEY,
    queryFn: ({ signal }) => fetchJson('/municipalities', { anonymous: true, signal }),
    select: selectItems,
  });
}
