import { AlertNotificationRoot } from 'react-native-alert-notification';
import { THEMES } from '../../constants/theme';
import { useTheme } from '../../context/theme';

const SHOWN_FOR_MS = 4000;

const COLORS = [THEMES.light, THEMES.dark].map(({ colors }) => ({
  label: colors.text,
  card: colors.card,
  overlay: colors.backdrop,
  success: colors.success,
  danger: colors.danger,
  warning: colors.accent,
}));

export default function ToastHost({ children }) {
  const { isDark, type } = useTheme();
  return (
    <AlertNotificationRoot
      theme={isDark ? 'dark' : 'light'}
      colors={COLORS}
      toastConfig={{ autoClose: SHOWN_FOR_MS, textBodyStyle: type.label }}
    >
      {children}
    </AlertNotificationRoot>
  );
}
