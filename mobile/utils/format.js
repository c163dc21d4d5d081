import { formatDecimal, formatDistance, formatMinute, formatOre } from '@naboplass/domain/format';
import { MINUTE, osloClock, osloDate, osloOffset, toMs } from '@naboplass/domain/time';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { nb } from 'date-fns/locale/nb';
import i18next from 'i18next';
import { now } from './serverClock';

const STYLES = {
  nb: { locale: nb, date: 'd. MMMM yyyy', day: 'EEE d. MMM', at: ' kl. ' },
  en: { locale: enGB, date: 'd MMMM yyyy', day: 'EEE d MMM', at: ', ' },
};

/** A Date that shows this calendar date on the device, clear of any clock change. */
export function localNoon(date) {
  const [year, month, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export const deviceKeepsOsloTime = (instant = now()) =>
  -new Date(instant).getTimezoneOffset() * MINUTE === osloOffset(instant);

const isDateOnly = (value) => typeof value === 'string' && value.length <= 10;

/** Formatters for a language. Each takes an instant or a date, and shows Oslo's time. */
export function createFormat(language) {
  const style = STYLES[language];
  const { locale } = style;
  const calendar = (value, pattern) =>
    format(localNoon(isDateOnly(value) ? value : osloDate(value)), pattern, { locale });
  const day = (value) => calendar(value, style.day);
  const time = (instant) => formatMinute(osloClock(instant).minute);
  const dayTime = (instant) => day(instant) + style.at + time(instant);

  return {
    money: (ore) => formatOre(ore, language),
    /** As `money`, but nothing to pay reads as free. */
    price: (ore) => (ore ? formatOre(ore, language) : i18next.t('common.free', { lng: language })),
    distance: (metres) => formatDistance(metres, language),
    decimal: (number) => formatDecimal(number, language),
    calendar,
    date: (value) => calendar(value, style.date),
    month: (value) => calendar(value, 'LLLL yyyy'),
    /** 0 is Sunday, as 1 January 2023 was. */
    weekday: (weekday, pattern = 'EEEE') => calendar(`2023-01-0${weekday + 1}`, pattern),
    day,
    time,
    dayTime,
    dateTime: (instant) => calendar(instant, style.date) + style.at + time(instant),
    stay: ({ start, end }) =>
      osloDate(start) === osloDate(end)
        ? `${dayTime(start)}–${time(end)}`
        : `${dayTime(start)} – ${dayTime(end)}`,
    /** `3 timer`, `12 minutes`. */
    between: (from, to) =>
      formatDistanceStrict(toMs(to), toMs(from), { locale, roundingMethod: 'floor' }),
  };
}
