import { useBadgesQuery } from '../../store/messagesApi';
import { useAdminWork } from '../community/admin/useAdminWork';

/** Counts by tab name. */
export function useTabBadges() {
  const { data: badges } = useBadgesQuery();
  const adminWork = useAdminWork();
  if (!badges) return {};
  return {
    Bookings: badges.waitingOffers + badges.pendingBookings + badges.changedBookings,
    Messages: badges.unreadMessages,
    Profile: adminWork,
  };
}
