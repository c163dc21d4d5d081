import { parse } from '../../domain/schemas/fields.js';
import { marketplaceSchema } from '../../domain/schemas/marketplace.js';
import { insertRow } from '../db/columns.js';
import { createRouter } from '../http/router.js';

export function createMarketplaces({ db, clock }) {
  const api = createRouter().post('/marketplaces', async (req, res) => {
    const { areaCentre, ...input } = parse(marketplaceSchema, req.body);
    const now = clock.now();
    const marketplace = await db.tx(async (tx) => {
      const row = await insertRow(tx, 'marketplaces', {
        ...input,
        ...areaCentre,
        requiresApproval: input.requiresApproval ?? input.visibility === 'private',
        createdBy: req.user.id,
        createdAt: now,
      });
      await insertRow(tx, 'memberships', {
        marketplaceId: row.id,
        userId: req.user.id,
        role: 'admin',
        status: 'approved',
        requestedAt: now,
        decidedAt: now,
      });
      return row;
    });
    res.status(201).json({ ...marketplace, areaCentre });
  });
  return { api };
}
