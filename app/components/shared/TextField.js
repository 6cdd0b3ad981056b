import { useContext, useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import Field from './Field';
import useStyles from './Field.styles';
import { KeepInView } from './FormScroll';

export default function TextField({
  label,
  hint,
  error,
  left,
  right,
  style,
  boxStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [focused, setFocused] = useState(false);
  const field = useRef(null);
  const keepInView = useContext(KeepInView);

  useEffect(
    () => (focused ? keepInView?.(field.current) : undefined),
    [focused, keepInView],
  );

  return (
    <Field ref={field} label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          boxStyle,
          Boolean(error) && styles.invalid,
          focused && styles.focused,
        ]}
      >
        {left}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[styles.input, props.multiline && styles.multiline]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          onContentSizeChange={
            props.multiline && focused
              ? () => keepInView?.(field.current)
              : undefined
          }
          {...props}
        />
        {right}
      </View>
    </Field>
  );
}
