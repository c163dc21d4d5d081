import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to one field of a react-hook-form. */
export default function FormField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      reason={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
