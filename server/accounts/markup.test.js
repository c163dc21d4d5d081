import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../testing/server.js';
import { startSignIn } from '../../testing/signIn.js';

const MARKUP = `"'><img src=x onerror=alert(1)>`;
const AS_TEXT = '&quot;&#x27;&gt;&lt;img src&#x3D;x onerror&#x3D;alert(1)&gt;';

const world = await startTestServer({
  settings: {
    operator: { name: MARKUP, email: MARKUP },
    sampleAccounts: [{ role: 'driver', name: MARKUP, email: MARKUP, password: MARKUP }],
  },
});

test('markup in names, typed text and the address stays text on the sign-in pages', async () => {
  const trip = startSignIn(world.url, { state: MARKUP, [MARKUP]: MARKUP });
  for (const answer of [
    await fetch(trip.pageUrl('authorize')),
    await fetch(trip.pageUrl('forgot')),
    await trip.submit('register', { email: MARKUP, password: MARKUP }),
  ]) {
    const html = await answer.text();
    assert.ok(html.includes(AS_TEXT), answer.url);
    assert.doesNotMatch(html, /<img/);
  }
});
