import { Pressable } from 'react-native';
import useStyles from './Touchable.styles';

/** Anything that can be tapped: a button to screen readers, dimmed while pressed. */
export default function Touchable({ style, disabled, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
