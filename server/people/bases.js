import { sql } from 'kysely';
import { EARTH_RADIUS_KM, wrapLongitude } from '../../rules/geo.js';
import { idsHiddenFrom } from './blocks.js';

export const MAX_MAPPED_BASES = 300;

const RADIANS = Math.PI / 180;

/** Bounds that hold a circle. */
export function boundsAround({ lat, lng }, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const south = lat - angle / RADIANS;
  const north = lat + angle / RADIANS;
  if (south <= -90 || north >= 90) {
    return { west: -180, south, east: 180, north };
  }
  const reach = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  return {
    west: wrapLongitude(lng - reach),
    south,
    east: wrapLongitude(lng + reach),
    north,
  };
}

/** A query on the active schools and shops that have a base. */
export const bases = ({ db }, kinds) =>
  db
    .selectFrom('users')
    // Spelled out, so that the partial indexes apply.
    .where(sql`kind != 'rider' and status = 'active'`)
    .where('kind', 'in', kinds)
    .where('home_lng', 'is not', null);

export const basesIn = (ctx, { west, south, east, north }, kinds) =>
  bases(ctx, kinds)
    .where(is => is.between('home_lat', south, north))
    .where(is =>
      is[west <= east ? 'and' : 'or']([
        is('home_lng', '>=', west),
        is('home_lng', '<=', east),
      ]),
    );

/** Schools and shops for a map view. Ids are random, so a full view is an even sample. */
export async function mappedBases(ctx, viewerId, { kind, ...bounds }) {
  const hiddenIds = await idsHiddenFrom(ctx, viewerId);
  const rows = await basesIn(ctx, bounds, kind)
    .select(['id', 'display_name', 'kind', 'home_lat', 'home_lng'])
    .where('display_name', 'is not', null)
    .$if(hiddenIds.length > 0, all => all.where('id', 'not in', hiddenIds))
    // The plus keeps the database on the index of places.
    .orderBy(sql`+id`)
    .limit(MAX_MAPPED_BASES + 1)
    .execute();
  return {
    items: rows.slice(0, MAX_MAPPED_BASES).map(row => ({
      id: String(row.id),
      displayName: row.display_name,
      kind: row.kind,
      lat: row.home_lat,
      lng: row.home_lng,
    })),
    truncated: rows.length > MAX_MAPPED_BASES,
  };
}
