CREATE TABLE signatures (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    initiative_id uuid NOT NULL REFERENCES initiatives,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    -- An HMAC over the initiative id and users.personal_code_hash, so it differs between initiatives.
    personal_code_hash bytea NOT NULL,
    sealed_personal_code bytea,
    method identification_method NOT NULL,
    affirmations text[] NOT NULL
        CONSTRAINT signatures_affirmations_known CHECK (affirmations <@ ARRAY['age', 'citizenship', 'residency']),
    receipt_code text COLLATE "C" NOT NULL,
    signed_at timestamptz NOT NULL,
    CONSTRAINT signatures_one_per_person UNIQUE (initiative_id, personal_code_hash),
    CONSTRAINT signatures_receipt_code_unique UNIQUE (initiative_id, receipt_code)
);

CREATE INDEX signatures_by_user ON signatures (user_id, signed_at, initiative_id);

CREATE TABLE initiative_daily_counts (
    initiative_id uuid NOT NULL REFERENCES initiatives,
    -- The calendar day in Riga.
    day date NOT NULL,
    signature_count integer NOT NULL CONSTRAINT initiative_daily_counts_not_negative CHECK (signature_count >= 0),
    PRIMARY KEY (initiative_id, day)
);

CREATE INDEX initiative_daily_counts_by_day ON initiative_daily_counts (day);
