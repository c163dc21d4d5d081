import Stripe from 'stripe';

// Two calls in a row must fit inside the app's 10 s. Retries are ours, with keys that we store.
const CALL_TIMEOUT_MS = 4000;

export const createStripeClient = (secretKey, overrides = {}) =>
  new Stripe(secretKey, {
    timeout: CALL_TIMEOUT_MS,
    maxNetworkRetries: 0,
    telemetry: false,
    ...overrides,
  });
