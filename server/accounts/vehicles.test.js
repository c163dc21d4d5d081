import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/server.js';

const world = await startTestServer();
const car = { plate: 'EL12345', lengthCm: 450, heightCm: 160 };

test('a vehicle is read as people type it', async () => {
  const user = await world.user();
  const typed = { plate: ' el 123-45', lengthCm: '4,5 m', heightCm: '160' };
  const { id, ...vehicle } = await user.post('/api/vehicles', typed);
  assert.deepEqual(vehicle, { ...car, isEv: false, userId: user.id });
  assert.equal((await user.patch(`/api/vehicles/${id}`, { heightCm: '2.1' })).heightCm, 210);
});

test('each bad field is named with its reason', async () => {
  const user = await world.driver();
  const bad = { plate: '?', lengthCm: 'long', heightCm: 9000, constructor: 1 };
  await assertRefused(user.send('POST', '/api/vehicles', bad), 400, 'invalid', {
    plate: 'not_a_plate',
    lengthCm: 'not_a_size',
    heightCm: 'too_large',
  });
  await assertRefused(user.send('POST', '/api/vehicles', car), 400, 'invalid', {
    plate: 'plate_taken',
  });
});

test('vehicles are paged, and belong to their user alone', async () => {
  const [user, stranger] = [await world.driver(), await world.user()];
  await user.post('/api/vehicles', { ...car, plate: 'BLÅBÆR' });
  const first = await user.get('/api/vehicles', { limit: 1 });
  const second = await user.get('/api/vehicles', { limit: 1, cursor: first.nextCursor });
  assert.deepEqual(
    [first.items[0].plate, second.items[0].plate, second.nextCursor],
    ['EL12345', 'BLÅBÆR', null],
  );
  await assertRefused(
    stranger.send('DELETE', `/api/vehicles/${user.vehicle.id}`),
    404,
    'not_found',
  );
  await user.delete(`/api/vehicles/${user.vehicle.id}`);
  assert.equal((await user.get('/api/vehicles')).items.length, 1);
});
