-- name: CreateDonation :exec
-- Inserts nothing if the idempotency key is taken, or if the user already has a monthly donation.
WITH donation AS (
    INSERT INTO donations (user_id, kind, amount_cents, idempotency_key, request_digest, language, created_at)
    VALUES (sqlc.narg(user_id), @kind, @amount_cents, @idempotency_key, @request_digest, @language, @now)
    ON CONFLICT DO NOTHING
    RETURNING id
)
INSERT INTO donation_payments (donation_id, period_start, nonce, attempted_at, checked_at)
SELECT donation.id, @period_start, @nonce::text, @now, @now FROM donation;

-- name: GetDonation :one
SELECT * FROM donations WHERE id = @id;

-- name: GetDonationByIdempotencyKey :one
SELECT * FROM donations WHERE idempotency_key = @idempotency_key;

-- name: LockDonation :one
SELECT * FROM donations WHERE id = @id FOR NO KEY UPDATE;

-- name: CountDeclinedDonations :one
-- A NULL user_id counts those of all visitors.
SELECT count(*) FROM donations
WHERE status = 'failed' AND created_at > @since AND user_id IS NOT DISTINCT FROM sqlc.narg(user_id);

-- name: UpdateDonationState :exec
UPDATE donations
SET status = @status, processor_ref = @processor_ref, failure_message = @failure_message,
    next_charge_date = @next_charge_date, end_reason = @end_reason, ended_at = @ended_at
WHERE id = @id;

-- name: CancelMonthlyDonation :exec
-- Cancels the user's running monthly donation; with an id, only if it is that one.
UPDATE donations
SET status = 'cancelled', next_charge_date = NULL, end_reason = @end_reason::donation_end_reason, ended_at = @now::timestamptz
WHERE user_id = @user_id::uuid AND kind = 'monthly' AND status IN ('pending', 'succeeded')
    AND id = coalesce(sqlc.narg(id), id);

-- name: ListDonationsDueForRenewal :many
SELECT id FROM donations WHERE next_charge_date <= @today::date ORDER BY next_charge_date LIMIT @row_limit;

-- name: OpenRenewalPayment :exec
-- Affects no row unless the donation is still due, so of two concurrent callers one opens the payment.
WITH due AS (
    UPDATE donations SET next_charge_date = NULL
    WHERE donations.id = @donation_id AND next_charge_date <= @today::date
    RETURNING id
)
INSERT INTO donation_payments (donation_id, period_start, attempted_at, checked_at)
SELECT due.id, @period_start, @now, @now FROM due
ON CONFLICT (donation_id, period_start) DO UPDATE
SET status = 'pending', attempt_number = donation_payments.attempt_number + 1, processor_ref = NULL,
    attempted_at = excluded.attempted_at, checked_at = excluded.checked_at
WHERE donation_payments.status = 'failed';

-- name: ListDonationsWithPendingPayment :many
SELECT donation_id FROM donation_payments WHERE status = 'pending' ORDER BY checked_at LIMIT @row_limit;

-- name: GetPendingPayment :one
SELECT * FROM donation_payments WHERE donation_id = @donation_id AND status = 'pending';

-- name: RecordPaymentCheck :exec
UPDATE donation_payments SET checked_at = @now WHERE id = @id;

-- name: RecordPaymentOutcome :exec
UPDATE donation_payments
SET status = @status, processor_ref = nullif(@processor_ref::text, ''), nonce = NULL, checked_at = @now
WHERE id = @id;

-- name: ListDonationsWithUnusedMandate :many
SELECT * FROM donations WHERE status = 'cancelled' AND processor_ref IS NOT NULL ORDER BY ended_at DESC LIMIT @row_limit;

-- name: ClearDonationMandate :exec
UPDATE donations SET processor_ref = NULL WHERE id = @id;

-- name: ListUserDonations :many
SELECT * FROM donations
WHERE user_id = @user_id::uuid AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: ListDonationPayments :many
SELECT * FROM donation_payments WHERE donation_id = ANY (@donation_ids::uuid[]) ORDER BY period_start DESC;

-- name: GetLatestMonthlyDonation :one
SELECT * FROM donations
WHERE user_id = @user_id::uuid AND kind = 'monthly' AND status <> 'failed'
ORDER BY status = 'cancelled', created_at DESC
LIMIT 1;

-- name: GetUserDonationTotals :one
SELECT count(DISTINCT donations.id) AS donation_count,
    coalesce(sum(donations.amount_cents) FILTER (WHERE payments.status = 'succeeded'), 0)::bigint AS total_cents
FROM donations
JOIN donation_payments payments ON payments.donation_id = donations.id
WHERE donations.user_id = @user_id::uuid;

-- name: GetActiveMonthlyTotals :one
SELECT * FROM active_monthly_totals;

-- name: ListMonthTotals :many
SELECT * FROM donation_month_totals WHERE month_start >= @first_month_start AND payment_count > 0 ORDER BY month_start DESC;

-- name: ListLedgerPayments :many
-- The subquery's LIMIT forces a lookup by key. For a plain join, PostgreSQL scans all donations for each page.
SELECT payments.id, payments.attempted_at, payments.status, payments.period_start,
    coalesce(payments.processor_ref, '') AS processor_ref, donations.kind, donations.amount_cents, donations.currency
FROM donation_payments payments
CROSS JOIN LATERAL (SELECT kind, amount_cents, currency FROM donations WHERE donations.id = payments.donation_id LIMIT 1) donations
WHERE (payments.attempted_at, payments.id) > (@after_time::timestamptz, @after_id::uuid)
    AND payments.attempted_at < @end_time
ORDER BY payments.attempted_at, payments.id
LIMIT @row_limit;
