-- Up Migration

ALTER TABLE meets
  ADD COLUMN is_cancelled boolean NOT NULL DEFAULT false,
  ADD COLUMN repeats_weekly boolean NOT NULL DEFAULT false,
  ADD COLUMN next_meet_id uuid REFERENCES meets ON DELETE SET NULL,
  -- The map's indexes omit ended meets, and so cancelled ones.
  ADD CHECK (status = 'ended' OR NOT is_cancelled);
CREATE INDEX ON meets (next_meet_id) WHERE next_meet_id IS NOT NULL;
