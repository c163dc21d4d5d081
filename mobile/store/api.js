import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import { baseQuery } from './baseQuery';

export const TAGS = [
  'Me',
  'Vehicle',
  'Marketplace',
  'Block',
  'Report',
  'Space',
  'Booking',
  'Quote',
  'Checkout',
  'Money',
  'Payout',
  'Request',
  'Conversation',
  'Badge',
];

/** Server data. Each area adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) => (action.type === REHYDRATE ? action.payload?.api : undefined),
  endpoints: () => ({}),
});

/** For `build.infiniteQuery` over one of the API's lists. `request(arg)` gives `{url, params}`. */
export const paged = (request) => ({
  infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
  query({ queryArg, pageParam }) {
    const { url, params } = request(queryArg);
    return { url, params: { ...params, cursor: pageParam || undefined } };
  },
});

export const itemsOf = (data) => data?.pages.flatMap((page) => page.items);

export const post = (url, body) => ({ url, method: 'POST', body });
export const patch = (url, body) => ({ url, method: 'PATCH', body });
export const remove = (url) => ({ url, method: 'DELETE' });

/** For `invalidatesTags`, when a refused write changes nothing. */
export const onSuccess = (tags) => (result, error) => (error ? [] : tags);
