import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListing } from '../../hooks/useListing';
import { Banner, IconButton, Skeleton } from '../shared';
import useStyles from './MapArea.styles';
import { BaseRow, GearRow } from './MapRows';

function PinnedGear({ id }) {
  const { t } = useTranslation();
  const { listing, isGone, error, retry } = useListing(id);
  if (isGone || (listing && listing.status !== 'active')) {
    return <Banner text={t('browse.map.gone')} />;
  }
  if (listing) {
    return <GearRow listing={listing} />;
  }
  return error ? (
    <Banner
      tone="danger"
      text={error.message}
      action={{ title: t('common.retry'), onPress: () => retry() }}
    />
  ) : (
    <Skeleton height={76} />
  );
}

export default function MiniCard({ layer, pin, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <View style={styles.cardBody}>
        {layer === 'gear' ? (
          <PinnedGear id={pin.id} />
        ) : (
          <BaseRow person={pin} />
        )}
      </View>
      <IconButton
        icon="close"
        color="muted"
        label={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}
