import { id, integer, record, text } from './fields.js';

export const MAX_MESSAGE_LENGTH = 2000;

const seq = () => integer(0, 2 ** 31 - 1);

export const joinSchema = record({ conversationId: id().required() });

export const messageSchema = joinSchema.shape({
  text: text(MAX_MESSAGE_LENGTH).required(),
  clientId: text(64).min(1),
});

export const messageQuerySchema = record({ after: seq() });
export const readMarkSchema = record({ seq: seq().required() });
