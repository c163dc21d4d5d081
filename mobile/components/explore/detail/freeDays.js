import { openIntervals } from '@naboplass/domain/availability';
import { clip, covers, overlaps, toInterval, toIsoInterval } from '@naboplass/domain/intervals';
import { MIN_STAY } from '@naboplass/domain/stay';
import { MINUTE, osloClock, osloDay, osloInstant } from '@naboplass/domain/time';
import { soon } from '../../../utils/stays';

/** A date's `range`, its `free` intervals, and its `state`: free, taken, closed or over. */
export function describeDay(date, space, free, now) {
  const range = osloDay(date);
  const left = { start: Math.max(range.start, soon(now)), end: range.end };
  const day = { date, range, free: left.start < left.end ? clip(free, left) : [] };
  if (day.free.length > 0) return { ...day, state: 'free' };
  const open = openIntervals(space, range);
  if (open.length === 0) return { ...day, state: 'closed' };
  return { ...day, state: open.at(-1).end - now < 3 * MIN_STAY ? 'over' : 'taken' };
}

/** The stay of this length nearest to `start` that lies in one of the `free` intervals. */
function nearestFit(free, start, length, latestStart = Infinity) {
  const fits = free
    .filter((gap) => gap.end - gap.start >= length && gap.start <= latestStart)
    .map((gap) => Math.max(gap.start, Math.min(start, gap.end - length, latestStart)))
    .sort((a, b) => Math.abs(a - start) - Math.abs(b - start));
  return fits.length > 0 ? { start: fits[0], end: fits[0] + length } : null;
}

/** Free intervals from `from` on, each starting on a whole five minutes. */
const bookable = (free, from) =>
  clip(free, { start: from, end: Infinity })
    .map(({ start, end }) => ({ start: soon(start - 1), end }))
    .filter(({ start, end }) => end - start >= MIN_STAY);

/** The stay moved to a day: at the same hour or the nearest that fits, else cut to the longest gap. */
export function stayOnDay(stay, { date, range }, free, now) {
  const { start, end } = toInterval(stay);
  const wanted = osloInstant(date, osloClock(start).minute) ?? range.start;
  const gaps = bookable(free, Math.max(range.start, soon(now))).filter((gap) =>
    overlaps(gap, range),
  );
  const [longest] = [...gaps].sort((a, b) => b.end - b.start - (a.end - a.start));
  const moved = nearestFit(gaps, wanted, end - start, range.end - 5 * MINUTE) ?? longest;
  return moved ? toIsoInterval(moved) : null;
}

/** Null when the stay is free. Otherwise `{instead}`: the nearest as long that is, if any. */
export function clashOf(stay, free, now) {
  const { start, end } = toInterval(stay);
  if (covers(free, { start, end })) return null;
  const instead = nearestFit(bookable(free, soon(now)), start, end - start);
  return { instead: instead && toIsoInterval(instead) };
}
