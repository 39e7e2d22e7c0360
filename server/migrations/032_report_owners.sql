-- Up Migration

ALTER TABLE reports ADD COLUMN subject_owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE;
CREATE INDEX ON reports (subject_owner_id);
CREATE INDEX ON reports (subject_id);
