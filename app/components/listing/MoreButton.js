import { useTranslation } from 'react-i18next';
import { Button } from '../shared';

/** Loads the next page of a list from usePagedList that does not scroll by itself. */
export default function MoreButton({ list }) {
  const { t } = useTranslation();
  return (
    list.hasMore && (
      <Button
        variant="plain"
        title={t(list.failedLoadingMore ? 'common.retry' : 'listing.more')}
        loading={list.isLoadingMore}
        onPress={list.loadMore}
      />
    )
  );
}
