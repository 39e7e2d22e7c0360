-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE clubs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  admin_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_private boolean NOT NULL DEFAULT false,
  allows_member_posts boolean NOT NULL DEFAULT true,
  member_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON clubs (admin_id);
CREATE INDEX ON clubs (member_count, id);
CREATE INDEX ON clubs USING gin ((name || ' ' || description) gin_trgm_ops);

-- The admin has a row too. created_at is the time of the request, then of the approval.
CREATE TABLE club_members (
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'member')),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (club_id, user_id)
);
CREATE INDEX ON club_members (club_id, status, created_at, user_id);
CREATE INDEX ON club_members (user_id);

-- A trigger maintains the count, so that it also follows cascading deletes.
CREATE FUNCTION update_club_member_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was_member boolean := TG_OP <> 'INSERT' AND OLD.status = 'member';
  is_member boolean := TG_OP <> 'DELETE' AND NEW.status = 'member';
BEGIN
  IF was_member <> is_member THEN
    UPDATE clubs SET member_count = member_count + CASE WHEN is_member THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.club_id, OLD.club_id);
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_club_member_count AFTER INSERT OR UPDATE OR DELETE ON club_members
FOR EACH ROW EXECUTE FUNCTION update_club_member_count();
