export default { bookings: {} };
