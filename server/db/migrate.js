import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { UsageError } from '../usageError.js';

const MIGRATIONS = fileURLToPath(new URL('migrations/', import.meta.url)).replaceAll('\\', '/');

/** Brings the schema up to date, all or nothing, and refuses a database of the other mode. */
export function migrate(db, mode) {
  return db.tx(async (tx) => {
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
    await postgrator.migrate();
    await tx.query('insert into installation (mode) values ($1) on conflict do nothing', [mode]);
    const installation = await tx.one('select mode from installation');
    if (installation.mode !== mode) {
      throw new UsageError(`This is a ${installation.mode} database; ${mode} mode needs its own.`);
    }
  });
}
