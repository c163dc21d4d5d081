import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { formatMinute } from '../../domain/format.js';
import { osloClock } from '../../domain/time.js';
import { linesIn } from './queries.js';

const BATCH = 1000;

const WORDS = {
  nb: {
    columns: [
      'Plass',
      'Fra',
      'Til',
      'Status',
      'Leiebeløp (kr)',
      'Overført (kr)',
      'Overført dato',
      'Bestilling',
    ],
    states: {
      upcoming: 'Kommende',
      waiting: 'Venter',
      transferred: 'Overført',
      refunded: 'Refundert',
    },
  },
  en: {
    columns: [
      'Space',
      'From',
      'To',
      'Status',
      'Rent (kr)',
      'Transferred (kr)',
      'Transferred on',
      'Booking',
    ],
    states: {
      upcoming: 'Upcoming',
      waiting: 'Waiting',
      transferred: 'Transferred',
      refunded: 'Refunded',
    },
  },
};

// Norwegian Excel splits on semicolons, and reads UTF-8 only after a byte order mark.
const FOR_EXCEL = {
  bom: true,
  delimiter: ';',
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  header: true,
};

const kroner = (ore) => `${Math.floor(ore / 100)},${String(ore % 100).padStart(2, '0')}`;
const date = (instant) => osloClock(instant).date.split('-').reverse().join('.');
const time = (instant) => `${date(instant)} ${formatMinute(osloClock(instant).minute)}`;

function cells(line, words) {
  const isTransferred = line.state === 'transferred';
  return [
    line.spaceTitle,
    time(line.startAt),
    time(line.endAt),
    words.states[line.state],
    kroner(line.amountOre),
    kroner(isTransferred ? line.amountOre : 0),
    isTransferred ? date(line.paidAt) : '',
    line.bookingId,
  ];
}

async function* rows(db, scope, words) {
  let last = { releaseAt: null, seq: null };
  while (last) {
    const lines = await linesIn(
      db,
      { ...scope, oldestFirst: true },
      BATCH,
      last.releaseAt,
      last.seq,
    );
    yield* lines.map((line) => cells(line, words));
    last = lines[BATCH - 1];
  }
}

/** Streams a period's lines to `output`, oldest first. */
export function writeCsv(db, scope, language, output) {
  const words = WORDS[language];
  const csv = stringify({ ...FOR_EXCEL, columns: words.columns });
  return pipeline(Readable.from(rows(db, scope, words)), csv, output);
}
