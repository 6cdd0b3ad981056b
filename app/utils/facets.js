import { CHOICES, NAME_FILTERS } from '../../rules/filters';
import { CATALOGUE, FACTS } from '../../rules/gear/catalogue';
import { withLocalDecimals } from './gearText';

const BANDS = new Map(
  Object.values(CATALOGUE).flatMap(({ sizeBands, unit }) =>
    sizeBands.map(band => [
      band.id,
      { ...band, unit, label: withLocalDecimals(band.label) },
    ]),
  ),
);

const translated = prefix => (value, t) => t(`${prefix}.${value}`);
const asWritten = value => value;

function bandWithUnit(id) {
  const { label, measure, unit } = BANDS.get(id);
  return measure === 'main' ? `${label} ${unit}` : label;
}

const factLook = fact => ({
  heading: () => `gear.fact.${fact}.label`,
  label: translated(`gear.fact.${fact}`),
  values: gear => (gear?.facts.includes(fact) ? FACTS[fact] : []),
});

/**
 * How each filter with a list of values looks, in the order shown. One with a `heading` gets chips
 * under Filters. `values` gives those that a category has; `pill` is for labels that mean nothing
 * away from their heading.
 */
const LOOKS = {
  category: { label: translated('gear.categories') },
  type: { label: translated('gear.type') },
  sizeBand: {
    heading: category => `gear.sizeHeading.${category}`,
    label: id => BANDS.get(id).label,
    pill: bandWithUnit,
    values: gear => gear?.sizeBands.map(band => band.id) ?? [],
  },
  subtype: {
    heading: () => 'gear.field.subtype',
    label: translated('gear.subtype'),
    values: gear => gear?.subtypes ?? [],
  },
  condition: {
    heading: () => 'gear.field.condition',
    label: translated('gear.condition'),
    values: () => CHOICES.condition,
  },
  brand: { heading: () => 'gear.field.brand', label: asWritten },
  model: { heading: () => 'gear.field.model', label: asWritten },
  sellerKind: {
    heading: () => 'browse.facet.sellerKind',
    label: translated('gear.kind'),
    values: () => CHOICES.sellerKind,
  },
  ...Object.fromEntries(Object.keys(FACTS).map(fact => [fact, factLook(fact)])),
  repairs: {
    ...factLook('repairs'),
    pill: (value, t) =>
      t('browse.facet.repairs', { value: t(`gear.fact.repairs.${value}`) }),
  },
};

export const LIST_FILTERS = Object.keys(LOOKS);
export const CHIP_FILTERS = LIST_FILTERS.filter(name => LOOKS[name].heading);

export const categoryOf = filters => filters.category?.[0];

export const facetHeading = (name, filters, t) =>
  t(
    name === 'yearMin'
      ? 'gear.field.year'
      : LOOKS[name].heading(categoryOf(filters)),
  );

export const valueLabel = (name, value, t) => LOOKS[name].label(value, t);

export const pillLabel = (name, value, t) =>
  (LOOKS[name].pill ?? LOOKS[name].label)(value, t);

/** "23 kites", or "23 listings" without a category. */
export function countText(filters, count, t) {
  const category = categoryOf(filters);
  return t(category ? `gear.count.${category}` : 'feed.listings', { count });
}

/** The values to offer. Names are those with gear, commonest first; models wait for a brand. */
export function facetValues(name, filters, counts = {}) {
  if (!NAME_FILTERS.includes(name)) {
    return LOOKS[name].values(CATALOGUE[categoryOf(filters)]);
  }
  const found = name === 'model' && !filters.brand ? [] : Object.keys(counts);
  return [...new Set([...found, ...(filters[name] ?? [])])].sort(
    (a, b) => (counts[b] ?? 0) - (counts[a] ?? 0) || a.localeCompare(b),
  );
}

/** The changes that choose or drop one value. Models go when a brand goes. */
export function toggleValue(filters, name, value) {
  const chosen = filters[name] ?? [];
  if (!chosen.includes(value)) {
    return { [name]: [...chosen, value] };
  }
  return {
    [name]: chosen.filter(other => other !== value),
    ...(name === 'brand' && { model: null }),
  };
}

/** The years to offer as "this or newer", oldest first. */
export function yearChoices(span, chosen) {
  const thisYear = new Date().getFullYear();
  const years = Array.from({ length: span }, (_, age) => thisYear - age);
  return [...new Set([...years, chosen ?? thisYear])].sort();
}

/** The counts are cumulative, so a year without one has that of the next newer year. */
export const countFromYear = (counts, year) =>
  Math.max(
    0,
    ...Object.keys(counts)
      .filter(from => Number(from) >= year)
      .map(from => counts[from]),
  );
