import { FACETS } from '../../rules/filters.js';
import {
  ALWAYS,
  joined,
  piece,
  runStatement,
  trusted,
} from '../db/statement.js';
import { areaOf, EVERYWHERE } from './area.js';
import { presentNames } from './nameFacets.js';
import { countIn, fromWhere, select } from './selection.js';
import { readBatches } from './spans.js';
import { isName, tallyFor } from './tally.js';
import { TOTALLED, totalsOf } from './totals.js';

// A counted facet ignores its own filter. `own` holds those filters, and a row's
// `missed` names the one that it fails by its place in `own`, from 1.
const missesOf = (own, weightOf) =>
  joined(
    own.map(
      ({ condition }, index) =>
        piece`case when ${condition} then 0 else ${trusted(weightOf(index))} end`,
    ),
    ' + ',
  );

/** Some columns of `source` as arrays. One text for a column crosses into JavaScript far faster than its rows do. */
async function readColumns(ctx, names, own, source) {
  const gathered = (name, value = trusted(`s.${name}`)) =>
    piece`string_agg(cast(${value} as text), ',') as ${trusted(name)}`;
  const columns = names.map(name => gathered(name));
  if (own.length > 0) {
    columns.push(
      gathered(
        'missed',
        missesOf(own, index => index + 1),
      ),
    );
  }
  const [row] = await runStatement(
    ctx,
    piece`select ${joined(columns, ', ')} ${source}`,
  );
  return Object.fromEntries(
    Object.entries(row).map(([name, text]) => [
      name,
      isName(name) ? (text?.split(',') ?? []) : JSON.parse(`[${text ?? ''}]`),
    ]),
  );
}

/** Hands `take` the listings that pass all filters, or miss only one of `own`, in batches. */
async function scan(ctx, { selection, area, facets, own }, take) {
  const shared = {
    ...selection,
    filters: selection.filters.filter(filter => !own.includes(filter)),
  };
  const missesFew =
    own.length > 1 ? [piece`${missesOf(own, () => 1)} <= 1`] : [];
  if (
    area === EVERYWHERE &&
    selection.hasTotals &&
    facets.every(facet => TOTALLED.includes(facet))
  ) {
    const source = piece`from ${totalsOf(ctx, shared)} where ${missesFew[0] ?? ALWAYS}`;
    return take(await readColumns(ctx, ['traits', 'count'], own, source));
  }
  const names = facets.filter(isName);
  const columns = ['traits', ...(names.length > 0 ? ['id'] : []), ...names];
  await readBatches(ctx, shared, area, async span => {
    const source = fromWhere(span, area, ...missesFew);
    const batch = await readColumns(ctx, columns, own, source);
    take(batch);
    return batch.traits.length;
  });
}

/** What each row of a batch adds to a count that ignores the filter at `place`. */
function weightsOf({ traits, count, missed }, place) {
  const weights = count
    ? Int32Array.from(count)
    : new Int32Array(traits.length).fill(1);
  missed?.forEach((miss, index) => {
    if (miss !== 0 && miss !== place) {
      weights[index] = 0;
    }
  });
  return weights;
}

/** The total, and for each facet what choosing one of its values would show. */
export async function countFacets(ctx, query, viewerId) {
  const area = areaOf(query);
  const selection = await select(ctx, query, viewerId, area);
  const facets = FACETS.filter(facet => query.only?.includes(facet) ?? true);
  if (facets.length === 0) {
    return { total: await countIn(ctx, selection, area) };
  }
  const own = selection.filters.filter(({ name }) => facets.includes(name));
  const tallies = new Map(facets.map(facet => [facet, tallyFor(facet)]));
  const answer = { total: 0 };
  await scan(ctx, { selection, area, facets, own }, batch => {
    const passing = weightsOf(batch, 0);
    answer.total += passing.reduce((sum, weight) => sum + weight, 0);
    for (const [facet, tally] of tallies) {
      const place = own.findIndex(({ name }) => name === facet) + 1;
      tally.add(batch, place ? weightsOf(batch, place) : passing);
    }
  });
  for (const [facet, tally] of tallies) {
    answer[facet] = Object.fromEntries(
      isName(facet)
        ? await presentNames(ctx, facet, tally.totals(), query[facet])
        : tally.totals(),
    );
  }
  return answer;
}
