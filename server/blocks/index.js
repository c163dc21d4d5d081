import { found, invalid } from '../../domain/refusal.js';
import { personJson, presentPerson } from '../accounts/present.js';
import { listPage } from '../http/paging.js';
import { createRouter } from '../http/router.js';

const presentBlock = ({ blockerId, blockedId, createdAt, person }) => ({
  blockerId,
  blockedId,
  createdAt,
  user: presentPerson(person),
});

export function createBlocks({ db, clock, hooks }) {
  async function block(tx, blockerId, blockedId) {
    if (blockerId === blockedId) throw invalid({ userId: 'yourself' });
    found(await tx.one('select from users where id = $1', [blockedId]));
    const added = await tx.one(
      `insert into blocks (blocker_id, blocked_id, created_at) values ($1, $2, $3)
       on conflict do nothing returning seq`,
      [blockerId, blockedId, clock.now()],
    );
    if (added) await hooks.onBlockChanged(tx, { blockerId, blockedId, blocked: true });
  }

  async function unblock(tx, blockerId, blockedId) {
    const lifted = await tx.one(
      'delete from blocks where blocker_id = $1 and blocked_id = $2 returning seq',
      [blockerId, blockedId],
    );
    if (lifted) await hooks.onBlockChanged(tx, { blockerId, blockedId, blocked: false });
  }

  const api = createRouter()
    .get('/blocks', async (req, res) => {
      const fetch = (limit, after) =>
        db.query(
          `select b.*, ${personJson('u')} as person
           from blocks b join users u on u.id = b.blocked_id
           where b.blocker_id = $1 and b.seq > $2 order by b.seq limit $3`,
          [req.user.id, after ?? 0, limit],
        );
      res.json(
        await listPage(req.query, { key: { seq: 'integer' }, fetch, present: presentBlock }),
      );
    })
    .put('/blocks/:userId', async (req, res) => {
      await db.tx((tx) => block(tx, req.user.id, req.params.userId));
      res.status(204).end();
    })
    .delete('/blocks/:userId', async (req, res) => {
      await db.tx((tx) => unblock(tx, req.user.id, req.params.userId));
      res.status(204).end();
    });

  return { api };
}
