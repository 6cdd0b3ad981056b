import { changeFilters } from '../context/filtersStore';
import { LIST_FILTERS, pillLabel, toggleValue } from './facets';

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
    ...LIST_FILTERS.flatMap(name =>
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
