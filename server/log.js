import pino from 'pino';

// Database and Stripe errors carry row values and request parameters in their other properties.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** JSON lines. Log ids and route patterns only: no URL, token, name or address. */
export const createLog = (level = 'info', destination = undefined) =>
  pino({ level, base: undefined, serializers: { err: describeError } }, destination);
