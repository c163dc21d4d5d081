import { createHash } from 'node:crypto';
import { isOpenFor } from '../../domain/availability.js';
import { MAX_TOTAL_ORE, billedHours, priceStay } from '../../domain/price.js';
import { freeCancelUntil } from '../../domain/refund.js';
import { Refusal, invalid } from '../../domain/refusal.js';
import { leavesTimeToApprove, stayFaults } from '../../domain/stay.js';
import { vehicleMisfit } from '../../domain/vehicle.js';
import { visibleSpace } from './access.js';

/** The parts of a range that this driver cannot have, as `{start, end}`. */
export const takenIntervals = (db, { spaceId, driverId, start, end, now }) =>
  db.query(
    `select lower(during) as start, upper(during) as end from slots_against($1, $2)
     where space_id = $3 and during && tstzrange($4, $5)`,
    [driverId, now, spaceId, start, end],
  );

export function requireValidStay(stay, now) {
  const faults = stayFaults(stay, now);
  if (faults) throw invalid(faults);
}

/** What a stay costs and on what terms. `quoteVersion` changes whenever any of them does. */
export function quoteStay(space, stay, amounts = priceStay(space, stay)) {
  const { rentOre, feeOre, totalOre } = amounts;
  const { rules, cancellationHours, instantBook } = space;
  const terms = JSON.stringify([space.id, rentOre, feeOre, rules, cancellationHours, instantBook]);
  const hours = billedHours(stay);
  return {
    rentOre,
    feeOre,
    totalOre,
    hours,
    priceOrePerHour: rentOre / hours,
    rules,
    cancellationHours,
    instantBook,
    freeCancelUntil: new Date(freeCancelUntil({ start: stay.start, cancellationHours })),
    quoteVersion: createHash('sha256').update(terms).digest('base64url').slice(0, 16),
  };
}

/**
 * The one check of whether a driver can have a stay, for quotes, offers and checkouts. Gives
 * `{space, quote}` or refuses. `amounts` keeps a price that was agreed earlier, and
 * `needsNotice: false` waives the time an owner is given to answer. Length and date are
 * `requireValidStay`'s to check.
 */
export async function assessStay(db, request) {
  const { spaceId, driverId, vehicle, start, end, now, amounts, needsNotice = true } = request;
  const stay = { start, end };
  const space = await visibleSpace(db, driverId, spaceId);
  if (space.ownerId === driverId) throw new Refusal('forbidden', 'nobody books their own space');
  if (!space.isOffered) throw new Refusal('unavailable', 'the space is not on offer');

  const misfit = vehicleMisfit(vehicle, space);
  if (misfit) throw new Refusal(misfit.code);
  if (!isOpenFor(space, stay)) throw new Refusal('unavailable', 'the space is closed then');
  const taken = await takenIntervals(db, { spaceId, driverId, start, end, now });
  if (taken.length > 0) throw new Refusal('unavailable', 'the space is taken then');
  if (needsNotice && !space.instantBook && !leavesTimeToApprove(stay, now)) {
    throw new Refusal('too_soon', 'the owner needs 30 minutes to answer');
  }

  const quote = quoteStay(space, stay, amounts);
  if (quote.totalOre > MAX_TOTAL_ORE) {
    throw new Refusal('over_limit', 'a stay may cost at most 20,000 kr', { limit: 'total' });
  }
  return { space, quote };
}
