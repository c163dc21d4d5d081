import { profileChangeSchema } from '../../domain/schemas/account.js';
import { parse } from '../../domain/schemas/fields.js';
import { updateRow } from '../db/columns.js';
import { createRouter } from '../http/router.js';
import { presentSelf } from './present.js';

export function profileRoutes({ db }) {
  return createRouter()
    .get('/me', async (req, res) => {
      res.json(presentSelf(await db.one('select * from users where id = $1', [req.user.id])));
    })
    .patch('/me', async (req, res) => {
      const changes = parse(profileChangeSchema, req.body);
      res.json(presentSelf(await updateRow(db, 'users', req.user.id, changes)));
    });
}
