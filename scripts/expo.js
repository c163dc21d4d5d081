import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { UsageError } from '../server/usageError.js';
import { TO_STDERR, binOf, inRoot, startNode, succeeded } from './programs.js';

const startExpo = (args, { env, ...options }) =>
  startNode([binOf('expo'), ...args], {
    cwd: inRoot('mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });

export const startDevServer = ({ lanAddress, port, apiUrl }) =>
  startExpo(['start', '--go', '--port', port], {
    env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
  });

/** Exports the app, hands the folder to `keep`, and tells whether it worked. */
export async function exportApp(platform, keep = () => {}) {
  const folder = inRoot('mobile', '.expo', `export-${platform}-${process.pid}`);
  // Hermes's compiler has no build for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  // The web build talks to the server that serves it. A phone's export is only a check.
  const apiUrl = platform === 'web' ? undefined : 'https://parkering.example.no';
  const env = { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: apiUrl };
  const args = ['export', '--platform', platform, '--output-dir', folder, ...flags];
  const worked = await succeeded(startExpo(args, { env, stdio: TO_STDERR }));
  if (worked) keep(folder);
  rmSync(folder, { recursive: true, force: true });
  return worked;
}

const NOT_SOURCE = /^(\..*|node_modules|tests|android|ios|dist)$|\.test\.js$/;

const sourcesIn = (folder) =>
  readdirSync(inRoot(folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => (entry.isDirectory() ? sourcesIn : String)(path.join(folder, entry.name)));

function hashOfSources() {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...sourcesIn('domain'), ...sourcesIn('mobile')].sort()) {
    hash.update(`${file}\0`).update(readFileSync(inRoot(file)));
  }
  return hash.digest('hex');
}

/** Exports the web build into /web, unless the one there was made from the same sources. */
export async function ensureWebBuild() {
  const stampIn = (folder) => path.join(folder, '.sources');
  const web = inRoot('web');
  const hash = hashOfSources();
  if (existsSync(stampIn(web)) && readFileSync(stampIn(web), 'utf8') === hash) return;

  console.error('Building the web app…');
  const worked = await exportApp('web', (folder) => {
    writeFileSync(stampIn(folder), hash);
    rmSync(web, { recursive: true, force: true });
    renameSync(folder, web);
  });
  if (!worked) throw new UsageError('The web build failed; Expo says why above.');
}
