-- name: GetPublishedInitiative :one
SELECT
    sqlc.embed(initiative_summaries),
    initiatives.problem,
    initiatives.solution,
    initiatives.author_display_name,
    initiatives.threshold_reached_at,
    initiatives.outcome_at,
    (
        SELECT coalesce(json_agg(json_build_object(
            'kind', kind, 'occurred_at', occurred_at, 'note', note, 'receipt_list_sha256', receipt_list_sha256
        ) ORDER BY initiative_events.id), '[]')
        FROM initiative_events
        WHERE initiative_events.initiative_id = initiatives.id
          AND kind IN (
              'published', 'deadline_extended', 'threshold_reached',
              'submitted', 'accepted', 'declined', 'expired', 'removed'
          )
    )::json AS timeline
FROM initiative_summaries JOIN initiatives ON initiatives.id = initiative_summaries.id
WHERE initiative_summaries.id = @id;

-- name: GetInitiativeSummary :one
SELECT * FROM initiative_summaries WHERE id = @id;

-- name: LockInitiative :one
SELECT * FROM initiatives WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateInitiativeStatus :exec
UPDATE initiatives
SET status = @status,
    threshold_reached_at = CASE WHEN @status::initiative_status = 'threshold_reached' THEN @occurred_at::timestamptz ELSE threshold_reached_at END,
    submitted_at = CASE WHEN @status::initiative_status = 'submitted' THEN @occurred_at::timestamptz ELSE submitted_at END,
    outcome_at = CASE WHEN @status::initiative_status IN ('accepted', 'declined') THEN @occurred_at::timestamptz ELSE outcome_at END,
    -- Publication sets its terms in this statement, because a constraint ties them to the status.
    published_at = CASE WHEN @status::initiative_status = 'collecting' THEN @occurred_at::timestamptz ELSE published_at END,
    deadline = coalesce(sqlc.narg(deadline), deadline),
    threshold = coalesce(sqlc.narg(threshold), threshold),
    updated_at = @now
WHERE id = @id;

-- name: CreateInitiativeEvent :one
INSERT INTO initiative_events (initiative_id, kind, actor_id, note, receipt_list_sha256, occurred_at, created_at)
VALUES (@initiative_id, @kind, @actor_id, @note, @receipt_list_sha256, @occurred_at, @now)
RETURNING id;

-- name: ListChangedTrendingScores :many
WITH recent_counts AS (
    SELECT initiative_id, sum(signature_count) AS signature_count
    FROM initiative_daily_counts
    WHERE day >= @first_day
    GROUP BY initiative_id
)
SELECT initiatives.id, coalesce(recent_counts.signature_count, 0)::integer AS trending_score
FROM initiatives LEFT JOIN recent_counts ON recent_counts.initiative_id = initiatives.id
WHERE initiatives.trending_score <> coalesce(recent_counts.signature_count, 0);

-- name: UpdateTrendingScore :exec
UPDATE initiatives SET trending_score = @trending_score WHERE id = @id;
