-- Up Migration

ALTER TABLE users ADD COLUMN suspended_at timestamptz(3);

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX users_handle_prefix_idx ON users (handle COLLATE "C");
CREATE INDEX users_search_idx ON users USING gin ((handle || ' ' || display_name) gin_trgm_ops);
CREATE INDEX ON users (created_at, id) WHERE NOT is_private;

CREATE INDEX ON follows (follower_id, status, created_at, followee_id);
CREATE INDEX ON blocks (blocker_id, created_at, blocked_id);
