import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KIND_ICONS } from '../../constants/icons';
import { useTheme } from '../../context/theme';
import { MapView } from '../../device/MapView';
import { Card, Icon } from '../shared';
import useStyles from './BaseCard.styles';

const VIEW_KM = 6;

/** The base of a school or shop on a small map. */
export default function BaseCard({ user }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { kind, displayName, businessAddressCity: city } = user;
  const { name, lat, lng } = user.homeSpot;
  const markers = useMemo(
    () => [
      {
        key: 'base',
        lat,
        lng,
        label: displayName,
        element: (
          <View style={styles.pin}>
            <Icon name={KIND_ICONS[kind]} size={18} color="onFill" />
          </View>
        ),
      },
    ],
    [displayName, kind, lat, lng, styles],
  );
  return (
    <Card title={name.includes(city) ? name : `${name}, ${city}`}>
      <MapView
        key={`${lat} ${lng}`}
        interactive={false}
        dark={isDark}
        initialCenter={{ lat, lng }}
        initialRadiusKm={VIEW_KM}
        markers={markers}
        accessibilityLabel={t('people.profile.baseMap', { place: name })}
        style={styles.map}
      />
    </Card>
  );
}
