-- +goose Up
CREATE TABLE opportunities (
    contribution_id uuid PRIMARY KEY REFERENCES contributions ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('need', 'offer')),
    skills text[] NOT NULL,
    state text NOT NULL CHECK (state IN ('open', 'in_progress', 'completed', 'cancelled')),
    collaborator_id uuid REFERENCES users ON DELETE SET NULL,
    -- Equals contributions.created_at, so that one index lists the open opportunities.
    created_at timestamptz NOT NULL
);
CREATE INDEX opportunities_open_idx ON opportunities (created_at DESC, contribution_id DESC)
    WHERE state = 'open';
CREATE INDEX opportunities_skills_idx ON opportunities USING gin (skills) WHERE state = 'open';
CREATE INDEX opportunities_collaborator_idx ON opportunities (collaborator_id);

CREATE TABLE opportunity_responses (
    id uuid PRIMARY KEY,
    opportunity_id uuid NOT NULL REFERENCES opportunities ON DELETE CASCADE,
    responder_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    message text NOT NULL,
    state text NOT NULL CHECK (state IN ('pending', 'accepted', 'declined')),
    created_at timestamptz NOT NULL,
    UNIQUE (opportunity_id, responder_id)
);
CREATE INDEX opportunity_responses_list_idx
    ON opportunity_responses (opportunity_id, created_at DESC, id DESC);
CREATE INDEX opportunity_responses_responder_idx
    ON opportunity_responses (responder_id, created_at DESC, id DESC);
CREATE UNIQUE INDEX opportunity_responses_accepted_key ON opportunity_responses (opportunity_id)
    WHERE state = 'accepted';
