import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { Refusal } from '../../domain/refusal.js';
import { DAY } from '../../domain/time.js';
import { isPhotoUpload, isRead } from './body.js';

// Past this, a request that never answered is taken to have died with its server.
const RUNNING_MS = 30_000;
const WAIT_STEP_MS = 100;
const WAIT_STEPS = 80;

// A stored answer can name other people. It is sealed with a key that only the same request
// can make again, so the table holds nothing readable after an account is deleted.
function seal(secret, text) {
  const iv = randomBytes(16);
  return Buffer.concat([iv, createCipheriv('aes-256-ctr', secret, iv).update(text)]);
}

const unseal = (secret, sealed) =>
  createDecipheriv('aes-256-ctr', secret, sealed.subarray(0, 16)).update(sealed.subarray(16));

// The order of an object's keys does not make it another body.
const inKeyOrder = (_, value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** Gives a repeated write its first answer, unless that was a 5xx or a 429. */
export function createIdempotency({ db, clock, sweep, log }) {
  sweep.add('forget idempotent answers', async (now) => {
    await db.query('delete from idempotent_answers where expires_at <= $1', [now]);
    return 0;
  });

  async function claimOrAwait(fingerprint, userId) {
    for (let step = 0; step < WAIT_STEPS; step += 1) {
      const now = clock.now();
      const claimed = await db.one(
        `insert into idempotent_answers (fingerprint, user_id, expires_at) values ($1, $2, $3)
         on conflict (fingerprint) do update set status = null, expires_at = $3
         where idempotent_answers.expires_at <= $4 returning user_id`,
        [fingerprint, userId, new Date(+now + RUNNING_MS), now],
      );
      if (claimed) return null;
      const first = await db.one('select * from idempotent_answers where fingerprint = $1', [
        fingerprint,
      ]);
      if (first?.status) return first;
      await pause(WAIT_STEP_MS);
    }
    throw new Refusal('try_again', 'the first request with this key is still running');
  }

  function remember(fingerprint, status, sealedBody) {
    if (status >= 500 || status === 429) {
      return db.query('delete from idempotent_answers where fingerprint = $1', [fingerprint]);
    }
    return db.query(
      'update idempotent_answers set status = $2, sealed_body = $3, expires_at = $4 where fingerprint = $1',
      [fingerprint, status, sealedBody, new Date(+clock.now() + DAY)],
    );
  }

  return async (req, res, next) => {
    const key = req.get('Idempotency-Key');
    if (!key || isRead(req)) return next();

    const request = [req.user.id, key, req.method, req.originalUrl, req.body];
    const digest = createHash('sha512')
      .update(JSON.stringify(request, inKeyOrder))
      .update(req.file?.buffer ?? '')
      .digest();
    const [fingerprint, secret] = [digest.subarray(0, 32), digest.subarray(32)];

    const first = await claimOrAwait(fingerprint, req.user.id);
    if (first) return res.status(first.status).type('json').send(unseal(secret, first.sealedBody));

    const end = res.end.bind(res);
    res.end = (body, ...rest) => {
      remember(fingerprint, res.statusCode, seal(secret, body ?? ''))
        .catch((error) => log.error({ err: error }, 'could not store an idempotent answer'))
        .then(() => end(body, ...rest));
      return res;
    };
    next();
  };
}

/** An upload's route applies `idempotency` itself, when it has the file. */
export const exceptForUploads = (idempotency) => (req, res, next) =>
  isPhotoUpload(req) ? next() : idempotency(req, res, next);
