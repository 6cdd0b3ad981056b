import { distance } from 'fastest-levenshtein';
import {
  BRANDS_BY_KEY,
  MODELS,
  brandsOf,
  currentBrand,
  modelKey,
} from './brandLookup.js';
import { RENAMES } from './brands.js';

const SHORTEST_SLIP = 5;
const LONGEST_KEY = 40;

let candidates;

/**
 * Brands and models that begin with what was typed, best first, as
 * `{label, brand, model?, category?}`. One slip is forgiven when nothing else matches.
 */
export function suggestGear(text, { category, limit = 8 } = {}) {
  const typed = modelKey(text);
  if (typed === '' || typed.length > LONGEST_KEY) return [];

  candidates ??= listCandidates();
  const brands = new Set(brandsOf(category));
  const offered = candidates.filter(({ suggestion }) =>
    category && suggestion.model
      ? suggestion.category === category
      : brands.has(suggestion.brand),
  );
  const matching = test => offered.filter(({ keys }) => keys.some(test));

  let found = [
    ...matching(key => key === typed),
    ...matching(key => key.startsWith(typed)),
  ];
  if (found.length === 0 && typed.length >= SHORTEST_SLIP) {
    found = matching(key => beginsWithSlip(key, typed));
  }

  const byLabel = new Map();
  for (const { suggestion } of found) {
    if (!byLabel.has(suggestion.label))
      byLabel.set(suggestion.label, suggestion);
  }
  return [...byLabel.values()].slice(0, limit);
}

function beginsWithSlip(key, typed) {
  return [-1, 0, 1].some(
    extra => distance(key.slice(0, typed.length + extra), typed) <= 1,
  );
}

function listCandidates() {
  const keysOfBrand = new Map();
  for (const [key, { name }] of BRANDS_BY_KEY) {
    keysOfBrand.set(name, [...(keysOfBrand.get(name) ?? []), key]);
  }
  const brands = [...keysOfBrand].map(([brand, keys]) => ({
    keys,
    suggestion: { label: brand, brand },
  }));
  const underName = (name, { brand, model, key, category }) => ({
    keys: [key, ...keysOfBrand.get(name).map(prefix => prefix + key)],
    suggestion: { label: `${brand} ${model}`, brand, model, category },
  });
  // Last, so that "north" offers today's North before the lines that became Duotone.
  const renamed = RENAMES.flatMap(({ from, to }) =>
    MODELS.filter(
      ({ brand, model }) => brand === to && currentBrand(from, model) === to,
    ).map(entry => underName(from, entry)),
  );
  return [
    ...brands,
    ...MODELS.map(entry => underName(entry.brand, entry)),
    ...renamed,
  ];
}
