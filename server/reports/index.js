import { createOperator } from './operator.js';
import { reportRoutes } from './routes.js';

export function createReports(services) {
  return { api: reportRoutes(services), operator: createOperator(services) };
}
