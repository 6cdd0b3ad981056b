import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Icon from './Icon';
import Text from './Text';

/** "★ 4.9 (31)", as text that can stand inside a longer line. */
export default function RatingSummary({ user, long }) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = user.ratingCount;
  if (!count) {
    return <Text variant="caption">{t('common.noRatings')}</Text>;
  }
  return (
    <Text variant="caption">
      <Icon name="star" size={13} color="star" />
      {` ${format.rating(user.ratingAverage)} (${long ? t('common.ratings', { count }) : count})`}
    </Text>
  );
}
