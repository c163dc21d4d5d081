// Editing a schedule. Here a window may run overnight, as its owner thinks of it.
import { WEEKDAYS_FROM_MONDAY, normaliseWindows } from './availability.js';
import { DAY, MINUTES_PER_DAY, addDays, osloDate, toMs } from './time.js';

const hoursOn = (weekdays, from, to) =>
  weekdays.map((weekday) => ({ weekday, startMinute: from * 60, endMinute: to * 60 }));

export const WEEK_PRESETS = {
  atWork: hoursOn([1, 2, 3, 4, 5], 8, 16),
  nights: hoursOn(WEEKDAYS_FROM_MONDAY, 18, 8),
  weekends: hoursOn([6, 0], 0, 24),
  always: hoursOn(WEEKDAYS_FROM_MONDAY, 0, 24),
};

const fingerprint = (windows) => JSON.stringify(normaliseWindows(windows));

/** The name of the preset that opens exactly these hours, if any does. */
export const presetOf = (windows) =>
  Object.keys(WEEK_PRESETS).find(
    (name) => fingerprint(WEEK_PRESETS[name]) === fingerprint(windows),
  );

const continuesInto = (evening, morning) =>
  evening.endMinute === MINUTES_PER_DAY &&
  morning.startMinute === 0 &&
  morning.weekday === (evening.weekday + 1) % 7 &&
  morning.endMinute < evening.startMinute;

/** Stored windows with each night put together again. */
export const joinNights = (windows) =>
  windows
    .filter((window) => !windows.some((evening) => continuesInto(evening, window)))
    .map((window) => {
      const morning = windows.find((other) => continuesInto(window, other));
      return morning ? { ...window, endMinute: morning.endMinute } : window;
    });

export const windowsOn = (windows, weekday) =>
  windows
    .filter((window) => window.weekday === weekday)
    .sort((a, b) => a.startMinute - b.startMinute);

/** Gives each of these weekdays these `{startMinute, endMinute}` hours, in place of its own. */
export const setDays = (windows, weekdays, hours) => [
  ...windows.filter((window) => !weekdays.includes(window.weekday)),
  ...weekdays.flatMap((weekday) =>
    hours.map(({ startMinute, endMinute }) => ({ weekday, startMinute, endMinute })),
  ),
];

/** Every date from `first` to `last`, both included. */
export const datesIn = ({ first, last }) =>
  Array.from({ length: (Date.parse(last) - Date.parse(first)) / DAY + 1 }, (_, days) =>
    addDays(first, days),
  );

/** Dates as `{first, last}` runs of consecutive days. */
export function dateRuns(dates) {
  const runs = [];
  for (const date of [...dates].sort()) {
    const run = runs[runs.length - 1];
    if (run && date === addDays(run.last, 1)) run.last = date;
    else runs.push({ first: date, last: date });
  }
  return runs;
}

export const withDates = (dates, run) => [...new Set([...dates, ...datesIn(run)])].sort();

export const withoutDates = (dates, { first, last }) =>
  dates.filter((date) => date < first || date > last);

/** The blocked dates and open periods that still matter. */
export const exceptionsAhead = ({ blockedDates, openPeriods }, now) => ({
  blockedDates: blockedDates.filter((date) => date >= osloDate(now)),
  openPeriods: openPeriods.filter((period) => toMs(period.end) > toMs(now)),
});

/** "I need it today": today is Oslo's, wherever the owner is. */
export function withTodayBlocked(blockedDates, now) {
  const today = osloDate(now);
  return [today, ...blockedDates.filter((date) => date > today)];
}
