-- name: CountHandoverRows :one
SELECT
    (SELECT count(*) FROM signatures WHERE signatures.initiative_id = @initiative_id AND user_id IS NULL)::integer AS anonymized_count,
    (SELECT count(*) FROM signatures WHERE signatures.initiative_id = @initiative_id AND sealed_personal_code IS NOT NULL) AS sealed_code_count;

-- name: ListHandoverRows :many
SELECT page.personal_code_hash, page.sealed_personal_code, page.method, page.affirmations, page.signed_at,
    users.full_name, users.birth_date
FROM (
    SELECT * FROM signatures
    WHERE initiative_id = @initiative_id AND signatures.personal_code_hash > @after_hash
    ORDER BY signatures.personal_code_hash
    LIMIT @row_limit
) AS page
LEFT JOIN users ON users.id = page.user_id
ORDER BY page.personal_code_hash;
