import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { facetChips } from '../../utils/facetChips';
import { facetHeading } from '../../utils/facets';
import { Chip, ChipRow, Text } from '../shared';

const SHOWN_AT_FIRST = 8;

/** One facet's values under its heading, of which several can be chosen. */
export default function FacetChips({ name, ...control }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const chips = facetChips(name, control, t);
  if (chips.length === 0) {
    return null;
  }
  const label = facetHeading(name, control.filters, t);
  const shown = chips.filter(
    (chip, index) => showsAll || index < SHOWN_AT_FIRST || chip.selected,
  );
  return (
    <View role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <ChipRow wrap>
        {shown.map(chip => (
          <Chip key={chip.label} {...chip} />
        ))}
        {shown.length < chips.length && (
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
