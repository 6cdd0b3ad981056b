import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/theme';

export default function Spinner() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessible
      // On phones this component ignores aria-label.
      accessibilityLabel={t('common.loading')}
      color={colors.accent}
    />
  );
}
