import { trigger } from 'react-native-haptic-feedback';

export const tap = () => trigger('impactLight');

export const success = () => trigger('notificationSuccess');
