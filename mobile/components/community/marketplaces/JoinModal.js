import { joinSchema } from '@naboplass/domain/schemas/marketplace';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useJoinMarketplaceMutation } from '../../../store/marketplacesApi';
import Button from '../../ui/Button';
import Dialog from '../../ui/Dialog';
import ErrorNotice from '../../ui/ErrorNotice';
import FormField from '../../ui/FormField';

export default function JoinModal({ marketplace, onClose }) {
  const { t } = useTranslation();
  const [join] = useJoinMarketplaceMutation();
  const form = useSchemaForm(joinSchema, { note: '' }, async ({ note }) => {
    await join({ id: marketplace.id, note }).unwrap();
    onClose();
  });

  return (
    <Dialog
      title={marketplace.name}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <Button
            title={t('community.membership.send')}
            writes
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <FormField
        form={form}
        name="note"
        label={t('community.membership.note')}
        hint={t('community.membership.noteHint')}
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}
