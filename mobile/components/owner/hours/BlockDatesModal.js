import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import Button from '../../ui/Button';
import Dialog from '../../ui/Dialog';
import Text from '../../ui/Text';
import DateRangePicker from './DateRangePicker';
import { datesText } from './datesText';

/** `onSave` gets the `{first, last}` dates to block. */
export default function BlockDatesModal({ onSave, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [run, setRun] = useState(null);

  function handleSave() {
    onClose();
    onSave(run);
  }

  return (
    <Dialog
      title={t('owner.blocked.add')}
      onClose={onClose}
      footer={<Button title={t('owner.blocked.confirm')} disabled={!run} onPress={handleSave} />}
    >
      <Text color="secondary">{run ? datesText(format, run) : t('owner.hours.pickRange')}</Text>
      <DateRangePicker value={run} onChange={setRun} />
    </Dialog>
  );
}
