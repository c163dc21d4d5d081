import { CLAIM_DECISION_TIME, TRANSFER_DELAY } from '../../domain/booking.js';
import { isWithinKm } from '../../domain/geo.js';
import { Refusal, found, invalid } from '../../domain/refusal.js';

const MAX_SPACES = 500;

/** A space stands inside the area of a marketplace in which its owner is an approved member. */
export async function requirePlaceInMarketplace(tx, { ownerId, marketplaceId, lat, lon }) {
  const marketplace = await tx.one(
    `select m.lat, m.lon, m.radius_km, ms.status from marketplaces m
     left join memberships ms on ms.marketplace_id = m.id and ms.user_id = $2
     where m.id = $1`,
    [marketplaceId, ownerId],
  );
  if (found(marketplace).status !== 'approved') {
    throw new Refusal('forbidden', 'listing needs an approved membership');
  }
  if (!isWithinKm({ lat, lon }, marketplace, marketplace.radiusKm)) {
    throw invalid({ location: 'outside_area' });
  }
}

export async function requirePayoutsIfPaid(tx, { ownerId, priceOrePerHour }) {
  if (priceOrePerHour === 0) return;
  const owner = await tx.one('select payouts_enabled from users where id = $1', [ownerId]);
  if (!owner.payoutsEnabled) throw new Refusal('payouts_required', 'a price needs payouts');
}

export async function requireRoomForSpace(tx, ownerId) {
  await tx.query('select 1 from users where id = $1 for no key update', [ownerId]);
  const { count } = await tx.one(
    `select count(*) from spaces where owner_id = $1 and removed_by is distinct from 'owner'`,
    [ownerId],
  );
  if (count >= MAX_SPACES) {
    throw new Refusal('over_limit', `at most ${MAX_SPACES} spaces`, { limit: 'spaces' });
  }
}

/** A marketplace's admins decide claims, so a space stays in it while one can still arise. */
export async function requireFreeToMove(tx, spaceId, now) {
  const { isBound } = await tx.one(
    `select exists (select from slots where space_id = $1 and held_until > $2)
       or exists (
         select from bookings
         where space_id = $1 and end_at > $3 and status not in ('cancelled', 'rejected')
       ) as is_bound`,
    [spaceId, now, new Date(now - TRANSFER_DELAY - CLAIM_DECISION_TIME)],
  );
  if (isBound) throw new Refusal('has_bookings', 'its bookings tie it to its marketplace');
}
