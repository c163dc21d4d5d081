import { connectTo } from './connection.js';
import { standInPages } from './pages/index.js';
import { standInRoutes } from './routes.js';
import { startStandIn } from './server.js';
import { WEBHOOK_SECRETS } from './webhooks.js';

/** Controls that set work going, and so answer when the product has done it. */
const ACTIONS = [
  'pay',
  'releaseWebhooks',
  'settleRefund',
  'openDispute',
  'closeDispute',
  'setAccount',
];
const SETTINGS = ['setWebhooks', 'setRefunds', 'counts'];
const READINGS = ['books', 'money'];

const methods = (names, call) =>
  Object.fromEntries(names.map((name) => [name, (input) => call(name, input)]));

/** Starts the Stripe stand-in, or joins the one at `url`, and gives what the demo needs of it. */
export async function connectStandIn({ dataDir, clock, url }) {
  const own = url ? null : await startStandIn({ dataDir });
  const { client, control } = connectTo(url ?? own.url, clock);
  let product;
  let server;

  const settle = async () => product?.sweep.settle();

  async function act(name, input) {
    const result = await control(name, input);
    await settle();
    return result;
  }

  async function read(name) {
    await settle();
    return control(name);
  }

  const standIn = {
    url: url ?? own.url,
    client,
    requests: own?.requests,
    settings: {
      publishableKey: null,
      webhookSecret: WEBHOOK_SECRETS['/webhooks/stripe'],
      accountWebhookSecret: WEBHOOK_SECRETS['/webhooks/stripe-accounts'],
    },
    ...methods(ACTIONS, act),
    ...methods(SETTINGS, control),
    ...methods(READINGS, read),

    /** Has webhooks sent to the product at `productUrl`. Settling its sweep then waits for them. */
    async serve(served, productUrl) {
      [product, server] = [served, productUrl];
      let { delivered } = await control('deliver', { server, retry: true });
      product.sweep.add('stand-in webhooks', async () => {
        const before = delivered;
        ({ delivered } = await control('deliver', { server }));
        return delivered === before ? 0 : 1;
      });
    },

    async setFault(plan) {
      await control('setFault', plan);
      if (plan.fault !== 'none' || !product) return;
      await control('deliver', { server, retry: true });
      await settle();
    },

    /** Takes a user through payout set-up, as the app and the onboarding page would. */
    async enablePayouts(userId) {
      const { payouts } = product.features;
      const link = await payouts.onboardingLink(userId, 'web');
      const id = link.url.split('/').at(-1);
      await control('openLink', { id });
      await control('leaveOnboarding', { id, finished: true });
      return payouts.refresh(userId);
    },

    close: async () => own?.close(),
  };
  return { ...standIn, routes: [standInRoutes(standIn), standInPages(act)] };
}
