import { useSelector } from 'react-redux';
import { itemsOf } from '../../store/api';
import { useBookingQuery } from '../../store/bookingsApi';

function newestInLists(queries, id, after) {
  const lists = Object.values(queries)
    .filter((entry) => entry.endpointName === 'bookings' && entry.fulfilledTimeStamp > after)
    .sort((a, b) => b.fulfilledTimeStamp - a.fulfilledTimeStamp);
  return lists.flatMap((list) => itemsOf(list.data) ?? []).find((booking) => booking.id === id);
}

/** The newest copy of a booking: its own answer, or a list's, which is all there may be offline. */
export function useBooking(id) {
  const query = useBookingQuery(id);
  const listed = useSelector((state) =>
    newestInLists(state.api.queries, id, query.fulfilledTimeStamp ?? 0),
  );
  return { booking: listed ?? query.currentData, query };
}
