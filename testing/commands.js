import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';

const BIN = fileURLToPath(new URL('../cli/naboplass.js', import.meta.url));

const scratch = mkdtempSync(path.join(tmpdir(), 'naboplass-commands-'));
const launched = [];
after(async () => {
  await Promise.all(launched.map((command) => command.stop('SIGKILL')));
  rmSync(scratch, { recursive: true, force: true });
});

export const newFolder = () => mkdtempSync(path.join(scratch, 'data-'));

/** Starts `naboplass ARGS` as a real process, which sees no setting but those in `env`. */
export function launch(args, env = {}, cwd = scratch) {
  const child = spawn(process.execPath, [BIN, ...args], { cwd, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => child.emit('output', (output += text)));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));

  const command = {
    /** `{code, output}` */
    ended,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
    /** The first match in the output, once there is one. */
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        const look = () => pattern.test(output) && resolve(pattern.exec(output));
        child.on('output', look);
        look();
        ended.then(() => reject(new Error(`Ended without printing ${pattern}:\n${output}`)));
      }),
  };
  launched.push(command);
  return command;
}

/** Launches `demo` or `serve` without the web build, and adds its `url` once it is ready. */
export async function launchServer(args, env, cwd) {
  const command = launch([...args, '--no-web'], env, cwd);
  const [, url] = await command.printed(/running at (http:[^\s"]+)["\s]/);
  return { ...command, url };
}
