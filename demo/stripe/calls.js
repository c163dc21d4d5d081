import { isDeepStrictEqual } from 'node:util';
import { StripeRefusal, expand } from './protocol.js';

const KEY_SECONDS = 24 * 60 * 60;

const SERVER_ERROR = {
  status: 500,
  body: { error: { type: 'api_error', message: 'An unknown error occurred' } },
};

const CHANGED_PARAMETERS = new StripeRefusal(
  undefined,
  'An idempotency key can only be used again with the parameters it was first used with.',
  { type: 'idempotency_error' },
).answer;

/** Gives what `work` returns, or the refusal it throws, as `{status, body}`. */
export function answerOf(work) {
  try {
    return { status: 200, body: work() ?? {} };
  } catch (error) {
    if (error instanceof StripeRefusal) return error.answer;
    throw error;
  }
}

/** Answers one API call, under its idempotency key and whatever fault befalls it. */
export function answerCall({ books, time }, { call, params, key, fault, act }) {
  if (!fault.kept) return SERVER_ERROR;
  const request = JSON.parse(JSON.stringify({ call, params }));
  const first = key && books.get(`key ${key}`);
  if (first && time.now < first.created + KEY_SECONDS) {
    if (!isDeepStrictEqual(first.request, request)) return CHANGED_PARAMETERS;
    return { ...first.answer, headers: { 'Idempotent-Replayed': 'true' } };
  }

  const paths = (params.expand ?? []).map((path) => path.split('.'));
  const expanded = () => paths.reduce((body, path) => expand(books, body, path), act());
  const outcome = fault.acts ? answerOf(expanded) : null;
  const answer = fault.fails ? SERVER_ERROR : outcome;
  // Stripe keeps no answer to a request whose parameters it could not read.
  if (key && !answer.body.error?.code?.startsWith('parameter_')) {
    const kept = structuredClone(answer);
    books.put({ id: `key ${key}`, object: 'key', created: time.now, request, answer: kept });
  }
  return answer;
}
