import { View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import useStyles from './Badge.styles';
import Icon from './Icon';
import Text from './Text';

/** A tag with a `label`, or a red bubble with a `count` that is hidden at 0. */
export default function Badge({ label, count, tone, icon, round, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  const backgroundColor = colors[tone ?? (count ? 'alert' : 'neutral')];
  return (
    <View
      style={[
        styles.badge,
        round && styles.round,
        count > 0 && styles.count,
        { backgroundColor },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={11} color="onFill" />}
      <Text
        variant="small"
        weight="700"
        color="onFill"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label ?? (count > 99 ? '99+' : count)}
      </Text>
    </View>
  );
}
