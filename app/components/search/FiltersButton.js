import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFiltersStore } from '../../context/filtersStore';
import { usePills } from '../../hooks/useFilterChoices';
import { useNarrowScreen } from '../../hooks/useNarrowScreen';
import { Chip } from '../shared';

/** Says how many filters apply, words aside. With `keepsCategory`, Filters offers another category but not "All gear". */
export default function FiltersButton({ keepsCategory }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filters = useFiltersStore(store => store.filters);
  const active = usePills(filters).filter(
    ({ name }) => name !== 'q' && !(keepsCategory && name === 'category'),
  );
  const isNarrow = useNarrowScreen();
  const title = t('browse.filters.title');
  return (
    <Chip
      icon="options-outline"
      label={isNarrow ? undefined : title}
      aria-label={active.length > 0 ? `${title} (${active.length})` : title}
      count={active.length || undefined}
      onPress={() =>
        navigation.navigate('Filters', keepsCategory && { from: 'category' })
      }
    />
  );
}
