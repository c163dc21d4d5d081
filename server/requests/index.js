import { createLifecycle } from './lifecycle.js';
import { offerRoutes } from './offerRoutes.js';
import { requestRoutes } from './requestRoutes.js';

export function createRequests(services) {
  const lifecycle = createLifecycle(services);
  services.sweep.add('expire offers', lifecycle.expireOffers);
  services.sweep.add('close requests', lifecycle.closeDueRequests);
  return {
    api: [requestRoutes({ ...services, lifecycle }), offerRoutes({ ...services, lifecycle })],
    fulfil: lifecycle.fulfil,
    applyBlock: lifecycle.applyBlock,
  };
}
