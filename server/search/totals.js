import {
  ALWAYS,
  inFewRows,
  inList,
  joined,
  piece,
  runStatement,
  trusted,
} from '../db/statement.js';
import { inTransaction } from '../db/transaction.js';
import { hiddenFrom } from '../people/blocks.js';
import { maskOf } from './traits.js';

// Running totals for each tile and kind of gear, which spare the widest views a scan.
// A write only adds rows, so writers never wait for each other; `foldTotals` merges them.

/** The filters that totals can tell apart. */
export const TOTALLED = ['type', 'category'];
/** A tile that holds every listing once more. */
const WORLD_TILE = -1;

// How each column is merged, and from what. The sides never shrink, but stay within their tile.
const MEASURES = [
  ['count', 'sum', '1'],
  ['id_sum', 'sum', 's.id'],
  ['lat_sum', 'sum', 's.public_lat'],
  ['lng_sum', 'sum', 's.public_lng'],
  ['west', 'min', 's.public_lng'],
  ['south', 'min', 's.public_lat'],
  ['east', 'max', 's.public_lng'],
  ['north', 'max', 's.public_lat'],
];
const MERGES = { sum: (a, b) => a + b, min: Math.min, max: Math.max };
const FOLDED_AT_ONCE = 100;

export const MEASURE_NAMES = trusted(MEASURES.map(([name]) => name));
const COLUMNS = piece`tile, traits, ${MEASURE_NAMES}`;
const MERGED = trusted(
  MEASURES.map(([name, merge]) => `${merge}(${name}) as ${name}`),
);

/** The measures of a group of search rows `s`. With the sign "-" they take the group away. */
export const measured = (sign = '') =>
  trusted(
    MEASURES.map(
      ([name, merge, value]) =>
        `${merge === 'sum' ? sign : ''}${merge}(${value}) as ${name}`,
    ),
  );

/** Adds ("+") or takes away ("-") the search rows that meet a condition. */
export function shiftTotals(tx, sign, condition) {
  const byTile = tile =>
    piece`select ${trusted(tile)}, s.traits & ${trusted(maskOf(TOTALLED))}, ${measured(sign)}
      from search_listings s where ${condition} group by 1, 2`;
  return runStatement(
    tx,
    piece`insert into search_totals (${COLUMNS})
      ${byTile('s.tile')} union all ${byTile(WORLD_TILE)}`,
  );
}

/**
 * A table `s` of totals that add up to a selection with `hasTotals`: by `tile` for the
 * tiles that meet a condition, or else by `traits`. What is expired or blocked is negative.
 */
export function totalsOf(ctx, { filters, viewerId }, tiles) {
  const where = condition =>
    joined([condition, ...filters.map(filter => filter.condition)], ' and ');
  const unseen = joined(
    [
      piece`expires_at <= ${ctx.clock.now()}`,
      ...(viewerId ? [piece`owner_id in (${hiddenFrom(viewerId)})`] : []),
    ].map(
      condition =>
        piece`select id from listings where status = 'active' and ${condition}`,
    ),
    ' union ',
  );
  const key = trusted(tiles ? 's.tile' : 's.traits');
  return piece`(
      select ${key}, ${MERGED} from search_totals s
      where ${where(tiles ?? trusted(`s.tile = ${WORLD_TILE}`))} group by 1
      union all
      select ${key}, ${measured('-')} from search_listings s
      where s.id ${inFewRows(ctx, unseen)} and ${where(tiles ?? ALWAYS)} group by s.id
    ) s`;
}

const foldTiles = (ctx, tiles) =>
  inTransaction(ctx, async tx => {
    const rows = await runStatement(
      tx,
      piece`delete from search_totals where tile ${inList(tiles)} returning ${COLUMNS}`,
    );
    const merged = new Map();
    for (const row of rows) {
      const key = `${row.tile} ${row.traits}`;
      const before = merged.get(key);
      for (const [name, merge] of before ? MEASURES : []) {
        row[name] = MERGES[merge](row[name], before[name]);
      }
      merged.set(key, row);
    }
    const left = [...merged.values()].filter(row =>
      MEASURES.some(([name, merge]) => merge === 'sum' && row[name] !== 0),
    );
    if (left.length > 0) {
      await tx.db.insertInto('search_totals').values(left).execute();
    }
  });

/** Leaves one row for each tile and kind of gear. */
export async function foldTotals(ctx) {
  const rows = await runStatement(
    ctx,
    piece`select distinct tile from search_totals group by tile, traits having count(*) > 1`,
  );
  while (rows.length > 0) {
    await foldTiles(
      ctx,
      rows.splice(0, FOLDED_AT_ONCE).map(row => row.tile),
    );
  }
}
