import { Children } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '../../context/theme';
import Icon from './Icon';
import useStyles from './Rows.styles';
import Text from './Text';
import Touchable from './Touchable';

/** Rows on one card, with lines between them. */
export function RowGroup({ title, footer, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {title && (
        <Text
          role="heading"
          aria-level={2}
          variant="caption"
          weight="600"
          style={styles.note}
        >
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
      {footer && (
        <Text variant="caption" style={styles.note}>
          {footer}
        </Text>
      )}
    </View>
  );
}

export function Row({
  icon,
  tint = 'accent',
  left,
  title,
  titleLines,
  subtitle,
  value,
  right,
  danger,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Frame = onPress ? Touchable : View;
  const ink = danger ? 'danger' : tint;
  return (
    <Frame style={[styles.row, style]} {...(onPress && { onPress })} {...props}>
      {left}
      {icon && (
        <View style={[styles.icon, { backgroundColor: colors[`${ink}Soft`] }]}>
          <Icon name={icon} size={18} color={ink} />
        </View>
      )}
      <View style={styles.texts}>
        <Text
          numberOfLines={titleLines}
          weight="500"
          color={danger ? 'danger' : 'text'}
        >
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      {Boolean(value) && (
        <Text color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {right === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        right
      )}
    </Frame>
  );
}

export function ToggleRow({ value, onChange, disabled, ...props }) {
  const { colors } = useTheme();
  return (
    <Row
      {...props}
      right={
        <Switch
          // On phones this component ignores aria-label.
          accessibilityLabel={props.title}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.muted, true: colors.primary }}
          thumbColor={colors.onFill}
          activeThumbColor={colors.onFill}
        />
      }
    />
  );
}
