import { useBadgesQuery } from '../../store/messagesApi';
import Card from '../ui/Card';
import BookingChanges from './BookingChanges';
import WaitingOffers from './WaitingOffers';

/** The top of the Bookings tab: a row each for offers and news, so that bookings stay in sight. */
export default function WaitingForYou() {
  const { waitingOffers, changedBookings } = useBadgesQuery().data ?? {};
  if (!waitingOffers && !changedBookings) return null;

  return (
    <Card rows>
      {waitingOffers > 0 && <WaitingOffers count={waitingOffers} last={!changedBookings} />}
      {changedBookings > 0 && <BookingChanges count={changedBookings} />}
    </Card>
  );
}
