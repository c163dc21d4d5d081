// Follows each payment at Stripe, so that nothing depends on a webhook arriving.
import { standingOf } from '../payments/books.js';
import { pursue } from '../payments/calls.js';
import { nextIntentCheck } from '../payments/intents.js';
import { nextInquiry } from '../payments/outcomes.js';
import { isRunning } from './holds.js';

export function createFollowing(services, complete) {
  const { db, clock, payments } = services;
  const { intents, outcomes } = payments;

  /** Acts on an unpaid payment's intent, which is cancelled once the hold is over, and gives it. */
  async function follow(payment, checkout) {
    const ask = isRunning(checkout, clock.now()) ? intents.retrieve : intents.cancel;
    const intent = await ask(payment.processorIntentId);
    if (intent.status === 'succeeded') await complete(payment, intent);
    else if (intent.status === 'canceled' || intent.last_payment_error) {
      await intents.markFailed(payment.id);
    }
    return intent;
  }

  async function followDispute(payment) {
    await outcomes.inquire(payment);
    return (await standingOf(db, payment.id)).isDisputed ? nextInquiry(clock.now()) : null;
  }

  pursue(services, 'payments', async (payment) => {
    if (payment.paidAt) return followDispute(payment);
    const checkout = await db.one('select * from checkouts where id = $1', [payment.checkoutId]);
    const { status } = await follow(payment, checkout);
    if (['succeeded', 'canceled'].includes(status)) return null;
    return nextIntentCheck(clock.now(), checkout.expiresAt);
  });

  return follow;
}
