import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { LIVE_RULES, readLiveEnvironment } from '../server/environment.js';
import { matchesLock } from './install.js';
import { inRoot } from './programs.js';
import { summarise } from './summary.js';

test('an install is due when a package is missing, changed or dropped, but not for another system', () => {
  const installed = { a: { version: '1.0.0' } };
  const locked = {
    '': { name: 'root' },
    ...installed,
    forMac: { version: '1.0.0', optional: true },
  };
  assert.ok(matchesLock(locked, installed));
  assert.ok(!matchesLock({ ...locked, b: { version: '1.0.0' } }, installed));
  assert.ok(!matchesLock({ ...locked, a: { version: '1.0.1' } }, installed));
  assert.ok(!matchesLock(locked, { ...installed, dropped: { version: '1.0.0' } }));
});

test('a skipped suite says how to get it, and fails the run under CI alone', () => {
  const results = [
    { name: 'node', passed: 5, failed: 0, skipped: 0, seconds: 1 },
    { name: 'browser', passed: 0, failed: 0, skipped: 1, lacks: 'install Chromium' },
  ];
  const [atHome, underCi] = [summarise(results, false), summarise(results, true)];
  assert.match(atHome.text, /browser +skipped: install Chromium\n\n5 passed, 0 failed, 1 skipped$/);
  assert.match(underCi.text, /\n5 passed, 1 failed$/);
  assert.deepEqual([atHome.ok, underCi.ok], [true, false]);
});

test('the example settings name every variable, with values that are taken', () => {
  const example = parseEnv(
    readFileSync(inRoot('.env.example'), 'utf8').replace(/^#(?=[A-Z])/gm, ''),
  );
  assert.deepEqual(Object.keys(example).sort(), Object.keys(LIVE_RULES).sort());
  const { settings, notices } = readLiveEnvironment(example);
  assert.deepEqual([settings.payments, notices], ['stripe', []]);
});
