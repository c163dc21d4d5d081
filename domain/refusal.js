/** Every error code of the API, with its HTTP status. The app has a text for each. */
export const REFUSAL_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  unavailable: 409,
  vehicle_too_long: 409,
  vehicle_too_high: 409,
  quote_changed: 409,
  refund_changed: 409,
  edit_conflict: 409,
  payouts_required: 409,
  wrong_state: 409,
  too_soon: 409,
  over_limit: 409,
  has_bookings: 409,
  last_admin: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  try_again: 503,
};

/** A request that the rules turn down. `extra` joins the error's JSON, as `fields` does. */
export class Refusal extends Error {
  constructor(code, message = code.replaceAll('_', ' '), extra = {}) {
    super(message);
    this.code = code;
    this.extra = extra;
  }
}

/** @param {Record<string, string>} fields a reason code for each bad field */
export function invalid(fields) {
  const summary = Object.entries(fields).map(([name, reason]) => `${name}: ${reason}`);
  return new Refusal('invalid', summary.join(', '), { fields });
}

export function found(value) {
  if (!value) throw new Refusal('not_found');
  return value;
}

/** The code with which a check is refused, or null if it passes. Other errors are thrown. */
export async function refusalCodeOf(check) {
  try {
    await check;
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.code;
    throw error;
  }
}
