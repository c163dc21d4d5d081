import { earningsRoutes } from './routes.js';

export const createEarnings = (services) => ({ api: earningsRoutes(services) });
