import { useEffect } from 'react';
import { useBadgesQuery, useMarkBookingsSeenMutation } from '../../store/messagesApi';
import { useIsWatching } from './useIsWatching';

/** Takes a booking off the badge while it is on screen, also when it changes meanwhile. */
export function useBookingSeen(bookingId) {
  const isWatching = useIsWatching();
  const changeCount = useBadgesQuery().data?.changedBookings;
  const [markSeen] = useMarkBookingsSeenMutation();
  useEffect(() => {
    if (isWatching && changeCount > 0) markSeen(bookingId);
  }, [bookingId, changeCount, isWatching, markSeen]);
}
