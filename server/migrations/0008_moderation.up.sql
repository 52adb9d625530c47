-- The three queues of the moderators, each by the time at which an initiative entered it.
CREATE INDEX initiatives_by_waiting_time
    ON initiatives (status, coalesce(submitted_at, threshold_reached_at, updated_at), id)
    WHERE status IN ('in_review', 'threshold_reached', 'submitted');

CREATE TYPE audit_action AS ENUM (
    'deadline_extended', 'cover_sheet_exported', 'ledger_exported', 'count_repaired', 'threshold_changed',
    'role_granted', 'role_revoked'
);

-- What the audit log holds beyond initiative_events.
CREATE TABLE audit_entries (
    -- One sequence for both tables gives the log one order.
    id bigint PRIMARY KEY DEFAULT nextval('initiative_events_id_seq'),
    action audit_action NOT NULL,
    -- NULL for a job and for a command of the operator.
    actor_id uuid REFERENCES users ON DELETE SET NULL,
    initiative_id uuid REFERENCES initiatives,
    municipality_id integer REFERENCES municipalities,
    subject_user_id uuid REFERENCES users ON DELETE SET NULL,
    -- A count or an ISO 8601 date, depending on the action.
    previous_value text,
    new_value text,
    created_at timestamptz NOT NULL
);

CREATE INDEX audit_entries_by_actor ON audit_entries (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX audit_entries_by_initiative ON audit_entries (initiative_id) WHERE initiative_id IS NOT NULL;
CREATE INDEX audit_entries_by_subject_user ON audit_entries (subject_user_id) WHERE subject_user_id IS NOT NULL;
