// Values to put in a field's place, by the kind of value that belongs there.
import fc from 'fast-check';
import { writeCursor } from '../../server/http/paging.js';

/** JSON that JSON.stringify cannot write. */
export class RawJson {
  constructor(text) {
    this.text = text;
  }
}

const pick = fc.constantFrom;
const word = fc.stringMatching(/^[a-zæøå]{3,8}$/).map((letters) => `x${letters}`);
const within = (arbitrary) => fc.tuple(word, arbitrary, word).map((parts) => parts.join(''));

export const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

const nul = within(pick('\0', '\0\0', '\u001b'));
const overlong = fc.integer({ min: 2001, max: 4000 }).map((length) => '9'.repeat(length));
const anyText = [nul, overlong];

const impossibleDay = pick('2027-02-29', '2027-04-31', '2027-13-01', '2027-00-10', '0000-01-01');
const impossibleTime = pick('24:00:00Z', '10:60:00Z', '10:00:61Z', '10:00:00', '10:00:00+99:00');

const BAD_TEXT = {
  text: anyText,
  password: [overlong],
  choice: [...anyText, word, pick('__proto__', 'constructor', 'toString')],
  flag: [...anyText, word],
  number: [...anyText, word, pick('NaN', 'Infinity', '1e999', '0x10', '1 2', '--1')],
  id: [...anyText, word, fc.uuid().map((id) => `${id}' or '1'='1`)],
  date: [...anyText, impossibleDay],
  instant: [
    ...anyText,
    impossibleDay.map((day) => `${day}T10:00:00Z`),
    impossibleTime.map((time) => `2027-02-08T${time}`),
    pick('+275760-09-13T00:00:00Z', '9999-12-31T23:59:59Z', '2027-02-08', 'infinity'),
  ],
  cursor: [
    ...anyText,
    word,
    pick([], {}, null, [null], [[1]], ['\0', '\0'], ['2027-02-30T00:00Z', 1]).map(writeCursor),
  ],
  list: anyText,
  object: anyText,
};

const hugeNumber = fc.oneof(
  pick(2 ** 31, -(2 ** 31), 2 ** 53, 2 ** 63),
  fc.double({ min: 1e10, noNaN: true, noDefaultInfinity: true }),
);

const BAD_JSON = [
  within(pick('\ud800', '\udfff', '\udc00\ud800')),
  hugeNumber,
  pick('1e999', '-1e999').map((text) => new RawJson(text)),
  pick('toString', 'valueOf', 'constructor', '__proto__').map(
    (name) => new RawJson(`{"${name}":{"length":1e9}}`),
  ),
  pick({ toString: null, valueOf: null }, [{ toString: 1 }]),
  fc.integer({ min: 10, max: 8000 }).map((depth) => new RawJson(nested(depth))),
];

/** Families of values that a field must refuse. In a query or a form every value is text. */
export function badValues({ kind, example }, isJson) {
  if (!isJson) return [...BAD_TEXT[kind], ...(kind === 'number' ? [hugeNumber] : [])];
  const wrongTypes = [pick([example]), pick(kind === 'flag' ? 2 : true)];
  const tooMany = kind === 'list' ? [pick(Array(2000).fill(0))] : [];
  return [...BAD_TEXT[kind], ...BAD_JSON, ...wrongTypes, ...tooMany];
}

const INSTANTS = ['2000-01-01T00:00+14:00', '2999-12-31T23:59:59.999999999-14:59'];
const KEYS = [0, -1, 0.5, 2 ** 31, -(2 ** 53 - 1), 1e308, 5e-324, '', '%\\', ...INSTANTS];
const SOME_ID = '00000000-0000-0000-0000-000000000000';

const EXTREMES = {
  text: [' ', '%_\\', "'; --", '$1 $& ${path}', '\u202e🚗\u0301', 'İß'.repeat(30), '9'.repeat(40)],
  number: [0, -1, 5e-324, 1e-200, 0.05, 50, 85, -85, 90, 180, -180, 1440, 2000, 2999, 2 ** 31 - 1],
  id: [SOME_ID],
  instant: [...INSTANTS, '2027-03-28T02:30+01:00'],
  date: ['2000-01-01', '2999-12-31'],
  list: [[]],
  object: [{}],
  cursor: KEYS.flatMap((first) =>
    [[2 ** 53 - 1, 2 ** 53 - 1], [SOME_ID]].map((rest) => writeCursor([first, ...rest])),
  ),
};

/** Well-formed values at the far ends of a kind, which a field may take or refuse. */
export const extremeValues = ({ kind }) => [undefined, null, '', ...(EXTREMES[kind] ?? [])];
