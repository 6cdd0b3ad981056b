import { useWindowDimensions } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';

const NARROW_BELOW = 360;

/** Whether a row has too little room for a name beside buttons. */
export function useCramped() {
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  return useLargeText() || isNarrow;
}
