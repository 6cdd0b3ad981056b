import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { RatingSummary, Text } from '../shared';

/** "School · ★ 4.9 (31) · since 2025". The `long` form spells out the ratings in place of the kind. */
export default function Standing({ user, long, twoLines }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Text variant="caption">
      {!long && `${t(`gear.kind.${user.kind}`)} · `}
      <RatingSummary user={user} long={long} />
      {twoLines ? '\n' : ' · '}
      {t('people.since', { year: format.year(user.createdAt) })}
    </Text>
  );
}
