import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFiltersStore } from '../../context/filtersStore';
import { useActivePlace } from '../../hooks/useActivePlace';
import { useFacets, useListings } from '../../hooks/useListingSearch';
import {
  Header,
  ListingGrid,
  OfflineBanner,
  PlacePill,
  Screen,
} from '../shared';
import CategoryTiles from './CategoryTiles';
import DeadEnd from './DeadEnd';
import FeedBar from './FeedBar';
import FeedHeading from './FeedHeading';
import Welcome from './Welcome';

export default function FeedScreen() {
  const { t } = useTranslation();
  const { place, area } = useActivePlace();
  const type = useFiltersStore(({ filters }) => filters.type);
  const category = useFiltersStore(({ filters }) => filters.category);
  const replaceFilters = useFiltersStore(({ replace }) => replace);
  // The Feed obeys only the filters that it shows, and hands the Map just those.
  const filters = { type, category };
  const change = changes => replaceFilters({ ...filters, ...changes });
  const list = useListings(filters);
  const counts = useFacets(filters, 'total', { placeholderData: undefined });
  const grid = useRef(null);
  useScrollToTop(grid);
  useEffect(() => {
    grid.current?.scrollToOffset({ offset: 0, animated: false });
  }, [area]);

  function refresh() {
    counts.refetch();
    return list.refresh();
  }

  return (
    <Screen
      wide
      header={
        <>
          <Header logo title={t('common.appName')} right={<PlacePill />} />
          <OfflineBanner />
          <FeedBar />
        </>
      }
    >
      <ListingGrid
        ref={grid}
        testID="feed"
        list={{ ...list, refresh }}
        header={
          <>
            {!place && <Welcome />}
            <CategoryTiles
              chosen={category ?? []}
              onChange={chosen => change({ category: chosen })}
            />
            <FeedHeading
              filters={filters}
              counts={counts}
              list={list}
              onChange={change}
              onRetry={refresh}
            />
          </>
        }
        empty={<DeadEnd filters={filters} />}
      />
    </Screen>
  );
}
