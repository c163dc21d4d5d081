import { listPage } from '../http/paging.js';
import { createRouter } from '../http/router.js';
import { moneyLines, paymentJson, presentPayment } from './present.js';

const presentPaid = ({ payment, paidAt, spaceTitle, startAt, endAt }) => ({
  ...presentPayment(payment),
  paidAt,
  spaceTitle,
  start: startAt,
  end: endAt,
  money: moneyLines(payment, 'driver'),
});

export const historyRoutes = ({ db }) =>
  createRouter().get('/payments', async (req, res) => {
    const fetch = (limit, before) =>
      db.query(
        `select p.seq, p.paid_at, ${paymentJson('p')} as payment, c.space_title, c.start_at, c.end_at
         from (
           select * from payments where driver_id = $1 and paid_at is not null and seq < $2
           order by seq desc limit $3
         ) p
         join checkouts c on c.id = p.checkout_id order by p.seq desc`,
        [req.user.id, before ?? Number.MAX_SAFE_INTEGER, limit],
      );
    res.json(await listPage(req.query, { key: { seq: 'integer' }, fetch, present: presentPaid }));
  });
