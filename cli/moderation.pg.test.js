import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launch, launchServer, newFolder } from '../testing/commands.js';
import { createDatabase } from '../testing/database.js';
import { connect } from '../testing/sockets.js';
import { createWorld, stay } from '../testing/world.js';

test("the operator's commands act on a running server's data", async () => {
  const env = { PORT: '0', DEMO_DATABASE_URL: await createDatabase() };
  const demo = await launchServer(['demo', '--empty', '--no-web'], {
    ...env,
    DATA_DIR: newFolder(),
  });
  const run = (...args) => launch([...args, '--demo'], { ...env, DATA_DIR: newFolder() }).ended;
  async function succeed(...args) {
    const { code, output } = await run(...args);
    assert.equal(code, 0, output);
    return output;
  }

  const world = createWorld(demo.url);
  await world.setClock('2040-02-01 12:00');
  const [owner, driver] = [await world.owner(), await world.driver()];
  const space = await world.space(owner);
  const booking = await world.book(driver, space, stay('2040-02-01 13:00', '2040-02-01 16:00'));
  await world.setClock('2040-02-01 13:10');
  await driver.post(`/api/bookings/${booking.id}/claim`, { text: 'Opptatt' });
  const text = 'Feil \u009b2J\u202e adresse';
  await driver.post('/api/reports', {
    targetType: 'space',
    targetId: space.id,
    reason: 'fraud',
    text,
  });

  const [reports, claims, marketplaces] = await Promise.all([
    succeed('reports', 'list'),
    succeed('claims', 'list'),
    succeed('marketplaces', 'list', 'SENTR'),
  ]);
  assert.doesNotMatch(reports, /[\u009b\u202e]/);
  const [[report], [claim], [marketplace]] = [reports, claims, marketplaces].map((o) =>
    JSON.parse(o),
  );
  assert.deepEqual([report.text, report.reporterId], [text, driver.id]);

  const [unknown] = await Promise.all([
    run('users', 'suspend', 'nobody@example.com'),
    succeed('reports', 'resolve', report.id, '--remove-listing'),
    succeed('claims', 'decide', claim.bookingId, 'refund'),
    succeed('marketplaces', 'set-fee', marketplace.id, '7,5%'),
  ]);
  assert.deepEqual(
    [unknown.code, unknown.output.trim()],
    [1, 'no user has that id or e-mail address'],
  );
  const { hiddenReason, platformFeePct } = await owner.get(`/api/spaces/${space.id}`);
  assert.deepEqual([hiddenReason, platformFeePct], ['removed_by_admin', 7.5]);
  assert.equal((await driver.get(`/api/bookings/${booking.id}`)).claim.status, 'refunded');

  const leaver = await world.driver();
  const sockets = await Promise.all([owner, leaver].map((user) => connect(demo.url, user)));
  const [booked] = await Promise.all([
    run('users', 'delete', driver.id, '--for-good'),
    succeed('users', 'suspend', owner.id),
    succeed('users', 'delete', leaver.id, '--for-good'),
  ]);
  assert.deepEqual(
    [booked.code, booked.output.trim()],
    [1, 'there are bookings that have not ended'],
  );
  for (const user of [owner, leaver]) assert.equal((await user.send('GET', '/api/me')).status, 401);
  await Promise.all(sockets.map((socket) => socket.closed()));
  await demo.stop();
});
