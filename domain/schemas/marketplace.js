import { MEMBERSHIP_STATUSES } from '../membership.js';
import { MAX_FEE_PCT } from '../price.js';
import { decimal, flag, line, note, oneOf, point, record } from './fields.js';

export const MAX_AREA_RADIUS_KM = 50;

// A pasted å can be two code points; a typed one never is.
const name = () =>
  line(80).transform((value) => (typeof value === 'string' ? value.normalize() : value));

export const marketplaceSchema = record({
  name: name().min(1, 'required').required(),
  areaCentre: point().required(),
  radiusKm: decimal(0.05, MAX_AREA_RADIUS_KM).required(),
  visibility: oneOf(['open', 'private']).required(),
  requiresApproval: flag(),
});

export const marketplaceChangeSchema = marketplaceSchema.partial();

const coordinate = (field, other) =>
  point()
    .fields[field].optional()
    .test('pair', 'required', (value, { parent }) => {
      const isNeeded = parent[other] !== undefined || parent.covers === true;
      return value !== undefined || !isNeeded;
    });

export const marketplaceFilterSchema = record({
  q: name(),
  scope: oneOf(['mine', 'mine_or_pending', 'admin']),
  lat: coordinate('lat', 'lon'),
  lon: coordinate('lon', 'lat'),
  covers: flag(),
});

export const joinSchema = record({ note: note(200) });

export const memberFilterSchema = record({ status: oneOf(MEMBERSHIP_STATUSES) });

export const memberChangeSchema = record({
  status: oneOf(['approved', 'rejected', 'removed']),
  role: oneOf(['member', 'admin']),
}).test('change', 'required', (change) => Boolean(change?.status || change?.role));

export const feeSchema = record({
  platformFeePct: decimal(0, MAX_FEE_PCT)
    .required()
    .test(
      'precision',
      'too_precise',
      (pct) => !(Math.abs(pct * 100 - Math.round(pct * 100)) > 1e-9),
    ),
});
