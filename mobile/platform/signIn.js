import { ENDPOINTS, createAuthRequest, exchangeCode } from '../utils/oauth';

/** Shows our sign-in page. Gives the session token, or null if the user closed the page. */
export async function signIn(language) {
  const request = createAuthRequest(language);
  const result = await request.promptAsync(ENDPOINTS, { preferEphemeralSession: true });
  if (result.type === 'error') throw result.error;
  return result.type === 'success' ? exchangeCode(result.params.code, request.codeVerifier) : null;
}

/** On a phone, sign-in ends where it began, so a launch never has one to finish. */
export const finishSignIn = async () => null;
