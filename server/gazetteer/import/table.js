import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import { readHeader } from './header.js';
import { BadRow } from './rows.js';

const MAX_ROW_LENGTH = 16_000;

/** Takes the first rows' worth of text, and gives it along with the whole text again. */
async function peek(text) {
  let start = '';
  while (start.length < MAX_ROW_LENGTH) {
    const { value, done } = await text.next();
    if (done) break;
    start += value;
  }
  async function* whole() {
    yield start;
    yield* text;
  }
  return { start, whole: whole() };
}

const isBlank = (fields) => fields.every((field) => field.trim() === '');
const lineBreaksIn = (fields) => fields.join('').match(/\r\n|\r|\n/g)?.length ?? 0;

function readRow(fields, { keys, delimiter, positions, read }) {
  if (!isBlank(fields.slice(keys.length))) {
    throw new BadRow(
      `has ${fields.length} fields under ${keys.length} columns; quote any value that holds ${JSON.stringify(delimiter)}`,
    );
  }
  const row = {};
  for (const [column, position] of positions) row[column] = fields[position];
  return read(row);
}

function outcomeOf(fields, header) {
  try {
    return { address: readRow(fields, header) };
  } catch (error) {
    if (!(error instanceof BadRow)) throw error;
    return { fault: error.message };
  }
}

/** Each row of a table's text as `{line, address}` or `{line, fault}`. */
export async function* rowsOf(text) {
  const { start, whole } = await peek(text);
  const header = readHeader(start);
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    quote: header.isUnquoted ? false : '"',
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_LENGTH,
  });
  // The parser's own line count comes only with a costly object for each row.
  let nextLine = 1;
  for await (const fields of pipeline(whole, parser, () => {})) {
    const line = nextLine;
    nextLine += 1 + (header.isUnquoted ? 0 : lineBreaksIn(fields));
    if (line > header.linesAbove + 1 && !isBlank(fields)) {
      yield { line, ...outcomeOf(fields, header) };
    }
  }
}
