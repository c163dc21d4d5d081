import { presentPerson } from '../accounts/present.js';

export const presentMessage = (message) => ({
  id: message.id,
  conversationId: message.conversationId,
  seq: message.seq,
  senderId: message.senderId,
  clientId: message.clientId,
  text: message.text,
  createdAt: message.createdAt,
});

export const presentConversation = (row) => ({
  id: row.id,
  role: row.userId === row.driverId ? 'driver' : 'owner',
  other: presentPerson(row.other),
  spaceId: row.spaceId,
  spaceTitle: row.spaceTitle,
  bookingId: row.bookingId,
  offerId: row.offerId,
  start: row.startAt,
  end: row.endAt,
  lastSeq: row.lastSeq,
  unreadCount: row.unread,
  lastMessage: row.lastSenderId && {
    senderId: row.lastSenderId,
    text: row.lastText,
    createdAt: row.lastSentAt,
  },
  createdAt: row.createdAt,
});
