import { createClient } from './client.js';

/** The steps of booking through a demo's HTTP API. `by` is an API client with a `vehicle`. */
export function bookingSteps(url) {
  /** The body of a checkout, with a fresh quote. */
  async function order(by, { id: spaceId }, times) {
    const input = { spaceId, vehicleId: by.vehicle.id, ...times };
    const { quoteVersion } = await by.post('/api/quotes', input);
    return { ...input, quoteVersion, acceptTerms: true };
  }

  const checkout = async (by, place, times) =>
    by.post('/api/checkouts', await order(by, place, times));

  const pay = ({ clientSecret }, outcome = 'success', webhook = 'once') =>
    createClient(url).post('/demo/pay', { clientSecret, outcome, webhook });

  async function book(by, place, times) {
    const opened = await checkout(by, place, times);
    if (opened.status === 'held') await pay(opened);
    const { bookingId } = await by.get(`/api/checkouts/${opened.id}`);
    return by.get(`/api/bookings/${bookingId}`);
  }

  return { order, checkout, pay, book };
}
