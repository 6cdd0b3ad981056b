import Icon from './Icon';
import useStyles from './IconButton.styles';
import Touchable from './Touchable';

const INK = { header: 'onFill', filled: 'onFill', outline: 'accent' };

export default function IconButton({
  icon,
  label,
  variant,
  color,
  size = 22,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color ?? INK[variant]} />
    </Touchable>
  );
}
