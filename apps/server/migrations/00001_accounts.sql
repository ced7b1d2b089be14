-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- unaccent is only STABLE; naming its dictionary makes the result safe to index.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN lower(public.unaccent('public.unaccent', input));

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    -- Empty until onboarding is complete.
    handle text NOT NULL DEFAULT '' CHECK (handle ~ '^([a-z0-9_]{3,20})?$'),
    display_name text NOT NULL DEFAULT '',
    bio text NOT NULL DEFAULT '',
    avatar_media_id uuid,
    tags text[] NOT NULL DEFAULT '{}',
    reputation integer NOT NULL DEFAULT 0,
    follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
    following_count integer NOT NULL DEFAULT 0 CHECK (following_count >= 0),
    creator_status text NOT NULL DEFAULT 'none'
        CHECK (creator_status IN ('none', 'pending', 'eligible', 'suspended')),
    creator_status_changed_at timestamptz,
    creator_decline_reason text,
    is_staff boolean NOT NULL DEFAULT false,
    muted_activity_kinds text[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_handle_key ON users (handle) WHERE handle <> '';
CREATE INDEX users_tags_idx ON users USING gin (tags);
CREATE INDEX users_avatar_media_idx ON users (avatar_media_id) WHERE avatar_media_id IS NOT NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name text NOT NULL,
    last_used_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

CREATE TABLE email_codes (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    -- Set for an e-mail change; null for a sign-in.
    user_id uuid REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    ip_address text NOT NULL,
    consumed_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX email_codes_email_idx ON email_codes (email, created_at);

CREATE TABLE failed_code_attempts (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX failed_code_attempts_email_idx ON failed_code_attempts (email, created_at);

CREATE TABLE passkeys (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    credential_id bytea NOT NULL UNIQUE,
    credential jsonb NOT NULL,
    name text NOT NULL,
    last_used_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX passkeys_user_idx ON passkeys (user_id);

CREATE TABLE passkey_challenges (
    id uuid PRIMARY KEY,
    -- Set for a registration; null for a sign-in.
    user_id uuid REFERENCES users ON DELETE CASCADE,
    session_data jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);
