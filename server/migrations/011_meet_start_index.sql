-- Up Migration

-- A wide viewport is read in start order. With the coordinates in the index, meets outside it cost no table access.
DROP INDEX meets_start_at_id_idx;
CREATE INDEX ON meets (start_at, id, lat, lng) WHERE status <> 'ended';
