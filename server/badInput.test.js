import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import pLimit from 'p-limit';
import { fillRoute } from '../testing/access/index.js';
import { startCappedServer } from '../testing/badInput/cappedServer.js';
import { toJson, toQuery } from '../testing/badInput/fields.js';
import { RIGHTFUL_ROWS, goodRequest, withPaging } from '../testing/badInput/goodRequests.js';
import { badRequests, withBadFields, withExtremeFields } from '../testing/badInput/spoil.js';
import { nested } from '../testing/badInput/values.js';
import { SCENE_TIME, apply, privateScene } from '../testing/privateScene.js';
import { connect } from '../testing/sockets.js';
import { MAX_NESTING } from './http/body.js';

const CODES = { 400: 'invalid', 404: 'not_found', 413: 'too_large' };

const world = await startCappedServer();
await world.setClock(SCENE_TIME);

const scene = { world, ...(await privateScene(world)) };
const newNeighbour = async () => apply(scene, await world.driver(), ['approved']);
scene.neighbour = await newNeighbour();

function encode({ raw, upload, form, body }) {
  if (raw) return raw;
  if (form) return { bytes: new URLSearchParams(toQuery(form)) };
  if (body) return { bytes: toJson(body), headers: { 'Content-Type': 'application/json' } };
  return { bytes: upload };
}

async function send(request) {
  const [method, path] = fillRoute(request.route, request.params);
  const { bytes, headers } = encode(request);
  const response = await fetch(`${world.url}${path}?${toQuery(request.query)}`, {
    method,
    body: bytes,
    duplex: 'half',
    redirect: 'manual',
    headers: {
      ...(request.token && { Authorization: `Bearer ${request.token}` }),
      ...(request.raw && { 'Idempotency-Key': randomUUID() }),
      ...headers,
    },
  });
  return { status: response.status, text: await response.text() };
}

/** Under /api, a refusal has its status's code, and an `invalid` one names the field at fault. */
function isClearRefusal({ route, field }, { status, text }) {
  if (!CODES[status]) return false;
  if (!route.includes(' /api/')) return text !== '';
  const { code, fields = {} } = JSON.parse(text).error;
  const namesField = Object.keys(fields).some((name) => name.startsWith(field ?? ''));
  return code === CODES[status] && (namesField || status !== 400) && !(field && status === 404);
}

/** Sends them all, and describes those whose answers are not as `isRight` wants them. */
async function wronglyAnswered(requests, isRight) {
  const inTurn = pLimit(6);
  const faults = requests.map(async (request) => {
    const answer = await inTurn(send, request);
    if (isRight(request, answer)) return [];
    return `${request.route}, ${request.fault}: ${answer.status} ${answer.text.slice(0, 120)}`;
  });
  return (await Promise.all(faults)).flat();
}

async function assertChangesNothing(work) {
  const before = await world.inspect('tableDigests');
  await work();
  assert.deepEqual(await world.inspect('tableDigests'), before);
}

test('every route of the product is tried', async () => {
  const tried = new Set(RIGHTFUL_ROWS.map(({ route }) => route));
  assert.deepEqual(new Set(await world.inspect('routes')), tried);
});

async function assertRefusesBadInput(row, good) {
  await assertChangesNothing(async () =>
    assert.deepEqual(await wronglyAnswered(badRequests(good), isClearRefusal), []),
  );
  // The unspoilt request works, so each refusal was for its fault.
  const { status, text } = await send(good.isSpentByRefusal ? await goodRequest(row, scene) : good);
  if (row.spends) scene.neighbour = await newNeighbour();
  assert.equal(status, good.ok, text);
}

test('from the rightful user', async (t) => {
  const extremes = [];
  for (const row of RIGHTFUL_ROWS) {
    await t.test(`${row.route} refuses bad input, and changes nothing`, async () => {
      const good = await withPaging(await goodRequest(row, scene), send);
      if (good.token && !row.spends) extremes.push(...withExtremeFields(good));
      await assertRefusesBadInput(row, good);
    });
  }
  // Last, since those that are taken change the scene.
  await t.test('extreme and missing values are taken or refused, and never fail', async () => {
    const isAnswered = (_, { status }) => status < 500 && status !== 401 && status !== 429;
    assert.deepEqual(await wronglyAnswered(extremes, isAnswered), []);
  });
});

test('a body larger than the heap is refused without being held', async () => {
  const floodMb = 200;
  async function* flood(start) {
    yield Buffer.from(start);
    const megabyte = Buffer.alloc(2 ** 20, 'x');
    for (let i = 0; i < floodMb; i += 1) yield megabyte;
  }
  const file = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
  const peakBefore = await world.inspect('peakMemoryMb');
  for (const [route, type, start] of [
    ['PATCH /api/me', 'application/json', '{"displayName":"'],
    ['POST /api/photos', 'multipart/form-data; boundary=b', file],
    ['POST /oauth/register', 'application/x-www-form-urlencoded', 'email='],
    ['POST /webhooks/stripe', 'application/json', '{"id":"'],
  ]) {
    const raw = { bytes: flood(start), headers: { 'Content-Type': type } };
    assert.equal((await send({ route, token: scene.owner.token, raw })).status, 413, route);
  }
  assert.ok((await world.inspect('peakMemoryMb')) - peakBefore < floodMb / 2);
});

const { conversationId } = scene.booking;
const EVENTS = {
  'conversation:join': { conversationId },
  'message:send': { conversationId, text: 'Hei', clientId: 'first' },
};

/** Writes the packet by hand, since the client's own encoder cannot write every bad payload. */
function emitJson({ socket }, event, json) {
  const acknowledged = new Promise((resolve, reject) =>
    socket.io.once('packet', ({ data }) => resolve(data[0])).once('close', reject),
  );
  socket.io.engine.write(`21["${event}",${json}]`);
  return acknowledged;
}

test('every socket event refuses bad input, and changes nothing', async () => {
  const client = await connect(world.url, scene.driver);
  assert.deepEqual(new Set(await world.inspect('socketEvents')), new Set(Object.keys(EVENTS)));
  for (const [event, body] of Object.entries(EVENTS)) {
    const payloads = withBadFields({ body }).map((bad) => toJson(bad.body));
    await assertChangesNothing(async () => {
      for (const json of [...payloads, 'null', '7', '"text"', '[]', '{}']) {
        const { error } = await emitJson(client, event, json);
        const code = json.includes('['.repeat(MAX_NESTING)) ? 'too_large' : 'invalid';
        assert.equal(error?.code, code, `${event} ${json.slice(0, 120)}`);
      }
      for (const json of [nested(400_000), toJson({ ...body, padding: 'x'.repeat(900_000) })]) {
        assert.equal((await emitJson(client, event, json)).error?.code, 'too_large');
      }
    });
    assert.equal((await emitJson(client, event, toJson(body))).error, undefined);
  }
});

test('a broken packet, or one of over a megabyte, closes its own socket and no other', async () => {
  const bystander = await connect(world.url, scene.owner);
  const oversize = toJson({ conversationId, text: 'x'.repeat(1_000_000) });
  const packets = [`2["message:send",${oversize}]`, '2["message:send"', '2[{"toString":1}]', '9'];
  await assertChangesNothing(async () => {
    for (const packet of packets) {
      const client = await connect(world.url, scene.driver);
      client.socket.io.engine.write(packet);
      await client.closed();
    }
  });
  assert.equal((await bystander.join(conversationId)).error, undefined);
});
