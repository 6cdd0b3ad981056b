import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFiltersStore } from '../../context/filtersStore';
import { useSorts } from '../../hooks/useFilterChoices';
import { countText } from '../../utils/facets';
import { ActionSheet, Chip, Icon, Skeleton, Text } from '../shared';
import FiltersButton from './FiltersButton';
import useStyles from './Results.styles';

function SortButton({ filters }) {
  const { t } = useTranslation();
  const change = useFiltersStore(store => store.change);
  const { options, current } = useSorts(filters);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={current.label}
        aria-label={t('browse.sort.current', { sort: current.label })}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('browse.sort.label')}
        onClose={() => setOpen(false)}
        actions={options.map(({ value, label }) => ({
          label,
          right: value === current.value && (
            <Icon name="checkmark" color="accent" />
          ),
          onPress: () => change({ sort: value }),
        }))}
      />
    </>
  );
}

/** "23 kites", then Filters, the sort and the way to the map. */
export default function ResultsBar({ filters, facets, keepsCategory }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.total}>
        {facets.isLoading && <Skeleton width={72} />}
        {facets.data && (
          <Text
            role="heading"
            aria-level={2}
            aria-live="polite"
            weight="700"
            color={facets.isPlaceholderData ? 'muted' : 'text'}
          >
            {countText(filters, facets.data.total, t)}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        <FiltersButton keepsCategory={keepsCategory} />
        <SortButton filters={filters} />
        <Chip
          icon="map-outline"
          aria-label={t('browse.showOnMap')}
          onPress={() => navigation.navigate('Map', { layer: 'gear' })}
        />
      </View>
    </View>
  );
}
