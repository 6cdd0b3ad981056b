import { sql } from 'kysely';
import { DEFAULT_RADIUS_KM, haversineKm, wholeKm } from '../../rules/geo.js';
import { PAGE_SIZE } from '../../rules/limits.js';
import { cutPage, readCursor } from '../db/paging.js';
import { bases, basesIn, boundsAround } from '../people/bases.js';
import { idsHiddenFrom } from '../people/blocks.js';
import { nameFilter } from '../people/nameFilter.js';
import { kmAt, vectorOf } from './grid.js';
import { activeWithin } from './within.js';

// A person's position in the list is [whole km, group, id]. It holds no exact
// distance, so neither the order nor a cursor tells more than the rows do.
const BUSINESS = 0;
const RIDER = 1;
const START = [-1, BUSINESS, 0];
const compare = (a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2];

const FIRST_STEP_KM = 1;
const WIDENING = 3;

const BASE_COLUMNS = ['id', 'home_lat as lat', 'home_lng as lng'];

/** The position of each person by their nearest `{id, lat, lng}` row in the circle. */
function positionsOf(rows, group, centre, radiusKm) {
  const nearest = new Map();
  for (const row of rows) {
    const km = haversineKm(centre, row);
    if (km <= (nearest.get(row.id) ?? radiusKm)) {
      nearest.set(row.id, km);
    }
  }
  return [...nearest].map(([id, km]) => [wholeKm(km), group, id]);
}

async function businessesWithin(ctx, { centre, kinds, name }, radiusKm) {
  const rows = await name
    .narrow(basesIn(ctx, boundsAround(centre, radiusKm), kinds), 'users.id')
    .select(BASE_COLUMNS)
    .execute();
  return positionsOf(rows, BUSINESS, centre, radiusKm);
}

async function ridersWithin(ctx, { centre, name }, radiusKm) {
  const { x, y, z } = vectorOf(centre);
  const rows = await name
    .narrow(
      activeWithin(ctx, centre, radiusKm, { sellerKind: ['rider'] }),
      's.owner_id',
    )
    .select('owner_id')
    .select(sql`max(x * ${x} + y * ${y} + z * ${z})`.as('closeness'))
    .groupBy('owner_id')
    .execute();
  return rows.map(row => [wholeKm(kmAt(row.closeness)), RIDER, row.owner_id]);
}

const activeRiders = ({ db }) =>
  db
    .selectFrom('users')
    .where('kind', '=', 'rider')
    .where('users.status', '=', 'active');

const isTheirActiveListing = ({ clock }) =>
  sql`listings.owner_id = users.id and listings.status = 'active'
    and listings.expires_at > ${clock.now()}`;

async function namedRidersWithin(ctx, { centre, name }, radiusKm) {
  const rows = await name
    .narrow(activeRiders(ctx), 'users.id')
    .crossJoin('listings')
    .where(isTheirActiveListing(ctx))
    .select(['users.id', 'lat', 'lng'])
    .execute();
  return positionsOf(rows, RIDER, centre, radiusKm);
}

/** Widens the circle until it holds a page, so that a dense area is never scanned whole. */
async function positionsNear(ctx, search, radius) {
  const { after, kinds, name, isWanted } = search;
  // A rare name would never fill a page, so its few bearers are looked up at once.
  const [firstStep, findRiders] = name.fewIds
    ? [radius, namedRidersWithin]
    : [FIRST_STEP_KM, ridersWithin];
  for (let step = firstStep; ; step *= WIDENING) {
    // Half a kilometre more takes in everyone who rounds to the last whole one.
    const reach = Math.min(radius, Math.max(0, after[0]) + step + 0.5);
    const positions = [
      ...(await businessesWithin(ctx, search, reach)),
      ...(kinds.includes('rider') ? await findRiders(ctx, search, reach) : []),
    ].filter(isWanted);
    if (positions.length > PAGE_SIZE || reach === radius) {
      return positions.sort(compare);
    }
  }
}

/** With no centre: schools and shops, then riders. */
async function positionsAnywhere(ctx, search) {
  const { kinds, name, after, hiddenIds, isWanted } = search;
  const listing = ctx.db
    .selectFrom('listings')
    .select('listings.id')
    .where(isTheirActiveListing(ctx));
  const groups = [
    bases(ctx, kinds),
    kinds.includes('rider') &&
      activeRiders(ctx).where(is => is.exists(listing)),
  ];
  const positions = [];
  for (
    let group = after[1];
    groups[group] && positions.length <= PAGE_SIZE;
    group++
  ) {
    const rows = await name
      .narrow(groups[group], 'users.id')
      .select('id')
      .where('id', '>', group === after[1] ? after[2] : 0)
      .orderBy('id')
      .limit(PAGE_SIZE + 1 + hiddenIds.size)
      .execute();
    positions.push(...rows.map(row => [0, group, row.id]).filter(isWanted));
  }
  return positions;
}

/**
 * One page of `directoryQuery`: `{entries: [{id, distanceKm}], nextCursor}`. A
 * business counts from its base, a rider from their nearest active listing.
 */
export async function findPeople(ctx, viewerId, query) {
  const { lat, lng, radius = DEFAULT_RADIUS_KM, kind, q, cursor } = query;
  const centre = lat === undefined ? null : { lat, lng };
  const scope = centre ? 'peopleNear' : 'peopleAnywhere';
  const after = cursor ? readCursor(ctx, scope, cursor) : START;
  const name = await nameFilter(ctx, q);
  if (name.fewIds?.length === 0) {
    return { entries: [], nextCursor: null };
  }
  const hiddenIds = new Set(await idsHiddenFrom(ctx, viewerId));
  const search = {
    centre,
    kinds: kind,
    name,
    after,
    hiddenIds,
    isWanted: position =>
      compare(position, after) > 0 && !hiddenIds.has(position[2]),
  };
  const positions = centre
    ? await positionsNear(ctx, search, radius)
    : await positionsAnywhere(ctx, search);
  const { rows, nextCursor } = cutPage(ctx, scope, positions, last => last);
  return {
    entries: rows.map(([km, , id]) => ({
      id,
      distanceKm: centre ? km : undefined,
    })),
    nextCursor,
  };
}
