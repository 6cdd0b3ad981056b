import { inFewRows, piece, runStatement, trusted } from '../db/statement.js';
import { box, byTiles, fromMicro, microBounds, toMicro } from './area.js';
import { fromWhere, select } from './selection.js';
import { DATE_LINE, SOUTH_POLE, splitTiles, TILE_BITS } from './tiles.js';
import { MEASURE_NAMES, measured, totalsOf } from './totals.js';

const MOST_SINGLE_PINS = 300;
// Clusters are squares of a power of two, so they stay put while the map is panned.
const SQUARES_ACROSS = 16;

const PIN_COLUMNS = trusted(
  'listings.id, public_lat, public_lng, price, currency, type, category',
);

const singlePin = row => ({
  lat: row.public_lat,
  lng: row.public_lng,
  count: 1,
  id: String(row.id),
  price: row.price,
  currency: row.currency,
  type: row.type,
  category: row.category,
});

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
    east: fromMicro(square.east),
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
) => piece`select ${measured()} ${source} group by ${part}`;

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
    union all select ${MEASURE_NAMES} from ${totalsOf(ctx, selection, inner)}`;
}

/** One pin for each listing of `source` or, where they are too many, for each square of the view. */
export async function pinsOf(ctx, view, { source, parts, run = runStatement }) {
  const most = trusted(MOST_SINGLE_PINS);
  // Too many give one row, which says so.
  const few = await run(
    ctx,
    piece`with few as materialized (select s.id ${source} limit ${most} + 1)
      select (select count(*) from few) as count, ${PIN_COLUMNS} from listings
      where id ${inFewRows(ctx, piece`select id from few limit (select case when count(*) > ${most} then 1 else ${most} end from few)`)}
      order by id`,
  );
  if (few.every(row => row.count <= MOST_SINGLE_PINS)) {
    return few.map(singlePin);
  }
  const squares = await run(
    ctx,
    piece`select squares.*, ${PIN_COLUMNS} from (
        select sum(count) as count, cast(case when sum(count) = 1 then sum(id_sum) end as bigint) as only_id,
          sum(lat_sum) / sum(count) as lat, sum(lng_sum) / sum(count) as lng,
          min(west) as west, min(south) as south, max(east) as east, max(north) as north
        from (${parts()}) parts
        group by ${squareOf(view, 'parts.south', 'parts.west')} having sum(count) > 0
      ) squares left join listings on listings.id = only_id`,
  );
  return squares.map(square => (square.id ? singlePin : clusterPin)(square));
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
