import { parse } from '../../domain/schemas/fields.js';
import { marketplaceChangeSchema, marketplaceSchema } from '../../domain/schemas/marketplace.js';
import { requireProfile } from '../accounts/index.js';
import { insertRow, updateRow } from '../db/columns.js';
import { createRouter } from '../http/router.js';
import { lockAsAdmin } from './access.js';
import { listMarketplaces, showMarketplace } from './directory.js';

export function marketplaceRoutes({ db, clock, hooks, gazetteer }) {
  async function readColumns(schema, body) {
    const { areaCentre, ...fields } = parse(schema, body);
    if (!areaCentre) return fields;
    return { ...fields, ...areaCentre, areaName: await gazetteer.describeArea(areaCentre) };
  }

  async function create(tx, userId, input) {
    const now = clock.now();
    const { id } = await insertRow(tx, 'marketplaces', {
      ...input,
      requiresApproval: input.requiresApproval ?? input.visibility === 'private',
      createdBy: userId,
      createdAt: now,
    });
    await insertRow(tx, 'memberships', {
      marketplaceId: id,
      userId,
      role: 'admin',
      status: 'approved',
      requestedAt: now,
      decidedAt: now,
    });
    return showMarketplace(tx, userId, id);
  }

  async function edit(tx, userId, id, changes) {
    const before = await lockAsAdmin(tx, userId, id);
    const becomes = changes.visibility !== before.visibility && changes.visibility;
    if (becomes === 'private') changes.requiresApproval ??= true;
    await updateRow(tx, 'marketplaces', id, changes);
    if (becomes === 'open') await hooks.onMarketplaceOpened(tx, id);
    return showMarketplace(tx, userId, id);
  }

  return createRouter()
    .get('/marketplaces', async (req, res) => {
      res.json(await listMarketplaces(db, req.user.id, req.query));
    })
    .post('/marketplaces', async (req, res) => {
      requireProfile(req.user);
      const input = await readColumns(marketplaceSchema, req.body);
      res.status(201).json(await db.tx((tx) => create(tx, req.user.id, input)));
    })
    .get('/marketplaces/:id', async (req, res) => {
      res.json(await showMarketplace(db, req.user.id, req.params.id));
    })
    .patch('/marketplaces/:id', async (req, res) => {
      const changes = await readColumns(marketplaceChangeSchema, req.body);
      res.json(await db.tx((tx) => edit(tx, req.user.id, req.params.id, changes)));
    });
}
