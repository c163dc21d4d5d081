import { parse } from '../../domain/schemas/fields.js';
import { rangeSchema, spaceChangeSchema, spaceSchema } from '../../domain/schemas/space.js';
import { requireProfile } from '../accounts/index.js';
import { createRouter } from '../http/router.js';
import { ownSpace, visibleSpace } from './access.js';
import { freeFor } from './availability.js';
import { calendarOf } from './calendar.js';
import { spaceDetail } from './detail.js';
import { createSpace, editSpace, removeByOwner, reviewEdit } from './edits.js';
import { mySpaces } from './overview.js';

function rangeOf(req) {
  const { from, to } = parse(rangeSchema, req.query);
  return { start: from, end: to };
}

export function spaceRoutes({ db, clock }) {
  const editOf = (req) => ({
    ownerId: req.user.id,
    spaceId: req.params.id,
    input: parse(spaceChangeSchema, req.body),
    now: clock.now(),
  });

  return createRouter()
    .post('/spaces', async (req, res) => {
      requireProfile(req.user);
      const [ownerId, input, now] = [req.user.id, parse(spaceSchema, req.body), clock.now()];
      const space = await db.tx(async (tx) =>
        spaceDetail(tx, ownerId, await createSpace(tx, { ownerId, input, now }), now),
      );
      res.status(201).json(space);
    })
    .get('/spaces/:id', async (req, res) => {
      res.json(await spaceDetail(db, req.user.id, req.params.id, clock.now()));
    })
    .patch('/spaces/:id', async (req, res) => {
      const edit = editOf(req);
      const space = await db.tx(async (tx) => {
        const clashes = await editSpace(tx, edit);
        return { ...(await spaceDetail(tx, edit.ownerId, edit.spaceId, edit.now)), clashes };
      });
      res.json(space);
    })
    .delete('/spaces/:id', async (req, res) => {
      await db.tx((tx) => removeByOwner(tx, req.user.id, req.params.id));
      res.status(204).end();
    })
    .get('/spaces/:id/availability', async (req, res) => {
      const viewerId = req.user.id;
      const space = await visibleSpace(db, viewerId, req.params.id);
      const free = await freeFor(db, { space, viewerId, range: rangeOf(req), now: clock.now() });
      res.json({ free });
    })
    .get('/my-spaces', async (req, res) => {
      res.json(await mySpaces(db, req.user.id, req.query, clock.now()));
    })
    .get('/my-spaces/:id/calendar', async (req, res) => {
      const space = await ownSpace(db, req.user.id, req.params.id);
      res.json(await calendarOf(db, space, rangeOf(req), clock.now()));
    })
    .post('/my-spaces/:id/clashes', async (req, res) => {
      const { clashes } = await reviewEdit(db, editOf(req));
      res.json({ clashes });
    });
}
