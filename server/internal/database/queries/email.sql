-- name: GetEmailRecipient :one
SELECT id, email::text, (email_confirmed_at IS NOT NULL)::boolean AS is_confirmed, language
FROM users WHERE id = @id AND email IS NOT NULL;

-- name: LockUserEmail :one
SELECT email, email_confirmed_at FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: SetUserEmail :exec
UPDATE users SET email = sqlc.narg(email), email_confirmed_at = NULL WHERE id = @id;

-- name: ConfirmUserEmail :execrows
UPDATE users SET email_confirmed_at = coalesce(email_confirmed_at, @now::timestamptz)
WHERE id = @id AND email = @email::text;

-- name: RemoveUserEmail :exec
UPDATE users SET email = NULL, email_confirmed_at = NULL WHERE id = @id AND email = @email::text;

-- name: CountEmailConfirmationRequests :one
SELECT count(*) FROM email_confirmation_requests WHERE user_id = @user_id AND created_at > @created_after;

-- name: CreateEmailConfirmationRequest :one
INSERT INTO email_confirmation_requests (user_id, created_at) VALUES (@user_id, @now) RETURNING id;

-- name: HasLaterEmailConfirmationRequest :one
SELECT EXISTS (SELECT FROM email_confirmation_requests WHERE user_id = @user_id AND id > @id);

-- name: DeleteOldEmailConfirmationRequests :exec
DELETE FROM email_confirmation_requests WHERE created_at <= @created_before;
