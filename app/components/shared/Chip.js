import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useStyles from './Chip.styles';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A checkbox when `selected` is given, else a button. With `onRemove`, a tap removes it. */
export default function Chip({
  label,
  count,
  selected,
  icon,
  trailingIcon,
  onPress,
  onRemove,
  ...props
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const ink = (selected && 'onFill') || (onRemove && 'accent') || 'text';
  const name = count === undefined ? label : `${label} (${count})`;
  const lastIcon = onRemove ? 'close' : trailingIcon;
  const isChoice = selected !== undefined && !onRemove;
  return (
    <Touchable
      role={isChoice ? 'checkbox' : 'button'}
      aria-checked={isChoice ? selected : undefined}
      aria-label={onRemove ? t('common.removeNamed', { name }) : name}
      onPress={onRemove ?? onPress}
      style={styles.target}
      {...props}
    >
      <View
        style={[
          styles.pill,
          onRemove && styles.removable,
          selected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={ink} />}
        {Boolean(label) && (
          <Text
            variant="label"
            weight="500"
            color={ink}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        )}
        {count !== undefined && (
          <Text
            variant="caption"
            color={selected ? 'onFill' : 'muted'}
          >{`(${count})`}</Text>
        )}
        {lastIcon && <Icon name={lastIcon} size={15} color={ink} />}
      </View>
    </Touchable>
  );
}
