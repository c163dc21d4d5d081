import { api } from './api';

export const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    placeSuggestions: build.query({
      query: ({ limit = 8, ...params }) => ({ url: '/api/places', params: { ...params, limit } }),
      transformResponse: (page) => page.items,
    }),
    /** Takes `{lat, lon}` and gives `{place}`. */
    reversePlace: build.query({ query: (params) => ({ url: '/api/places/reverse', params }) }),
    backdrop: build.query({
      query: (params) => ({ url: '/api/places/backdrop', params }),
      keepUnusedDataFor: 10,
    }),
  }),
});

export const { useReversePlaceQuery, useLazyReversePlaceQuery, useBackdropQuery } = placesApi;
