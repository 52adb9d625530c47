CREATE TYPE push_platform AS ENUM ('ios', 'android');
CREATE TYPE delivery_channel AS ENUM ('push', 'email');

-- What a push carries in place of the initiative id. It is random, so that it says nothing by itself.
ALTER TABLE initiative_events ADD COLUMN notification_id uuid NOT NULL DEFAULT gen_random_uuid()
    CONSTRAINT initiative_events_notification_id_unique UNIQUE;

CREATE INDEX initiative_events_publications ON initiative_events (created_at, notification_id) WHERE kind = 'published';

-- One row per event and per news item, whoever its recipients are.
CREATE VIEW notifications AS
SELECT
    initiative_events.notification_id AS id,
    initiative_events.kind::text AS source_kind,
    initiatives.id AS subject_id,
    initiatives.author_id,
    initiatives.title,
    initiative_events.note,
    (initiatives.status = 'removed')::boolean AS is_removed,
    initiative_events.created_at
FROM initiative_events JOIN initiatives ON initiatives.id = initiative_events.initiative_id
UNION ALL
SELECT id, 'news', id, NULL, title, NULL, false, published_at FROM news_items;

CREATE TABLE push_tokens (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    token text NOT NULL CONSTRAINT push_tokens_one_user_per_token UNIQUE,
    platform push_platform NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The session whose sign-out deletes this row. It is not a foreign key, because the outcome of an
    -- initiative often comes after the session has expired.
    session_token_digest bytea NOT NULL,
    updated_at timestamptz NOT NULL
);

CREATE INDEX push_tokens_by_user ON push_tokens (user_id);
CREATE INDEX push_tokens_by_session ON push_tokens (session_token_digest);

-- The work of one delivery job.
CREATE TABLE delivery_pages (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    notification_id uuid NOT NULL,
    channel delivery_channel NOT NULL,
    page_number integer NOT NULL,
    -- Ids of push_tokens or of users, by channel. An id leaves the array when its message is sent.
    pending_recipient_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT delivery_pages_one_fan_out UNIQUE (notification_id, channel, page_number)
);

-- Counts the confirmation e-mails of each user, since they go to addresses that nobody has confirmed.
CREATE TABLE email_confirmation_requests (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);

CREATE INDEX email_confirmation_requests_by_user ON email_confirmation_requests (user_id, id);
