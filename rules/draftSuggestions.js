import { modelKey, modelsOf } from './gear/brandLookup.js';
import { suggestGear } from './gear/suggest.js';

const LIMIT = 6;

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
