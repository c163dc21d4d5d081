import { api, onSuccess, paged, post, remove } from './api';

const BLOCK_AFFECTS = ['Block', 'Space', 'Request', 'Conversation', 'Booking', 'Badge'];

export const {
  useBlocksInfiniteQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useSendReportMutation,
  useExportMyDataMutation,
  useDeleteAccountMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    blocks: build.infiniteQuery({
      ...paged(() => ({ url: '/api/blocks' })),
      providesTags: ['Block'],
    }),
    blockUser: build.mutation({
      query: (userId) => ({ url: `/api/blocks/${userId}`, method: 'PUT' }),
      invalidatesTags: onSuccess(BLOCK_AFFECTS),
    }),
    unblockUser: build.mutation({
      query: (userId) => remove(`/api/blocks/${userId}`),
      invalidatesTags: onSuccess(BLOCK_AFFECTS),
    }),
    sendReport: build.mutation({
      query: (body) => post('/api/reports', body),
      invalidatesTags: onSuccess(['Report']),
    }),
    // A mutation, so that it is neither cached nor fetched again.
    exportMyData: build.mutation({ query: () => '/api/me/export' }),
    deleteAccount: build.mutation({ query: () => remove('/api/me') }),
  }),
});
