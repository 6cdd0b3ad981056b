import { sql } from 'kysely';
import {
  DEFAULT_RADIUS_KM,
  EARTH_RADIUS_KM,
  haversineKm,
  toUnitVector,
  wholeKm,
} from '../../rules/geo.js';
import { PAGE_SIZE } from '../../rules/limits.js';
import { homeSpotOf } from '../accounts/users.js';
import { cutPage, readCursor } from '../db/paging.js';
import { basesIn, boundsAround, WHOLE_WORLD } from '../people/bases.js';
import { idsHiddenFrom } from '../people/blocks.js';
import { nameFilter } from '../people/nameFilter.js';
import { activeWithin } from './within.js';

// A person's position in the list is [whole km, group, id]. It holds no exact
// distance, so neither the order nor a cursor tells more than the rows do.
const BUSINESS = 0;
const RIDER = 1;
const START = [-1, BUSINESS, 0];
const compare = (a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2];

const FIRST_STEP_KM = 1;
const WIDENING = 3;
const WORLD_BATCH = 200;

async function businessesWithin(ctx, { centre, kinds, name }, radiusKm) {
  const rows = await name
    .narrow(basesIn(ctx, boundsAround(centre, radiusKm), kinds))
    .select(['id', 'display_name', 'home_name', 'home_lat', 'home_lng'])
    .execute();
  return rows.filter(name.accepts).flatMap(row => {
    const km = haversineKm(centre, homeSpotOf(row));
    return km <= radiusKm ? [[wholeKm(km), BUSINESS, row.id]] : [];
  });
}

async function ridersWithin(ctx, { centre, kinds, name }, radiusKm) {
  if (!kinds.includes('rider')) {
    return [];
  }
  const { x, y, z } = toUnitVector(centre);
  const nearest = activeWithin(ctx, centre, radiusKm, { sellerKind: ['rider'] })
    .select('owner_id')
    .select(sql`max(x * ${x} + y * ${y} + z * ${z})`.as('cosine'))
    .groupBy('owner_id');
  const query = name.isSet
    ? name
        .narrow(ctx.db.selectFrom(nearest.as('nearest')))
        .innerJoin('users', 'users.id', 'owner_id')
        .select(['owner_id', 'cosine', 'display_name'])
    : nearest;
  return (await query.execute()).filter(name.accepts).map(row => {
    const km = EARTH_RADIUS_KM * Math.acos(Math.min(1, row.cosine));
    return [wholeKm(km), RIDER, row.owner_id];
  });
}

/** Widens the circle until it holds a page, so that a dense area is never scanned whole. */
async function positionsNear(ctx, search, radius) {
  const [lastKm] = search.after;
  for (let step = FIRST_STEP_KM; ; step *= WIDENING) {
    // Half a kilometre more takes in everyone who rounds to the last whole one.
    const wholeKms = Math.max(0, lastKm) + step;
    const reach = Math.min(radius, wholeKms + 0.5);
    const positions = [
      ...(await businessesWithin(ctx, search, reach)),
      ...(await ridersWithin(ctx, search, reach)),
    ].filter(search.isWanted);
    if (positions.length > PAGE_SIZE || reach === radius) {
      return positions.sort(compare);
    }
  }
}

const ridersAnywhere = ({ db, clock }) =>
  db
    .selectFrom('users')
    .where('kind', '=', 'rider')
    .where('status', '=', 'active')
    .where(is =>
      is.exists(
        is
          .selectFrom('listings')
          .select('listings.id')
          .whereRef('owner_id', '=', 'users.id')
          .where('listings.status', '=', 'active')
          .where('expires_at', '>', clock.now()),
      ),
    );

/** With no centre: schools and shops, then riders. */
async function positionsAnywhere(ctx, { kinds, name, after, isWanted }) {
  const groups = [
    basesIn(ctx, WHOLE_WORLD, kinds),
    kinds.includes('rider') && ridersAnywhere(ctx),
  ];
  const positions = [];
  let [, group, lastId] = after;
  while (groups[group] && positions.length <= PAGE_SIZE) {
    const rows = await name
      .narrow(groups[group])
      .select(['id', 'display_name'])
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(WORLD_BATCH)
      .execute();
    const found = rows.filter(name.accepts).map(row => [0, group, row.id]);
    positions.push(...found.filter(isWanted));
    [group, lastId] =
      rows.length < WORLD_BATCH ? [group + 1, 0] : [group, rows.at(-1).id];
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
  const hiddenIds = new Set(await idsHiddenFrom(ctx, viewerId));
  const search = {
    centre,
    kinds: kind,
    name: nameFilter(q),
    after,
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
