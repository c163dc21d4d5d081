import { useNavigation } from '@react-navigation/native';
import i18next from 'i18next';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useRemembered } from '../../hooks/useRemembered';
import { reportError } from '../../platform/crashReports';
import { pushChannel } from '../../platform/pushChannel';
import { api } from '../../store/api';

const DESTINATIONS = {
  offer: (offerId) => ['OfferDetail', { offerId }],
  booking: (bookingId) => ['BookingDetail', { bookingId }],
  message: (conversationId) => ['Conversation', { conversationId }],
  membership: (marketplaceId) => ['MarketplaceDetail', { marketplaceId }],
  applicant: (marketplaceId) => ['AdminList', { marketplaceId, section: 'pending' }],
};

/**
 * Opens this user's notifications on their screens, and gives a function that shows one. It runs
 * inside the navigator, so a notification opened earlier waits until sign-in is done.
 */
export function usePushChannel(userId) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  // Android hands over the launching notification again when the app is restored from Recents.
  const [savedId, saveOpenedId] = useRemembered('openedNotificationId');
  const openedId = useRef(savedId);

  useEffect(() => {
    if (!userId) return undefined;
    function handleOpen({ id, kind, targetId, userId: recipientId }) {
      if (id === openedId.current || recipientId !== userId || !DESTINATIONS[kind]) return;
      openedId.current = id;
      saveOpenedId(id);
      navigation.navigate(...DESTINATIONS[kind](targetId));
    }

    pushChannel.register(i18next.t('messaging.push.channel')).catch(reportError);
    const stopOpening = pushChannel.onOpen(handleOpen);
    const stopReceiving = pushChannel.onReceive(() => dispatch(api.util.invalidateTags(['Badge'])));
    return () => {
      stopOpening();
      stopReceiving();
      pushChannel.clear().catch(reportError);
    };
  }, [dispatch, navigation, saveOpenedId, userId]);

  return (kind, targetId, title, body) =>
    pushChannel.show({ userId, kind, targetId, title, body }).catch(reportError);
}
