import { api, onSuccess, paged, patch, post } from './api';

const pathOf = (id) => `/api/marketplaces/${id}`;

// Membership and visibility decide which spaces and requests a user sees.
export const MEMBERSHIP_TAGS = ['Marketplace', 'Space', 'Request'];
const invalidatesTags = onSuccess(MEMBERSHIP_TAGS);

export const {
  useMarketplacesInfiniteQuery,
  useMarketplaceQuery,
  useMarketplaceSpacesInfiniteQuery,
  useSaveMarketplaceMutation,
  useJoinMarketplaceMutation,
  useLeaveMarketplaceMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `{q?, scope?, lat?, lon?, covers?}`. */
    marketplaces: build.infiniteQuery({
      ...paged((params) => ({ url: '/api/marketplaces', params })),
      providesTags: ['Marketplace'],
    }),
    marketplace: build.query({ query: pathOf, providesTags: ['Marketplace'] }),
    marketplaceSpaces: build.infiniteQuery({
      ...paged((id) => ({ url: `${pathOf(id)}/spaces` })),
      providesTags: ['Space'],
    }),
    saveMarketplace: build.mutation({
      query: ({ id, ...body }) => (id ? patch(pathOf(id), body) : post('/api/marketplaces', body)),
      invalidatesTags,
    }),
    joinMarketplace: build.mutation({
      query: ({ id, note }) => post(`${pathOf(id)}/join`, { note }),
      invalidatesTags,
    }),
    leaveMarketplace: build.mutation({
      query: (id) => post(`${pathOf(id)}/leave`),
      invalidatesTags,
    }),
  }),
});
