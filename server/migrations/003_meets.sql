-- Up Migration

CREATE TABLE meets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  type text NOT NULL CHECK (type IN ('coffee', 'night', 'track', 'other')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  place_name text NOT NULL,
  time_zone text NOT NULL,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL,
  description text NOT NULL DEFAULT '',
  visibility text NOT NULL CHECK (visibility IN ('public', 'followers')),
  status text NOT NULL DEFAULT 'upcoming' CHECK (status IN ('upcoming', 'live', 'ended')),
  rsvp_count integer NOT NULL DEFAULT 0,
  present_count integer NOT NULL DEFAULT 0,
  CHECK (end_at > start_at AND end_at - start_at <= interval '24 hours')
);
CREATE INDEX ON meets (lat, lng) WHERE status <> 'ended';
CREATE INDEX ON meets (start_at, id) WHERE status <> 'ended';
CREATE INDEX ON meets (host_id, start_at, id);

CREATE TABLE rsvps (
  meet_id uuid NOT NULL REFERENCES meets ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Identifies a list entry without revealing the user_id of a private member.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  car_id uuid REFERENCES cars ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (meet_id, user_id)
);
CREATE INDEX ON rsvps (meet_id, created_at, id);
CREATE INDEX ON rsvps (user_id);
CREATE INDEX ON rsvps (car_id);

CREATE TABLE check_ins (
  meet_id uuid NOT NULL REFERENCES meets ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  car_id uuid REFERENCES cars ON DELETE SET NULL,
  checked_in_at timestamptz(3) NOT NULL,
  checked_out_at timestamptz(3),
  PRIMARY KEY (meet_id, user_id)
);
CREATE INDEX ON check_ins (meet_id, checked_in_at, id);
CREATE INDEX ON check_ins (user_id);
CREATE INDEX ON check_ins (car_id);

-- Triggers maintain the counts, so that they also follow cascading deletes.
CREATE FUNCTION update_rsvp_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE meets SET rsvp_count = rsvp_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.meet_id, OLD.meet_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_rsvp_count AFTER INSERT OR DELETE ON rsvps
FOR EACH ROW EXECUTE FUNCTION update_rsvp_count();

CREATE FUNCTION update_present_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was_present boolean := TG_OP <> 'INSERT' AND OLD.checked_out_at IS NULL;
  is_present boolean := TG_OP <> 'DELETE' AND NEW.checked_out_at IS NULL;
BEGIN
  IF was_present <> is_present THEN
    UPDATE meets SET present_count = present_count + CASE WHEN is_present THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.meet_id, OLD.meet_id);
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_present_count AFTER INSERT OR UPDATE OR DELETE ON check_ins
FOR EACH ROW EXECUTE FUNCTION update_present_count();
