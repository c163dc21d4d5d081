// The one place that says what each party sees of a booking.
import { allowedActions, disclosurePeriods, isDisclosed } from '../../domain/booking.js';
import { billedHours } from '../../domain/price.js';
import { cancellationRefundOre, freeCancelUntil } from '../../domain/refund.js';
import { presentPerson } from '../accounts/present.js';
import { moneyLines, presentPayment } from '../payments/present.js';
import { photoPaths } from '../spaces/present.js';

export const roleIn = (booking, userId) => (booking.driverId === userId ? 'driver' : 'owner');

const presentStay = (booking) => ({
  start: booking.start,
  end: booking.end,
  hours: billedHours(booking),
  priceOrePerHour: booking.priceOrePerHour,
  rentOre: booking.rentOre,
  feeOre: booking.feeOre,
  totalOre: booking.totalOre,
});

const presentSpace = (booking) => ({
  id: booking.spaceId,
  title: booking.spaceTitle,
  address: booking.spaceAddress,
  location: booking.spaceLat === null ? null : { lat: booking.spaceLat, lon: booking.spaceLon },
  photo: photoPaths({ id: booking.spaceId, photoIds: booking.photoIds })[0] ?? null,
});

function presentParty(booking, party, role, now) {
  const phone = party !== role && isDisclosed(booking, 'phone', now) && booking[`${party}Phone`];
  return { ...presentPerson(booking[party]), ...(phone && { phone }) };
}

function privateDetails(booking, role, now) {
  if (role === 'owner') {
    const plate = isDisclosed(booking, 'plate', now) ? booking.plate : undefined;
    return { plate, accessNoteFrom: null };
  }
  const noteFrom = booking.accessNote && disclosurePeriods(booking)?.accessNote.start;
  return {
    plate: booking.plate,
    accessNote: isDisclosed(booking, 'accessNote', now) ? booking.accessNote : undefined,
    accessNoteFrom: noteFrom > +now ? new Date(noteFrom) : null,
  };
}

function choices(booking, role, now) {
  const canMeet = !booking.isBlocked && !booking.driver.deleted && !booking.owner.deleted;
  const actions = allowedActions(booking, role, now).filter((a) => canMeet || a !== 'extend');
  if (canMeet) actions.push('message');
  if (booking.payment && role === 'driver') actions.push('receipt');
  return {
    actions,
    cancelRefundOre: actions.includes('cancel') ? cancellationRefundOre(booking, role, now) : null,
    freeCancelUntil: new Date(freeCancelUntil(booking)),
    answerBy: booking.status === 'pending' ? booking.dueAt : null,
  };
}

const presentClaim = (claim) => ({
  ...claim,
  createdAt: new Date(claim.createdAt),
  decideBy: new Date(claim.decideBy),
});

/** @param booking a row from queries.js, to which the viewer is a party */
export function presentBooking(booking, viewerId, now) {
  const role = roleIn(booking, viewerId);
  const { payment, claim } = booking;
  return {
    id: booking.id,
    spaceId: booking.spaceId,
    driverId: booking.driverId,
    ownerId: booking.ownerId,
    vehicleId: booking.vehicleId,
    offerId: booking.offerId,
    conversationId: booking.conversationId,
    extendsBookingId: booking.extendsBookingId,
    extendedByBookingId: booking.extendedByBookingId,
    ...presentStay(booking),
    rules: booking.rules,
    cancellationHours: booking.cancellationHours,
    termsAcceptedAt: booking.termsAcceptedAt,
    createdAt: booking.createdAt,
    status: booking.status,
    cancelledBy: booking.cancelledBy,
    role,
    ...choices(booking, role, now),
    space: presentSpace(booking),
    driver: presentParty(booking, 'driver', role, now),
    owner: presentParty(booking, 'owner', role, now),
    vehicle: { lengthCm: booking.lengthCm, heightCm: booking.heightCm },
    ...privateDetails(booking, role, now),
    payment: payment && presentPayment(payment),
    refundableOre: booking.refundableOre,
    money: payment ? moneyLines(payment, role) : [],
    claim: claim && presentClaim(claim),
    timeline: booking.timeline.map((event) => ({ ...event, at: new Date(event.at) })),
  };
}

export const presentReceipt = (booking, number, operator) => ({
  number,
  bookingId: booking.id,
  paidAt: new Date(booking.payment.paidAt),
  operator,
  driver: presentPerson(booking.driver),
  owner: presentPerson(booking.owner),
  space: { title: booking.spaceTitle, address: booking.spaceAddress },
  ...presentStay(booking),
  refundedOre: booking.payment.refundedOre,
  money: moneyLines(booking.payment, 'driver'),
});
