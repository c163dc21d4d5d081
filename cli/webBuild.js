import { fileURLToPath } from 'node:url';
import { expoTools } from './checkout.js';

/** The folder of the app's web build. A checkout brings it up to date; a package ships with it. */
export async function webBuild() {
  await (await expoTools())?.ensureWebBuild();
  return fileURLToPath(new URL('../web', import.meta.url));
}
