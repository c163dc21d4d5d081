import { useDispatch } from 'react-redux';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { api } from '../../store/api';
import { BOOKING_TAGS, useBookingsInfiniteQuery } from '../../store/bookingsApi';

const UNWATCHED = { selectFromResult: () => ({}) };

/** Keeps bookings fresh, and the coming ones saved for a garage without reception. */
export function useBookingUpdates() {
  const dispatch = useDispatch();
  useBookingsInfiniteQuery({ when: 'upcoming' }, UNWATCHED);
  useBookingsInfiniteQuery({ when: 'active' }, UNWATCHED);
  useSocketEvent('booking:status', () => dispatch(api.util.invalidateTags(BOOKING_TAGS)));
  useSocketEvent('payouts:status', () =>
    dispatch(api.util.invalidateTags(['Me', 'Payout', 'Space'])),
  );
}
