import pLimit from 'p-limit';
import { Refusal } from '../../domain/refusal.js';
import { parse } from '../../domain/schemas/fields.js';
import { joinSchema, messageSchema } from '../../domain/schemas/message.js';
import { refuseDeepNesting } from '../http/body.js';
import { errorBody, toRefusal } from '../http/errors.js';
import { userRoom } from '../notifications/sessions.js';
import { ownSide } from './conversations.js';
import { presentMessage } from './present.js';
import { storeMessage } from './send.js';

const MAX_WAITING_EVENTS = 100;
const MAX_PAYLOAD_BYTES = 20_000;

const conversationRoom = (conversationId) => `conversation:${conversationId}`;

function refuseOversize(payload = null) {
  refuseDeepNesting(payload);
  if (Buffer.byteLength(JSON.stringify(payload)) > MAX_PAYLOAD_BYTES)
    throw new Refusal('too_large');
}

export function handleSockets({ db, clock, log, accounts, userLimits, notifications: { io } }) {
  async function join(socket, user, payload) {
    await userLimits.reads.consume(user.id);
    const { conversationId } = parse(joinSchema, payload);
    const { lastSeq } = await ownSide(db, user.id, conversationId);
    if (socket.connected) socket.join(conversationRoom(conversationId));
    return { lastSeq };
  }

  async function send(socket, user, payload) {
    await userLimits.writes.consume(user.id);
    const input = { ...parse(messageSchema, payload), senderId: user.id, now: clock.now() };
    const stored = await db.tx((tx) => storeMessage(tx, input));
    const message = presentMessage(stored.message);
    if (stored.isNew) {
      // One emit to all the rooms reaches each socket once, whichever of them it is in.
      const parties = [user.id, stored.recipientId].map(userRoom);
      io.to([conversationRoom(message.conversationId), ...parties]).emit('message:new', {
        message,
      });
    }
    return { message };
  }

  io.on('connection', (socket) => {
    // One event at a time, so that messages are stored in the order in which they were sent.
    const inTurn = pLimit(1);

    async function answer(handle, payload) {
      try {
        refuseOversize(payload);
        if (inTurn.pendingCount >= MAX_WAITING_EVENTS) throw new Refusal('rate_limited');
        return await inTurn(async () =>
          handle(socket, await accounts.sessions.userOf(socket.handshake.auth.token), payload),
        );
      } catch (error) {
        return errorBody(toRefusal(error, log));
      }
    }

    for (const [event, handle] of [
      ['conversation:join', join],
      ['message:send', send],
    ]) {
      // Not async, which would keep every argument in memory while the event waits.
      socket.on(event, (...args) => {
        const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
        answer(handle, args[0]).then(acknowledge);
      });
    }
  });
}
