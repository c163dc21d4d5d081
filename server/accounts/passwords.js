import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// 32 MiB a hash. Each hash stores its cost, so this can be raised later.
const COST = { N: 2 ** 15, r: 8, p: 3 };

// Keyboards differ in how they compose a letter such as å.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, 32, {
    ...cost,
    maxmem: 256 * cost.N * cost.r,
  });

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64');
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64')].join('$');
}

/** Takes as long when there is no hash, so the time tells nothing of the account. */
export async function passwordMatches(password, hash) {
  if (!hash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64'));
}
