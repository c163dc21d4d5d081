import { createHash, randomBytes } from 'node:crypto';
import { APP_SCHEME, OAUTH_CLIENT_ID } from '../domain/product.js';

export const postForm = (url, fields, headers) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual', headers });

/** One trip through sign-in, as the app and its browser make it. `changes` alter the app's request. */
export function startSignIn(url, changes = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const request = {
    response_type: 'code',
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: `${APP_SCHEME}://auth`,
    state: 'a state',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ui_locales: 'en',
    ...changes,
  };
  const pageUrl = (form) => `${url}/oauth/${form}?${new URLSearchParams(request)}`;
  const submit = (form, fields, headers) => postForm(pageUrl(form), fields, headers);
  const tokenForm = (redirect) => ({
    grant_type: 'authorization_code',
    client_id: request.client_id,
    redirect_uri: request.redirect_uri,
    code: new URL(redirect.headers.get('Location')).searchParams.get('code'),
    code_verifier: verifier,
  });
  const exchange = (redirect, fields) =>
    postForm(`${url}/oauth/token`, { ...tokenForm(redirect), ...fields });

  async function token(form, fields) {
    const answer = await exchange(await submit(form, fields));
    return (await answer.json()).access_token;
  }

  return { pageUrl, submit, tokenForm, exchange, token };
}
