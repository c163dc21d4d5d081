import { isIPv6 } from 'node:net';
import { sharedLimit } from '../http/rateLimits.js';
import { hashToken } from './sessions.js';

/** The table of limits holds no e-mail or network address as text. */
export const limitKey = (text) => hashToken(text).toString('base64url');

/** One subscriber has a whole IPv6 /64, so that counts as one address. */
function networkOf(address = '') {
  if (!isIPv6(address) || address.includes('.')) return address.replace('::ffff:', '');
  const [head, tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/** Counts a request against its client's address, which a whole building may share. */
export function createAddressThrottle({ db, settings }) {
  const points = settings.limits.signInsPerAddress;
  const limit = sharedLimit(db, 'address', { points, seconds: 15 * 60 });
  return (req) => limit.consume(limitKey(networkOf(req.ip)));
}
