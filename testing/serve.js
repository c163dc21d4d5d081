// A test server in a process of its own. It sends its URL to its parent, and ends with it.
import { startDemo } from '../demo/index.js';
import { createLog } from '../server/log.js';
import { openTestDatabase } from './database.js';

const log = createLog('error');
const { url } = await startDemo({ db: await openTestDatabase(log), log });
process.on('disconnect', () => process.exit());
process.send(url);
