import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DETAILS, NEXT_WEEK, SCENE_TIME, apply, privateScene } from '../../testing/privateScene.js';
import { assertRefused, startTestServer } from '../../testing/server.js';

const world = await startTestServer({ now: SCENE_TIME });
const { operator } = world.product.features.reports;

async function administered() {
  const scene = await privateScene(world);
  const path = `/api/marketplaces/${scene.marketplace.id}`;
  return {
    ...scene,
    path,
    list: async (user, name) => (await user.get(`${path}/${name}`)).items,
    promote: (user) => scene.admin.patch(`${path}/members/${user.id}`, { role: 'admin' }),
  };
}

const operatorHas = async ({ id }, all = false) =>
  (await operator.listReports({ all, limit: 1000 })).some((report) => report.id === id);

test('admins see what was reported, but not who reported, and resolve it', async () => {
  const { admin, driver, owner, make, list } = await administered();
  const aboutUser = await make.report('user', owner.id);
  const reports = await list(admin, 'reports');
  assert.deepEqual(
    reports.map(({ subject, space, message }) => [subject.id, space?.rules, message?.text]),
    [
      [owner.id, DETAILS.owner.rules, undefined],
      [owner.id, undefined, DETAILS.owner.message],
      [owner.id, undefined, undefined],
    ],
  );
  for (const hidden of [driver.id, DETAILS.driver.message]) {
    assert.ok(!JSON.stringify(reports).includes(hidden));
  }
  assert.deepEqual(
    [await operatorHas(aboutUser), await operatorHas(aboutUser, true)],
    [false, true],
  );

  for (const { id } of reports) await admin.post(`/api/reports/${id}/resolve`);
  assert.deepEqual(await list(admin, 'reports'), []);
});

test('a report about an admin goes to the other admins, or else the operator', async () => {
  const scene = await administered();
  const { admin, make, list, promote } = scene;
  const report = await make.report('user', admin.id);
  const sees = async (user) => (await list(user, 'reports')).some(({ id }) => id === report.id);
  assert.deepEqual([await sees(admin), await operatorHas(report)], [false, true]);
  await assertRefused(admin.send('POST', `/api/reports/${report.id}/resolve`), 404, 'not_found');

  const second = await apply(scene, await world.user(), ['approved']);
  await promote(second);
  assert.deepEqual([await sees(second), await operatorHas(report)], [true, false]);
  await operator.setSuspended(second.id, true);
  assert.equal(await operatorHas(report), true);
});

test('a report about someone never met goes to the operator, whatever marketplace it names', async () => {
  const [reporter, stranger] = [await world.user(), await world.user()];
  const { id: marketplaceId } = await world.marketplace(reporter);
  const body = { targetType: 'user', targetId: stranger.id, reason: 'wrong info', marketplaceId };
  const report = await reporter.post('/api/reports', body);
  assert.deepEqual([report.marketplaceId, report.reason], [null, 'wrong_info']);
  assert.equal(await operatorHas(report), true);
  await assert.rejects(operator.resolveReport(report.id, { removeListing: true }), /about a user/);
  assert.equal(await operatorHas(report), true);
  await operator.resolveReport(report.id, {});
  assert.equal(await operatorHas(report), false);
});

test('reports are refused about oneself, without a reason, and past 20 a day', async () => {
  const [user, other] = [await world.user(), await world.user()];
  const send = (fields) =>
    user.send('POST', '/api/reports', {
      targetType: 'user',
      targetId: other.id,
      reason: 'spam',
      ...fields,
    });
  await assertRefused(send({ targetId: user.id }), 400, 'invalid', { targetId: 'yourself' });
  await assertRefused(send({ reason: 'dull' }), 400, 'invalid', { reason: 'invalid' });
  for (let count = 0; count < 20; count += 1) assert.equal((await send()).status, 201);
  await assertRefused(send(), 409, 'over_limit');
});

test('an admin removes a listing for good, even when blocked, and its booking stands', async () => {
  const { admin, owner, driver, path, space, booking, list } = await administered();
  const isListed = async () => (await list(admin, 'listings')).some(({ id }) => id === space.id);
  await owner.put(`/api/blocks/${admin.id}`);
  assert.equal(await isListed(), true);
  await admin.delete(`${path}/listings/${space.id}`);
  assert.equal(await isListed(), false);
  await assertRefused(
    owner.send('PATCH', `/api/spaces/${space.id}`, { active: true }),
    409,
    'wrong_state',
  );
  assert.equal((await driver.get(`/api/bookings/${booking.id}`)).status, 'active');
});

test('a claim is decided once, by an admin who is no party to it', async () => {
  const { admin, owner, driver, claimed, list, promote } = await administered();
  const decide = (user, decision) =>
    user.send('POST', `/api/claims/${claimed.id}/decision`, { decision });
  await promote(owner);
  assert.deepEqual(await list(owner, 'claims'), []);
  await assertRefused(decide(owner, 'pay_owner'), 404, 'not_found');

  const [{ text, objection }] = await list(admin, 'claims');
  assert.deepEqual([text, objection], [DETAILS.driver.claim, DETAILS.owner.objection]);
  assert.equal((await decide(admin, 'refund')).status, 204);
  await assertRefused(decide(admin, 'pay_owner'), 409, 'wrong_state');
  await world.product.sweep.settle();
  assert.equal((await driver.get(`/api/bookings/${claimed.id}`)).payment.refundedOre, 6600);
  assert.deepEqual(await list(admin, 'claims'), []);
});

test('a claim falls to the operator when every admin is a party', async () => {
  const { admin, owner, driver, path, claimed, promote } = await administered();
  const isOperators = async () =>
    (await operator.listClaims({ all: false, limit: 100 })).some((c) => c.bookingId === claimed.id);
  assert.equal(await isOperators(), false);
  await promote(owner);
  await admin.post(`${path}/leave`);
  assert.equal(await isOperators(), true);
  await operator.decideClaim(claimed.id, { decision: 'pay_owner' });
  assert.equal((await driver.get(`/api/bookings/${claimed.id}`)).claim.status, 'paid');
});

test("the operator's fee is in the next quote, and a suspension hides spaces until it is lifted", async () => {
  const [owner, driver] = [await world.owner(), await world.driver()];
  const space = await world.space(owner);
  const quote = () =>
    driver.send('POST', '/api/quotes', {
      spaceId: space.id,
      vehicleId: driver.vehicle.id,
      ...NEXT_WEEK,
    });
  await operator.setFee(space.marketplaceId, { platformFeePct: '12,5' });
  await assert.rejects(operator.setFee(space.marketplaceId, { platformFeePct: '31' }), /too_large/);
  await assert.rejects(
    operator.setFee(space.marketplaceId, { platformFeePct: '1.234' }),
    /too_precise/,
  );

  await operator.setSuspended(owner.id, true);
  await assertRefused(owner.send('GET', '/api/me'), 401, 'unauthenticated');
  await assertRefused(quote(), 404, 'not_found');
  await operator.setSuspended(owner.id, false);
  assert.equal((await quote()).body.feeOre, 750);
});
