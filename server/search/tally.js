import { NAME_FILTERS } from '../../rules/filters.js';
import { codeIn, TRAITS } from './traits.js';

// A tally counts one facet over batches of rows. `add` takes a batch's columns and,
// for each row, the number of listings that it adds to this facet.

export const isName = facet => NAME_FILTERS.includes(facet);

function thatYearOrNewer(years) {
  let sum = 0;
  return years.toReversed().map(([year, count]) => [year, (sum += count)]);
}

/** Its `totals` are `[value, count]`. */
function codeTally(facet) {
  const trait = TRAITS[facet];
  const counts = new Int32Array(trait.codes);
  return {
    add({ traits }, weights) {
      for (let index = 0; index < traits.length; index += 1) {
        counts[codeIn(traits[index], trait)] += weights[index];
      }
    },
    totals() {
      const entries = trait.values
        .map((value, index) => [value, counts[index + 1]])
        .filter(([, count]) => count > 0);
      return facet === 'yearMin' ? thatYearOrNewer(entries) : entries;
    },
  };
}

/** Its `totals` are `{key, count, firstId}`. */
function nameTally(facet) {
  const byKey = new Map();
  return {
    add({ id: ids, [facet]: keys }, weights) {
      keys.forEach((key, index) => {
        if (key && weights[index]) {
          const total = byKey.get(key);
          if (total) {
            total.count += 1;
            total.firstId = Math.min(total.firstId, ids[index]);
          } else {
            byKey.set(key, { key, count: 1, firstId: ids[index] });
          }
        }
      });
    },
    totals: () => [...byKey.values()],
  };
}

export const tallyFor = facet => (isName(facet) ? nameTally : codeTally)(facet);
