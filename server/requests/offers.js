import { Refusal, found, refusalCodeOf } from '../../domain/refusal.js';
import { DAY } from '../../domain/time.js';
import { personJson } from '../accounts/present.js';
import { insertRow } from '../db/columns.js';
import { lockSpace } from '../spaces/access.js';
import { assessStay } from '../spaces/stays.js';
import { lockRequest, requireOpen, stayOf, visibleRequest } from './requests.js';
import { offerStatus } from './status.js';

const OFFER_LIFETIME = DAY;
const MAX_OFFERS_PER_OWNER = 10;

export const amountsOf = ({ rentOre, feeOre, totalOre }) => ({ rentOre, feeOre, totalOre });

export function requireSent(offer, now) {
  if (offerStatus(offer, now) !== 'sent') throw new Refusal('wrong_state', 'the offer has ended');
}

// $1 is the viewer. The space is left out for one who may no longer know of it.
const describe = (offers) => `
  select o.*, r.start_at, r.end_at, r.lat, r.lon, r.vehicle_id, v.plate, v.length_cm, v.height_cm,
    ${personJson('owner')} as owner, b.id as booking_id,
    (select json_build_object(
       'id', s.id, 'title', s.title, 'address', s.address, 'lat', s.lat, 'lon', s.lon,
       'rules', s.rules, 'cancellationHours', s.cancellation_hours, 'instantBook', s.instant_book)
     from spaces s join space_access($1) a on a.space_id = s.id
     where s.id = o.space_id and a.is_visible) as space
  from (${offers}) o
  join parking_requests r on r.id = o.request_id
  join users owner on owner.id = o.owner_id
  left join vehicles v on v.id = r.vehicle_id
  left join bookings b on b.offer_id = o.id
  order by o.seq desc`;

export async function readOffer(db, viewerId, offerId) {
  const own = 'select * from offers where id = $2 and $1 in (driver_id, owner_id)';
  return found(await db.one(describe(own), [viewerId, offerId]));
}

export function listOffers(db, viewerId, { role, status, requestId, now, limit, before }) {
  const [mine, theirs] = role === 'owner' ? ['owner_id', 'driver_id'] : ['driver_id', 'owner_id'];
  const source = role === 'driver' && status ? 'waiting_offers($1, $2)' : 'offers';
  const page = `select * from ${source} o
    where ${mine} = $1 and ($2::timestamptz is null or (status = 'sent' and expires_at > $2))
      and ($3::uuid is null or request_id = $3) and seq < $5
      and not exists (select from blocked_pairs where user_id = $1 and other_id = o.${theirs})
    order by seq desc limit $4`;
  return db.query(describe(page), [
    viewerId,
    status ? now : null,
    requestId ?? null,
    limit,
    before ?? Number.MAX_SAFE_INTEGER,
  ]);
}

/** Locks an offer and its request, and reads the offer as it then stands. */
export async function lockOffer(tx, viewerId, offerId) {
  await lockRequest(tx, (await readOffer(tx, viewerId, offerId)).requestId);
  await tx.query('select 1 from offers where id = $1 for no key update', [offerId]);
  return readOffer(tx, viewerId, offerId);
}

/** What a checkout needs of an offer that this driver can still accept. */
export function orderFromOffer(offer, driverId, now) {
  found(offer.driverId === driverId);
  // Closing a request ends its offers, so a sent offer's request is open.
  requireSent(offer, now);
  if (!offer.vehicleId) throw new Refusal('wrong_state', 'the vehicle was removed');
  const { spaceId, vehicleId, conversationId } = offer;
  return { spaceId, vehicleId, conversationId, amounts: amountsOf(offer), ...stayOf(offer) };
}

/** `assessStay` for a request, or an offer, that has its vehicle's size joined in. */
const assessRequested = (db, request, { spaceId, now, amounts }) =>
  assessStay(db, {
    ...stayOf(request),
    spaceId,
    driverId: request.driverId,
    vehicle: request,
    now,
    amounts,
    needsNotice: false,
  });

/** Keeps an owner from pestering a driver: no second try after a no, and a cap on the rest. */
async function requireFreshOffer(tx, { requestId, ownerId, spaceId, now }) {
  const earlier = await tx.query('select * from offers where request_id = $1 and owner_id = $2', [
    requestId,
    ownerId,
  ]);
  const stands = (offer) => ['sent', 'declined'].includes(offerStatus(offer, now));
  if (earlier.some((offer) => offer.spaceId === spaceId && stands(offer))) {
    throw new Refusal('wrong_state', 'this space has been offered already');
  }
  if (earlier.length >= MAX_OFFERS_PER_OWNER) {
    const message = `at most ${MAX_OFFERS_PER_OWNER} offers on one request`;
    throw new Refusal('over_limit', message, { limit: 'offers' });
  }
}

export async function insertOffer(tx, messages, { requestId, ownerId, spaceId, now }) {
  await lockSpace(tx, spaceId);
  await lockRequest(tx, requestId);
  const request = await visibleRequest(tx, ownerId, requestId);
  if (request.driverId === ownerId) throw new Refusal('forbidden', 'the request is your own');
  requireOpen(request, now);
  found(
    await tx.one(
      `select s.id from parking_requests r, spaces_answering(r) s
       where r.id = $1 and s.id = $2 and s.owner_id = $3`,
      [requestId, spaceId, ownerId],
    ),
  );
  await requireFreshOffer(tx, { requestId, ownerId, spaceId, now });
  const { quote } = await assessRequested(tx, request, { spaceId, now });
  const parties = { spaceId, ownerId, driverId: request.driverId };
  return insertRow(tx, 'offers', {
    ...parties,
    ...amountsOf(quote),
    requestId,
    conversationId: await messages.openConversation(tx, parties),
    priceOrePerHour: quote.priceOrePerHour,
    expiresAt: new Date(Math.min(+now + OFFER_LIFETIME, +request.startAt)),
    createdAt: now,
  });
}

/** Why a checkout of this offer would be refused just now, as a code; null if it would not. */
export const obstacleTo = (db, offer, now) =>
  refusalCodeOf(
    assessRequested(db, offer, { spaceId: offer.spaceId, amounts: amountsOf(offer), now }),
  );

/**
 * An owner's spaces that a request reaches, each with the latest offer of it. OFFSET 0 has them
 * checked one at a time, in order, until the page is full.
 */
export const listCandidateSpaces = (db, { requestId, ownerId, now, limit, after }) =>
  db.query(
    `select s.*, o.id as offer_id, o.status, o.expires_at,
       (select platform_fee_pct from marketplaces where id = s.marketplace_id),
       exists (
         select from slots_against(r.driver_id, $3)
         where space_id = s.id and during && tstzrange(r.start_at, r.end_at)
       ) as is_taken
     from (
       select reached.* from (
         select id, seq from spaces where owner_id = $2 and seq > $4 order by seq offset 0
       ) own, lateral (
         select s.* from parking_requests r, spaces_answering(r) s
         where r.id = $1 and s.id = own.id offset 0
       ) reached
       order by own.seq limit $5
     ) s
     join parking_requests r on r.id = $1
     left join lateral (
       select * from offers where request_id = r.id and space_id = s.id order by seq desc limit 1
     ) o on true
     order by s.seq`,
    [requestId, ownerId, now, after ?? 0, limit],
  );
