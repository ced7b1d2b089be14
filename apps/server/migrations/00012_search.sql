-- +goose Up
-- PostgreSQL's text search parser drops punctuation, so documents and queries use this tokenizer. A
-- token ends at white space, after a run of punctuation, and after a Chinese or Japanese character:
-- "C/C++ (50%)" gives "c/", "c++", "(" and "50%)". The two lengths keep a tsvector within its limits.
CREATE FUNCTION split_search_tokens(input text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN ARRAY(
    SELECT left(token, 40)
    FROM regexp_split_to_table(
        regexp_replace(
            left(normalize_search_text(input), 200000), '[[:punct:]]+|[\u3040-\u30ff\u4e00-\u9fff]', '\& ', 'g'),
        '\s+') AS token
    WHERE token <> '');

-- The high costs stop the planner from choosing a plan that calls these functions for every row.
CREATE FUNCTION build_search_document(fields text[]) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT COST 10000
RETURN array_to_tsvector(split_search_tokens(array_to_string(fields, ' ')));

-- Matches a document in which every token of input starts a token. The cast to text quotes a token.
CREATE FUNCTION build_search_query(input text) RETURNS tsquery
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT COST 10000
RETURN (
    SELECT string_agg(array_to_tsvector(ARRAY[token])::text || ':*', ' & ')::tsquery
    FROM unnest(split_search_tokens(input)) AS token);

CREATE INDEX users_search_idx ON users
    USING gin (build_search_document(ARRAY[handle, display_name, bio] || tags)) WITH (fastupdate = off);
CREATE INDEX users_handle_trigram_idx ON users USING gin (handle gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX users_reputation_idx ON users (reputation DESC, id DESC);
CREATE INDEX communities_search_idx ON communities
    USING gin (build_search_document(ARRAY[name, description] || tags)) WITH (fastupdate = off);
CREATE INDEX live_sessions_search_idx ON live_sessions
    USING gin (build_search_document(ARRAY[title])) WITH (fastupdate = off);

-- Only index_contribution writes the next two tables. Each copies the contribution's created_at, so
-- that one index scan returns matches newest first.
CREATE TABLE contribution_documents (
    contribution_id uuid PRIMARY KEY REFERENCES contributions ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    document tsvector NOT NULL
);
CREATE INDEX contribution_documents_search_idx ON contribution_documents
    USING gin (document) WITH (fastupdate = off);
CREATE INDEX contribution_documents_recent_idx ON contribution_documents (created_at DESC, contribution_id DESC);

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

    INSERT INTO contribution_documents VALUES (NEW.id, NEW.created_at, build_search_document(fields))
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
