import { marketplaceSchema } from '@naboplass/domain/schemas/marketplace';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSaveMarketplaceMutation } from '../../../store/marketplacesApi';
import { showDone } from '../../../utils/feedback';
import ChipGroup from '../../ui/ChipGroup';
import Field from '../../ui/Field';
import FormField from '../../ui/FormField';
import Notice from '../../ui/Notice';
import Screen from '../../ui/Screen';
import Text from '../../ui/Text';
import Toggle from '../../ui/Toggle';
import SubmitFooter from '../SubmitFooter';
import AreaFields from './AreaFields';
import DiscardGuard from './DiscardGuard';

const BLANK = {
  name: '',
  radiusKm: 0.5,
  visibility: 'private',
  requiresApproval: true,
};

/** With `spaceAt`, the user is in the middle of listing a space there, and goes back to it after. */
export default function MarketplaceForm({ marketplace, spaceAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [saveMarketplace, { data: saved }] = useSaveMarketplaceMutation();
  const start = marketplace ?? { ...BLANK, areaCentre: spaceAt };
  const shown = { ...start, radiusKm: format.decimal(start.radiusKm) };
  const form = useSchemaForm(marketplaceSchema, shown, async (values) => {
    await saveMarketplace({ ...values, id: marketplace?.id }).unwrap();
    showDone(t('community.saved'));
  });
  const { visibility, requiresApproval } = useWatch({ control: form.control });
  const set = (name, value) => form.setValue(name, value, { shouldDirty: true });

  // Leaving waits for the render that lifts the guard, which would otherwise ask about saved changes.
  const isNew = !marketplace;
  const isDetour = Boolean(spaceAt);
  useEffect(() => {
    if (!saved) return;
    if (isDetour) navigation.goBack();
    else if (isNew) navigation.replace('MarketplaceDetail', { marketplaceId: saved.id });
    else navigation.popTo('AdminOverview');
  }, [saved, isNew, isDetour, navigation]);

  function handleVisibilityChange(value) {
    set('visibility', value);
    if (value !== visibility) set('requiresApproval', value === 'private');
  }

  return (
    <Screen
      title={t(marketplace ? 'community.admin.settings' : 'community.form.title')}
      background="page"
      footer={
        <SubmitFooter
          form={form}
          title={t(marketplace ? 'common.save' : 'community.form.create')}
        />
      }
    >
      <FormField
        form={form}
        name="name"
        label={t('community.form.name')}
        hint={t('community.form.nameHint')}
      />
      <AreaFields form={form} />
      <Field
        label={t('community.form.visibility')}
        hint={t(`community.form.visibilityHint.${visibility}`)}
      >
        <ChipGroup
          label={t('community.form.visibility')}
          options={['private', 'open'].map((value) => ({
            value,
            label: t(`community.marketplace.visibility.${value}`),
          }))}
          value={visibility}
          onChange={handleVisibilityChange}
        />
      </Field>
      {marketplace?.visibility === 'private' && visibility === 'open' && (
        <Notice tone="waiting" text={t('community.form.opening')} />
      )}
      <Toggle
        label={t('community.form.approval')}
        hint={t(requiresApproval ? 'community.form.approvalOn' : 'community.form.approvalOff')}
        value={requiresApproval}
        onChange={(value) => set('requiresApproval', value)}
      />
      {marketplace && (
        <Text variant="caption">
          {t('community.form.fee', { percent: format.decimal(marketplace.platformFeePct) })}
        </Text>
      )}
      <DiscardGuard when={form.formState.isDirty && !saved} />
    </Screen>
  );
}
