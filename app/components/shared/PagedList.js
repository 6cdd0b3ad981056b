import { FlatList, RefreshControl } from 'react-native';
import { useTheme } from '../../context/theme';
import { useBottomRoom } from './Screen';
import { ErrorState, LoadingState } from './States';

const idOf = item => item.id;

function Footer({ list }) {
  if (list.isLoadingMore) {
    return <LoadingState />;
  }
  return list.failedLoadingMore ? (
    <ErrorState error={list.error} onRetry={list.loadMore} />
  ) : null;
}

/** Shows what usePagedList gives, in all its states. Further props are FlatList's. */
export default function PagedList({
  list,
  header,
  empty,
  loading = <LoadingState />,
  contentContainerStyle,
  ...props
}) {
  const { colors } = useTheme();
  const paddingBottom = useBottomRoom();
  const failure = list.error && !list.firstPage && (
    <ErrorState error={list.error} onRetry={list.refresh} />
  );
  return (
    <FlatList
      data={list.items}
      keyExtractor={idOf}
      ListHeaderComponent={header}
      ListEmptyComponent={list.isLoading ? loading : failure || empty}
      ListFooterComponent={<Footer list={list} />}
      onEndReached={list.failedLoadingMore ? undefined : list.loadMore}
      onEndReachedThreshold={1.5}
      refreshControl={
        list.refresh && (
          <RefreshControl
            refreshing={list.isRefreshing}
            onRefresh={list.refresh}
            tintColor={colors.accent}
            colors={[colors.primary]}
          />
        )
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      contentContainerStyle={[{ paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}
