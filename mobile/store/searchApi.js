import { api, paged } from './api';

export const {
  useSpaceQuery,
  useLazySpaceQuery,
  useSpaceSearchInfiniteQuery,
  useNearMissesQuery,
  useFreeHoursQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    space: build.query({ query: (id) => `/api/spaces/${id}`, providesTags: ['Space'] }),
    spaceSearch: build.infiniteQuery({
      ...paged((search) => ({ url: '/api/spaces', params: { ...search, limit: 100 } })),
      providesTags: ['Space'],
    }),
    nearMisses: build.query({
      query: (params) => ({ url: '/api/search/near-misses', params }),
      transformResponse: (page) => page.items,
      providesTags: ['Space'],
    }),
    freeHours: build.query({
      query: ({ spaceId, ...params }) => ({ url: `/api/spaces/${spaceId}/availability`, params }),
      transformResponse: (answer) => answer.free,
      providesTags: ['Space'],
    }),
  }),
});
