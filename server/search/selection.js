import {
  ALWAYS,
  inList,
  joined,
  piece,
  runStatement,
  trusted,
} from '../db/statement.js';
import { hiddenFrom } from '../people/blocks.js';
import { EVERYWHERE, inCellsOf } from './area.js';
import { filterConditions, isUnexpired } from './conditions.js';
import { matchText, inRegionsOf } from './matchText.js';
import { readBatches } from './spans.js';
import { TOTALLED, totalsOf } from './totals.js';

const NOTHING = trusted('1 = 0');

/**
 * What a viewer asks for, wherever it is: `{filters, conditions, lead}`. Pages,
 * counts and the map all start here, so they agree. `lead` holds the rarest words
 * of the text in `area`, by which listings can be looked up.
 */
export async function select(ctx, query, viewerId, area) {
  const conditions = [isUnexpired(ctx)];
  if (viewerId) {
    conditions.push(piece`s.owner_id not in (${hiddenFrom(viewerId)})`);
  }
  const text = query.q ? await matchText(ctx, query.q, area) : undefined;
  if (text === null) {
    conditions.push(NOTHING);
  }
  const filters = filterConditions(ctx, query);
  return {
    viewerId,
    filters,
    hasTotals: !query.q && filters.every(({ name }) => TOTALLED.includes(name)),
    conditions: text ? conditions.concat(text.conditions) : conditions,
    lead: text?.lead,
    isEmpty: text === null,
  };
}

/** The `from … where …` of a selection in an area, with the listings as `s`. */
export function fromWhere({ filters, conditions, lead, span }, area, ...more) {
  const inSpan = span
    ? piece`${trusted(lead ? 'w' : 's')}.published_at between ${span.since} and ${span.until}`
    : ALWAYS;
  const all = joined(
    [
      ...filters.map(filter => filter.condition),
      ...area.conditions,
      ...more,
      ...conditions,
    ],
    ' and ',
  );
  if (!lead) {
    return piece`from search_listings s where ${area.tiles ?? inCellsOf(area)} and ${inSpan} and ${all}`;
  }
  return piece`from (
      select distinct w.id from search_words w
      where w.word ${inList(lead.words)} and ${inRegionsOf(area)}
        and ${inSpan}
    ) found cross join search_listings s where s.id = found.id and ${all}`;
}

export async function countIn(ctx, selection, area) {
  if (selection.hasTotals && area === EVERYWHERE) {
    const [{ total }] = await runStatement(
      ctx,
      piece`select coalesce(sum(count), 0) as total from ${totalsOf(ctx, selection)}`,
    );
    return total;
  }
  let total = 0;
  await readBatches(ctx, selection, area, async span => {
    const [{ count }] = await runStatement(
      ctx,
      piece`select count(*) as count ${fromWhere(span, area)}`,
    );
    total += count;
    return count;
  });
  return total;
}
