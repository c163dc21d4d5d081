import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServer } from '../../bench/lib/processes.js';
import { createClient } from '../../demo/client.js';
import { connectStandIn } from '../../demo/stripe/index.js';
import { createDatabase } from '../../testing/database.js';
import { movedAtStripe } from '../../testing/stripeBooks.js';
import { checkStripeRequests } from '../../testing/stripeSchemas.js';
import { createWorld, stay } from '../../testing/world.js';

const DRIVERS = 200;
const ROUNDS = 20;
const MORNING = stay('2027-06-15 10:00', '2027-06-15 13:00');

const standIn = await connectStandIn({ clock: { now: () => new Date(MORNING.start) } });
const databaseUrl = await createDatabase();
const servers = await Promise.all(
  [0, 1].map(() => startServer(databaseUrl, { standInUrl: standIn.url })),
);
after(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await standIn.close();
});
checkStripeRequests(standIn);

const worlds = servers.map(({ url }) => createWorld(url));
const [world] = worlds;
const setClocks = (reading) => Promise.all(worlds.map((each) => each.setClock(reading)));
const post = (n, { token }, path, body) =>
  createClient(servers[n % 2].url, token).send('POST', path, body);
const outcomeOf = ({ status, body }) => (status < 300 ? 'ok' : `${status} ${body.error.code}`);

await setClocks('2027-06-10 12:00');
const owner = await world.owner();

test('of 200 drivers on two servers, exactly one gets the slot, round after round', async () => {
  const drivers = [];
  while (drivers.length < DRIVERS) drivers.push(await world.driver());
  for (let round = 0; round < ROUNDS; round += 1) {
    const space = await world.space(owner, { priceOrePerHour: round % 4 === 3 ? 0 : 2000 });
    const order = await world.order(drivers[0], space, MORNING);
    const answers = await Promise.all(
      drivers.map((driver, n) =>
        post(n, driver, '/api/checkouts', { ...order, vehicleId: driver.vehicle.id }),
      ),
    );
    const losers = Array(DRIVERS - 1).fill('409 unavailable');
    assert.deepEqual(answers.map(outcomeOf).sort(), [...losers, 'ok']);
    const { body } = answers.find(({ status }) => status === 201);
    if (body.clientSecret) await world.pay(body, 'success', 'twice');
  }
  assert.equal((await owner.get('/api/bookings')).items.length, ROUNDS);
  assert.equal((await standIn.books()).intents.length, ROUNDS * 0.75);
});

/** Makes these moves together on many bookings at once, and gives how each one ended. */
async function race(fields, moves, alongside) {
  await setClocks('2027-06-10 12:00');
  const scenes = [];
  while (scenes.length < ROUNDS) {
    const driver = await world.driver();
    const booking = await world.book(driver, await world.space(owner, fields), MORNING);
    scenes.push({ driver, booking });
  }
  const racing = scenes.map(({ driver, booking }, n) => {
    const send = ([by, action, body], i) =>
      post(n + i, { driver, owner }[by], `/api/bookings/${booking.id}/${action}`, body);
    return Promise.all((n % 4 < 2 ? moves : moves.toReversed()).map(send));
  });
  const [answers] = await Promise.all([Promise.all(racing), alongside?.()]);
  await setClocks('2027-06-20 12:00');

  const endingOf = async ({ booking }, n) => {
    const { timeline, payment } = await owner.get(`/api/bookings/${booking.id}`);
    const { refunds, transfers } = await movedAtStripe(standIn, booking);
    assert.equal(payment.refundedOre, refunds[0] ?? 0);
    const steps = timeline.slice(1).map(({ action }) => action);
    return `${answers[n].map(outcomeOf).sort()} | ${steps} | back ${refunds} | rent ${transfers}`;
  };
  return Promise.all(scenes.map(endingOf));
}

const assertAmong = (endings, allowed) =>
  assert.deepEqual(
    endings.filter((ending) => !allowed.includes(ending)),
    [],
  );

const PENDING = { instantBook: false };

test('cancel racing accept ends cancelled, with one full refund', async () => {
  assertAmong(
    await race(PENDING, [
      ['driver', 'cancel'],
      ['owner', 'accept'],
    ]),
    [
      'ok,ok | accept,cancel | back 6600 | rent ',
      '409 wrong_state,ok | cancel | back 6600 | rent ',
    ],
  );
});

test('of three cancellations at once, one counts', async () => {
  assertAmong(
    await race({}, [
      ['driver', 'cancel'],
      ['driver', 'cancel'],
      ['owner', 'cancel'],
    ]),
    ['409 wrong_state,409 wrong_state,ok | cancel | back 6600 | rent '],
  );
});

test('cancel racing the deadline for an answer gives one refund', async () => {
  const lapse = () => world.setClock('2027-06-11 12:00');
  assertAmong(await race(PENDING, [['driver', 'cancel']], lapse), [
    'ok | cancel | back 6600 | rent ',
    '409 wrong_state | lapse | back 6600 | rent ',
  ]);
});

test('cancel racing the end of free cancellation never gives less than was shown', async () => {
  const passDeadline = () => world.setClock('2027-06-14 10:00:01');
  assertAmong(await race({}, [['driver', 'cancel', { expectedRefundOre: 6600 }]], passDeadline), [
    'ok | cancel | back 6600 | rent ',
    '409 refund_changed | start,end | back  | rent 6000',
  ]);
});
