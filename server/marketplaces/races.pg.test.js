import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../testing/server.js';

const ROUNDS = 10;

const world = await startTestServer();

const EXITS = {
  leave: (path, self) => self.send('POST', `${path}/leave`),
  'step down': (path, self) => self.send('PATCH', `${path}/members/${self.id}`, { role: 'member' }),
  'delete their accounts': (path, self) => self.send('DELETE', '/api/me'),
  'remove each other': (path, self, other) =>
    self.send('PATCH', `${path}/members/${other.id}`, { status: 'removed' }),
};

for (const [exit, go] of Object.entries(EXITS)) {
  test(`when the only two admins ${exit} at once, one remains`, async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const [first, second, member] = await Promise.all([1, 2, 3].map(() => world.user()));
      const path = `/api/marketplaces/${(await world.marketplace(first)).id}`;
      for (const user of [second, member]) await user.post(`${path}/join`);
      await first.patch(`${path}/members/${second.id}`, { role: 'admin' });

      const answers = await Promise.all([go(path, first, second), go(path, second, first)]);

      assert.deepEqual(
        answers.filter(({ status }) => status >= 300).map(({ body }) => body.error.code),
        [exit === 'remove each other' ? 'forbidden' : 'last_admin'],
      );
      const views = await Promise.all([first, second].map((u) => u.send('GET', `${path}/members`)));
      assert.equal(views.filter(({ status }) => status === 200).length, 1);
    }
  });
}
