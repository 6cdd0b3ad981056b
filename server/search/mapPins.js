import { inList, piece, runStatement, trusted } from '../db/statement.js';
import { box, byTiles, fromMicro, microBounds, toMicro } from './area.js';
import { fromWhere, select } from './selection.js';
import {
  DATE_LINE,
  SOUTH_POLE,
  splitTiles,
  TILE_BITS,
  TILE_SIDES,
} from './tiles.js';
import { totalsOf } from './totals.js';

const MOST_SINGLE_PINS = 300;
// Clusters are squares of a power of two, so they stay put while the map is panned.
const SQUARES_ACROSS = 16;

async function singlePins(ctx, ids) {
  if (ids.length === 0) {
    return [];
  }
  const rows = await runStatement(
    ctx,
    piece`select id, public_lat, public_lng, price, currency, type, category
      from listings where id ${inList(ids)} order by id`,
  );
  return rows.map(({ id, public_lat: lat, public_lng: lng, ...gear }) => ({
    lat,
    lng,
    count: 1,
    id: String(id),
    ...gear,
  }));
}

function squareBitsFor({ west, south, east, north }) {
  const width = east - west + (west > east ? 360 : 0);
  const side = toMicro(Math.max(width, north - south)) / SQUARES_ACROSS;
  return Math.max(0, Math.ceil(Math.log2(side)));
}

const clusterPin = square => ({
  lat: fromMicro(square.lat),
  lng: fromMicro(square.lng),
  count: square.count,
  bounds: {
    west: fromMicro(square.west),
    south: fromMicro(square.south),
    // The last tile of a row reaches past 180°.
    east: fromMicro(Math.min(square.east, -DATE_LINE)),
    north: fromMicro(square.north),
  },
});

// A view across 180° can hold both ends of a square, which then stay apart.
const squareOf = (view, lat, lng) =>
  piece`${trusted(`(${lat} + ${-SOUTH_POLE}) >> ${squareBitsFor(view)}, (${lng} + ${-DATE_LINE}) >> ${squareBitsFor(view)}, ${lng}`)} >= ${toMicro(view.west)}`;

/** Sums up the listings of `source` in parts, of which none reaches over two squares of the view. */
export const scannedParts = (
  source,
  view,
  part = squareOf(view, 's.public_lat', 's.public_lng'),
) =>
  piece`select count(*) as count, sum(s.id) as id_sum,
      sum(s.public_lat) as lat_sum, sum(s.public_lng) as lng_sum,
      min(s.public_lng) as west, max(s.public_lng) as east,
      min(s.public_lat) as south, max(s.public_lat) as north
    ${source} group by ${part}`;

/** The same from the fewest rows: whole tiles need no sorting, and those inside the view no scan. */
function partsOf(ctx, selection, area, view) {
  if (squareBitsFor(view) < TILE_BITS) {
    return scannedParts(fromWhere(selection, area), view);
  }
  if (!selection.hasTotals) {
    return scannedParts(fromWhere(selection, area), view, trusted('s.tile'));
  }
  const { edge, inner } = splitTiles(microBounds(view));
  return piece`${scannedParts(fromWhere(selection, { ...area, tiles: edge }), view, trusted('s.tile'))}
    union all select count, id_sum, lat_sum, lng_sum, ${TILE_SIDES}
    from ${totalsOf(ctx, selection, inner)}`;
}

/** One pin for each listing of `source` or, where they are too many, for each square of the view. */
export async function pinsOf(ctx, view, { source, parts, run = runStatement }) {
  const few = await run(
    ctx,
    piece`select s.id ${source} limit ${trusted(MOST_SINGLE_PINS + 1)}`,
  );
  if (few.length <= MOST_SINGLE_PINS) {
    return singlePins(
      ctx,
      few.map(row => row.id),
    );
  }
  const squares = await run(
    ctx,
    piece`select sum(count) as count, sum(id_sum) as id,
        sum(lat_sum) / sum(count) as lat, sum(lng_sum) / sum(count) as lng,
        min(west) as west, min(south) as south, max(east) as east, max(north) as north
      from (${parts()}) parts
      group by ${squareOf(view, 'parts.south', 'parts.west')} having sum(count) > 0`,
  );
  const alone = squares
    .filter(square => square.count === 1)
    .map(square => square.id);
  return [
    ...squares.filter(square => square.count > 1).map(clusterPin),
    ...(await singlePins(ctx, alone)),
  ];
}

/** The pins in a view. Only public points count. */
export async function findPins(ctx, query, viewerId) {
  const area = byTiles(box(query), query);
  const selection = await select(ctx, query, viewerId, area);
  return pinsOf(ctx, query, {
    source: fromWhere(selection, area),
    parts: () => partsOf(ctx, selection, area, query),
  });
}
