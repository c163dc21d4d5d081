import { OSLO_CENTRE } from '../../domain/geo.js';
import { NEXT_WEEK, photoForm } from '../privateScene.js';
import { about, own, row } from './row.js';

const space = (scene) => scene.space;
const range = { query: { from: NEXT_WEEK.start, to: NEXT_WEEK.end } };
const search = (extra) => (scene) => ({
  query: { ...OSLO_CENTRE, ...NEXT_WEEK, ...extra?.(scene) },
});

const PLACES = [
  own('GET /api/places', 'driver', 200, () => ({ query: { q: 'Gjemsel' } })),
  own('GET /api/places/reverse', 'driver', 200, () => ({ query: OSLO_CENTRE })),
  own('GET /api/places/backdrop', 'driver', 200, () => ({
    query: { south: 59.911, west: 10.75, north: 59.914, east: 10.754 },
  })),
];

const SEARCH = [
  own('GET /api/spaces', 'driver', 200, search()),
  own(
    'GET /api/spaces',
    'driver',
    200,
    search((s) => ({ marketplaceId: s.marketplace.id })),
  ),
  own(
    'GET /api/search/near-misses',
    'driver',
    200,
    search(() => ({ hasCharger: true })),
  ),
];

const listing = ({ marketplace }) => ({
  body: {
    marketplaceId: marketplace.id,
    title: 'Ny plass',
    address: 'Storgata 2',
    location: OSLO_CENTRE,
    priceOrePerHour: 0,
    instantBook: true,
    cancellationHours: 0,
  },
});

const SPACES = [
  // The blocked user is still a member, and may list their own space.
  row('POST /api/spaces', 'owner', 201, 403, listing, { except: { blocked: 201 } }),
  row('GET /api/spaces/:id', 'driver', 200, 404, about(space)),
  row('PATCH /api/spaces/:id', 'owner', 200, 404, about(space, { body: { hasCharger: false } })),
  row(
    'DELETE /api/spaces/:id',
    'owner',
    204,
    404,
    about((s) => s.make.space()),
  ),
  row('GET /api/spaces/:id/availability', 'driver', 200, 404, about(space, range)),
  own('GET /api/my-spaces', 'owner'),
  row('GET /api/my-spaces/:id/calendar', 'owner', 200, 404, about(space, range)),
  row(
    'POST /api/my-spaces/:id/clashes',
    'owner',
    200,
    404,
    about(space, { body: { windows: [] } }),
  ),
  own('POST /api/photos', 'owner', 201, () => ({ body: photoForm })),
  row('GET /api/photos/:photoId', 'owner', 200, 404, async (s) => ({
    params: { photoId: (await s.make.upload()).id },
  })),
  row('GET /api/spaces/:id/photos/:photoId', 'driver', 200, 404, (s) => ({
    params: { id: s.space.id, photoId: s.space.photos[0].split('/').at(-1) },
  })),
];

const ofSpace = (scene) => ({ query: { spaceId: scene.space.id } });

const EARNINGS = [
  own('GET /api/payouts', 'owner'),
  own('POST /api/payouts/onboarding', 'owner', 201),
  row('POST /api/payouts/dashboard', 'owner', 201, 409),
  own('GET /api/earnings', 'owner'),
  own('GET /api/earnings/spaces', 'owner'),
  own('GET /api/earnings/lines', 'owner', 200, ofSpace),
  own('GET /api/earnings/csv', 'owner', 200, ofSpace),
];

export const SPACE_ROWS = [...PLACES, ...SEARCH, ...SPACES, ...EARNINGS];
