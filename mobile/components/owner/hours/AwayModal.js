import { toIsoInterval } from '@naboplass/domain/intervals';
import { MINUTES_PER_DAY, osloInstant } from '@naboplass/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import TimeInput from '../../../platform/TimeInput';
import Button from '../../ui/Button';
import Dialog from '../../ui/Dialog';
import Field from '../../ui/Field';
import OsloTimeNote from '../../ui/OsloTimeNote';
import Text from '../../ui/Text';
import FieldRow from '../FieldRow';
import DateRangePicker from './DateRangePicker';
import { datesText } from './datesText';

function faultOf({ start, end }) {
  if (start === null || end === null) return 'no_such_time';
  return end <= start ? 'before_start' : null;
}

/** `onSave` gets the `{start, end}` for which the space is open around the clock. */
export default function AwayModal({ onSave, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [run, setRun] = useState(null);
  const [leaves, setLeaves] = useState(0);
  const [returns, setReturns] = useState(MINUTES_PER_DAY);
  const period = run && {
    start: osloInstant(run.first, leaves),
    end: osloInstant(run.last, returns),
  };
  const fault = period && faultOf(period);

  function handleSave() {
    onClose();
    onSave(toIsoInterval(period));
  }

  const footer = (
    <Button
      title={t('owner.away.confirm')}
      disabled={!run || Boolean(fault)}
      onPress={handleSave}
    />
  );

  return (
    <Dialog title={t('owner.away.add')} onClose={onClose} footer={footer}>
      <Text color="secondary">{run ? datesText(format, run) : t('owner.hours.pickRange')}</Text>
      <DateRangePicker value={run} onChange={setRun} />
      <Field reason={fault}>
        <FieldRow>
          <Field grow label={t('owner.away.leaves')}>
            <TimeInput label={t('owner.away.leaves')} value={leaves} onChange={setLeaves} />
          </Field>
          <Field grow label={t('owner.away.returns')}>
            <TimeInput
              isEnd
              label={t('owner.away.returns')}
              value={returns}
              onChange={setReturns}
            />
          </Field>
        </FieldRow>
      </Field>
      <OsloTimeNote />
    </Dialog>
  );
}
