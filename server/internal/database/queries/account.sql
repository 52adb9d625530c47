-- name: UpdateProfile :one
UPDATE users
SET display_name = coalesce(sqlc.narg(display_name), display_name),
    language = coalesce(sqlc.narg(language), language)
WHERE id = @id
RETURNING *;
