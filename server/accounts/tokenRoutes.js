import { createRouter } from '../http/router.js';
import { apiHeaders } from '../http/securityHeaders.js';
import { formBody } from './formBody.js';

export function tokenRoutes({ db, oauth, sessions }) {
  return createRouter()
    .post('/oauth/token', apiHeaders, formBody, async (req, res) => {
      const { status, body } = await oauth.exchange(req.headers, req.body);
      res.status(status).json(body);
    })
    .post('/oauth/revoke', apiHeaders, formBody, async (req, res) => {
      const { token } = req.body;
      if (!token) {
        const refusal = {
          error: 'invalid_request',
          error_description: 'Missing parameter: `token`',
        };
        return res.status(400).json(refusal);
      }
      await db.tx((tx) => sessions.end(tx, token));
      res.json({});
    });
}
