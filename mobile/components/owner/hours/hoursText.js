import { formatMinute } from '@naboplass/domain/format';
import { MINUTES_PER_DAY } from '@naboplass/domain/time';

/** A day's `{startMinute, endMinute}` hours in words. */
export function hoursText(t, hours) {
  if (hours.length === 0) return t('owner.hours.closed');
  return hours
    .map(({ startMinute, endMinute }) => {
      if (endMinute - startMinute === MINUTES_PER_DAY) return t('owner.hours.allDay');
      const text = `${formatMinute(startMinute)}–${formatMinute(endMinute)}`;
      return endMinute < startMinute ? t('owner.hours.overnight', { text }) : text;
    })
    .join(', ');
}
