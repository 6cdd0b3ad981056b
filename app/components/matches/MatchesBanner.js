import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMatchSummary } from '../../hooks/useMatches';
import { Row, RowGroup } from '../shared';

export default function MatchesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasAny, unseen: count } = useMatchSummary();
  if (!hasAny) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon="sparkles"
        title={count > 0 ? t('matches.fresh', { count }) : t('matches.title')}
        subtitle={t('matches.about')}
        onPress={() => navigation.navigate('Matches')}
      />
    </RowGroup>
  );
}
