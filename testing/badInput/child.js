// The server under bad input. Its parent asks it by message for what HTTP does not show.
import { startDemo } from '../../demo/index.js';
import { SAMPLE_ADDRESSES } from '../../demo/sample/streets.js';
import { createLog } from '../../server/log.js';
import { mountedRoutes } from '../access/index.js';
import { openTestDatabase } from '../database.js';

const OUT_OF_REACH = 1_000_000;
const BOOKKEEPING = ['rate_limits', 'idempotent_answers', 'authorization_codes', 'search_changes'];

const log = createLog('error');
const db = await openTestDatabase(log);
const limits = {
  readsPerMinute: OUT_OF_REACH,
  writesPerMinute: OUT_OF_REACH,
  signInsPerAddress: OUT_OF_REACH,
};
const mailer = { send: async () => {} };
const { url, product } = await startDemo({ db, log, mailer, settings: { limits } });
await product.features.gazetteer.addAddresses(SAMPLE_ADDRESSES.slice(0, 100));

const tables = await db.query(
  "select tablename from pg_tables where schemaname = 'public' and tablename <> all ($1)",
  [BOOKKEEPING],
);
const digests = tables.map(
  ({ tablename }) =>
    `(select md5(string_agg(t::text, '' order by t::text)) from ${tablename} t) as ${tablename}`,
);

const QUESTIONS = {
  routes: () => mountedRoutes(product),
  socketEvents: () =>
    [...product.features.notifications.io.sockets.sockets.values()]
      .flatMap((socket) => socket.eventNames())
      .filter((name) => name.includes(':')),
  settle: () => product.sweep.settle(),
  resetLink: (email) => product.features.accounts.resetLinkFor(email),
  peakMemoryMb: () => process.resourceUsage().maxRSS / 1024,
  async tableDigests() {
    await product.sweep.settle();
    return db.one(`select ${digests}`);
  },
};

process.on('message', async ([name, input]) => process.send([await QUESTIONS[name](input)]));
process.on('disconnect', () => process.exit());
process.send([url]);
