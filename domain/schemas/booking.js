import { flag, id, instant, integer, oneOf, record, text } from './fields.js';

export const quoteSchema = record({
  spaceId: id().required(),
  vehicleId: id().required(),
  start: instant().required(),
  end: instant().required(),
  extendsBookingId: id().nullable(),
});

const consent = {
  quoteVersion: text(64).required(),
  acceptTerms: flag().required().isTrue('required'),
};

export const checkoutSchema = quoteSchema.shape(consent);
export const offerCheckoutSchema = record({ offerId: id().required(), ...consent });

export const bookingFilterSchema = record({
  role: oneOf(['driver', 'owner']),
  when: oneOf(['upcoming', 'active', 'past']),
  status: oneOf(['pending']),
});

export const cancelSchema = record({ expectedRefundOre: integer(0, 99_999_999).nullable() });

/** A driver's "I could not park", and an owner's objection to it. */
export const claimSchema = record({ text: text(1000).required() });
