import { FACETS, NAME_FILTERS } from '../../rules/filters.js';
import { joined, piece, runStatement, trusted } from '../db/statement.js';
import { areaOf } from './area.js';
import { presentNames } from './nameFacets.js';
import { countIn, fromWhere, select } from './selection.js';
import { codeIn, TRAITS } from './traits.js';

const isName = facet => NAME_FILTERS.includes(facet);

// One text for a whole column crosses into JavaScript far faster than its rows do.
const gathered = (name, expression = trusted(`s.${name}`)) =>
  piece`string_agg(cast(${expression} as text), ',') as ${trusted(name)}`;

const numbersIn = text => JSON.parse(`[${text ?? ''}]`);

/**
 * Reads the listings that pass all filters, and those that miss only the filter
 * of one counted facet. `missed` names that filter by its place in `own`, from 1.
 */
async function scan(ctx, selection, area, facets, own) {
  const names = facets.filter(isName);
  const columns = ['traits', ...(names.length > 0 ? ['id'] : []), ...names].map(
    name => gathered(name),
  );
  const misses = weightOf =>
    joined(
      own.map(
        ({ condition }, index) =>
          piece`case when ${condition} then 0 else ${trusted(weightOf(index))} end`,
      ),
      ' + ',
    );
  if (own.length > 0) {
    columns.push(
      gathered(
        'missed',
        misses(index => index + 1),
      ),
    );
  }
  const source = fromWhere(
    {
      ...selection,
      filters: selection.filters.filter(filter => !own.includes(filter)),
    },
    area,
    ...(own.length > 1 ? [piece`${misses(() => 1)} <= 1`] : []),
  );
  const [row] = await runStatement(
    ctx,
    piece`select ${joined(columns, ', ')} ${source}`,
  );
  return row;
}

function countCodes(trait, traits, counts) {
  const totals = new Int32Array(trait.codes);
  for (let index = 0; index < traits.length; index += 1) {
    if (counts(index)) {
      totals[codeIn(traits[index], trait)] += 1;
    }
  }
  return trait.values
    .map((value, index) => [value, totals[index + 1]])
    .filter(([, count]) => count > 0);
}

function countNames(keys, ids, counts) {
  const totals = new Map();
  keys.forEach((key, index) => {
    if (key && counts(index)) {
      const total = totals.get(key);
      if (total) {
        total.count += 1;
        total.firstId = Math.min(total.firstId, ids[index]);
      } else {
        totals.set(key, { key, count: 1, firstId: ids[index] });
      }
    }
  });
  return [...totals.values()];
}

function thatYearOrNewer(years) {
  let sum = 0;
  return years.toReversed().map(([year, count]) => [year, (sum += count)]);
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
  const row = await scan(ctx, selection, area, facets, own);
  const [traits, missed, ids] = [row.traits, row.missed, row.id].map(numbersIn);

  const answer = { total: traits.length - missed.filter(Boolean).length };
  for (const facet of facets) {
    const place = own.findIndex(({ name }) => name === facet) + 1;
    const counts = index =>
      own.length === 0 || missed[index] === 0 || missed[index] === place;
    const entries = isName(facet)
      ? await presentNames(
          ctx,
          facet,
          countNames(row[facet]?.split(',') ?? [], ids, counts),
          query[facet],
        )
      : countCodes(TRAITS[facet], traits, counts);
    answer[facet] = Object.fromEntries(
      facet === 'yearMin' ? thatYearOrNewer(entries) : entries,
    );
  }
  return answer;
}
