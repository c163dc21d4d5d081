import { invalid } from '../../domain/refusal.js';
import { insertRow } from '../db/columns.js';
import { isUniqueViolation } from '../db/errors.js';
import { sharedLimit } from '../http/rateLimits.js';
import { userByEmail } from './lookup.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { limitKey } from './throttle.js';

export function createCredentials({ db, clock }) {
  const guesses = sharedLimit(db, 'guess', { points: 10, seconds: 15 * 60 });

  return {
    /** Takes the columns of `users`, and `password` in place of its hash. */
    async createUser({ password, ...fields }) {
      const passwordHash = password && (await hashPassword(password));
      const row = { ...fields, passwordHash, createdAt: clock.now() };
      return insertRow(db, 'users', row).catch((error) => {
        throw isUniqueViolation(error) ? invalid({ email: 'taken' }) : error;
      });
    },

    async verify({ email, password }) {
      const user = await userByEmail(db, email);
      // With the hash in the key, a password reset lets the owner of a locked account back in.
      const key = limitKey(`${email} ${user?.passwordHash}`);
      await guesses.consume(key);
      if (!(await passwordMatches(password, user?.passwordHash))) {
        throw invalid({ password: 'wrong' });
      }
      await guesses.reset(key);
      if (user.suspended) throw invalid({ email: 'suspended' });
      return user;
    },
  };
}
