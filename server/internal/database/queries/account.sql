-- name: UpdateProfile :one
UPDATE users
SET display_name = coalesce(sqlc.narg(display_name), display_name),
    language = coalesce(sqlc.narg(language), language)
WHERE id = @id
RETURNING *;

-- name: CreateDeletionRequest :one
UPDATE users SET deletion_requested_at = coalesce(deletion_requested_at, @now::timestamptz) WHERE id = @id RETURNING *;

-- name: DeleteDeletionRequest :one
UPDATE users SET deletion_requested_at = NULL WHERE id = @id RETURNING *;

-- name: LockUserDueForAnonymization :one
SELECT id FROM users
WHERE deletion_requested_at <= @requested_before::timestamptz
LIMIT 1
FOR UPDATE SKIP LOCKED;

-- name: DeleteUnpublishedInitiativesOfAuthor :exec
DELETE FROM initiatives WHERE author_id = @author_id::uuid AND published_at IS NULL;

-- name: AnonymizeInitiativesOfAuthor :exec
-- The remarks and replies of a review are private, and may name the author.
WITH erased_review_notes AS (
    UPDATE initiative_events SET note = NULL
    WHERE kind IN ('review_requested', 'rejected')
      AND initiative_id IN (SELECT id FROM initiatives WHERE author_id = @author_id::uuid)
)
UPDATE initiatives SET author_id = NULL, author_display_name = NULL WHERE author_id = @author_id::uuid;

-- name: AnonymizeSignaturesOfUser :exec
-- Signatures made minutes apart would otherwise be recognizable as one person's.
UPDATE signatures
SET user_id = NULL, sealed_personal_code = NULL, signed_at = date_trunc('day', signed_at, 'Europe/Riga')
WHERE user_id = @user_id::uuid;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = @id;
