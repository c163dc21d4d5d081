import { addDays, osloClock } from '@naboplass/domain/time';

/** A `{first, last}` run of dates in words. */
export const datesText = (format, { first, last }) =>
  first === last ? format.day(first) : `${format.day(first)} – ${format.day(last)}`;

/** An open period in words: by its dates alone, if it is of whole days. */
export function periodText(format, { start, end }) {
  const [from, until] = [osloClock(start), osloClock(end)];
  return from.minute === 0 && until.minute === 0
    ? datesText(format, { first: from.date, last: addDays(until.date, -1) })
    : format.stay({ start, end });
}
