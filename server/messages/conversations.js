import { found } from '../../domain/refusal.js';
import { personJson } from '../accounts/present.js';

/** A conversation from one party's side. To anyone else, and after a block, it is `not_found`. */
export async function ownSide(db, userId, conversationId) {
  const side = await db.one('select * from conversation_sides where user_id = $1 and id = $2', [
    userId,
    conversationId,
  ]);
  return found(side);
}

// The page is cut first, so that the joins cost the same however many conversations there are.
// OFFSET 0 keeps the last message a look-up, where a kept plan would read the whole conversation.
const describe = (sides) => `
  select c.*, ${personJson('u')} as other, b.id as booking_id, o.id as offer_id,
    coalesce(b.space_title, (
      select s.title from spaces s join space_access($1) a on a.space_id = s.id
      where s.id = c.space_id and a.is_visible
    )) as space_title,
    coalesce(b.start_at, r.start_at) as start_at, coalesce(b.end_at, r.end_at) as end_at,
    m.sender_id as last_sender_id, m.text as last_text, m.created_at as last_sent_at
  from (${sides}) c
  join users u on u.id = c.other_id
  left join lateral (
    select * from bookings where conversation_id = c.id order by seq desc limit 1
  ) b on true
  left join offers o on o.conversation_id = c.id
  left join parking_requests r on r.id = o.request_id
  left join lateral (
    select * from messages where conversation_id = c.id and seq = c.last_seq offset 0
  ) m on true
  order by c.activity desc`;

export async function readConversation(db, userId, conversationId) {
  const sides = 'select * from conversation_sides where user_id = $1 and id = $2';
  return found(await db.one(describe(sides), [userId, conversationId]));
}

export const listConversations = (db, userId, limit, before) =>
  db.query(
    describe(`select * from conversation_sides
      where user_id = $1 and activity < $3::bigint order by activity desc limit $2`),
    [userId, limit, before ?? Number.MAX_SAFE_INTEGER],
  );

export const messagesBefore = (db, conversationId, limit, seq) =>
  db.query(
    `select * from messages where conversation_id = $1 and seq < $3::bigint
     order by seq desc limit $2`,
    [conversationId, limit, seq ?? Number.MAX_SAFE_INTEGER],
  );

export const messagesAfter = (db, conversationId, limit, seq) =>
  db.query(
    'select * from messages where conversation_id = $1 and seq > $3::bigint order by seq limit $2',
    [conversationId, limit, seq],
  );

/** Whatever numbers or counts a conversation's messages takes this lock first. */
export const lockConversation = (tx, conversationId) =>
  tx.query('select 1 from conversations where id = $1 for no key update', [conversationId]);

export const unreadColumn = (conversation, userId) =>
  userId === conversation.driverId ? 'driver_unread' : 'owner_unread';

/** Marks all up to `seq` as read. A mark that arrives late never makes anything unread again. */
export async function markRead(tx, userId, conversationId, seq) {
  const unread = unreadColumn(await ownSide(tx, userId, conversationId), userId);
  await lockConversation(tx, conversationId);
  await tx.query(
    `update conversations set ${unread} = least(${unread}, (
       select count(*) from messages where conversation_id = $1 and seq > $2 and sender_id <> $3
     )) where id = $1`,
    [conversationId, seq, userId],
  );
}
