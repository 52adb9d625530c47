-- name: ListReceiptCodes :many
SELECT receipt_code FROM signatures
WHERE initiative_id = @initiative_id AND receipt_code > @after_code
ORDER BY receipt_code
LIMIT @row_limit;

-- name: DeleteSignature :one
-- Deletes the signature, if there is one, and decrements the count and the total of the day on which it was made.
WITH deleted_signature AS (
    DELETE FROM signatures
    WHERE signatures.initiative_id = @initiative_id AND signatures.personal_code_hash = @personal_code_hash
    RETURNING (signed_at AT TIME ZONE 'Europe/Riga')::date AS day
), decremented_day AS (
    UPDATE initiative_daily_counts SET signature_count = initiative_daily_counts.signature_count - 1
    FROM deleted_signature
    WHERE initiative_daily_counts.initiative_id = @initiative_id AND initiative_daily_counts.day = deleted_signature.day
)
UPDATE initiatives SET signature_count = initiatives.signature_count - (SELECT count(*) FROM deleted_signature)
WHERE initiatives.id = @initiative_id
RETURNING initiatives.signature_count;

-- name: ListDailyCounts :many
SELECT day, signature_count FROM initiative_daily_counts
WHERE initiative_id = @initiative_id AND signature_count > 0
ORDER BY day;

-- name: ListLiveCounts :many
SELECT id, signature_count, status FROM initiatives WHERE id = ANY(@ids::uuid[]);

-- name: ListInitiativesClosingSoon :many
-- Lists the open initiatives that close by latest_deadline and have had no reminder.
SELECT id FROM initiatives
WHERE published_at IS NOT NULL
  AND deadline > @now::timestamptz AND deadline <= @latest_deadline::timestamptz
  AND status IN ('collecting', 'threshold_reached')
  AND NOT EXISTS (
      SELECT FROM initiative_events WHERE initiative_events.initiative_id = initiatives.id AND kind = 'closing_soon'
  );
