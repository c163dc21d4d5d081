// Instants are epoch milliseconds; dates are Oslo calendar days written `2027-07-14`.
// Oslo's offset follows the EU rule by arithmetic, since Hermes has weak time zone support.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;
export const MINUTES_PER_DAY = 1440;

/** Takes milliseconds, a Date or an ISO string. */
export const toMs = (instant) => (typeof instant === 'number' ? instant : +new Date(instant));
export const toIso = (instant) => new Date(instant).toISOString();

function lastSundayAtOneUtc(year, month) {
  const lastDay = Date.UTC(year, month + 1, 0, 1);
  return lastDay - new Date(lastDay).getUTCDay() * DAY;
}

/** Oslo's offset from UTC at an instant, and when that offset next changes. */
export function osloOffsetSpan(instant) {
  const ms = toMs(instant);
  const year = new Date(ms).getUTCFullYear();
  const summerStart = lastSundayAtOneUtc(year, 2);
  if (ms < summerStart) return { offset: HOUR, until: summerStart };
  const summerEnd = lastSundayAtOneUtc(year, 9);
  if (ms < summerEnd) return { offset: 2 * HOUR, until: summerEnd };
  return { offset: HOUR, until: lastSundayAtOneUtc(year + 1, 2) };
}

export const osloOffset = (instant) => osloOffsetSpan(instant).offset;

/** What a calendar and clock in Oslo show. Weekday 0 is Sunday; `minute` counts from midnight. */
export function osloClock(instant) {
  const wall = new Date(toMs(instant) + osloOffset(instant));
  return {
    date: wall.toISOString().slice(0, 10),
    weekday: wall.getUTCDay(),
    minute: wall.getUTCHours() * 60 + wall.getUTCMinutes(),
  };
}

export const osloDate = (instant) => osloClock(instant).date;

/** The first instant at which Oslo's clocks show this, or null in the hour that spring skips. */
export function osloInstant(date, minute = 0) {
  const wall = Date.parse(date) + minute * MINUTE;
  const offset = [2 * HOUR, HOUR].find((candidate) => osloOffset(wall - candidate) === candidate);
  return offset ? wall - offset : null;
}

export const addDays = (date, days) => toIso(Date.parse(date) + days * DAY).slice(0, 10);
export const weekdayOf = (date) => new Date(date).getUTCDay();

/** The 23, 24 or 25 hours of a date. */
export const osloDay = (date) => ({
  start: osloInstant(date),
  end: osloInstant(date, MINUTES_PER_DAY),
});

export function isCalendarDate(text) {
  if (!/^2\d{3}-\d\d-\d\d$/.test(text)) return false;
  const ms = Date.parse(text);
  return !Number.isNaN(ms) && toIso(ms).startsWith(text);
}

const ISO_INSTANT =
  /^(.{10})T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

/** Milliseconds for an ISO 8601 instant with an offset, else null. */
export function parseInstant(text) {
  const match = typeof text === 'string' && ISO_INSTANT.exec(text);
  return match && isCalendarDate(match[1]) ? Date.parse(text) : null;
}
