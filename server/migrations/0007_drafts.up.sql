-- An initiative in any status, as its author and the moderators read it.
CREATE VIEW authored_initiatives AS
SELECT
    initiatives.id,
    initiatives.author_id,
    initiatives.revision,
    initiatives.status,
    initiatives.target_type,
    initiatives.municipality_id,
    municipalities.name AS municipality_name,
    initiatives.title,
    initiatives.problem,
    initiatives.solution,
    initiatives.topic,
    initiatives.author_display_name,
    users.display_name AS current_display_name,
    initiatives.threshold,
    initiatives.signature_count,
    initiatives.published_at,
    initiatives.deadline,
    initiatives.threshold_reached_at,
    initiatives.submitted_at,
    initiatives.outcome_at,
    initiatives.created_at,
    initiatives.updated_at,
    (
        SELECT coalesce(json_agg(json_build_object(
            'kind', kind, 'occurred_at', occurred_at, 'note', note, 'receipt_list_sha256', receipt_list_sha256
        ) ORDER BY initiative_events.id), '[]')
        FROM initiative_events
        WHERE initiative_events.initiative_id = initiatives.id
    )::json AS events
FROM initiatives
LEFT JOIN municipalities ON municipalities.id = initiatives.municipality_id
LEFT JOIN users ON users.id = initiatives.author_id;

-- Returns a query for each significant stem of title: not a short word, a function word, or a word
-- that any petition uses. A stem of five letters or more also matches longer stems.
CREATE FUNCTION extract_title_terms(title text) RETURNS tsquery[]
    LANGUAGE sql STABLE PARALLEL SAFE
    RETURN ARRAY(
        SELECT (quote_literal(stem) || CASE WHEN length(stem) >= 5 THEN ':*' ELSE '' END)::tsquery
        FROM unnest(tsvector_to_array(extract_stems(title))) AS stem
        WHERE length(stem) >= 3 AND stem <> ALL (tsvector_to_array(extract_stems(
            'par pie pēc bez bet vai lai arī kas kad līdz starp caur pret pirms nav būt visi katrs vairāk '
            'Latvija valsts novads likums grozījumi iniciatīva ieviest nodrošināt '
            'the and for from with that all more every between Latvia law'
        )))
    );

-- Matches a document with any two of terms, or with the only one. Requiring pairs lets the index
-- discard the many titles that share one common word. The result is NULL when terms is empty.
CREATE FUNCTION build_pair_query(terms tsquery[]) RETURNS tsquery
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN (
        SELECT string_agg((terms[first_index] && terms[second_index])::text, ' | ')::tsquery
        FROM generate_subscripts(terms, 1) AS first_index, generate_subscripts(terms, 1) AS second_index
        WHERE first_index < second_index OR cardinality(terms) = 1
    );
