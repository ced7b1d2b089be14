-- +goose Up
-- PostgreSQL's text search parser drops punctuation, so documents and queries use this tokenizer. A
-- token ends at white space, after a run of punctuation, and after a Chinese or Japanese character:
-- "C/C++ (50%)" gives "c/", "c++", "(" and "50%)". The two lengths keep a tsvector within its limits.
-- Unlike a SQL function, a PL/pgSQL function keeps its plan between statements.
-- +goose StatementBegin
CREATE FUNCTION split_search_tokens(input text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT AS $$
BEGIN
    RETURN ARRAY(
        SELECT left(token, 40)
        FROM regexp_split_to_table(
            regexp_replace(
                left(public.normalize_search_text(input), 200000), '[[:punct:]]+|[\u3040-\u30ff\u4e00-\u9fff]', '\& ', 'g'),
            '\s+') AS token
        WHERE token <> '');
END
$$;
-- +goose StatementEnd

-- The high costs stop the planner from choosing a plan that calls these functions for every row.
CREATE FUNCTION build_search_document(fields text[], key_prefix text DEFAULT '') RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT COST 10000
RETURN array_to_tsvector(ARRAY(SELECT key_prefix || unnest(split_search_tokens(array_to_string(fields, ' ')))));

-- Matches a document with the same key_prefix in which each of tokens starts a token. The cast to text
-- quotes a token.
-- +goose StatementBegin
CREATE FUNCTION build_search_query(tokens text[], key_prefix text DEFAULT '') RETURNS tsquery
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT COST 10000 AS $$
BEGIN
    RETURN (
        SELECT string_agg(array_to_tsvector(ARRAY[key_prefix || token])::text || ':*', ' & ')::tsquery
        FROM unnest(tokens) AS token);
END
$$;
-- +goose StatementEnd

-- The key_prefix of a contribution's document: its ISO year and week. A GIN index returns matches
-- in no order, so a search reads it one week at a time and stops when its page is full.
CREATE FUNCTION build_week_prefix(created_at timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE STRICT
RETURN to_char(created_at AT TIME ZONE 'UTC', 'IYIW');

CREATE INDEX users_search_idx ON users
    USING gin (build_search_document(ARRAY[handle, display_name, bio] || tags)) WITH (fastupdate = off);
CREATE INDEX users_handle_trigram_idx ON users USING gin (handle gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX users_reputation_idx ON users (reputation DESC, id DESC);
CREATE INDEX communities_search_idx ON communities
    USING gin (build_search_document(ARRAY[name, description] || tags)) WITH (fastupdate = off);
CREATE INDEX live_sessions_search_idx ON live_sessions
    USING gin (build_search_document(ARRAY[title])) WITH (fastupdate = off);

-- Only index_contribution writes the next two tables. Each copies the contribution's created_at, so
-- that matches are sorted without reading contributions.
CREATE TABLE contribution_documents (
    contribution_id uuid PRIMARY KEY REFERENCES contributions ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    document tsvector NOT NULL
);
CREATE INDEX contribution_documents_search_idx ON contribution_documents
    USING gin (document) WITH (fastupdate = off);

-- A contribution's tags and, for an opportunity, its skills.
CREATE TABLE contribution_tags (
    contribution_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    tag text NOT NULL,
    PRIMARY KEY (contribution_id, tag)
);
CREATE INDEX contribution_tags_feed_idx ON contribution_tags (tag, created_at DESC, contribution_id DESC);

-- +goose StatementBegin
CREATE FUNCTION index_contribution() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    all_tags text[] := NEW.tags || (SELECT skills FROM opportunities WHERE contribution_id = NEW.id);
    fields text[] := ARRAY[NEW.title, NEW.preview] || all_tags;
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

    INSERT INTO contribution_documents
    VALUES (NEW.id, NEW.created_at, build_search_document(fields, build_week_prefix(NEW.created_at)))
    ON CONFLICT (contribution_id) DO UPDATE SET created_at = excluded.created_at, document = excluded.document;
    DELETE FROM contribution_tags WHERE contribution_id = NEW.id;
    INSERT INTO contribution_tags SELECT DISTINCT NEW.id, NEW.created_at, unnest(all_tags);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- Deferred to the commit, when the poll options and the opportunity exist. An edit of either sets edited_at.
CREATE CONSTRAINT TRIGGER contributions_index_trigger
    AFTER INSERT OR UPDATE OF title, body, steps, url, tags, access, preview, edited_at, created_at ON contributions
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION index_contribution();
