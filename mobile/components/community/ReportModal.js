import { REPORT_REASONS, reportSchema } from '@naboplass/domain/schemas/report';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSendReportMutation } from '../../store/safetyApi';
import { showDone } from '../../utils/feedback';
import ChipGroup from '../ui/ChipGroup';
import Dialog from '../ui/Dialog';
import Field from '../ui/Field';
import FormField from '../ui/FormField';
import Text from '../ui/Text';
import SubmitFooter from './SubmitFooter';

const formSchema = reportSchema.pick(['targetId', 'reason', 'text']);

/** `targets` is what can be reported from here: `[{type: 'user'|'space'|'message', id, label}]`. */
export default function ReportModal({ targets, marketplaceId, onClose }) {
  const { t } = useTranslation();
  const [sendReport] = useSendReportMutation();
  const blank = { targetId: targets[0].id, reason: null, text: '' };
  const form = useSchemaForm(formSchema, blank, async (values) => {
    const { type } = targets.find(({ id }) => id === values.targetId);
    await sendReport({ ...values, targetType: type, marketplaceId }).unwrap();
    showDone(t('community.report.sent'));
    onClose();
  });
  const target = useController({ control: form.control, name: 'targetId' });
  const reason = useController({ control: form.control, name: 'reason' });

  return (
    <Dialog
      title={t('community.report.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitFooter form={form} title={t('community.report.send')} />}
    >
      <Field label={t('community.report.about')}>
        {targets.length === 1 ? (
          <Text variant="rowStrong">{targets[0].label}</Text>
        ) : (
          <ChipGroup
            label={t('community.report.about')}
            options={targets.map(({ id, label }) => ({ value: id, label }))}
            value={target.field.value}
            onChange={target.field.onChange}
          />
        )}
      </Field>
      <Field
        label={t('community.report.reason')}
        reason={reason.fieldState.error && 'choose_reason'}
      >
        <ChipGroup
          label={t('community.report.reason')}
          options={REPORT_REASONS.map((value) => ({
            value,
            label: t(`community.report.reasons.${value}`),
          }))}
          value={reason.field.value}
          onChange={reason.field.onChange}
        />
      </Field>
      <FormField
        multiline
        form={form}
        name="text"
        label={t('community.report.text')}
        hint={t('community.report.privacy')}
      />
    </Dialog>
  );
}
