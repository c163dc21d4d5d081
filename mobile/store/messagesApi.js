import { api, onSuccess, paged, post, remove } from './api';
import { keptOffline } from './offlineCache';

const conversationTag = (id) => ({ type: 'Conversation', id });
const CONVERSATION_LIST = conversationTag('list');

/** What a new message in this conversation makes stale. */
export const messageTags = (id) => [conversationTag(id), CONVERSATION_LIST, 'Badge'];

export const messagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    conversations: build.infiniteQuery({
      ...paged(() => ({ url: '/api/conversations' })),
      providesTags: [CONVERSATION_LIST],
      ...keptOffline('conversations'),
    }),
    conversation: build.query({
      query: (id) => `/api/conversations/${id}`,
      providesTags: (result, error, id) => [conversationTag(id)],
      ...keptOffline('conversation'),
    }),
    messages: build.infiniteQuery({
      ...paged((id) => ({ url: `/api/conversations/${id}/messages` })),
      providesTags: (result, error, id) => [conversationTag(id)],
      ...keptOffline('messages'),
    }),
    markConversationRead: build.mutation({
      query: ({ id, seq }) => post(`/api/conversations/${id}/read`, { seq }),
      invalidatesTags: onSuccess([CONVERSATION_LIST, 'Badge']),
    }),
    badges: build.query({
      query: () => '/api/badges',
      providesTags: ['Badge', 'Booking', 'Request', CONVERSATION_LIST],
      ...keptOffline('badges'),
    }),
    bookingChanges: build.query({
      query: () => '/api/booking-changes?limit=20',
      providesTags: ['Badge'],
    }),
    markBookingsSeen: build.mutation({
      query: (id) => remove(id ? `/api/booking-changes/${id}` : '/api/booking-changes'),
      invalidatesTags: onSuccess(['Badge']),
    }),
  }),
});

export const {
  useConversationsInfiniteQuery,
  useConversationQuery,
  useMessagesInfiniteQuery,
  useMarkConversationReadMutation,
  useBadgesQuery,
  useBookingChangesQuery,
  useMarkBookingsSeenMutation,
} = messagesApi;

/** Fetches a conversation that is not on screen, so that it can be read offline. */
export const saveConversation = (id) => (dispatch) => {
  for (const endpoint of [messagesApi.endpoints.conversation, messagesApi.endpoints.messages]) {
    dispatch(endpoint.initiate(id, { subscribe: false, forceRefetch: true }));
  }
};
