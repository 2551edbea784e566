-- Up Migration

-- Rows come from data/gazetteer.tsv.gz. Every *_key column holds the output of toSearchKey.
CREATE TABLE places (
  -- The GeoNames id, or "US-" and a ZIP code. Stable across gazetteer builds.
  id text PRIMARY KEY,
  label text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  time_zone text NOT NULL,
  currency text NOT NULL,
  country_code text NOT NULL,
  population integer NOT NULL,
  -- The "C" collation lets a btree serve prefix searches.
  name_key text COLLATE "C" NOT NULL,
  alternate_name_keys text[],
  region_keys text[] NOT NULL
);

-- population is a key column so that a short prefix skips small places without reading their rows.
CREATE INDEX places_name_key_index ON places (name_key, population);
CREATE INDEX places_alternate_name_keys_index ON places USING gin (alternate_name_keys)
  WITH (fastupdate = off)
  WHERE alternate_name_keys IS NOT NULL;
-- Serves the worker directory, which finds workers through their home places.
CREATE INDEX places_point_index ON places (lat, lng);

-- One row: the SHA-256 of the gazetteer file that was loaded last.
CREATE TABLE gazetteer_version (
  checksum text PRIMARY KEY
);
