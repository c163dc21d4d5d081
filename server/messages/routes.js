import { parse } from '../../domain/schemas/fields.js';
import { messageQuerySchema, readMarkSchema } from '../../domain/schemas/message.js';
import { listPage } from '../http/paging.js';
import { createRouter } from '../http/router.js';
import {
  listConversations,
  markRead,
  messagesAfter,
  messagesBefore,
  ownSide,
  readConversation,
} from './conversations.js';
import { presentConversation, presentMessage } from './present.js';

export function conversationRoutes({ db }) {
  return createRouter()
    .get('/conversations', async (req, res) => {
      const fetch = (limit, before) => listConversations(db, req.user.id, limit, before);
      const key = { activity: 'integer' };
      res.json(await listPage(req.query, { key, fetch, present: presentConversation }));
    })
    .get('/conversations/:id', async (req, res) => {
      res.json(presentConversation(await readConversation(db, req.user.id, req.params.id)));
    })
    .get('/conversations/:id/messages', async (req, res) => {
      const { id } = await ownSide(db, req.user.id, req.params.id);
      const { after } = parse(messageQuerySchema, req.query);
      const fetch = (limit, seq) =>
        after === undefined
          ? messagesBefore(db, id, limit, seq)
          : messagesAfter(db, id, limit, seq ?? after);
      res.json(
        await listPage(req.query, { key: { seq: 'integer' }, fetch, present: presentMessage }),
      );
    })
    .post('/conversations/:id/read', async (req, res) => {
      const { seq } = parse(readMarkSchema, req.body);
      await db.tx((tx) => markRead(tx, req.user.id, req.params.id, seq));
      res.status(204).end();
    });
}
