import { found } from '../../domain/refusal.js';
import { checkoutSchema, offerCheckoutSchema, quoteSchema } from '../../domain/schemas/booking.js';
import { parse } from '../../domain/schemas/fields.js';
import { requireProfile } from '../accounts/index.js';
import { listPage } from '../http/paging.js';
import { createRouter } from '../http/router.js';
import { ifStripeFails, tryAgain } from '../payouts/stripeFailures.js';
import { endHolds, isRunning } from './holds.js';
import { presentCheckout } from './present.js';
import { assessOrder } from './quotes.js';

const OWN_CHECKOUTS = `
  select c.*, (select status from payments where checkout_id = c.id) as payment_status
  from checkouts c where c.driver_id = $1`;

const NO_CARD_SHEET = { clientSecret: null, customerId: null, customerSessionClientSecret: null };

export function checkoutRoutes({ db, clock, log, stripe, payments }, { open, follow }) {
  const ownCheckout = async (driverId, id) =>
    found(await db.one(`${OWN_CHECKOUTS} and c.id = $2`, [driverId, id]));

  const carryOnWithoutStripe = ifStripeFails(log, () => undefined);

  /** Catches an unpaid checkout up with Stripe. Gives its intent, made now if it has none yet. */
  async function askStripe(checkout) {
    if (!stripe || checkout.status === 'booked') return;
    const payment = await db.one('select * from payments where checkout_id = $1', [checkout.id]);
    if (payment.processorIntentId) {
      if (payment.paidAt || !payment.dueAt) return;
      return follow(payment, checkout).catch(carryOnWithoutStripe);
    }
    if (!isRunning(checkout, clock.now())) return;
    return payments.intents.create(payment, checkout.expiresAt).catch(carryOnWithoutStripe);
  }

  /** Reads the checkout again, unless it is booked and so can no longer change. */
  async function present(earlier, intent) {
    const { driverId, id, status } = earlier;
    const checkout = status === 'booked' ? earlier : await ownCheckout(driverId, id);
    const now = clock.now();
    const shown = { ...presentCheckout(checkout, now), ...NO_CARD_SHEET };
    if (!intent || !isRunning(checkout, now)) return shown;
    const savedCards = await payments.intents.savedCardsOf(intent).catch(carryOnWithoutStripe);
    return { ...shown, clientSecret: intent.client_secret, ...savedCards };
  }

  async function answerCheckout({ user, params }, res) {
    const checkout = await ownCheckout(user.id, params.id);
    res.json(await present(checkout, await askStripe(checkout)));
  }

  return createRouter()
    .post('/quotes', async ({ user, body }, res) => {
      const order = { ...parse(quoteSchema, body), driverId: user.id };
      requireProfile(user);
      const conditions = { now: clock.now(), takesCards: Boolean(stripe) };
      res.json((await assessOrder(db, order, conditions)).quote);
    })
    .post('/checkouts', async ({ user, body }, res) => {
      const input = parse(body?.offerId ? offerCheckoutSchema : checkoutSchema, body);
      requireProfile(user);
      const { id, replacedId } = await open({ ...input, driverId: user.id });
      const opened = await ownCheckout(user.id, id);
      const [intent] = await Promise.all([
        askStripe(opened),
        replacedId && ownCheckout(user.id, replacedId).then(askStripe),
      ]);
      const checkout = await present(opened, intent);
      if (checkout.status === 'held' && !checkout.clientSecret) tryAgain();
      res.status(201).json(checkout);
    })
    .get('/checkouts', async ({ user, query }, res) => {
      const now = clock.now();
      const page = await listPage(query, {
        key: { seq: 'integer' },
        fetch: (limit, after) =>
          db.query(
            `${OWN_CHECKOUTS} and c.status = 'held' and c.expires_at > $2 and c.seq > $3
             order by c.seq limit $4`,
            [user.id, now, after ?? 0, limit],
          ),
        present: (checkout) => presentCheckout(checkout, now),
      });
      res.json(page);
    })
    .get('/checkouts/:id', answerCheckout)
    .delete('/checkouts/:id', async (req, res) => {
      const checkout = await ownCheckout(req.user.id, req.params.id);
      await db.tx((tx) => endHolds(tx, [checkout], 'given_up', clock.now()));
      await answerCheckout(req, res);
    });
}
