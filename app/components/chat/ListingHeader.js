import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListingThumb, Price, Text, Touchable } from '../shared';
import useStyles from './ListingHeader.styles';
import StatusBadge from './StatusBadge';

export default function ListingHeader({ listing }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = (
    <>
      <ListingThumb listing={listing} size={48} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {listing.title}
        </Text>
        <Price listing={listing} variant="label" numberOfLines={1} />
      </View>
      <View>
        <StatusBadge listing={listing} />
      </View>
    </>
  );
  return listing.status === 'deleted' ? (
    <View style={styles.header}>{content}</View>
  ) : (
    <Touchable
      accessibilityHint={t('chat.thread.openListing')}
      onPress={() => navigation.navigate('Listing', { id: listing.id })}
      style={styles.header}
    >
      {content}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}
