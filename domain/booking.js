import { DAY, MINUTE, toMs } from './time.js';

export const HOLD_TIME = 15 * MINUTE;
export const ANSWER_TIME = DAY;
export const TRANSFER_DELAY = DAY;
export const CLAIM_DECISION_TIME = 5 * DAY;
const DISCLOSURE_MARGIN = DAY;

export const LIVE_STATUSES = ['pending', 'confirmed', 'active'];

const answerDeadline = ({ createdAt, start }) =>
  Math.min(toMs(createdAt) + ANSWER_TIME, toMs(start));

/** A booking's whole life. A transition with `dueAt` is made by the clock. */
export const TRANSITIONS = [
  { action: 'accept', from: 'pending', to: 'confirmed', by: ['owner'] },
  { action: 'reject', from: 'pending', to: 'rejected', by: ['owner'] },
  { action: 'cancel', from: 'pending', to: 'cancelled', by: ['driver', 'owner'] },
  { action: 'cancel', from: 'confirmed', to: 'cancelled', by: ['driver', 'owner'] },
  { action: 'lapse', from: 'pending', to: 'cancelled', by: ['system'], dueAt: answerDeadline },
  { action: 'start', from: 'confirmed', to: 'active', by: ['system'], dueAt: (b) => toMs(b.start) },
  { action: 'end', from: 'active', to: 'completed', by: ['system'], dueAt: (b) => toMs(b.end) },
];

export const findTransition = (status, action, actor) =>
  TRANSITIONS.find((t) => t.from === status && t.action === action && t.by.includes(actor));

/** The next change that the clock makes, as `{action, to, at}`; null for a finished booking. */
export function nextTimedChange(booking) {
  const transition = TRANSITIONS.find((t) => t.from === booking.status && t.dueAt);
  if (!transition) return null;
  return { action: transition.action, to: transition.to, at: transition.dueAt(booking) };
}

/** When the rent goes to the owner, unless something stops it. */
export const rentReleaseAt = (booking) => toMs(booking.end) + TRANSFER_DELAY;

/**
 * What a party may do now. Besides its own fields the booking has `isRefundable` (paid, and not
 * yet given back), `claim` and `extendedByBookingId`.
 */
export function allowedActions(booking, role, now) {
  const { status, claim } = booking;
  const isClaimOpen = claim?.status === 'open';
  const isRentHeld =
    booking.isRefundable &&
    ['active', 'completed'].includes(status) &&
    (toMs(now) < rentReleaseAt(booking) || isClaimOpen);
  const besidesTransitions = {
    driver: {
      claim: isRentHeld && !claim,
      extend: ['confirmed', 'active'].includes(status) && !booking.extendedByBookingId,
    },
    owner: { refund: isRentHeld, object: isClaimOpen && claim.objection === null },
  }[role];
  return [
    ...TRANSITIONS.filter((t) => t.from === status && t.by.includes(role)).map((t) => t.action),
    ...Object.keys(besidesTransitions).filter((action) => besidesTransitions[action]),
  ];
}

/** When each private detail may be shown to the other party; null while it may not be at all. */
export function disclosurePeriods(booking) {
  if (!['confirmed', 'active', 'completed'].includes(booking.status)) return null;
  const opens = toMs(booking.start) - DISCLOSURE_MARGIN;
  const closes = toMs(booking.end) + DISCLOSURE_MARGIN;
  return {
    accessNote: { start: opens, end: toMs(booking.end) },
    phone: { start: opens, end: closes },
    plate: { start: -Infinity, end: closes },
  };
}

/** @param {'accessNote'|'phone'|'plate'} detail */
export function isDisclosed(booking, detail, now) {
  const period = disclosurePeriods(booking)?.[detail];
  return Boolean(period) && period.start <= toMs(now) && toMs(now) < period.end;
}
