-- name: CountQueues :one
SELECT
    count(*) FILTER (WHERE status = 'in_review') AS in_review,
    count(*) FILTER (WHERE status = 'threshold_reached') AS threshold_reached,
    count(*) FILTER (WHERE status = 'submitted') AS submitted
FROM initiatives
WHERE status IN ('in_review', 'threshold_reached', 'submitted');

-- name: ListQueue :many
SELECT
    initiatives.id, initiatives.author_id, title, target_type, municipalities.name AS municipality_name,
    status, signature_count,
    coalesce(submitted_at, threshold_reached_at, updated_at)::timestamptz AS waiting_since,
    EXISTS (
        SELECT FROM initiative_events WHERE initiative_id = initiatives.id AND kind = 'rejected'
    ) AS is_resubmission
FROM initiatives LEFT JOIN municipalities ON municipalities.id = initiatives.municipality_id
-- The list of statuses lets a generic plan use the partial index.
WHERE status = @status AND status IN ('in_review', 'threshold_reached', 'submitted')
  AND (coalesce(submitted_at, threshold_reached_at, updated_at), initiatives.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY coalesce(submitted_at, threshold_reached_at, updated_at), initiatives.id
LIMIT @row_limit;

-- name: SetPublicationDetails :exec
UPDATE initiatives
SET topic = @topic, author_display_name = (SELECT display_name FROM users WHERE users.id = initiatives.author_id)
WHERE initiatives.id = @id;

-- name: UpdateDeadline :exec
UPDATE initiatives SET deadline = @deadline::timestamptz, updated_at = @now WHERE id = @id;

-- name: EraseSealedCodesOfInitiative :exec
UPDATE signatures SET sealed_personal_code = NULL
WHERE initiative_id = @initiative_id AND sealed_personal_code IS NOT NULL;

-- name: GetSignatureThreshold :one
SELECT signature_threshold FROM municipalities WHERE id = @id;

-- name: LockMunicipality :one
SELECT * FROM municipalities WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateSignatureThreshold :exec
UPDATE municipalities SET signature_threshold = @signature_threshold WHERE id = @id;

-- name: LockUserByPersonalCodeHash :one
SELECT * FROM users WHERE personal_code_hash = @personal_code_hash FOR NO KEY UPDATE;

-- name: UpdateUserRole :exec
-- Also signs the user out: the lifetime of a token depends on the role, so an expired one could become valid again.
WITH deleted_sessions AS (DELETE FROM sessions WHERE user_id = @id)
UPDATE users SET role = @role WHERE users.id = @id;

-- name: ListModeratorNames :many
SELECT full_name FROM users WHERE role = 'moderator' ORDER BY full_name;

-- name: ListOverdueInitiativeIDs :many
SELECT id FROM initiatives
WHERE published_at IS NOT NULL AND status = 'collecting' AND deadline <= @now::timestamptz
ORDER BY deadline, id;

-- name: ListMiscountedInitiativeIDs :many
SELECT initiatives.id
FROM initiatives
LEFT JOIN (SELECT initiative_id, count(*) AS row_count FROM signatures GROUP BY initiative_id) AS counted
    ON counted.initiative_id = initiatives.id
WHERE initiatives.signature_count <> coalesce(counted.row_count, 0);

-- name: RecountSignatures :one
UPDATE initiatives SET signature_count = (SELECT count(*) FROM signatures WHERE initiative_id = @id)
WHERE initiatives.id = @id
RETURNING signature_count;

-- name: CreateAuditEntry :exec
INSERT INTO audit_entries (
    action, actor_id, initiative_id, municipality_id, subject_user_id, previous_value, new_value, created_at
) VALUES (
    @action, @actor_id, @initiative_id, @municipality_id, @subject_user_id, @previous_value, @new_value, @now
);

-- name: ListAuditLog :many
-- The inner limits are the largest row_limit, which a test ties to openapi.yaml.
-- As parameters, they would have PostgreSQL plan every call anew.
WITH entries AS (
    (
        SELECT audit_entries.id, action::text AS action, actor_id, initiative_id, municipality_id, subject_user_id,
            previous_value, new_value, NULL::text AS note, created_at
        FROM audit_entries
        WHERE audit_entries.id < @before_id
        ORDER BY audit_entries.id DESC LIMIT 101
    ) UNION ALL (
        SELECT initiative_events.id, kind::text, actor_id, initiative_id, NULL, NULL, NULL, NULL, note, created_at
        FROM initiative_events
        -- An extension has a row in audit_entries, which holds both dates.
        WHERE initiative_events.id < @before_id AND kind NOT IN ('review_requested', 'closing_soon', 'deadline_extended')
        ORDER BY initiative_events.id DESC LIMIT 101
    )
)
SELECT
    entries.id, entries.action, entries.initiative_id, entries.previous_value, entries.new_value, entries.created_at,
    coalesce(entries.note, '')::text AS note,
    actors.full_name AS actor_name,
    coalesce(initiatives.title, municipalities.name, subject_users.full_name, '')::text AS subject
FROM entries
LEFT JOIN users AS actors ON actors.id = entries.actor_id
LEFT JOIN initiatives ON initiatives.id = entries.initiative_id
LEFT JOIN municipalities ON municipalities.id = entries.municipality_id
LEFT JOIN users AS subject_users ON subject_users.id = entries.subject_user_id
ORDER BY entries.id DESC
LIMIT @row_limit;
