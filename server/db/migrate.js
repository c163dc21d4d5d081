import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { UsageError } from '../usageError.js';

const MIGRATIONS = fileURLToPath(new URL('migrations/', import.meta.url)).replaceAll('\\', '/');

// In another encoding, an emoji fails its write, or æ, ø and å count as two letters each.
async function requireUtf8(db) {
  const { serverEncoding } = await db.one('show server_encoding');
  if (serverEncoding === 'UTF8') return;
  throw new UsageError(
    `The database's encoding is ${serverEncoding}. Make one with: createdb --encoding UTF8 --locale C --template template0`,
  );
}

function explainFailure(error) {
  throw new UsageError(`Cannot migrate the database: ${error.message}. Nothing was changed.`);
}

/** Brings the schema up to date, all or nothing, and refuses a database of the other mode. */
export function migrate(db, mode) {
  return db.tx(async (tx) => {
    await requireUtf8(tx);
    await tx.query("select pg_advisory_xact_lock(hashtext('migrate'))");
    const postgrator = new Postgrator({
      driver: 'pg',
      migrationPattern: `${MIGRATIONS}*.sql`,
      newline: 'LF',
      execQuery: tx.script,
    });
    if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
      throw new UsageError('This database was last used by a newer release. Run that one.');
    }
    await postgrator.migrate().catch(explainFailure);
    await tx.query('insert into installation (mode) values ($1) on conflict do nothing', [mode]);
    const installation = await tx.one('select mode from installation');
    if (installation.mode !== mode) {
      throw new UsageError(`This is a ${installation.mode} database; ${mode} mode needs its own.`);
    }
  });
}
