import { createNotFoundRefusal, createPage, createRefusal } from '../responses';

const DAY_MS = 24 * 60 * 60_000;

const SOURCE_STATUSES = {
  collecting: ['in_review'],
  rejected: ['in_review'],
  submitted: ['threshold_reached'],
  accepted: ['submitted'],
  declined: ['submitted'],
  removed: ['collecting', 'threshold_reached', 'expired'],
};

export const HANDOVER_DOCUMENTS = {
  // Excel needs the byte order mark to read the list as UTF-8.
  signerList: '\uFEFFVārds;Datums\r\nAnna Bērziņa;10.01.2027\r\n',
  coverSheet: '<!doctype html><title>Titullapa</title>',
};

const getPastTime = (dayCount) => new Date(Date.now() - dayCount * DAY_MS).toISOString();

const createTransitionRefusal = () =>
  createRefusal(409, 'invalid_transition', 'The initiative’s status has changed.');

function toQueueItem(initiative) {
  const { id, title, target_type, municipality_name, status, signature_count, is_own } = initiative;
  return {
    ...{ id, title, target_type, municipality_name, status, signature_count, is_own },
    waiting_since: initiative.updated_at,
    is_resubmission: initiative.moderator_remark !== null,
  };
}

function addEvent(initiative, kind, note = null) {
  const event = { kind, note, occurred_at: getPastTime(0), receipt_list_sha256: null };
  initiative.timeline.push(event);
}

export default function registerModeration(api) {
  /** The `ModeratedInitiative` records, oldest first. */
  const all = [];
  /** The `AuditLogEntry` records, newest first. */
  const auditLog = [];

  /** Adds an initiative that has been in review for two days. */
  function createInReview(fields = {}) {
    const initiative = {
      ...api.drafts.create(api.users.create(), { status: 'in_review', updated_at: getPastTime(2) }),
      is_own: false,
      similar_initiatives: [],
      ...fields,
    };
    all.push(initiative);
    return initiative;
  }

  /** Adds a published initiative, which the public routes also serve in its initial state. */
  function createPublished({ is_own = false, ...fields } = {}) {
    const { share_url, trending_score, ...published } = api.initiatives.create({
      threshold_reached_at: getPastTime(10),
      submitted_at: fields.status === 'submitted' ? getPastTime(5) : null,
      ...fields,
    });
    return createInReview({ ...published, is_own });
  }

  /** Adds an entry to the top of the audit log. */
  function createAuditLogEntry(fields) {
    auditLog.unshift({
      id: auditLog.length + 1,
      actor_name: null,
      subject: '',
      initiative_id: null,
      note: '',
      previous_value: null,
      new_value: null,
      created_at: getPastTime(0),
      ...fields,
    });
  }

  const find = (id) => all.find((initiative) => initiative.id === id);
  const listByStatus = (status) => all.filter((initiative) => initiative.status === status);

  function applyTransition({ params, body }, status, changes = {}) {
    const initiative = find(params.id);
    if (!SOURCE_STATUSES[status].includes(initiative.status)) return createTransitionRefusal();
    if (body.revision && body.revision !== initiative.revision) {
      return createRefusal(409, 'revision_conflict', 'The text has changed since you opened it.');
    }
    if (body.status) addEvent(initiative, status, body.public_note || null);
    return Object.assign(initiative, { status }, changes);
  }

  api.handle('getQueueCounts', () => ({
    in_review: listByStatus('in_review').length,
    threshold_reached: listByStatus('threshold_reached').length,
    submitted: listByStatus('submitted').length,
  }));

  api.handle('listQueue', ({ query }) =>
    createPage(listByStatus(query.status ?? 'in_review').map(toQueueItem), query),
  );

  api.handle('getModeratedInitiative', ({ params }) => find(params.id) ?? createNotFoundRefusal());

  api.handle('approveInitiative', (request) =>
    applyTransition(request, 'collecting', {
      topic: request.body.topic,
      threshold: 10_000,
      published_at: getPastTime(0),
      deadline: `${request.body.deadline_date}T21:00:00Z`,
    }),
  );

  api.handle('rejectInitiative', (request) =>
    applyTransition(request, 'rejected', { moderator_remark: request.body.remark }),
  );

  api.handle('recordInitiativeStatus', (request) => {
    const { status } = request.body;
    const changes = status === 'submitted' ? { submitted_at: getPastTime(0) } : {};
    return applyTransition(request, status, changes);
  });

  api.handle('extendDeadline', ({ params, body }) => {
    const initiative = find(params.id);
    addEvent(initiative, 'deadline_extended', body.public_note || null);
    return Object.assign(initiative, { deadline: `${body.deadline_date}T21:00:00Z` });
  });

  const serveHandoverDocument =
    (text) =>
    ({ user }) =>
      api.users.hasOpenSigningWindow(user)
        ? text
        : createRefusal(403, 'session_expired', 'Session expired, try again');

  api.handle('exportSignerList', serveHandoverDocument(HANDOVER_DOCUMENTS.signerList));
  api.handle('exportCoverSheet', serveHandoverDocument(HANDOVER_DOCUMENTS.coverSheet));

  api.handle('updateMunicipality', ({ params, body }) =>
    Object.assign(api.municipalities.find(Number(params.id)), body),
  );

  api.handle('listAuditLog', ({ query }) => createPage(auditLog, query));

  return { all, createInReview, createPublished, createAuditLogEntry };
}
