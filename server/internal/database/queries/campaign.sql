-- name: ListReceiptCodes :many
SELECT receipt_code FROM signatures
WHERE initiative_id = @initiative_id AND receipt_code > @after_code
ORDER BY receipt_code
LIMIT @row_limit;
