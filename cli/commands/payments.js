import { id, parse, record } from '../../domain/schemas/fields.js';
import { osloDate } from '../../domain/time.js';
import { problemsAt } from '../../server/reconcile/queries.js';

const paymentSchema = record({ payment: id().required() });

async function list(options) {
  const { withProduct } = await import('../context.js');
  const problems = await withProduct(options, ({ db, clock }) => problemsAt(db, clock.now()));
  if (problems.length === 0) console.log('Nothing needs a person.');
  else console.table(problems.map((row) => ({ ...row, since: osloDate(row.since) })));
}

const remedy = (name, outcome) => async (typed, options) => {
  const { payment } = parse(paymentSchema, { payment: typed.trim().toLowerCase() });
  const { withStripe } = await import('../withStripe.js');
  await withStripe(options, ({ features }) => features.payments[name](payment));
  console.log(outcome);
};

export function register(program) {
  const payments = program.command('payments').description('see and retry money that is stuck');
  const command = (name, description) =>
    payments
      .command(name)
      .description(description)
      .option('--demo', 'use the database of `npm start`');

  command('list', 'failed and overdue refunds and transfers, and open disputes').action(list);
  command('retry', 'ask Stripe about a payment, and try its failed refund or transfer again')
    .argument('<payment>', 'its id')
    .action(remedy('retry', 'Caught up with Stripe. The server now sends whatever is owed.'));
  command('repaid', 'record that you have paid a failed refund outside Stripe')
    .argument('<payment>', 'its id')
    .action(remedy('markRepaid', 'The refund is recorded as paid, and no longer stops the rent.'));
}
