import {
  DEFAULT_RADIUS_KM,
  MAX_RADIUS_KM,
  RADII_KM,
  haversineKm,
  wholeKm,
} from '../../rules/geo.js';
import { joined, piece, runStatement, trusted } from '../db/statement.js';
import { inLanguage } from '../places/countryNames.js';
import { byTiles, circle, EVERYWHERE, fromMicro, isWithin } from './area.js';
import { byDistance } from './findListings.js';
import { vectorOf } from './grid.js';
import { countIn, fromWhere, select } from './selection.js';
import { readBatches } from './spans.js';
import { totalsOf } from './totals.js';

const NEAREST_PLACES = 3;
const BUSIEST_PLACES = 15;
const BUSIEST_TILES = 300;
const NAME_SAMPLE = 50;
// Leaves room for the kilometre between a public point and the exact one.
const FURTHEST_NAMESAKE_KM = DEFAULT_RADIUS_KM - 2;
const HEART_KM = DEFAULT_RADIUS_KM / 2;
// From this far, the circle around a listing's heart is clear of an earlier place's.
const APART_KM = 2 * DEFAULT_RADIUS_KM + HEART_KM;

async function countByRadius(ctx, selection, area) {
  const counts = RADII_KM.map(
    km =>
      piece`count(*) filter (where ${isWithin(area.vector, km)}) as "${trusted(km)}"`,
  );
  const totals = Object.fromEntries(RADII_KM.map(km => [km, 0]));
  await readBatches(ctx, selection, area, async span => {
    const [row] = await runStatement(
      ctx,
      piece`select ${joined(counts, ', ')} ${fromWhere(span, area)}`,
    );
    for (const km of RADII_KM) {
      totals[km] += row[km];
    }
    return row[MAX_RADIUS_KM];
  });
  return totals;
}

async function publicPointOf(ctx, id) {
  const [point] = await runStatement(
    ctx,
    piece`select public_lat as lat, public_lng as lng from listings where id = ${id}`,
  );
  return point;
}

/** The place to offer for a public point, with what choosing it would show. */
async function placeAt(ctx, selection, point) {
  const { name, region, country, countryCode, ...named } =
    ctx.gazetteer.nearest(point);
  const { lat, lng } =
    haversineKm(named, point) <= FURTHEST_NAMESAKE_KM ? named : point;
  const area = circle({ lat, lng }, DEFAULT_RADIUS_KM);
  const count = await countIn(ctx, selection, area);
  return { name, region, country, countryCode, lat, lng, count };
}

/** The public point of a listing around `point` whose place is the one named most often there. */
async function heartOf(ctx, selection, point) {
  const [heart] = await runStatement(
    ctx,
    piece`select min(id) as id from listings where id in (
        select s.id ${fromWhere(selection, circle(point, HEART_KM))}
        order by s.published_at desc, s.id desc limit ${trusted(NAME_SAMPLE)}
      ) group by place_name order by count(*) desc, 1 limit 1`,
  );
  return heart ? publicPointOf(ctx, heart.id) : point;
}

/** Each next place is that of the nearest listing well away from the places so far. */
async function nearestPlaces(ctx, selection, centre) {
  const places = [];
  while (places.length < NEAREST_PLACES) {
    const conditions = places.map(
      place => piece`not ${isWithin(vectorOf(place), APART_KM)}`,
    );
    const elsewhere = { ...EVERYWHERE, conditions };
    const [next] = await byDistance(
      ctx,
      selection,
      elsewhere,
      { limit: 1 },
      centre,
    );
    if (!next) {
      break;
    }
    const point = await publicPointOf(ctx, next.id);
    const place = await placeAt(
      ctx,
      selection,
      await heartOf(ctx, selection, point),
    );
    places.push({ ...place, distanceKm: wholeKm(haversineKm(centre, place)) });
  }
  return places.sort((a, b) => a.distanceKm - b.distanceKm);
}

/** The middle of the gear in each of the busiest tiles. */
async function busiestPoints(ctx, selection) {
  const world = byTiles(EVERYWHERE);
  const [count, lat, lng, source] = selection.hasTotals
    ? [
        'sum(count)',
        'lat_sum',
        'lng_sum',
        piece`from ${totalsOf(ctx, selection, world.tiles)}`,
      ]
    : ['count(*)', 'public_lat', 'public_lng', fromWhere(selection, world)];
  const rows = await runStatement(
    ctx,
    piece`select ${trusted(`sum(${lat}) / ${count} as lat, sum(${lng}) / ${count} as lng`)} ${source}
      group by s.tile ${trusted(`having ${count} > 0 order by ${count} desc, s.tile limit ${BUSIEST_TILES}`)}`,
  );
  return rows.map(row => ({
    lat: fromMicro(row.lat),
    lng: fromMicro(row.lng),
  }));
}

async function busiestPlaces(ctx, selection) {
  const places = [];
  const isNew = point =>
    places.every(place => haversineKm(place, point) > DEFAULT_RADIUS_KM);
  for (const point of await busiestPoints(ctx, selection)) {
    if (isNew(point)) {
      const place = await placeAt(
        ctx,
        selection,
        await heartOf(ctx, selection, point),
      );
      if (isNew(place) && places.push(place) === BUSIEST_PLACES) {
        break;
      }
    }
  }
  return places.sort((a, b) => b.count - a.count);
}

/** The ways out of a dead end: wider radii and, if all are empty, other places. */
export async function findNearby(ctx, query, viewerId, language) {
  const translated = places => places.map(place => inLanguage(place, language));
  if (query.lat === undefined) {
    const selection = await select(ctx, query, viewerId, EVERYWHERE);
    return {
      byRadius: {},
      places: translated(await busiestPlaces(ctx, selection)),
    };
  }
  const area = circle(query, MAX_RADIUS_KM);
  const selection = await select(ctx, query, viewerId, area);
  const byRadius = await countByRadius(ctx, selection, area);
  const isDeadEnd = byRadius[MAX_RADIUS_KM] === 0;
  return {
    byRadius,
    places: isDeadEnd
      ? translated(await nearestPlaces(ctx, selection, query))
      : [],
  };
}
