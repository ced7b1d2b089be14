-- +goose Up
CREATE TABLE media (
    id uuid PRIMARY KEY,
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    kind text NOT NULL CHECK (kind IN ('image', 'video')),
    -- Key prefix of the variants in the object store.
    remote_id text NOT NULL,
    content_type text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    duration_sec integer,
    poster_media_id uuid REFERENCES media ON DELETE SET NULL,
    alt_text text,
    -- The parent decides who can read the media. The cleanup job deletes rows without one.
    parent_type text CHECK (parent_type IN ('user', 'contribution', 'community', 'message')),
    parent_id uuid,
    created_at timestamptz NOT NULL,
    CHECK ((parent_type IS NULL) = (parent_id IS NULL))
);
CREATE INDEX media_owner_idx ON media (owner_id);
CREATE INDEX media_parent_idx ON media (parent_id);
CREATE INDEX media_unused_idx ON media (created_at) WHERE owner_id IS NULL OR parent_id IS NULL;
CREATE INDEX media_poster_idx ON media (poster_media_id) WHERE poster_media_id IS NOT NULL;

ALTER TABLE users ADD FOREIGN KEY (avatar_media_id) REFERENCES media ON DELETE SET NULL;
