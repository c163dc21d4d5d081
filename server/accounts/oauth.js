import OAuth2Server from '@node-oauth/oauth2-server';
import { APP_SCHEME, OAUTH_CLIENT_ID } from '../../domain/product.js';
import { invalid } from '../../domain/refusal.js';
import { parse } from '../../domain/schemas/fields.js';
import { authorizationSchema } from '../../domain/schemas/signIn.js';
import { insertRow } from '../db/columns.js';
import { hashToken, newToken } from './sessions.js';

const { InvalidGrantError, Request, Response } = OAuth2Server;

/** False if a reset came after the user was read. A later one waits, and then voids the write. */
const holdPassword = (tx, { id, passwordHash }) =>
  tx.one('select from users where id = $1 and password_hash = $2 for share', [id, passwordHash]);

function createModel(db, sessions, client) {
  return {
    getClient: (id) => id === client.id && client,
    generateAuthorizationCode: newToken,
    generateAccessToken: newToken,
    async saveAuthorizationCode(code, _, user) {
      const { redirectUri, codeChallenge, expiresAt } = code;
      const codeHash = hashToken(code.authorizationCode);
      const row = { codeHash, userId: user.id, redirectUri, codeChallenge, expiresAt };
      await db.tx(async (tx) => {
        if (!(await holdPassword(tx, user))) throw invalid({ password: 'wrong' });
        await insertRow(tx, 'authorization_codes', row);
      });
      return code;
    },
    async getAuthorizationCode(code) {
      const row = await db.one(
        `select c.*, u.password_hash from authorization_codes c join users u on u.id = c.user_id
         where c.code_hash = $1`,
        [hashToken(code)],
      );
      if (!row) return null;
      const user = { id: row.userId, passwordHash: row.passwordHash };
      return { ...row, codeChallengeMethod: 'S256', client, user };
    },
    revokeAuthorizationCode: ({ codeHash }) =>
      db.one('delete from authorization_codes where code_hash = $1 returning user_id', [codeHash]),
    // A session lasts until it is ended, so the answer names no expiry and no refresh token.
    async saveToken({ accessToken }, _, user) {
      await db.tx(async (tx) => {
        if (!(await holdPassword(tx, user)))
          throw new InvalidGrantError('The password has changed');
        await sessions.start(user.id, accessToken, tx);
      });
      return { accessToken, client, user };
    },
  };
}

// The library wraps our own failures, and would tell the client their messages.
const unwrapped = (error) => (error instanceof OAuth2Server.ServerError && error.inner) || error;

/** The authorization code grant with PKCE, for our one public client. */
export function createOauth({ db, settings, sweep }, sessions) {
  const client = {
    id: OAUTH_CLIENT_ID,
    grants: ['authorization_code'],
    redirectUris: [`${APP_SCHEME}://auth`, `${settings.publicUrl}/auth`, ...settings.redirectUris],
  };
  const server = new OAuth2Server({
    model: createModel(db, sessions, client),
    requirePKCE: true,
    allowEmptyState: true,
  });

  // The library dates its codes by real time, whatever the product's clock says.
  sweep.add('forget authorization codes', async () => {
    await db.query('delete from authorization_codes where expires_at < $1', [new Date()]);
    return 0;
  });

  return {
    /** The app's request to sign in, checked before anyone is asked for a password. */
    readAuthorization(query) {
      const authorization = parse(authorizationSchema, query);
      if (client.redirectUris.includes(authorization.redirect_uri)) return authorization;
      throw invalid({ redirect_uri: 'unknown' });
    },

    /** The address that takes this user back to the app, with a code. */
    async grant(authorization, user) {
      const request = new Request({ method: 'GET', headers: {}, query: authorization });
      const response = new Response();
      const authenticateHandler = { handle: () => user };
      await server.authorize(request, response, { authenticateHandler }).catch((error) => {
        throw unwrapped(error);
      });
      return response.get('Location');
    },

    /** `{status, body}` for a token request, in OAuth's own shape also when it is refused. */
    async exchange(headers, body) {
      const request = new Request({ method: 'POST', headers, query: {}, body });
      const response = new Response();
      try {
        await server.token(request, response);
        return response;
      } catch (error) {
        if (!(error.code < 500)) throw unwrapped(error);
        return {
          status: error.code,
          body: { error: error.name, error_description: error.message },
        };
      }
    },
  };
}
