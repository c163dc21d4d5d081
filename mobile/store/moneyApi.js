import { api, paged, post } from './api';

const BYTE_ORDER_MARK = '\ufeff';

const moneyList = (url) => ({ ...paged((params) => ({ url, params })), providesTags: ['Money'] });

const moneyApi = api.injectEndpoints({
  endpoints: (build) => ({
    payouts: build.query({
      query: () => '/api/payouts',
      providesTags: ['Payout'],
      // Asking makes the server ask Stripe, which may change whether the user can charge.
      onQueryStarted: (arg, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          () => dispatch(api.util.invalidateTags(['Me'])),
          () => {},
        ),
    }),
    onboardingLink: build.mutation({
      query: (client) => post('/api/payouts/onboarding', { client }),
    }),
    dashboardLink: build.mutation({ query: () => post('/api/payouts/dashboard') }),

    earnings: build.query({
      query: (year) => ({ url: '/api/earnings', params: { year } }),
      providesTags: ['Money'],
    }),
    earningsBySpace: build.infiniteQuery(moneyList('/api/earnings/spaces')),
    earningLines: build.infiniteQuery(moneyList('/api/earnings/lines')),
    earningsCsv: build.mutation({
      query: (year) => ({ url: '/api/earnings/csv', params: { year } }),
      // Reading the answer as text may drop the mark that tells Excel it is UTF-8.
      transformResponse: (csv) => (csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv),
    }),

    payments: build.infiniteQuery(moneyList('/api/payments')),
    payWithTestCard: build.mutation({ query: (body) => post('/demo/pay', body) }),
  }),
});

export const {
  usePayoutsQuery,
  useOnboardingLinkMutation,
  useDashboardLinkMutation,
  useEarningsQuery,
  useEarningsBySpaceInfiniteQuery,
  useEarningLinesInfiniteQuery,
  useEarningsCsvMutation,
  usePaymentsInfiniteQuery,
  usePayWithTestCardMutation,
} = moneyApi;
