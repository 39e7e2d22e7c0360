-- Up Migration

ALTER TABLE users ADD COLUMN muted_notification_kinds text[] NOT NULL DEFAULT '{}';

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  actor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  path text NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  -- An actor's newer notification about a subject replaces the older one.
  UNIQUE (user_id, path, kind, actor_id)
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id, created_at) WHERE NOT is_read;
CREATE INDEX ON notifications (actor_id);
