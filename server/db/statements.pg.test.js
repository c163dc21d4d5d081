import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offerScene } from '../../testing/offers.js';
import { startTestServer } from '../../testing/server.js';
import { messagesBefore, readConversation } from '../messages/conversations.js';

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

test('a plan kept for short conversations reads only what is shown of a long one', async () => {
  const { conversationId: id, driver } = await offerScene(world);
  await world.db.tx(async (tx) => {
    await tx.script(`
      set local plan_cache_mode = force_generic_plan;
      create temporary table messages (like messages including all) on commit drop;
      insert into messages (conversation_id, seq, sender_id, text, created_at)
      select case chat when 0 then '${id}' else md5(chat::text) end::uuid,
        seq, gen_random_uuid(), 'Nr. ' || seq, now()
      from generate_series(0, 8000) chat,
        generate_series(1, case chat when 0 then 2000 else 2 end) seq
      order by random();
      update conversations set last_seq = 2000 where id = '${id}';
      analyze messages`);
    const newest = await messagesBefore(tx, id, 10, null);
    const older = await messagesBefore(tx, id, 10, 100);
    const { lastText } = await readConversation(tx, driver.id, id);
    assert.deepEqual([newest[0].seq, older[0].seq, lastText], [2000, 99, 'Nr. 2000']);
    const { read } = await tx.one(
      `select seq_tup_read + idx_tup_fetch as read from pg_stat_xact_user_tables
       where relid = 'messages'::regclass`,
    );
    assert.equal(read, 21);
  });
});
