import { Refusal } from '../../domain/refusal.js';
import { insertRow } from '../db/columns.js';
import { lockConversation, ownSide, unreadColumn } from './conversations.js';

// The share lock makes an account's deletion wait, so that it finds this message too.
async function requireBothAccounts(tx, { userId, otherId }) {
  const living = await tx.query(
    'select 1 from users where id in ($1, $2) and not deleted order by id for share',
    [userId, otherId],
  );
  if (living.length < 2) throw new Refusal('wrong_state', 'the account is deleted');
}

/** Stores a message, or finds the one that this sender already stored under its `clientId`. */
export async function storeMessage(tx, { senderId, conversationId, text, clientId, now }) {
  const side = await ownSide(tx, senderId, conversationId);
  await requireBothAccounts(tx, side);
  await lockConversation(tx, conversationId);

  const earlier = await tx.one(
    'select * from messages where sender_id = $1 and conversation_id = $2 and client_id = $3',
    [senderId, conversationId, clientId ?? null],
  );
  if (earlier) return { message: earlier, isNew: false };

  const unread = unreadColumn(side, side.otherId);
  const { seq } = await tx.one(
    `update conversations set last_seq = last_seq + 1, ${unread} = ${unread} + 1,
       activity = nextval('conversation_activity')
     where id = $1 returning last_seq as seq`,
    [conversationId],
  );
  const row = { conversationId, seq, senderId, clientId, text, createdAt: now };
  return { message: await insertRow(tx, 'messages', row), isNew: true, recipientId: side.otherId };
}
