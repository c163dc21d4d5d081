import { WEEK_PRESETS, presetOf } from '@naboplass/domain/schedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipGroup from '../../ui/ChipGroup';
import Field from '../../ui/Field';
import OsloTimeNote from '../../ui/OsloTimeNote';
import DayHoursModal from '../hours/DayHoursModal';
import Exceptions from '../hours/Exceptions';
import WeekPicture from '../hours/WeekPicture';

const PRESET_ICONS = {
  atWork: 'briefcase-outline',
  nights: 'weather-night',
  weekends: 'calendar-weekend-outline',
  always: 'infinity',
};

export default function HoursStep({ form, values: { windows, openPeriods, blockedDates } }) {
  const { t } = useTranslation();
  const [weekday, setWeekday] = useState(null);
  const { errors } = form.formState;
  const presets = Object.keys(WEEK_PRESETS).map((value) => ({
    value,
    label: t(`owner.hours.presets.${value}`),
    icon: PRESET_ICONS[value],
  }));

  function handleExceptionChange(change) {
    for (const [name, value] of Object.entries(change)) form.setValue(name, value);
  }

  return (
    <>
      <Field reason={errors.windows?.message}>
        <ChipGroup
          label={t('owner.fields.windows')}
          options={presets}
          value={presetOf(windows)}
          onChange={(name) => form.setValue('windows', WEEK_PRESETS[name])}
        />
      </Field>
      <Field hint={t('owner.hours.dayHint')}>
        <WeekPicture windows={windows} onDayPress={setWeekday} />
      </Field>
      <OsloTimeNote />
      <Field reason={(errors.openPeriods ?? errors.blockedDates)?.message}>
        <Exceptions
          openPeriods={openPeriods}
          blockedDates={blockedDates}
          onChange={handleExceptionChange}
        />
      </Field>
      {weekday !== null && (
        <DayHoursModal
          windows={windows}
          weekday={weekday}
          onSave={(week) => form.setValue('windows', week)}
          onClose={() => setWeekday(null)}
        />
      )}
    </>
  );
}
