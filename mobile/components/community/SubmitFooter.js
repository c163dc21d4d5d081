import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';

/** The button that sends a `useSchemaForm`, with any refusal above it, where it is in sight. */
export default function SubmitFooter({ form, title }) {
  return (
    <>
      <ErrorNotice error={form.submitError} />
      <Button title={title} writes busy={form.busy} onPress={form.submit} />
    </>
  );
}
