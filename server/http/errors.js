import { REFUSAL_STATUS, Refusal } from '../../domain/refusal.js';
import { isPassingFailure } from '../db/errors.js';
import { unreadableBody } from './body.js';

/** Any error as the refusal that a client is told. Unexpected ones are logged and say nothing. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  // Express and its parsers give a status to what they cannot read.
  if (error.status === 413) return new Refusal('too_large');
  if (error.status === 404) return new Refusal('not_found');
  if (error.status >= 400 && error.status < 500) return unreadableBody();
  log.error({ err: error }, 'request failed');
  return new Refusal(isPassingFailure(error) ? 'try_again' : 'internal');
}

export const errorBody = ({ code, message, extra }) => ({ error: { code, message, ...extra } });

export const answerErrors = (log) => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const refusal = toRefusal(error, log);
  if (refusal.extra.retryAfterS) res.set('Retry-After', String(refusal.extra.retryAfterS));
  res.status(REFUSAL_STATUS[refusal.code]).json(errorBody(refusal));
};

export function refuseUnknownRoute() {
  throw new Refusal('not_found');
}
