import { CHOICES } from '../../rules/filters.js';
import { brandKey, modelKey } from '../../rules/gear/brandLookup.js';
import { toEuroCents } from '../../rules/money/convert.js';
import { inList, piece } from '../db/statement.js';
import { hasAnyOf, isFromYear } from './traits.js';

/** The stored price of a listing that has none: it sorts last. */
export const NO_PRICE = 1e18;

// Stored prices went through the same division, so a limit is exact in the listing's own currency.
const euroCents = (minor, { currency = 'EUR' }, ctx) =>
  toEuroCents(minor, currency, ctx.rates);

/** The SQL of each filter in rules/filters.js, apart from `q`. */
const CONDITIONS = Object.entries({
  ...Object.fromEntries(
    Object.keys(CHOICES).map(name => [name, values => hasAnyOf(name, values)]),
  ),
  brand: names => piece`s.brand ${inList(names.map(brandKey).filter(Boolean))}`,
  model: names => piece`s.model ${inList(names.map(modelKey).filter(Boolean))}`,
  yearMin: isFromYear,
  sizeMin: size => piece`s.size >= ${size}`,
  sizeMax: size => piece`s.size <= ${size}`,
  priceMin: (...limit) =>
    piece`s.price >= ${euroCents(...limit)} and s.price < ${NO_PRICE}`,
  priceMax: (...limit) =>
    piece`s.price <= ${euroCents(...limit)} and s.price < ${NO_PRICE}`,
});

/** `{name, condition}` for each filter that is set. */
export const filterConditions = (ctx, filters) =>
  CONDITIONS.filter(
    ([name]) => filters[name] !== undefined && filters[name].length !== 0,
  ).map(([name, conditionFor]) => ({
    name,
    condition: conditionFor(filters[name], filters, ctx),
  }));

export const isUnexpired = ({ clock }) => piece`s.expires_at > ${clock.now()}`;
