// Everything that runs before the install uses Node's own modules alone.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const inRoot = (...names) =>
  path.join(fileURLToPath(new URL('..', import.meta.url)), ...names);

export const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** The script behind an installed package's command, for Node to run on any system. */
export function binOf(name) {
  const folder = inRoot('node_modules', name);
  const { bin } = readJson(path.join(folder, 'package.json'));
  return path.join(folder, typeof bin === 'string' ? bin : Object.values(bin)[0]);
}

/** `env` is added to this process's own; an undefined value takes a variable away. */
export const startNode = (args, { env, ...options } = {}) =>
  spawn(process.execPath, args, {
    cwd: inRoot(),
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });

export const succeeded = async (child) => (await once(child, 'exit'))[0] === 0;

/** Keeps a step's progress out of standard output, which may be read by a program. */
export const TO_STDERR = ['ignore', 2, 2];
