import { profileSchema } from '@naboplass/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUpdateMeMutation } from '../../store/accountApi';
import { signOut } from '../../store/session';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import ProfileFields from './ProfileFields';

export default function FirstTimeScreen() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const [updateMe] = useUpdateMeMutation();
  const form = useSchemaForm(profileSchema, { displayName: '', phone: '' }, (profile) =>
    updateMe({ ...profile, language: i18n.language }).unwrap(),
  );

  return (
    <Screen
      heading={t('auth.firstTimeTitle')}
      background="page"
      action={{ icon: 'logout', label: t('common.signOut'), onPress: () => dispatch(signOut()) }}
      footer={<Button title={t('common.continue')} busy={form.busy} onPress={form.submit} />}
    >
      <Text color="secondary">{t('auth.firstTimeIntro')}</Text>
      <ProfileFields form={form} />
      <ErrorNotice error={form.submitError} />
    </Screen>
  );
}
