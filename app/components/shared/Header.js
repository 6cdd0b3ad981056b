import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import GearIcon from './GearIcon';
import useStyles from './Header.styles';
import IconButton from './IconButton';
import Text from './Text';
import { useBackButton } from './useBackButton';

/** The blue bar. It starts with the `logo` on a tab's first screen, and elsewhere with Back or `close`. */
export default function Header({
  title,
  logo,
  close,
  onBack,
  right,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  useBackButton(onBack);
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        {logo ? (
          <View style={styles.logo}>
            <GearIcon category="kite" size={24} color="primary" />
          </View>
        ) : (
          <IconButton
            variant="header"
            size={24}
            icon={close ? 'close' : 'arrow-back'}
            label={t(close ? 'common.close' : 'common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        <View style={styles.middle}>
          {children ?? (
            <Text
              role="heading"
              aria-level={1}
              variant="title"
              color="onFill"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
          )}
        </View>
        {right}
      </View>
    </View>
  );
}
