import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findPostgres } from './programs.js';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await promisify(server.close.bind(server))();
  return port;
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway PostgreSQL on loopback. `settings` are server settings, as `{fsync: 'off'}`. */
export async function startCluster(settings = {}) {
  const bin = findPostgres();
  if (!bin) throw new Error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  const folder = await mkdtemp(path.join(tmpdir(), 'naboplass-postgres-'));
  const user = unprivilegedUser();
  if (user.uid) await chown(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    promisify(execFile)(path.join(bin, program), ['-D', folder, ...args], { ...user, cwd: folder });

  const port = await freePort();
  const all = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 300,
    ...settings,
  };
  const options = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`);
  const start = () =>
    run('pg_ctl', '-w', '-l', path.join(folder, 'log'), '-o', options.join(' '), 'start');
  const halt = (mode = 'immediate') => run('pg_ctl', '-w', '-m', mode, 'stop');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    bin,
    start,
    halt,
    async remove() {
      await halt();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
