import { useBadgesQuery } from '../../store/messagesApi';

/** Counts by tab name. */
export function useTabBadges() {
  const { data: badges } = useBadgesQuery();
  if (!badges) return {};
  return {
    Bookings: badges.waitingOffers + badges.pendingBookings + badges.changedBookings,
    Messages: badges.unreadMessages,
  };
}
