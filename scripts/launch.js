// `node scripts/launch.js FILE ARGS…` installs what is missing, then runs FILE in this process.
import { pathToFileURL } from 'node:url';
import { ensureInstalled } from './install.js';
import { inRoot } from './programs.js';

await ensureInstalled();
process.argv.splice(1, 2, inRoot(process.argv[2]));
await import(pathToFileURL(process.argv[1]));
