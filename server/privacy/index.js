import { userNamed } from '../accounts/lookup.js';
import { sharedLimit } from '../http/rateLimits.js';
import { createRouter } from '../http/router.js';
import { removeNextCustomer } from './customers.js';
import { deleteAccount } from './deletion.js';
import { exportData } from './export.js';

export function createPrivacy(services) {
  const { db, clock, stripe, sweep, accounts } = services;
  const exportLimit = sharedLimit(db, 'export', { points: 10, seconds: 3600 });
  if (stripe) sweep.add('remove Stripe customers', (now) => removeNextCustomer(services, now));

  const api = createRouter()
    .get('/me/export', async (req, res) => {
      await exportLimit.consume(req.user.id);
      res.json(await db.tx((tx) => exportData(tx, req.user.id, clock.now())));
    })
    .delete('/me', async (req, res) => {
      await db.tx((tx) => deleteAccount(tx, accounts, req.user.id));
      sweep.nudge();
      res.status(204).end();
    });

  return {
    api,
    /** For the operator. Gives the id. */
    async deleteUser(who) {
      const { id } = await userNamed(db, who);
      await db.tx((tx) => deleteAccount(tx, accounts, id));
      return id;
    },
  };
}
