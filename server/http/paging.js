import { invalid } from '../../domain/refusal.js';
import { integer, isId, parse, record, text } from '../../domain/schemas/fields.js';
import { parseInstant } from '../../domain/time.js';

export const pageFields = { limit: integer(1, 100).default(50), cursor: text(400) };
const pageSchema = record(pageFields);

const KEY_KINDS = {
  id: isId,
  integer: Number.isSafeInteger,
  number: Number.isFinite,
  instant: (value) => parseInstant(value) !== null,
  text: (value) => typeof value === 'string' && text(400).isValidSync(value),
};

export const writeCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** The key that a cursor holds, checked against its kinds; all nulls for the first page. */
export function readCursor(cursor, kinds) {
  if (!cursor) return kinds.map(() => null);
  try {
    const key = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (Array.isArray(key) && kinds.every((kind, i) => KEY_KINDS[kind](key[i]))) {
      return key.slice(0, kinds.length);
    }
  } catch {
    // Refused below, like any other cursor that we did not write.
  }
  throw invalid({ cursor: 'invalid' });
}

/**
 * One page of a list, by key. `key` names the columns that order it, as in
 * `{startAt: 'instant', seq: 'integer'}`. `fetch(limit, ...after)` gives the rows past `after`.
 */
export async function listPage(query, { key, fetch, present = (row) => row }) {
  const { limit, cursor } = parse(pageSchema, query);
  const rows = await fetch(limit + 1, ...readCursor(cursor, Object.values(key)));
  const last = rows.length > limit ? rows[limit - 1] : null;
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    nextCursor: last && writeCursor(Object.keys(key).map((name) => last[name])),
  };
}
