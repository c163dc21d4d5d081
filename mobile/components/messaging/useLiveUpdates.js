import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { useMeQuery } from '../../store/accountApi';
import { api } from '../../store/api';
import { MEMBERSHIP_TAGS } from '../../store/marketplacesApi';
import {
  messageTags,
  saveConversation,
  useConversationsInfiniteQuery,
} from '../../store/messagesApi';
import { OFFER_TAGS } from '../../store/requestsApi';
import { navigationRef } from '../../utils/navigationRef';
import { usePushChannel } from './usePushChannel';

const PREVIEW_LENGTH = 120;
const QUIET_ACTIONS = ['start', 'end', 'money'];

function isBeingRead(conversationId) {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return AppState.currentState !== 'background' && route?.params?.conversationId === conversationId;
}

/** Turns socket events into refetches and, unless the user caused them, into notifications. */
export function useLiveUpdates() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const userId = useMeQuery().data?.id;
  const notify = usePushChannel(userId);
  const refetch = (tags) => dispatch(api.util.invalidateTags(tags));

  // Kept fresh from the start, so that it can be read offline before its tab has been opened.
  useConversationsInfiniteQuery(undefined, { selectFromResult: () => ({}) });

  // Events are not replayed: whatever happened while the socket was down must be fetched.
  useSocketEvent('connect', () => refetch([...OFFER_TAGS, 'Badge', 'Marketplace']));
  useSocketEvent('offer:status', () => refetch(OFFER_TAGS));

  useSocketEvent('offer:new', ({ offerId }) => {
    refetch(OFFER_TAGS);
    notify('offer', offerId, t('messaging.push.offer'), t('messaging.push.offerHelp'));
  });

  useSocketEvent('booking:status', ({ bookingId, status, action, actorId }) => {
    if (QUIET_ACTIONS.includes(action)) return;
    refetch(['Conversation']);
    if (actorId === userId) return;
    notify('booking', bookingId, t(`messaging.changes.${status}`), t('messaging.push.bookingHelp'));
  });

  useSocketEvent('membership:status', ({ marketplaceId, status, was, actorId, ...member }) => {
    const isMine = member.userId === userId;
    refetch(isMine ? MEMBERSHIP_TAGS : ['Marketplace']);
    if (actorId === userId || status === was || (!isMine && status !== 'pending')) return;
    notify(
      isMine ? 'membership' : 'applicant',
      marketplaceId,
      t(`messaging.push.membership.${status}`),
      t('messaging.push.membershipHelp'),
    );
  });

  useSocketEvent('message:new', ({ message: { conversationId, senderId, text } }) => {
    refetch(messageTags(conversationId));
    if (senderId === userId || isBeingRead(conversationId)) return;
    dispatch(saveConversation(conversationId));
    const preview = [...text].slice(0, PREVIEW_LENGTH).join('');
    notify('message', conversationId, t('messaging.push.message'), preview);
  });
}
