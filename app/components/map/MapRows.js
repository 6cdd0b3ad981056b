import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useOpenListing } from '../../hooks/useListingCache';
import { unbroken } from '../../utils/gearText';
import { Avatar, Badge, ListingThumb, Price, Text, Touchable } from '../shared';
import useStyles from './MapRows.styles';

const atOnce = open => open();

/** `leave(open)` lets a sheet close before the listing opens. */
export function GearRow({ listing, leave = atOnce }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenListing();
  const { type, year, condition, distanceKm } = listing;
  const details = [
    year,
    condition && t(`gear.condition.${condition}`),
    Number.isFinite(distanceKm) && format.distance(distanceKm),
  ];
  return (
    <Touchable
      testID="map-listing"
      onPress={() => leave(() => open(listing))}
      style={styles.row}
    >
      <ListingThumb listing={listing} size={76} />
      <View style={styles.texts}>
        <View style={styles.priceLine}>
          {type === 'wanted' && (
            <Badge tone={type} label={t('gear.type.wanted')} />
          )}
          <Price listing={listing} />
        </View>
        <Text variant="label" numberOfLines={2}>
          {unbroken(listing.title)}
        </Text>
        <Text variant="small">{details.filter(Boolean).join(' · ')}</Text>
      </View>
    </Touchable>
  );
}

export function BaseRow({ person, leave = atOnce }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      testID="map-base"
      onPress={() =>
        leave(() => navigation.navigate('User', { id: person.id }))
      }
      style={styles.row}
    >
      <Avatar user={person} size={52} />
      <View style={styles.texts}>
        <Text weight="700" numberOfLines={2}>
          {person.displayName}
        </Text>
        <Text variant="caption">{t(`gear.kind.${person.kind}`)}</Text>
      </View>
    </Touchable>
  );
}
