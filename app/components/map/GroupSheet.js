import { useTranslation } from 'react-i18next';
import { useFiltersStore } from '../../context/filtersStore';
import { useListings } from '../../hooks/useListingSearch';
import { afterModalCloses } from '../../utils/afterModalCloses';
import MoreButton from '../listing/MoreButton';
import { BottomSheet, ErrorState, LoadingState } from '../shared';
import { groupText } from './groupText';
import { BaseRow, GearRow } from './MapRows';

function GearWithin({ bounds, leave }) {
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
      <MoreButton list={list} />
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
