import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../testing/server.js';
import { messagesBefore } from '../messages/conversations.js';

const world = await startTestServer();

test("a running server misses one request at most when a newer one's migration adds a column", async () => {
  const driver = await world.driver();
  const readOnManyConnections = () =>
    Promise.all(Array.from({ length: 30 }, () => driver.get('/api/vehicles')));
  const before = await readOnManyConnections();
  await readOnManyConnections();
  await world.product.db.script('alter table vehicles add column colour text');
  const { status } = await driver.send('GET', '/api/vehicles');
  assert.ok([200, 503].includes(status), `answered ${status}`);
  assert.deepEqual(await readOnManyConnections(), before);
});

test('a plan kept for short conversations reads only a page of a long one', () =>
  world.db.tx(async (tx) => {
    await tx.script(`
      set local plan_cache_mode = force_generic_plan;
      create temporary table messages (like messages including all) on commit drop;
      insert into messages (conversation_id, seq, sender_id, text, created_at)
      select md5(chat::text)::uuid, seq, gen_random_uuid(), 'Hei', now()
      from generate_series(0, 8000) chat,
        generate_series(1, case chat when 0 then 2000 else 2 end) seq
      order by random();
      analyze messages`);
    const { id } = await tx.one("select md5('0')::uuid as id");
    const newest = await messagesBefore(tx, id, 10, null);
    const older = await messagesBefore(tx, id, 10, 100);
    assert.deepEqual([newest[0].seq, older[0].seq], [2000, 99]);
    const { read } = await tx.one(
      `select seq_tup_read + idx_tup_fetch as read from pg_stat_xact_user_tables
       where relid = 'messages'::regclass`,
    );
    assert.equal(read, 20);
  }));
