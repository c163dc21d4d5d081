import { STATUS_CODES } from 'node:http';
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

export function setRefusalStatus(res, { code, extra }) {
  if (extra.retryAfterS) res.set('Retry-After', String(extra.retryAfterS));
  return res.status(REFUSAL_STATUS[code]);
}

export const answerErrors = (log) => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const refusal = toRefusal(error, log);
  setRefusalStatus(res, refusal).json(errorBody(refusal));
};

export function refuseUnknownRoute() {
  throw new Refusal('not_found');
}

/** For what Node's own parser turns down, before there is a request to answer. */
export function answerUnparsable(error, socket) {
  if (!socket.writable || !error.code?.startsWith('HPE_')) return socket.destroy();
  const refusal = error.code.endsWith('_OVERFLOW')
    ? new Refusal('too_large', 'the address and headers are too long')
    : unreadableBody();
  const status = REFUSAL_STATUS[refusal.code];
  const body = JSON.stringify(errorBody(refusal));
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  socket.end([...head, '', body].join('\r\n'), () => socket.destroy());
}
