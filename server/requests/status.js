// The sweep writes these changes within a second. Readers do not wait for it.

export function requestStatus({ status, vehicleId, startAt }, now) {
  if (status !== 'open') return status;
  if (!vehicleId) return 'cancelled';
  return startAt <= now ? 'expired' : 'open';
}

export const offerStatus = ({ status, expiresAt }, now) =>
  status === 'sent' && expiresAt <= now ? 'expired' : status;
