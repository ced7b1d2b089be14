-- +goose Up
-- The status to restore if the report that suspended the creator is overturned.
ALTER TABLE users ADD COLUMN creator_status_before_suspension text NOT NULL DEFAULT 'pending'
    CHECK (creator_status_before_suspension IN ('pending', 'eligible'));
CREATE INDEX users_pending_creator_idx ON users (creator_status_changed_at, id)
    WHERE creator_status = 'pending';

CREATE TABLE tiers (
    id uuid PRIMARY KEY,
    creator_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    monthly_coins integer NOT NULL CHECK (monthly_coins BETWEEN 1 AND 500),
    perks text NOT NULL,
    state text NOT NULL CHECK (state IN ('active', 'archived')),
    created_at timestamptz NOT NULL
);
CREATE INDEX tiers_creator_idx ON tiers (creator_id);

CREATE TABLE tier_subscriptions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    creator_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    tier_id uuid NOT NULL REFERENCES tiers ON DELETE CASCADE,
    state text NOT NULL CHECK (state IN ('active', 'lapsed')),
    is_cancelled boolean NOT NULL DEFAULT false,
    renews_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, creator_id)
);
CREATE INDEX tier_subscriptions_tier_idx ON tier_subscriptions (tier_id, state);
CREATE INDEX tier_subscriptions_creator_idx ON tier_subscriptions (creator_id, state);
CREATE INDEX tier_subscriptions_due_idx ON tier_subscriptions (renews_at) WHERE state = 'active';
