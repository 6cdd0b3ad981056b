import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_FILTER_VALUES } from '../../../rules/filters';
import {
  facetHeading,
  facetValues,
  toggleValue,
  valueLabel,
} from '../../utils/facets';
import { Chip, ChipRow, Text } from '../shared';
import ChoiceRow from './ChoiceRow';

const SHOWN_WRAPPED = 12;

/**
 * One facet's values, of which several can be chosen. Beside a chosen value, a tap
 * adds to the results instead of replacing them, so the others' counts read "+14".
 */
export default function FacetChips({ name, filters, facets, onChange, wrap }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(!wrap);
  const counts = facets?.[name];
  const chosen = filters[name] ?? [];
  const values = facetValues(name, filters, counts);
  const shown = values.filter(
    (value, index) =>
      showsAll || index < SHOWN_WRAPPED || chosen.includes(value),
  );
  if (values.length === 0) {
    return null;
  }

  function chipFor(value) {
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
  }

  const label = facetHeading(name, filters, t);
  const chips = shown.map(chipFor);
  if (!wrap) {
    return <ChoiceRow label={label} chips={chips} />;
  }
  return (
    <View role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <ChipRow wrap>
        {chips.map(chip => (
          <Chip key={chip.label} {...chip} />
        ))}
        {shown.length < values.length && (
          <Chip
            label={t('browse.facet.more')}
            trailingIcon="chevron-down"
            onPress={() => setShowsAll(true)}
          />
        )}
      </ChipRow>
    </View>
  );
}
