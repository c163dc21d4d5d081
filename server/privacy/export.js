import { presentSelf } from '../accounts/present.js';
import { camelRow } from '../db/adapter.js';
import { photoPaths } from '../spaces/present.js';

const STAY = `space_id, space_title, space_address, rules, start_at, end_at, status,
  rent_ore, fee_ore, total_ore, created_at`;

/** Columns are named one by one, so that nothing of another user's comes along. */
const SECTIONS = {
  vehicles:
    'select plate, length_cm, height_cm, is_ev from vehicles where user_id = $1 order by seq',
  memberships: `select m.name as marketplace, ms.role, ms.status, ms.note, ms.requested_at, ms.decided_at
    from memberships ms join marketplaces m on m.id = ms.marketplace_id
    where ms.user_id = $1 order by ms.seq`,
  spaces: `select id, marketplace_id, title, address, lat, lon, rules, access_note, max_length_cm,
      max_height_cm, has_charger, price_ore_per_hour, instant_book, cancellation_hours, windows,
      open_periods, blocked_dates, photo_ids, active, removed_by, created_at
    from spaces where owner_id = $1 order by seq`,
  requests: `select id, lat, lon, radius_km, area_name, start_at, end_at, note, status, created_at
    from parking_requests where driver_id = $1 order by seq`,
  offers: `select id, request_id, space_id, owner_id = $1 as sent_by_me, rent_ore, fee_ore, total_ore,
      status, created_at
    from offers where driver_id = $1 or owner_id = $1 order by seq`,
  checkouts: `select id, booking_id, plate, ${STAY} from checkouts where driver_id = $1 order by seq`,
  bookingsAsDriver: `select id, plate, terms_accepted_at, ${STAY}
    from bookings where driver_id = $1 order by seq`,
  bookingsAsOwner: `select id, ${STAY} from bookings where owner_id = $1 order by seq`,
  payments: `select p.id, p.booking_id, p.amount_ore, p.refunded_ore, p.status, p.paid_at
    from checkouts c join payments p on p.checkout_id = c.id where c.driver_id = $1 order by p.seq`,
  payouts: `select booking_id, amount_ore, status, release_at, paid_at
    from transfers where owner_id = $1 order by seq`,
  claims: `select c.booking_id, c.text, c.status, c.created_at
    from claims c join bookings b on b.id = c.booking_id where b.driver_id = $1 order by c.seq`,
  objections: `select c.booking_id, c.objection as text, c.status
    from claims c join bookings b on b.id = c.booking_id
    where b.owner_id = $1 and c.objection is not null order by c.seq`,
  messages: `select conversation_id, text, created_at
    from messages where sender_id = $1 order by conversation_id, seq`,
  reports: `select target_type, target_id, reason, text, status, created_at
    from reports where reporter_id = $1 order by seq`,
  blocks: 'select blocked_id, created_at from blocks where blocker_id = $1 order by seq',
};

// As JSON, instants stay text. Making a Date of each and printing it again holds up other requests.
async function readSection(tx, statement, userId) {
  const rows = await tx.query(`select to_json(entry) as entry from (${statement}) entry`, [userId]);
  return rows.map(({ entry }) => camelRow(entry));
}

/** All that is stored of one user, as it stood at one moment. */
export async function exportData(tx, userId, now) {
  await tx.query('set transaction isolation level repeatable read, read only');
  const user = await tx.one('select * from users where id = $1', [userId]);
  const data = { exportedAt: now, profile: presentSelf(user) };
  for (const [name, statement] of Object.entries(SECTIONS)) {
    data[name] = await readSection(tx, statement, userId);
  }
  data.spaces = data.spaces.map(({ photoIds, ...space }) => ({
    ...space,
    photos: photoPaths({ id: space.id, photoIds }),
  }));
  return data;
}
