import { inList, piece, runStatement, trusted } from '../db/statement.js';
import { box, fromMicro, toMicro } from './area.js';
import { fromWhere, select } from './selection.js';

const MOST_SINGLE_PINS = 300;
// Tiles are squares of a power of two, so clusters stay put while the map is panned.
const TILES_ACROSS = 16;

const [SOUTH_POLE, DATE_LINE] = [toMicro(-90), toMicro(-180)];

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

function tileBitsFor({ west, south, east, north }) {
  const width = east - west + (west > east ? 360 : 0);
  const side = toMicro(Math.max(width, north - south)) / TILES_ACROSS;
  return Math.max(0, Math.ceil(Math.log2(side)));
}

const clusterPin = tile => ({
  lat: fromMicro(tile.lat),
  lng: fromMicro(tile.lng),
  count: tile.count,
  bounds: {
    west: fromMicro(tile.west),
    south: fromMicro(tile.south),
    east: fromMicro(tile.east),
    north: fromMicro(tile.north),
  },
});

/** One pin for each listing of `source` or, where they are too many, for each tile of the view. */
export async function pinsOf(ctx, source, view) {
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
  // A view across 180° can hold both ends of a tile, which then stay apart.
  const bits = tileBitsFor(view);
  const tiles = await runStatement(
    ctx,
    piece`select count(*) as count, min(s.id) as id,
        avg(s.public_lat) as lat, avg(s.public_lng) as lng,
        min(s.public_lng) as west, min(s.public_lat) as south,
        max(s.public_lng) as east, max(s.public_lat) as north
      ${source}
      group by ${trusted(`(s.public_lat + ${-SOUTH_POLE}) >> ${bits}, (s.public_lng + ${-DATE_LINE}) >> ${bits}`)},
        s.public_lng >= ${toMicro(view.west)}`,
  );
  const alone = tiles.filter(tile => tile.count === 1).map(tile => tile.id);
  return [
    ...tiles.filter(tile => tile.count > 1).map(clusterPin),
    ...(await singlePins(ctx, alone)),
  ];
}

/** The pins in a view. Only public points count. */
export async function findPins(ctx, query, viewerId) {
  const area = box(query);
  const selection = await select(ctx, query, viewerId, area);
  return pinsOf(ctx, fromWhere(selection, area), query);
}
