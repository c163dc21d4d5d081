import { normaliseWindows } from '../../domain/availability.js';
import { parse } from '../../domain/schemas/fields.js';
import { spaceSchema } from '../../domain/schemas/space.js';
import { insertRow } from '../db/columns.js';
import { createRouter } from '../http/router.js';

export function createSpaces({ db, clock }) {
  const api = createRouter().post('/spaces', async (req, res) => {
    const { location, windows = [], openPeriods = [], ...input } = parse(spaceSchema, req.body);
    const space = await insertRow(db, 'spaces', {
      ...input,
      ...location,
      windows: JSON.stringify(normaliseWindows(windows)),
      openPeriods: JSON.stringify(openPeriods),
      ownerId: req.user.id,
      createdAt: clock.now(),
    });
    res.status(201).json({ ...space, location });
  });
  return {
    api,
    pauseAllIn: (tx, marketplaceId) =>
      tx.query(
        'update spaces set active = false, version = version + 1 where marketplace_id = $1 and active',
        [marketplaceId],
      ),
  };
}
