CREATE TYPE target_type AS ENUM ('parliament', 'municipality');
CREATE TYPE topic AS ENUM (
    'environment', 'health', 'education', 'transport', 'economy', 'society', 'governance', 'culture', 'other'
);
-- The list selects 'collecting' and 'threshold_reached' as a range, so no value may come between them.
CREATE TYPE initiative_status AS ENUM (
    'draft', 'in_review', 'rejected', 'collecting', 'threshold_reached',
    'submitted', 'accepted', 'declined', 'expired', 'removed'
);
CREATE TYPE event_kind AS ENUM (
    'review_requested', 'rejected', 'published', 'deadline_extended', 'closing_soon', 'threshold_reached',
    'submitted', 'accepted', 'declined', 'expired', 'removed', 'signatures_exported'
);

-- Maps a count to a bucket that grows by one for each 5% more signatures. An index on the count itself
-- would make every signature write to all indexes of the table; the bucket keeps those updates heap-only.
CREATE FUNCTION get_count_bucket(signature_count bigint) RETURNS integer
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN floor(20 * ln(signature_count::double precision + 1))::integer;

CREATE TABLE initiatives (
    id uuid PRIMARY KEY,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    author_display_name text,
    target_type target_type NOT NULL,
    municipality_id integer REFERENCES municipalities,
    title text NOT NULL,
    problem text NOT NULL,
    solution text NOT NULL,
    topic topic NOT NULL DEFAULT 'other',
    status initiative_status NOT NULL,
    revision integer NOT NULL DEFAULT 1,
    threshold integer CONSTRAINT initiatives_threshold_positive CHECK (threshold > 0),
    signature_count integer NOT NULL DEFAULT 0 CONSTRAINT initiatives_count_not_negative CHECK (signature_count >= 0),
    signature_count_bucket integer NOT NULL GENERATED ALWAYS AS (get_count_bucket(signature_count)) STORED,
    trending_score integer NOT NULL DEFAULT 0,
    published_at timestamptz,
    deadline timestamptz,
    threshold_reached_at timestamptz,
    submitted_at timestamptz,
    outcome_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT initiatives_parliament_has_no_municipality CHECK (target_type = 'municipality' OR municipality_id IS NULL),
    CONSTRAINT initiatives_municipal_has_municipality
        CHECK (target_type = 'parliament' OR municipality_id IS NOT NULL OR status IN ('draft', 'rejected')),
    CONSTRAINT initiatives_published_has_terms CHECK (
        num_nonnulls(published_at, deadline, threshold)
            = CASE WHEN status IN ('draft', 'in_review', 'rejected') THEN 0 ELSE 3 END
    )
) WITH (fillfactor = 70);

-- One index for each sort order of the list. The filter columns follow the sort key, so that a scan skips
-- a row that does not match without reading the table.
CREATE INDEX initiatives_by_trending_score
    ON initiatives (trending_score, id, status, deadline, topic, target_type, municipality_id) WHERE published_at IS NOT NULL;
CREATE INDEX initiatives_by_published_at
    ON initiatives (published_at, id, status, deadline, topic, target_type, municipality_id) WHERE published_at IS NOT NULL;
CREATE INDEX initiatives_by_count_bucket
    ON initiatives (signature_count_bucket, status, deadline, topic, target_type, municipality_id) WHERE published_at IS NOT NULL;
CREATE INDEX initiatives_by_deadline
    ON initiatives (deadline, id, status, topic, target_type, municipality_id) WHERE published_at IS NOT NULL;

CREATE INDEX initiatives_by_municipality ON initiatives (municipality_id, status, topic) WHERE published_at IS NOT NULL;
CREATE INDEX initiatives_by_author ON initiatives (author_id, created_at, id);

-- What a card shows of a published initiative.
CREATE VIEW initiative_summaries AS
SELECT
    initiatives.id,
    (CASE WHEN initiatives.status = 'removed' THEN '' ELSE initiatives.title END)::text AS title,
    initiatives.target_type,
    initiatives.municipality_id,
    municipalities.name AS municipality_name,
    initiatives.topic,
    initiatives.status,
    initiatives.threshold::integer AS threshold,
    initiatives.signature_count,
    initiatives.signature_count_bucket,
    initiatives.trending_score,
    initiatives.published_at::timestamptz AS published_at,
    initiatives.deadline::timestamptz AS deadline,
    initiatives.submitted_at
FROM initiatives
LEFT JOIN municipalities ON municipalities.id = initiatives.municipality_id
WHERE initiatives.published_at IS NOT NULL;

CREATE TABLE initiative_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    initiative_id uuid NOT NULL REFERENCES initiatives ON DELETE CASCADE,
    kind event_kind NOT NULL,
    -- NULL for a system event, so that the log never names a signer.
    actor_id uuid REFERENCES users ON DELETE SET NULL,
    note text,
    receipt_list_sha256 text,
    -- When the event took effect, which can be earlier than when it was recorded.
    occurred_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX initiative_events_by_initiative ON initiative_events (initiative_id, id);
CREATE INDEX initiative_events_by_actor ON initiative_events (actor_id) WHERE actor_id IS NOT NULL;

CREATE TABLE follows (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    initiative_id uuid NOT NULL REFERENCES initiatives ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (initiative_id, user_id)
);

CREATE INDEX follows_by_user ON follows (user_id, created_at, initiative_id);
