-- +goose Up
-- Text with one byte per character has no accents, and unaccent is most of the cost of ranking names.
-- +goose StatementBegin
CREATE OR REPLACE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT AS $$
BEGIN
    RETURN lower(CASE WHEN octet_length(input) = length(input) THEN input ELSE public.unaccent('public.unaccent', input) END);
END
$$;
-- +goose StatementEnd

-- A search calls this once per period that it reads. A loop, unlike a query, starts no executor.
-- +goose StatementBegin
CREATE OR REPLACE FUNCTION build_search_query(tokens text[], key_prefix text DEFAULT '') RETURNS tsquery
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT COST 10000 AS $$
DECLARE
    token text;
    terms text[];
BEGIN
    FOREACH token IN ARRAY tokens LOOP
        terms := terms || (array_to_tsvector(ARRAY[key_prefix || token])::text || ':*');
    END LOOP;
    RETURN array_to_string(terms, ' & ')::tsquery;
END
$$;
-- +goose StatementEnd

-- The key_prefix of a second set of keys that only opportunities have. They are few, so a search for them
-- would otherwise read many weeks and discard most matches.
CREATE FUNCTION build_month_prefix(created_at timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE STRICT
RETURN to_char(created_at AT TIME ZONE 'UTC', '"m"YYYYMM');

-- Of the columns that contribution_tags copies, only state changes after publication.
DROP TRIGGER contributions_index_trigger ON contributions;
CREATE CONSTRAINT TRIGGER contributions_index_trigger
    AFTER INSERT OR UPDATE OF title, body, steps, url, tags, access, preview, state, edited_at, created_at ON contributions
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION index_contribution();

-- The copied columns let For you apply the visibility rule to a tag without reading contributions.
ALTER TABLE contribution_tags ADD author_id uuid, ADD state text, ADD audience text, ADD community_id uuid;

-- +goose StatementBegin
CREATE OR REPLACE FUNCTION index_contribution() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    all_tags text[] := NEW.tags || (SELECT skills FROM opportunities WHERE contribution_id = NEW.id);
    fields text[] := ARRAY[NEW.title, NEW.preview] || all_tags;
    search_keys tsvector;
BEGIN
    IF NOT EXISTS (SELECT FROM contributions WHERE id = NEW.id) THEN
        RETURN NULL;
    END IF;
    -- Paid content is never indexed, so no query can match it.
    IF NEW.access = 'free' THEN
        fields := fields || ARRAY[NEW.body, NEW.url]
            || ARRAY(SELECT jsonb_path_query(NEW.steps, '$[*].body') #>> '{}')
            || ARRAY(SELECT label FROM poll_options WHERE contribution_id = NEW.id);
    END IF;

    search_keys := build_search_document(fields, build_week_prefix(NEW.created_at));
    IF NEW.type = 'opportunity' THEN
        search_keys := search_keys || build_search_document(fields, build_month_prefix(NEW.created_at));
    END IF;

    INSERT INTO contribution_documents VALUES (NEW.id, NEW.created_at, search_keys)
    ON CONFLICT (contribution_id) DO UPDATE SET created_at = excluded.created_at, document = excluded.document;
    DELETE FROM contribution_tags WHERE contribution_id = NEW.id;
    INSERT INTO contribution_tags
    SELECT DISTINCT NEW.id, NEW.created_at, unnest(all_tags), NEW.author_id, NEW.state, NEW.audience, NEW.community_id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
