import { acceptance, requestBody } from '../offers.js';
import { NEXT_WEEK } from '../privateScene.js';
import { about, own, row } from './row.js';

/** The scene's driver's order for a new space, with each caller's own vehicle. */
async function order({ world, driver, make }) {
  const body = await world.order(driver, await make.space({ priceOrePerHour: 0 }), NEXT_WEEK);
  return { body: (caller) => ({ ...body, vehicleId: caller.vehicle?.id }) };
}

async function heldCheckout(scene) {
  scene.held ??= await scene.make.checkout();
  return scene.held;
}

const CHECKOUTS = [
  row('POST /api/quotes', 'driver', 200, 404, order),
  row('POST /api/checkouts', 'driver', 201, 404, order),
  row('POST /api/checkouts', 'driver', 201, 404, async (s) => ({
    body: acceptance(await s.make.offer()),
  })),
  own('GET /api/checkouts', 'driver'),
  row('GET /api/checkouts/:id', 'driver', 200, 404, about(heldCheckout)),
  row('DELETE /api/checkouts/:id', 'driver', 200, 404, about(heldCheckout)),
];

const booking = (scene) => scene.booking;
const pending = ({ make }) => make.booking(NEXT_WEEK, { instantBook: false });
const active = ({ make }) => make.activeBooking();
const action = (name, by, pick, body) =>
  row(`POST /api/bookings/:id/${name}`, by, 200, 404, about(pick, { body }));

const BOOKINGS = [
  own('GET /api/bookings', 'driver'),
  row('GET /api/bookings/:id', 'owner', 200, 404, about(booking)),
  row('GET /api/bookings/:id/receipt', 'driver', 200, 404, about(booking)),
  action('accept', 'owner', pending),
  action('reject', 'owner', pending),
  action('cancel', 'driver', pending),
  action('refund', 'owner', active),
  action('claim', 'driver', active, { text: 'Opptatt' }),
  action('object', 'owner', (s) => s.make.claim(), { text: 'Ledig' }),
  own('GET /api/payments', 'driver'),
];

const request = ({ offer }) => ({ id: offer.requestId });
const newOffer = ({ make }) => make.offer();

const REQUESTS = [
  own('GET /api/requests', 'driver'),
  own('GET /api/requests', 'owner', 200, () => ({ query: { role: 'owner' } })),
  row('POST /api/requests', 'driver', 201, 404, (s) => ({ body: requestBody(s.driver) })),
  row('GET /api/requests/:id', 'owner', 200, 404, about(request)),
  row('GET /api/requests/:id/spaces', 'owner', 200, 404, about(request)),
  row(
    'POST /api/requests/:id/cancel',
    'driver',
    200,
    404,
    about((s) => s.make.request()),
  ),
  row('POST /api/requests/:id/offers', 'owner', 201, 404, (s) => ({
    params: request(s),
    body: { spaceId: s.space.id },
  })),
  own('GET /api/offers', 'driver', 200, (s) => ({ query: { requestId: s.offer.requestId } })),
  row(
    'GET /api/offers/:id',
    'driver',
    200,
    404,
    about((s) => s.offer),
  ),
  row('POST /api/offers/:id/decline', 'driver', 200, 404, about(newOffer)),
  row('POST /api/offers/:id/withdraw', 'owner', 200, 404, about(newOffer)),
];

const conversation = (scene) => ({ id: scene.booking.conversationId });

const MESSAGES = [
  own('GET /api/conversations', 'driver'),
  row('GET /api/conversations/:id', 'driver', 200, 404, about(conversation)),
  row('GET /api/conversations/:id/messages', 'driver', 200, 404, about(conversation)),
  row(
    'POST /api/conversations/:id/read',
    'driver',
    204,
    404,
    about(conversation, { body: { seq: 1 } }),
  ),
  own('GET /api/badges', 'owner'),
  own('GET /api/booking-changes', 'owner'),
  own('DELETE /api/booking-changes/:id', 'owner', 204, about(booking)),
  own('DELETE /api/booking-changes', 'owner', 204),
];

export const BOOKING_ROWS = [...CHECKOUTS, ...BOOKINGS, ...REQUESTS, ...MESSAGES];
