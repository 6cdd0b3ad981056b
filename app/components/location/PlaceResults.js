import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { EmptyState, ErrorState, LoadingState, RowGroup } from '../shared';
import PlaceRow, { placeKey } from './PlaceRow';

/** Shows what usePlaceResults found. */
export default function PlaceResults({ results, onChoose, onDropPin }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (results.places.length > 0) {
    return (
      <RowGroup>
        {results.places.map(place => (
          <PlaceRow
            key={placeKey(place)}
            place={place}
            onPress={() => onChoose(place)}
          />
        ))}
      </RowGroup>
    );
  }
  if (results.error) {
    return <ErrorState error={results.error} onRetry={results.retry} />;
  }
  return results.isSettled ? (
    <EmptyState
      icon="search-outline"
      title={t('place.noneFound')}
      text={t(online ? 'place.noneFoundHint' : 'place.offline')}
      actions={[
        online && {
          title: t('place.dropPin'),
          icon: 'map-outline',
          onPress: onDropPin,
        },
      ]}
    />
  ) : (
    <LoadingState />
  );
}
