-- name: ListNews :many
-- The inner limit is the largest row_limit, which a test ties to openapi.yaml.
-- Without it, PostgreSQL would plan every call anew.
SELECT * FROM (
    SELECT * FROM news_summaries
    WHERE (published_at, id) < (@before_time::timestamptz, @before_id::uuid)
    ORDER BY published_at DESC, id DESC
    LIMIT 101
) AS news_summaries
ORDER BY published_at DESC, id DESC
LIMIT @row_limit;

-- name: ListNewsOfInitiative :many
SELECT * FROM news_summaries
WHERE initiative_id = @initiative_id::uuid AND (published_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY published_at DESC, id DESC
LIMIT @row_limit;

-- name: GetNewsItem :one
SELECT sqlc.embed(news_summaries), news_items.body
FROM news_summaries JOIN news_items ON news_items.id = news_summaries.id
WHERE news_summaries.id = @id;

-- name: CreateNewsItem :execrows
INSERT INTO news_items (id, title, body, image_id, initiative_id, author_id, published_at)
VALUES (@id, @title, @body, @image_id, @initiative_id, @author_id::uuid, @now)
ON CONFLICT (id) DO NOTHING;

-- name: UpdateNewsItem :exec
UPDATE news_items SET title = @title, body = @body, image_id = @image_id, initiative_id = @initiative_id WHERE id = @id;

-- name: DeleteNewsItem :exec
DELETE FROM news_items WHERE id = @id;

-- name: CreateNewsImage :exec
INSERT INTO news_images (id, created_at) VALUES (@id, @now);

-- name: DeleteUnusedNewsImages :many
DELETE FROM news_images
WHERE created_at < @created_before AND NOT EXISTS (SELECT FROM news_items WHERE image_id = news_images.id)
RETURNING id;
