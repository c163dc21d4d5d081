import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEXT_WEEK, apply } from '../../testing/privateScene.js';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { connect } from '../../testing/sockets.js';
import { stay } from '../../testing/world.js';

const world = await startTestServer();
const LATER = stay('2027-02-09 10:00', '2027-02-09 13:00');

async function bookedScene(visibility) {
  const [admin, owner, driver] = [await world.user(), await world.owner(), await world.driver()];
  const marketplace = await world.marketplace(admin, { visibility, requiresApproval: true });
  const members = visibility === 'private' ? [owner, driver] : [owner];
  for (const user of members) await apply({ admin, marketplace }, user, ['approved']);
  const list = () => world.space(owner, { marketplaceId: marketplace.id });
  const [booked, unbooked] = [await list(), await list()];
  const booking = await world.book(driver, booked, NEXT_WEEK);
  const path = `/api/marketplaces/${marketplace.id}`;
  return { admin, owner, driver, marketplace, path, booked, unbooked, booking };
}

const remove = ({ admin, path }, user) =>
  admin.patch(`${path}/members/${user.id}`, { status: 'removed' });

const CHANGES = [
  [
    'turning a marketplace private',
    'open',
    (s) => s.admin.patch(s.path, { visibility: 'private' }),
  ],
  ['removing the driver', 'private', (s) => remove(s, s.driver)],
  ['removing the owner', 'open', (s) => remove(s, s.owner)],
  ['the owner leaving', 'open', (s) => s.owner.post(`${s.path}/leave`)],
  ['the owner blocking the driver', 'open', (s) => s.owner.put(`/api/blocks/${s.driver.id}`)],
  ['the driver blocking the owner', 'open', (s) => s.driver.put(`/api/blocks/${s.owner.id}`)],
  [
    'suspending the owner',
    'open',
    (s) => world.product.features.reports.operator.setSuspended(s.owner.id, true),
  ],
];

for (const [change, visibility, make] of CHANGES) {
  test(`${change} takes effect on the next request, and the booking stands`, async () => {
    const scene = await bookedScene(visibility);
    const { driver, booked, unbooked, booking } = scene;
    const search = { marketplaceId: scene.marketplace.id, ...LATER };
    const foundCount = async () => (await driver.get('/api/spaces', search)).items.length;
    const order = await world.order(driver, booked, LATER);
    assert.equal(await foundCount(), 2);

    await make(scene);

    assert.equal(await foundCount(), 0);
    await assertRefused(driver.send('GET', `/api/spaces/${unbooked.id}`), 404, 'not_found');
    const { status } = await driver.send('POST', '/api/checkouts', order);
    assert.ok([404, 409].includes(status), `a checkout answered ${status}`);
    assert.equal((await driver.get(`/api/spaces/${booked.id}`)).isOffered, false);
    assert.equal((await driver.get(`/api/bookings/${booking.id}`)).status, 'confirmed');
    await driver.post('/api/reports', {
      targetType: 'space',
      targetId: booked.id,
      reason: 'other',
    });
    assert.equal((await driver.post(`/api/bookings/${booking.id}/cancel`)).status, 'cancelled');
  });
}

test('a change of membership is told once to its user and the admins, and to no other member', async () => {
  const { admin, owner, marketplace, path } = await bookedScene('private');
  const applicant = await world.user();
  const sockets = await Promise.all([applicant, admin, owner].map((u) => connect(world.url, u)));
  await applicant.post(`${path}/join`, {});
  await applicant.post(`${path}/join`, { note: 'H0203' });
  await admin.patch(`${path}/members/${applicant.id}`, { status: 'approved' });
  await admin.patch(`${path}/members/${applicant.id}`, { role: 'admin' });
  await applicant.post(`${path}/leave`);

  const about = { marketplaceId: marketplace.id, userId: applicant.id };
  const told = [
    { ...about, was: null, status: 'pending', actorId: applicant.id },
    { ...about, was: 'pending', status: 'approved', actorId: admin.id },
    { ...about, was: 'approved', status: 'approved', actorId: admin.id },
    { ...about, was: 'approved', status: null, actorId: applicant.id },
  ];
  for (const [i, expected] of [told, told, []].entries()) {
    assert.deepEqual(await sockets[i].received('membership:status', expected.length), expected);
  }
});
