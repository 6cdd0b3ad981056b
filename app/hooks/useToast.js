import { AccessibilityInfo } from 'react-native';
import { ALERT_TYPE, Toast } from 'react-native-alert-notification';

const show = type => text => {
  Toast.show({ type, textBody: text, onPress: () => Toast.hide() });
  AccessibilityInfo.announceForAccessibility(text);
};

const toast = {
  success: show(ALERT_TYPE.SUCCESS),
  // The library's info icon turns into a plain disc when it is tinted.
  info: show(ALERT_TYPE.WARNING),
  error: show(ALERT_TYPE.DANGER),
};

export const useToast = () => toast;
