import { OSLO_CENTRE } from '../../domain/geo.js';
import { apply } from '../privateScene.js';
import { about, own, row } from './row.js';

const car = (plate) => ({ plate, lengthCm: 400, heightCm: 150 });
const spareCar = ({ driver }) => driver.post('/api/vehicles', car('SPARE1'));
const marketplace = (scene) => scene.marketplace;
const adminList = (name) =>
  row(`GET /api/marketplaces/:id/${name}`, 'admin', 200, 403, about(marketplace));
const applicant = async (scene) => apply(scene, await scene.world.user(), []);
const newcomer = async ({ world }) => ({ params: { userId: (await world.user()).id } });

// Open to all. Without the app's request, a link's token or Stripe's signature, each refuses.
const OPEN = [
  ...['authorize', 'register', 'forgot'].flatMap((page) => [
    own(`GET /oauth/${page}`, 'driver', 400),
    own(`POST /oauth/${page}`, 'driver', 400),
  ]),
  own('GET /oauth/reset', 'driver', 404),
  own('POST /oauth/reset', 'driver', 404),
  own('POST /oauth/token', 'driver', 400),
  own('POST /oauth/revoke', 'driver', 400),
  own('POST /webhooks/stripe', 'driver', 400, () => ({ body: {} })),
  own('POST /webhooks/stripe-accounts', 'driver', 400, () => ({ body: {} })),
  own('GET /payouts/return', 'owner'),
];

const ACCOUNT = [
  own('GET /api/me', 'driver'),
  own('PATCH /api/me', 'driver', 200, () => ({ body: { language: 'en' } })),
  own('GET /api/me/export', 'owner'),
  own('DELETE /api/me', 'neighbour', 204, undefined, { spends: true }),
  own('GET /api/vehicles', 'driver'),
  own('POST /api/vehicles', 'driver', 201, () => ({ body: car('AB12345') })),
  row(
    'PATCH /api/vehicles/:id',
    'driver',
    200,
    404,
    about((s) => s.driver.vehicle, { body: {} }),
  ),
  row('DELETE /api/vehicles/:id', 'driver', 204, 404, about(spareCar)),
  own('GET /api/blocks', 'owner'),
  own('PUT /api/blocks/:userId', 'driver', 204, newcomer),
  // Were this the owner's block that the blocked user lifts, the rows after it would fail.
  own('DELETE /api/blocks/:userId', 'driver', 204, (s) => ({ params: { userId: s.owner.id } })),
];

const MARKETPLACES = [
  own('GET /api/marketplaces', 'admin', 200, () => ({ query: OSLO_CENTRE })),
  own('POST /api/marketplaces', 'admin', 201, () => ({
    body: { name: 'Ny', areaCentre: OSLO_CENTRE, radiusKm: 1, visibility: 'open' },
  })),
  own('GET /api/marketplaces/:id', 'admin', 200, about(marketplace)),
  row(
    'PATCH /api/marketplaces/:id',
    'admin',
    200,
    403,
    about(marketplace, { body: { name: 'Ny' } }),
  ),
  own('POST /api/marketplaces/:id/join', 'neighbour', 201, about(marketplace), {
    except: { rejected: 409, removed: 409 },
    spends: true,
  }),
  own('POST /api/marketplaces/:id/leave', 'neighbour', 204, about(marketplace), { spends: true }),
  row('GET /api/marketplaces/:id/spaces', 'driver', 200, 404, about(marketplace), {
    except: { blocked: 200 },
  }),
  adminList('members'),
  row('PATCH /api/marketplaces/:id/members/:userId', 'admin', 200, 403, async (s) => ({
    params: { id: s.marketplace.id, userId: (await applicant(s)).id },
    body: { status: 'approved' },
  })),
];

const REPORTS = [
  row('POST /api/reports', 'driver', 201, 404, (s) => ({
    body: { targetType: 'space', targetId: s.space.id, reason: 'spam' },
  })),
  row('POST /api/reports', 'owner', 201, 404, (s) => ({
    body: { targetType: 'message', targetId: s.messages.driver.id, reason: 'spam' },
  })),
  adminList('reports'),
  row(
    'POST /api/reports/:id/resolve',
    'admin',
    204,
    404,
    about((s) => s.make.report('user', s.owner.id)),
  ),
  adminList('claims'),
  row(
    'POST /api/claims/:id/decision',
    'admin',
    204,
    404,
    about((s) => s.make.claim(), { body: { decision: 'refund' } }),
  ),
  adminList('listings'),
  row('DELETE /api/marketplaces/:id/listings/:spaceId', 'admin', 204, 403, async (s) => ({
    params: { id: s.marketplace.id, spaceId: (await s.make.space()).id },
  })),
  // An admin's own marketplace opens no door to another's spaces.
  row(
    'DELETE /api/marketplaces/:id/listings/:spaceId',
    'admin',
    403,
    403,
    (s) => ({ params: { id: s.foreignMarketplace.id, spaceId: s.space.id } }),
    { except: { foreignAdmin: 404 } },
  ),
];

export const PEOPLE_ROWS = [...OPEN, ...ACCOUNT, ...MARKETPLACES, ...REPORTS];
