import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/**
 * Compares a downloaded receipt list with the user's code and with the initiative's public figures.
 *
 * @param {object} input
 * @param {string} input.listText The body of `receipts.txt`.
 * @param {string} input.receiptCode
 * @param {object} input.detailBefore The `InitiativeDetail` read before the download.
 * @param {object} input.detailAfter The one read after it. People sign meanwhile, so any number of
 *   codes between the two counts matches.
 * @returns {Promise<{isListed: boolean, codeCount: number, signatureCount: number,
 *   matchesCount: boolean, matchesDigest: boolean | null}>} `matchesDigest` is null before submission.
 */
export async function inspectReceiptList({ listText, receiptCode, detailBefore, detailAfter }) {
  // A set, so that repeated lines cannot pad the list.
  const codes = new Set(listText.split('\n').filter(Boolean));
  const counts = [detailBefore.signature_count, detailAfter.signature_count];
  const recordedDigest = detailBefore.timeline.find(
    (event) => event.receipt_list_sha256,
  )?.receipt_list_sha256;

  return {
    isListed: codes.has(receiptCode),
    codeCount: codes.size,
    signatureCount: detailAfter.signature_count,
    matchesCount: codes.size >= Math.min(...counts) && codes.size <= Math.max(...counts),
    matchesDigest: recordedDigest
      ? recordedDigest === (await digestStringAsync(CryptoDigestAlgorithm.SHA256, listText))
      : null,
  };
}
