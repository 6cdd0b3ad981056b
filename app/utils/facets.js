import { CHOICES, NAME_FILTERS } from '../../rules/filters';
import { CATALOGUE, FACTS } from '../../rules/gear/catalogue';
import { changeFilters } from '../context/filtersStore';

const BANDS = new Map(
  Object.values(CATALOGUE).flatMap(({ sizeBands, unit }) =>
    sizeBands.map(band => [band.id, { ...band, unit }]),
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
 * How each filter with a list of values looks, in the order of its pills. `values` gives those
 * that a category has; `pill` is for labels that mean nothing away from their heading.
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
  brand: { heading: () => 'gear.field.brand', label: asWritten },
  model: { heading: () => 'gear.field.model', label: asWritten },
  condition: {
    heading: () => 'gear.field.condition',
    label: translated('gear.condition'),
    values: () => CHOICES.condition,
  },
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

export const categoryOf = filters => filters.category?.[0];

export const facetHeading = (name, filters, t) =>
  t(LOOKS[name].heading(categoryOf(filters)));

export const valueLabel = (name, value, t) => LOOKS[name].label(value, t);

export const pillLabel = (name, value, t) =>
  (LOOKS[name].pill ?? LOOKS[name].label)(value, t);

/** "23 kites", or "23 listings" without a category. */
export function countText(filters, count, t) {
  const category = categoryOf(filters);
  return t(category ? `gear.count.${category}` : 'browse.listings', { count });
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

function priceLabel({ priceMin, priceMax }, { t, format }) {
  const price = minor => format.price(minor, format.currency);
  if (priceMax === undefined) {
    return t('browse.facet.priceMin', { price: price(priceMin) });
  }
  return priceMin === undefined
    ? t('common.upTo', { price: price(priceMax) })
    : `${price(priceMin)} – ${price(priceMax)}`;
}

/** One `{name, key, label, removal}` for each thing that narrows a search. `removal` is a change. */
export function pillsOf(filters, { t, format }) {
  const { q, yearMin, priceMin, priceMax } = filters;
  const whole = (name, label, removal = { [name]: null }) => ({
    name,
    key: name,
    label,
    removal,
  });
  return [
    q && whole('q', t('browse.facet.query', { query: q })),
    ...Object.keys(LOOKS).flatMap(name =>
      (filters[name] ?? []).map(value => ({
        name,
        key: `${name}:${value}`,
        label: pillLabel(name, value, t),
        removal: toggleValue(filters, name, value),
      })),
    ),
    yearMin && whole('yearMin', t('browse.facet.yearMin', { year: yearMin })),
    (priceMin ?? priceMax) !== undefined &&
      whole('price', priceLabel(filters, { t, format }), {
        priceMin: null,
        priceMax: null,
      }),
  ].filter(Boolean);
}

/** The search with each filter in turn left out whole, as `{name, label, filters}`. */
export function searchesWithOneFewer(filters, words) {
  const pills = pillsOf(filters, words);
  return [...new Set(pills.map(pill => pill.name))].map(name => {
    const own = pills.filter(pill => pill.name === name);
    return {
      name,
      label: name === 'q' ? filters.q : own.map(pill => pill.label).join(', '),
      filters: changeFilters(filters, { ...own[0].removal, [name]: null }),
    };
  });
}
