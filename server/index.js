import { createProduct } from './app.js';
import { migrate } from './db/migrate.js';
import { openPostgres } from './db/postgres.js';
import { drain, listen } from './listen.js';
import { createMailer } from './mailer.js';
import { createStripeClient } from './payments/stripeClient.js';
import { UsageError } from './usageError.js';

/** A pool that is known to connect, or a message that names the variable to check. */
export async function connectPostgres(variable, url, options) {
  const db = openPostgres(url, options);
  await db.query('select 1').catch((error) => {
    throw new UsageError(`Cannot use the database of ${variable}: ${error.message || error.code}`);
  });
  return db;
}

/** Under live keys, an owner from the sandbox would take real payments and could never be paid. */
async function keepStripeMode(db, mode) {
  const kept = await db.one(
    `update installation set stripe_mode = $1
     where coalesce(stripe_mode, $1) = $1 or not exists (
       select from users where stripe_account_id is not null or stripe_customer_id is not null
     ) returning stripe_mode`,
    [mode],
  );
  if (kept) return;
  const other = mode === 'live' ? 'test' : 'live';
  throw new UsageError(
    `This database has accounts that were made with Stripe's ${other} keys. The ${mode} keys need a database of their own.`,
  );
}

/** The live product on its migrated database, not yet listening. */
export async function openLiveProduct(environment, log) {
  const { databaseUrl, poolSize, stripeSecretKey, stripeMode, mail, settings } = environment;
  const db = await connectPostgres('DATABASE_URL', databaseUrl, { log, poolSize });
  await migrate(db, 'live');
  if (stripeMode) await keepStripeMode(db, stripeMode);
  const product = createProduct({
    db,
    log,
    settings,
    clock: { now: () => new Date() },
    stripe: stripeSecretKey ? createStripeClient(stripeSecretKey) : null,
    mailer: mail ? createMailer(mail) : null,
  });
  return {
    product,
    async close() {
      await product.close();
      await db.close();
    },
  };
}

const SHUTDOWN_GRACE_MS = 8000;

/** The real deployment. It listens only when it is ready. */
export async function startLive(environment, log) {
  const { product, close } = await openLiveProduct(environment, log);
  await product.features.gazetteer.ensureTowns();
  await product.features.search.ready();
  const listener = await listen(environment.port, environment.host);
  product.attach(listener);
  return {
    close() {
      drain(listener.httpServer, SHUTDOWN_GRACE_MS);
      return close();
    },
  };
}
