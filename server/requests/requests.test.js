import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { EARTH_RADIUS_M, distanceM } from '../../domain/geo.js';
import {
  acceptance,
  offerScene,
  requestBody,
  requestParking,
  sendOffer,
} from '../../testing/offers.js';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { connect } from '../../testing/sockets.js';
import { oslo, stay } from '../../testing/world.js';

const world = await startTestServer();

// Each test has a town of its own, so that no owner sees another test's requests.
let centre = { lat: 60.00071, lon: 10.00153 };
beforeEach(() => {
  centre = { ...centre, lat: centre.lat + 0.5 };
  return world.setClock('2027-02-01 12:00');
});

const degrees = (metres) => (metres / EARTH_RADIUS_M) * (180 / Math.PI);
const north = (metres) => ({ ...centre, lat: centre.lat + degrees(metres) });
const east = (metres) => ({
  ...centre,
  lon: centre.lon + degrees(metres) / Math.cos((centre.lat * Math.PI) / 180),
});

const scene = (fields) => offerScene(world, { location: centre, ...fields });
const idsOf = ({ items }) => items.map((item) => item.id);
const answerable = async (owner) => idsOf(await owner.get('/api/requests', { role: 'owner' }));
const statusOf = async (user, kind, { id }) => (await user.get(`/api/${kind}/${id}`)).status;
const tryOffer = (owner, request, space) =>
  owner.send('POST', `/api/requests/${request.id}/offers`, { spaceId: space.id });
const tryAccept = (driver, offer) => driver.send('POST', '/api/checkouts', acceptance(offer));

async function ownerAt(location, fields) {
  const owner = await world.owner();
  return { ...owner, space: await world.space(owner, { location, ...fields }) };
}

test('a request reaches the owners of listed spaces inside its radius, and no others', async () => {
  const driver = await world.driver();
  const request = await requestParking(driver, { centre });
  const inside = [await ownerAt(north(990)), await ownerAt(east(-990))];
  for (const owner of inside) assert.deepEqual(await answerable(owner), [request.id]);

  const paused = await ownerAt(centre);
  await paused.patch(`/api/spaces/${paused.space.id}`, { active: false });
  const blocked = await ownerAt(centre);
  await driver.put(`/api/blocks/${blocked.id}`);
  for (const owner of [await ownerAt(north(1010)), await ownerAt(east(1010)), paused, blocked]) {
    assert.deepEqual(await answerable(owner), []);
    await assertRefused(owner.send('GET', `/api/requests/${request.id}`), 404, 'not_found');
    await assertRefused(tryOffer(owner, request, owner.space), 404, 'not_found');
  }
  assert.deepEqual(await answerable(driver), []);
});

test('a private space answers members only, and is hidden again from one who is removed', async () => {
  const [owner, driver] = [await world.owner(), await world.driver()];
  const { id } = await world.marketplace(owner, { areaCentre: centre, visibility: 'private' });
  const space = await world.space(owner, { location: centre, marketplaceId: id });
  const request = await requestParking(driver, { centre });
  await driver.post(`/api/marketplaces/${id}/join`);
  assert.deepEqual(await answerable(owner), []);

  const decide = (status) =>
    owner.patch(`/api/marketplaces/${id}/members/${driver.id}`, { status });
  await decide('approved');
  const offer = await sendOffer(owner, request, space);
  await decide('removed');

  const seen = [
    await driver.get(`/api/offers/${offer.id}`),
    await driver.get('/api/conversations'),
  ];
  assert.doesNotMatch(JSON.stringify(seen), /Garasjeplass|Storgata|Rygg inn/);
  assert.equal((await driver.get('/api/badges')).waitingOffers, 0);
  await assertRefused(tryAccept(driver, offer), 404, 'not_found');
});

test('owners get the size of the vehicle and a rounded centre, but no plate or phone', async () => {
  const { owner, driver, request, offer } = await scene();
  const seen = await owner.get(`/api/requests/${request.id}`);
  assert.deepEqual(seen.vehicle, { lengthCm: 450, heightCm: 160, isEv: true });
  assert.deepEqual(request.centre, centre);
  const shift = distanceM(seen.centre, centre);
  assert.ok(shift > 10 && shift < 160, `${shift} m`);
  assert.equal(offer.space.distanceM, Math.round(shift));
  assert.doesNotMatch(JSON.stringify([seen, offer]), /EL12345|\+47|vehicleId/);
  assert.equal((await driver.get(`/api/offers/${offer.id}`)).plate, 'EL12345');
});

test('an owner pages through requests, soonest first', async () => {
  const [owner, driver] = [await ownerAt(centre), await world.driver()];
  const ask = (day) =>
    requestParking(driver, { centre, ...stay(`2027-02-${day} 10:00`, `2027-02-${day} 12:00`) });
  const [late, early, alsoEarly] = [await ask(12), await ask(10), await ask(10)];
  const first = await owner.get('/api/requests', { role: 'owner', limit: 1 });
  const rest = await owner.get('/api/requests', { role: 'owner', cursor: first.nextCursor });
  assert.deepEqual([...idsOf(first), ...idsOf(rest)], [early.id, alsoEarly.id, late.id]);
  assert.deepEqual(idsOf(await driver.get('/api/requests')), [alsoEarly.id, early.id, late.id]);
});

test('a bad request is refused with the reason, and so is the eleventh open one', async () => {
  const [driver, other] = [await world.driver(), await world.driver()];
  const ask = (fields) =>
    driver.send('POST', '/api/requests', requestBody(driver, { centre, ...fields }));
  await assertRefused(ask({ radiusKm: 51, note: 'x'.repeat(501) }), 400, 'invalid', {
    radiusKm: 'too_large',
    note: 'too_long',
  });
  await assertRefused(ask({ start: oslo('2027-02-01 12:00') }), 400, 'invalid', {
    start: 'in_past',
  });
  await assertRefused(ask({ end: oslo('2027-02-08 09:00') }), 400, 'invalid', {
    end: 'before_start',
  });
  await assertRefused(ask({ vehicleId: other.vehicle.id }), 404, 'not_found');

  const answers = await Promise.all(Array.from({ length: 12 }, () => ask()));
  const refusals = answers.map(({ body }) => body.error?.code).filter(Boolean);
  assert.deepEqual(refusals, ['over_limit', 'over_limit']);
});

test('an offer is checked when sent, and the owner can see beforehand what stands in its way', async () => {
  const [owner, driver] = [await ownerAt(centre), await world.driver()];
  const add = (fields) => world.space(owner, { location: centre, ...fields });
  const [low, closed, far] = [
    await add({ maxHeightCm: 150 }),
    await add({ windows: [] }),
    await add({ location: north(2000) }),
  ];
  const request = await requestParking(driver, { centre });
  await assertRefused(tryOffer(owner, request, low), 409, 'vehicle_too_high');
  await assertRefused(tryOffer(owner, request, closed), 409, 'unavailable');
  await assertRefused(tryOffer(owner, request, far), 404, 'not_found');
  await assertRefused(tryOffer(owner, request, (await ownerAt(centre)).space), 404, 'not_found');

  await sendOffer(owner, request, owner.space);
  const { items } = await owner.get(`/api/requests/${request.id}/spaces`);
  assert.deepEqual(
    items.map((item) => [item.spaceId, item.amounts.totalOre, item.obstacle, item.offer?.status]),
    [
      [owner.space.id, 6600, null, 'sent'],
      [low.id, 6600, 'vehicle_too_high', undefined],
      [closed.id, 6600, 'closed', undefined],
    ],
  );
  const page = (cursor) => owner.get(`/api/requests/${request.id}/spaces`, { limit: 2, cursor });
  assert.deepEqual(await page((await page('')).nextCursor), {
    items: [items[2]],
    nextCursor: null,
  });
});

test('accepting books at the offered price without approval, and ends the other offers', async () => {
  const { owner, driver, space, request, offer } = await scene({ instantBook: false });
  const [rival, socket] = [await ownerAt(centre), await connect(world.url, driver)];
  const rivalOffer = await sendOffer(rival, request, rival.space);
  assert.deepEqual(await socket.received('offer:new', 1), [{ offerId: rivalOffer.id }]);
  await owner.patch(`/api/spaces/${space.id}`, { priceOrePerHour: 3000 });

  const checkout = await driver.post('/api/checkouts', acceptance(offer));
  assert.equal(await statusOf(driver, 'requests', request), 'open');
  await world.pay(checkout);

  const { bookingId } = await driver.get(`/api/offers/${offer.id}`);
  const { status, rentOre, feeOre, totalOre } = await driver.get(`/api/bookings/${bookingId}`);
  assert.deepEqual([status, rentOre, feeOre, totalOre], ['confirmed', 6000, 600, 6600]);
  assert.equal(await statusOf(driver, 'requests', request), 'fulfilled');
  assert.deepEqual(
    new Set(await socket.received('offer:status', 2)),
    new Set([
      { offerId: offer.id, status: 'accepted' },
      { offerId: rivalOffer.id, status: 'expired' },
    ]),
  );
  await assertRefused(tryAccept(driver, rivalOffer), 409, 'wrong_state');
  assert.deepEqual(await answerable(rival), []);
});

test('changed rules must be seen again before an offer is accepted', async () => {
  const { owner, driver, space, offer } = await scene({ priceOrePerHour: 0 });
  await owner.patch(`/api/spaces/${space.id}`, { rules: 'Ingen varebiler.' });
  await assertRefused(tryAccept(driver, offer), 409, 'quote_changed');
  const fresh = await driver.get(`/api/offers/${offer.id}`);
  assert.equal(fresh.rules, 'Ingen varebiler.');
  assert.equal((await tryAccept(driver, fresh)).body.status, 'booked');
});

test('an offer holds no slot', async () => {
  const { owner, driver, space, request, offer } = await scene();
  await world.book(await world.driver(), space, { start: request.start, end: request.end });
  assert.equal((await driver.get(`/api/offers/${offer.id}`)).obstacle, 'unavailable');
  assert.equal((await owner.get(`/api/requests/${request.id}/spaces`)).items[0].obstacle, 'taken');
  await assertRefused(tryAccept(driver, offer), 409, 'unavailable');
});

test('only the owner withdraws and only the driver declines, and a no is final', async () => {
  const { owner, driver, space, request, offer } = await scene();
  const act = (user, { id }, action) => user.send('POST', `/api/offers/${id}/${action}`);
  await assertRefused(act(driver, offer, 'withdraw'), 403, 'forbidden');
  await assertRefused(act(owner, offer, 'decline'), 403, 'forbidden');
  await assertRefused(act(await world.user(), offer, 'decline'), 404, 'not_found');
  await assertRefused(tryAccept(owner, offer), 404, 'not_found');
  await assertRefused(tryOffer(owner, request, space), 409, 'wrong_state');

  assert.equal((await act(owner, offer, 'withdraw')).body.status, 'withdrawn');
  await assertRefused(tryAccept(driver, offer), 409, 'wrong_state');
  const second = await sendOffer(owner, request, space);
  assert.deepEqual(idsOf(await driver.get('/api/offers', { status: 'sent' })), [second.id]);

  assert.equal((await act(driver, second, 'decline')).body.status, 'declined');
  await assertRefused(act(owner, second, 'withdraw'), 409, 'wrong_state');
  await assertRefused(tryOffer(owner, request, space), 409, 'wrong_state');
  assert.deepEqual(idsOf(await owner.get('/api/offers', { role: 'owner' })), [second.id, offer.id]);
});

test('an owner cannot send and withdraw without end', async () => {
  const [owner, driver] = [await ownerAt(centre), await world.driver()];
  const request = await requestParking(driver, { centre });
  for (let sent = 0; sent < 10; sent += 1) {
    await owner.post(`/api/offers/${(await sendOffer(owner, request, owner.space)).id}/withdraw`);
  }
  await assertRefused(tryOffer(owner, request, owner.space), 409, 'over_limit');
});

test("an offer expires after 24 hours or at the request's start", async () => {
  const { owner, driver, space, request, offer } = await scene();
  const socket = await connect(world.url, driver);
  await world.setClock('2027-02-02 11:59:59');
  assert.equal(await statusOf(driver, 'offers', offer), 'sent');
  await world.setClock('2027-02-02 12:00');
  assert.deepEqual(await socket.received('offer:status', 1), [
    { offerId: offer.id, status: 'expired' },
  ]);
  await assertRefused(tryAccept(driver, offer), 409, 'wrong_state');

  await world.setClock('2027-02-08 09:50');
  const late = await sendOffer(owner, request, space);
  assert.equal(late.expiresAt, request.start);
  await world.setClock('2027-02-08 10:00');
  assert.equal(await statusOf(driver, 'offers', late), 'expired');
  assert.equal(await statusOf(driver, 'requests', request), 'expired');
  await assertRefused(tryOffer(owner, request, space), 409, 'wrong_state');
});

test('an offer accepted in its last minute can be paid for as long as the hold runs', async () => {
  for (const [sentAt, acceptedAt, paidAt] of [
    ['2027-02-01 12:00', '2027-02-02 11:59', '2027-02-02 12:13'],
    ['2027-02-08 09:50', '2027-02-08 09:59', '2027-02-08 10:01'],
  ]) {
    await world.setClock(sentAt);
    const { driver, request, offer } = await scene();
    await world.setClock(acceptedAt);
    const checkout = await driver.post('/api/checkouts', acceptance(offer));
    await world.setClock(paidAt);
    await world.pay(checkout);
    assert.deepEqual(
      [
        await statusOf(driver, 'checkouts', checkout),
        await statusOf(driver, 'offers', offer),
        await statusOf(driver, 'requests', request),
      ],
      ['booked', 'accepted', 'fulfilled'],
    );
  }
});

test('a hold ends with its offer, so that nobody pays for nothing', async () => {
  const { owner, driver, request, offer } = await scene();
  const [first, second] = [await ownerAt(centre), await ownerAt(centre)];
  const offers = [
    offer,
    await sendOffer(first, request, first.space),
    await sendOffer(second, request, second.space),
  ];
  const holds = [];
  for (const each of offers) holds.push(await driver.post('/api/checkouts', acceptance(each)));
  await owner.post(`/api/offers/${offer.id}/withdraw`);
  await world.pay(holds[1]);

  const endings = [];
  for (const hold of holds) {
    const { endReason } = await driver.get(`/api/checkouts/${hold.id}`);
    endings.push([endReason, (await world.pay(hold)).status]);
  }
  assert.deepEqual(endings, [
    ['offer_ended', 'canceled'],
    [null, 'succeeded'],
    ['offer_ended', 'canceled'],
  ]);
});

test('a stay that would cost too much is marked before the owner tries to offer it', async () => {
  const owner = await ownerAt(centre, { priceOrePerHour: 100_000 });
  const day = stay('2027-02-08 10:00', '2027-02-09 10:00');
  const request = await requestParking(await world.driver(), { centre, ...day });
  const { items } = await owner.get(`/api/requests/${request.id}/spaces`);
  assert.equal(items[0].obstacle, 'over_limit');
  await assertRefused(tryOffer(owner, request, owner.space), 409, 'over_limit');
});

const ENDINGS = {
  'cancelling the request': ({ driver, request }) =>
    driver.post(`/api/requests/${request.id}/cancel`),
  'removing the vehicle': ({ driver }) => driver.delete(`/api/vehicles/${driver.vehicle.id}`),
  'a block': ({ driver, owner }) => owner.put(`/api/blocks/${driver.id}`),
};

for (const [cause, end] of Object.entries(ENDINGS)) {
  test(`${cause} expires the offer and hides the request from its owner`, async () => {
    const { owner, driver, request, offer } = await scene();
    await assertRefused(owner.send('POST', `/api/requests/${request.id}/cancel`), 404, 'not_found');
    await end({ owner, driver, request });
    await assertRefused(tryAccept(driver, offer), 409, 'wrong_state');
    assert.deepEqual(await answerable(owner), []);
    await world.product.sweep.settle();
    assert.equal(await statusOf(driver, 'offers', offer), 'expired');
  });
}
