import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OSLO_CENTRE } from '../../domain/geo.js';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { oslo, stay } from '../../testing/world.js';

const world = await startTestServer({ now: '2027-02-01 12:00' });

const fieldsIn = (marketplace, fields) => ({
  marketplaceId: marketplace.id,
  title: 'Plass 12',
  address: 'Storgata 1, Oslo',
  location: OSLO_CENTRE,
  priceOrePerHour: 0,
  instantBook: true,
  cancellationHours: 24,
  ...fields,
});

async function freeBetween(viewer, space, from, to) {
  const path = `/api/spaces/${space.id}/availability`;
  return (await viewer.get(path, { from: oslo(from), to: oslo(to) })).free;
}

test('a schedule is stored joined, sorted and split at midnight', async () => {
  const space = await world.space(await world.user(), {
    priceOrePerHour: 0,
    maxHeightCm: '2,1 m',
    windows: [{ weekday: 6, startMinute: 1080, endMinute: 540 }],
    blockedDates: ['2027-07-15', '2027-07-14', '2027-07-15'],
    openPeriods: [
      stay('2027-03-08 00:00', '2027-03-15 00:00'),
      stay('2027-03-01 00:00', '2027-03-08 00:00'),
    ],
  });
  assert.deepEqual(space.windows, [
    { weekday: 0, startMinute: 0, endMinute: 540 },
    { weekday: 6, startMinute: 1080, endMinute: 1440 },
  ]);
  assert.deepEqual(space.blockedDates, ['2027-07-14', '2027-07-15']);
  assert.deepEqual(space.openPeriods, [stay('2027-03-01 00:00', '2027-03-15 00:00')]);
  assert.equal(space.maxHeightCm, 210);
});

test('listing needs a membership, a pin inside the area, and payouts for a price', async () => {
  const [admin, stranger] = [await world.user(), await world.user()];
  const marketplace = await world.marketplace(admin, { radiusKm: 1 });
  const list = (by, fields) => by.send('POST', '/api/spaces', fieldsIn(marketplace, fields));
  await assertRefused(list(stranger), 403, 'forbidden');
  await assertRefused(list(admin, { location: { lat: 60.39, lon: 5.32 } }), 400, 'invalid', {
    location: 'outside_area',
  });
  await assertRefused(list(admin, { priceOrePerHour: 2000 }), 409, 'payouts_required');

  const path = `/api/spaces/${(await list(admin)).body.id}`;
  await assertRefused(admin.send('PATCH', path, { priceOrePerHour: 300 }), 409, 'payouts_required');
  const elsewhere = { marketplaceId: (await world.marketplace(stranger)).id };
  await assertRefused(admin.send('PATCH', path, elsewhere), 403, 'forbidden');
});

test('each bad field of an edit is named, and nothing is saved', async () => {
  const owner = await world.user();
  const space = await world.space(owner, { priceOrePerHour: 0 });
  const bad = {
    title: '  ',
    rules: 'Fine',
    priceOrePerHour: 299,
    blockedDates: ['2027-02-30'],
    windows: [{ weekday: 1, startMinute: 60, endMinute: 60 }],
  };
  await assertRefused(owner.send('PATCH', `/api/spaces/${space.id}`, bad), 400, 'invalid', {
    title: 'required',
    priceOrePerHour: 'price_too_low',
    'blockedDates[0]': 'not_a_date',
    'windows[0]': 'empty_window',
  });
  assert.deepEqual(await owner.get(`/api/spaces/${space.id}`), space);
});

test('an edit changes only its own fields, and a stale one is refused', async () => {
  const owner = await world.user();
  const space = await world.space(owner, { priceOrePerHour: 0, accessNote: 'Kode 1234' });
  const path = `/api/spaces/${space.id}`;
  const { version } = space;
  const edited = await owner.patch(path, { title: 'Ny', version });
  assert.deepEqual(edited, { ...space, title: 'Ny', version: version + 1, clashes: [] });
  await assertRefused(owner.send('PATCH', path, { ...space, rules: '' }), 409, 'edit_conflict');
  assert.equal((await owner.patch(path, { rules: '' })).title, 'Ny');
});

test('only the owner changes a space, and others see neither its note nor its version', async () => {
  const [owner, other] = [await world.user('Ola'), await world.user()];
  const space = await world.space(owner, { priceOrePerHour: 0, accessNote: 'Kode 1234' });
  const path = `/api/spaces/${space.id}`;
  await assertRefused(other.send('PATCH', path, { title: 'Min' }), 403, 'forbidden');
  await assertRefused(other.send('DELETE', path), 403, 'forbidden');
  const seen = await other.get(path);
  assert.deepEqual(
    [seen.accessNote, seen.version, seen.isOwn, seen.isOffered, seen.owner.displayName],
    [undefined, undefined, false, true, 'Ola'],
  );
  await owner.delete(path);
  for (const user of [owner, other]) await assertRefused(user.send('GET', path), 404, 'not_found');
});

test('an owner cannot undo an admin’s removal', async () => {
  const owner = await world.user();
  const { id } = await world.space(owner, { priceOrePerHour: 0 });
  await world.db.tx((tx) => world.product.features.spaces.removeByAdmin(tx, id));
  await assertRefused(
    owner.send('PATCH', `/api/spaces/${id}`, { active: true }),
    409,
    'wrong_state',
  );
  assert.equal((await owner.get(`/api/spaces/${id}`)).hiddenReason, 'removed_by_admin');
});

test('availability follows Oslo’s clocks, and is empty while the space is paused', async () => {
  const [owner, viewer] = [await world.user(), await world.user()];
  const windows = [{ weekday: 0, startMinute: 480, endMinute: 960 }];
  const space = await world.space(owner, { priceOrePerHour: 0, windows });
  const sunday = () => freeBetween(viewer, space, '2027-03-27 00:00', '2027-03-30 00:00');
  assert.deepEqual(await sunday(), [
    { start: '2027-03-28T06:00:00.000Z', end: '2027-03-28T14:00:00.000Z' },
  ]);
  await owner.patch(`/api/spaces/${space.id}`, { active: false });
  assert.deepEqual(await sunday(), []);
});

test('availability leaves the owner time to answer, and ends after twelve weeks', async () => {
  const owner = await world.user();
  const space = await world.space(owner, { priceOrePerHour: 0, instantBook: false });
  assert.deepEqual(await freeBetween(owner, space, '2027-01-01 00:00', '2028-01-01 00:00'), [
    stay('2027-02-01 12:30', '2027-04-26 13:00'),
  ]);
});
