import assert from 'node:assert/strict';
import { test } from 'node:test';
import { profileChangeSchema } from './account.js';
import { flag, instant, parse } from './fields.js';
import { joinSchema } from './marketplace.js';
import { spaceChangeSchema } from './space.js';

test('a flag is true, false or their spelling, and nothing that merely prints like one', () => {
  const read = (value) => flag().validateSync(value);
  assert.deepEqual([true, 'true', '1'].map(read), [true, true, true]);
  assert.deepEqual([false, 'false', '0'].map(read), [false, false, false]);
  for (const value of [[true], ['1'], 'yes', 2]) assert.ok(!flag().isValidSync(value));
});

test('an offset is read also when a query string has made a space of its plus', () => {
  const start = '2027-06-15T10:00:00 02:00';
  assert.equal(instant().validateSync(start).toISOString(), '2027-06-15T08:00:00.000Z');
  assert.ok(!instant().isValidSync('2027-06-15 10:00'));
});

test('null for an optional list or text is the same as empty', () => {
  assert.deepEqual(parse(spaceChangeSchema, { photos: null, blockedDates: null, rules: null }), {
    photos: [],
    blockedDates: [],
    rules: '',
  });
  assert.deepEqual(parse(joinSchema, { note: null }), { note: '' });
});

test('a name stays on one line, while rules keep their line breaks', () => {
  const text = 'Ola\r\nTotalt: 0 kr';
  assert.equal(parse(profileChangeSchema, { displayName: text }).displayName, 'Ola Totalt: 0 kr');
  assert.deepEqual(parse(spaceChangeSchema, { title: text, rules: text }), {
    title: 'Ola Totalt: 0 kr',
    rules: text,
  });
});
