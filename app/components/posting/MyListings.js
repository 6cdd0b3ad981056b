import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrafts } from '../../hooks/useDrafts';
import { useOwnListings, useOwnSummary } from '../../hooks/useOwnListings';
import { useStartPost } from '../../hooks/useStartPost';
import {
  ActionSheet,
  Banner,
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
} from '../shared';
import DraftRow from './DraftRow';
import useStyles from './MyListings.styles';
import { RenewAll, UnsentNotice } from './MyListingsNotices';
import OwnListingRow from './OwnListingRow';
import { useOwnerActions } from './useOwnerActions';

const TABS = ['active', 'paused', 'sold', 'draft'];
const TABS_WHEN_FILLED = ['expired', 'hidden'];

/** The owner's listings by state, and the drafts on this device, below `header`. */
export default function MyListings({ header }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const startPost = useStartPost();
  const [chosenTab, setTab] = useState('active');
  const [acting, setActing] = useState(null);
  const { actionsFor, sheet } = useOwnerActions();
  const drafts = useDrafts();
  const counts = { ...useOwnSummary()?.counts, draft: drafts.length };
  const tabs = [...TABS, ...TABS_WHEN_FILLED.filter(name => counts[name] > 0)];
  const tab = tabs.includes(chosenTab) ? chosenTab : 'active';
  const showsDrafts = tab === 'draft';
  const listings = useOwnListings(showsDrafts ? 'active' : tab);

  const top = (
    <>
      {header}
      <ChipRow wrap style={styles.tabs}>
        {tabs.map(name => (
          <Chip
            key={name}
            role="radio"
            label={t(`post.mine.tab.${name}`)}
            count={counts[name] || undefined}
            selected={name === tab}
            onPress={() => setTab(name)}
          />
        ))}
      </ChipRow>
      {!showsDrafts && (
        <UnsentNotice drafts={drafts} onShow={() => setTab('draft')} />
      )}
      {counts.expired > 0 && ['active', 'expired'].includes(tab) && (
        <RenewAll count={counts.expired} />
      )}
      {tab === 'hidden' && (
        <Banner text={t('post.mine.hiddenText')} style={styles.notice} />
      )}
    </>
  );

  return (
    <>
      <PagedList
        list={showsDrafts ? { items: drafts } : listings}
        header={top}
        renderItem={({ item }) =>
          showsDrafts ? (
            <DraftRow draft={item} />
          ) : (
            <OwnListingRow listing={item} onActions={setActing} />
          )
        }
        empty={
          TABS.includes(tab) ? (
            <EmptyState
              title={t(`post.mine.empty.${tab}.title`)}
              text={t(`post.mine.empty.${tab}.text`)}
              actions={[
                tab === 'active' && {
                  title: t('post.mine.post'),
                  onPress: () => startPost(),
                },
              ]}
            />
          ) : null
        }
      />
      {acting && (
        <ActionSheet
          visible
          title={acting.title}
          actions={actionsFor(acting)}
          onClose={() => setActing(null)}
        />
      )}
      {sheet}
    </>
  );
}
