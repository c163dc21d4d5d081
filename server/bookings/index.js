import { createActions } from './actions.js';
import { createClaims } from './claims.js';
import { createLife } from './life.js';
import { bookingRoutes } from './routes.js';

export function createBookings(services) {
  const life = createLife(services);
  const claims = createClaims(services, life);
  return {
    api: bookingRoutes(services, createActions(services, life, claims)),
    create: life.create,
    decideClaim: claims.decideClaim,
  };
}
