import { MAX_PRICE_ORE, MIN_PAID_PRICE_ORE } from '../price.js';
import { MINUTES_PER_DAY } from '../time.js';
import { heightCm, lengthCm } from './account.js';
import { calendarDate, flag, id, instant, integer, list, point, record, text } from './fields.js';

const windowSchema = record({
  weekday: integer(0, 6).required(),
  startMinute: integer(0, MINUTES_PER_DAY - 1).required(),
  endMinute: integer(0, MINUTES_PER_DAY).required(),
}).test('length', 'empty_window', (window) => window?.startMinute !== window?.endMinute);

const periodSchema = record({ start: instant().required(), end: instant().required() }).test(
  'order',
  'before_start',
  (period) => !(period?.end <= period?.start),
);

export const spaceSchema = record({
  marketplaceId: id().required(),
  title: text(80).required(),
  address: text(200).required(),
  location: point().required(),
  rules: text(1000),
  accessNote: text(500),
  maxLengthCm: lengthCm().nullable(),
  maxHeightCm: heightCm().nullable(),
  hasCharger: flag(),
  priceOrePerHour: integer(0, MAX_PRICE_ORE)
    .required()
    .test('chargeable', 'price_too_low', (ore) => !(ore > 0 && ore < MIN_PAID_PRICE_ORE)),
  instantBook: flag().required(),
  cancellationHours: integer(0, 720).required(),
  active: flag(),
  windows: list(windowSchema.required(), 100),
  blockedDates: list(calendarDate().required(), 1000),
  openPeriods: list(periodSchema.required(), 100),
});
