import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { UsageError } from '../server/usageError.js';

/**
 * Two processes on one embedded database lose rows, so its folder is locked. The lock is kept
 * fresh from a thread, since a long query blocks this one. Gives the function that releases it.
 */
export async function lockFolder(folder) {
  await mkdir(folder, { recursive: true }).catch(({ code }) => {
    throw new UsageError(`Cannot use ${folder} as DATA_DIR: ${code}`);
  });
  const keeper = new Worker(new URL('folderLockKeeper.js', import.meta.url), {
    workerData: folder,
  });
  await once(keeper, 'message').catch((error) => {
    if (error.code !== 'ELOCKED') throw error;
    throw new UsageError(
      `The data folder ${folder} is already in use by another demo. Stop that one, or set DATA_DIR to another folder.`,
    );
  });
  return async () => {
    keeper.postMessage('release');
    await once(keeper, 'exit');
  };
}
