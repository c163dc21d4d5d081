import { ensureWebBuild } from './expo.js';
import { ensureInstalled } from './install.js';

await ensureInstalled();
await ensureWebBuild();
