import { claimSchema } from '@naboplass/domain/schemas/booking';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useActOnBookingMutation } from '../../../store/bookingsApi';
import Button from '../../ui/Button';
import Dialog from '../../ui/Dialog';
import ErrorNotice from '../../ui/ErrorNotice';
import FormField from '../../ui/FormField';
import Text from '../../ui/Text';

/** The driver's "I could not park" (`claim`), or the owner's objection to it (`object`). */
export default function StatementModal({ bookingId, action, onClose }) {
  const { t } = useTranslation();
  const [act] = useActOnBookingMutation();
  const form = useSchemaForm(claimSchema, { text: '' }, async ({ text }) => {
    await act({ id: bookingId, action, text }).unwrap();
    onClose();
  });
  return (
    <Dialog
      title={t(`bookings.actions.${action}`)}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <Button writes title={t('bookings.claim.send')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Text>{t(`bookings.claim.intro.${action}`)}</Text>
      <FormField multiline form={form} name="text" label={t('bookings.claim.whatHappened')} />
    </Dialog>
  );
}
