import { id, parse, record } from '../../domain/schemas/fields.js';
import { osloDate } from '../../domain/time.js';
import { isStripeError } from '../../server/payments/calls.js';
import { problemsAt } from '../../server/reconcile/queries.js';
import { UsageError } from '../../server/usageError.js';
import { withProduct } from '../context.js';

const retrySchema = record({ payment: id().required() });

async function list({ db, clock }) {
  const problems = await problemsAt(db, clock.now());
  if (problems.length === 0) console.log('Nothing needs a person.');
  else console.table(problems.map((row) => ({ ...row, since: osloDate(row.since) })));
}

async function retry({ features, stripe }, paymentId) {
  if (!stripe) throw new UsageError('Set the Stripe keys first.');
  await features.payments.retry(paymentId).catch((error) => {
    throw isStripeError(error) ? new UsageError(`Stripe failed: ${error.message}`) : error;
  });
  console.log('Caught up with Stripe. The server now sends whatever is owed.');
}

export function register(program) {
  const payments = program.command('payments').description('see and retry money that is stuck');
  const command = (name, description) =>
    payments
      .command(name)
      .description(description)
      .option('--demo', 'use the database of the demo');

  command('list', 'failed and overdue refunds and transfers, and open disputes').action((options) =>
    withProduct(options, list),
  );
  command('retry', 'ask Stripe about a payment, and try its failed refund or transfer again')
    .argument('<payment>', 'its id')
    .action((typed, options) => {
      const { payment } = parse(retrySchema, { payment: typed.trim().toLowerCase() });
      return withProduct(options, (product) => retry(product, payment));
    });
}
