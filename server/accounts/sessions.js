import { createHash, randomBytes } from 'node:crypto';
import { Refusal } from '../../domain/refusal.js';

export const newToken = () => randomBytes(32).toString('base64url');
export const hashToken = (token) => createHash('sha256').update(token).digest();

export function bearerToken(req) {
  const token = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('unauthenticated');
  return token;
}

const SESSION_USER = 'select id, has_profile from session_users where token_hash = $1';

export function createSessions({ db, clock, hooks }) {
  async function endWhere(tx, condition, value) {
    const ended = await tx.query(
      `delete from sessions where ${condition} returning encode(token_hash, 'hex') as token_hash`,
      [value],
    );
    const tokenHashes = ended.map((session) => session.tokenHash);
    hooks.onSessionsEnded(tx, tokenHashes);
  }

  return {
    async start(userId, token = newToken(), tx = db) {
      await tx.query('insert into sessions (token_hash, user_id, created_at) values ($1, $2, $3)', [
        hashToken(token),
        userId,
        clock.now(),
      ]);
      return token;
    },
    /** `{id, hasProfile}`, or an `unauthenticated` refusal. */
    async userOf(token) {
      const user = await db.one(SESSION_USER, [hashToken(token)]);
      if (!user) throw new Refusal('unauthenticated');
      return user;
    },
    end: (tx, token) => endWhere(tx, 'token_hash = $1', hashToken(token)),
    /** Also voids whatever could still be traded for a session. */
    async endAll(tx, userId) {
      await tx.query('delete from authorization_codes where user_id = $1', [userId]);
      await tx.query('delete from password_resets where user_id = $1', [userId]);
      await endWhere(tx, 'user_id = $1', userId);
    },
  };
}
