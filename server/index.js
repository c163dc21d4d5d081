import { createProduct } from './app.js';
import { migrate } from './db/migrate.js';
import { openPostgres } from './db/postgres.js';
import { createMailer } from './mailer.js';
import { UsageError } from './usageError.js';

/** A pool that is known to connect, or a message that names the variable to check. */
export async function connectPostgres(variable, url, options) {
  const db = openPostgres(url, options);
  await db.query('select 1').catch((error) => {
    throw new UsageError(`Cannot use the database of ${variable}: ${error.message || error.code}`);
  });
  return db;
}

/** The live product on its migrated database, not yet listening. */
export async function openLiveProduct(environment, log) {
  const { databaseUrl, poolSize, mail, settings } = environment;
  const db = await connectPostgres('DATABASE_URL', databaseUrl, { log, poolSize });
  await migrate(db, 'live');
  const product = createProduct({
    db,
    log,
    settings,
    clock: { now: () => new Date() },
    stripe: null,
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
