// Turns the fields of one row, in either format, into an address.
import proj4 from 'proj4';
import { roundDegrees } from '../../../domain/plane.js';

const MAX_NAME_LENGTH = 100;
const SMALL_WORDS = new Set(['i', 'på', 'og', 'ved']);

/** The mainland, Svalbard and Jan Mayen. */
const NORWAY = { south: 57, west: -10, north: 81.5, east: 35 };

function fromUtm(zone) {
  const projection = proj4(`+proj=utm +zone=${zone} +ellps=GRS80 +units=m`);
  return (eastNorth) => projection.inverse(eastNorth);
}

const TO_LON_LAT = new Map([
  ['4258', (lonLat) => lonLat],
  ['25832', fromUtm(32)],
  ['25833', fromUtm(33)],
  ['25835', fromUtm(35)],
]);

/** A row that cannot be an address. The import reports it and goes on. */
export class BadRow extends Error {}

const trimmed = (value) =>
  String(value ?? '')
    .replaceAll('´', "'")
    .normalize('NFKC')
    .trim();

/** A whole number as spreadsheets write it, `25 833` or `25833.0`, without the trimmings. */
const bareNumber = (value) => trimmed(value).replace(/ (?=\d{3}\b|\D)|[.,]00?$/g, '');

function refuse(column, value, expected) {
  const shown = JSON.stringify(trimmed(value).slice(0, 40));
  throw new BadRow(`${column} is ${trimmed(value) ? shown : 'empty'}; expected ${expected}`);
}

function optionalName(row, column) {
  const name = trimmed(row[column]).replace(/[ \t]+/g, ' ');
  if (name.length > MAX_NAME_LENGTH || /\p{Cc}/u.test(name)) {
    refuse(column, name, `one line of at most ${MAX_NAME_LENGTH} printable characters`);
  }
  return name || null;
}

const requiredName = (row, column) => optionalName(row, column) ?? refuse(column, '', 'a name');

/** "BERG I ØSTFOLD" as "Berg i Østfold". */
const townCase = (name) =>
  name
    ?.toLowerCase()
    .replace(/[.,]$/, '')
    .replace(/\p{L}+/gu, (word, at) =>
      at > 0 && SMALL_WORDS.has(word) ? word : word[0].toUpperCase() + word.slice(1),
    ) ?? null;

function house(row, numberColumn, letterColumn) {
  const [, digits, ownLetter] =
    /^(\d{1,5})(\p{L}?)$/u.exec(bareNumber(row[numberColumn])) ??
    refuse(numberColumn, row[numberColumn], 'a house number');
  const letter = (trimmed(row[letterColumn]) || ownLetter).toUpperCase();
  if (!/^\p{L}?$/u.test(letter)) refuse(letterColumn, row[letterColumn], 'one letter or nothing');
  return { number: Number(digits), letter };
}

// Spreadsheets drop the leading zeros.
function postcode(row, column) {
  const [, digits] =
    /^(\d{1,4})$/.exec(bareNumber(row[column])) ?? refuse(column, row[column], 'four digits');
  return digits.padStart(4, '0');
}

// Before a decimal mark of the other kind, a comma or point can only part thousands.
const THOUSANDS_MARK = /,(?=(\d{3},)*\d{3}\.\d+$)|\.(?=(\d{3}\.)*\d{3},\d+$)/g;

function coordinate(row, column) {
  const text = trimmed(row[column])
    .replace(THOUSANDS_MARK, '')
    .replace(',', '.')
    .replace('−', '-')
    .replace(/\s/g, '');
  return /^[-+]?\d+(\.\d+)?(e[-+]?\d+)?$/i.test(text)
    ? Number(text)
    : refuse(column, row[column], 'a number');
}

function inNorway([lon, lat]) {
  if (lat >= NORWAY.south && lat <= NORWAY.north && lon >= NORWAY.west && lon <= NORWAY.east) {
    return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
  }
  throw new BadRow(`latitude ${lat}, longitude ${lon} is outside Norway; are the two swapped?`);
}

export const readPlainAddress = (row) => ({
  street: requiredName(row, 'street'),
  ...house(row, 'number', 'letter'),
  postcode: postcode(row, 'postcode'),
  town: townCase(requiredName(row, 'post_town')),
  neighbourhood: optionalName(row, 'neighbourhood'),
  ...inNorway([coordinate(row, 'lon'), coordinate(row, 'lat')]),
});

/** Null for a property that has a land register number in place of a street. */
export function readKartverketAddress(row) {
  if (trimmed(row.adressetype).toLowerCase() === 'matrikkeladresse') return null;
  const toLonLat =
    TO_LON_LAT.get(bareNumber(row.epsg_kode).replace(/\D/g, '')) ??
    refuse('EPSG-kode', row.epsg_kode, [...TO_LON_LAT.keys()].join(', '));
  return {
    street: requiredName(row, 'adressenavn'),
    ...house(row, 'nummer', 'bokstav'),
    postcode: postcode(row, 'postnummer'),
    town: townCase(requiredName(row, 'poststed')),
    municipality: townCase(optionalName(row, 'kommunenavn')),
    neighbourhood: optionalName(row, 'grunnkretsnavn'),
    settlement: optionalName(row, 'tettstednavn'),
    ...inNorway(toLonLat([coordinate(row, 'øst'), coordinate(row, 'nord')])),
  };
}
