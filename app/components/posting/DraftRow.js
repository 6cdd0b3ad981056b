import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDraftStore } from '../../context/drafts';
import { CachedImage } from '../../device/CachedImage';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { formParamsOf } from '../../hooks/useDrafts';
import { useFormat } from '../../hooks/useFormat';
import { Icon, IconButton, ListingThumb, Text } from '../shared';
import useStyles, { THUMB_SIZE } from './MyListings.styles';
import OwnRow from './OwnRow';
import { useDiscardDraft } from './useDiscardDraft';
import { useSendingText } from './useSendingText';

function Cover({ photo }) {
  const styles = useStyles();
  return <CachedImage uri={usePhotoUri(photo)} style={styles.thumb} />;
}

/** Where a draft stands, as [icon, colour, text]. */
function useStanding(draft) {
  const { t } = useTranslation();
  const format = useFormat();
  const isSending = useDraftStore(({ sending }) => sending[draft.id]);
  const sendingText = useSendingText(draft);
  const { state, setback, listingId, updatedAt } = draft;

  if (state === 'editing') {
    const text = listingId ? 'post.draft.unsavedEdit' : 'post.draft.edited';
    return [
      'create-outline',
      'muted',
      t(text, { when: format.timeAgo(updatedAt) }),
    ];
  }
  if (state === 'refused') {
    const lead = t(listingId ? 'post.draft.notSaved' : 'post.draft.notPosted');
    const reason = Object.values(setback.fields ?? {})[0] ?? setback.message;
    return ['alert-circle', 'danger', `${lead}: ${reason}`];
  }
  if (isSending) {
    return ['cloud-upload', 'accent', sendingText];
  }
  if (setback?.retryAt) {
    const time = format.dayAndTime(setback.retryAt);
    const text = t('post.draft.waitsForLimit', {
      reason: setback.message,
      time,
    });
    return ['time', 'warning', text];
  }
  const text = listingId ? 'post.draft.editWaits' : 'post.draft.waitsForSignal';
  return ['cloud-offline', 'warning', t(text)];
}

export default function DraftRow({ draft }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discard = useDiscardDraft();
  const [icon, color, standing] = useStanding(draft);
  const { values } = draft;
  const title = values.title.trim() || t('post.draft.untitled');
  const [cover] = values.photos;
  return (
    <OwnRow
      testID="own-draft"
      thumb={
        cover ? (
          <Cover photo={cover} />
        ) : (
          <ListingThumb
            listing={{ category: values.category ?? 'kite' }}
            size={THUMB_SIZE}
          />
        )
      }
      title={title}
      onPress={() => navigation.navigate('PostForm', formParamsOf(draft))}
      right={
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('post.draft.dropNamed', { title })}
          onPress={() => discard(draft)}
        />
      }
    >
      <View style={styles.standing}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="caption" color={color} style={styles.grow}>
          {standing}
        </Text>
      </View>
    </OwnRow>
  );
}
