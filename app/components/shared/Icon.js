import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useTheme } from '../../context/theme';

/** Decoration only: whatever holds the icon carries the accessible name. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
