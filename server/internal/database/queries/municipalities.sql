-- name: ListMunicipalities :many
SELECT * FROM municipalities ORDER BY atvk_code;
