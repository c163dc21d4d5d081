// A schedule is `{windows, openPeriods, blockedDates}`, as on a space.
import { clip, covers, merge, subtract, toInterval } from './intervals.js';
import { DAY, MINUTE, MINUTES_PER_DAY, WEEK, osloDay, osloOffsetSpan } from './time.js';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const A_SUNDAY = 3 * DAY;

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** Windows as joined intervals of minutes since Sunday 00:00. An end before its start is overnight. */
export function weekMinutes(windows) {
  return merge(
    windows.flatMap(({ weekday, startMinute, endMinute }) => {
      const midnight = weekday * MINUTES_PER_DAY;
      const end = midnight + endMinute + (endMinute < startMinute ? MINUTES_PER_DAY : 0);
      return [
        { start: midnight + startMinute, end: Math.min(end, MINUTES_PER_WEEK) },
        { start: 0, end: end - MINUTES_PER_WEEK },
      ];
    }),
  );
}

/** The stored form: sorted, joined within each day and split at midnight. */
export function normaliseWindows(windows) {
  const week = weekMinutes(windows);
  return [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => {
    const midnight = weekday * MINUTES_PER_DAY;
    return clip(week, { start: midnight, end: midnight + MINUTES_PER_DAY }).map((part) => ({
      weekday,
      startMinute: part.start - midnight,
      endMinute: part.end - midnight,
    }));
  });
}

/** Splits a range where Oslo's clocks change, so that each part has one offset. */
export function sameOffsetParts(range) {
  const parts = [];
  for (let start = range.start; start < range.end;) {
    const { offset, until } = osloOffsetSpan(start);
    parts.push({ start, end: Math.min(until, range.end), offset });
    start = until;
  }
  return parts;
}

/** The instant that is Sunday 00:00 of this week on a clock with the given offset. */
export const weekStart = (ms, offset) =>
  Math.floor((ms + offset - A_SUNDAY) / WEEK) * WEEK + A_SUNDAY - offset;

function windowIntervals(windows, range) {
  const week = weekMinutes(windows);
  return sameOffsetParts(range).flatMap((part) => {
    const intervals = [];
    for (let sunday = weekStart(part.start, part.offset); sunday < part.end; sunday += WEEK) {
      for (const { start, end } of week) {
        intervals.push({ start: sunday + start * MINUTE, end: sunday + end * MINUTE });
      }
    }
    return clip(intervals, part);
  });
}

/** Open = (weekly windows ∪ open periods) − blocked dates, within a range. */
export function openIntervals({ windows = [], openPeriods = [], blockedDates = [] }, between) {
  const range = toInterval(between);
  const offered = [...windowIntervals(windows, range), ...clip(openPeriods.map(toInterval), range)];
  return subtract(offered, blockedDates.map(osloDay));
}

export const freeIntervals = (schedule, taken, between) =>
  subtract(openIntervals(schedule, between), taken.map(toInterval));

export const isOpenFor = (schedule, stay) =>
  covers(openIntervals(schedule, stay), toInterval(stay));
