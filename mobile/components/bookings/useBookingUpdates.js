export function useBookingUpdates() {}
