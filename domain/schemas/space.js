import { MAX_PRICE_ORE, MIN_PAID_PRICE_ORE } from '../price.js';
import { MINUTES_PER_DAY } from '../time.js';
import { readPriceOre } from '../typed.js';
import { heightCm, lengthCm } from './account.js';
import {
  calendarDate,
  flag,
  id,
  instant,
  integer,
  line,
  list,
  note,
  point,
  record,
  text,
  typed,
} from './fields.js';

export const MAX_PHOTOS = 6;
export const PHOTO_SIDE = 1600;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

// A rule across fields also runs when one of them is not an instant at all.
const endsTooSoon = (start, end) => start instanceof Date && end instanceof Date && end <= start;

const windowSchema = record({
  weekday: integer(0, 6).required(),
  startMinute: integer(0, MINUTES_PER_DAY - 1).required(),
  endMinute: integer(0, MINUTES_PER_DAY).required(),
}).test('length', 'empty_window', (window) => window?.startMinute !== window?.endMinute);

const periodSchema = record({ start: instant().required(), end: instant().required() }).test(
  'order',
  'before_start',
  (period) => !endsTooSoon(period?.start, period?.end),
);

const priceOre = () =>
  integer(0, MAX_PRICE_ORE)
    .required()
    .test('chargeable', 'price_too_low', (ore) => !(ore > 0 && ore < MIN_PAID_PRICE_ORE));

export const spaceSchema = record({
  marketplaceId: id().required(),
  title: line(80).required(),
  address: line(200).required(),
  location: point().required(),
  rules: note(1000),
  accessNote: note(500),
  maxLengthCm: lengthCm().nullable(),
  maxHeightCm: heightCm().nullable(),
  hasCharger: flag(),
  priceOrePerHour: priceOre(),
  instantBook: flag().required(),
  cancellationHours: integer(0, 720).required(),
  active: flag(),
  windows: list(windowSchema.required(), 100),
  blockedDates: list(calendarDate().required(), 1000),
  openPeriods: list(periodSchema.required(), 100),
  photos: list(text(200).required(), MAX_PHOTOS),
});

export const spaceChangeSchema = spaceSchema.partial().shape({ version: integer(1, 2 ** 31 - 1) });

const opensAtAll = (windows, { parent, options }) =>
  !options.context?.isNew || windows.length > 0 || parent.openPeriods.length > 0;

/** The form takes the price in kroner, as typed, and lists no new space that is never open. */
export const spaceFormSchema = spaceSchema.shape({
  priceOrePerHour: typed(readPriceOre, priceOre()),
  windows: spaceSchema.fields.windows.test('opens', 'no_hours', opensAtAll),
});

export const rangeSchema = record({
  from: instant().required(),
  to: instant()
    .required()
    .test('order', 'before_start', (to, { parent }) => !endsTooSoon(parent.from, to)),
});
