import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROWS, fillRoute, mountedRoutes } from '../testing/access/index.js';
import { DETAILS, SCENE_TIME, apply, privateScene } from '../testing/privateScene.js';
import { startTestServer } from '../testing/server.js';
import { connect } from '../testing/sockets.js';

const SECRETS = [...Object.values(DETAILS.owner), ...Object.values(DETAILS.driver)].map(String);

const world = await startTestServer({ now: SCENE_TIME });

/** Everyone who must learn nothing. The blocked user is a member, blocked by owner and driver. */
async function castOutsiders(scene) {
  const applicant = async (decisions) => apply(scene, await world.driver(), decisions);
  const outsiders = {
    stranger: await world.driver(),
    pending: await applicant([]),
    rejected: await applicant(['rejected']),
    removed: await applicant(['approved', 'removed']),
    blocked: await applicant(['approved']),
    foreignAdmin: await world.driver(),
  };
  for (const by of [scene.owner, scene.driver]) await by.put(`/api/blocks/${outsiders.blocked.id}`);
  const foreignMarketplace = await world.marketplace(outsiders.foreignAdmin, {
    visibility: 'private',
  });
  return { outsiders, foreignMarketplace, neighbour: await applicant(['approved']) };
}

const scene = { world, ...(await privateScene(world)) };
Object.assign(scene, await castOutsiders(scene));

const secretsIn = (body) => SECRETS.filter((secret) => JSON.stringify(body).includes(secret));
const shownToTheRightful = new Set();

async function call(caller, route, { params, query = {}, body }) {
  const [method, path] = fillRoute(route, params);
  const payload = typeof body === 'function' ? await body(caller) : body;
  return caller.send(method, `${path}?${new URLSearchParams(query)}`, payload);
}

test('every route has a row in the access table, and every row a route', () => {
  assert.deepEqual(new Set(mountedRoutes(world.product)), new Set(ROWS.map(({ route }) => route)));
});

for (const { route, by, ok, others, except, ask, spends } of ROWS) {
  test(`${route} answers the ${by}, and tells outsiders nothing`, async () => {
    const request = await ask(scene);
    const expected = { visitor: route.includes(' /api/') ? 401 : others, ...except };
    try {
      for (const [name, caller] of Object.entries({ visitor: world.visitor, ...scene.outsiders })) {
        const { status, body } = await call(caller, route, request);
        assert.deepEqual(
          { name, status, secrets: secretsIn(body) },
          { name, status: expected[name] ?? others, secrets: [] },
        );
      }
      const { status, body } = await call(scene[by], route, request);
      assert.equal(status, ok, JSON.stringify(body));
      for (const secret of secretsIn(body)) shownToTheRightful.add(secret);
    } finally {
      if (spends) Object.assign(scene, await castOutsiders(scene));
    }
  });
}

test('each detail kept from outsiders did reach a rightful user, so the search for it works', () => {
  assert.deepEqual(shownToTheRightful, new Set(SECRETS));
});

test('on the socket, outsiders can neither join, write nor overhear a conversation', async () => {
  await assert.rejects(connect(world.url, {}), /unauthenticated/);
  const { conversationId } = scene.booking;
  const driver = await connect(world.url, scene.driver);
  for (const outsider of [...Object.values(scene.outsiders), scene.admin]) {
    const socket = await connect(world.url, outsider);
    assert.equal((await socket.join(conversationId)).error.code, 'not_found');
    assert.equal((await socket.send(conversationId, 'Hei')).error.code, 'not_found');
    assert.ok((await driver.send(conversationId, DETAILS.driver.message)).message);
    assert.deepEqual(await socket.received('message:new'), []);
  }
});
