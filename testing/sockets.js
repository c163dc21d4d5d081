import { once } from 'node:events';
import { after } from 'node:test';
import { io } from 'socket.io-client';

const ANSWER_MS = 10_000;
const inTime = () => ({ signal: AbortSignal.timeout(ANSWER_MS) });

/** A user's open socket, closed when the test ends. Rejects if the handshake is refused. */
export async function connect(url, { token }) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false });
  after(() => socket.close());
  const events = [];
  socket.onAny((event, payload) => events.push({ event, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  const ask = (event, payload) => socket.timeout(ANSWER_MS).emitWithAck(event, payload);
  return {
    socket,
    ask,
    join: (conversationId) => ask('conversation:join', { conversationId }),
    send: (conversationId, text, clientId) =>
      ask('message:send', { conversationId, text, clientId }),
    /** The payloads of one event, once `count` have come and a round trip has let in any more. */
    async received(name, count = 0) {
      const payloads = () => events.filter(({ event }) => event === name).map((e) => e.payload);
      while (payloads().length < count) {
        await once(socket, name, inTime());
      }
      await ask('conversation:join', {});
      return payloads();
    },
    closed: () => (socket.connected ? once(socket, 'disconnect', inTime()) : Promise.resolve()),
  };
}
