import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GEAR_LOOKS } from '../../constants/gearLooks';
import { useTheme } from '../../context/theme';

export default function GearIcon({ category, size = 28, color }) {
  const { colors, gearColors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Path
          d={GEAR_LOOKS[category].outline}
          fill="none"
          stroke={colors[color] ?? gearColors[category]}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
