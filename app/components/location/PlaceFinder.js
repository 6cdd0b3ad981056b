import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '../../../rules/limits';
import { useLocationStore } from '../../context/location';
import { isSamePlace, usePlaceResults } from '../../hooks/usePlaceSearch';
import {
  Header,
  OfflineBanner,
  Row,
  RowGroup,
  Screen,
  SearchField,
} from '../shared';
import PinMap from './PinMap';
import PlaceResults from './PlaceResults';
import PlaceRow, { placeKey } from './PlaceRow';

/**
 * Finds a place by name, among recent trips or on a map. `settings` stay under
 * the search field; `shortcuts`, `children` and `footer` give way to its results,
 * among which the `busiest` places rank high.
 */
export default function PlaceFinder({
  title,
  placeholder,
  listTitle,
  current,
  mapStart,
  exact,
  radius,
  busiest,
  autoFocus,
  settings,
  shortcuts,
  footer,
  onChoose,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [onMap, setOnMap] = useState(false);
  const recentTrips = useLocationStore(state => state.recentTrips);
  const results = usePlaceResults(text, busiest);
  const searching = text.trim() !== '';

  function chooseBest() {
    if (results.isSettled && results.places.length > 0) {
      onChoose(results.places[0]);
    }
  }

  if (onMap) {
    return (
      <PinMap
        start={mapStart}
        exact={exact}
        radius={radius}
        onChoose={onChoose}
        onBack={() => setOnMap(false)}
      />
    );
  }
  return (
    <Screen
      scroll
      header={
        <>
          <Header close title={title} onBack={onClose} />
          <OfflineBanner text={t('place.offline')} />
        </>
      }
      footer={!searching && footer}
    >
      <SearchField
        label={t('place.search')}
        placeholder={placeholder ?? t('place.searchHint')}
        maxLength={TEXT_LENGTH.query.max}
        autoFocus={autoFocus}
        value={text}
        onChangeText={setText}
        onSubmitEditing={chooseBest}
      />
      {settings}
      {searching ? (
        <PlaceResults
          results={results}
          onChoose={onChoose}
          onDropPin={() => setOnMap(true)}
        />
      ) : (
        <>
          {shortcuts}
          <RowGroup title={listTitle}>
            {recentTrips.map(trip => (
              <PlaceRow
                key={placeKey(trip)}
                icon="time-outline"
                place={trip}
                current={isSamePlace(trip, current)}
                onPress={() => onChoose(trip)}
              />
            ))}
            <Row
              icon="map-outline"
              title={t('place.dropPin')}
              onPress={() => setOnMap(true)}
            />
          </RowGroup>
          {children}
        </>
      )}
    </Screen>
  );
}
