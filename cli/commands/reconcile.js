import { calendarDate, parse, record } from '../../domain/schemas/fields.js';
import { osloInstant } from '../../domain/time.js';
import { isStripeError } from '../../server/payouts/stripeFailures.js';
import { describeReport } from '../../server/reconcile/describe.js';
import { reconcile } from '../../server/reconcile/index.js';
import { UsageError } from '../../server/usageError.js';
import { withProduct } from '../context.js';

const optionsSchema = record({ since: calendarDate() });

function explainStripeFailure(error) {
  if (!isStripeError(error)) throw error;
  throw new UsageError(`Stripe could not be read, so the comparison is not done: ${error.message}`);
}

export function register(program) {
  program
    .command('reconcile')
    .description('compare the ledger with Stripe; exits 1 if anything differs or needs a person')
    .option('--since <date>', 'only what was made on or after this day, as 2027-06-15')
    .option('--json', 'print the report as JSON')
    .option('--demo', 'use the database of the demo')
    .action(async (options) => {
      const { since } = parse(optionsSchema, options);
      const report = await withProduct(options, (product) => {
        if (!product.stripe) throw new UsageError('Set the Stripe keys first.');
        const range = since ? { since: new Date(osloInstant(since)) } : {};
        return reconcile(product, range).catch(explainStripeFailure);
      });
      console.log(options.json ? JSON.stringify(report) : describeReport(report));
      if (report.differences.length + report.problems.length > 0) process.exitCode = 1;
    });
}
