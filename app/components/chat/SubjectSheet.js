import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePersonListings } from '../../hooks/usePeople';
import {
  Banner,
  BottomSheet,
  Button,
  ListingThumb,
  LoadingState,
  Price,
  Row,
} from '../shared';
import useStyles from './SubjectSheet.styles';

/** `onChoose` gets one of the person's listings, or nothing for a general question. */
export default function SubjectSheet({ userId, onChoose, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const listings = usePersonListings(userId);
  const problem =
    (!listings.firstPage || listings.failedLoadingMore) && listings.error;
  return (
    <BottomSheet
      visible
      title={t('chat.subject.title')}
      onClose={onClose}
      footer={problem && <Banner tone="danger" text={problem.message} />}
    >
      <View>
        <Row
          icon="chatbubble-ellipses-outline"
          title={t('chat.general')}
          subtitle={t('chat.subject.generalHint')}
          onPress={() => onChoose()}
          style={styles.subject}
        />
        {listings.items.map(listing => (
          <Row
            key={listing.id}
            left={<ListingThumb listing={listing} size={34} />}
            title={listing.title}
            titleLines={2}
            subtitle={
              listing.price ? (
                <Price listing={listing} variant="label" />
              ) : undefined
            }
            onPress={() => onChoose(listing)}
            style={styles.subject}
          />
        ))}
      </View>
      {listings.isLoading && <LoadingState />}
      {listings.hasMore && (
        <Button
          variant="plain"
          title={t('chat.subject.more')}
          loading={listings.isLoadingMore}
          onPress={listings.loadMore}
        />
      )}
    </BottomSheet>
  );
}
