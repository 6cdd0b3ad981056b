import { View } from 'react-native';
import { Chip, Field } from '../shared';
import useStyles from './PostForm.styles';

/** One answer out of a few. Unless it is `required`, a second tap takes it back. */
export default function ChoiceField({
  label,
  choices,
  labelOf,
  value,
  onChange,
  required,
  ...field
}) {
  const styles = useStyles();
  return (
    <Field label={label} {...field}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map(choice => (
          <Chip
            key={choice}
            role="radio"
            label={labelOf(choice)}
            selected={choice === value}
            onPress={() =>
              onChange(choice === value && !required ? null : choice)
            }
          />
        ))}
      </View>
    </Field>
  );
}
