import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../shared';

/** With `keepsCategory`, Filters offers another category but not "All gear". */
export default function FiltersButton({ keepsCategory }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Chip
      icon="options-outline"
      label={t('browse.filters.title')}
      onPress={() =>
        navigation.navigate('Filters', keepsCategory && { from: 'category' })
      }
    />
  );
}
