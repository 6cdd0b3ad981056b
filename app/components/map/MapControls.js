import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFiltersStore } from '../../context/filtersStore';
import FilterPills from '../search/FilterPills';
import FiltersButton from '../search/FiltersButton';
import { Segmented } from '../shared';
import useStyles from './MapArea.styles';

const LAYERS = ['gear', 'people'];

export default function MapControls({ layer, onLayerChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { filters, change, replace } = useFiltersStore();
  return (
    <View style={styles.controls}>
      <View style={styles.switchLine}>
        <Segmented
          label={t('browse.map.layer')}
          options={LAYERS.map(value => ({
            value,
            label: t(`browse.map.${value}`),
          }))}
          value={layer}
          onChange={onLayerChange}
        />
        {layer === 'gear' && <FiltersButton />}
      </View>
      {layer === 'gear' && (
        <FilterPills
          filters={filters}
          onChange={change}
          onReset={() => replace({})}
        />
      )}
    </View>
  );
}
