import { createPage, createRefusal } from '../responses';

const REFUSALS = {
  duplicate: { status: 409, message: 'You already signed this.' },
  closed: { status: 409, message: 'Collection closed' },
  too_young: { status: 403, message: 'You must be at least 16 years old to sign.' },
  not_citizen: { status: 403, message: 'Only citizens of Latvia can sign this initiative.' },
  not_resident: { status: 403, message: 'Only residents of this municipality can sign.' },
  session_expired: { status: 403, message: 'Session expired, try again' },
  affirmation_required: { status: 403, message: 'Confirm the statements to sign.' },
};

function createSigningRefusal(code, details) {
  return createRefusal(REFUSALS[code].status, code, REFUSALS[code].message, details);
}

export default function registerSignatures(api) {
  const all = [];
  const eligibilityByUser = new Map();

  const find = (user, initiative) =>
    all.find((signature) => signature.user === user && signature.initiative === initiative);

  /** Adds a signature and the follow, and increments the count. */
  function create(user, initiative, fields = {}) {
    const signature = {
      user,
      initiative,
      signed_at: new Date().toISOString(),
      receipt_code: `7KQ2-M9XD-4TFA-${String(all.length + 1).padStart(4, '0')}`,
      ...fields,
    };
    all.unshift(signature);
    api.follows.create(user, initiative);
    initiative.signature_count += 1;
    if (initiative.status === 'collecting' && initiative.signature_count >= initiative.threshold) {
      initiative.status = 'threshold_reached';
    }
    return signature;
  }

  /** Sets the outcome of the eligibility rules, which only the Go server implements. */
  function setEligibility(user, { refusalCode, requiredAffirmations }) {
    eligibilityByUser.set(user, { refusalCode, requiredAffirmations });
  }

  const getRequiredAffirmations = (user) => eligibilityByUser.get(user)?.requiredAffirmations ?? [];

  function getRefusalCode(user, initiative) {
    if (find(user, initiative)) return 'duplicate';
    if (!api.initiatives.isSignable(initiative)) return 'closed';
    const windowRefusalCode = api.users.hasOpenSigningWindow(user) ? null : 'session_expired';
    return eligibilityByUser.get(user)?.refusalCode ?? windowRefusalCode;
  }

  api.handle('getSigningStatus', ({ user, params }) => {
    const initiative = api.initiatives.findPublished(params.id);
    const signature = find(user, initiative);
    return {
      signed_at: signature?.signed_at ?? null,
      receipt_code: signature?.receipt_code ?? null,
      is_following: api.follows.exists(user, initiative),
      is_author: initiative.author_id === user.id,
      refusal_code: getRefusalCode(user, initiative),
      required_affirmations: getRequiredAffirmations(user),
    };
  });

  api.handle('createSignature', ({ user, params, body: { affirmations = [] } }) => {
    const initiative = api.initiatives.findPublished(params.id);
    const refusalCode = getRefusalCode(user, initiative);
    if (refusalCode) {
      return createSigningRefusal(refusalCode, { signed_at: find(user, initiative)?.signed_at });
    }
    if (!getRequiredAffirmations(user).every((required) => affirmations.includes(required))) {
      return createSigningRefusal('affirmation_required');
    }

    const { signed_at, receipt_code } = create(user, initiative);
    const { signature_count, status } = initiative;
    return { signed_at, receipt_code, signature_count, status };
  });

  api.handle('listSignatures', ({ user, query }) => {
    const signedInitiatives = all
      .filter((signature) => signature.user === user)
      .map(({ initiative, signed_at, receipt_code }) => ({
        ...api.initiatives.toSummary(initiative),
        signed_at,
        receipt_code,
      }));
    return createPage(signedInitiatives, query);
  });

  return { all, create, find, setEligibility };
}
