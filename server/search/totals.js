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

const SUMS = ['count', 'id_sum', 'lat_sum', 'lng_sum'];
const COLUMNS = trusted(['tile', 'traits', ...SUMS].join());
const FOLDED_AT_ONCE = 100;

/** Adds (`sign` 1) or takes away (-1) the search rows that meet a condition. */
export function shiftTotals(tx, sign, condition) {
  const sums = ['count(*)', 'sum(s.id)', 'sum(public_lat)', 'sum(public_lng)'];
  const byTile = tile =>
    piece`select ${trusted(tile)}, s.traits & ${trusted(maskOf(TOTALLED))}, ${trusted(sums.map(sum => `${sign} * ${sum}`))}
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
      select ${key}, ${trusted(SUMS.map(sum => `sum(${sum}) as ${sum}`))} from search_totals s
      where ${where(tiles ?? trusted(`s.tile = ${WORLD_TILE}`))} group by 1
      union all
      select ${key}, -1, -s.id, -s.public_lat, -s.public_lng
      from search_listings s
      where s.id ${inFewRows(ctx, unseen)} and ${where(tiles ?? ALWAYS)}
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
      SUMS.forEach(sum => (row[sum] += merged.get(key)?.[sum] ?? 0));
      merged.set(key, row);
    }
    const left = [...merged.values()].filter(row => SUMS.some(sum => row[sum]));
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
