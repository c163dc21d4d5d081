import { decimal, integer, record, text } from './fields.js';

export const MAX_PLACE_QUERY_LENGTH = 120;

const lat = () => decimal(-90, 90);
const lon = () => decimal(-180, 180);

const requiredWith = (other) => (value, context) => value != null || context.parent[other] == null;
const notBelow = (other) => (value, context) => !(value < context.parent[other]);

export const placeQuerySchema = record({
  q: text(MAX_PLACE_QUERY_LENGTH).defined(),
  lat: lat().test('pair', 'required', requiredWith('lon')),
  lon: lon().test('pair', 'required', requiredWith('lat')),
  limit: integer(1, 100).default(50),
});

export const reverseQuerySchema = record({ lat: lat().required(), lon: lon().required() });

export const mapBoundsSchema = record({
  south: lat().required(),
  west: lon().required(),
  north: lat().required().test('order', 'too_small', notBelow('south')),
  east: lon().required().test('order', 'too_small', notBelow('west')),
});
