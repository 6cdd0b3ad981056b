import { create } from 'zustand';
import { FACTS } from '../../rules/gear/catalogue';

// These mean something only within the category they were chosen for.
const WITHIN_CATEGORY = [
  'subtype',
  'sizeBand',
  'brand',
  'model',
  ...Object.keys(FACTS),
];

const isSet = value => (value ?? '') !== '' && value.length !== 0;

/** `filters` with `changes` made. A null, blank or empty value removes its filter. */
export function changeFilters(filters, changes) {
  const leavesCategory =
    'category' in changes &&
    String(changes.category ?? '') !== String(filters.category ?? '');
  const outdated = leavesCategory ? WITHIN_CATEGORY : [];
  const kept = Object.entries(filters).filter(
    ([name]) => !outdated.includes(name),
  );
  return Object.fromEntries(
    Object.entries({ ...Object.fromEntries(kept), ...changes }).filter(
      ([, value]) => isSet(value),
    ),
  );
}

/**
 * The current filters and `sort`, named as in rules/filters.js. Choices and
 * names are arrays. Each launch starts with none.
 */
export const useFiltersStore = create(set => ({
  filters: {},
  change: changes =>
    set(({ filters }) => ({ filters: changeFilters(filters, changes) })),
  replace: filters => set({ filters: changeFilters({}, filters) }),
}));
