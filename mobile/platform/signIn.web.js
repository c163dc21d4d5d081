import { ENDPOINTS, createAuthRequest, exchangeCode } from '../utils/oauth';

const KEY = 'signIn.pending';

/** Leaves for our sign-in page in this tab, since browsers block pop-ups. */
export async function signIn(language) {
  const request = createAuthRequest(language);
  const url = await request.makeAuthUrlAsync(ENDPOINTS);
  const { state, codeVerifier } = request;
  const returnTo = location.pathname + location.search;
  sessionStorage.setItem(KEY, JSON.stringify({ state, codeVerifier, returnTo }));
  location.assign(url);
  return null;
}

/** The session token, if this launch is the return from the sign-in page. */
export async function finishSignIn() {
  if (location.pathname !== '/auth') return null;
  const answer = new URLSearchParams(location.search);
  const pending = JSON.parse(sessionStorage.getItem(KEY));
  sessionStorage.removeItem(KEY);
  history.replaceState(null, '', pending?.returnTo ?? '/');
  if (!pending || answer.get('state') !== pending.state) return null;
  return exchangeCode(answer.get('code'), pending.codeVerifier);
}
