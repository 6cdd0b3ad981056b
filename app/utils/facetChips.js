import { MAX_FILTER_VALUES } from '../../rules/filters';
import {
  countFromYear,
  facetValues,
  toggleValue,
  valueLabel,
  yearChoices,
} from './facets';

const YEARS = 7;

/** "This year or newer". A tap replaces the chosen year, so each count is the whole result. */
const yearChips = ({ filters: { yearMin }, facets, onChange }, t) =>
  yearChoices(YEARS, yearMin).map(year => ({
    label: t('browse.facet.yearChip', { year }),
    count: facets && countFromYear(facets.yearMin, year),
    selected: year === yearMin,
    onPress: () => onChange({ yearMin: year === yearMin ? null : year }),
  }));

/** Beside a chosen value, a tap adds to the results, so the others' counts read "+14". */
function valueChips(name, { filters, facets, onChange }, t) {
  const counts = facets?.[name];
  const chosen = filters[name] ?? [];
  return facetValues(name, filters, counts).map(value => {
    const selected = chosen.includes(value);
    const count = counts && (counts[value] ?? 0);
    const adds = count > 0 && chosen.length > 0 && !selected;
    return {
      label: valueLabel(name, value, t),
      count: adds ? `+${count}` : count,
      selected,
      disabled: !selected && chosen.length >= MAX_FILTER_VALUES,
      onPress: () => onChange(toggleValue(filters, name, value)),
    };
  });
}

/** Chip's props for each value of one facet. `control` is `{filters, facets, onChange}`. */
export const facetChips = (name, control, t) =>
  name === 'yearMin' ? yearChips(control, t) : valueChips(name, control, t);
