-- +goose Up
CREATE TABLE follows (
    follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (follower_id, followee_id),
    CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_follower_idx ON follows (follower_id, created_at DESC, followee_id DESC);
CREATE INDEX follows_followee_idx ON follows (followee_id, created_at DESC, follower_id DESC);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_idx ON blocks (blocked_id, blocker_id);

CREATE TABLE communities (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    category text NOT NULL CHECK (category IN ('industry', 'interest', 'profession', 'cause', 'goal')),
    description text NOT NULL,
    visibility text NOT NULL CHECK (visibility IN ('public', 'private')),
    rules text[] NOT NULL DEFAULT '{}',
    tags text[] NOT NULL DEFAULT '{}',
    banner_media_id uuid REFERENCES media ON DELETE SET NULL,
    member_count integer NOT NULL DEFAULT 0 CHECK (member_count >= 0),
    -- True while a report of the community is upheld.
    is_removed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX communities_owner_idx ON communities (owner_id);
CREATE INDEX communities_banner_idx ON communities (banner_media_id) WHERE banner_media_id IS NOT NULL;
CREATE INDEX communities_recent_idx ON communities (created_at DESC, id DESC);
CREATE INDEX communities_category_idx ON communities (category, created_at DESC, id DESC);
CREATE INDEX communities_tags_idx ON communities USING gin (tags);

CREATE TABLE memberships (
    community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('owner', 'moderator', 'member')),
    state text NOT NULL CHECK (state IN ('requested', 'active', 'removed')),
    -- Stays true through a later request, so that cancelling the request does not lift the removal.
    was_removed boolean NOT NULL DEFAULT false,
    -- When the membership entered its current state.
    created_at timestamptz NOT NULL,
    PRIMARY KEY (community_id, user_id),
    CHECK (role = 'member' OR state = 'active')
);
CREATE INDEX memberships_user_idx ON memberships (user_id, state, community_id);
CREATE INDEX memberships_list_idx ON memberships
    (community_id, state, (CASE role WHEN 'owner' THEN 0 WHEN 'moderator' THEN 1 ELSE 2 END), created_at, user_id);
CREATE UNIQUE INDEX memberships_owner_key ON memberships (community_id) WHERE role = 'owner';
