import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction';

/**
 * react-hook-form on one of the domain's schemas. `submit` hands the parsed values to
 * `onSubmit`. The server's field errors land under their fields, and any other in `submitError`.
 */
export function useSchemaForm(schema, defaultValues, onSubmit) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });

  async function send(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const own = Object.entries(error.fields ?? {}).filter(([name]) => name in defaultValues);
      if (own.length === 0) throw error;
      for (const [name, message] of own) form.setError(name, { message });
    }
  }

  const { run, busy, error } = useAction(() => form.handleSubmit(send)(), { inline: true });
  return { ...form, submit: run, busy, submitError: error };
}
