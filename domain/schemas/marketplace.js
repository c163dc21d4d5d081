import { decimal, flag, oneOf, point, record, text } from './fields.js';

export const marketplaceSchema = record({
  name: text(80).required(),
  areaCentre: point().required(),
  radiusKm: decimal(0.05, 50).required(),
  visibility: oneOf(['open', 'private']).required(),
  requiresApproval: flag(),
});
