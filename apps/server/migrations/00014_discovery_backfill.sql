-- +goose NO TRANSACTION
-- +goose Up
-- Each statement commits on its own, so instances keep serving, and each can be repeated after a failure.

-- Fires index_contribution, which adds the month keys.
UPDATE contributions SET title = title WHERE type = 'opportunity';

UPDATE contribution_tags
SET (author_id, state, audience, community_id) = (source.author_id, source.state, source.audience, source.community_id)
FROM contributions AS source WHERE source.id = contribution_id AND contribution_tags.state IS NULL;

DROP INDEX CONCURRENTLY IF EXISTS contribution_tags_tag_idx;
CREATE INDEX CONCURRENTLY contribution_tags_tag_idx ON contribution_tags (tag, created_at DESC, contribution_id DESC)
    INCLUDE (author_id, state, audience, community_id);
DROP INDEX CONCURRENTLY IF EXISTS contribution_tags_feed_idx;

-- An index-only scan reads the table for every page that has not been vacuumed since its last write.
VACUUM ANALYZE contribution_tags;
