-- name: CreateDeliveryPages :many
-- Selects all recipients of a notification in one snapshot, and stores them in pages. The recipients never
-- leave PostgreSQL. It inserts nothing for a notification that already has pages.
WITH participants AS (
    SELECT follows.user_id FROM follows
    WHERE @reaches_followers::boolean AND follows.initiative_id = @subject_id AND follows.created_at <= @notification_created_at
    UNION
    SELECT signatures.user_id FROM signatures
    WHERE @reaches_signers::boolean AND signatures.initiative_id = @subject_id AND signatures.signed_at <= @notification_created_at
), personal_recipients AS (
    SELECT users.id, users.email_confirmed_at FROM users
    WHERE users.id = sqlc.narg(author_id)::uuid AND users.notify_my_initiatives
    UNION
    SELECT users.id, users.email_confirmed_at FROM users JOIN participants ON participants.user_id = users.id
    WHERE users.notify_my_signatures
), recipients AS (
    SELECT 'email'::delivery_channel AS channel, personal_recipients.id, @email_page_size::integer AS page_size
    FROM personal_recipients
    WHERE @has_email::boolean AND personal_recipients.email_confirmed_at IS NOT NULL
    UNION ALL
    SELECT 'push', push_tokens.id, @push_page_size::integer
    FROM push_tokens JOIN personal_recipients ON personal_recipients.id = push_tokens.user_id
    WHERE @has_push::boolean
    UNION ALL
    SELECT 'push', push_tokens.id, @push_page_size::integer
    FROM push_tokens JOIN users ON users.id = push_tokens.user_id
    WHERE @has_push::boolean AND @reaches_everyone::boolean
      AND CASE WHEN @is_news::boolean THEN users.notify_news ELSE users.notify_new_initiatives END
      AND users.id IS DISTINCT FROM sqlc.narg(author_id)::uuid
), numbered AS (
    SELECT channel, id, (row_number() OVER (PARTITION BY channel) - 1) / page_size AS page_number FROM recipients
)
INSERT INTO delivery_pages (notification_id, channel, page_number, pending_recipient_ids, created_at)
SELECT @notification_id::uuid, numbered.channel, numbered.page_number, array_agg(numbered.id), @now::timestamptz
FROM numbered
WHERE NOT EXISTS (SELECT FROM delivery_pages AS existing WHERE existing.notification_id = @notification_id::uuid)
GROUP BY numbered.channel, numbered.page_number
RETURNING id, channel;

-- name: GetDeliveryPage :one
SELECT * FROM delivery_pages WHERE id = @id;

-- name: SetPendingRecipients :exec
UPDATE delivery_pages SET pending_recipient_ids = @pending_recipient_ids WHERE id = @id;

-- name: RemovePendingRecipient :exec
UPDATE delivery_pages SET pending_recipient_ids = array_remove(pending_recipient_ids, @recipient_id::uuid) WHERE id = @id;

-- name: DeleteOldDeliveryPages :exec
DELETE FROM delivery_pages WHERE created_at <= @created_before;

-- name: UpsertPushToken :exec
-- A token that changes its user gets a new id, so that no pending push of the previous user reaches it.
INSERT INTO push_tokens (token, platform, user_id, session_token_digest, updated_at)
VALUES (@token, @platform, @user_id, @session_token_digest, @now)
ON CONFLICT (token) DO UPDATE
SET id = CASE WHEN push_tokens.user_id = excluded.user_id THEN push_tokens.id ELSE excluded.id END,
    platform = excluded.platform,
    user_id = excluded.user_id,
    session_token_digest = excluded.session_token_digest,
    updated_at = excluded.updated_at;

-- name: DeleteExcessPushTokens :exec
DELETE FROM push_tokens WHERE id IN (
    SELECT owned.id FROM push_tokens AS owned WHERE owned.user_id = @user_id ORDER BY owned.updated_at DESC OFFSET @kept_count
);

-- name: DeletePushTokens :exec
DELETE FROM push_tokens WHERE id = ANY (@ids::uuid[]);

-- name: DeleteOldPushTokens :exec
DELETE FROM push_tokens WHERE updated_at <= @updated_before;

-- name: ListPushRecipients :many
SELECT push_tokens.id, push_tokens.token, push_tokens.platform, push_tokens.user_id, users.language
FROM push_tokens JOIN users ON users.id = push_tokens.user_id
WHERE push_tokens.id = ANY (@ids::uuid[]);
