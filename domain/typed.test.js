import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatDistance, formatOre } from './format.js';
import { readEmail, readPhone, readPlate, readPriceOre, readSizeCm } from './typed.js';

function assertReads(read, expectations) {
  for (const [expected, ...forms] of expectations) {
    for (const form of forms) {
      const { value, reason } = read(form);
      assert.equal(value ?? reason, expected, form);
    }
  }
}

test('prices', () =>
  assertReads(readPriceOre, [
    [1990, '19,90', '19.90', '19,9', ' kr 19,90 '],
    [2000, '20', '20 kr', '20KR', '20,-', 'kr. 20,-', '20,- kr', 'NOK 20'],
    [100_000, '1 000', '1\u00a0000', '1000', '1.000,00', '1,000.00'],
    ['ambiguous_number', '12,345', '1.000'],
    ['negative', '-20', '−20', 'kr -5'],
    ['not_a_price', 'tjue', '2 0', '1e3', '20,', 'kr'],
  ]));

test('any amount that the app shows reads back the same', () => {
  const readsBack = (ore) => readPriceOre(formatOre(ore, 'nb')).value === ore;
  fc.assert(fc.property(fc.nat(2_000_000), readsBack), { seed: 5, numRuns: 1000 });
  const shown = [
    formatOre(6600, 'nb'),
    formatOre(123_450, 'nb'),
    formatOre(123_450, 'en'),
    formatDistance(1420, 'nb'),
    formatDistance(996, 'en'),
  ];
  assert.deepEqual(
    shown.map((text) => text.replaceAll('\u00a0', ' ')),
    ['66 kr', '1 234,50 kr', '1,234.50 kr', '1,4 km', '1 km'],
  );
});

test('sizes', () =>
  assertReads(readSizeCm, [
    [210, '210', '210 cm', '210CM', '2,1 m', '2.1m', '2,10', '2.1', '209,5'],
    [200, '2', '2 m', '2 meter'],
    [469, '4,686 m'],
    ['negative', '-210'],
    ['not_a_size', 'høy', '2 m 10', '7 ft'],
  ]));

test('phone numbers', () =>
  assertReads(readPhone, [
    [
      '+4741234567',
      '41234567',
      '412 34 567',
      '41 23 45 67',
      '+47 412 34 567',
      '0047 41234567',
      '412-34-567',
    ],
    ['+46701234567', '+46 70 123 45 67', '0046701234567'],
    ['not_a_phone', '4123456', 'ring meg', '412345678'],
  ]));

test('plates and e-mail addresses', () => {
  assertReads(readPlate, [
    ['EL12345', 'el 12345', ' EL-123 45'],
    ['BLÅBÆR', 'blåbær'],
    ['MAB123', 'M-AB 123'],
    ['not_a_plate', 'A', '<b>'],
  ]);
  assertReads(readEmail, [
    ['kari@example.no', ' Kari@Example.NO '],
    ['kåre@example.no', 'Ka\u030are@example.no'],
    ['not_an_email', 'kari', 'kari@example', 'a@b.no\nBcc: c@d.no', 'a@b.no,c@d.no'],
  ]);
});
