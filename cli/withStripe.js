import { isStripeError } from '../server/payouts/stripeFailures.js';
import { UsageError } from '../server/usageError.js';
import { withProduct } from './context.js';

/** As `withProduct`, for work that calls Stripe. */
export const withStripe = (options, work) =>
  withProduct(options, (product) => {
    if (!product.stripe) throw new UsageError('Set the Stripe keys first.');
    return work(product).catch((error) => {
      if (!isStripeError(error)) throw error;
      throw new UsageError(`A call to Stripe failed, so this is not done: ${error.message}`);
    });
  });
