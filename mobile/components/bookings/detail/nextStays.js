import { toInterval, toIsoInterval } from '@naboplass/domain/intervals';
import {
  HOUR,
  addDays,
  osloClock,
  osloDate,
  osloInstant,
  toIso,
  toMs,
} from '@naboplass/domain/time';

/** The summary's params for the hour that follows a booking. */
export const oneHourLonger = ({ id, spaceId, end }) => ({
  spaceId,
  extendsBookingId: id,
  start: end,
  end: toIso(toMs(end) + HOUR),
});

/** The same time of day and length, on the first day after both the booking and now. */
export function sameHoursAgain(booking, now) {
  const { start, end } = toInterval(booking);
  const { minute } = osloClock(start);
  const after = Math.max(now, end);
  const candidates = [0, 1, 2].map((days) => osloInstant(addDays(osloDate(after), days), minute));
  const next = candidates.find((candidate) => candidate >= after);
  return toIsoInterval({ start: next, end: next + end - start });
}
