-- +goose Up
CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    target_type text NOT NULL CHECK (target_type IN
        ('contribution', 'reply', 'user', 'community', 'message', 'live_message')),
    target_id uuid NOT NULL,
    -- The author, sender or owner of the target.
    target_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    contribution_id uuid REFERENCES contributions ON DELETE SET NULL,
    -- Set when the target is a community's post or a reply to one.
    community_id uuid REFERENCES communities ON DELETE SET NULL,
    reason text NOT NULL,
    details text,
    snapshot text NOT NULL,
    state text NOT NULL CHECK (state IN ('open', 'upheld', 'dismissed', 'overturned')),
    decision_note text,
    decided_at timestamptz,
    -- What an overturn restores. Set only on the report whose decision removed the target.
    restore_point jsonb,
    -- Set when a community moderator has handled the report; it stays open for staff.
    moderated_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX reports_open_key ON reports (reporter_id, target_type, target_id) WHERE state = 'open';
CREATE INDEX reports_reporter_idx ON reports (reporter_id);
CREATE INDEX reports_state_idx ON reports (state, created_at, id);
CREATE INDEX reports_decided_idx ON reports (state, decided_at, id);
CREATE INDEX reports_target_idx ON reports (target_id);
CREATE INDEX reports_target_user_idx ON reports (target_user_id, state);
CREATE INDEX reports_open_idx ON reports (target_user_id) WHERE state = 'open';
CREATE INDEX reports_contribution_idx ON reports (contribution_id);
CREATE INDEX reports_community_idx ON reports (community_id, state, created_at, id);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    actor_id uuid REFERENCES users ON DELETE SET NULL,
    -- Null for staff actions.
    community_id uuid REFERENCES communities ON DELETE CASCADE,
    action text NOT NULL,
    target_id uuid,
    target_user_id uuid REFERENCES users ON DELETE SET NULL,
    note text,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_community_idx ON audit_entries (community_id, created_at DESC, id DESC);
CREATE INDEX audit_entries_staff_idx ON audit_entries (created_at DESC, id DESC) WHERE community_id IS NULL;
CREATE INDEX audit_entries_actor_idx ON audit_entries (actor_id);
CREATE INDEX audit_entries_target_user_idx ON audit_entries (target_user_id);
