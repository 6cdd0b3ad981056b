import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to one react-hook-form field. */
export default function FormTextField({
  control,
  name,
  onChangeText,
  ...props
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}
