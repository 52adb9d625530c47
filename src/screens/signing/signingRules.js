/** The refusals that a new identification of the same person does not lift. */
export const INELIGIBILITY_CODES = ['too_young', 'not_citizen', 'not_resident'];

const SIGNING_WINDOW_MINUTES = 10;

/** Returns the requirements that a signer of `initiative` must meet. */
export function getRequirements(initiative) {
  return initiative.target_type === 'municipality'
    ? ['age', 'citizenship', 'residency']
    : ['age', 'citizenship'];
}

/**
 * Returns the names of the statements that the signer checks for `requiredAffirmations`.
 * The residency statement includes citizenship, so it stands for both.
 */
export function getStatementNames(requiredAffirmations) {
  return requiredAffirmations.includes('residency')
    ? requiredAffirmations.filter((name) => name !== 'citizenship')
    : requiredAffirmations;
}

/**
 * Returns the whole minutes, rounded up, for which the user's identification allows signing.
 * The device's clock may be wrong, so the result is for display only: the server decides.
 */
export function countSigningMinutesLeft(user, now) {
  const minuteCount = Math.ceil((Date.parse(user.signing_window_ends_at) - now) / 60_000);
  return Math.min(SIGNING_WINDOW_MINUTES, Math.max(0, minuteCount));
}
