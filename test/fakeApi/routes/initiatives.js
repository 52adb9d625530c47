import { randomUUID } from 'node:crypto';

import { createNotFoundRefusal, createPage } from '../responses';

const DAY_MS = 24 * 60 * 60_000;
const UNPUBLISHED_STATUSES = ['draft', 'in_review', 'rejected'];
const SIGNABLE_STATUSES = ['collecting', 'threshold_reached'];

const COMPARATORS = {
  trending: (first, second) => second.trending_score - first.trending_score,
  newest: (first, second) => second.published_at.localeCompare(first.published_at),
  most_signed: (first, second) => second.signature_count - first.signature_count,
  closing_soon: (first, second) => first.deadline.localeCompare(second.deadline),
};

const isPublished = (initiative) => !UNPUBLISHED_STATUSES.includes(initiative.status);

const isSignable = (initiative) =>
  SIGNABLE_STATUSES.includes(initiative.status) && new Date(initiative.deadline) > new Date();

function matchesStatus(initiative, status = 'collecting') {
  if (status === 'all') return initiative.status !== 'removed';
  return status === 'collecting' ? isSignable(initiative) : initiative.status === status;
}

function matchesQuery(initiative, query) {
  const hasEqualFields = ['target_type', 'municipality_id', 'topic'].every(
    (field) => !query[field] || query[field] === String(initiative[field]),
  );
  const hasSearchText = initiative.title.toLowerCase().includes(query.search?.toLowerCase() ?? '');
  return hasEqualFields && hasSearchText && matchesStatus(initiative, query.status);
}

/** Returns the fields that a list row holds. */
function toSummary(initiative) {
  const {
    problem,
    solution,
    author_display_name,
    threshold_reached_at,
    outcome_at,
    timeline,
    share_url,
    ...summary
  } = initiative;
  return summary;
}

export default function registerInitiatives(api) {
  const all = [];

  /** Adds a collecting initiative, and returns the record that the API serves. */
  function create(fields = {}) {
    const id = fields.id ?? randomUUID();
    const publishedAt = new Date(Date.now() - 30 * DAY_MS).toISOString();
    const municipality = api.municipalities.find(fields.municipality_id);
    const initiative = {
      id,
      title: `Par drošiem veloceļiem, ${all.length + 1}. posms`,
      problem: 'Veloceļi beidzas krustojumos, un bērni uz skolu brauc pa brauktuvi.',
      solution: 'Noteikt, ka katru pārbūvēto ielu papildina ar nodalītu veloceļu.',
      author_display_name: 'Jānis K.',
      target_type: municipality ? 'municipality' : 'parliament',
      municipality_id: null,
      municipality_name: municipality?.name ?? null,
      topic: 'transport',
      status: 'collecting',
      threshold: municipality?.signature_threshold ?? 10_000,
      signature_count: 0,
      trending_score: 0,
      published_at: publishedAt,
      deadline: new Date(Date.now() + 300 * DAY_MS).toISOString(),
      threshold_reached_at: null,
      submitted_at: null,
      outcome_at: null,
      timeline: [
        { kind: 'published', occurred_at: publishedAt, note: null, receipt_list_sha256: null },
      ],
      share_url: `${api.url}/i/${id}`,
      ...fields,
    };
    all.push(initiative);
    return initiative;
  }

  const findPublished = (id) => all.filter(isPublished).find((initiative) => initiative.id === id);

  api.handle('listInitiatives', ({ query }) => {
    const initiatives = all
      .filter((initiative) => isPublished(initiative) && matchesQuery(initiative, query))
      .sort(COMPARATORS[query.sort ?? 'trending']);
    return createPage(initiatives.map(toSummary), query);
  });

  api.handle('getInitiative', ({ params }) => findPublished(params.id) ?? createNotFoundRefusal());

  return { all, create, findPublished, isSignable, toSummary };
}
