import { once } from 'node:events';
import path from 'node:path';
import { parentPort, workerData as folder } from 'node:worker_threads';
import { lock } from 'proper-lockfile';

// The retries outlast `stale`, so the lock of a killed process is taken over within one start.
const release = await lock(folder, {
  lockfilePath: path.join(folder, 'lock'),
  stale: 3000,
  update: 1000,
  retries: { retries: 18, factor: 1, minTimeout: 250 },
});
parentPort.postMessage('locked');
await once(parentPort, 'message');
await release();
