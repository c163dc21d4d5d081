import { Refusal, found, invalid } from '../../domain/refusal.js';
import { ownVehicle } from '../accounts/vehicles.js';
import { insertRow } from '../db/columns.js';
import { requireValidStay } from '../spaces/stays.js';
import { requestStatus } from './status.js';

const MAX_OPEN_REQUESTS = 10;

export const stayOf = ({ startAt, endAt }) => ({ start: startAt, end: endAt });

export const lockRequest = (tx, requestId) =>
  tx.query('select 1 from parking_requests where id = $1 for no key update', [requestId]);

export function requireOpen(request, now) {
  if (requestStatus(request, now) !== 'open') {
    throw new Refusal('wrong_state', 'the request is closed');
  }
}

export async function insertRequest(tx, { driverId, centre, start, end, note, now, ...fields }) {
  requireValidStay({ start, end }, now);
  // A request expires at its start, so it gets none of the grace that a booking does.
  if (start <= now) throw invalid({ start: 'in_past' });
  await tx.query('select 1 from users where id = $1 for no key update', [driverId]);
  await ownVehicle(tx, driverId, fields.vehicleId);
  const { count } = await tx.one(
    "select count(*) from parking_requests where driver_id = $1 and status = 'open'",
    [driverId],
  );
  if (count >= MAX_OPEN_REQUESTS) {
    const message = `at most ${MAX_OPEN_REQUESTS} open requests`;
    throw new Refusal('over_limit', message, { limit: 'open_requests' });
  }
  const row = { ...fields, ...centre, driverId, startAt: start, endAt: end, createdAt: now };
  return insertRow(tx, 'parking_requests', { ...row, note: note ?? '' });
}

// $1 is the viewer, who counts all the offers on their own request and their own on another's.
const describe = (requests) => `
  select r.*, v.length_cm, v.height_cm, v.is_ev,
    (select count(*) from offers
     where request_id = r.id and status = 'sent' and $1 in (driver_id, owner_id)) as offer_count
  from (${requests}) r left join vehicles v on v.id = r.vehicle_id`;

const IS_ANSWERABLE = `exists (select from spaces_answering(r) where owner_id = $1)
  and exists (select from users where id = (r).driver_id and not deleted and not suspended)`;

/** A request for its driver, or for an owner who has a space that it reaches. */
export async function visibleRequest(db, viewerId, requestId) {
  const visible = `select * from parking_requests r
    where id = $2 and (driver_id = $1 or ${IS_ANSWERABLE})`;
  return found(await db.one(describe(visible), [viewerId, requestId]));
}

export const listOwnRequests = (db, driverId, limit, before) =>
  db.query(
    `${describe(`select * from parking_requests
       where driver_id = $1 and seq < $3 order by seq desc limit $2`)}
     order by r.seq desc`,
    [driverId, limit, before ?? Number.MAX_SAFE_INTEGER],
  );

// The index alone finds the requests near any of the owner's spaces. OFFSET 0 keeps their rows and
// the exact check outside that sort, so that it stops when the page is full.
const ANSWERABLE_PAGE = `${describe(`
  select (r).* from (
    select id from parking_requests
    where status = 'open' and start_at > $2
      and ($4::timestamptz is null or (start_at, seq) > ($4, $5))
      and bounds && (
        select box(point(min(lon), min(lat)), point(max(lon), max(lat)))
        from spaces where owner_id = $1 and active and removed_by is null
      )
    order by start_at, seq offset 0
  ) near, lateral (select r from parking_requests r where id = near.id offset 0) whole
  where (r).vehicle_id is not null and ${IS_ANSWERABLE} limit $3`)}
  order by r.start_at, r.seq`;

export const listAnswerableRequests = (db, ownerId, now, limit, ...after) =>
  db.query(ANSWERABLE_PAGE, [ownerId, now, limit, ...after]);
