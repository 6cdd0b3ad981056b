import { Platform } from 'react-native';

const IOS_FADE_MS = 400;

/** iOS drops a dialog or picker that is opened while another is still fading out. */
export function afterModalCloses(action) {
  if (Platform.OS === 'ios') {
    setTimeout(action, IOS_FADE_MS);
  } else {
    action();
  }
}
