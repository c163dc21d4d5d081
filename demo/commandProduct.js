import { createProduct } from '../server/app.js';
import { createDemoClock } from './clock.js';
import { demoSettings } from './index.js';
import { openDemoStore } from './store.js';
import { connectStandIn } from './stripe/index.js';

/** The product on a demo's data, for a command: it does not listen. */
export async function openDemoProduct(environment, log) {
  const store = await openDemoStore(environment, log);
  const clock = createDemoClock();
  const standIn = await connectStandIn({ dataDir: await store.standInDir(), clock });
  const settings = demoSettings(standIn, `http://127.0.0.1:${environment.port}`);
  const services = { db: store.db, clock, stripe: standIn.client, mailer: null, settings, log };
  const product = createProduct(services);
  return {
    product,
    async close() {
      await product.close();
      await standIn.close();
      await store.close();
    },
  };
}
