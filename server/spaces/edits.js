import { normaliseWindows } from '../../domain/availability.js';
import { merge, toInterval, toIsoInterval } from '../../domain/intervals.js';
import { Refusal } from '../../domain/refusal.js';
import { insertRow, updateRow } from '../db/columns.js';
import { lockSpace, ownSpace } from './access.js';
import { clashesWith } from './clashes.js';
import {
  requireFreeToMove,
  requirePayoutsIfPaid,
  requirePlaceInMarketplace,
  requireRoomForSpace,
} from './listingRules.js';
import { setPhotos } from './photos.js';

function toColumns({ location, windows, openPeriods, blockedDates, ...plain }) {
  const periods = openPeriods && merge(openPeriods.map(toInterval)).map(toIsoInterval);
  return {
    ...plain,
    ...location,
    windows: windows && JSON.stringify(normaliseWindows(windows)),
    openPeriods: periods && JSON.stringify(periods),
    blockedDates: blockedDates && [...new Set(blockedDates)].sort(),
  };
}

/** Lists a space and gives its id. */
export async function createSpace(tx, { ownerId, input: { photos, ...fields }, now }) {
  const row = { ...toColumns(fields), ownerId, createdAt: now };
  await requirePlaceInMarketplace(tx, row);
  await requirePayoutsIfPaid(tx, row);
  await requireRoomForSpace(tx, ownerId);
  const space = await insertRow(tx, 'spaces', row);
  if (photos) await setPhotos(tx, space, photos);
  return space.id;
}

// Only what changes is checked, so an owner whose payouts lapsed can still block a date.
async function requireAllowedChange(tx, before, after, now) {
  const changed = (...names) => names.some((name) => before[name] !== after[name]);
  if (changed('marketplaceId', 'lat', 'lon')) await requirePlaceInMarketplace(tx, after);
  if (changed('marketplaceId')) await requireFreeToMove(tx, before.id, now);
  if (changed('priceOrePerHour')) await requirePayoutsIfPaid(tx, after);
}

/**
 * Checks an edit without making it, and gives the space and the bookings that the edit would
 * clash with. An edit that names a version is refused unless that is still the space's.
 */
export async function reviewEdit(db, { ownerId, spaceId, input: { version, ...changes }, now }) {
  const space = await ownSpace(db, ownerId, spaceId);
  if (space.removedBy) throw new Refusal('wrong_state', 'an admin has removed this listing');
  if (version !== undefined && version !== space.version) {
    throw new Refusal('edit_conflict', 'the space has been changed since that version');
  }
  const edited = { ...space, ...changes, ...changes.location };
  await requireAllowedChange(db, space, edited, now);
  return { space, clashes: await clashesWith(db, space, edited, now) };
}

/** Makes an edit and gives its clashes. Under the lock, no checkout can slip in between the two. */
export async function editSpace(tx, edit) {
  await lockSpace(tx, edit.spaceId);
  const { space, clashes } = await reviewEdit(tx, edit);
  const { photos, ...fields } = edit.input;
  await updateRow(tx, 'spaces', space.id, { ...toColumns(fields), version: space.version + 1 });
  if (photos) await setPhotos(tx, space, photos);
  return clashes;
}

/** The row stays. So do the photos if it was ever booked, since its drivers are shown them. */
export async function removeByOwner(tx, ownerId, spaceId) {
  await lockSpace(tx, spaceId);
  const space = await ownSpace(tx, ownerId, spaceId);
  await updateRow(tx, 'spaces', spaceId, {
    removedBy: 'owner',
    active: false,
    version: space.version + 1,
  });
  const wasBooked = await tx.one('select from bookings where space_id = $1 limit 1', [spaceId]);
  if (!wasBooked) await setPhotos(tx, space, []);
}

export const removeByAdmin = (tx, spaceId) =>
  tx.query(
    `update spaces set removed_by = 'admin', active = false, version = version + 1
     where id = $1 and removed_by is null`,
    [spaceId],
  );

export const pauseAllIn = (tx, marketplaceId) =>
  tx.query(
    'update spaces set active = false, version = version + 1 where marketplace_id = $1 and active',
    [marketplaceId],
  );
