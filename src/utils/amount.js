import { MAX_AMOUNT_CENTS, MIN_AMOUNT_CENTS } from '../constants/donations';

const CURRENCY_PATTERN = /^(?:€|euro?|eiro)\s*|\s*(?:€|euros?|eur|eiro)$/gi;

/** Each pattern captures the euros, with any group separators, and then the cents. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2})|[.,]-)?$/,
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
];

/**
 * Parses a donation amount as people type it: `12,50`, `12.5`, `€ 12`, `1 000`.
 * `1,000` and `12 50` are ambiguous, since their separator could group digits or start the cents.
 *
 * @returns {{amountCents: number} | {error: 'invalid' | 'ambiguous' | 'tooLow' | 'tooHigh'}}
 */
export function parseAmount(text) {
  const number = text.trim().replace(CURRENCY_PATTERN, '');
  if (!/\d/.test(number)) {
    return { error: 'invalid' };
  }
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(number)).find(Boolean);
  if (!match) {
    return { error: /^[\d\s.,]+$/.test(number) ? 'ambiguous' : 'invalid' };
  }

  const [, euros, cents = ''] = match;
  const amountCents = Number(euros.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
  if (amountCents < MIN_AMOUNT_CENTS) {
    return { error: 'tooLow' };
  }
  return amountCents > MAX_AMOUNT_CENTS ? { error: 'tooHigh' } : { amountCents };
}
