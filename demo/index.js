import { once } from 'node:events';
import { createServer } from 'node:http';
import { createProduct } from '../server/app.js';
import { migrate } from '../server/db/migrate.js';
import { DEFAULT_SETTINGS } from '../server/settings.js';
import { createDemoClock } from './clock.js';
import { demoControls } from './controls.js';
import { connectStandIn } from './stripe/index.js';

// Scripts drive a demo far faster than any person uses the app.
const DEMO_LIMITS = {
  ...DEFAULT_SETTINGS.limits,
  readsPerMinute: 6_000_000,
  writesPerMinute: 120_000,
};

/** The real server with the Stripe stand-in, a clock that can be stopped and the /demo routes. */
export async function startDemo(options) {
  const { db, log, port = 0, host = '127.0.0.1', dataDir, standInUrl, mailer = null } = options;
  await migrate(db, 'demo');
  const clock = createDemoClock();
  const standIn = await connectStandIn({ dataDir, clock, url: standInUrl });

  const httpServer = createServer().listen(port, host);
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  const settings = {
    ...DEFAULT_SETTINGS,
    mode: 'demo',
    payments: 'standin',
    stripe: standIn.settings,
    publicUrl: url,
    limits: DEMO_LIMITS,
    ...options.settings,
  };
  const product = createProduct({ db, clock, stripe: standIn.client, mailer, settings, log });
  product.attach(httpServer, [demoControls(product, standIn), ...standIn.routes]);
  await standIn.serve(product, url);

  return {
    url,
    product,
    standIn,
    async close() {
      await product.close();
      await standIn.close();
    },
  };
}
