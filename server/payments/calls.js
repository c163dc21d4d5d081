// A call that is owed to Stripe is a row with a due time, a count of attempts and a stored key.
import { MINUTE } from '../../domain/time.js';
import { isStripeError } from '../payouts/stripeFailures.js';

const BATCH = 8;
// A worker that has not finished by then is taken to have died.
const LEASE_MS = 30_000;
// After these, a call is tried once a minute.
const QUICK_ATTEMPTS = 100;

/** Stripe understood the call and said no, so the same call will never work. */
export const isRefusedByStripe = (error) => error.type === 'StripeInvalidRequestError';

/** The columns of a new row whose creator makes the first attempt, so that no sweep takes it. */
export const leased = (now) => ({ attempts: 1, dueAt: new Date(+now + LEASE_MS) });

/**
 * Makes a call under the row's key. Stripe replays a failure for as long as it keeps the key, so
 * an answered failure replaces it. After a timeout it stays, and the repeat cannot act twice.
 */
export async function callWithKey(db, table, { id, idempotencyKey }, call) {
  try {
    return await call({ idempotencyKey });
  } catch (error) {
    if (error.statusCode === 500 || isRefusedByStripe(error)) {
      await db.query(
        `update ${table} set idempotency_key = default where id = $1 and idempotency_key = $2`,
        [id, idempotencyKey],
      );
    }
    throw error;
  }
}

/**
 * Has the sweep run `work(row)` on each due row of a table until it succeeds. `work` gives the
 * time at which to come back, if any. Returns the function that attempts one leased row.
 */
export function pursue({ db, clock, log, stripe, sweep }, table, work) {
  // A row whose due time changed meanwhile has been decided by someone who knew more.
  const release = (row, dueAt) =>
    db.query(`update ${table} set due_at = $4 where id = $1 and attempts = $2 and due_at = $3`, [
      row.id,
      row.attempts,
      row.dueAt,
      dueAt ?? null,
    ]);

  async function attempt(row) {
    try {
      await release(row, await work(row));
      return true;
    } catch (error) {
      log[isStripeError(error) ? 'warn' : 'error']({ err: error, table, id: row.id }, 'will retry');
      await release(row, new Date(+clock.now() + (row.attempts < QUICK_ATTEMPTS ? 0 : MINUTE)));
      return false;
    }
  }

  // A batch with no success ends the round, so an outage costs one batch a second.
  async function attemptDue(now) {
    const rows = await db.query(
      `with due as materialized (
         select id from ${table} where due_at <= $1
         order by due_at, attempts limit ${BATCH} for no key update skip locked
       )
       update ${table} t set attempts = attempts + 1, due_at = $2
       from due where t.id = due.id returning t.*`,
      [now, leased(now).dueAt],
    );
    return (await Promise.all(rows.map(attempt))).filter(Boolean).length;
  }

  if (stripe) sweep.add(`call Stripe for ${table}`, attemptDue);
  return attempt;
}
