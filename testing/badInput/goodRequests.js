// A good request for each route, with every field that it reads, to be spoilt one part at a time.
import { randomUUID } from 'node:crypto';
import { OSLO_CENTRE } from '../../domain/geo.js';
import { ROWS } from '../access/index.js';
import { DETAILS, NEXT_WEEK } from '../privateScene.js';
import { startSignIn } from '../signIn.js';

const car = { plate: 'CD54321', lengthCm: 450, heightCm: 160, isEv: true };
const area = { areaCentre: OSLO_CENTRE, radiusKm: 20, visibility: 'private' };
const marketplace = () => ({ body: { name: 'Gården', ...area, requiresApproval: true } });
const earnings = (s) => ({ query: { year: 2027, month: '2027-02', spaceId: s.space.id } });
const thumb = () => ({ query: { size: 'thumb' } });
const search = ({ driver }) => ({
  query: {
    ...{ radiusKm: 5, vehicleId: driver.vehicle.id, lengthCm: 400, heightCm: 150, order: 'total' },
    ...{ freeOfCharge: false, hasCharger: false, instantBook: true, maxPriceOrePerHour: 5000 },
  },
});

const listing = (scene) => ({
  body: {
    ...{ marketplaceId: scene.marketplace.id, title: 'Plass', address: 'Storgata 2' },
    ...{ location: OSLO_CENTRE, rules: 'Rygg inn', accessNote: 'Kode 1', active: true },
    ...{ maxLengthCm: 500, maxHeightCm: 200, hasCharger: true, instantBook: true },
    ...{ priceOrePerHour: 2000, cancellationHours: 24, photos: scene.space.photos },
    windows: [{ weekday: 1, startMinute: 60, endMinute: 1440 }],
    blockedDates: ['2027-07-14'],
    openPeriods: [NEXT_WEEK],
  },
});

/** What the access table's requests leave out. An undefined field is one that the route ignores. */
const OPTIONAL = {
  'PATCH /api/me': () => ({ body: { displayName: 'Dina', phone: DETAILS.driver.phone } }),
  'POST /api/vehicles': () => ({ body: { isEv: true } }),
  'PATCH /api/vehicles/:id': () => ({ body: car }),
  'GET /api/marketplaces': () => ({ query: { q: 'Sen', scope: 'mine', covers: true } }),
  'POST /api/marketplaces': marketplace,
  'PATCH /api/marketplaces/:id': marketplace,
  'POST /api/marketplaces/:id/join': () => ({ body: { note: 'H0101' } }),
  'GET /api/marketplaces/:id/members': () => ({ query: { status: 'approved' } }),
  'PATCH /api/marketplaces/:id/members/:userId': () => ({ body: { role: 'member' } }),
  'POST /api/reports': (s) => ({ body: { text: 'Reklame', marketplaceId: s.marketplace.id } }),
  'GET /api/places': () => ({ query: { q: 'Karl Johans gate 2', ...OSLO_CENTRE, limit: 5 } }),
  'GET /api/spaces': search,
  'GET /api/search/near-misses': search,
  'POST /api/spaces': listing,
  'PATCH /api/spaces/:id': listing,
  'POST /api/my-spaces/:id/clashes': listing,
  'GET /api/photos/:photoId': thumb,
  'GET /api/spaces/:id/photos/:photoId': thumb,
  'POST /api/payouts/onboarding': () => ({ body: { client: 'web' } }),
  'GET /api/earnings': earnings,
  'GET /api/earnings/spaces': earnings,
  'GET /api/earnings/lines': earnings,
  'GET /api/earnings/csv': earnings,
  'POST /api/quotes': () => ({ body: { quoteVersion: undefined, acceptTerms: undefined } }),
  'GET /api/bookings': () => ({ query: { role: 'driver', when: 'upcoming', status: 'pending' } }),
  'POST /api/bookings/:id/cancel': () => ({ body: { expectedRefundOre: 6600 } }),
  'POST /api/requests': () => ({ body: { note: 'Besøk' } }),
  'GET /api/offers': () => ({ query: { role: 'driver', status: 'sent' } }),
  'GET /api/conversations/:id/messages': () => ({ query: { after: 0 } }),
};

/** These answer as lists, but have one page only. */
const UNPAGED = ['GET /api/places', 'GET /api/search/near-misses'];

const newAccount = () => ({ email: `${randomUUID()}@example.no`, password: 'riktig passord' });
const queryOf = (url) => Object.fromEntries(new URL(url).searchParams);

async function registered(world) {
  const [trip, account] = [startSignIn(world.url), newAccount()];
  return { trip, account, redirect: await trip.submit('register', account) };
}

/** The access table leaves the sign-in pages at their door; these requests get in. */
async function signInRequest(route, scene) {
  const { world } = scene;
  const [method, , page] = route.split(/ \/|\//);
  if (page === 'token') {
    const { trip, redirect } = await registered(world);
    return { ok: 200, form: trip.tokenForm(redirect), isSpentByRefusal: true };
  }
  const { trip, account } = (scene.registration ??= await registered(world));
  const link = page === 'reset' ? await world.inspect('resetLink', account.email) : null;
  const { ui_locales, ...query } = queryOf(link ?? trip.pageUrl(page));
  if (method === 'GET') return { ok: 200, query };
  const { email, password } = account;
  const forms = {
    authorize: { ok: 303, form: account },
    register: { ok: 303, form: newAccount() },
    forgot: { ok: 200, form: { email } },
    reset: { ok: 200, form: { password } },
  };
  return { query, ...forms[page] };
}

const merged = (given, optional) =>
  (given || optional) && JSON.parse(JSON.stringify({ ...given, ...optional }));

export const RIGHTFUL_ROWS = ROWS.filter(({ ok }) => ok !== 403);

/** `{route, token, ok, params, query}`, and `body` (JSON), `form` or `upload` if it has one. */
export async function goodRequest({ route, by, ok, ask }, scene) {
  if (/oauth\/(?!revoke)/.test(route)) return { route, ...(await signInRequest(route, scene)) };
  const caller = scene[by];
  const { params, query, body } = await ask(scene);
  const given = typeof body === 'function' ? await body(caller) : body;
  const optional = OPTIONAL[route]?.(scene) ?? {};
  const request = { route, token: caller.token, ok, params, query: merged(query, optional.query) };
  if (given instanceof FormData) return { ...request, upload: given };
  return { ...request, body: merged(given, optional.body) };
}

/** Adds `limit` and `cursor` to a read that answers with a page. */
export async function withPaging(request, send) {
  const mayBePaged = request.route.startsWith('GET /api') && !UNPAGED.includes(request.route);
  if (!mayBePaged || !(await send(request)).text.includes('"nextCursor"')) return request;
  return { ...request, query: { ...request.query, limit: 5, cursor: '' } };
}
