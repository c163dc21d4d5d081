import { useTranslation } from 'react-i18next';
import FormField from '../ui/FormField';

/** The name and phone fields of a form on `profileSchema`. */
export default function ProfileFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="displayName"
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="phone"
        label={t('auth.phone')}
        hint={t('auth.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
