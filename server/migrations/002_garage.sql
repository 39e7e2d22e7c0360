-- Up Migration

CREATE DOMAIN mod_category AS text CHECK (
  VALUE IN ('engine', 'suspension', 'wheels', 'exterior', 'interior', 'electronics', 'other')
);
CREATE DOMAIN body_style AS text CHECK (
  VALUE IN ('coupe', 'sedan', 'hatchback', 'wagon', 'roadster', 'supercar', 'suv', 'pickup')
);

CREATE TABLE cars (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  year integer NOT NULL,
  make text NOT NULL,
  model text NOT NULL,
  trim text,
  body_style body_style NOT NULL,
  paint text NOT NULL,
  shows_prices boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON cars (owner_id, created_at, id);

CREATE TABLE mods (
  id uuid PRIMARY KEY,
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  name text NOT NULL,
  category mod_category NOT NULL,
  price_cents bigint NOT NULL CHECK (price_cents >= 0),
  currency text NOT NULL,
  date date NOT NULL,
  notes text,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON mods (car_id, date, id);

CREATE TABLE wish_items (
  id uuid PRIMARY KEY,
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  name text NOT NULL,
  category mod_category NOT NULL,
  est_price_cents bigint CHECK (est_price_cents >= 0),
  currency text NOT NULL,
  source text NOT NULL CHECK (source IN ('user', 'assistant')),
  notes text,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON wish_items (car_id);

-- A deletion is a write: its time outlives the row, so that an older edit cannot restore it.
CREATE TABLE garage_tombstones (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  record_id uuid NOT NULL,
  deleted_at timestamptz(3) NOT NULL,
  PRIMARY KEY (owner_id, record_id)
);

-- The part of a car that other records embed. Callers apply the visibility rule.
CREATE VIEW car_summaries AS
SELECT id, owner_id, created_at, json_build_object(
  'id', id, 'ownerId', owner_id, 'year', year, 'make', make, 'model', model, 'trim', trim,
  'bodyStyle', body_style, 'paint', paint, 'coverPhotoUrl', NULL,
  'modCount', (SELECT count(*) FROM mods WHERE mods.car_id = cars.id)
) AS summary
FROM cars;
