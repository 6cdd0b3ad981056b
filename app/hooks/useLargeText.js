import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from '../constants/theme';

/** Whether the phone's text is set so large that columns should stack. */
export const useLargeText = () =>
  useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
