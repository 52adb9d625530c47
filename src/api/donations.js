import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useIsSignedIn } from '../stores/sessionStore';
import { apiClient, fetchJson } from './client';
import { useFileExport } from './fileExport';
import { usePaginatedQuery } from './pagination';

/** The prefix of every query that a payment or a cancellation changes. */
export const DONATIONS_QUERY_KEY = ['me', 'donations'];

const MIN_POLL_INTERVAL_MS = 1000;
const MAX_POLL_INTERVAL_MS = 30_000;
const POLL_BACKOFF_FACTOR = 1.4;

async function sendAttempt({ idempotencyKey, userId, body }, knownDonationId) {
  const anonymous = userId === null;
  if (knownDonationId) {
    return fetchJson(`/donations/${knownDonationId}`, { anonymous });
  }
  const headers = { 'Idempotency-Key': idempotencyKey };
  const response = await apiClient.post('/donations', body, { anonymous, headers });
  return response.data;
}

function getPollInterval({ state }) {
  const requestCount = state.dataUpdateCount + state.errorUpdateCount;
  return Math.min(MAX_POLL_INTERVAL_MS, MIN_POLL_INTERVAL_MS * POLL_BACKOFF_FACTOR ** requestCount);
}

/**
 * Queries the `Donation` of a stored attempt for as long as the caller is mounted. It repeats the
 * attempt's request until the server answers, and from then on polls the donation.
 */
export function useAttemptDonation(attempt) {
  return useQuery({
    queryKey: ['donationAttempt', attempt.idempotencyKey],
    queryFn: ({ client, queryKey }) => sendAttempt(attempt, client.getQueryData(queryKey)?.id),
    staleTime: 0,
    retry: false,
    refetchInterval: getPollInterval,
    meta: { persist: false },
  });
}

/** Queries the user's `DonationSummary`. It has no data while signed out. */
export function useDonationSummary() {
  return useQuery({
    queryKey: [...DONATIONS_QUERY_KEY, 'summary'],
    queryFn: ({ signal }) => fetchJson('/me/donations/summary', { signal }),
    enabled: useIsSignedIn(),
  });
}

/** Queries the user's donations with their payments, page by page. */
export function useDonationHistory() {
  return usePaginatedQuery({
    queryKey: [...DONATIONS_QUERY_KEY, 'history'],
    path: '/me/donations',
    enabled: useIsSignedIn(),
  });
}

/** Cancels a monthly donation with `mutate(donationId)`, and then calls `onCancelled`. */
export function useCancelDonation(onCancelled) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (donationId) => apiClient.delete(`/donations/${donationId}`),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: DONATIONS_QUERY_KEY });
      onCancelled();
    },
  });
}

/** Queries the staff's `DonationTotals`. */
export function useDonationTotals() {
  return useQuery({
    queryKey: [...DONATIONS_QUERY_KEY, 'totals'],
    queryFn: ({ signal }) => fetchJson('/moderation/donation-totals', { signal }),
    // Staff data does not stay on the phone.
    meta: { persist: false },
  });
}

/** Shares the payment ledger with `mutate(month)`, for a `YYYY-MM` month or null for all. */
export function useExportLedger() {
  return useFileExport((month) => ({
    fileName: month ? `rosini-payments-${month}.csv` : 'rosini-payments.csv',
    mimeType: 'text/csv',
    path: `/moderation/payments.csv${month ? `?month=${month}` : ''}`,
  }));
}
