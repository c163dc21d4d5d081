import { api, onSuccess, paged, patch, post, remove } from './api';

const invalidatesTags = onSuccess(['Space', 'Request']);

const mySpacesApi = api.injectEndpoints({
  endpoints: (build) => ({
    mySpaces: build.infiniteQuery({
      ...paged(() => ({ url: '/api/my-spaces' })),
      providesTags: ['Space'],
    }),
    spaceCalendar: build.query({
      query: ({ id, ...params }) => ({ url: `/api/my-spaces/${id}/calendar`, params }),
      providesTags: ['Space'],
    }),
    // A mutation, so that the answer is neither cached nor fetched again later.
    latestSpace: build.mutation({ query: (id) => `/api/spaces/${id}` }),
    createSpace: build.mutation({ query: (body) => post('/api/spaces', body), invalidatesTags }),
    reviewSpaceEdit: build.mutation({
      query: ({ id, ...body }) => post(`/api/my-spaces/${id}/clashes`, body),
    }),
    editSpace: build.mutation({
      query: ({ id, ...body }) => patch(`/api/spaces/${id}`, body),
      invalidatesTags,
    }),
    removeSpace: build.mutation({ query: (id) => remove(`/api/spaces/${id}`), invalidatesTags }),
  }),
});

export const {
  useMySpacesInfiniteQuery,
  useSpaceCalendarQuery,
  useLatestSpaceMutation,
  useCreateSpaceMutation,
  useReviewSpaceEditMutation,
  useEditSpaceMutation,
  useRemoveSpaceMutation,
} = mySpacesApi;
