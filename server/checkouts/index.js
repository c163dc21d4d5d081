import { createCompletion } from './completion.js';
import { createFollowing } from './following.js';
import { endDueHolds } from './holds.js';
import { createOpening } from './opening.js';
import { checkoutRoutes } from './routes.js';
import { webhookRoutes } from './webhook.js';

export function createCheckouts(services) {
  services.sweep.add('end holds', (now) => endDueHolds(services.db, now));
  const { book, complete } = createCompletion(services);
  const open = createOpening(services, book);
  const follow = createFollowing(services, complete);
  return {
    api: checkoutRoutes(services, { open, follow }),
    open: webhookRoutes(services, complete),
  };
}
