-- Up Migration

CREATE TABLE catalog_models (
  id text PRIMARY KEY CHECK (id ~ '^[a-z0-9-]+$'),
  make text NOT NULL,
  model text NOT NULL,
  year_from integer NOT NULL,
  -- NULL while the model is in production.
  year_to integer CHECK (year_to >= year_from),
  body_style text NOT NULL,
  rarity text NOT NULL CHECK (rarity IN ('uncommon', 'rare', 'epic', 'legendary')),
  UNIQUE (make, model)
);

CREATE TABLE spots (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  catalog_model_id text NOT NULL REFERENCES catalog_models,
  year integer NOT NULL,
  photo_url text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  spotted_at timestamptz(3) NOT NULL,
  points_awarded integer NOT NULL CHECK (points_awarded >= 0),
  -- Stored, so that a retried request gets the original result.
  is_new_model boolean NOT NULL
);
CREATE INDEX ON spots (user_id, spotted_at, id);
CREATE INDEX ON spots (user_id, catalog_model_id, spotted_at, id);

CREATE TRIGGER release_media AFTER DELETE ON spots
FOR EACH ROW EXECUTE FUNCTION release_media('photo_url');

-- The sums of points_awarded, so that a leaderboard reads no spots.
CREATE TABLE leaderboard_scores (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Monday 00:00 UTC, or -infinity for the all-time leaderboard.
  period_start timestamptz NOT NULL,
  points integer NOT NULL,
  PRIMARY KEY (user_id, period_start)
);
CREATE INDEX ON leaderboard_scores (period_start, points DESC, user_id);
CREATE INDEX users_suspended_idx ON users (id) WHERE suspended_at IS NOT NULL;

CREATE FUNCTION add_points(spotter_id uuid, spotted_at timestamptz, amount integer)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET points = points + amount WHERE id = spotter_id;
  -- The user is not found during the cascade of an account deletion.
  IF FOUND THEN
    INSERT INTO leaderboard_scores (user_id, period_start, points)
    VALUES (spotter_id, '-infinity', amount),
           (spotter_id, date_trunc('week', spotted_at, 'UTC'), amount)
    ON CONFLICT (user_id, period_start) DO UPDATE SET points = leaderboard_scores.points + amount;
  END IF;
END $$;

-- A trigger, so that the sums also follow a moderator's removal.
CREATE FUNCTION update_point_sums() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM add_points(NEW.user_id, NEW.spotted_at, NEW.points_awarded);
  ELSE
    PERFORM add_points(OLD.user_id, OLD.spotted_at, -OLD.points_awarded);
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_point_sums AFTER INSERT OR DELETE ON spots
FOR EACH ROW EXECUTE FUNCTION update_point_sums();
