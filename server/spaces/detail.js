import { isDisclosed } from '../../domain/booking.js';
import { presentPerson } from '../accounts/present.js';
import { visibleSpace } from './access.js';
import { presentSpace } from './present.js';

async function mayReadAccessNote(db, viewerId, space, now) {
  if (space.ownerId === viewerId) return true;
  const bookings = await db.query(
    `select status, start_at as start, end_at as end from bookings
     where space_id = $1 and driver_id = $2 and end_at > $3`,
    [space.id, viewerId, now],
  );
  return bookings.some((booking) => isDisclosed(booking, 'accessNote', now));
}

/** A space as this viewer is shown it. */
export async function spaceDetail(db, viewerId, spaceId, now) {
  const space = await visibleSpace(db, viewerId, spaceId);
  const owner = await db.one('select id, display_name, deleted from users where id = $1', [
    space.ownerId,
  ]);
  const showsNote = await mayReadAccessNote(db, viewerId, space, now);
  return {
    ...presentSpace(space, viewerId),
    owner: presentPerson(owner),
    ...(showsNote && { accessNote: space.accessNote }),
  };
}
