import { toIsoInterval } from '@naboplass/domain/intervals';
import { billedHours } from '@naboplass/domain/price';
import { BOOKING_HORIZON, stayFaults } from '@naboplass/domain/stay';
import { HOUR, osloClock, osloDate, osloInstant } from '@naboplass/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import Button from './Button';
import ChipGroup from './ChipGroup';
import DateTimeField from './DateTimeField';
import Dialog from './Dialog';
import OsloTimeNote from './OsloTimeNote';
import Text from './Text';

const USUAL_HOURS = [1, 2, 4, 8, 24];

const instantOf = ({ date, minute }) => osloInstant(date, minute);

function faultsOf(times, now) {
  if (times.start === null) return { start: 'no_such_time' };
  if (times.end === null) return { end: 'no_such_time' };
  return stayFaults(times, now);
}

/** Edits `{start, end}` in Oslo's time. `onSave` gets only a stay that may be booked. */
export default function StayModal({ stay, onSave, onClose }) {
  const { t } = useTranslation();
  const now = useNow();
  const [from, setFrom] = useState(() => osloClock(stay.start));
  const [until, setUntil] = useState(() => osloClock(stay.end));
  const times = { start: instantOf(from), end: instantOf(until) };
  const faults = faultsOf(times, now);
  const dates = { min: osloDate(now), max: osloDate(now + BOOKING_HORIZON) };

  // Moving the start keeps the length, as a calendar does.
  function handleFromChange(next) {
    const start = instantOf(next);
    if (start && times.start && times.end > times.start)
      setUntil(osloClock(start + times.end - times.start));
    setFrom(next);
  }

  function handleSave() {
    onSave(toIsoInterval(times));
    onClose();
  }

  return (
    <Dialog
      title={t('common.chooseTimes')}
      onClose={onClose}
      footer={
        <Button title={t('common.useTimes')} disabled={Boolean(faults)} onPress={handleSave} />
      }
    >
      <DateTimeField
        label={t('common.from')}
        value={from}
        {...dates}
        reason={faults?.start}
        onChange={handleFromChange}
      />
      <DateTimeField
        label={t('common.until')}
        value={until}
        {...dates}
        reason={faults?.end}
        onChange={setUntil}
      />
      <ChipGroup
        label={t('common.length')}
        options={USUAL_HOURS.map((hours) => ({
          value: hours * HOUR,
          label: t('common.hours', { hours }),
        }))}
        value={times.end - times.start}
        onChange={(length) => times.start && setUntil(osloClock(times.start + length))}
      />
      {!faults && (
        <Text variant="caption">{t('common.billedHours', { count: billedHours(times) })}</Text>
      )}
      <OsloTimeNote at={times.start ?? now} />
    </Dialog>
  );
}
