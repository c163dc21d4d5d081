import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { admitSocket, closeEndedSessions, sessionRoom, userRoom } from './sessions.js';

// Past this a packet is not read, so it cannot be answered: its socket is closed.
const MAX_PACKET_BYTES = 1_000_000;

/** Socket.IO. Events go out after commit and are cues to refetch; rows are the truth. */
export function createNotifications(services) {
  const { db, log } = services;
  const io = new Server({ serveClient: false, maxHttpBufferSize: MAX_PACKET_BYTES });
  if (db.pool) {
    const errorHandler = (error) => log.warn({ err: error }, 'the socket adapter failed');
    io.adapter(createAdapter(db.pool, { errorHandler }));
  }

  io.use(admitSocket(services));
  closeEndedSessions(services, io);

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
