import { useNow } from '../../hooks/useNow';
import { countSigningMinutesLeft } from './signingRules';

const COUNTDOWN_INTERVAL_MS = 10_000;

/** Returns `countSigningMinutesLeft` for `user`, and counts it down. */
export function useSigningMinutesLeft(user) {
  return countSigningMinutesLeft(user, useNow(COUNTDOWN_INTERVAL_MS));
}
