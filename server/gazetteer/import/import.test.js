import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import yazl from 'yazl';
import { distanceM } from '../../../domain/geo.js';
import { openTestDatabase } from '../../../testing/database.js';
import { migrate } from '../../db/migrate.js';
import { createLog } from '../../log.js';
import { UsageError } from '../../usageError.js';
import { importSources } from './index.js';

const db = await openTestDatabase(createLog('error'));
await migrate(db, 'demo');
const folder = await mkdtemp(path.join(tmpdir(), 'naboplass-import-test-'));
const served = new Map();
const server = createServer((req, res) => {
  if (served.has(req.url)) served.get(req.url)(res);
  else res.writeHead(404).end();
}).listen(0, '127.0.0.1');
await once(server, 'listening');
const baseUrl = `http://127.0.0.1:${server.address().port}/files`;

beforeEach(() => db.script('delete from addresses; delete from places where town is not null'));
after(async () => {
  server.close();
  await db.close();
  await rm(folder, { recursive: true });
});

const PLAIN_HEADER = 'street,number,letter,postcode,post_town,lat,lon';
const plain = (...rows) => [PLAIN_HEADER, ...rows].join('\n');
const SAMPLE = plain('Prøveveien,1,,0155,OSLO,59.91,10.75', 'Prøveveien,2,b,0155,OSLO,59.92,10.76');
const SAMPLE_STORED = [
  'Prøveveien 1, 0155 Oslo 59.91 10.75',
  'Prøveveien 2B, 0155 Oslo 59.92 10.76',
];

const kartverket = (...rows) =>
  [
    '\uFEFFkommunenavn;adressetype;adressenavn;nummer;bokstav;EPSG-kode;Nord;Øst;postnummer;poststed;grunnkretsnavn;tettstednavn',
    ...rows,
  ].join('\r\n');
const kartverketRow = (number, position, street = 'Testgata') =>
  `PRØVEDAL;vegadresse;${street};${number};;${position};5003;BERG I DAL;Øvre krets;Tettbyen`;

function zipped(entries, options) {
  const zip = new yazl.ZipFile();
  for (const [name, text] of Object.entries(entries))
    zip.addBuffer(Buffer.from(text), name, options);
  zip.end();
  return buffer(zip.outputStream);
}

async function file(name, content) {
  await writeFile(path.join(folder, name), content);
  return path.join(folder, name);
}

async function load(sources, options) {
  const lines = [];
  const report = (line) => lines.push(line);
  const counts = await importSources(db, [sources].flat(), { baseUrl, report, ...options });
  return { counts, faults: lines.flatMap((line) => /line \d+: .*/.exec(line) ?? []) };
}

const addressRows = () => db.query('select * from addresses order by street, number');
const stored = async () =>
  (await addressRows()).map(
    (a) => `${a.street} ${a.number}${a.letter}, ${a.postcode} ${a.town} ${a.lat} ${a.lon}`,
  );
const derived = async () =>
  (await db.query('select * from places where town is not null order by kind, name')).map(
    ({ kind, name, size }) => `${kind} ${name} ${size}`,
  );

const assertFails = (sources, message, options) =>
  assert.rejects(load(sources, options), (error) => {
    assert.ok(error instanceof UsageError, error.stack);
    assert.match(error.message, message);
    return true;
  });

test('plain, gz and zip files give the same addresses, and a rerun adds nothing', async () => {
  const files = [
    await file('a.csv', SAMPLE),
    await file('a.csv.gz', gzipSync(SAMPLE)),
    await file('a.ZIP', await zipped({ 'readme.txt': 'Sample', 'a/a.csv': SAMPLE })),
  ];
  for (const sources of [...files, files]) {
    await load(sources);
    assert.deepEqual(await stored(), SAMPLE_STORED);
    assert.deepEqual(await derived(), ['postcode 0155 2', 'street Prøveveien 2']);
  }
});

test('a file as a spreadsheet saves it gives the same addresses', async () => {
  const saved = [
    'Våre adresser;;;;;;',
    '',
    '"Post town";Street;Number;Lat;Lon;Postcode;Note',
    ' oslo ;Prøveveien;1.0;59,91;10,75;155;"two\r\nlines; quoted"',
    ';;;;;;',
    'Oslo.;Prøveveien;2 b;５９,９２;10,76;0155;;;',
  ];
  const { faults } = await load(await file('saved.csv', saved.join('\r\n')));
  assert.deepEqual([await stored(), faults], [SAMPLE_STORED, []]);
});

test("Kartverket's rows are read in each coordinate system, and their areas derived", async () => {
  const rows = kartverket(
    kartverketRow(1, '4258;60;9'),
    kartverketRow(2, '25832;6,651,411.19;500.000,00'),
    kartverketRow(3, '25833;6666593.57;165640.33'),
    kartverketRow(4, '25833;6734354;-32000', '"Vest" gate'),
    'PRØVEDAL;matrikkeladresse;;;;4258;60;9;5003;BERG I DAL;;',
  );
  const { counts } = await load(await file('k.csv', rows));
  assert.deepEqual(counts, { addresses: 4, withoutStreet: 1, badRows: 0 });
  const [westCoast, ...samePlace] = await addressRows();
  for (const address of samePlace) assert.ok(distanceM(address, { lat: 60, lon: 9 }) < 0.5);
  assert.ok(distanceM(westCoast, { lat: 60.39, lon: 5.32 }) < 2000);
  assert.deepEqual(await derived(), [
    'neighbourhood Tettbyen 4',
    'neighbourhood Øvre krets 4',
    'postcode 5003 4',
    'street "Vest" gate 1',
    'street Testgata 3',
    'town Berg i Dal 4',
  ]);
});

test('a row in the UTM zone of Finnmark lands where PROJ puts it', async () => {
  await load(await file('35.csv', kartverket(kartverketRow(1, '25835;7768690.11;614473.71'))));
  assert.ok(distanceM((await addressRows())[0], { lat: 70, lon: 30 }) < 0.5);
});

test('bad rows are reported by line and cause, and the rest are imported', async () => {
  const rows = [
    '"Two\nlines",1,,0155,Oslo,59.9,10.7',
    'Feilveien,tolv,,0155,Oslo,59.9,10.7',
    '',
    'Feilveien,1,,01555,Oslo,59.9,10.7',
    'Feilveien,1,,0155,Oslo,10.7,59.9',
    'Feilveien,1,,0155,Oslo,59,9,10,7',
    'Feilveien,1,,0155,Oslo,59.9',
  ];
  const { counts, faults } = await load(await file('bad.csv', [SAMPLE, ...rows].join('\n')));
  assert.deepEqual(faults, [
    'line 4: street is "Two\\nlines"; expected one line of at most 100 printable characters',
    'line 6: number is "tolv"; expected a house number',
    'line 8: postcode is "01555"; expected four digits',
    'line 9: latitude 10.7, longitude 59.9 is outside Norway; are the two swapped?',
    'line 10: has 9 fields under 7 columns; quote any value that holds ","',
    'line 11: lon is empty; expected a number',
  ]);
  assert.deepEqual([counts.badRows, await stored()], [6, SAMPLE_STORED]);
});

test('a later file moves an address and keeps the others, unless it replaces them', async () => {
  await load(await file('a.csv', SAMPLE));
  const later = await file('later.csv', plain('Prøveveien,1,,0156,Oslo,59.8,10.7'));
  const moved = 'Prøveveien 1, 0156 Oslo 59.8 10.7';
  await load(later);
  assert.deepEqual(await stored(), [moved, SAMPLE_STORED[1]]);
  await load(later, { replace: true });
  assert.deepEqual(await stored(), [moved]);
  assert.deepEqual(await derived(), ['postcode 0156 1', 'street Prøveveien 1']);
});

test('a source that cannot be read says why and leaves the old data whole', async () => {
  await load(await file('a.csv', SAMPLE));
  const places = await derived();
  const many = plain(
    ...Array.from({ length: 3000 }, (_, i) => `Lang vei,${i + 1},,0155,Oslo,59.9,10.7`),
  );
  const good = await file('many.csv', many);
  const archive = await zipped({ 'a.csv': SAMPLE }, { compress: false });
  archive.write('7', archive.indexOf('59.91'));
  const broken = [
    ['latin1.csv', Buffer.from(SAMPLE, 'latin1'), /not UTF-8/],
    ['utf16.csv', Buffer.from(`\uFEFF${SAMPLE}`, 'utf16le'), /not UTF-8/],
    ['cut.gz', gzipSync(many).subarray(0, -20), /unexpected end/],
    ['damaged.zip', archive, /damaged/],
    ['text.zip', SAMPLE, /not a zip file/],
    ['empty.csv', '', /no header/],
    ['header.csv', PLAIN_HEADER, /no usable address/],
    ['lacking.csv', SAMPLE.replace('lat,', 'y,'), /lacks lat/],
    ['twice.csv', SAMPLE.replace('letter', 'lat'), /two columns named lat/],
    ['quote.csv', `${SAMPLE}\n"${many}`, /Max Record Size/],
  ];
  for (const [name, content, message] of broken) {
    await assertFails([good, await file(name, content)], message, { replace: true });
  }
  await assertFails(folder, /directory/);
  assert.deepEqual([await stored(), await derived()], [SAMPLE_STORED, places]);
});

const serve = (area, answer) =>
  served.set(`/files/Basisdata_${area}_4258_MatrikkelenAdresse_CSV.zip`, answer);

test('a municipality is downloaded by name or number, and so is the country', async () => {
  const areas = {
    norge: '0000_Norge',
    301: '0301_Oslo',
    TROMSOE: '5501_Tromso',
    'øvre eiker': '3314_Ovre_Eiker',
    '1515_Herøy': '1515_Heroy',
  };
  for (const [typed, area] of Object.entries(areas)) {
    const archive = await zipped({
      'x/matrikkelenAdresse.csv': kartverket(kartverketRow(1, '4258;60;9', area)),
    });
    serve(area, (res) => res.end(archive));
    await load(typed, { replace: true });
    assert.deepEqual(await stored(), [`${area} 1, 5003 Berg i Dal 60 9`]);
  }
});

test('an unknown or shared name, a missing download and a broken one are explained', async () => {
  await assertFails('adresser.csv', /neither a file, a municipality nor norge/);
  await assertFails('Herøy', /1818_Heroy or 1515_Heroy/);
  await assertFails('Halden', /3101_Halden.*answered 404/);
  serve('4601_Bergen', (res) =>
    res.writeHead(200, { 'Content-Length': 99 }).write('PK', () => res.destroy()),
  );
  await assertFails('Bergen', /Could not download/);
});
