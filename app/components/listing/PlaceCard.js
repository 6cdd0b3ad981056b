import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { MapView } from '../../device/MapView';
import { useFormat } from '../../hooks/useFormat';
import { Button, Card, Text } from '../shared';
import useStyles from './PlaceCard.styles';

// The public point is at most this far from the true one.
const CIRCLE_KM = 1;
const VIEW_KM = 3;

/** The approximate place, and the date of posting. */
export default function PlaceCard({ listing, mapShown, onShowMap }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const format = useFormat();
  const { name, publicLat: lat, publicLng: lng } = listing.location;
  const circle = useMemo(() => ({ lat, lng, radiusKm: CIRCLE_KM }), [lat, lng]);
  const notes = [
    listing.type === 'wanted' &&
      listing.radius &&
      t('listing.lookingWithin', { radius: format.radius(listing.radius) }),
    t('listing.approximate'),
    t('listing.posted', { date: format.date(listing.publishedAt) }),
  ];
  return (
    <Card title={name}>
      {mapShown ? (
        <MapView
          key={`${lat} ${lng}`}
          interactive={false}
          dark={isDark}
          initialCenter={circle}
          initialRadiusKm={VIEW_KM}
          circle={circle}
          accessibilityLabel={t('listing.map', { place: name })}
          style={styles.map}
        />
      ) : (
        <View style={[styles.map, styles.waiting]}>
          <Button
            variant="plain"
            icon="map-outline"
            title={t('listing.showMap')}
            onPress={onShowMap}
          />
        </View>
      )}
      <Text variant="caption">{notes.filter(Boolean).join(' ')}</Text>
    </Card>
  );
}
