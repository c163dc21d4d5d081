import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const onPath = () => (process.env.PATH ?? '').split(path.delimiter);

function findProgram(names, folders) {
  const candidates = folders.flatMap((folder) => names.map((name) => path.join(folder, name)));
  return candidates.find((candidate) => existsSync(candidate));
}

export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  findProgram(
    ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'],
    [...onPath(), '/Applications/Google Chrome.app/Contents/MacOS'],
  );

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const debian = versions.sort((a, b) => b - a).map((v) => path.join(DEBIAN_POSTGRES, v, 'bin'));
  const initdb = findProgram(['initdb'], [...debian, ...onPath()]);
  return initdb && path.dirname(initdb);
}
