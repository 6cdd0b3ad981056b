import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyMatches } from '../../hooks/useMatches';
import { useMe } from '../../hooks/useMe';
import { useStartPost } from '../../hooks/useStartPost';
import {
  EmptyState,
  Header,
  ListingGrid,
  OfflineBanner,
  Screen,
  SignInPrompt,
} from '../shared';
import useStyles from './MatchesScreen.styles';

function MatchGrid() {
  const styles = useStyles();
  const { t } = useTranslation();
  const startPost = useStartPost();
  const { list, newIds } = useMyMatches();
  const noteOf = useCallback(
    ({ id, wanted }) =>
      t(newIds.includes(id) ? 'matches.fitsNew' : 'matches.fits', {
        title: wanted.title,
      }),
    [newIds, t],
  );
  return (
    <ListingGrid
      testID="matches"
      list={list}
      noteOf={noteOf}
      contentContainerStyle={styles.grid}
      empty={
        <EmptyState
          icon="sparkles-outline"
          title={t('matches.empty.title')}
          text={t('matches.empty.text')}
          actions={[
            {
              title: t('matches.empty.post'),
              onPress: () => startPost({ type: 'wanted' }),
            },
          ]}
        />
      }
    />
  );
}

export default function MatchesScreen() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen wide header={<Header title={t('matches.title')} />}>
      <OfflineBanner />
      {me ? (
        <MatchGrid />
      ) : (
        <SignInPrompt
          icon="sparkles-outline"
          title={t('matches.visitor.title')}
          text={t('matches.visitor.text')}
        />
      )}
    </Screen>
  );
}
