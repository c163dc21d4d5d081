import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '../../domain/geo.js';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { oslo } from '../../testing/world.js';

const world = await startTestServer();

async function community(fields = { visibility: 'private' }) {
  const [admin, resident] = [await world.user('Astrid Admin'), await world.user('Rolf Resident')];
  const { id } = await world.marketplace(admin, fields);
  const path = `/api/marketplaces/${id}`;
  return { admin, resident, id, path, seat: (user) => `${path}/members/${user.id}` };
}

async function withMember() {
  const scene = await community();
  await scene.resident.post(`${scene.path}/join`);
  await scene.admin.patch(scene.seat(scene.resident), { status: 'approved' });
  return scene;
}

async function allNames(user, query) {
  const names = [];
  let cursor = '';
  do {
    const page = await user.get('/api/marketplaces', { ...query, limit: 1, cursor });
    names.push(...page.items.map((item) => item.name));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

test('a private marketplace shows its name and area alone until an admin approves', async () => {
  const { admin, resident, path, seat } = await community();
  const outside = ['id', 'name', 'areaCentre', 'areaName', 'radiusKm', 'visibility', 'membership'];
  assert.deepEqual(Object.keys(await resident.get(path)), outside);

  const request = await resident.post(`${path}/join`, { note: ' H0203 ' });
  assert.equal(request.status, 'pending');
  assert.deepEqual(Object.keys(await resident.get(path)), outside);
  assert.equal((await admin.get(path)).pendingCount, 1);
  assert.deepEqual(await allNames(resident, { scope: 'mine' }), []);
  assert.deepEqual(await allNames(resident, { scope: 'mine_or_pending' }), [
    (await admin.get(path)).name,
  ]);
  const { items } = await admin.get(`${path}/members`, { status: 'pending' });
  assert.deepEqual(
    items.map(({ note, user }) => [note, user.displayName]),
    [['H0203', 'Rolf Resident']],
  );

  await admin.patch(seat(resident), { status: 'approved' });
  const { memberCount, platformFeePct, pendingCount, membership } = await resident.get(path);
  assert.deepEqual(
    [memberCount, platformFeePct, pendingCount, membership.status],
    [2, 10, undefined, 'approved'],
  );
});

test('joining waits for an admin only where approval is required', async () => {
  for (const [fields, status] of [
    [{ visibility: 'open' }, 'approved'],
    [{ visibility: 'open', requiresApproval: true }, 'pending'],
    [{ visibility: 'private', requiresApproval: false }, 'approved'],
  ]) {
    const { resident, path } = await community(fields);
    assert.equal((await resident.post(`${path}/join`)).status, status);
  }
});

test('the list is nearest first, or by name, and is filtered and paged', async () => {
  const [founder, neighbour] = [await world.user(), await world.user()];
  const here = { lat: 69.65, lon: 18.96 };
  await world.product.features.gazetteer.ensureTowns();
  const start = (name, north, radiusKm) =>
    world.marketplace(founder, { name, radiusKm, areaCentre: { ...here, lat: here.lat + north } });
  await start('Tromsø Åsen', 0.02, 3);
  const near = await start('Tromsø Øya', 0.01, 0.5);
  await start('Tromsø 100%', 0.03, 0.5);
  await neighbour.post(`/api/marketplaces/${near.id}/join`);

  const names = (query) => allNames(neighbour, query);
  assert.deepEqual(await names({ ...here, q: 'TROMSØ' }), [
    'Tromsø Øya',
    'Tromsø Åsen',
    'Tromsø 100%',
  ]);
  assert.deepEqual(await names({ q: 'tromsø' }), ['Tromsø 100%', 'Tromsø Åsen', 'Tromsø Øya']);
  assert.deepEqual(await names({ q: 'åsen'.normalize('NFD') }), ['Tromsø Åsen']);
  assert.deepEqual(await names({ q: '%' }), ['Tromsø 100%']);
  assert.deepEqual(await names({ ...here, covers: true }), ['Tromsø Åsen']);
  assert.deepEqual(await names({ scope: 'mine' }), ['Tromsø Øya']);
  assert.deepEqual(await names({ scope: 'admin' }), []);
  assert.equal((await allNames(founder, { scope: 'admin' })).length, 3);

  const [first] = (await neighbour.get('/api/marketplaces', here)).items;
  assert.equal(first.areaName, 'Tromsø');
  assert.equal(first.distanceM, Math.round(distanceM(here, near.areaCentre)));
  await assertRefused(neighbour.send('GET', '/api/marketplaces?lat=60'), 400, 'invalid', {
    lon: 'required',
  });
});

test('marketplaces with one centre are each listed once, and cover up to their very edge', async () => {
  const [founder, areaCentre] = [await world.user(), { lat: 78.22, lon: 15.65 }];
  const names = ['A', 'B', 'C', 'D', 'E'].map((block) => `Svalbard ${block}`);
  for (const name of names) await world.marketplace(founder, { name, areaCentre, radiusKm: 50 });
  const covering = async (lon) =>
    (await allNames(founder, { lat: 78.22, lon, covers: true })).sort();
  const [inside, outside] = [17.85, 17.86];
  assert.deepEqual(
    [inside, outside].map((lon) => distanceM(areaCentre, { lat: 78.22, lon }) <= 50_000),
    [true, false],
  );
  assert.deepEqual([await covering(inside), await covering(outside)], [names, []]);
});

test('someone rejected or removed may apply again after 7 days, and not by leaving', async () => {
  await world.setClock('2027-02-01 12:00');
  const [rejected, removed] = [await community(), await withMember()];
  await rejected.resident.post(`${rejected.path}/join`);
  await rejected.admin.patch(rejected.seat(rejected.resident), { status: 'rejected' });
  await removed.admin.patch(removed.seat(removed.resident), { status: 'removed' });

  await world.setClock('2027-02-08 11:59:59');
  for (const { resident, path } of [rejected, removed]) {
    assert.equal((await resident.get(path)).membership.reapplyAt, oslo('2027-02-08 12:00'));
    await resident.post(`${path}/leave`);
    await assertRefused(resident.send('POST', `${path}/join`), 409, 'too_soon');
  }
  await world.setClock('2027-02-08 12:00');
  for (const { resident, path } of [rejected, removed]) {
    assert.equal((await resident.post(`${path}/join`)).status, 'pending');
  }
});

test('a request can be withdrawn, and only a pending one decided', async () => {
  const { admin, resident, path, seat } = await community();
  const change = (body) => admin.send('PATCH', seat(resident), body);
  await resident.post(`${path}/join`, { note: 'H0101' });
  assert.equal((await resident.post(`${path}/join`)).note, 'H0101');
  await assertRefused(change({ role: 'admin' }), 409, 'wrong_state');
  await assertRefused(change({ status: 'removed' }), 409, 'wrong_state');
  await assertRefused(change({}), 400, 'invalid');
  await resident.post(`${path}/leave`);
  assert.equal((await resident.get(path)).membership, null);
  await assertRefused(change({ status: 'approved' }), 404, 'not_found');
});

test('the last admin must name another before leaving or stepping down', async () => {
  const { admin, resident, path, seat } = await withMember();
  await assertRefused(admin.send('POST', `${path}/leave`), 409, 'last_admin');
  await assertRefused(admin.send('PATCH', seat(admin), { role: 'member' }), 409, 'last_admin');
  await assertRefused(admin.send('PATCH', seat(admin), { status: 'removed' }), 409, 'last_admin');
  await assertRefused(admin.send('DELETE', '/api/me'), 409, 'last_admin');
  await assertRefused(resident.send('PATCH', seat(resident), { role: 'admin' }), 403, 'forbidden');

  await admin.patch(seat(resident), { role: 'admin' });
  await admin.post(`${path}/leave`);
  assert.equal((await resident.get(path)).memberCount, 1);
  await assertRefused(admin.send('GET', `${path}/members`), 403, 'forbidden');
});

test('a marketplace closes when its last member leaves', async () => {
  const { admin, resident, path } = await community({ visibility: 'private', name: 'Tomgården' });
  await resident.post(`${path}/join`);
  await admin.post(`${path}/leave`);
  await assertRefused(resident.send('POST', `${path}/join`), 404, 'not_found');
  assert.deepEqual(await allNames(resident, { q: 'Tomgården' }), []);
});

test('an admin changes the settings, but never the fee', async () => {
  const { admin, path } = await community({ visibility: 'open', platformFeePct: 0 });
  const changes = { name: 'Nytt navn', radiusKm: '1,5', visibility: 'private', platformFeePct: 1 };
  const { name, radiusKm, requiresApproval, platformFeePct } = await admin.patch(path, changes);
  assert.deepEqual(
    [name, radiusKm, requiresApproval, platformFeePct],
    ['Nytt navn', 1.5, true, 10],
  );
  const bad = { name: ' ', areaCentre: { lat: 60 }, radiusKm: 51 };
  await assertRefused(admin.send('PATCH', path, bad), 400, 'invalid', {
    name: 'required',
    'areaCentre.lon': 'required',
    radiusKm: 'too_large',
  });
});

test('opening a private marketplace pauses its listings', async () => {
  const { admin, id, path } = await community();
  const space = await world.space(admin, { marketplaceId: id, priceOrePerHour: 0 });
  const isActive = async () => (await admin.get(`/api/spaces/${space.id}`)).active;
  await admin.patch(path, { visibility: 'private', name: 'Samme' });
  assert.equal(await isActive(), true);
  await admin.patch(path, { visibility: 'open' });
  assert.equal(await isActive(), false);
});

test('a block is listed for its maker alone, who alone can lift it', async () => {
  const [kari, per] = [await world.user(), await world.user('Per Plagsom')];
  const blockedBy = async (user) =>
    (await user.get('/api/blocks')).items.map((block) => block.user.displayName);
  await kari.put(`/api/blocks/${per.id}`);
  await kari.put(`/api/blocks/${per.id}`);
  await per.delete(`/api/blocks/${kari.id}`);
  assert.deepEqual([await blockedBy(kari), await blockedBy(per)], [['Per Plagsom'], []]);
  await kari.delete(`/api/blocks/${per.id}`);
  assert.deepEqual(await blockedBy(kari), []);
  await assertRefused(kari.send('PUT', `/api/blocks/${kari.id}`), 400, 'invalid');
  await assertRefused(kari.send('PUT', `/api/blocks/${crypto.randomUUID()}`), 404, 'not_found');
});
