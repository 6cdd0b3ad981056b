import { inList, piece, runStatement, trusted } from '../db/statement.js';
import { box, byTiles, fromMicro, toMicro } from './area.js';
import { fromWhere, select } from './selection.js';
import { DATE_LINE, SOUTH_POLE, TILE_BITS } from './tiles.js';

const MOST_SINGLE_PINS = 300;
// Clusters are squares of a power of two, so they stay put while the map is panned.
const SQUARES_ACROSS = 16;

async function singlePins(ctx, ids) {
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
    east: fromMicro(square.east),
    north: fromMicro(square.north),
  },
});

/** One pin for each listing of `source` or, where they are too many, for each square of the view. */
export async function pinsOf(ctx, source, view, { hasTiles } = {}) {
  const few = await runStatement(
    ctx,
    piece`select s.id ${source} limit ${trusted(MOST_SINGLE_PINS + 1)}`,
  );
  if (few.length <= MOST_SINGLE_PINS) {
    return singlePins(
      ctx,
      few.map(row => row.id),
    );
  }
  const bits = squareBitsFor(view);
  // A view across 180° can hold both ends of a square, which then stay apart.
  const squareOf = (lat, lng) =>
    piece`${trusted(`(${lat} + ${-SOUTH_POLE}) >> ${bits}, (${lng} + ${-DATE_LINE}) >> ${bits}, ${lng}`)} >= ${toMicro(view.west)}`;
  const part =
    hasTiles && bits >= TILE_BITS
      ? trusted('s.tile')
      : squareOf('s.public_lat', 's.public_lng');
  const squares = await runStatement(
    ctx,
    piece`select sum(count) as count, min(id) as id,
        sum(lat) / sum(count) as lat, sum(lng) / sum(count) as lng,
        min(west) as west, min(south) as south, max(east) as east, max(north) as north
      from (
        select count(*) as count, min(s.id) as id,
          sum(s.public_lat) as lat, sum(s.public_lng) as lng,
          min(s.public_lng) as west, min(s.public_lat) as south,
          max(s.public_lng) as east, max(s.public_lat) as north
        ${source} group by ${part}
      ) parts group by ${squareOf('parts.south', 'parts.west')}`,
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
  return pinsOf(ctx, fromWhere(selection, area), query, { hasTiles: true });
}
