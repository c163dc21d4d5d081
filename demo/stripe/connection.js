import Stripe from 'stripe';
import { Refusal } from '../../domain/refusal.js';
import { createStripeClient } from '../../server/payments/stripeClient.js';
import { createClient } from '../client.js';
import { SECRET_KEY, TIME_HEADER } from './server.js';

/** The stand-in drops the line for a timeout, so that nobody has to wait it out. */
function timeOut() {
  throw Stripe.HttpClient.makeTimeoutError();
}

/** The product's Stripe client, aimed at the stand-in, and a way to call the stand-in's controls. */
export function connectTo(url, clock) {
  const withTime = (headers) => ({ ...headers, [TIME_HEADER]: String(+clock.now()) });

  const http = Stripe.createNodeHttpClient();
  const httpClient = {
    getClientName: () => http.getClientName(),
    makeRequest: (host, port, path, method, headers, ...rest) =>
      http.makeRequest(host, port, path, method, withTime(headers), ...rest).catch(timeOut),
  };
  const { hostname: host, port } = new URL(url);
  const client = createStripeClient(SECRET_KEY, { host, port, protocol: 'http', httpClient });

  const { send } = createClient(url, SECRET_KEY);
  async function control(name, input = {}) {
    const { status, body } = await send('POST', `/controls/${name}`, input, withTime());
    if (status === 200) return body;
    const code = { 400: 'wrong_state', 404: 'not_found' }[status] ?? 'internal';
    throw new Refusal(code, body.error?.message ?? body);
  }

  return { client, control };
}
