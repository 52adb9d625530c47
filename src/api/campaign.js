import {
  queryOptions,
  useMutation,
  usePrefetchQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { inspectReceiptList } from '../utils/receipts';
import { apiClient, fetchJson } from './client';
import { useFileExport } from './fileExport';
import { updateCachedInitiative } from './initiatives';
import { getItems } from './pagination';
import { initiativeKeys } from './queryKeys';

/** A list of 100,000 codes is 2 MB, which can outlast the default timeout on a slow network. */
const RECEIPT_LIST_TIMEOUT_MS = 60_000;

function getDailyCountOptions(initiativeId) {
  return queryOptions({
    queryKey: initiativeKeys.dailyCounts(initiativeId),
    async queryFn({ signal }) {
      const path = `/initiatives/${encodeURIComponent(initiativeId)}/daily-counts`;
      const page = await fetchJson(path, { anonymous: true, signal });
      return page.items;
    },
  });
}

/** Queries an initiative's `DailyCount` array, oldest day first. */
export function useDailyCounts(initiativeId) {
  return useQuery(getDailyCountOptions(initiativeId));
}

/** Requests the daily counts beside the detail, before the chart that shows them is mounted. */
export function usePrefetchDailyCounts(initiativeId) {
  usePrefetchQuery(getDailyCountOptions(initiativeId));
}

/** Returns the user's `SignedInitiative` from the cached Signed list, or undefined. */
export function useCachedSignature(initiativeId) {
  const signedPages = useQueryClient().getQueryData(initiativeKeys.signed);
  return getItems(signedPages).find((initiative) => initiative.id === initiativeId);
}

/** Returns the path of an initiative's public receipt list. */
export function getReceiptListPath(initiativeId) {
  return `/initiatives/${initiativeId}/receipts.txt`;
}

/**
 * Checks a signature with `mutate(receiptCode)`; the data is the result of `inspectReceiptList`.
 * No request carries the token or the code, so the server cannot tailor its answer to the signer.
 */
export function useReceiptCheck(initiativeId) {
  const fetchDetail = () => fetchJson(`/initiatives/${initiativeId}`, { anonymous: true });

  return useMutation({
    async mutationFn(receiptCode) {
      const detailBefore = await fetchDetail();
      const { data: listText } = await apiClient.get(getReceiptListPath(initiativeId), {
        anonymous: true,
        responseType: 'text',
        timeout: RECEIPT_LIST_TIMEOUT_MS,
      });
      const detailAfter = await fetchDetail();
      return inspectReceiptList({ listText, receiptCode, detailBefore, detailAfter });
    },
  });
}

/** Downloads the QR code of an initiative's public link, and opens the share sheet for the file. */
export function useExportQrCode(initiativeId) {
  return useFileExport(
    () => ({
      fileName: 'rosini-qr.svg',
      mimeType: 'image/svg+xml',
      path: `/i/${initiativeId}/qr.svg`,
    }),
    { anonymous: true },
  );
}

/** Withdraws the user's signature with `mutate()`, and shows the new count on every screen. */
export function useWithdrawSignature(initiativeId) {
  const queryClient = useQueryClient();
  const statusKey = initiativeKeys.signingStatus(initiativeId);

  return useMutation({
    async mutationFn() {
      const response = await apiClient.delete(`/me/signatures/${initiativeId}`);
      return response.data;
    },
    onSuccess({ signature_count }) {
      updateCachedInitiative(queryClient, initiativeId, { signature_count });
      queryClient.setQueryData(
        statusKey,
        (status) =>
          status && { ...status, signed_at: null, receipt_code: null, refusal_code: null },
      );
    },
    onSettled() {
      const { detail, signed } = initiativeKeys;
      for (const queryKey of [statusKey, detail(initiativeId), signed]) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
