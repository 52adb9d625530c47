-- name: GetNotification :one
SELECT * FROM notifications WHERE id = @id;

-- name: GetEventNotificationID :one
SELECT notification_id FROM initiative_events WHERE id = @id;

-- name: ListInbox :many
-- The cost depends on the page size and on the user's own activity, not on the size of any table.
WITH participations AS (
    SELECT initiatives.id AS initiative_id, @author_kinds::text[] AS kinds, initiatives.created_at AS started_at
    FROM initiatives WHERE initiatives.author_id = @user_id::uuid
    UNION ALL
    SELECT follows.initiative_id, @follower_kinds::text[], follows.created_at
    FROM follows WHERE follows.user_id = @user_id::uuid
    UNION ALL
    SELECT signatures.initiative_id, @signer_kinds::text[], signatures.signed_at
    FROM signatures WHERE signatures.user_id = @user_id::uuid
), candidates AS (
    SELECT events.notification_id AS id, events.created_at
    FROM participations JOIN initiative_events AS events ON events.initiative_id = participations.initiative_id
    WHERE events.kind::text = ANY (participations.kinds)
      AND events.created_at >= participations.started_at
      AND (events.created_at, events.notification_id) < (@before_time::timestamptz, @before_id::uuid)
    UNION (
        SELECT events.notification_id, events.created_at
        FROM initiative_events AS events JOIN initiatives ON initiatives.id = events.initiative_id
        WHERE @has_new_initiatives::boolean AND events.kind = 'published' AND initiatives.status <> 'removed'
          AND events.created_at >= @user_created_at::timestamptz
          AND (events.created_at, events.notification_id) < (@before_time::timestamptz, @before_id::uuid)
        ORDER BY events.created_at DESC, events.notification_id DESC
        LIMIT @row_limit
    )
    UNION (
        SELECT news_items.id, news_items.published_at
        FROM news_items
        WHERE @has_news::boolean
          AND news_items.published_at >= @user_created_at::timestamptz
          AND (news_items.published_at, news_items.id) < (@before_time::timestamptz, @before_id::uuid)
        ORDER BY news_items.published_at DESC, news_items.id DESC
        LIMIT @row_limit
    )
    ORDER BY 2 DESC, 1 DESC
    LIMIT @row_limit
)
SELECT * FROM notifications
WHERE notifications.id = ANY (ARRAY(SELECT candidates.id FROM candidates))
ORDER BY notifications.created_at DESC, notifications.id DESC;

-- name: HasSignedOrFollows :one
SELECT (
    EXISTS (SELECT FROM follows WHERE follows.user_id = @user_id AND follows.initiative_id = @initiative_id)
    OR EXISTS (SELECT FROM signatures WHERE signatures.user_id = @user_id AND signatures.initiative_id = @initiative_id)
)::boolean;

-- name: AdvanceNotificationsReadAt :exec
UPDATE users SET notifications_read_at = greatest(notifications_read_at, @read_at::timestamptz) WHERE id = @id;

-- name: UpdateNotificationPreferences :exec
UPDATE users
SET notify_new_initiatives = coalesce(sqlc.narg(new_initiatives), notify_new_initiatives),
    notify_my_signatures = coalesce(sqlc.narg(my_signatures), notify_my_signatures),
    notify_my_initiatives = coalesce(sqlc.narg(my_initiatives), notify_my_initiatives),
    notify_news = coalesce(sqlc.narg(news), notify_news)
WHERE id = @id;
