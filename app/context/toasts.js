import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../config/i18n';

/** The `toast` that is showing, and the `hosts` that could draw it, topmost last. */
export const useToastStore = create(() => ({ toast: null, hosts: [] }));

let count = 0;

const show = tone => text => {
  count += 1;
  useToastStore.setState({ toast: { id: count, tone, text } });
  AccessibilityInfo.announceForAccessibility(text);
};

export const toast = {
  success: show('success'),
  info: show('info'),
  error: show('error'),
};

export const warnNotStored = () => toast.error(i18n.t('common.notStored'));
