import { MINUTE } from '../../domain/time.js';

const RETRY_TIME = 10 * MINUTE;

/** Removes one deleted user's customer, with their saved cards, from Stripe. A failure is retried. */
export async function removeNextCustomer({ db, stripe, log }, now) {
  const user = await db.one(
    `update users set customer_retry_at = $2 where id = (
       select id from users
       where deleted and stripe_customer_id is not null and coalesce(customer_retry_at, $1) <= $1
       limit 1 for no key update skip locked
     ) returning id, stripe_customer_id`,
    [now, new Date(+now + RETRY_TIME)],
  );
  if (!user) return 0;
  try {
    await stripe.customers.del(user.stripeCustomerId);
  } catch (error) {
    if (error.code !== 'resource_missing') {
      log.warn({ err: error }, 'could not remove a customer from Stripe');
      return 1;
    }
  }
  await db.query('update users set stripe_customer_id = null where id = $1', [user.id]);
  return 1;
}
