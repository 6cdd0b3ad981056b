import { fileURLToPath } from 'node:url';

export const INDEX_PATH = fileURLToPath(
  new URL('../../dist/gazetteer.sqlite', import.meta.url),
);

/** Positions are stored as whole numbers of about 11 m. */
export const UNITS_PER_DEGREE = 10_000;

/** Places are indexed by longitude within bands of a quarter degree of latitude. */
export const bandOf = lat => Math.floor(lat * 4);

export const PLACE_COLUMNS = `places.id, places.region AS regionId,
  places.lat / ${UNITS_PER_DEGREE}.0 AS lat, places.lng / ${UNITS_PER_DEGREE}.0 AS lng`;

export const SCHEMA = `
  CREATE TABLE regions (id INTEGER PRIMARY KEY, name TEXT, country TEXT, countryCode TEXT);
  -- band is null for places that never name a position: islands, lakes, city districts.
  CREATE TABLE places (
    id INTEGER PRIMARY KEY, name TEXT, kind TEXT, region INT, lat INT, lng INT, band INT
  );
  CREATE INDEX places_by_position ON places (kind, band, lng) WHERE band IS NOT NULL;
  -- What a place scores when this key is typed whole, and when it is typed in part.
  CREATE TABLE names (
    key TEXT, place INT, whole INT, part INT, PRIMARY KEY (key, place)
  ) WITHOUT ROWID;
  -- The best places for each prefix that has too many names to read per query.
  CREATE TABLE crowded (
    prefix TEXT, place INT, part INT, PRIMARY KEY (prefix, place)
  ) WITHOUT ROWID;
  -- Space-separated keys that a mistyped query is compared with.
  CREATE TABLE spellings (bucket TEXT PRIMARY KEY, keys TEXT);
  -- The places that answer when a country's or region's name is typed alone.
  CREATE TABLE highlights (
    key TEXT, place INT, PRIMARY KEY (key, place)
  ) WITHOUT ROWID;
  -- Names of countries and regions, with a JSON list of the regions that they cover.
  CREATE TABLE areas (key TEXT PRIMARY KEY, regions TEXT) WITHOUT ROWID;
`;
