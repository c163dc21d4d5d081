import pg from 'pg';
import { PARSERS, createAdapter } from './adapter.js';
import { createStatements } from './statements.js';

const types = {
  getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
};

const connectionOver = (client, statements) => ({
  run: (sql, values) => statements.run(client, sql, values),
  script: async (sql) => [await client.query(sql)].flat().at(-1),
});

// The socket adapter drops its listening connection when that dies, without handing it back. Each
// restart of the database would cost the pool a place, and the pool could never end.
const reclaimWhenDead = (client) =>
  client.on('end', () => client.listenerCount('notification') > 0 && client.release(true));

export function openPostgres(connectionString, { log, poolSize = 10 }) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: poolSize,
    connectionTimeoutMillis: 8000,
    options: '-c jit=off -c timezone=UTC',
  });
  // A dropped connection fails its own query. Without these handlers it also ends the process.
  pool.on('error', (error) => log.warn({ err: error }, 'lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('connect', reclaimWhenDead);

  const statements = createStatements();
  return createAdapter({
    ...connectionOver(pool, statements),
    pool,
    close: () => pool.end(),
    async transaction(work) {
      const client = await pool.connect();
      let broken;
      try {
        await client.query('begin');
        const result = await work(connectionOver(client, statements));
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch((rollbackError) => (broken = rollbackError));
        throw error;
      } finally {
        client.release(broken);
      }
    },
  });
}
