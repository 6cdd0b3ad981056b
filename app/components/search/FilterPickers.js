import { useTranslation } from 'react-i18next';
import { CHOICES } from '../../../rules/filters';
import { RADII_KM } from '../../../rules/geo';
import { useActivePlace } from '../../hooks/useActivePlace';
import { useSorts } from '../../hooks/useFilterChoices';
import { useFormat } from '../../hooks/useFormat';
import { countFromYear, valueLabel, yearChoices } from '../../utils/facets';
import { Select } from '../shared';

const ANY = '';
const YEARS = 12;

const counted = (label, count) =>
  count === undefined ? label : `${label} (${count})`;

export function TypePicker({ filters, facets, onChange }) {
  const { t } = useTranslation();
  return (
    <Select
      label={t('browse.facet.type')}
      value={filters.type?.[0] ?? ANY}
      onChange={type => onChange({ type: type && [type] })}
      options={[
        { value: ANY, label: t('browse.facet.any') },
        ...CHOICES.type.map(value => ({
          value,
          label: counted(
            valueLabel('type', value, t),
            facets && (facets.type[value] ?? 0),
          ),
        })),
      ]}
    />
  );
}

export function YearPicker({ filters, facets, onChange }) {
  const { t } = useTranslation();
  return (
    <Select
      label={t('gear.field.year')}
      value={filters.yearMin ?? ANY}
      onChange={yearMin => onChange({ yearMin })}
      options={[
        { value: ANY, label: t('browse.facet.any') },
        ...yearChoices(YEARS, filters.yearMin)
          .reverse()
          .map(year => ({
            value: year,
            label: counted(
              t('browse.facet.yearMin', { year }),
              facets && countFromYear(facets.yearMin, year),
            ),
          })),
      ]}
    />
  );
}

export function RadiusPicker({ radius, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { place } = useActivePlace();
  return (
    place && (
      <Select
        label={t('browse.filters.radius')}
        hint={t('browse.filters.around', { place: place.name })}
        value={radius}
        onChange={onChange}
        options={RADII_KM.map(km => ({ value: km, label: format.radius(km) }))}
      />
    )
  );
}

export function SortPicker({ filters, onChange }) {
  const { t } = useTranslation();
  const { options, current } = useSorts(filters);
  return (
    <Select
      label={t('browse.sort.label')}
      value={current.value}
      onChange={sort => onChange({ sort })}
      options={options}
    />
  );
}
