-- +goose Up
CREATE TABLE contributions (
    id uuid PRIMARY KEY,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL CHECK (type IN
        ('text', 'media', 'question', 'poll', 'guide', 'resource', 'challenge', 'opportunity')),
    title text,
    body text,
    steps jsonb,
    url text,
    media_ids uuid[] NOT NULL DEFAULT '{}',
    tags text[] NOT NULL DEFAULT '{}',
    audience text NOT NULL CHECK (audience IN ('public', 'followers', 'community')),
    community_id uuid REFERENCES communities ON DELETE CASCADE,
    access text NOT NULL CHECK (access IN ('free', 'coins', 'tier')),
    coin_price integer CHECK (coin_price BETWEEN 1 AND 500),
    -- Deferred so that deleting a user can cascade to both tiers and contributions.
    tier_id uuid REFERENCES tiers DEFERRABLE INITIALLY DEFERRED,
    preview text,
    ends_at timestamptz,
    accepted_reply_id uuid,
    -- The API's "closed" state is derived from ends_at; drafts stay on the device.
    state text NOT NULL CHECK (state IN ('published', 'removed')),
    removed_by text CHECK (removed_by IN ('author', 'moderator', 'staff')),
    step_count integer NOT NULL DEFAULT 0,
    reading_minutes integer NOT NULL DEFAULT 0,
    helpful_count integer NOT NULL DEFAULT 0 CHECK (helpful_count >= 0),
    reply_count integer NOT NULL DEFAULT 0 CHECK (reply_count >= 0),
    participant_count integer NOT NULL DEFAULT 0 CHECK (participant_count >= 0),
    edited_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((audience = 'community') = (community_id IS NOT NULL)),
    CHECK ((access = 'coins') = (coin_price IS NOT NULL)),
    CHECK ((access = 'tier') = (tier_id IS NOT NULL)),
    CHECK ((state = 'removed') = (removed_by IS NOT NULL))
);
-- The included columns let a feed apply the visibility rule without reading the table.
CREATE INDEX contributions_author_idx ON contributions (author_id, created_at DESC, id DESC)
    INCLUDE (state, audience, community_id);
CREATE INDEX contributions_community_idx ON contributions (community_id, created_at DESC, id DESC)
    INCLUDE (state, audience, author_id) WHERE community_id IS NOT NULL;
CREATE INDEX contributions_paid_idx ON contributions (author_id, created_at DESC, id DESC)
    INCLUDE (state, audience, community_id) WHERE access <> 'free';
CREATE INDEX contributions_recent_idx ON contributions (created_at DESC, id DESC);
CREATE INDEX contributions_tier_idx ON contributions (tier_id) WHERE tier_id IS NOT NULL;

CREATE TABLE poll_options (
    id uuid PRIMARY KEY,
    contribution_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
    position integer NOT NULL,
    label text NOT NULL,
    vote_count integer NOT NULL DEFAULT 0 CHECK (vote_count >= 0),
    UNIQUE (contribution_id, position)
);

CREATE TABLE poll_votes (
    contribution_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    option_id uuid NOT NULL REFERENCES poll_options ON DELETE CASCADE,
    PRIMARY KEY (contribution_id, user_id)
);
CREATE INDEX poll_votes_user_idx ON poll_votes (user_id);
CREATE INDEX poll_votes_option_idx ON poll_votes (option_id);

CREATE TABLE challenge_participants (
    contribution_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (contribution_id, user_id)
);
CREATE INDEX challenge_participants_list_idx ON challenge_participants (contribution_id, created_at, user_id);
CREATE INDEX challenge_participants_user_idx ON challenge_participants (user_id);

CREATE TABLE saves (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    contribution_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (contribution_id, user_id)
);
CREATE INDEX saves_user_idx ON saves (user_id, created_at DESC, contribution_id DESC);

CREATE TABLE replies (
    id uuid PRIMARY KEY,
    contribution_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL,
    is_entry boolean NOT NULL DEFAULT false,
    -- Mirrors contributions.accepted_reply_id, so that one index serves the whole list order.
    is_accepted boolean NOT NULL DEFAULT false,
    helpful_count integer NOT NULL DEFAULT 0 CHECK (helpful_count >= 0),
    -- Ascending: a question's accepted reply or a challenge's entries by helpful marks, then the rest.
    sort_rank integer NOT NULL GENERATED ALWAYS AS
        (CASE WHEN is_accepted THEN -1 WHEN is_entry THEN -1 - helpful_count ELSE 0 END) STORED,
    removed_by text CHECK (removed_by IN ('author', 'moderator', 'staff')),
    edited_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX replies_contribution_idx ON replies (contribution_id, sort_rank, created_at, id);
CREATE INDEX replies_author_idx ON replies (author_id, created_at DESC, id DESC);
CREATE UNIQUE INDEX replies_entry_key ON replies (contribution_id, author_id)
    WHERE is_entry AND removed_by IS NULL;
CREATE UNIQUE INDEX replies_accepted_key ON replies (contribution_id) WHERE is_accepted;

ALTER TABLE contributions ADD FOREIGN KEY (accepted_reply_id) REFERENCES replies ON DELETE SET NULL;
CREATE INDEX contributions_accepted_reply_idx ON contributions (accepted_reply_id)
    WHERE accepted_reply_id IS NOT NULL;

CREATE TABLE helpful_marks (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    contribution_id uuid REFERENCES contributions ON DELETE CASCADE,
    reply_id uuid REFERENCES replies ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    UNIQUE (contribution_id, user_id),
    UNIQUE (reply_id, user_id),
    CHECK (num_nonnulls(contribution_id, reply_id) = 1)
);
CREATE INDEX helpful_marks_user_idx ON helpful_marks (user_id);
