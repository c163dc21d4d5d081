import { Refusal } from '../domain/refusal.js';

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

export function onlyFromLoopback(req, res, next) {
  next(LOOPBACK.test(req.socket.remoteAddress) ? undefined : new Refusal('not_found'));
}
