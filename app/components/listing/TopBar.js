import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { useShare } from '../../hooks/useShare';
import SaveButton from '../people/SaveButton';
import { IconButton, Text } from '../shared';
import useStyles from './TopBar.styles';

const PUBLIC_STATES = ['active', 'sold'];

/** Round buttons over the photo, on a `solid` bar once it has scrolled away. */
export default function TopBar({ listing, isOwner, solid }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { shareListing } = useShare();
  return (
    <View pointerEvents="box-none" style={[styles.top, solid && styles.solid]}>
      <View style={[!solid && styles.statusBar, { height: top }]} />
      <View pointerEvents="box-none" style={styles.bar}>
        <IconButton
          variant="floating"
          icon="arrow-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <View aria-hidden pointerEvents="none" style={styles.title}>
          {solid && (
            <Text
              variant="heading"
              color="onFill"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {listing.title}
            </Text>
          )}
        </View>
        {PUBLIC_STATES.includes(listing.status) && (
          <IconButton
            variant="floating"
            icon="share-outline"
            label={t('listing.share')}
            onPress={() => shareListing(listing)}
          />
        )}
        {!isOwner && <SaveButton listing={listing} />}
      </View>
    </View>
  );
}
