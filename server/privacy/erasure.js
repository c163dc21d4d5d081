// Stands where a screen needs a title, in either language.
const ERASED = `'–'`;

const ERASED_PLACE = `space_title = ${ERASED}, space_address = '', rules = ''`;

/**
 * What a deletion removes, in the order of the locks. Rows that others or the accounts point to
 * stay, emptied. The Stripe account's id stays, since rent that is owed still settles.
 */
export const ERASURE = [
  `update users set deleted = true, email = null, password_hash = null, display_name = null,
     phone = null, push_token = null
   where id = $1`,
  'delete from authorization_codes where user_id = $1',
  'delete from password_resets where user_id = $1',
  'delete from blocks where blocker_id = $1 or blocked_id = $1',
  `update marketplaces set name = ${ERASED}, lat = 0, lon = 0, area_name = null
   where created_by = $1 and closed`,
  `update spaces set title = ${ERASED}, address = '', lat = 0, lon = 0, rules = '', access_note = '',
     windows = '[]', open_periods = '[]', blocked_dates = '{}', photo_ids = '{}',
     active = false, removed_by = 'owner', version = version + 1
   where owner_id = $1`,
  'delete from space_photos where owner_id = $1',
  `update parking_requests set lat = 0, lon = 0, area_name = null, note = '',
     status = case status when 'open' then 'cancelled' else status end
   where driver_id = $1`,
  `update offers set status = 'expired' where status = 'sent' and (driver_id = $1 or owner_id = $1)`,
  'delete from vehicles where user_id = $1',
  'update checkouts set plate = null where driver_id = $1',
  `update checkouts set ${ERASED_PLACE}, space_lat = 0, space_lon = 0 where owner_id = $1`,
  'update bookings set plate = null where driver_id = $1',
  `update bookings set ${ERASED_PLACE}, space_lat = null, space_lon = null where owner_id = $1`,
  `update claims set text = '' where booking_id in (select id from bookings where driver_id = $1)`,
  `update claims set objection = ''
   where objection is not null and booking_id in (select id from bookings where owner_id = $1)`,
  `update messages set text = '', client_id = null where sender_id = $1`,
  'delete from unseen_booking_changes where user_id = $1',
  `update reports set text = '' where reporter_id = $1`,
  `update reports set text = '', status = 'resolved' where subject_id = $1`,
];
