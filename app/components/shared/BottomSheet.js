import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import useStyles from './BottomSheet.styles';
import FormScroll from './FormScroll';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Text from './Text';

/** As high as its content, or if `tall` as high as there is room. */
export default function BottomSheet({
  visible,
  title,
  tall,
  onClose,
  footer,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = useKeyboardShown() ? 0 : bottom;
  return (
    <Overlay transparent label={title} visible={visible} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: top }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, tall && styles.aboveTall]}
        />
        <View style={[styles.sheet, tall && styles.tall, { paddingBottom }]}>
          <View style={styles.top}>
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <FormScroll contentContainerStyle={styles.content}>
            {children}
          </FormScroll>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
