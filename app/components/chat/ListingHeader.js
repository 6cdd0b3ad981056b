import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  ListingThumb,
  Price,
  StatusBadge,
  Text,
  Touchable,
} from '../shared';
import useStyles from './ListingHeader.styles';

/** What a conversation is about. An `action` stands at its right. */
export default function ListingHeader({ listing, action }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isThere = listing.status !== 'deleted';
  const Listing = isThere ? Touchable : View;
  return (
    <View style={styles.header}>
      <Listing
        style={styles.listing}
        {...(isThere && {
          accessibilityHint: t('chat.thread.openListing'),
          onPress: () => navigation.navigate('Listing', { id: listing.id }),
        })}
      >
        <ListingThumb listing={listing} size={48} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {listing.title}
          </Text>
          <View style={styles.facts}>
            <Price listing={listing} variant="label" numberOfLines={1} />
            <StatusBadge listing={listing} />
          </View>
        </View>
        {isThere && !action && (
          <Icon name="chevron-forward" size={18} color="muted" />
        )}
      </Listing>
      {action}
    </View>
  );
}
