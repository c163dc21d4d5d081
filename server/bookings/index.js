export function createBookings() {
  return {};
}
