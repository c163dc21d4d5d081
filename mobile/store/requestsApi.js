import { api, onSuccess, paged, post } from './api';

// A block, a booking or an edit of a space can each change what a request or an offer allows.
const providesTags = ['Request', 'Block', 'Booking', 'Space'];

// A refusal means that what is on screen is out of date, so these refetch either way.
export const OFFER_TAGS = ['Request', 'Conversation'];

export const requestsApi = api.injectEndpoints({
  endpoints: (build) => ({
    parkingRequests: build.infiniteQuery({
      ...paged((role) => ({ url: '/api/requests', params: { role } })),
      providesTags,
    }),
    parkingRequest: build.query({ query: (id) => `/api/requests/${id}`, providesTags }),
    requestParking: build.mutation({
      query: (body) => post('/api/requests', body),
      invalidatesTags: onSuccess(['Request']),
    }),
    cancelParkingRequest: build.mutation({
      query: (id) => post(`/api/requests/${id}/cancel`),
      invalidatesTags: OFFER_TAGS,
    }),
    candidateSpaces: build.infiniteQuery({
      ...paged((id) => ({ url: `/api/requests/${id}/spaces` })),
      providesTags,
    }),
    offers: build.infiniteQuery({
      ...paged((params) => ({ url: '/api/offers', params })),
      providesTags,
    }),
    offer: build.query({ query: (id) => `/api/offers/${id}`, providesTags }),
    sendOffer: build.mutation({
      query: ({ requestId, spaceId }) => post(`/api/requests/${requestId}/offers`, { spaceId }),
      invalidatesTags: OFFER_TAGS,
    }),
    endOffer: build.mutation({
      query: ({ id, action }) => post(`/api/offers/${id}/${action}`),
      invalidatesTags: OFFER_TAGS,
    }),
  }),
});

export const {
  useParkingRequestsInfiniteQuery,
  useParkingRequestQuery,
  useRequestParkingMutation,
  useCancelParkingRequestMutation,
  useCandidateSpacesInfiniteQuery,
  useOffersInfiniteQuery,
  useOfferQuery,
  useSendOfferMutation,
  useEndOfferMutation,
} = requestsApi;
