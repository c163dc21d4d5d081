import { memberRoutes } from './memberRoutes.js';
import { marketplaceRoutes } from './routes.js';

export function createMarketplaces(services) {
  return { api: [marketplaceRoutes(services), memberRoutes(services)] };
}
