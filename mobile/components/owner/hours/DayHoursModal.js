import { WEEKDAYS_FROM_MONDAY } from '@naboplass/domain/availability';
import { setDays, windowsOn } from '@naboplass/domain/schedule';
import { MINUTES_PER_DAY } from '@naboplass/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import TimeInput from '../../../platform/TimeInput';
import Button from '../../ui/Button';
import Chip from '../../ui/Chip';
import Dialog from '../../ui/Dialog';
import Field from '../../ui/Field';
import IconButton from '../../ui/IconButton';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import FieldRow from '../FieldRow';

const MAX_A_DAY = 6;
const ALL_DAY = { startMinute: 0, endMinute: MINUTES_PER_DAY };

const isEmpty = ({ startMinute, endMinute }) => startMinute === endMinute;

function hoursAfter(last) {
  if (!last) return { startMinute: 8 * 60, endMinute: 16 * 60 };
  const startMinute = (last.endMinute + 2 * 60) % MINUTES_PER_DAY;
  return { startMinute, endMinute: Math.min(startMinute + 4 * 60, MINUTES_PER_DAY) };
}

/** Edits one weekday's hours, and may copy them to others. `onSave` gets the whole week. */
export default function DayHoursModal({ windows, weekday, onSave, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [hours, setHours] = useState(() => windowsOn(windows, weekday));
  const [copies, setCopies] = useState([]);

  const change = (index, changes) =>
    setHours(hours.map((part, i) => (i === index ? { ...part, ...changes } : part)));
  const toggleCopy = (day) =>
    setCopies(copies.includes(day) ? copies.filter((other) => other !== day) : [...copies, day]);

  function handleSave() {
    onSave(setDays(windows, [weekday, ...copies], hours));
    onClose();
  }

  return (
    <Dialog
      title={t('owner.hours.dayTitle', { day: format.weekday(weekday) })}
      onClose={onClose}
      footer={
        <Button title={t('owner.hours.use')} disabled={hours.some(isEmpty)} onPress={handleSave} />
      }
    >
      {hours.length === 0 && <Text color="secondary">{t('owner.hours.closedAllDay')}</Text>}
      {hours.map((part, index) => (
        <Field
          key={index}
          reason={isEmpty(part) && 'empty_window'}
          hint={part.endMinute < part.startMinute && t('owner.hours.endsNextDay')}
        >
          <FieldRow gap="xs">
            <Field grow label={t('common.from')}>
              <TimeInput
                label={t('owner.hours.opens', { number: index + 1 })}
                value={part.startMinute}
                onChange={(startMinute) => change(index, { startMinute })}
              />
            </Field>
            <Field grow label={t('common.until')}>
              <TimeInput
                isEnd
                label={t('owner.hours.closes', { number: index + 1 })}
                value={part.endMinute}
                onChange={(endMinute) => change(index, { endMinute })}
              />
            </Field>
            <IconButton
              icon="trash-can-outline"
              color="destructive"
              label={t('owner.hours.remove', { number: index + 1 })}
              onPress={() => setHours(hours.filter((other) => other !== part))}
            />
          </FieldRow>
        </Field>
      ))}
      <Stack row wrap gap="sm">
        <Chip
          icon="plus"
          title={t('owner.hours.add')}
          disabled={hours.length >= MAX_A_DAY}
          onPress={() => setHours([...hours, hoursAfter(hours[hours.length - 1])])}
        />
        <Chip icon="hours-24" title={t('owner.hours.allDay')} onPress={() => setHours([ALL_DAY])} />
      </Stack>
      <Field label={t('owner.hours.copyTo')}>
        <Stack row wrap gap="xs">
          {WEEKDAYS_FROM_MONDAY.filter((day) => day !== weekday).map((day) => (
            <Chip
              key={day}
              role="checkbox"
              title={format.weekday(day, 'EEE')}
              selected={copies.includes(day)}
              onPress={() => toggleCopy(day)}
            />
          ))}
        </Stack>
      </Field>
    </Dialog>
  );
}
