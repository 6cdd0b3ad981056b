import { View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import Badge from './Badge';
import useStyles from './Segmented.styles';
import Text from './Text';
import Touchable from './Touchable';

// More than these fit a small phone only with less padding.
const ROOMY_OPTIONS = 4;

export default function Segmented({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={styles.track} />
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value ?? option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                options.length > ROOMY_OPTIONS && styles.tight,
                chosen && styles.chosen,
              ]}
            >
              <Text
                variant="label"
                weight={chosen ? '700' : '500'}
                color={chosen ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
              <Badge count={option.badge ?? 0} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
