import { fork } from 'node:child_process';
import { once } from 'node:events';
import { after } from 'node:test';
import { createWorld } from '../world.js';

const HEAP_CAP_MB = 160;

/** A world on a server process with a small heap. `inspect` asks it one of child.js's questions. */
export async function startCappedServer() {
  const execArgv = [`--max-old-space-size=${HEAP_CAP_MB}`];
  const child = fork(new URL('child.js', import.meta.url), { execArgv });
  after(() => child.kill());
  const ended = new AbortController();
  child.on('exit', () => ended.abort(new Error('the server ended')));

  async function nextMessage() {
    const [[value]] = await once(child, 'message', { signal: ended.signal });
    return value;
  }

  function inspect(...question) {
    child.send(question);
    return nextMessage();
  }

  const product = { sweep: { settle: () => inspect('settle') } };
  return { ...createWorld(await nextMessage()), inspect, product };
}
