/** The lengths that the server accepts, in characters. Only a submission needs `min`. */
export const TEXT_LIMITS = {
  title: { min: 10, max: 120 },
  problem: { min: 100, max: 5000 },
  solution: { min: 100, max: 5000 },
  reply: { min: 0, max: 1000 },
  display_name: { min: 2, max: 60 },
};

/**
 * The most UTF-16 code units that a field keeps while it is over its limit. Android cannot read
 * back an AsyncStorage value above about 2 MB, so a larger paste would lose the whole draft.
 */
export const MAX_INPUT_LENGTH = 50_000;
