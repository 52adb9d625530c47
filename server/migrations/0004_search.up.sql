CREATE EXTENSION IF NOT EXISTS unaccent;

-- PostgreSQL has no Latvian stemmer. This folds case and diacritics, removes the endings of nouns and
-- adjectives after a stem of three letters or more, and undoes two consonant changes of the plural:
-- zeme/zemju and jaunietis/jauniešu.
CREATE FUNCTION extract_stems(content text) RETURNS tsvector
    LANGUAGE sql STABLE PARALLEL SAFE
    RETURN strip(to_tsvector('simple',
        regexp_replace(
            regexp_replace(
                regexp_replace(
                    regexp_replace(lower(unaccent(normalize(content, NFC))), '[^[:alnum:]]+', ' ', 'g'),
                    '(?<=\w\w\w)(aj)?(iem|ais|am|em|im|um|ai|ei|as|es|is|os|us|[aeious])\M', '', 'g'
                ),
                '(?<=\w\w[bmpv])j\M', '', 'g'
            ),
            '(?<=\w\w\w)iet\M', 'ies', 'g'
        )
    ));

-- Requires every stem of search_text. A stem of at least minimum_prefix_length letters also matches
-- longer stems. The result is NULL when search_text holds no word.
-- It is declared IMMUTABLE, although unaccent is not, so that the planner evaluates it once and not for
-- each row. No index or stored value depends on it. Unlike SQL, PL/pgSQL is not planned on each call.
CREATE FUNCTION build_search_query(search_text text, minimum_prefix_length integer) RETURNS tsquery
    LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
    stems text[] := tsvector_to_array(extract_stems(search_text));
    terms text[];
    stem text;
BEGIN
    FOREACH stem IN ARRAY stems LOOP
        terms := terms || (quote_literal(stem) || CASE WHEN length(stem) >= minimum_prefix_length THEN ':*' ELSE '' END);
    END LOOP;
    RETURN array_to_string(terms, ' & ')::tsquery;
END
$$;

-- Apart from initiatives, so that a signature never updates a GIN index.
-- toast_tuple_target keeps the stems in the row, where testing them takes no further lookup.
CREATE TABLE initiative_search_documents (
    initiative_id uuid PRIMARY KEY REFERENCES initiatives ON DELETE CASCADE,
    title_stems tsvector NOT NULL,
    text_stems tsvector NOT NULL
) WITH (toast_tuple_target = 8160);

-- With fastupdate, every search would also scan the entries added since the last vacuum.
CREATE INDEX initiative_search_documents_by_title ON initiative_search_documents USING gin (title_stems) WITH (fastupdate = off);
CREATE INDEX initiative_search_documents_by_text ON initiative_search_documents USING gin (text_stems) WITH (fastupdate = off);

-- Published text is immutable, so a document is written once.
CREATE FUNCTION insert_search_document() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO initiative_search_documents (initiative_id, title_stems, text_stems)
    VALUES (NEW.id, extract_stems(NEW.title), extract_stems(concat_ws(' ', NEW.title, NEW.problem, NEW.solution)))
    ON CONFLICT (initiative_id) DO NOTHING;
    RETURN NULL;
END
$$;

CREATE TRIGGER initiatives_insert_search_document
    AFTER INSERT OR UPDATE OF published_at ON initiatives
    FOR EACH ROW WHEN (NEW.published_at IS NOT NULL)
    EXECUTE FUNCTION insert_search_document();
