import { dateRuns, withDates, withoutDates } from '@naboplass/domain/schedule';
import { useState } from 'react';
import { useFormat } from '../../../hooks/useFormat';
import Stack from '../../ui/Stack';
import AwayModal from './AwayModal';
import BlockDatesModal from './BlockDatesModal';
import ExceptionList from './ExceptionList';
import { datesText, periodText } from './datesText';

/** Edits what departs from the weekly hours. `onChange` gets the one field that changed. */
export default function Exceptions({ openPeriods, blockedDates, writes, onChange }) {
  const format = useFormat();
  const [adding, setAdding] = useState(null);
  const handleClose = () => setAdding(null);

  const away = openPeriods.map((period) => ({
    text: periodText(format, period),
    onRemove: () => onChange({ openPeriods: openPeriods.filter((other) => other !== period) }),
  }));
  const blocked = dateRuns(blockedDates).map((run) => ({
    text: datesText(format, run),
    onRemove: () => onChange({ blockedDates: withoutDates(blockedDates, run) }),
  }));

  return (
    <Stack gap="section">
      <ExceptionList kind="away" items={away} writes={writes} onAdd={() => setAdding('away')} />
      <ExceptionList
        kind="blocked"
        items={blocked}
        writes={writes}
        onAdd={() => setAdding('blocked')}
      />
      {adding === 'away' && (
        <AwayModal
          onSave={(period) => onChange({ openPeriods: [...openPeriods, period] })}
          onClose={handleClose}
        />
      )}
      {adding === 'blocked' && (
        <BlockDatesModal
          onSave={(run) => onChange({ blockedDates: withDates(blockedDates, run) })}
          onClose={handleClose}
        />
      )}
    </Stack>
  );
}
