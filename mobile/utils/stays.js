import { toInterval, toIsoInterval } from '@naboplass/domain/intervals';
import { stayFaults } from '@naboplass/domain/stay';
import { HOUR, MINUTE, addDays, osloDate, osloInstant, parseInstant } from '@naboplass/domain/time';
import { now as serverNow } from './serverClock';

const STEP = 5 * MINUTE;

/** The next whole five minutes. It holds still between them, so a search is not sent anew. */
export const soon = (now) => (Math.floor(now / STEP) + 1) * STEP;

const atHour = (date, hour) => osloInstant(date, hour * 60);

const PRESETS = {
  now: (now) => ({ start: soon(now), end: soon(now) + 2 * HOUR }),
  tonight(now) {
    const start = Math.max(atHour(osloDate(now), 18), soon(now));
    return { start, end: Math.max(atHour(osloDate(now), 23), start + 3 * HOUR) };
  },
  tomorrow(now) {
    const date = addDays(osloDate(now), 1);
    return { start: atHour(date, 8), end: atHour(date, 16) };
  },
};

export const PRESET_NAMES = Object.keys(PRESETS);

/** What can still be booked of a stay that was chosen earlier, or null. */
function remainder(chosen, now) {
  if (!parseInstant(chosen.start) || !parseInstant(chosen.end)) return null;
  const { start, end } = toInterval(chosen);
  const stay = { start: start < now ? soon(now) : start, end };
  return stayFaults(stay, now) ? null : stay;
}

/** `when` is a preset's name or a stay. Gives the `stay` that it means now, and its `preset`. */
export function resolveWhen(when, now) {
  if (PRESET_NAMES.includes(when)) return { preset: when, stay: toIsoInterval(PRESETS[when](now)) };
  const stay = remainder(when, now);
  return stay ? { preset: null, stay: toIsoInterval(stay) } : resolveWhen('now', now);
}

export const stayFromNow = () => resolveWhen('now', serverNow()).stay;
