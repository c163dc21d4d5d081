import { fetchBaseQuery } from '@reduxjs/toolkit/query';
import { randomUUID } from 'expo-crypto';
import { SERVER_URL } from '../platform/serverUrl';
import { noteServerTime, now } from '../utils/serverClock';
import { requestFailed, serverAnswered } from './connectionSlice';
import { selectToken, sessionEnded } from './sessionSlice';

const TIMEOUT_MS = 10_000;

const send = fetchBaseQuery({
  baseUrl: SERVER_URL,
  timeout: TIMEOUT_MS,
  responseHandler: 'content-type',
});

// A write that got no clear answer keeps its key, so that trying again cannot do it twice.
const unansweredKeys = new Map();

function withIdempotencyKey(request, { type }) {
  if (type === 'query') return { headers: {}, settle() {} };
  const signature = request.body instanceof FormData ? request.body : JSON.stringify(request);
  const key = unansweredKeys.get(signature) ?? randomUUID();
  unansweredKeys.set(signature, key);
  return { headers: { 'Idempotency-Key': key }, settle: () => unansweredKeys.delete(signature) };
}

function troubleOf({ status, originalStatus }) {
  if (status === 'FETCH_ERROR') return 'offline';
  return status === 'TIMEOUT_ERROR' || (originalStatus ?? status) >= 500 ? 'server' : null;
}

/** The one way to the server. An error comes back as the API's own `{code, fields?, …}`. */
export async function baseQuery(args, queryApi, extraOptions) {
  const { dispatch, getState, signal } = queryApi;
  const request = typeof args === 'string' ? { url: args } : args;
  const token = selectToken(getState());
  const { headers, settle } = withIdempotencyKey(request, queryApi);
  if (token) headers.Authorization = `Bearer ${token}`;

  const { data, error, meta } = await send({ ...request, headers }, queryApi, extraOptions);
  if (signal.aborted) return { error: { code: 'offline' } };

  const trouble = error && troubleOf(error);
  if (trouble) {
    dispatch(requestFailed(trouble));
    return { error: { code: trouble === 'offline' ? 'offline' : 'try_again' } };
  }

  settle();
  const skewMs = noteServerTime(meta.response.headers.get('Date'));
  dispatch(serverAnswered({ updatedAt: now(), skewMs }));
  if (!error) return { data };
  if (error.status === 401 && token && token === selectToken(getState())) dispatch(sessionEnded());
  return { error: error.data?.error ?? { code: error.status === 413 ? 'too_large' : 'internal' } };
}
