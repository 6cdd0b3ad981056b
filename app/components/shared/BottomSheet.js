import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useStyles from './BottomSheet.styles';
import IconButton from './IconButton';
import Text from './Text';

export default function BottomSheet({
  visible,
  title,
  onClose,
  footer,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={Boolean(visible)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: top }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.outside}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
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
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
