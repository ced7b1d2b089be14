-- +goose Up
CREATE TABLE live_sessions (
    id uuid PRIMARY KEY,
    host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title text NOT NULL,
    audience text NOT NULL CHECK (audience IN ('public', 'followers', 'community')),
    community_id uuid REFERENCES communities ON DELETE CASCADE,
    gifts_enabled boolean NOT NULL,
    state text NOT NULL CHECK (state IN ('scheduled', 'live', 'ended', 'cancelled')),
    viewer_count integer NOT NULL DEFAULT 0,
    peak_viewer_count integer NOT NULL DEFAULT 0,
    scheduled_at timestamptz NOT NULL,
    reminded_at timestamptz,
    started_at timestamptz,
    host_last_seen_at timestamptz,
    ended_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((audience = 'community') = (community_id IS NOT NULL))
);
CREATE INDEX live_sessions_host_idx ON live_sessions (host_id, scheduled_at DESC, id DESC);
CREATE INDEX live_sessions_community_idx ON live_sessions (community_id) WHERE community_id IS NOT NULL;
CREATE INDEX live_sessions_open_idx ON live_sessions (CAST(state = 'scheduled' AS integer), scheduled_at, id)
    WHERE state IN ('scheduled', 'live');

CREATE TABLE live_participants (
    session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('viewer', 'speaker', 'removed')),
    hand_raised_at timestamptz,
    PRIMARY KEY (session_id, user_id)
);
CREATE INDEX live_participants_user_idx ON live_participants (user_id);

CREATE TABLE gifts (
    id uuid PRIMARY KEY,
    name text NOT NULL UNIQUE,
    coin_cost integer NOT NULL CHECK (coin_cost > 0)
);
INSERT INTO gifts (id, name, coin_cost) VALUES
    (gen_random_uuid(), 'thanks', 1),
    (gen_random_uuid(), 'coffee', 5),
    (gen_random_uuid(), 'bouquet', 20),
    (gen_random_uuid(), 'trophy', 100);

CREATE TABLE live_messages (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('chat', 'stage', 'gift', 'system')),
    body text NOT NULL,
    gift_id uuid REFERENCES gifts,
    removed_by text CHECK (removed_by IN ('moderator', 'staff')),
    created_at timestamptz NOT NULL
);
CREATE INDEX live_messages_session_idx
    ON live_messages (session_id, (kind = 'stage'), created_at DESC, id DESC);
CREATE INDEX live_messages_user_idx ON live_messages (user_id);
