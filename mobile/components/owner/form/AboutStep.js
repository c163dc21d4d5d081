import { useTranslation } from 'react-i18next';
import FormField from '../../ui/FormField';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import Toggle from '../../ui/Toggle';
import FieldRow from '../FieldRow';

export default function AboutStep({ form, values }) {
  const { t } = useTranslation();
  const field = (name) => ({ form, name, label: t(`owner.fields.${name}`) });
  const limit = { grow: true, inputMode: 'decimal', placeholder: t('owner.about.noLimit') };
  return (
    <>
      <FormField {...field('title')} placeholder={t('owner.about.titleExample')} />
      <Stack gap="sm">
        <FieldRow>
          <FormField {...field('maxLengthCm')} {...limit} />
          <FormField {...field('maxHeightCm')} {...limit} />
        </FieldRow>
        <Text variant="caption">{t('owner.about.limitHint')}</Text>
      </Stack>
      <Toggle
        label={t('owner.fields.hasCharger')}
        value={values.hasCharger}
        onChange={(value) => form.setValue('hasCharger', value)}
      />
      <FormField
        {...field('rules')}
        multiline
        placeholder={t('owner.about.rulesExample')}
        hint={t('owner.about.rulesHint')}
      />
      <FormField
        {...field('accessNote')}
        multiline
        placeholder={t('owner.about.noteExample')}
        hint={t('owner.about.noteHint')}
      />
    </>
  );
}
