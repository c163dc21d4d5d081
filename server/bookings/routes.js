import { found } from '../../domain/refusal.js';
import { bookingFilterSchema } from '../../domain/schemas/booking.js';
import { parse } from '../../domain/schemas/fields.js';
import { listPage } from '../http/paging.js';
import { createRouter } from '../http/router.js';
import { receiptNumber } from '../payments/receipts.js';
import { presentBooking, presentReceipt } from './present.js';
import { listBookings, ownBooking } from './queries.js';

export function bookingRoutes({ db, clock, settings }, actions) {
  async function answerBooking({ user, params }, res) {
    res.json(presentBooking(await ownBooking(db, user.id, params.id), user.id, clock.now()));
  }

  const router = createRouter()
    .get('/bookings', async ({ user, query }, res) => {
      const filter = parse(bookingFilterSchema, query);
      const page = await listPage(query, {
        key: { startAt: 'instant', seq: 'integer' },
        fetch: (limit, ...after) => listBookings(db, user.id, filter, limit, after),
        present: (booking) => presentBooking(booking, user.id, clock.now()),
      });
      res.json(page);
    })
    .get('/bookings/:id', answerBooking)
    .get('/bookings/:id/receipt', async ({ user, params }, res) => {
      const booking = await ownBooking(db, user.id, params.id);
      const payment = found(booking.driverId === user.id && booking.payment);
      res.json(presentReceipt(booking, await receiptNumber(db, payment.id), settings.operator));
    });

  for (const [name, act] of Object.entries(actions)) {
    router.post(`/bookings/:id/${name}`, async (req, res) => {
      await act(req.user.id, req.params.id, req.body);
      await answerBooking(req, res);
    });
  }
  return router;
}
