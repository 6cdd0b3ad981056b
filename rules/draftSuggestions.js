import { isFromTitle } from './draftTitle.js';
import { modelKey, modelsOf } from './gear/brandLookup.js';
import { CATALOGUE } from './gear/catalogue.js';
import { readTitle } from './gear/readTitle.js';
import { suggestGear } from './gear/suggest.js';
import { TEXT_LENGTH } from './limits.js';

const LIMIT = 6;
const LONGEST_NAME_WORDS = 4;
const SHORTEST_START = 2;

/** Completions for the field `name`, 'brand' or 'model', as `{label, brand, model?}`. */
export function suggestionsFor(name, { category, brand, model }) {
  const options = { category: category ?? undefined, limit: LIMIT };
  if (name === 'brand') {
    const found = suggestGear(brand, options);
    return found.some(({ label }) => label === brand) ? [] : found;
  }
  if (!brand.trim()) {
    return suggestGear(model, options).filter(entry => entry.model);
  }
  return modelsOf(brand, category)
    .filter(known => known !== model)
    .filter(known => modelKey(known).startsWith(modelKey(model)))
    .slice(0, LIMIT)
    .map(known => ({ label: known, brand, model: known }));
}

function completionsAfter(head, typed, chosenCategory) {
  const said = readTitle(head, { category: chosenCategory });
  if (said.model || modelKey(typed).length < SHORTEST_START) return [];
  const options = { category: said.category, limit: LIMIT };
  return suggestGear(`${said.brand ?? ''} ${typed}`, options)
    .map(({ label, model }) => (said.brand ? model : label))
    .filter(label => label && label !== typed.trim())
    .map(label => ({ label, title: `${head}${label} ` }));
}

/** The brands and models that the title's last words may begin, as `{label, title}`. */
export function titleCompletions(values) {
  const { title, brand, model } = values;
  const isPastTheName = title.endsWith(' ') && (model || !brand);
  if (isPastTheName || title.length > TEXT_LENGTH.title.max) return [];
  const chosen = isFromTitle(values, 'category') ? null : values.category;
  const starts = [...title.matchAll(/\S+/g)].slice(-LONGEST_NAME_WORDS);
  for (const { index } of starts) {
    const typed = title.slice(index);
    const found = completionsAfter(title.slice(0, index), typed, chosen);
    if (found.length > 0) return found;
  }
  return [];
}

/** The usual sizes of this gear, while a titled listing has none. */
export const sizeSuggestions = ({ title, category, size }) =>
  (title.trim() && !size && CATALOGUE[category]?.commonSizes) || [];
