import { createProduct } from '../server/app.js';
import { migrate } from '../server/db/migrate.js';
import { drain, listen } from '../server/listen.js';
import { DEFAULT_SETTINGS } from '../server/settings.js';
import { createDemoClock } from './clock.js';
import { demoControls } from './controls.js';
import { connectStandIn } from './stripe/index.js';

const SHUTDOWN_GRACE_MS = 2000;

// Scripts drive a demo far faster than any person uses the app.
const DEMO_LIMITS = {
  ...DEFAULT_SETTINGS.limits,
  readsPerMinute: 6_000_000,
  writesPerMinute: 120_000,
};

export const demoSettings = (standIn, publicUrl) => ({
  ...DEFAULT_SETTINGS,
  mode: 'demo',
  payments: 'standin',
  stripe: standIn.settings,
  publicUrl,
  limits: DEMO_LIMITS,
});

/**
 * The real server with the Stripe stand-in, a clock that can be stopped and the /demo routes.
 * With `lanAddress` it is open to the local network, and its links use that address.
 */
export async function startDemo(options) {
  const { db, log, port = 0, lanAddress, dataDir, standInUrl, mailer = null } = options;
  await migrate(db, 'demo');
  const clock = createDemoClock();
  if (options.stoppedAt) clock.stopAt(options.stoppedAt);
  const standIn = await connectStandIn({ dataDir, clock, url: standInUrl });

  const { httpServer, app } = await listen(port, lanAddress ? '0.0.0.0' : '127.0.0.1');
  const urlOn = (host) => `http://${host}:${httpServer.address().port}`;
  const url = urlOn('127.0.0.1');

  const settings = {
    ...demoSettings(standIn, lanAddress ? urlOn(lanAddress) : url),
    ...options.settings,
    redirectUris: [
      `${url}/auth`,
      `${urlOn('localhost')}/auth`,
      ...(options.settings?.redirectUris ?? []),
    ],
  };
  const product = createProduct({ db, clock, stripe: standIn.client, mailer, settings, log });
  product.attach({ httpServer, app }, [demoControls(product, standIn), ...standIn.routes]);
  await standIn.serve(product, url);

  return {
    url,
    product,
    standIn,
    async close() {
      drain(httpServer, SHUTDOWN_GRACE_MS);
      await product.close();
      await standIn.close();
    },
  };
}
