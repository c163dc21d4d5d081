import { calendarDate, parse, record } from '../../domain/schemas/fields.js';
import { osloInstant } from '../../domain/time.js';
import { describeReport } from '../../server/reconcile/describe.js';

const optionsSchema = record({ since: calendarDate() });

async function compare(options) {
  const { since } = parse(optionsSchema, options);
  const { reconcile } = await import('../../server/reconcile/index.js');
  const { withStripe } = await import('../withStripe.js');
  const range = since ? { since: new Date(osloInstant(since)) } : {};
  const report = await withStripe(options, (product) => reconcile(product, range));
  console.log(options.json ? JSON.stringify(report) : describeReport(report));
  if (report.differences.length + report.problems.length > 0) process.exitCode = 1;
}

export function register(program) {
  program
    .command('reconcile')
    .description('compare the ledger with Stripe; exits 1 if anything differs or needs a person')
    .option('--since <date>', 'only what was made or moved on or after this day, as 2027-06-15')
    .option('--json', 'print the report as JSON')
    .option('--demo', 'use the database of `npm start`')
    .action(compare);
}
