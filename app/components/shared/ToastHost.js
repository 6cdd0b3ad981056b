import { useEffect, useId } from 'react';
import { View } from 'react-native';
import {
  ALERT_TYPE,
  AlertNotificationRoot,
  Toast,
} from 'react-native-alert-notification';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { THEMES } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { useToastStore } from '../../context/toasts';
import useStyles from './ToastHost.styles';

const SHOWN_FOR_MS = 4000;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const TYPES = {
  success: ALERT_TYPE.SUCCESS,
  // The library's info icon turns into a plain disc when it is tinted.
  info: ALERT_TYPE.WARNING,
  error: ALERT_TYPE.DANGER,
};

// Each mode takes the other's colours, to stand out from the cards beneath.
const COLORS = [THEMES.dark, THEMES.light].map(({ colors }) => ({
  label: colors.text,
  card: colors.card,
  overlay: colors.backdrop,
  success: colors.success,
  danger: colors.danger,
  warning: colors.accent,
}));

function ShownToast({ toast }) {
  const styles = useStyles();
  const { isDark, type } = useTheme();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    const forget = () =>
      useToastStore.setState(now =>
        now.toast === toast ? { toast: null } : now,
      );
    Toast.show({
      type: TYPES[toast.tone],
      textBody: toast.text,
      autoClose: SHOWN_FOR_MS,
      onPress: forget,
      onHide: forget,
    });
  }, [toast]);

  return (
    <View testID="toast" style={[styles.underHeader, { top }]}>
      <SafeAreaInsetsContext.Provider value={NO_INSETS}>
        <AlertNotificationRoot
          theme={isDark ? 'dark' : 'light'}
          colors={COLORS}
          toastConfig={{ textBodyStyle: type.label }}
        />
      </SafeAreaInsetsContext.Provider>
    </View>
  );
}

/** The app has one and so has each open Overlay. The topmost draws the toast. */
export default function ToastHost() {
  const id = useId();
  const toast = useToastStore(now => now.hosts.at(-1) === id && now.toast);

  useEffect(() => {
    useToastStore.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () =>
      useToastStore.setState(({ hosts }) => ({
        hosts: hosts.filter(host => host !== id),
      }));
  }, [id]);

  // Given a new text, the library would keep the time that the last one had left.
  return toast ? <ShownToast key={toast.id} toast={toast} /> : null;
}
