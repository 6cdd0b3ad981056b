import { useTranslation } from 'react-i18next';
import { DEFAULT_RADIUS_KM, RADII_KM } from '../../../rules/geo';
import { useLocationStore } from '../../context/location';
import { useChoosePlace } from '../../hooks/useChoosePlace';
import { useFormat } from '../../hooks/useFormat';
import { useBusiestPlaces } from '../../hooks/useListingSearch';
import { usePosition } from '../../hooks/usePosition';
import { Button, Field, RowGroup, Segmented } from '../shared';
import HomeSpotRow from './HomeSpotRow';
import PlaceFinder from './PlaceFinder';
import PlaceRow, { placeKey } from './PlaceRow';
import PositionRow, { PositionProblem } from './PositionRow';

export default function LocationPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { mode, place, radius, setRadius, clear } = useLocationStore();
  const choosePlace = useChoosePlace();
  const position = usePosition();
  // The counts hold for the default radius only.
  const busiest = useBusiestPlaces().map(({ count, ...busy }) =>
    radius === DEFAULT_RADIUS_KM ? { ...busy, count } : busy,
  );
  const close = () => navigation.goBack();
  const chooseAs = chosenMode => chosen => {
    choosePlace(chosenMode, chosen);
    close();
  };

  return (
    <PlaceFinder
      title={t('place.title')}
      placeholder={t('place.tripHint')}
      listTitle={t('place.trip')}
      autoFocus={route.params?.focus === 'search'}
      current={mode === 'trip' ? place : null}
      mapStart={place}
      radius={radius}
      busiest={busiest}
      onChoose={chooseAs('trip')}
      onClose={close}
      settings={
        <Field label={t('place.radius')}>
          <Segmented
            label={t('place.radius')}
            value={radius}
            onChange={setRadius}
            options={RADII_KM.map(km => ({
              value: km,
              label: format.radius(km),
            }))}
          />
        </Field>
      }
      shortcuts={
        <>
          <RowGroup>
            <PositionRow
              title={t('place.nearMe')}
              subtitle={mode === 'nearMe' ? place.name : t('place.rounded')}
              current={mode === 'nearMe'}
              position={position}
              onFound={chooseAs('nearMe')}
            />
            <HomeSpotRow
              current={mode === 'home'}
              onChoose={chooseAs('home')}
            />
            <PlaceRow
              icon="earth"
              title={t('common.worldwide')}
              current={!place}
              onPress={() => {
                clear();
                close();
              }}
            />
          </RowGroup>
          <PositionProblem
            position={position}
            instead={t('place.homeOrTripInstead')}
          />
        </>
      }
      footer={
        place && (
          <Button
            title={t('place.showWithin', {
              radius: format.radius(radius),
              place: place.name,
            })}
            onPress={close}
          />
        )
      }
    >
      {busiest.length > 0 && (
        <RowGroup title={t('place.busiest')}>
          {busiest.map(busy => (
            <PlaceRow
              key={placeKey(busy)}
              place={busy}
              onPress={() => chooseAs('trip')(busy)}
            />
          ))}
        </RowGroup>
      )}
    </PlaceFinder>
  );
}
