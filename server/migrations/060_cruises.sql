-- Up Migration

CREATE TABLE cruises (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  invite_code text NOT NULL CHECK (invite_code ~ '^[2-9A-HJ-NP-Z]{6}$'),
  route jsonb NOT NULL,
  length_meters bigint NOT NULL,
  status text NOT NULL DEFAULT 'forming' CHECK (status IN ('forming', 'active', 'ended')),
  lead_id uuid REFERENCES users ON DELETE SET NULL,
  sweep_id uuid REFERENCES users ON DELETE SET NULL CHECK (sweep_id <> lead_id),
  expires_at timestamptz(3) NOT NULL,
  started_at timestamptz(3),
  ended_at timestamptz(3),
  are_positions_deleted boolean NOT NULL DEFAULT false,
  CHECK ((status = 'ended') = (ended_at IS NOT NULL))
);
CREATE UNIQUE INDEX ON cruises (invite_code) WHERE status <> 'ended';
CREATE INDEX ON cruises (expires_at) WHERE status <> 'ended';
CREATE INDEX ON cruises (ended_at) WHERE NOT are_positions_deleted;
CREATE INDEX ON cruises (lead_id);
CREATE INDEX ON cruises (sweep_id);

-- No position column is indexed and pages keep free space, so a position update is heap-only.
CREATE TABLE cruise_members (
  cruise_id uuid NOT NULL REFERENCES cruises ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'current' CHECK (status IN ('current', 'former', 'removed')),
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  left_at timestamptz(3),
  is_paused boolean NOT NULL DEFAULT false,
  last_lat double precision,
  last_lng double precision,
  last_speed double precision,
  last_at timestamptz(3),
  progress_meters bigint,
  reference_meters bigint,
  is_off_route boolean NOT NULL DEFAULT false,
  PRIMARY KEY (cruise_id, user_id),
  CHECK ((status = 'current') = (left_at IS NULL))
) WITH (fillfactor = 60);
CREATE UNIQUE INDEX one_current_cruise_per_user ON cruise_members (user_id) WHERE status = 'current';
CREATE INDEX ON cruise_members (user_id, left_at, cruise_id);

-- A cruise outlives a deleted account only while another member can still see it.
CREATE FUNCTION delete_empty_cruise() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM cruises
  WHERE id = OLD.cruise_id
    AND NOT EXISTS (SELECT FROM cruise_members WHERE cruise_id = OLD.cruise_id AND status <> 'removed');
  RETURN NULL;
END $$;
CREATE TRIGGER delete_empty_cruise AFTER DELETE ON cruise_members
FOR EACH ROW EXECUTE FUNCTION delete_empty_cruise();
