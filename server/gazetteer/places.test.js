import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertRefused, startTestServer } from '../../testing/server.js';

const world = await startTestServer();
const { gazetteer } = world.product.features;
const user = await world.user();

const OSLO = { lat: 59.92, lon: 10.75 };
const TROMSO = { lat: 69.65, lon: 18.95 };

/** Sample houses 1 to 24 and 12B, running east from `start`, with the even side 22 m north. */
function street(name, postcode, town, start, fields) {
  const house = (number, letter) => ({
    ...fields,
    street: name,
    number,
    letter,
    postcode,
    post_town: town,
    lat: start.lat + (number % 2 ? 0 : 0.0002),
    lon: start.lon + number * 0.0002 + (letter ? 0.0001 : 0),
  });
  return [...Array.from({ length: 24 }, (_, i) => house(i + 1)), house(12, 'B')];
}

const inOslo = [
  'Storgata',
  'Karl Johans gate',
  'Blåbærsvingen',
  '17. mai-plassen',
  'Brygge 2',
  'Schweigaards allé',
  'Nedre Møllerveien',
].flatMap((name, i) =>
  street(
    name,
    '0155',
    'OSLO',
    { ...OSLO, lat: OSLO.lat + i * 0.001 },
    { neighbourhood: 'Prøveløkka' },
  ),
);
await gazetteer.addAddresses([
  ...inOslo,
  ...street('Storgata', '9008', 'TROMSØ', TROMSO),
  ...street('Gobakkvegen', '2410', 'HERNES', { lat: 61, lon: 11.5 }).map((house) => ({
    ...house,
    number: house.number + 414 + (house.number === 1 ? 1000 : 0),
  })),
]);

const suggest = async (q, centre) => (await user.get('/api/places', { q, ...centre })).items;
const labels = async (q, centre) => (await suggest(q, centre)).map(({ label }) => label);

async function assertFirst(label, ...queries) {
  for (const query of queries) assert.equal((await labels(query))[0], label, query);
}

test('an address comes with its label, parts and position', async () => {
  const [first] = await suggest('Storgata 5, Oslo');
  assert.deepEqual(first, {
    label: 'Storgata 5, Oslo',
    kind: 'address',
    name: 'Storgata 5',
    detail: '0155 Oslo',
    location: { lat: 59.92, lon: 10.751 },
  });
});

test('street types may be respelled, abbreviated, joined or apart', async () => {
  await assertFirst('Karl Johans gate 22, Oslo', 'karl johans gt 22', 'Karl Johansgate 22, oslo');
  await assertFirst(
    'Karl Johans gate 22, Oslo',
    'KARLJOHANSGATEN22',
    'johans gate 22',
    'karl johan 22',
  );
  await assertFirst('Gobakkvegen 438, Hernes', 'gobakkveien 438', 'gobakk vn. 438', 'gobakkv 438');
});

test('Norwegian letters and accents may be typed in ASCII', async () => {
  await assertFirst(
    'Blåbærsvingen 3, Oslo',
    'blaabaersvingen 3',
    'blabarsvingen 3',
    'blåbærsvingen 3'.normalize('NFD'),
  );
  await assertFirst('Schweigaards allé 3, Oslo', 'schweigårds alle 3');
  await assertFirst('Nedre Møllerveien 3, Oslo', 'nedre moellervei 3', 'Nedre Möllerveien 3');
});

test('a house letter may stand apart, and the rest of a postal address is ignored', async () => {
  await assertFirst('Storgata 12B, Oslo', 'storgata 12 b', 'Storgata 12b oslo', '12B Storgata');
  await assertFirst('Storgata 12B, Oslo', 'Storgata 12B H0203, N-0155 Oslo, Norge');
  await assertFirst(
    'Storgata 12, Oslo',
    'Storgata 12-14',
    'storgata nr. 12',
    'storgata 12 bakgården',
    'storgata 12x',
  );
  assert.deepEqual((await labels('storgata 12 oslo')).slice(0, 2), [
    'Storgata 12, Oslo',
    'Storgata 12B, Oslo',
  ]);
});

test('a house number that does not exist gives the street, marked as one', async () => {
  const [{ label, kind }] = await suggest('storgata 999');
  assert.deepEqual([label, kind], ['Storgata, Oslo', 'street']);
});

test('digits in a name, and a house number that looks like a postcode, are told apart', async () => {
  await assertFirst('17. mai-plassen 4, Oslo', '17. mai-plassen 4', '17 mai plassen 4 oslo');
  await assertFirst('Brygge 2 7, Oslo', 'brygge 2 7');
  await assertFirst('Gobakkvegen 1415, Hernes', 'gobakkvegen 1415', 'gobakkvegen 1415 2410');
});

test('the nearest comes first, unless a town or postcode is typed', async () => {
  assert.deepEqual(await labels('storgata 5', TROMSO), ['Storgata 5, Tromsø', 'Storgata 5, Oslo']);
  assert.equal((await labels('storgata 5 prøveløkka', TROMSO))[0], 'Storgata 5, Oslo');
  await assertFirst(
    'Storgata 5, Tromsø',
    'storgata 5 tromso',
    'Tromsø, Storgata 5',
    'storgata 5 trom',
  );
  await assertFirst(
    'Storgata 5, Tromsø',
    '9008 storgata 5',
    'storgata 5, 9008',
    'storgata 5 trmosø',
  );
});

test('one typo is forgiven, wherever it is', () =>
  assertFirst(
    'Storgata 5, Oslo',
    'torgata 5',
    'storgaata 5',
    'storgatu 5',
    'stograta 5',
    'tsorgata 5',
  ));

test('postcodes, neighbourhoods and the bundled towns are found as they are typed', async () => {
  const first = async (q) => (await suggest(q)).map(({ kind, label }) => `${kind} ${label}`)[0];
  assert.equal(await first('0155'), 'postcode 0155 Oslo');
  assert.equal(await first('prøvel'), 'place Prøveløkka, Oslo');
  assert.equal(await first('hernes'), 'place Hernes');
  assert.equal(await first('alesund'), 'place Ålesund');
  assert.equal(await first('ka'), 'street Karl Johans gate, Oslo');
  assert.equal((await labels('oslo')).filter((label) => label === 'Oslo').length, 1);
});

test('addresses added later are found at once, and the towns are stored once', async () => {
  assert.deepEqual(await labels('nykommerstien 1'), []);
  await gazetteer.addAddresses(
    street('Nykommerstien', '5003', 'Bergen', { lat: 60.39, lon: 5.32 }),
  );
  await gazetteer.ensureTowns();
  await assertFirst('Nykommerstien 1, Bergen', 'nykommerstien 1');
  assert.equal((await world.db.one("select count(*) from places where name = 'Bergen'")).count, 1);
});

test('any text gets an answer within the limit', async () => {
  const pieces = fc.constantFrom(
    'stor',
    'gata',
    ' ',
    '0155',
    '99999999999',
    'b',
    '%',
    "'",
    '\\',
    '🚗',
    'İ',
    'constructor',
  );
  await fc.assert(
    fc.asyncProperty(fc.array(pieces, { maxLength: 10 }), async (parts) => {
      const { items } = await user.get('/api/places', { q: parts.join(''), limit: 3 });
      assert.ok(items.length <= 3);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('bad input is refused by field, and visitors are refused', async () => {
  const refused = (path, fields) => assertRefused(user.send('GET', path), 400, 'invalid', fields);
  await refused('/api/places', { q: 'required' });
  await refused(`/api/places?q=${'a'.repeat(121)}`, { q: 'too_long' });
  await refused('/api/places?q=oslo&lat=60', { lon: 'required' });
  await refused('/api/places/reverse?lat=91&lon=x', { lat: 'too_large', lon: 'invalid' });
  await refused('/api/places/backdrop?south=60&north=59&west=10&east=11', { north: 'too_small' });
  await assertRefused(world.visitor.send('GET', '/api/places?q=oslo'), 401, 'unauthenticated');
});

test('a pin gets the nearest address, else a place nearby, else nothing', async () => {
  const at = async (lat, lon) => (await user.get('/api/places/reverse', { lat, lon })).place;
  const { label, distanceM } = await at(59.9199, 10.751);
  assert.deepEqual([label, distanceM], ['Storgata 5, Oslo', 11]);
  assert.equal((await at(59.93, 10.75)).label, 'Prøveløkka, Oslo');
  assert.equal(await at(66, 2), null);
  assert.equal(await at(90, 180), null);
});

test('an area is described without a house number', async () => {
  assert.equal(await gazetteer.describeArea({ lat: 59.92, lon: 10.751 }), 'Storgata, Oslo');
  assert.equal(await gazetteer.describeArea({ lat: 59.93, lon: 10.75 }), 'Prøveløkka, Oslo');
  assert.equal(await gazetteer.describeArea({ lat: 66, lon: 2 }), null);
});

const backdrop = (south, west, north, east) =>
  user.get('/api/places/backdrop', { south, west, north, east });

test('close in, the backdrop has houses and a named line between the two sides', async () => {
  const { streets, streetNames, addresses } = await backdrop(59.9195, 10.7509, 59.9205, 10.7529);
  const [[line]] = streets.map(({ lines }) => lines);
  assert.equal(streets.length, 1);
  assert.ok(
    line.every(([lat]) => Math.abs(lat - 59.9201) < 0.00003),
    JSON.stringify(line),
  );
  assert.deepEqual(
    streetNames.map(({ name, angle }) => [name, Math.abs(angle) <= 2]),
    [['Storgata', true]],
  );
  assert.equal(addresses.map(({ number }) => number).join(' '), '5 6 7 8 9 10 11 12 13 14 12B');
});

test('far out, the backdrop has only a few towns, the largest first', async () => {
  const { places, ...rest } = await backdrop(57, 4, 71, 31);
  assert.deepEqual(rest, { streets: [], streetNames: [], addresses: [] });
  assert.deepEqual(
    places.slice(0, 3).map(({ name }) => name),
    ['Oslo', 'Bergen', 'Trondheim'],
  );
  assert.ok(places.length <= 30);
  assert.equal((await backdrop(-90, -180, 90, 180)).places[0].name, 'Oslo');
});
