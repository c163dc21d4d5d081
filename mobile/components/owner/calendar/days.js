import { clip, overlaps, toInterval } from '@naboplass/domain/intervals';
import { MINUTES_PER_DAY, osloClock, osloDay } from '@naboplass/domain/time';
import { colors } from '../../../theme';

export const LAYER_COLORS = {
  // Washed out, so that bookings stand out against it.
  open: `${colors.success}73`,
  held: colors.outline,
  pending: colors.waiting,
  booked: colors.brand,
};

const layerOf = ({ status }) => (status in LAYER_COLORS ? status : 'booked');

/** One date of the calendar's answer: its hours, its visits and the layers of its bar. */
export function dayOf(calendar, date) {
  const range = osloDay(date);
  const open = clip(calendar.open.map(toInterval), range);
  const visits = calendar.visits.filter((visit) => overlaps(toInterval(visit), range));
  return {
    date,
    range,
    visits,
    isBlocked: calendar.blockedDates.includes(date),
    hours: open.map(({ start, end }) => ({
      startMinute: osloClock(start).minute,
      endMinute: end === range.end ? MINUTES_PER_DAY : osloClock(end).minute,
    })),
    layers: [
      { intervals: open, color: LAYER_COLORS.open },
      ...visits.map((visit) => ({
        intervals: [toInterval(visit)],
        color: LAYER_COLORS[layerOf(visit)],
      })),
    ],
  };
}
