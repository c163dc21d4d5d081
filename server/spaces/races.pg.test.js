import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { startTestServer } from '../../testing/server.js';
import { stay } from '../../testing/world.js';

const world = await startTestServer();

for (const [kind, priceOrePerHour] of [
  ['booking', 0],
  ['hold', 2000],
]) {
  test(`a ${kind} that races a blocked date is refused, or is named in the edit’s clashes`, async () => {
    for (let round = 0; round < 30; round += 1) {
      const [owner, driver] = [await world.owner(), await world.driver()];
      const space = await world.space(owner, { priceOrePerHour });
      const order = await world.order(driver, space, stay('2027-02-08 10:00', '2027-02-08 12:00'));
      const block = () => owner.patch(`/api/spaces/${space.id}`, { blockedDates: ['2027-02-08'] });
      const [checkout, { clashes }] = await Promise.all([
        pause(3).then(() => driver.send('POST', '/api/checkouts', order)),
        pause(round % 10).then(block),
      ]);
      const outcome = checkout.body.error?.code ?? 'accepted';
      assert.equal(outcome, clashes.length === 1 ? 'accepted' : 'unavailable');
    }
  });
}

test('of many edits to one version, one is saved', async () => {
  const owner = await world.owner();
  const { id, version } = await world.space(owner);
  const edit = (title) => owner.send('PATCH', `/api/spaces/${id}`, { title, version });
  const answers = await Promise.all([...'ABCDEFGH'].map(edit));
  assert.deepEqual(answers.map((answer) => answer.status).sort(), [200, ...Array(7).fill(409)]);
  const saved = answers.find((answer) => answer.status === 200).body;
  assert.equal((await owner.get(`/api/spaces/${id}`)).title, saved.title);
});
