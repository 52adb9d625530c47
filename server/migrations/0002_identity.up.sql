CREATE TYPE identification_method AS ENUM ('bank_1', 'bank_2', 'bank_3', 'bank_4', 'esign');
CREATE TYPE identity_session_state AS ENUM ('started', 'confirmed', 'failed', 'expired');
CREATE TYPE user_role AS ENUM ('citizen', 'moderator');
CREATE TYPE language AS ENUM ('lv', 'en');

-- One row, which ties the database to the key of its personal code hashes.
CREATE TABLE hash_key_fingerprints (
    is_singleton boolean PRIMARY KEY DEFAULT true CONSTRAINT hash_key_fingerprints_singleton CHECK (is_singleton),
    fingerprint bytea NOT NULL
);

-- Anonymization deletes the row, so every reference to it is ON DELETE CASCADE or SET NULL.
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    personal_code_hash bytea NOT NULL CONSTRAINT users_personal_code_hash_unique UNIQUE,
    full_name text NOT NULL,
    -- NULL in the next three columns means that the identification did not report the fact.
    birth_date date,
    is_citizen boolean,
    municipality_id integer REFERENCES municipalities,
    display_name text NOT NULL,
    email text,
    email_confirmed_at timestamptz,
    role user_role NOT NULL DEFAULT 'citizen',
    language language NOT NULL,
    notify_new_initiatives boolean NOT NULL DEFAULT true,
    notify_my_signatures boolean NOT NULL DEFAULT true,
    notify_my_initiatives boolean NOT NULL DEFAULT true,
    notify_news boolean NOT NULL DEFAULT true,
    notifications_read_at timestamptz,
    identified_at timestamptz NOT NULL,
    id_method identification_method NOT NULL,
    deletion_requested_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE TABLE identity_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    method identification_method NOT NULL,
    state identity_session_state NOT NULL DEFAULT 'started',
    -- The random value that ties a provider's response to this row.
    nonce text NOT NULL CONSTRAINT identity_sessions_nonce_unique UNIQUE,
    code_challenge text NOT NULL,
    return_url text NOT NULL,
    language language NOT NULL,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    -- Set on confirmation, and cleared by the exchange for a token.
    authorization_code_digest bytea,
    sealed_personal_code bytea,
    -- The digest of a provider's signed response, against its replay in another identity session.
    response_digest bytea CONSTRAINT identity_sessions_response_digest_unique UNIQUE,
    confirmed_at timestamptz,
    created_at timestamptz NOT NULL,
    CONSTRAINT identity_sessions_confirmed_has_user
        CHECK ((state = 'confirmed') = (user_id IS NOT NULL AND confirmed_at IS NOT NULL))
);

CREATE INDEX identity_sessions_by_user ON identity_sessions (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX identity_sessions_with_sealed_code ON identity_sessions (confirmed_at)
    WHERE sealed_personal_code IS NOT NULL;

CREATE TABLE sessions (
    token_digest bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    method identification_method NOT NULL,
    identified_at timestamptz NOT NULL,
    sealed_personal_code bytea
);

CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_with_sealed_code ON sessions (identified_at) WHERE sealed_personal_code IS NOT NULL;
