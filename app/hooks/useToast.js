import { AccessibilityInfo } from 'react-native';
import { useToastStore } from '../context/toasts';

let count = 0;

const show = tone => text => {
  count += 1;
  useToastStore.setState({ toast: { id: count, tone, text } });
  AccessibilityInfo.announceForAccessibility(text);
};

const toast = {
  success: show('success'),
  info: show('info'),
  error: show('error'),
};

export const useToast = () => toast;
