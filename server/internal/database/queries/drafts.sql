-- name: GetAuthoredInitiative :one
SELECT * FROM authored_initiatives WHERE id = @id;

-- name: ListAuthoredInitiatives :many
SELECT * FROM authored_initiatives
WHERE author_id = @author_id::uuid AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: LockAuthor :exec
SELECT id FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: CountUnpublishedInitiatives :one
SELECT count(*) FROM initiatives WHERE author_id = @author_id::uuid AND published_at IS NULL;

-- name: CreateDraft :execrows
INSERT INTO initiatives (id, author_id, target_type, municipality_id, title, problem, solution, status, created_at, updated_at)
VALUES (@id, @author_id::uuid, @target_type, @municipality_id, @title, @problem, @solution, 'draft', @now, @now)
ON CONFLICT (id) DO NOTHING;

-- name: UpdateDraft :exec
UPDATE initiatives
SET target_type = @target_type,
    municipality_id = @municipality_id,
    title = @title,
    problem = @problem,
    solution = @solution,
    revision = revision + 1,
    updated_at = @now
WHERE id = @id;

-- name: DeleteDraft :exec
DELETE FROM initiatives WHERE id = @id;

-- name: ListSimilarInitiatives :many
WITH search AS MATERIALIZED (
    SELECT extract_title_terms(@title::text) AS terms
)
SELECT initiative_summaries.*
FROM initiative_search_documents AS documents
JOIN initiative_summaries ON initiative_summaries.id = documents.initiative_id
WHERE documents.title_stems @@ (SELECT build_pair_query(terms) FROM search)
  AND initiative_summaries.status <> 'removed'
  AND initiative_summaries.id <> @excluded_id
ORDER BY
    (SELECT count(*) FROM search, unnest(search.terms) AS term WHERE documents.title_stems @@ term) DESC,
    initiative_summaries.status IN ('collecting', 'threshold_reached') DESC,
    initiative_summaries.signature_count DESC,
    initiative_summaries.id
LIMIT @row_limit;
