import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plainPhoto } from '../../testing/photos.js';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { createLog } from '../log.js';
import { DEFAULT_SETTINGS } from '../settings.js';

const logged = [];
const world = await startTestServer({
  log: createLog('debug', { write: (line) => logged.push(line) }),
  settings: { limits: { ...DEFAULT_SETTINGS.limits, readsPerMinute: 20, writesPerMinute: 20 } },
});
const car = { plate: 'EL12345', lengthCm: 450, heightCm: 160 };

test('the API needs a token, and every error has one shape', async () => {
  const user = await world.user();
  await assertRefused(world.visitor.send('GET', '/api/me'), 401, 'unauthenticated');
  await assertRefused(user.send('GET', '/api/nothing'), 404, 'not_found');
  await assertRefused(user.send('DELETE', '/api/vehicles/7'), 404, 'not_found');
  await assertRefused(user.send('GET', '/api/vehicles?cursor=x'), 400, 'invalid', {
    cursor: 'invalid',
  });
  await assertRefused(user.send('PATCH', '/api/me', 'text'), 400, 'invalid', {
    body: 'unreadable',
  });
  await assertRefused(user.send('PATCH', '/api/me', { displayName: 'a\0b' }), 400, 'invalid');
});

test('oversize and deeply nested bodies are refused', async () => {
  const user = await world.user();
  const deep = JSON.parse('['.repeat(50) + ']'.repeat(50));
  await assertRefused(user.send('PATCH', '/api/me', { deep }), 413, 'too_large');
  await assertRefused(user.send('PATCH', '/api/me', { a: 'x'.repeat(300_000) }), 413, 'too_large');
});

test('a repeated write gives its first answer for 24 hours, also while that is running', async () => {
  const user = await world.user();
  const add = () => user.send('POST', '/api/vehicles', car, { 'Idempotency-Key': 'one' });
  const [first, second] = await Promise.all([add(), add()]);
  assert.deepEqual([first.status, second.status, second.body], [201, 201, first.body]);
  await world.setClock('2027-02-02 11:59');
  assert.deepEqual((await add()).body, first.body);
  await world.setClock('2027-02-02 12:00');
  await assertRefused(add(), 400, 'invalid', { plate: 'plate_taken' });
});

test('a repeat is the same whatever the order of its keys', async () => {
  const user = await world.user();
  const add = (body) => user.send('POST', '/api/vehicles', body, { 'Idempotency-Key': 'one' });
  const first = await add(car);
  assert.deepEqual((await add({ heightCm: car.heightCm, ...car })).body, first.body);
  assert.notEqual((await add({ ...car, plate: 'EL54321' })).body.id, first.body.id);
});

test('a repeated upload gives its first answer, but another file or a cut-off try does not count', async () => {
  const user = await world.user();
  const upload = (bytes) => {
    const form = new FormData();
    form.set('photo', new Blob([bytes]), 'photo.jpg');
    return user.send('POST', '/api/photos', form, { 'Idempotency-Key': 'one' });
  };
  const cutOff = user.send('POST', '/api/photos', new FormData(), { 'Idempotency-Key': 'one' });
  await assertRefused(cutOff, 400, 'invalid', { photo: 'required' });

  const [small, large] = await Promise.all(
    [40, 80].map((side) => plainPhoto(side, side).toBuffer()),
  );
  const first = await upload(small);
  assert.equal(first.status, 201);
  assert.deepEqual((await upload(small)).body, first.body);
  assert.notEqual((await upload(large)).body.id, first.body.id);
});

test('an empty body of any type is no body', async () => {
  const user = await world.user();
  const headers = { 'Content-Type': 'text/plain' };
  assert.equal((await user.send('PATCH', '/api/me', undefined, headers)).status, 200);
});

test('reads and writes are limited for each user', async () => {
  const [busy, neighbour] = [await world.user(), await world.user()];
  for (let i = 0; i < 20; i += 1)
    await Promise.all([busy.get('/api/me'), busy.patch('/api/me', {})]);
  await assertRefused(busy.send('GET', '/api/me'), 429, 'rate_limited');
  const refused = await busy.send('PATCH', '/api/me', {});
  assert.equal(refused.status, 429);
  assert.ok(refused.headers.get('Retry-After') > 0);
  assert.equal((await neighbour.patch('/api/me', {})).id, neighbour.id);
});

test('the log holds no token or personal data', async () => {
  const user = await world.driver('Secret Name');
  await user.patch('/api/me?q=Hemmelig', { phone: '412 34 567' });
  await user.get('/api/me');
  const log = logged.join('');
  assert.ok(log.includes(user.id));
  for (const secret of [user.token, 'Secret', 'Hemmelig', '41234567', 'EL12345']) {
    assert.ok(!log.includes(secret), secret);
  }
});
