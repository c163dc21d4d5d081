import { historyRoutes } from './history.js';
import { createIntents } from './intents.js';
import { createOutcomes } from './outcomes.js';
import { numberReceipts } from './receipts.js';
import { createRefunds } from './refunds.js';
import { markRepaid, retryPayment } from './remedies.js';
import { pursueTransfers } from './transfers.js';

export function createPayments(services) {
  const outcomes = createOutcomes(services);
  const oweRefund = createRefunds(services, outcomes);
  pursueTransfers(services, outcomes);
  services.sweep.add('number receipts', () => numberReceipts(services.db));
  return {
    api: historyRoutes(services),
    intents: createIntents(services),
    outcomes,
    oweRefund,
    retry: (paymentId) => retryPayment({ ...services, outcomes, oweRefund }, paymentId),
    markRepaid: (paymentId) => markRepaid({ ...services, outcomes }, paymentId),
  };
}
