import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useOpenListing } from '../../hooks/useListingCache';
import { sizeText } from '../../utils/gearText';
import {
  Badge,
  IconButton,
  ListingThumb,
  Price,
  StatusBadge,
  Text,
} from '../shared';
import useStyles, { THUMB_SIZE } from './MyListings.styles';
import OwnRow from './OwnRow';

const STATUS_TONES = { sold: 'positive', hidden: 'alert' };

export default function OwnListingRow({ listing, onActions }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenListing();
  const { title, status, type, saveCount, expiresAt } = listing;
  const note = [
    sizeText(listing),
    status === 'active'
      ? t('post.mine.until', { date: format.date(expiresAt) })
      : t('post.mine.posted', { when: format.timeAgo(listing.publishedAt) }),
    saveCount > 0 && t('post.mine.saves', { count: saveCount }),
  ];
  return (
    <OwnRow
      testID="own-listing"
      thumb={<ListingThumb listing={listing} size={THUMB_SIZE} />}
      title={title}
      onPress={() => open(listing)}
      right={
        <IconButton
          icon="ellipsis-vertical"
          color="muted"
          label={t('post.mine.actionsFor', { title })}
          onPress={() => onActions(listing)}
        />
      }
    >
      <View style={styles.line}>
        <Price listing={listing} />
        {type === 'wanted' && (
          <Badge label={t('gear.type.wanted')} tone="wanted" />
        )}
        <StatusBadge listing={listing} tone={STATUS_TONES[status]} />
      </View>
      <Text variant="small">{note.filter(Boolean).join(' · ')}</Text>
    </OwnRow>
  );
}
