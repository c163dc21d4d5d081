import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createClient } from '../../demo/client.js';
import { startTestServer } from '../../testing/server.js';
import { postForm, startSignIn } from '../../testing/signIn.js';
import { createLog } from '../log.js';
import { createMailer } from '../mailer.js';
import { DEFAULT_SETTINGS } from '../settings.js';
import { TEXTS } from './pages/texts.js';

const PER_ADDRESS = 80;

const mails = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _, done) => done(/^full/.test(address) ? new Error(address) : null),
  async onData(stream, { envelope }, done) {
    const body = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
    mails.push({ to: envelope.rcptTo[0].address, link: /http:\S+/.exec(body)[0] });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
after(() => smtp.close());

const logged = [];
const { url, db, product, setClock } = await startTestServer({
  log: createLog('debug', { write: (line) => logged.push(line) }),
  mailer: createMailer({
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    from: 'post@example.no',
  }),
  settings: {
    trustProxy: 1,
    limits: { ...DEFAULT_SETTINGS.limits, signInsPerAddress: PER_ADDRESS },
  },
});

const trip = startSignIn(url);
const me = (token) => createClient(url, token).send('GET', '/api/me');

async function account(name) {
  const fields = { email: `${name}@example.no`, password: 'riktig hest på batteri' };
  await product.features.accounts.createUser(fields);
  return fields;
}

async function assertPage(pendingAnswer, status, pattern) {
  const answer = await pendingAnswer;
  const html = await answer.text();
  assert.equal(answer.status, status);
  assert.match(html, pattern);
  return html;
}

async function assertOauthError(pendingAnswer, error) {
  const answer = await pendingAnswer;
  assert.deepEqual([answer.status, (await answer.json()).error], [400, error]);
}

test('a new account gets the language of the page, and signs in however its address is typed', async () => {
  for (const language of ['nb', 'en']) {
    const inLanguage = startSignIn(url, { ui_locales: language });
    await assertPage(
      fetch(inLanguage.pageUrl('authorize')),
      200,
      RegExp(`<html lang="${language}"`),
    );
    const fields = { email: `Ny.${language}@Example.no`, password: 'blåbærsyltetøy' };
    const { body } = await me(await inLanguage.token('register', fields));
    assert.deepEqual([body.email, body.language], [`ny.${language}@example.no`, language]);
    const retyped = {
      email: ` NY.${language}@example.NO `,
      password: fields.password.normalize('NFD'),
    };
    assert.equal((await me(await trip.token('authorize', retyped))).body.id, body.id);
  }
});

test('an address stored with its å in two parts signs in after the upgrade, and takes no other', async () => {
  const lone = await account('åse'.normalize('NFD'));
  await account('pål'.normalize('NFD'));
  const twin = await account('pål');
  const { id: twinId } = (await me(await trip.token('authorize', twin))).body;
  const migration = new URL('../db/migrations/100.do.composed-emails.sql', import.meta.url);
  await db.script(await readFile(migration, 'utf8'));
  assert.equal((await me(await trip.token('authorize', lone))).body.email, 'åse@example.no');
  assert.equal((await me(await trip.token('authorize', twin))).body.id, twinId);
});

test('a code returns with the state, and works once, with its own verifier and redirect', async () => {
  const fields = await account('code');
  const redirect = await trip.submit('authorize', fields);
  assert.match(
    redirect.headers.get('Location'),
    /^naboplass:\/\/auth\?code=[\w-]+&state=a%20state$/,
  );
  const both = await Promise.all([trip.exchange(redirect), trip.exchange(redirect)]);
  assert.deepEqual(both.map(({ status }) => status).sort(), [200, 400]);

  const exchangeWith = async (changes) =>
    trip.exchange(await trip.submit('authorize', fields), changes);
  await assertOauthError(exchangeWith({ code_verifier: 'x'.repeat(43) }), 'invalid_grant');
  await assertOauthError(exchangeWith({ redirect_uri: `${url}/auth` }), 'invalid_request');
  await assertOauthError(
    trip.exchange(redirect, { grant_type: 'password', client_secret: 'x' }),
    'unauthorized_client',
  );
  await assertOauthError(fetch(`${url}/oauth/token`, { method: 'POST' }), 'invalid_request');

  const late = await trip.submit('authorize', fields);
  await db.query("update authorization_codes set expires_at = expires_at - interval '5 minutes'");
  await assertOauthError(trip.exchange(late), 'invalid_grant');
});

test('only the exact redirects and S256 are taken, and a refusal redirects nowhere', async () => {
  for (const redirect of [`${url}/auth`, `${url.replace('127.0.0.1', 'localhost')}/auth`]) {
    const page = startSignIn(url, { redirect_uri: redirect }).pageUrl('authorize');
    assert.doesNotMatch(await assertPage(fetch(page), 200, /Create account/), /sample|<script/);
  }
  const fields = await account('exact');
  for (const changes of [
    { redirect_uri: `${url}/auth/more` },
    { redirect_uri: `${url}/auth?next=1` },
    { redirect_uri: 'other://auth' },
    { client_id: 'other' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
    { response_type: 'token' },
  ]) {
    const answer = startSignIn(url, changes).submit('authorize', fields);
    await assertPage(answer, 400, RegExp(`could not start[^]*${Object.keys(changes)}`));
  }
});

test('a refused form names the fault and keeps the address, as text', async () => {
  const { email } = await account('taken');
  const register = (fields) =>
    trip.submit('register', { email, password: 'long enough', ...fields });
  await assertPage(register({}), 400, /value="taken@example.no"[^]*already has an account/);
  await assertPage(register({ password: 'short' }), 400, /needs at least 8/);
  await assertPage(register({ password: 'x'.repeat(201) }), 400, /at most 200/);
  await assertPage(register({ email: 'nul\0@example.no' }), 400, /Enter an e-mail/);
  const html = await assertPage(register({ email: '"><b>' }), 400, /value="&quot;&gt;&lt;b&gt;"/);
  assert.doesNotMatch(html, /<b>|long enough/);
});

test('revoking ends that session alone, and a suspended user is told', async () => {
  const fields = await account('revoke');
  const [phone, laptop] = [
    await trip.token('authorize', fields),
    await trip.token('authorize', fields),
  ];
  assert.equal((await postForm(`${url}/oauth/revoke`, { token: phone })).status, 200);
  assert.deepEqual([(await me(phone)).status, (await me(laptop)).status], [401, 200]);
  await assertOauthError(postForm(`${url}/oauth/revoke`, {}), 'invalid_request');

  await db.query('update users set suspended = true where email = $1', [fields.email]);
  await assertPage(trip.submit('authorize', fields), 400, /is suspended/);
});

test('ten wrong guesses lock an account from anywhere, until its password is reset', async () => {
  const fields = await account('locked');
  const guess = (_, i) =>
    trip.submit(
      'authorize',
      { ...fields, password: 'wrong' },
      { 'X-Forwarded-For': `192.0.2.${i}` },
    );
  const answers = await Promise.all(Array.from({ length: 12 }, guess));
  assert.equal(answers.filter(({ status }) => status === 400).length, 10);
  await assertPage(trip.submit('authorize', fields), 429, /Try again in 15 min/);

  await postForm(await product.features.accounts.resetLinkFor(fields.email), fields);
  assert.equal((await trip.submit('authorize', fields)).status, 303);
});

test('an address is counted as the proxy saw it, an IPv6 network as one', async () => {
  const from = async (address) =>
    (await trip.submit('authorize', {}, { 'X-Forwarded-For': address })).status;
  for (let i = 0; i < PER_ADDRESS; i += 1) {
    assert.equal(await from(`192.0.2.${i}, 2001:db8::${i}`), 400);
  }
  assert.deepEqual([await from('2001:db8:0:0:1:2:3:4'), await from('2001:db8:0:1::1')], [429, 400]);
});

test('a mailed link sets the password once, and ends every session and pending code', async () => {
  const fields = await account('forgetful');
  const token = await trip.token('authorize', fields);
  const pending = await trip.submit('authorize', fields);
  await assertPage(trip.submit('forgot', { email: 'nobody@example.no' }), 200, /Check your e-mail/);
  await assertPage(trip.submit('forgot', fields), 200, /Check your e-mail/);
  assert.deepEqual(
    mails.map(({ to }) => to),
    [fields.email],
  );

  const [{ link }] = mails;
  const password = 'et helt nytt et';
  await assertPage(fetch(link), 200, /Choose a new password/);
  await assertPage(postForm(link, { password: 'short' }), 400, /needs at least 8/);
  await assertPage(postForm(link, { password }), 200, /password is changed/);
  await assertPage(postForm(link, fields), 404, /no longer works/);
  assert.equal((await me(token)).status, 401);
  await assertOauthError(trip.exchange(pending), 'invalid_grant');
  await assertPage(trip.submit('authorize', fields), 400, /Wrong e-mail or password/);
  assert.equal((await me(await trip.token('authorize', { ...fields, password }))).status, 200);
});

test('a sign-in that is under way during a password reset gets no session', async (t) => {
  for (const [name, step] of [
    ['checking', /from users where email/],
    ['exchanging', /delete from authorization_codes where code_hash/],
  ]) {
    const fields = await account(name);
    const link = await product.features.accounts.resetLinkFor(fields.email);
    const { one } = db;
    let reset;
    const resetAfterStep = t.mock.method(db, 'one', async (statement, values) => {
      const row = await one(statement, values);
      if (step.test(statement)) await (reset ??= postForm(link, { password: 'et helt nytt et' }));
      return row;
    });
    const redirect = await trip.submit('authorize', fields);
    if (name === 'checking') await assertPage(redirect, 400, /Wrong e-mail or password/);
    else await assertOauthError(trip.exchange(redirect), 'invalid_grant');
    resetAfterStep.mock.restore();
    assert.equal((await reset).status, 200);
  }
});

test('mailed links last an hour and are rationed, and a failed mail is shown', async () => {
  const fields = await account('slow');
  for (const status of [200, 200, 200, 429]) {
    assert.equal((await trip.submit('forgot', fields)).status, status);
  }
  await setClock('2027-02-01 12:59');
  await assertPage(fetch(mails.at(-1).link), 200, /Choose a new password/);
  await setClock('2027-02-01 13:00');
  await assertPage(fetch(mails.at(-1).link), 404, /no longer works/);
  await assertPage(trip.submit('forgot', await account('full')), 503, /went wrong/);
});

test('neither the database nor the log holds a password or token, nor the log an address', async () => {
  const fields = await account('secret');
  const token = await trip.token('authorize', fields);
  const { stored } = await db.one(
    `select (select json_agg(u) from users u)::text || (select json_agg(r) from rate_limits r)
       || (select string_agg(encode(token_hash, 'escape'), '') from sessions) as stored`,
  );
  assert.doesNotMatch(stored, RegExp(`${token}|${fields.password}|192\\.0\\.2`));
  assert.match(logged.join(), /oauth\/token/);
  assert.doesNotMatch(logged.join(), RegExp(`${token}|${fields.password}|@example`));
});

test('both languages have the same texts', () => {
  const keys = (texts) =>
    Object.entries(texts).map(([key, value]) =>
      typeof value === 'object' ? [key, keys(value)] : key,
    );
  assert.deepEqual(keys(TEXTS.nb), keys(TEXTS.en));
});
