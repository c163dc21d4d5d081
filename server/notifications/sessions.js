// Ties each socket to the session that opened it.
import { Refusal } from '../../domain/refusal.js';
import { MINUTE } from '../../domain/time.js';
import { hashToken } from '../accounts/sessions.js';
import { errorBody, toRefusal } from '../http/errors.js';

export const userRoom = (userId) => `user:${userId}`;
export const sessionRoom = (tokenHash) => `session:${tokenHash}`;

export const admitSocket =
  ({ accounts, log }) =>
  async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      if (typeof token !== 'string') throw new Refusal('unauthenticated');
      const user = await accounts.sessions.userOf(token);
      socket.data.tokenHash = hashToken(token).toString('hex');
      socket.join([userRoom(user.id), sessionRoom(socket.data.tokenHash)]);
      next();
    } catch (error) {
      const refusal = toRefusal(error, log);
      // A client takes a refusal as final, but comes back by itself after a dropped connection.
      if (refusal.code !== 'unauthenticated') socket.conn.close();
      next(Object.assign(new Error(refusal.code), { data: errorBody(refusal) }));
    }
  };

/** A server that has lost its database misses the word that a session has ended, so it also asks. */
export function closeEndedSessions({ db, sweep }, io) {
  let lastAskedAt = 0;
  sweep.add('close the sockets of ended sessions', async (now) => {
    if (Math.abs(now - lastAskedAt) < MINUTE) return 0;
    const ended = await db.query(
      `select token_hash from unnest($1::text[]) held (token_hash)
       where not exists (select from session_users s where s.token_hash = decode(held.token_hash, 'hex'))`,
      [Array.from(io.sockets.sockets.values(), (socket) => socket.data.tokenHash)],
    );
    for (const { tokenHash } of ended) io.local.in(sessionRoom(tokenHash)).disconnectSockets(true);
    lastAskedAt = now;
    return 0;
  });
}
