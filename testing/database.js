import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { openPglite } from '../server/db/pglite.js';
import { openPostgres } from '../server/db/postgres.js';

/** Set by the test runner for its PostgreSQL pass; otherwise tests run on PGlite. */
export const clusterUrl = process.env.TEST_DATABASE_URL;

/** Makes an empty database in a cluster and gives its URL. */
export async function createDatabase(cluster = clusterUrl, options = '') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(cluster);
  await client.connect();
  await client.query(`create database ${name} ${options}`);
  await client.end();
  return Object.assign(new URL(cluster), { pathname: name }).href;
}

export const openTestDatabase = async (log) =>
  clusterUrl ? openPostgres(await createDatabase(), { log }) : openPglite();
