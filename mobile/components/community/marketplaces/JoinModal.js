import { joinSchema } from '@naboplass/domain/schemas/marketplace';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useJoinMarketplaceMutation } from '../../../store/marketplacesApi';
import Dialog from '../../ui/Dialog';
import FormField from '../../ui/FormField';
import SubmitFooter from '../SubmitFooter';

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
      footer={<SubmitFooter form={form} title={t('community.membership.send')} />}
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
