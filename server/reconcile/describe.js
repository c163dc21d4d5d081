import { formatOre } from '../../domain/format.js';
import { osloDate } from '../../domain/time.js';

const kr = (ore) => formatOre(ore, 'en');

const DIFFERENCES = {
  not_in_ledger: ({ stripeOre }) => `${kr(stripeOre)} at Stripe, not in the ledger`,
  not_recorded: ({ stripeOre }) => `${kr(stripeOre)} disputed at Stripe, not recorded here`,
  not_at_stripe: ({ ledgerOre }) => `${kr(ledgerOre)} in the ledger, unknown to Stripe`,
  other_amount: ({ stripeOre, ledgerOre }) =>
    `${kr(stripeOre)} at Stripe, ${kr(ledgerOre)} in the ledger`,
  other_payment: () => 'Stripe has it under another payment or owner',
  shown_otherwise: ({ shownOre, ledgerOre }) =>
    `${kr(shownOre)} shown to users, ${kr(ledgerOre)} in the ledger`,
};

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

function differenceLine(difference) {
  const { problem, kind, processorId, paymentId } = difference;
  const subject = joined([kind, processorId, paymentId && `(payment ${paymentId})`], ' ');
  return `  ${subject}: ${DIFFERENCES[problem](difference)}`;
}

function problemLine({ problem, detail, amountOre, since, paymentId, processorIntentId }) {
  const facts = [kr(amountOre), detail, `since ${osloDate(since)}`];
  const subject = `${problem.replaceAll('_', ' ')} ${processorIntentId} (payment ${paymentId})`;
  return `  ${subject}: ${joined(facts, ', ')}`;
}

/** A report of `reconcile` as text. */
export function describeReport({ checked, differences, problems }) {
  const counts = Object.entries(checked).map(([name, count]) => `${name}: ${count}`);
  return [
    `Checked at Stripe: ${counts.join(', ')}`,
    `Differences: ${differences.length}`,
    ...differences.map(differenceLine),
    `Needs a person: ${problems.length}`,
    ...problems.map(problemLine),
  ].join('\n');
}
