-- Up Migration

CREATE TABLE media (
  url text PRIMARY KEY,
  uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The one record that shows the file. NULL until the uploader attaches it.
  record_id uuid,
  type text NOT NULL CHECK (type IN ('image', 'video')),
  width integer NOT NULL,
  height integer NOT NULL,
  duration_seconds integer,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON media (uploader_id);
CREATE INDEX ON media (created_at) WHERE record_id IS NULL;

CREATE VIEW media_summaries AS
SELECT url, json_build_object(
  'url', url, 'type', type, 'width', width, 'height', height, 'durationSeconds', duration_seconds
) AS summary
FROM media;

-- A transaction cannot delete a file, so it queues the deletion for a job.
CREATE TABLE deleted_media (url text PRIMARY KEY);

CREATE FUNCTION queue_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_media VALUES (OLD.url);
  RETURN NULL;
END $$;
CREATE TRIGGER queue_file_deletion AFTER DELETE ON media
FOR EACH ROW EXECUTE FUNCTION queue_file_deletion();

-- Deletes a file with its record, also in a cascade. The argument names the column that holds the url.
CREATE FUNCTION release_media() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_url text := to_jsonb(OLD) ->> TG_ARGV[0];
BEGIN
  IF old_url IS DISTINCT FROM to_jsonb(NEW) ->> TG_ARGV[0] THEN
    DELETE FROM media WHERE url = old_url;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER release_media AFTER DELETE OR UPDATE OF avatar_url ON users
FOR EACH ROW EXECUTE FUNCTION release_media('avatar_url');
