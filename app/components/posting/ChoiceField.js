import { Chip, ChipRow, Field } from '../shared';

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
  return (
    <Field label={label} {...field}>
      <ChipRow wrap>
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
      </ChipRow>
    </Field>
  );
}
