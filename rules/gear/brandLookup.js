import { foldedWords } from '../text.js';
import { BRANDS, RENAMES } from './brands.js';
import { CATALOGUE, CATEGORIES } from './catalogue.js';

/** A key that is the same for every spelling of a model: "evodlab" for "Evo D/LAB". */
export function modelKey(text) {
  return foldedWords(text ?? '').join('');
}

/** `{category, subtype?}` for the id of a category or of a sub-type. */
function placeInCatalogue(id) {
  if (CATEGORIES.includes(id)) return { category: id };
  return {
    category: CATEGORIES.find(name => CATALOGUE[name].subtypes.includes(id)),
    subtype: id,
  };
}

/** Every known model, as `{brand, model, key, category, subtype?}`. */
export const MODELS = BRANDS.flatMap(({ name, models }) =>
  Object.entries(models).flatMap(([id, names]) =>
    names.split(', ').map(model => ({
      brand: name,
      model,
      key: modelKey(model),
      ...placeInCatalogue(id),
    })),
  ),
);

/** Each brand's entry, under the key of each of its spellings. */
export const BRANDS_BY_KEY = new Map(
  BRANDS.flatMap(brand =>
    [brand.name, ...(brand.spellings ?? [])].map(spelling => [
      modelKey(spelling),
      brand,
    ]),
  ),
);

const MODELS_BY_BRAND = new Map(BRANDS.map(({ name }) => [name, []]));
for (const entry of MODELS) MODELS_BY_BRAND.get(entry.brand).push(entry);

const tidy = text => (text ?? '').trim().replace(/\s+/g, ' ');
const unique = values => [...new Set(values)];

/** The catalogue's name for any spelling of a brand; an unknown brand stays as typed. */
export function canonicalBrand(text) {
  return BRANDS_BY_KEY.get(modelKey(text))?.name ?? tidy(text);
}

/** A key that is the same for every spelling of a brand: "fone" for "F One". */
export function brandKey(text) {
  return modelKey(canonicalBrand(text));
}

/** Who makes a model today: Duotone for a North Rebel, but North for a North Orbit. */
export function currentBrand(brand, model) {
  const name = canonicalBrand(brand);
  return (
    RENAMES.find(rename => rename.from === name && hasMoved(rename, model))
      ?.to ?? name
  );
}

/** The name that a model was sold under in a model year: North for a 2016 Rebel. */
export function brandInYear(brand, model, year) {
  const rename = RENAMES.find(
    each => each.to === brand && year <= each.year && hasMoved(each, model),
  );
  return rename?.from ?? brand;
}

// A line includes its editions, so "Evo SLS" belongs to "Evo".
function hasMoved(rename, model) {
  const words = foldedWords(model ?? '');
  const openings = [1, 2].map(count => words.slice(0, count).join(''));
  return rename.models.some(moved => openings.includes(modelKey(moved)));
}

/** The names of the brands with models in a category (or in any), the best known first. */
export function brandsOf(category) {
  return unique(inCategory(MODELS, category).map(entry => entry.brand));
}

/** The names of a brand's models in a category (or in any). */
export function modelsOf(brand, category) {
  const models = MODELS_BY_BRAND.get(canonicalBrand(brand)) ?? [];
  return unique(inCategory(models, category).map(entry => entry.model));
}

function inCategory(models, category) {
  return category
    ? models.filter(entry => entry.category === category)
    : models;
}
