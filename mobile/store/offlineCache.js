import { createTransform } from 'redux-persist';
import { api } from './api';

const MAX_SAVED_ANSWERS = 150;
const offlineEndpoints = new Set();

/** Spread into an endpoint's definition to have its answers readable offline, after a restart too. */
export function keptOffline(endpointName) {
  offlineEndpoints.add(endpointName);
  return { keepUnusedDataFor: Infinity };
}

function saveAnswers({ queries }) {
  const saved = Object.entries(queries)
    .filter(([, entry]) => offlineEndpoints.has(entry.endpointName) && entry.data !== undefined)
    .sort(([, a], [, b]) => b.fulfilledTimeStamp - a.fulfilledTimeStamp)
    .slice(0, MAX_SAVED_ANSWERS)
    .map(([key, entry]) => [key, { ...entry, status: 'fulfilled', error: undefined }]);
  return { queries: Object.fromEntries(saved), mutations: {}, provided: { tags: {}, keys: {} } };
}

export const offlineTransforms = [
  createTransform(saveAnswers, null, { whitelist: ['api'] }),
  createTransform(({ updatedAt, skewMs }) => ({ updatedAt, skewMs }), null, {
    whitelist: ['connection'],
  }),
];

/** RTK Query drops an answer that nobody shows when it goes stale. One kept offline must stay. */
export const keepOfflineAnswers = (store) => (next) => (action) => {
  const isRemoval = api.internalActions.removeQueryResult.match(action);
  const entry = isRemoval && store.getState().api.queries[action.payload.queryCacheKey];
  return entry && offlineEndpoints.has(entry.endpointName) ? action : next(action);
};
