-- name: CreateFollow :exec
INSERT INTO follows (user_id, initiative_id, created_at) VALUES (@user_id, @initiative_id, @now)
ON CONFLICT DO NOTHING;

-- name: DeleteFollow :exec
DELETE FROM follows WHERE user_id = @user_id AND initiative_id = @initiative_id;

-- name: ListFollowedInitiatives :many
SELECT sqlc.embed(initiative_summaries), follows.created_at AS followed_at
FROM follows JOIN initiative_summaries ON initiative_summaries.id = follows.initiative_id
WHERE follows.user_id = @user_id
  AND (follows.created_at, follows.initiative_id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY follows.created_at DESC, follows.initiative_id DESC
LIMIT @row_limit;
