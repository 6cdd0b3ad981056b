import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { MapView } from '../../device/MapView';
import { useNamePin } from '../../hooks/usePlaceSearch';
import { Button, Header, Screen, Text } from '../shared';
import useStyles from './PinMap.styles';
import { whereabouts } from './PlaceRow';

const WORLD = { centre: { lat: 30, lng: 0 }, radiusKm: 4000 };
const START_RADIUS_KM = 20;

/** A map on which a tap drops a pin. With `radius`, a circle shows the pin's reach. */
export default function PinMap({ start, exact, radius, onChoose, onBack }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const naming = useNamePin({ exact });
  const { variables: pin, data: place } = naming;
  const isNamed = Boolean(place) && !place.unnamed;
  const markers = useMemo(() => {
    const element = <View style={styles.pin} />;
    return pin ? [{ ...pin, key: 'pin', label: t('place.pin'), element }] : [];
  }, [pin, styles, t]);

  let note = t(exact ? 'place.pinExact' : 'place.pinRounded');
  if (place) {
    note = isNamed ? whereabouts(place) : t('place.cannotName');
  }

  return (
    <Screen
      wide
      header={<Header title={t('place.dropPin')} onBack={onBack} />}
      footer={
        <>
          <View role="status" aria-live="polite">
            <Text variant="heading">
              {place?.name ?? t(pin ? 'place.pin' : 'place.tapMap')}
            </Text>
            <Text variant="caption">{note}</Text>
          </View>
          <Button
            title={t('place.usePin')}
            loading={naming.isPending}
            disabled={!isNamed}
            onPress={() => onChoose(place)}
          />
        </>
      }
    >
      <MapView
        style={styles.map}
        dark={isDark}
        initialCenter={start ?? WORLD.centre}
        initialRadiusKm={
          start ? (radius ?? START_RADIUS_KM) * 1.5 : WORLD.radiusKm
        }
        markers={markers}
        circle={pin && radius ? { ...pin, radiusKm: radius } : undefined}
        onPress={point => naming.mutate(point)}
        accessibilityLabel={t('place.map')}
        zoomInLabel={t('place.zoomIn')}
        zoomOutLabel={t('place.zoomOut')}
      />
    </Screen>
  );
}
