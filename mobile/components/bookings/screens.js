import BookingsScreen from './BookingsScreen';

export default [
  { name: 'Bookings', path: 'bookings', tab: 'calendar-check-outline', component: BookingsScreen },
];
