import { CATALOGUE } from '../../rules/gear/catalogue';
import { readTitle } from '../../rules/gear/readTitle';
import { TEXT_LENGTH } from '../../rules/limits';
import { sizesAskedFor } from './readSearch';

const only = values => (values?.length === 1 ? values[0] : undefined);

function sizeOfBand(category, id) {
  const gear = CATALOGUE[category];
  const band = gear?.sizeBands.find(other => other.id === id);
  if (band?.letter) {
    return band.letter;
  }
  // An open-ended band names no size.
  if (band?.min > 0 && band.max < Infinity) {
    return band.measure === 'main' ? `${band.label} ${gear.unit}` : band.label;
  }
}

function wantedGear(filters, t) {
  const asked = only(sizesAskedFor(filters));
  const category = only(filters.category) ?? asked?.category;
  const [brand, model] = [filters.brand, filters.model].map(only);
  const bandSize = sizeOfBand(category, only(filters.sizeBand));
  const words = [brand, model, filters.q, !asked && bandSize].filter(Boolean);
  // "9 m²" alone would not say what is wanted.
  const said = readTitle(filters.q ?? '');
  if (category && words.length > 0 && !model && !said.category) {
    words.splice(brand ? 1 : 0, 0, t(`gear.category.${category}`));
  }
  return {
    category,
    title: words.join(' ').slice(0, TEXT_LENGTH.title.max),
    subtype: category && only(filters.subtype),
    brand,
    model,
    size: asked?.size ?? bandSize,
  };
}

/**
 * The listing fields that a search already answers. What was searched for
 * describes a Wanted listing; of something to sell it tells only the category.
 */
export function listingFromSearch(
  type,
  filters,
  { place, radius, currency, t },
) {
  const fields = {
    type,
    category: only(filters.category),
    location: place && !place.unnamed ? place : undefined,
    ...(type === 'wanted' && {
      radius,
      ...wantedGear(filters, t),
      ...(filters.priceMax && { price: filters.priceMax, currency }),
    }),
  };
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value),
  );
}
