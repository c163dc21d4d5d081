import Stripe from 'stripe';
import { Refusal } from '../../domain/refusal.js';

export const isStripeError = (error) => error instanceof Stripe.errors.StripeError;

/** Handles a failed call to Stripe with `otherwise`, and lets any other error pass. */
export const ifStripeFails = (log, otherwise) => (error) => {
  if (!isStripeError(error)) throw error;
  const { type, code, requestId } = error;
  log.warn({ stripe: { type, code, requestId } }, 'a call to Stripe failed');
  return otherwise();
};

export function tryAgain() {
  throw new Refusal('try_again', 'Stripe did not answer');
}
