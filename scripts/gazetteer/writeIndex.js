import Database from 'better-sqlite3';
import {
  bandOf,
  SCHEMA,
  UNITS_PER_DEGREE,
} from '../../server/places/indexFile.js';
import { prefixRange, spellingBuckets } from '../../server/places/keys.js';
import { areasOf, regionsOf } from './areas.js';
import { namesOf } from './names.js';
import { groupBy } from './rows.js';

const CROWDED_FROM_NAMES = 150;
const PLACES_PER_CROWDED_PREFIX = 40;
const NAMESAKE_MIN_SCORE = 85;
const HIGHLIGHTS_PER_AREA = 6;
// Shorter keys are codes, which riders type on the way to longer names.
const SHORTEST_AREA_WITH_HIGHLIGHTS = 4;

const toUnits = degrees => Math.round(degrees * UNITS_PER_DEGREE);
const namesPositions = ({ kind, isDistrict }) =>
  kind === 'spot' || (kind === 'town' && !isDistrict);

function writeAreas(db, regions, places) {
  const addArea = db.prepare('INSERT INTO areas VALUES (?, ?)');
  const addHighlight = db.prepare('INSERT INTO highlights VALUES (?, ?)');
  const regionsWithNamesake = db
    .prepare(
      `SELECT region FROM names JOIN places ON id = place WHERE key = ? AND whole >= ${NAMESAKE_MIN_SCORE}`,
    )
    .pluck();
  const placeIds = groupBy(
    [...places.keys()].filter(id => !places[id].isTwin),
    id => regions.get(places[id].regionCode).id,
  );
  for (const [key, regionIds] of areasOf([...regions.values()])) {
    addArea.run(key, JSON.stringify(regionIds));
    if (key.length < SHORTEST_AREA_WITH_HIGHLIGHTS) continue;
    // "Faro" means the town, not the region that is named after it.
    if (regionsWithNamesake.all(key).some(id => regionIds.includes(id)))
      continue;
    regionIds
      .flatMap(id => placeIds.get(id)?.slice(0, HIGHLIGHTS_PER_AREA) ?? [])
      .sort((a, b) => a - b)
      .slice(0, HIGHLIGHTS_PER_AREA)
      .forEach(id => addHighlight.run(key, id));
  }
}

function writePlaces(db, regions, places) {
  const addRegion = db.prepare(
    'INSERT INTO regions VALUES (:id, :name, :country, :countryCode)',
  );
  for (const region of regions.values()) addRegion.run(region);

  const addPlace = db.prepare(
    'INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?)',
  );
  places.forEach((place, id) => {
    const { name, kind, regionCode, lat, lng } = place;
    const band = namesPositions(place) ? bandOf(lat) : null;
    addPlace.run(
      id,
      name,
      kind,
      regions.get(regionCode).id,
      toUnits(lat),
      toUnits(lng),
      band,
    );
  });
}

function writeNames(db, places) {
  const addName = db.prepare('INSERT INTO names VALUES (?, ?, ?, ?)');
  const forgiving = new Set();
  places.forEach((place, id) => {
    for (const { key, whole, part, forgivesSlips } of namesOf(place)) {
      addName.run(key, id, whole, part);
      if (forgivesSlips) forgiving.add(key);
    }
  });

  const addBucket = db.prepare('INSERT INTO spellings VALUES (?, ?)');
  for (const side of [0, 1]) {
    for (const [bucket, keys] of groupBy(
      forgiving,
      key => spellingBuckets(key)[side],
    )) {
      addBucket.run(bucket, keys.join(' '));
    }
  }
}

function writeCrowdedPrefixes(db) {
  const longerPrefixes = db
    .prepare(
      `SELECT substr(key, 1, length(:prefix) + 1) AS longer FROM names
      WHERE key > :prefix AND key < :end
      GROUP BY longer HAVING count(*) >= ${CROWDED_FROM_NAMES}`,
    )
    .pluck();
  const addBest = db.prepare(`
    INSERT INTO crowded SELECT ?, place, max(part) AS best FROM names
    WHERE key BETWEEN ? AND ?
    GROUP BY place ORDER BY best DESC, place LIMIT ${PLACES_PER_CROWDED_PREFIX}`);

  function extend(start) {
    const [prefix, end] = prefixRange(start);
    for (const longer of longerPrefixes.all({ prefix, end })) {
      addBest.run(longer, ...prefixRange(longer));
      extend(longer);
    }
  }
  extend('');
}

/** Writes the index of `places`, whose order settles ties in search. */
export function writeIndex(path, places) {
  const db = new Database(':memory:');
  db.exec(SCHEMA);
  const regions = regionsOf(places);
  db.transaction(() => {
    writePlaces(db, regions, places);
    writeNames(db, places);
    writeAreas(db, regions, places);
    writeCrowdedPrefixes(db);
  })();
  db.prepare('VACUUM INTO ?').run(path);
  db.close();
}
