CREATE TYPE donation_kind AS ENUM ('one_time', 'monthly');
CREATE TYPE donation_status AS ENUM ('pending', 'succeeded', 'failed', 'cancelled');
CREATE TYPE donation_end_reason AS ENUM ('donor_request', 'renewal_failed', 'account_deletion');
CREATE TYPE payment_status AS ENUM ('pending', 'succeeded', 'failed');

-- The status follows the first payment. A monthly donation is active while it is 'succeeded'.
CREATE TABLE donations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid REFERENCES users ON DELETE SET NULL,
    kind donation_kind NOT NULL,
    amount_cents integer NOT NULL CONSTRAINT donations_amount_in_range CHECK (amount_cents BETWEEN 200 AND 100000),
    currency text NOT NULL DEFAULT 'EUR' CONSTRAINT donations_currency_is_euro CHECK (currency = 'EUR'),
    status donation_status NOT NULL DEFAULT 'pending',
    -- The processor's reference of the stored card of a monthly donation, until it is revoked.
    processor_ref text,
    idempotency_key text NOT NULL CONSTRAINT donations_idempotency_key_unique UNIQUE,
    request_digest bytea NOT NULL,
    language language NOT NULL,
    -- The processor's message if the latest charge failed.
    failure_message text,
    -- The day in Riga of the next renewal or retry. NULL while a payment is pending.
    next_charge_date date,
    end_reason donation_end_reason,
    ended_at timestamptz,
    created_at timestamptz NOT NULL,
    CONSTRAINT donations_cancelled_has_end
        CHECK ((status = 'cancelled') = (end_reason IS NOT NULL AND ended_at IS NOT NULL)),
    CONSTRAINT donations_only_active_renews
        CHECK (next_charge_date IS NULL OR (kind = 'monthly' AND status = 'succeeded')),
    CONSTRAINT donations_active_monthly_has_user
        CHECK (kind = 'one_time' OR status IN ('failed', 'cancelled') OR user_id IS NOT NULL)
);

CREATE UNIQUE INDEX donations_one_monthly_per_user ON donations (user_id)
    WHERE kind = 'monthly' AND status IN ('pending', 'succeeded');
CREATE INDEX donations_by_user ON donations (user_id, created_at, id) WHERE user_id IS NOT NULL;
CREATE INDEX donations_by_next_charge ON donations (next_charge_date) WHERE next_charge_date IS NOT NULL;
CREATE INDEX donations_declined ON donations (created_at) WHERE status = 'failed';
CREATE INDEX donations_with_unused_mandate ON donations (ended_at)
    WHERE status = 'cancelled' AND processor_ref IS NOT NULL;

-- Deleting a user sets user_id to NULL, which must also end the charges, whatever code deletes the row.
CREATE FUNCTION cancel_orphaned_donation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.status := 'cancelled';
    NEW.end_reason := 'account_deletion';
    NEW.ended_at := now();
    NEW.next_charge_date := NULL;
    RETURN NEW;
END
$$;

CREATE TRIGGER donations_cancel_orphaned BEFORE UPDATE OF user_id ON donations FOR EACH ROW
    WHEN (NEW.user_id IS NULL AND NEW.kind = 'monthly' AND NEW.status IN ('pending', 'succeeded'))
    EXECUTE FUNCTION cancel_orphaned_donation();

-- One row per period of a donation. The retry of a failed renewal reuses the row with the next attempt_number.
CREATE TABLE donation_payments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    donation_id uuid NOT NULL REFERENCES donations,
    period_start date NOT NULL,
    status payment_status NOT NULL DEFAULT 'pending',
    attempt_number integer NOT NULL DEFAULT 1,
    -- The payment sheet's single-use token for a first payment, kept so that a job can finish it after a crash.
    nonce text CONSTRAINT donation_payments_nonce_only_pending CHECK (nonce IS NULL OR status = 'pending'),
    processor_ref text,
    attempted_at timestamptz NOT NULL,
    -- When the processor was last asked for the outcome.
    checked_at timestamptz NOT NULL,
    CONSTRAINT donation_payments_one_per_period UNIQUE (donation_id, period_start)
);

CREATE UNIQUE INDEX donation_payments_one_pending ON donation_payments (donation_id) WHERE status = 'pending';
CREATE INDEX donation_payments_by_time ON donation_payments (attempted_at, id);
