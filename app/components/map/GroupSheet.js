import { useTranslation } from 'react-i18next';
import { useFiltersStore } from '../../context/filtersStore';
import { useListings } from '../../hooks/useListingSearch';
import { afterModalCloses } from '../../utils/afterModalCloses';
import { BottomSheet, Button, ErrorState, LoadingState } from '../shared';
import { groupText } from './groupText';
import { BaseRow, GearRow } from './MapRows';

function GearWithin({ bounds, leave }) {
  const { t } = useTranslation();
  const filters = useFiltersStore(store => store.filters);
  const list = useListings({ ...filters, ...bounds });
  if (list.isLoading) {
    return <LoadingState />;
  }
  if (!list.firstPage) {
    return <ErrorState error={list.error} onRetry={list.refresh} />;
  }
  return (
    <>
      {list.items.map(listing => (
        <GearRow key={listing.id} listing={listing} leave={leave} />
      ))}
      {list.hasMore && (
        <Button
          variant="secondary"
          title={t(
            list.failedLoadingMore ? 'common.retry' : 'browse.facet.more',
          )}
          loading={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
    </>
  );
}

/** A group of pins, `{count, pins, bounds}`, as a list. */
export default function GroupSheet({ layer, group, onClose }) {
  const { t } = useTranslation();
  function leave(open) {
    onClose();
    afterModalCloses(open);
  }
  return (
    <BottomSheet
      visible
      title={groupText(layer, group.count, t)}
      onClose={onClose}
    >
      {layer === 'gear' ? (
        <GearWithin bounds={group.bounds} leave={leave} />
      ) : (
        group.pins.map(person => (
          <BaseRow key={person.id} person={person} leave={leave} />
        ))
      )}
    </BottomSheet>
  );
}
