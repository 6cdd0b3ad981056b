import { titleWithoutSize } from '../../rules/draftTitle';
import { CATALOGUE, CATEGORIES } from '../../rules/gear/catalogue';
import { nearRanges, readSize } from '../../rules/gear/readSize';
import { readTitle } from '../../rules/gear/readTitle';
import { changeFilters } from '../context/filtersStore';
import { categoryOf } from './facets';
import { UNIT } from './gearText';

const MEASURE = new RegExp(`\\d|^(?:${UNIT}|x)$`, 'i');
const LEADS_TO_PLACE = /^(?:in|near|at|for|bei|für|um|auf)$/i;

const meaningOf = words => JSON.stringify(readTitle(words.join(' ')));

/** Parts the words of a search into those about `gear` and the `rest`, which may name a place. */
export function splitSearch(text = '') {
  const words = text.split(/\s+/).filter(Boolean);
  const isGear = (word, index) =>
    MEASURE.test(word) ||
    meaningOf([word]) !== meaningOf([]) ||
    meaningOf(words.filter((_, at) => at !== index)) !== meaningOf(words);
  const spoken = words
    .map((word, index) => ({ word, isGear: isGear(word, index) }))
    .filter(({ word }) => !LEADS_TO_PLACE.test(word));
  const part = wanted =>
    spoken
      .filter(entry => entry.isGear === wanted)
      .map(entry => entry.word)
      .join(' ');
  return { gear: part(true), rest: part(false) };
}

/** Whether gear of a category commonly has this size: 9 m² is a kite's, and 5 m² also a wing's. */
function isUsual({ category, size }) {
  const { band } = readSize(category, size);
  return CATALOGUE[category].sizeBands.some(
    ({ id, min, max }) => id === band && min > 0 && max < Infinity,
  );
}

/** The `{category, size}` that the words of a search may ask for. */
export function sizesAskedFor(filters) {
  const { q = '' } = filters;
  const named = categoryOf(filters) ?? readTitle(q).category;
  const sizes = (named ? [named] : CATEGORIES)
    .map(category => ({ category, size: readTitle(q, { category }).size }))
    .filter(({ size }) => size);
  return sizes.length > 1 ? sizes.filter(isUsual) : sizes;
}

/** The search with the size in its words swapped for the bands around that size. */
export const searchesForCloseSizes = filters =>
  sizesAskedFor(filters).flatMap(({ category, size }) => {
    const [range] = nearRanges(category, size);
    const bands = CATALOGUE[category].sizeBands.filter(
      ({ measure, min, max }) =>
        measure === range?.measure && min <= range.max && max > range.min,
    );
    const changes = {
      category: [category],
      sizeBand: bands.map(band => band.id),
      q: titleWithoutSize({ title: filters.q, category, size }),
    };
    return bands.length > 0 ? [changeFilters(filters, changes)] : [];
  });
