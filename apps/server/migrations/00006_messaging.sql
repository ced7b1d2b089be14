-- +goose Up
CREATE TABLE threads (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('direct', 'group', 'collaboration')),
    name text,
    -- Both member ids in ascending order; gives each pair of users one direct thread.
    direct_key text UNIQUE,
    opportunity_id uuid UNIQUE REFERENCES contributions ON DELETE SET NULL,
    last_sequence integer NOT NULL DEFAULT 0,
    last_message_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK ((kind = 'direct') = (direct_key IS NOT NULL))
);

CREATE TABLE thread_members (
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state text NOT NULL CHECK (state IN ('active', 'requested', 'declined')),
    -- A group's creator is their own inviter. In a two-person thread it is the other person.
    inviter_id uuid REFERENCES users ON DELETE SET NULL,
    -- The member reads only messages with a greater sequence.
    joined_sequence integer NOT NULL DEFAULT 0,
    read_sequence integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (thread_id, user_id)
);
CREATE INDEX thread_members_user_idx ON thread_members (user_id, state);
CREATE INDEX thread_members_inviter_idx ON thread_members (inviter_id);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    sequence integer NOT NULL,
    sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL,
    media_id uuid REFERENCES media ON DELETE SET NULL,
    -- No foreign key: a message still shows that it shared an item after the item is deleted.
    contribution_id uuid,
    removed_by text CHECK (removed_by = 'staff'),
    created_at timestamptz NOT NULL,
    UNIQUE (thread_id, sequence)
);
CREATE INDEX messages_sender_idx ON messages (sender_id);
CREATE INDEX messages_media_idx ON messages (media_id) WHERE media_id IS NOT NULL;
