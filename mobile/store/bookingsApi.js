import { api, paged, post, remove } from './api';
import { keptOffline } from './offlineCache';

/** Whatever a booking's change can alter. A refused write refetches too, as the cause is staleness. */
export const BOOKING_TAGS = ['Booking', 'Checkout', 'Money', 'Space', 'Request', 'Badge'];

export const bookingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    quote: build.query({ query: (body) => post('/api/quotes', body), providesTags: ['Quote'] }),
    openCheckout: build.mutation({
      query: (body) => post('/api/checkouts', body),
      invalidatesTags: (checkout, error) =>
        error ? ['Quote', 'Space', 'Request'] : ['Booking', 'Checkout'],
    }),
    checkout: build.query({ query: (id) => `/api/checkouts/${id}`, providesTags: ['Checkout'] }),
    heldCheckouts: build.query({
      query: () => '/api/checkouts',
      transformResponse: (page) => page.items,
      providesTags: ['Checkout'],
    }),
    giveUpCheckout: build.mutation({
      query: (id) => remove(`/api/checkouts/${id}`),
      invalidatesTags: BOOKING_TAGS,
    }),
    bookings: build.infiniteQuery({
      ...paged((params) => ({ url: '/api/bookings', params })),
      providesTags: ['Booking'],
      ...keptOffline('bookings'),
    }),
    booking: build.query({
      query: (id) => `/api/bookings/${id}`,
      providesTags: ['Booking'],
      ...keptOffline('booking'),
    }),
    actOnBooking: build.mutation({
      query: ({ id, action, ...body }) => post(`/api/bookings/${id}/${action}`, body),
      invalidatesTags: BOOKING_TAGS,
    }),
    receipt: build.query({ query: (id) => `/api/bookings/${id}/receipt`, providesTags: ['Money'] }),
  }),
});

export const {
  useQuoteQuery,
  useOpenCheckoutMutation,
  useCheckoutQuery,
  useHeldCheckoutsQuery,
  useGiveUpCheckoutMutation,
  useBookingsInfiniteQuery,
  useBookingQuery,
  useActOnBookingMutation,
  useReceiptQuery,
} = bookingsApi;
