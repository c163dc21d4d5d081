import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { Refusal } from '../../domain/refusal.js';
import { hashToken } from '../accounts/sessions.js';
import { errorBody, toRefusal } from '../http/errors.js';

const MAX_PACKET_BYTES = 20_000;

export const userRoom = (userId) => `user:${userId}`;
const sessionRoom = (tokenHash) => `session:${Buffer.from(tokenHash).toString('base64url')}`;

/** Socket.IO. Events go out after commit and are cues to refetch; rows are the truth. */
export function createNotifications({ db, log, accounts }) {
  const io = new Server({ serveClient: false, maxHttpBufferSize: MAX_PACKET_BYTES });
  if (db.pool) {
    const errorHandler = (error) => log.warn({ err: error }, 'the socket adapter failed');
    io.adapter(createAdapter(db.pool, { errorHandler }));
  }

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      if (typeof token !== 'string') throw new Refusal('unauthenticated');
      socket.data.user = await accounts.sessions.userOf(token);
      socket.join([userRoom(socket.data.user.id), sessionRoom(hashToken(token))]);
      next();
    } catch (error) {
      const refusal = toRefusal(error, log);
      next(Object.assign(new Error(refusal.code), { data: errorBody(refusal) }));
    }
  });

  return {
    io,
    attach: (httpServer) => io.attach(httpServer),
    detach: () => (io.engine ? io.close() : io.sockets.adapter.close()),
    notify(tx, userIds, event, payload) {
      tx.afterCommit(() => io.to(userIds.map(userRoom)).emit(event, payload));
    },
    disconnect(tx, tokenHashes) {
      // An empty list of rooms would mean every socket.
      if (tokenHashes.length === 0) return;
      tx.afterCommit(() => io.in(tokenHashes.map(sessionRoom)).disconnectSockets(true));
    },
  };
}
