import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { acceptance, offerScene, requestParking, sendOffer } from '../../testing/offers.js';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { postForm } from '../../testing/signIn.js';
import { connect } from '../../testing/sockets.js';
import { stay } from '../../testing/world.js';

const world = await startTestServer();

async function chat() {
  const scene = await offerScene(world);
  return {
    ...scene,
    id: scene.conversationId,
    path: `/api/conversations/${scene.conversationId}`,
    ownerSocket: await connect(world.url, scene.owner),
    driverSocket: await connect(world.url, scene.driver),
  };
}

const textsOf = ({ items }) => items.map((message) => message.text);
const heard = async (socket, count) =>
  (await socket.received('message:new', count)).map((e) => e.message.text);
const badge = async (user, name) => (await user.get('/api/badges'))[name];

test('a message reaches each socket of both parties once, joined or not', async () => {
  const { id, driver, ownerSocket, driverSocket } = await chat();
  const joined = await connect(world.url, driver);
  assert.deepEqual(await joined.join(id), { lastSeq: 0 });

  const text = "<b>Hei</b> '; drop table messages; -- 🚗\nPlass 4";
  const { message } = await ownerSocket.send(id, `  ${text} `);
  assert.deepEqual([message.seq, message.text], [1, text]);
  for (const socket of [ownerSocket, driverSocket, joined]) {
    assert.deepEqual(await socket.received('message:new', 1), [{ message }]);
  }
});

test('a resend is acknowledged with the first message and stores nothing', async () => {
  const { id, path, owner, driver, ownerSocket, driverSocket } = await chat();
  const otherSocket = await connect(world.url, owner);
  const [first, again] = await Promise.all(
    [ownerSocket, otherSocket].map((socket) => socket.send(id, 'Hei', 'draft-1')),
  );
  assert.deepEqual(again, first);
  assert.deepEqual(await heard(driverSocket, 1), ['Hei']);
  assert.equal(await badge(driver, 'unreadMessages'), 1);

  await driverSocket.send(id, 'Hallo', 'draft-1');
  assert.deepEqual(textsOf(await driver.get(`${path}/messages`)), ['Hallo', 'Hei']);
});

test('a reader who was away catches up on every message, once each and in order', async () => {
  const { id, path, driver, ownerSocket, driverSocket } = await chat();
  const { message: lastHeld } = await ownerSocket.send(id, 'before');
  driverSocket.socket.close();
  await ownerSocket.send(id, 'one');
  await ownerSocket.send(id, 'two');
  await heard(ownerSocket, 3);

  const returned = await connect(world.url, driver);
  assert.deepEqual(await returned.join(id), { lastSeq: 3 });
  const missed = await driver.get(`${path}/messages`, { after: lastHeld.seq });
  await ownerSocket.send(id, 'three');
  assert.deepEqual([...textsOf(missed), ...(await heard(returned, 1))], ['one', 'two', 'three']);
});

test('messages sent at once by both parties are numbered without gaps, each in its order', async () => {
  const { id, path, owner, driver, ownerSocket, driverSocket } = await chat();
  const texts = Array.from({ length: 12 }, (_, i) => `${i}`);
  await Promise.all(
    texts.flatMap((text) => [ownerSocket.send(id, text), driverSocket.send(id, text)]),
  );

  async function readAll(query) {
    const page = await driver.get(`${path}/messages`, { limit: 10, ...query });
    if (!page.nextCursor) return page.items;
    return [...page.items, ...(await readAll({ ...query, cursor: page.nextCursor }))];
  }
  const oldestFirst = await readAll({ after: 0 });
  assert.deepEqual(
    oldestFirst.map((message) => message.seq),
    Array.from({ length: 24 }, (_, i) => i + 1),
  );
  for (const sender of [owner, driver]) {
    assert.deepEqual(
      textsOf({ items: oldestFirst.filter((m) => m.senderId === sender.id) }),
      texts,
    );
  }
  assert.deepEqual(await readAll({}), oldestFirst.toReversed());
});

test('unread counts follow the read mark and never go back', async () => {
  const { id, path, owner, driver, ownerSocket } = await chat();
  for (const text of ['a', 'b', 'c']) await ownerSocket.send(id, text);
  assert.equal(await badge(owner, 'unreadMessages'), 0);
  assert.equal(await badge(driver, 'unreadMessages'), 3);

  await driver.post(`${path}/read`, { seq: 2 });
  await driver.post(`${path}/read`, { seq: 1 });
  assert.equal((await driver.get(path)).unreadCount, 1);

  await driver.post(`${path}/read`, { seq: 99 });
  await ownerSocket.send(id, 'd');
  assert.equal(await badge(driver, 'unreadMessages'), 1);
});

test('conversations are listed by latest activity, in both roles', async () => {
  const { id, owner, driver, driverSocket } = await chat();
  const vehicle = await owner.post('/api/vehicles', { plate: 'AB1', lengthCm: 400, heightCm: 150 });
  const neighbour = await world.owner('Nina Nabo');
  const request = await requestParking({ ...owner, vehicle });
  await sendOffer(neighbour, request, await world.space(neighbour));
  await driverSocket.send(id, 'Er det lader?');

  const first = await owner.get('/api/conversations', { limit: 1 });
  const second = await owner.get('/api/conversations', { limit: 1, cursor: first.nextCursor });
  const summary = (c) => [c.role, c.other.displayName, c.lastMessage?.text, c.unreadCount];
  assert.deepEqual([...first.items, ...second.items].map(summary), [
    ['owner', driver.displayName, 'Er det lader?', 1],
    ['driver', 'Nina Nabo', undefined, 0],
  ]);
  assert.equal(second.nextCursor, null);
});

test("an accepted offer's conversation carries on as the booking's", async () => {
  const { id, offer, driver, ownerSocket } = await chat();
  await ownerSocket.send(id, 'Velkommen');
  await world.pay(await driver.post('/api/checkouts', acceptance(offer)));

  const { bookingId } = await driver.get(`/api/offers/${offer.id}`);
  assert.equal((await driver.get(`/api/bookings/${bookingId}`)).conversationId, id);
  const { items } = await driver.get('/api/conversations');
  assert.deepEqual(
    items.map((c) => [c.id, c.bookingId, c.lastMessage.text]),
    [[id, bookingId, 'Velkommen']],
  );
});

test('bad text and bad payloads are refused with the reason', async () => {
  const { id, path, owner, ownerSocket } = await chat();
  const reasons = async (payload) => (await ownerSocket.ask('message:send', payload)).error.fields;
  const faults = { ' \n': 'required', ['x'.repeat(2001)]: 'too_long', 'a\u0000': 'invalid' };
  for (const [text, reason] of Object.entries(faults)) {
    assert.deepEqual(await reasons({ conversationId: id, text }), { text: reason });
  }
  assert.deepEqual(await reasons({ conversationId: 7, text: {} }), {
    conversationId: 'invalid',
    text: 'invalid',
  });
  assert.deepEqual(await reasons('Hei'), { body: 'invalid' });

  ownerSocket.socket.emit('message:send');
  await ownerSocket.send(id, '€'.repeat(2000));
  assert.deepEqual(textsOf(await owner.get(`${path}/messages`)), ['€'.repeat(2000)]);
});

test('nobody outside a conversation can join, read or write it', async () => {
  const { id, path, driver, ownerSocket } = await chat();
  const stranger = await world.user();
  const socket = await connect(world.url, stranger);
  for (const conversationId of [id, randomUUID()]) {
    assert.equal((await socket.join(conversationId)).error.code, 'not_found');
    assert.equal((await socket.send(conversationId, 'Hei')).error.code, 'not_found');
  }
  await ownerSocket.send(id, 'Koden er 1234');

  await heard(ownerSocket, 1);
  assert.deepEqual(await heard(socket), []);
  await assertRefused(stranger.send('GET', path), 404, 'not_found');
  await assertRefused(stranger.send('GET', `${path}/messages`), 404, 'not_found');
  await assertRefused(stranger.send('POST', `${path}/read`, { seq: 1 }), 404, 'not_found');
  assert.deepEqual((await stranger.get('/api/conversations')).items, []);
  assert.deepEqual(textsOf(await driver.get(`${path}/messages`)), ['Koden er 1234']);
  await assert.rejects(connect(world.url, { token: 'unknown' }), /unauthenticated/);
});

test('a block hides and closes the conversation for both, on open sockets too', async () => {
  const { id, path, owner, driver, ownerSocket, driverSocket } = await chat();
  await driverSocket.join(id);
  await ownerSocket.send(id, 'Hei');
  await owner.put(`/api/blocks/${driver.id}`);

  for (const [user, socket] of [
    [owner, ownerSocket],
    [driver, driverSocket],
  ]) {
    assert.equal((await socket.send(id, 'Hallo?')).error.code, 'not_found');
    await assertRefused(user.send('GET', `${path}/messages`), 404, 'not_found');
    assert.deepEqual((await user.get('/api/conversations')).items, []);
    assert.equal(await badge(user, 'unreadMessages'), 0);
  }
  assert.deepEqual(await heard(ownerSocket, 1), ['Hei']);

  await owner.delete(`/api/blocks/${driver.id}`);
  assert.deepEqual(textsOf(await driver.get(`${path}/messages`)), ['Hei']);
});

test('signing out closes the socket', async () => {
  const { driver, driverSocket } = await chat();
  await postForm(`${world.url}/oauth/revoke`, { token: driver.token, client_id: 'naboplass' });
  await driverSocket.closed();
  await assert.rejects(connect(world.url, driver), /unauthenticated/);
});

test('a socket that missed the end of its session sends nothing, and is closed within a minute', async () => {
  const { id, driver, driverSocket, ownerSocket } = await chat();
  await world.db.query('delete from sessions where user_id = $1', [driver.id]);
  assert.equal((await driverSocket.send(id, 'Hei')).error.code, 'unauthenticated');

  await world.setClock('2027-02-01 12:01');
  await ownerSocket.send(id, 'Koden er 1234');
  await driverSocket.closed();
  assert.equal(ownerSocket.socket.connected, true);
});

test('deleting an account closes its socket and its conversations', async () => {
  const { id, path, owner, driver, ownerSocket, driverSocket } = await chat();
  await driver.delete('/api/me');
  await driverSocket.closed();
  assert.equal((await ownerSocket.send(id, 'Hei')).error.code, 'wrong_state');
  assert.equal((await owner.get(path)).other.deleted, true);
});

test("sends count towards the user's limit on writes", async () => {
  const { id, driver, driverSocket } = await chat();
  await world.db.query('update rate_limits set points = $2 where key = $1', [
    `write:${driver.id}`,
    world.product.settings.limits.writesPerMinute - 1,
  ]);
  assert.equal((await driverSocket.send(id, 'one')).message.seq, 1);
  assert.equal((await driverSocket.send(id, 'two')).error.code, 'rate_limited');
});

test('badges count what waits for an answer, and changes until they are seen', async () => {
  const { owner, driver, space, offer } = await offerScene(world, { instantBook: false });
  const none = { unreadMessages: 0, waitingOffers: 0, pendingBookings: 0, changedBookings: 0 };
  const booking = await world.book(driver, space, stay('2027-02-09 10:00', '2027-02-09 12:00'));
  assert.deepEqual(await driver.get('/api/badges'), { ...none, waitingOffers: 1 });
  assert.deepEqual(await owner.get('/api/badges'), { ...none, pendingBookings: 1 });

  await driver.post(`/api/offers/${offer.id}/decline`);
  await owner.post(`/api/bookings/${booking.id}/accept`);
  assert.deepEqual(await owner.get('/api/badges'), none);
  assert.deepEqual(await driver.get('/api/badges'), { ...none, changedBookings: 1 });
  const { items } = await driver.get('/api/booking-changes');
  assert.deepEqual(
    items.map((change) => [change.bookingId, change.status]),
    [[booking.id, 'confirmed']],
  );

  await driver.delete(`/api/booking-changes/${booking.id}`);
  await driver.post(`/api/bookings/${booking.id}/cancel`);
  await driver.delete('/api/booking-changes');
  assert.deepEqual(await driver.get('/api/badges'), none);
  assert.deepEqual(await owner.get('/api/badges'), { ...none, changedBookings: 1 });
  await owner.delete('/api/booking-changes');
  assert.deepEqual(await owner.get('/api/badges'), none);
});
