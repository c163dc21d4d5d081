import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { Refusal } from '../../domain/refusal.js';
import { isRead } from './body.js';

function refusing(limiter) {
  return {
    async consume(key) {
      try {
        await limiter.consume(key);
      } catch (outcome) {
        if (outcome instanceof Error) throw outcome;
        const retryAfterS = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
        throw new Refusal('rate_limited', 'too many requests', { retryAfterS });
      }
    },
    reset: (key) => limiter.delete(key),
  };
}

/** A limit that all servers count together, in the database. It runs on real time. */
export function sharedLimit(db, name, { points, seconds }) {
  const storeClient = {
    async query({ text, values }) {
      const rows = await db.query(text, values);
      return { rows, rowCount: rows.length };
    },
  };
  return refusing(
    new RateLimiterPostgres({
      storeClient,
      storeType: 'client',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: seconds,
      inMemoryBlockOnConsumed: points + 1,
    }),
  );
}

export const localLimit = ({ points, seconds }) =>
  refusing(new RateLimiterMemory({ points, duration: seconds }));

/** The limits on each user's reads and writes. They count users, so neighbours share nothing. */
export function createUserLimits({ db, settings, sweep }) {
  const reads = localLimit({ points: settings.limits.readsPerMinute, seconds: 60 });
  const writes = sharedLimit(db, 'write', { points: settings.limits.writesPerMinute, seconds: 60 });
  sweep.add('forget rate limits', async () => {
    await db.query('delete from rate_limits where expire < $1', [Date.now()]);
    return 0;
  });
  return {
    reads,
    writes,
    async middleware(req, res, next) {
      await (isRead(req) ? reads : writes).consume(req.user.id);
      next();
    },
  };
}
