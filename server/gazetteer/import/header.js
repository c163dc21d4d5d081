import { parse } from 'csv-parse/sync';
import { UsageError } from '../../usageError.js';
import { readKartverketAddress, readPlainAddress } from './rows.js';

const DELIMITERS = [';', ',', '\t', '|'];
const MOST_LINES_ABOVE = 20;

const FORMATS = [
  {
    required: ['adressenavn', 'nummer', 'epsg_kode', 'nord', 'øst', 'postnummer', 'poststed'],
    optional: ['bokstav', 'adressetype', 'kommunenavn', 'grunnkretsnavn', 'tettstednavn'],
    read: readKartverketAddress,
    // Kartverket quotes nothing, so a quotation mark in its own files is part of a name.
    isUnquoted: (line, delimiter) => delimiter === ';' && !line.includes('"'),
  },
  {
    required: ['street', 'number', 'postcode', 'post_town', 'lat', 'lon'],
    optional: ['letter', 'neighbourhood'],
    read: readPlainAddress,
    isUnquoted: () => false,
  },
];

/** "Post town", "post-town" and "postTown" are one column. */
const columnKey = (title) =>
  title
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

function* guessesFor(line, linesAbove) {
  for (const delimiter of DELIMITERS) {
    const [titles = []] = parse(line, {
      delimiter,
      relax_quotes: true,
      skip_records_with_error: true,
    });
    const keys = titles.map(columnKey);
    for (const format of FORMATS) {
      const missing = format.required.filter((column) => !keys.includes(columnKey(column)));
      const found = format.required.length - missing.length;
      yield { line, linesAbove, delimiter, keys, format, missing, found };
    }
  }
}

function positionsOf({ format, keys }) {
  return [...format.required, ...format.optional].map((column) => {
    const position = keys.indexOf(columnKey(column));
    if (position !== keys.lastIndexOf(columnKey(column))) {
      throw new UsageError(`the header has two columns named ${column}; remove one`);
    }
    return [column, position];
  });
}

/** Finds the header near the start of a table. It decides the format and the delimiter. */
export function readHeader(start) {
  const lines = start.split(/\r\n|\r|\n/, MOST_LINES_ABOVE + 1);
  const [best] = lines
    .flatMap((line, i) => [...guessesFor(line, i)])
    .sort((a, b) => b.found - a.found);
  if (best.found === 0) {
    throw new UsageError(
      `found no header; expected Kartverket's columns, or ${FORMATS[1].required.join(', ')}`,
    );
  }
  if (best.missing.length > 0) throw new UsageError(`the header lacks ${best.missing.join(', ')}`);
  const { line, linesAbove, delimiter, keys, format } = best;
  return {
    linesAbove,
    delimiter,
    keys,
    isUnquoted: format.isUnquoted(line, delimiter),
    positions: positionsOf(best),
    read: format.read,
  };
}
