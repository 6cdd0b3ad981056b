import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/theme';
import useStyles from './Button.styles';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

// Any larger, and a word would break in a footer with two buttons.
const MAX_TITLE_SCALE = 1.5;

const INK = {
  primary: 'onFill',
  secondary: 'accent',
  danger: 'onFill',
  plain: 'accent',
};

export default function Button({
  title,
  icon,
  variant = 'primary',
  compact,
  loading,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INK[variant];
  return (
    <Touchable
      aria-label={title}
      aria-busy={Boolean(loading)}
      disabled={Boolean(disabled || loading)}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text
        variant={compact ? 'label' : 'body'}
        weight="600"
        color={ink}
        center
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}
