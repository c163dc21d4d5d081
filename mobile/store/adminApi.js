import { api, paged, patch, post, remove } from './api';

// Another admin may have come first, so a refusal refreshes the lists too.
export const {
  useAdminListInfiniteQuery,
  useChangeMemberMutation,
  useRemoveListingMutation,
  useResolveReportMutation,
  useDecideClaimMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    /** `list` is `members`, `listings`, `reports` or `claims`. */
    adminList: build.infiniteQuery({
      ...paged(({ marketplaceId, list, ...params }) => ({
        url: `/api/marketplaces/${marketplaceId}/${list}`,
        params,
      })),
      providesTags: ['Marketplace', 'Report'],
    }),
    changeMember: build.mutation({
      query: ({ marketplaceId, userId, ...change }) =>
        patch(`/api/marketplaces/${marketplaceId}/members/${userId}`, change),
      invalidatesTags: ['Marketplace', 'Space'],
    }),
    removeListing: build.mutation({
      query: ({ marketplaceId, spaceId }) =>
        remove(`/api/marketplaces/${marketplaceId}/listings/${spaceId}`),
      invalidatesTags: ['Marketplace', 'Space'],
    }),
    resolveReport: build.mutation({
      query: (id) => post(`/api/reports/${id}/resolve`),
      invalidatesTags: ['Marketplace'],
    }),
    decideClaim: build.mutation({
      query: ({ bookingId, decision }) => post(`/api/claims/${bookingId}/decision`, { decision }),
      invalidatesTags: ['Marketplace'],
    }),
  }),
});
