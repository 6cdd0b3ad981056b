import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** Whether the screen is a small phone's, or large text leaves as little room. */
export function useNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width < ROOMY_WIDTH * fontScale;
}
