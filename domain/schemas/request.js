import { decimal, id, instant, oneOf, point, record, text } from './fields.js';

export const MAX_REQUEST_NOTE_LENGTH = 500;

export const requestSchema = record({
  centre: point().required(),
  radiusKm: decimal(0.1, 50).required(),
  start: instant().required(),
  end: instant().required(),
  vehicleId: id().required(),
  note: text(MAX_REQUEST_NOTE_LENGTH).nullable(),
});

const role = () => oneOf(['driver', 'owner']).default('driver');

export const requestQuerySchema = record({ role: role() });
export const offerSchema = record({ spaceId: id().required() });
export const offerQuerySchema = record({ role: role(), status: oneOf(['sent']), requestId: id() });
