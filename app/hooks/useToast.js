import { AccessibilityInfo } from 'react-native';
import { ALERT_TYPE, Toast } from 'react-native-alert-notification';

const show = type => text => {
  Toast.show({ type, textBody: text });
  AccessibilityInfo.announceForAccessibility(text);
};

const toast = {
  success: show(ALERT_TYPE.SUCCESS),
  info: show(ALERT_TYPE.INFO),
  error: show(ALERT_TYPE.DANGER),
};

export const useToast = () => toast;
