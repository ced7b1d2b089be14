-- +goose Up
CREATE TABLE reputation_events (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN
        ('accepted_answer', 'helpful_mark', 'collab_completed', 'participation_week', 'report_upheld')),
    -- 0 for a helpful mark past the daily cap, which still counts its actor as helped.
    points integer NOT NULL,
    -- The user who was helped.
    actor_id uuid REFERENCES users ON DELETE SET NULL,
    -- By kind: the reply, helpful mark, opportunity or reported item.
    ref_id uuid,
    contribution_id uuid REFERENCES contributions ON DELETE SET NULL,
    reply_id uuid REFERENCES replies ON DELETE SET NULL,
    -- The source contribution's tags at the time of the award; empty if its audience was restricted.
    tags text[] NOT NULL DEFAULT '{}',
    week_start date,
    reversed_event_id uuid UNIQUE REFERENCES reputation_events ON DELETE CASCADE,
    -- True for a reversal caused by the removal of its source.
    is_removal boolean NOT NULL DEFAULT false,
    -- The reversal whose points this event awards again, after its source was restored.
    restored_event_id uuid UNIQUE REFERENCES reputation_events ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX reputation_events_user_idx ON reputation_events (user_id, created_at DESC, id DESC);
CREATE UNIQUE INDEX reputation_events_week_key ON reputation_events (user_id, week_start)
    WHERE week_start IS NOT NULL;
CREATE UNIQUE INDEX reputation_events_collaboration_key ON reputation_events (user_id, contribution_id)
    WHERE kind = 'collab_completed' AND reversed_event_id IS NULL AND restored_event_id IS NULL;
CREATE INDEX reputation_events_collaboration_idx ON reputation_events (user_id) INCLUDE (points)
    WHERE kind = 'collab_completed';
-- Serves the profile's reputation summary without reading the table.
CREATE INDEX reputation_events_summary_idx ON reputation_events (user_id, actor_id)
    INCLUDE (kind, points, reversed_event_id);
CREATE INDEX reputation_events_actor_idx ON reputation_events (actor_id);
CREATE INDEX reputation_events_ref_idx ON reputation_events (ref_id);
CREATE INDEX reputation_events_contribution_idx ON reputation_events (contribution_id);
CREATE INDEX reputation_events_reply_idx ON reputation_events (reply_id) WHERE reply_id IS NOT NULL;

-- The sum of reputation_events.points per user and tag, updated with each event.
CREATE TABLE tag_scores (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    tag text NOT NULL,
    points integer NOT NULL,
    PRIMARY KEY (user_id, tag) INCLUDE (points)
);
CREATE INDEX tag_scores_tag_idx ON tag_scores (tag, points DESC, user_id DESC);

CREATE TABLE activities (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    -- The source of the item; its table depends on kind.
    ref_id uuid NOT NULL,
    actor_id uuid REFERENCES users ON DELETE CASCADE,
    contribution_id uuid REFERENCES contributions ON DELETE CASCADE,
    reply_id uuid REFERENCES replies ON DELETE CASCADE,
    community_id uuid REFERENCES communities ON DELETE CASCADE,
    live_session_id uuid REFERENCES live_sessions ON DELETE CASCADE,
    points integer NOT NULL DEFAULT 0,
    coins integer NOT NULL DEFAULT 0,
    amount_minor integer NOT NULL DEFAULT 0,
    note text,
    read boolean NOT NULL DEFAULT false,
    -- Shared by the helpful marks on one item in one UTC day; null for other kinds.
    group_id uuid,
    -- A withdrawn row of a group is kept, so that the group keeps its position between pages.
    is_withdrawn boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX activities_user_idx ON activities (user_id, created_at DESC, id DESC);
CREATE INDEX activities_unread_idx ON activities (user_id) WHERE NOT read;
CREATE INDEX activities_group_idx ON activities (group_id, created_at DESC, id DESC)
    WHERE group_id IS NOT NULL;
CREATE INDEX activities_ref_idx ON activities (ref_id, kind, user_id);
CREATE INDEX activities_actor_idx ON activities (actor_id);
CREATE INDEX activities_contribution_idx ON activities (contribution_id) WHERE contribution_id IS NOT NULL;
CREATE INDEX activities_reply_idx ON activities (reply_id) WHERE reply_id IS NOT NULL;
CREATE INDEX activities_community_idx ON activities (community_id) WHERE community_id IS NOT NULL;
CREATE INDEX activities_live_session_idx ON activities (live_session_id) WHERE live_session_id IS NOT NULL;
