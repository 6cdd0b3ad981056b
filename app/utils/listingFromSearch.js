import { CATALOGUE } from '../../rules/gear/catalogue';
import { TEXT_LENGTH } from '../../rules/limits';

const only = values => (values?.length === 1 ? values[0] : undefined);

function sizeOf(category, { sizeBand, sizeMin, sizeMax }) {
  const gear = CATALOGUE[category];
  const band = gear?.sizeBands.find(({ id }) => id === only(sizeBand));
  if (band?.letter) {
    return band.letter;
  }
  if (gear?.unit && sizeMin && sizeMax) {
    return `${[...new Set([sizeMin, sizeMax])].join('–')} ${gear.unit}`;
  }
  // An open-ended band names no size.
  if (band?.min > 0 && band.max < Infinity) {
    return band.measure === 'main' ? `${band.label} ${gear.unit}` : band.label;
  }
}

/**
 * The listing fields that a search already answers. What was searched for
 * describes a Wanted listing; of something to sell it tells only the category.
 */
export function listingFromSearch(type, filters, { place, radius, currency }) {
  const category = only(filters.category);
  const fields = {
    type,
    category,
    location: place && !place.unnamed ? place : undefined,
    ...(type === 'wanted' && {
      radius,
      title: filters.q?.trim().slice(0, TEXT_LENGTH.title.max),
      subtype: category && only(filters.subtype),
      brand: only(filters.brand),
      model: only(filters.model),
      size: sizeOf(category, filters),
      ...(filters.priceMax && { price: filters.priceMax, currency }),
    }),
  };
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value),
  );
}
