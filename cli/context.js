import { existsSync } from 'node:fs';
import { readDemoEnvironment, readLiveEnvironment } from '../server/environment.js';
import { createLog } from '../server/log.js';

/** The live settings: the environment, filled in from `.env` in the current folder. */
export function liveEnvironment() {
  if (existsSync('.env')) process.loadEnvFile();
  return readLiveEnvironment(process.env);
}

async function open(demo, log) {
  if (demo) {
    const { openDemoProduct } = await import('../demo/commandProduct.js');
    return openDemoProduct(readDemoEnvironment(process.env), log);
  }
  const { openLiveProduct } = await import('../server/index.js');
  return openLiveProduct(liveEnvironment(), log);
}

/** Runs `work(product)` on the live database or, with `demo`, on that of `npm start`. */
export async function withProduct({ demo }, work) {
  const { product, close } = await open(demo, createLog('warn', process.stderr));
  try {
    // The socket adapter is taking its connection now. Closed before it has one, it never lets go.
    await product.db.query('select 1');
    return await work(product);
  } finally {
    await close();
  }
}
