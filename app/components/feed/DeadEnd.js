import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  DEFAULT_RADIUS_KM,
  DEFAULT_WANTED_RADIUS_KM,
  MAX_RADIUS_KM,
  RADII_KM,
} from '../../../rules/geo';
import { useLocationStore } from '../../context/location';
import { useChoosePlace } from '../../hooks/useChoosePlace';
import { useFormat } from '../../hooks/useFormat';
import { useNearby } from '../../hooks/useListingSearch';
import { useStartPost } from '../../hooks/useStartPost';
import { listingFromSearch } from '../../utils/listingFromSearch';
import PlaceRow, { placeKey, whereabouts } from '../location/PlaceRow';
import { Button, EmptyState, LoadingState, RowGroup } from '../shared';
import useStyles from './DeadEnd.styles';

/** The wider radii that each find more than the one before. */
const widerRadii = (byRadius, radius) =>
  RADII_KM.filter(
    (km, index) =>
      km > radius && byRadius[km] > (byRadius[RADII_KM[index - 1]] ?? 0),
  );

const BROAD_FILTERS = ['category', 'type', 'sort'];

/**
 * Stands where a search found nothing, and offers the ways on. `children` follow the wider radii.
 * `foundNear` is a place that the search names and that has what it asks for.
 */
export default function DeadEnd({ filters, foundNear, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { place, radius, setRadius } = useLocationStore();
  const choosePlace = useChoosePlace();
  const startPost = useStartPost();
  const { data, isLoading } = useNearby(filters, { enabled: Boolean(place) });
  const wider = place && data ? widerRadii(data.byRadius, radius) : [];
  const places = place && data ? data.places : [];
  const emptyKm = data?.byRadius[MAX_RADIUS_KM] === 0 ? MAX_RADIUS_KM : radius;
  const isNarrowed = Object.keys(filters).some(
    name => !BROAD_FILTERS.includes(name),
  );
  const texts = isNarrowed ? 'feed.noMatch' : 'feed.empty';
  const nothingFound = {
    title: t(`${texts}.title`),
    text: place
      ? t(`${texts}.within`, {
          radius: format.radius(emptyKm),
          place: place.name,
        })
      : t(`${texts}.anywhere`),
  };
  const message = foundNear
    ? {
        icon: 'location-outline',
        title: t('feed.noMatch.foundNear', { place: foundNear.name }),
      }
    : nothingFound;
  const hasBetterWay = Boolean(foundNear) || wider.length > 0 || isLoading;
  const post = type =>
    startPost(
      listingFromSearch(type, filters, {
        place,
        currency: format.currency,
        t,
        radius: place ? radius : DEFAULT_WANTED_RADIUS_KM,
      }),
    );

  return (
    <EmptyState category={filters.category?.[0]} {...message}>
      {wider.map((km, index) => (
        <Button
          key={km}
          variant={index === 0 ? 'primary' : 'secondary'}
          title={t('feed.empty.widen', {
            radius: format.radius(km),
            listings: t('feed.listings', { count: data.byRadius[km] }),
          })}
          onPress={() => setRadius(km)}
        />
      ))}
      {children}
      {isLoading && <LoadingState />}
      {places.length > 0 && (
        <RowGroup title={t('feed.empty.nearest')}>
          {places.map(other => (
            <PlaceRow
              key={placeKey(other)}
              place={other}
              subtitle={[whereabouts(other), format.distance(other.distanceKm)]
                .filter(Boolean)
                .join(' · ')}
              // Its count holds for the default radius.
              onPress={() => choosePlace('trip', other, DEFAULT_RADIUS_KM)}
            />
          ))}
        </RowGroup>
      )}
      <View style={styles.posting}>
        <Button
          variant={hasBetterWay ? 'secondary' : 'primary'}
          icon="megaphone-outline"
          title={t('feed.empty.postWanted')}
          onPress={() => post('wanted')}
        />
        {!isNarrowed && (
          <Button
            variant="secondary"
            icon="add"
            title={t('feed.empty.post')}
            onPress={() => post('sell')}
          />
        )}
      </View>
    </EmptyState>
  );
}
