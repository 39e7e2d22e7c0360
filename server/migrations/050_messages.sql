-- Up Migration

CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('dm', 'group', 'club')),
  name text,
  club_id uuid UNIQUE REFERENCES clubs ON DELETE CASCADE,
  -- The pair of a direct thread, which is deleted with either account.
  lower_user_id uuid REFERENCES users ON DELETE CASCADE,
  higher_user_id uuid REFERENCES users ON DELETE CASCADE,
  member_count integer NOT NULL DEFAULT 0,
  last_sequence bigint NOT NULL DEFAULT 0,
  active_at timestamptz(3) NOT NULL,
  UNIQUE (lower_user_id, higher_user_id),
  CHECK ((kind = 'dm') = ((lower_user_id < higher_user_id) IS TRUE)),
  CHECK ((kind = 'group') = (name IS NOT NULL)),
  CHECK ((kind = 'club') = (club_id IS NOT NULL))
);
CREATE INDEX ON threads (higher_user_id);

CREATE TABLE thread_members (
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A group's earliest member is its admin, so the role passes on without an update.
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  read_sequence bigint NOT NULL,
  is_muted boolean NOT NULL DEFAULT false,
  joined_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, thread_id)
);
CREATE INDEX ON thread_members (thread_id, join_order);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  -- Assigned under the thread's row lock, so it follows commit order on every server process.
  sequence bigint NOT NULL,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text CHECK (text <> ''),
  media_url text,
  meet_id uuid REFERENCES meets ON DELETE SET NULL,
  -- Stays true after the meet is deleted.
  has_meet boolean NOT NULL DEFAULT false,
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (thread_id, sequence),
  CHECK (text IS NOT NULL OR media_url IS NOT NULL OR has_meet)
);
CREATE INDEX ON messages (sender_id);
CREATE INDEX ON messages (meet_id) WHERE meet_id IS NOT NULL;

CREATE TRIGGER release_media AFTER DELETE ON messages
FOR EACH ROW WHEN (OLD.media_url IS NOT NULL) EXECUTE FUNCTION release_media('media_url');

-- A trigger maintains the count and deletes an empty group, so that both also follow cascading deletes.
CREATE FUNCTION update_thread_member_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE threads SET member_count = member_count + 1 WHERE id = NEW.thread_id;
  ELSE
    UPDATE threads SET member_count = member_count - 1 WHERE id = OLD.thread_id;
    DELETE FROM threads WHERE id = OLD.thread_id AND kind = 'group' AND member_count = 0;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_thread_member_count AFTER INSERT OR DELETE ON thread_members
FOR EACH ROW EXECUTE FUNCTION update_thread_member_count();
