-- Up Migration

ALTER TABLE mods ADD odometer_meters bigint CHECK (odometer_meters >= 0);
ALTER TABLE wish_items ADD priority text NOT NULL DEFAULT 'next'
  CHECK (priority IN ('next', 'someday'));

CREATE TABLE garage_photos (
  id uuid PRIMARY KEY,
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  -- NULL for a photo in the car's own gallery.
  mod_id uuid REFERENCES mods ON DELETE CASCADE,
  url text NOT NULL,
  position integer NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON garage_photos (car_id, mod_id, position, id);
CREATE INDEX ON garage_photos (mod_id);

CREATE TRIGGER release_media AFTER DELETE OR UPDATE OF url ON garage_photos
FOR EACH ROW EXECUTE FUNCTION release_media('url');

CREATE OR REPLACE VIEW car_summaries AS
SELECT id, owner_id, created_at, json_build_object(
  'id', id, 'ownerId', owner_id, 'year', year, 'make', make, 'model', model, 'trim', trim,
  'bodyStyle', body_style, 'paint', paint,
  'coverPhotoUrl', (
    SELECT url FROM garage_photos photo
    WHERE photo.car_id = cars.id AND photo.mod_id IS NULL
    ORDER BY photo.position, photo.id
    LIMIT 1),
  'modCount', (SELECT count(*) FROM mods WHERE mods.car_id = cars.id)
) AS summary
FROM cars;
