import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceHours } from '../price.js';
import { parse } from './fields.js';
import { spaceFormSchema } from './space.js';

function read(field, typed) {
  try {
    return parse(spaceFormSchema.pick([field]), { [field]: typed })[field];
  } catch (refusal) {
    return refusal.extra.fields[field];
  }
}

function assertReads(field, expected) {
  const results = Object.keys(expected).map((typed) => [typed, read(field, typed)]);
  assert.deepEqual(Object.fromEntries(results), expected);
}

test('the form reads a price as people type it, or says why not', () => {
  assertReads('priceOrePerHour', {
    '19,90': 1990,
    '19.90': 1990,
    20: 2000,
    '20 kr': 2000,
    '20,-': 2000,
    '1 000': 100_000,
    0: 0,
    '12,345': 'ambiguous_number',
    '1.000': 'ambiguous_number',
    '-20': 'negative',
    '2,99': 'price_too_low',
    1001: 'too_large',
    tjue: 'not_a_price',
    '': 'required',
  });
});

test('a typed price gives its fee to the øre', () => {
  const priceOrePerHour = read('priceOrePerHour', '19,95');
  assert.deepEqual(priceHours({ priceOrePerHour, platformFeePct: 10 }, 1), {
    rentOre: 1995,
    feeOre: 200,
    totalOre: 2195,
  });
});

test('a limit is typed in centimetres or metres, and blank is no limit', () => {
  assertReads('maxHeightCm', { 210: 210, '2,1 m': 210, 2.1: 210, '': null, høy: 'not_a_size' });
});
