/** A `{first, last}` run of dates in words. */
export const datesText = (format, { first, last }) =>
  first === last ? format.day(first) : `${format.day(first)} – ${format.day(last)}`;
