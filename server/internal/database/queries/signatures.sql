-- name: GetParticipation :one
SELECT
    sqlc.embed(initiative_summaries),
    signatures.signed_at,
    signatures.receipt_code,
    EXISTS (
        SELECT FROM follows WHERE follows.initiative_id = initiative_summaries.id AND follows.user_id = @user_id
    ) AS is_following,
    EXISTS (
        SELECT FROM initiatives WHERE initiatives.id = initiative_summaries.id AND initiatives.author_id = @user_id
    ) AS is_author
FROM initiative_summaries
LEFT JOIN signatures
    ON signatures.initiative_id = initiative_summaries.id AND signatures.personal_code_hash = @personal_code_hash
WHERE initiative_summaries.id = @initiative_id;

-- name: GetSigningTerms :one
SELECT status, municipality_id, deadline::timestamptz FROM initiatives WHERE id = @id AND published_at IS NOT NULL;

-- name: LockInitiativeForSigning :one
SELECT status, threshold::integer, deadline::timestamptz
FROM initiatives
WHERE id = @id AND published_at IS NOT NULL
FOR NO KEY UPDATE;

-- name: CreateSignatures :batchone
-- Inserts the signature and the follow, and increments both counts. It changes nothing and returns no row if
-- the person has already signed, the status is not expected_status, or it would reach the threshold without
-- may_reach_threshold. Locking before inserting is several times faster under contention than the reverse.
WITH locked_initiative AS (
    SELECT initiatives.id FROM initiatives
    WHERE initiatives.id = @initiative_id AND initiatives.status = @expected_status
      AND (@may_reach_threshold::boolean OR initiatives.status <> 'collecting' OR initiatives.signature_count + 1 < initiatives.threshold)
    FOR NO KEY UPDATE
), inserted_signature AS (
    INSERT INTO signatures (
        initiative_id, user_id, personal_code_hash, sealed_personal_code, method, affirmations, receipt_code, signed_at
    )
    SELECT locked_initiative.id, @user_id::uuid, @personal_code_hash, @sealed_personal_code, @method, @affirmations, @receipt_code, @now
    FROM locked_initiative
    ON CONFLICT ON CONSTRAINT signatures_one_per_person DO NOTHING
    RETURNING initiative_id, user_id, signed_at
), inserted_follow AS (
    INSERT INTO follows (user_id, initiative_id, created_at)
    SELECT user_id, initiative_id, signed_at FROM inserted_signature
    ON CONFLICT DO NOTHING
), incremented_day AS (
    INSERT INTO initiative_daily_counts (initiative_id, day, signature_count)
    SELECT initiative_id, @day::date, 1 FROM inserted_signature
    ON CONFLICT (initiative_id, day) DO UPDATE SET signature_count = initiative_daily_counts.signature_count + 1
)
UPDATE initiatives SET signature_count = initiatives.signature_count + 1
FROM inserted_signature
WHERE initiatives.id = inserted_signature.initiative_id
RETURNING initiatives.signature_count;

-- name: GetSignatureTime :one
SELECT signed_at FROM signatures WHERE initiative_id = @initiative_id AND personal_code_hash = @personal_code_hash;

-- name: ListSignedInitiatives :many
SELECT sqlc.embed(initiative_summaries), signatures.signed_at, signatures.receipt_code
FROM signatures JOIN initiative_summaries ON initiative_summaries.id = signatures.initiative_id
WHERE signatures.user_id = @user_id::uuid
  AND (signatures.signed_at, signatures.initiative_id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY signatures.signed_at DESC, signatures.initiative_id DESC
LIMIT @row_limit;
