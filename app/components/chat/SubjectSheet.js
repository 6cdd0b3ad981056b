import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSubjects } from '../../hooks/useConversations';
import {
  Banner,
  BottomSheet,
  Button,
  ListingThumb,
  LoadingState,
  Price,
  Row,
} from '../shared';
import useStyles from './MessageButton.styles';

export default function SubjectSheet({
  userId,
  error,
  isBusy,
  onChoose,
  onClose,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const listings = useSubjects(userId);
  const problem = error ?? listings.error;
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
          disabled={isBusy}
          onPress={() => onChoose({ userId })}
          style={styles.subject}
        />
        {listings.items.map(listing => (
          <Row
            key={listing.id}
            left={<ListingThumb listing={listing} size={34} />}
            title={listing.title}
            subtitle={
              listing.price ? (
                <Price listing={listing} variant="label" />
              ) : undefined
            }
            disabled={isBusy}
            onPress={() => onChoose({ listingId: listing.id })}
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
