-- Up Migration

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL for a post to the author's followers.
  club_id uuid REFERENCES clubs ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('build_update', 'meet_recap', 'general')),
  text text NOT NULL,
  car_id uuid REFERENCES cars ON DELETE SET NULL,
  meet_id uuid REFERENCES meets ON DELETE SET NULL,
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL
);
-- club_id lets the feed skip an author's club posts without reading the table.
CREATE INDEX ON posts (author_id, created_at, id) INCLUDE (club_id);
CREATE INDEX ON posts (club_id, created_at, id) WHERE club_id IS NOT NULL;
CREATE INDEX ON posts (meet_id, created_at, id) WHERE meet_id IS NOT NULL;
CREATE INDEX ON posts (car_id) WHERE car_id IS NOT NULL;

CREATE TABLE post_media (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  position integer NOT NULL,
  url text NOT NULL,
  PRIMARY KEY (post_id, position)
);
CREATE TRIGGER release_media AFTER DELETE ON post_media
FOR EACH ROW EXECUTE FUNCTION release_media('url');

CREATE TABLE post_likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON post_likes (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON comments (post_id, created_at, id);
CREATE INDEX ON comments (author_id);

-- Triggers maintain the counts, so that they also follow cascading deletes.
CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON post_likes
FOR EACH ROW EXECUTE FUNCTION update_like_count();

CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET comment_count = comment_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_comment_count AFTER INSERT OR DELETE ON comments
FOR EACH ROW EXECUTE FUNCTION update_comment_count();
