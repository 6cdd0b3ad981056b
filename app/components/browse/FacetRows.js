import { useTranslation } from 'react-i18next';
import { CATALOGUE } from '../../../rules/gear/catalogue';
import { useTheme } from '../../context/theme';
import { facetChips } from '../../utils/facetChips';
import { facetHeading } from '../../utils/facets';
import { ChipRow, Skeleton } from '../shared';
import ChoiceRow from './ChoiceRow';

/** The facets of a category's page, in the order in which riders ask. */
export function facetsOf(category) {
  const { measures, sizeBands } = CATALOGUE[category];
  // Where one measure does not size it all, its sub-types are different things: a mast, a front wing.
  const typeLeads = Object.keys(measures).length !== 1;
  return [
    typeLeads && 'subtype',
    sizeBands.length > 0 && 'sizeBand',
    'brand',
    'model',
    'yearMin',
  ].filter(Boolean);
}

/** A row each for the first two facets. The others share a third, once something is chosen. */
export default function FacetRows({ names, isLoading, ...control }) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const [first, second, ...others] = names;
  const isNarrowed = names.some(name => control.filters[name]);
  const rows = [[first], [second], isNarrowed ? others : []];

  return rows.map((row, index) => {
    const parts = row
      .map(name => ({ name, chips: facetChips(name, control, t) }))
      .filter(({ chips }) => chips.length > 0);
    // Brands come with the counts. Their row keeps its place, so that the cards do not jump.
    if (isLoading && parts.length === 0 && row.length === 1) {
      return (
        <ChipRow key={index} label={facetHeading(row[0], control.filters, t)}>
          <Skeleton
            width={220}
            height={36}
            style={{ marginVertical: space.xs }}
          />
        </ChipRow>
      );
    }
    return (
      parts.length > 0 && (
        <ChoiceRow
          key={index}
          label={parts
            .map(({ name }) => facetHeading(name, control.filters, t))
            .join(' · ')}
          chips={parts.flatMap(({ name, chips }) =>
            chips.map(chip => ({ ...chip, id: `${name} ${chip.label}` })),
          )}
        />
      )
    );
  });
}
