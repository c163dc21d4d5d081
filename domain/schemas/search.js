import { MAX_PRICE_ORE } from '../price.js';
import { heightCm, lengthCm } from './account.js';
import { decimal, flag, id, instant, integer, oneOf, point, record } from './fields.js';

const DEFAULT_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 50;

const { lat, lon } = point().fields;

export const searchSchema = record({
  start: instant().required(),
  end: instant().required(),
  lat: lat.optional(),
  lon: lon.optional(),
  radiusKm: decimal(0.05, MAX_RADIUS_KM).default(DEFAULT_RADIUS_KM),
  vehicleId: id(),
  lengthCm: lengthCm().nullable(),
  heightCm: heightCm().nullable(),
  freeOfCharge: flag(),
  hasCharger: flag(),
  instantBook: flag(),
  maxPriceOrePerHour: integer(0, MAX_PRICE_ORE),
  marketplaceId: id(),
  order: oneOf(['distance', 'total']).default('distance'),
});
