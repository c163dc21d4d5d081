import { APP_SCHEME, OAUTH_CLIENT_ID } from '@naboplass/domain/product';
import { AuthRequest, exchangeCodeAsync, makeRedirectUri, revokeAsync } from 'expo-auth-session';
import { SERVER_URL } from '../platform/serverUrl';

export const ENDPOINTS = {
  authorizationEndpoint: `${SERVER_URL}/oauth/authorize`,
  tokenEndpoint: `${SERVER_URL}/oauth/token`,
  revocationEndpoint: `${SERVER_URL}/oauth/revoke`,
};

const client = () => ({
  clientId: OAUTH_CLIENT_ID,
  redirectUri: makeRedirectUri({ scheme: APP_SCHEME, path: 'auth' }),
});

export const createAuthRequest = (language) =>
  new AuthRequest({ ...client(), extraParams: { ui_locales: language } });

export async function exchangeCode(code, codeVerifier) {
  const request = { ...client(), code, extraParams: { code_verifier: codeVerifier } };
  return (await exchangeCodeAsync(request, ENDPOINTS)).accessToken;
}

export const revokeToken = (token) => revokeAsync({ clientId: OAUTH_CLIENT_ID, token }, ENDPOINTS);
