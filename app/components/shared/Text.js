import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/theme';
import { useTheme } from '../../context/theme';

export default function Text({
  variant = 'body',
  color,
  weight,
  center,
  style,
  ...props
}) {
  const { type, colors } = useTheme();
  const quiet = variant === 'caption' || variant === 'small';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        type[variant],
        { color: colors[color ?? (quiet ? 'muted' : 'text')] },
        weight && { fontWeight: weight },
        center && CENTERED,
        style,
      ]}
      {...props}
    />
  );
}

const CENTERED = { textAlign: 'center' };
