import { Refusal, found } from '../../domain/refusal.js';
import { DAY, HOUR } from '../../domain/time.js';
import { insertRow, updateRow } from '../db/columns.js';
import { sharedLimit } from '../http/rateLimits.js';
import { userByEmail, userNamed } from './lookup.js';
import { resetMail } from './pages/texts.js';
import { hashPassword } from './passwords.js';
import { hashToken, newToken } from './sessions.js';
import { limitKey } from './throttle.js';

export function createPasswordReset({ db, clock, mailer, settings, sweep, log }, sessions) {
  const mails = sharedLimit(db, 'reset', { points: 3, seconds: 60 * 60 });

  sweep.add('forget password resets', async (now) => {
    await db.query('delete from password_resets where expires_at <= $1', [now]);
    return 0;
  });

  async function createLink(user, language, lifetime) {
    const token = newToken();
    const expiresAt = new Date(+clock.now() + lifetime);
    await insertRow(db, 'password_resets', {
      tokenHash: hashToken(token),
      userId: user.id,
      expiresAt,
    });
    return `${settings.publicUrl}/oauth/reset?${new URLSearchParams({ token, ui_locales: language })}`;
  }

  return {
    /** Does nothing, and says the same, when no account has this address. */
    async mailLink(email, language) {
      await mails.consume(limitKey(email));
      const user = await userByEmail(db, email);
      if (!user) return;
      const mail = resetMail[language](await createLink(user, language, HOUR));
      await mailer.send({ to: email, ...mail }).catch(({ code, responseCode }) => {
        // The error's message can quote the address.
        log.error({ code, responseCode }, 'could not send mail');
        throw new Refusal('try_again');
      });
    },

    /** For the operator to pass on by hand, which takes longer than a mail. */
    async linkFor(who) {
      const user = await userNamed(db, who);
      return createLink(user, user.language, DAY);
    },

    /** The token of a link's query, or a `not_found` refusal when it is used or too old. */
    async liveToken(query) {
      const token = String(query.token);
      found(
        await db.one('select 1 from password_resets where token_hash = $1 and expires_at > $2', [
          hashToken(token),
          clock.now(),
        ]),
      );
      return token;
    },

    async setPassword(token, password) {
      const passwordHash = await hashPassword(password);
      await db.tx(async (tx) => {
        const { userId } = found(
          await tx.one('delete from password_resets where token_hash = $1 returning user_id', [
            hashToken(token),
          ]),
        );
        await updateRow(tx, 'users', userId, { passwordHash });
        await sessions.endAll(tx, userId);
      });
    },
  };
}
