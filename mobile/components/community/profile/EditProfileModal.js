import { profileSchema } from '@naboplass/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUpdateMeMutation } from '../../../store/accountApi';
import ProfileFields from '../../auth/ProfileFields';
import Dialog from '../../ui/Dialog';
import SubmitFooter from '../SubmitFooter';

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
      footer={<SubmitFooter form={form} title={t('common.save')} />}
    >
      <ProfileFields form={form} />
    </Dialog>
  );
}
