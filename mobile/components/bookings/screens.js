import BookingsScreen from './BookingsScreen';
import BookingSummaryScreen from './checkout/BookingSummaryScreen';
import CheckoutScreen from './checkout/CheckoutScreen';
import BookingDetailScreen from './detail/BookingDetailScreen';
import ReceiptScreen from './detail/ReceiptScreen';

export default [
  { name: 'Bookings', path: 'bookings', tab: 'calendar-check-outline', component: BookingsScreen },
  { name: 'BookingSummary', path: 'book/:spaceId', component: BookingSummaryScreen },
  { name: 'Checkout', path: 'checkouts/:checkoutId', component: CheckoutScreen },
  { name: 'BookingDetail', path: 'bookings/:bookingId', component: BookingDetailScreen },
  { name: 'Receipt', path: 'bookings/:bookingId/receipt', component: ReceiptScreen },
];
