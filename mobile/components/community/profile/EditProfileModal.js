import { profileSchema } from '@naboplass/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUpdateMeMutation } from '../../../store/accountApi';
import ProfileFields from '../../auth/ProfileFields';
import Button from '../../ui/Button';
import Dialog from '../../ui/Dialog';
import ErrorNotice from '../../ui/ErrorNotice';

export default function EditProfileModal({ me: { displayName, phone }, onClose }) {
  const { t } = useTranslation();
  const [updateMe] = useUpdateMeMutation();
  const form = useSchemaForm(profileSchema, { displayName, phone }, async (profile) => {
    await updateMe(profile).unwrap();
    onClose();
  });

  return (
    <Dialog
      title={t('community.profile.edit')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <Button title={t('common.save')} writes busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <ProfileFields form={form} />
    </Dialog>
  );
}
